import { idParamsSchema } from '../../../core/api/common.ts';
import {
  correctionSchema,
  itemParamsSchema,
  personChoiceSchema,
  targetSchema,
} from '../../../core/api/pointing.ts';
import {
  changedItemSchema,
  scanQuerySchema,
  scanSchema,
  type ChangedItem,
  type ScanQuery,
} from '../../../core/api/scans.ts';
import type { Billing } from '../../billing/createBilling.ts';
import { NO_CONTENT, type App } from '../../http/App.ts';
import type { Services } from '../../services.ts';
import { readItem, readScan } from '../reading/readScan.ts';
import type { ScanKey } from '../scanState.ts';
import type { ItemChange } from './changeItems.ts';
import { createWorkerLine } from './createWorkerLine.ts';
import { choosePerson, doneScan, removeItem, restoreItem } from './storedItems.ts';

const config = { rateLimit: { max: 30, timeWindow: '1 minute' } };
const ONE_ITEM = {
  params: itemParamsSchema,
  querystring: scanQuerySchema,
  response: { 200: changedItemSchema },
};

/** The routes that change a finished scan's items. None uses a scan or calls Claude. */
export function pointingRoutes(app: App, services: Services, billing: Pick<Billing, 'requireAccess'>): void {
  const { db } = services;
  const workers = createWorkerLine(services);
  app.addHook('onReady', () => workers.listen());

  async function requireChangeable(key: ScanKey): Promise<void> {
    await doneScan(db, key);
    await billing.requireAccess(key.userId);
  }

  async function changedItem(key: ScanKey, query: ScanQuery, change: ItemChange): Promise<ChangedItem> {
    await requireChangeable(key);
    return readItem(services, key, query, await workers.ask(key, change));
  }

  app.post(
    '/scans/:id/items',
    {
      config,
      schema: {
        ...ONE_ITEM,
        summary: 'The item at a point or in a box, new or already listed',
        params: idParamsSchema,
        body: targetSchema,
      },
    },
    ({ userId, params: { id }, query, body }) =>
      changedItem({ userId, id }, query, { type: 'point', target: body }),
  );
  app.patch(
    '/scans/:id/items/:itemId',
    {
      config,
      schema: {
        ...ONE_ITEM,
        summary: 'Give an item another box, kind, colour or cut',
        body: correctionSchema,
      },
    },
    ({ userId, params: { id, itemId }, query, body }) =>
      changedItem({ userId, id }, query, { type: 'correct', itemId, correction: body }),
  );
  app.post(
    '/scans/:id/items/:itemId/undo',
    { config, schema: { ...ONE_ITEM, summary: "Take back an item's last correction" } },
    ({ userId, params: { id, itemId }, query }) =>
      changedItem({ userId, id }, query, { type: 'undo', itemId }),
  );
  app.delete(
    '/scans/:id/items/:itemId',
    { config, schema: { summary: 'Remove an item', params: itemParamsSchema, response: NO_CONTENT } },
    async ({ userId, params: { id, itemId } }, reply) => {
      await requireChangeable({ userId, id });
      await removeItem(db, { userId, id }, itemId);
      return reply.code(204).send();
    },
  );
  app.post(
    '/scans/:id/items/:itemId/restore',
    { config, schema: { ...ONE_ITEM, summary: 'Put a removed item back' } },
    async ({ userId, params: { id, itemId }, query }) => {
      await requireChangeable({ userId, id });
      await restoreItem(db, { userId, id }, itemId);
      return readItem(services, { userId, id }, query, itemId);
    },
  );
  app.post(
    '/scans/:id/people',
    {
      config,
      schema: {
        summary: "List one person's outfit, and read it first if need be",
        params: idParamsSchema,
        querystring: scanQuerySchema,
        body: personChoiceSchema,
        response: { 200: scanSchema },
      },
    },
    async ({ userId, params: { id }, query, body: { index } }) => {
      const key = { userId, id };
      // Going back to someone is only a way of looking at what is stored, so it needs no subscription.
      if (!(await choosePerson(db, key, index))) {
        await billing.requireAccess(userId);
        await workers.ask(key, { type: 'person', index });
      }
      return readScan(services, key, query);
    },
  );
}
