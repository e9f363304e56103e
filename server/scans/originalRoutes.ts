import { idParamsSchema } from '../../core/api/common.ts';
import { originalAnswerSchema } from '../../core/api/original.ts';
import { scanQuerySchema, scanSchema } from '../../core/api/scans.ts';
import { Refusal } from '../errors.ts';
import type { App } from '../http/App.ts';
import type { Services } from '../services.ts';
import { withAnswer } from './original.ts';
import { listedItems } from './outfits.ts';
import { noSuchItem } from './pointing/changeItems.ts';
import { doneScan } from './pointing/storedItems.ts';
import { readScan } from './reading/readScan.ts';
import { isScan, NEXT_REVISION } from './scanState.ts';

/** It runs no model, so it needs neither a worker nor a subscription. */
export function originalRoutes(app: App, services: Services): void {
  app.put(
    '/scans/:id/original',
    {
      schema: {
        summary: "Say which item is the linked page's product",
        params: idParamsSchema,
        querystring: scanQuerySchema,
        body: originalAnswerSchema,
        response: { 200: scanSchema },
      },
    },
    async ({ userId, params: { id }, query, body: { itemId } }) => {
      const key = { userId, id };
      const scan = await doneScan(services.db, key);
      const { original } = scan;
      if (!original) throw new Refusal('conflict', "This scan is not of a product's page.");
      const item = itemId === null ? null : listedItems(scan).find((one) => one.id === itemId);
      if (item === undefined) throw noSuchItem();
      await services.db
        .updateTable('scan')
        .set({ original: JSON.stringify(withAnswer(original, item)), revision: NEXT_REVISION })
        .where(isScan(key))
        .execute();
      return readScan(services, key, query);
    },
  );
}
