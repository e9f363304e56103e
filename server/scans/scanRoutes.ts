import { idParamsSchema, pagedListOf } from '../../core/api/common.ts';
import { choiceChangeSchema, choicesSchema, newChoicesSchema } from '../../core/api/look.ts';
import { similarParamsSchema } from '../../core/api/pointing.ts';
import { similarSchema } from '../../core/api/products.ts';
import {
  photoQuerySchema,
  scanListQuerySchema,
  scanQuerySchema,
  scanSchema,
  scanSummarySchema,
} from '../../core/api/scans.ts';
import type { Billing } from '../billing/createBilling.ts';
import { Refusal } from '../errors.ts';
import { NO_CONTENT, type App } from '../http/App.ts';
import { inTurn } from '../http/inTurn.ts';
import { readPagedList } from '../http/paging.ts';
import { requireVector } from '../outside/readAgain.ts';
import { repeat } from '../repeat.ts';
import type { Services } from '../services.ts';
import { normalisePhoto } from '../vision/normalisePhoto.ts';
import { Announcements } from './Announcements.ts';
import { clearHistory } from './clearHistory.ts';
import { createScanIntake } from './intake/createScanIntake.ts';
import { hangUpSignal } from '../http/hangUpSignal.ts';
import { newScanRoute } from './intake/newScanRoute.ts';
import { originalRoutes } from './originalRoutes.ts';
import { pointingRoutes } from './pointing/pointingRoutes.ts';
import { readScan, readSimilar } from './reading/readScan.ts';
import { retryScan } from './intake/retryScan.ts';
import { cancelScan, failOverdueScans, isScan } from './scanState.ts';
import { noSuchScan, scanSummaries, scanSummary, SUMMARY_COLUMNS, toSummary } from './scanSummary.ts';
import { waitForChange } from './reading/waitForChange.ts';
import { changeChoices, replaceChoices } from './storeChoices.ts';

const THUMB_EDGE = 400;
const SWEEP_MS = 1000;

function resultRoute(app: App, services: Services): void {
  const changes = new Announcements();
  const closing = new AbortController();
  let sweeping: Promise<void> | undefined;
  app.addHook('onReady', async () => {
    await changes.listen(services.listen, 'scan_changed');
    // Every server ends the scans whose worker died or never came, so that this needs no worker.
    const chore = {
      name: 'Checking deadlines',
      pauseMs: SWEEP_MS,
      log: services.log,
      signal: closing.signal,
    };
    sweeping = repeat(chore, () => failOverdueScans(services.db, services.now()));
  });
  app.addHook('preClose', async () => {
    closing.abort();
    await sweeping;
  });

  app.get(
    '/scans/:id',
    {
      schema: {
        summary: 'A scan with its items and matches, at once or after its next change',
        params: idParamsSchema,
        querystring: scanQuerySchema,
        response: { 200: scanSchema },
      },
    },
    async ({ userId, params: { id }, query }, reply) => {
      const release = AbortSignal.any([hangUpSignal(reply), closing.signal]);
      await waitForChange({ db: services.db, changes }, { userId, id }, query, release);
      return inTurn(reply, () => readScan(services, { userId, id }, query));
    },
  );

  app.get(
    '/scans/:id/items/:itemId/similar/:productId',
    {
      schema: {
        summary: "Products like one of an item's matches, in the scan's terms",
        params: similarParamsSchema,
        querystring: scanQuerySchema,
        response: { 200: similarSchema },
      },
      preHandler: ({ params }) => requireVector(services, params.productId),
    },
    ({ userId, params: { id, ...asked }, query }, reply) =>
      inTurn(reply, () => readSimilar(services, { userId, id }, query, asked)),
  );
}

function choiceRoutes(app: App, services: Services): void {
  app.patch(
    '/scans/:id/choices',
    {
      schema: {
        summary: "Change some of a scan's choices, and leave the others",
        params: idParamsSchema,
        body: choiceChangeSchema,
        response: { 200: choicesSchema },
      },
    },
    ({ userId, params: { id }, body }, reply) =>
      inTurn(reply, () => changeChoices(services, { userId, id }, body)),
  );

  app.put(
    '/scans/:id/choices',
    {
      schema: {
        summary: "Replace a scan's budget, style, total, picks and skips",
        params: idParamsSchema,
        body: newChoicesSchema,
        response: { 200: choicesSchema },
      },
    },
    ({ userId, params: { id }, body }, reply) =>
      inTurn(reply, () => replaceChoices(services, { userId, id }, body)),
  );
}

function historyRoutes(app: App, services: Services): void {
  const { db, blobs } = services;
  app.get(
    '/scans',
    {
      schema: {
        summary: "The user's scans, newest first",
        querystring: scanListQuerySchema,
        response: { 200: pagedListOf(scanSummarySchema) },
      },
    },
    async ({ userId, query }) => {
      if (query.ids)
        return { items: [...(await scanSummaries(db, userId, query.ids)).values()], nextCursor: null };
      const own = db
        .selectFrom('scan')
        .select(SUMMARY_COLUMNS)
        .where('userId', '=', userId)
        .where('listed', '=', true);
      const { items, nextCursor } = await readPagedList(
        own,
        { time: 'scan.createdAt', id: 'scan.id' },
        query,
      );
      return { items: items.map(toSummary), nextCursor };
    },
  );

  app.get(
    '/scans/:id/photo',
    {
      schema: { summary: "A scan's photo, as a JPEG", params: idParamsSchema, querystring: photoQuerySchema },
    },
    async ({ userId, params, query }, reply) => {
      const { photoKey } = await db
        .selectFrom('scan')
        .select('photoKey')
        .where(isScan({ userId, id: params.id }))
        .executeTakeFirstOrThrow(noSuchScan);
      const full = await blobs.get(photoKey);
      if (!full) throw new Refusal('not_found', "This scan's photo is no longer stored.");
      const thumb = { longEdge: THUMB_EDGE, userId, signal: hangUpSignal(reply) };
      const jpeg = query.size === 'thumb' ? (await normalisePhoto(full, thumb)).jpeg : full;
      return reply.type('image/jpeg').send(jpeg);
    },
  );

  app.delete(
    '/scans',
    {
      schema: { summary: 'Clear history: scans, their photos and learned preferences', response: NO_CONTENT },
    },
    async ({ userId }, reply) => {
      await clearHistory(services, userId);
      return reply.code(204).send();
    },
  );
}

export async function scanRoutes(app: App, services: Services, billing: Billing): Promise<void> {
  // In a scope of its own, so that no other route takes multipart bodies.
  await app.register((scope: App) => newScanRoute(scope, createScanIntake(services, billing)));
  resultRoute(app, services);
  choiceRoutes(app, services);
  historyRoutes(app, services);
  pointingRoutes(app, services, billing);
  originalRoutes(app, services);

  const action = { params: idParamsSchema, response: { 200: scanSummarySchema } };
  app.post(
    '/scans/:id/cancel',
    { schema: { summary: 'Cancel a scan that has not ended', ...action } },
    async ({ userId, params: { id } }) => {
      await cancelScan(services.db, { userId, id });
      return scanSummary(services.db, userId, id);
    },
  );
  app.post(
    '/scans/:id/retry',
    { schema: { summary: 'Run a failed scan again with the same photo', ...action } },
    ({ userId, params: { id } }) => retryScan(services, billing, userId, id),
  );
}
