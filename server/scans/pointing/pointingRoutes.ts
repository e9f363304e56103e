import { randomUUID } from 'node:crypto';
import { idParamsSchema } from '../../../core/api/common.ts';
import {
  correctionSchema,
  itemParamsSchema,
  personChoiceSchema,
  targetSchema,
} from '../../../core/api/pointing.ts';
import { itemSchema, scanSchema, type Item } from '../../../core/api/scans.ts';
import type { Billing } from '../../billing/createBilling.ts';
import { Refusal } from '../../errors.ts';
import { NO_CONTENT, type App } from '../../http/App.ts';
import type { Services } from '../../services.ts';
import { Announcements } from '../Announcements.ts';
import { POINTING_QUEUE } from '../queues.ts';
import { readScan } from '../reading/readScan.ts';
import type { ScanKey } from '../scanState.ts';
import type { PointingAnswer, PointingJob } from './answerPointing.ts';
import { noSuchItem, type ItemChange } from './changeItems.ts';
import { doneScan, removeItem } from './storedListing.ts';

const POINTING_RATE = { max: 30, timeWindow: '1 minute' };
const WAIT_MS = 20_000;

/** The routes that change a finished scan's items. None uses a scan or calls Claude. */
export function pointingRoutes(app: App, services: Services, billing: Pick<Billing, 'requireAccess'>): void {
  const { db, boss, now } = services;
  const answers = new Announcements();
  app.addHook('onReady', () => answers.listen(services.listen, 'pointing_answered'));

  async function requireChangeable(key: ScanKey): Promise<void> {
    await doneScan(db, key);
    await billing.requireAccess(key.userId);
  }

  /** Only workers have the models. Returns the id of the item that was asked about. */
  async function askWorker(key: ScanKey, change: ItemChange): Promise<string> {
    await requireChangeable(key);
    const id = randomUUID();
    const { promise, resolve } = Promise.withResolvers<PointingAnswer>();
    const unwatch = answers.watch(id, (text) => resolve(JSON.parse(text)));
    const late: PointingAnswer = { code: 'overloaded', message: 'No worker was free. Try again shortly.' };
    const timer = setTimeout(resolve, WAIT_MS, late);
    try {
      const job: PointingJob = { key, change, deadline: now().getTime() + WAIT_MS };
      await boss.send(POINTING_QUEUE, job, { id });
      const answer = await promise;
      if ('code' in answer) throw new Refusal(answer.code, answer.message);
      return answer.itemId;
    } finally {
      unwatch();
      clearTimeout(timer);
      // The queue would keep it a while, and it names the user.
      void boss.deleteJob(POINTING_QUEUE, id).catch(() => {});
    }
  }

  async function changedItem(key: ScanKey, change: ItemChange): Promise<Item> {
    const itemId = await askWorker(key, change);
    const item = (await readScan(services, key, {})).items.find(({ id }) => id === itemId);
    if (!item) throw noSuchItem();
    return item;
  }

  const config = { rateLimit: POINTING_RATE };
  app.post(
    '/scans/:id/items',
    {
      config,
      schema: {
        summary: 'The item at a point or in a box, new or already listed',
        params: idParamsSchema,
        body: targetSchema,
        response: { 200: itemSchema },
      },
    },
    ({ userId, params: { id }, body }) => changedItem({ userId, id }, { type: 'point', target: body }),
  );
  app.patch(
    '/scans/:id/items/:itemId',
    {
      config,
      schema: {
        summary: 'Give an item another box, kind or colour',
        params: itemParamsSchema,
        body: correctionSchema,
        response: { 200: itemSchema },
      },
    },
    ({ userId, params: { id, itemId }, body }) =>
      changedItem({ userId, id }, { type: 'correct', itemId, correction: body }),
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
    '/scans/:id/people',
    {
      config,
      schema: {
        summary: "Add one person's outfit to the scan",
        params: idParamsSchema,
        body: personChoiceSchema,
        response: { 200: scanSchema },
      },
    },
    async ({ userId, params: { id }, body: { index } }) => {
      await askWorker({ userId, id }, { type: 'person', index });
      return readScan(services, { userId, id }, {});
    },
  );
}
