import { randomUUID } from 'node:crypto';
import { idParamsSchema } from '../../core/api/common.ts';
import { newSignalSchema, type NewSignal } from '../../core/api/products.ts';
import { NO_CONTENT, type App } from '../http/App.ts';
import type { Services } from '../services.ts';
import { takeSnapshot } from './snapshots.ts';

async function logSignal(
  { db, now }: Pick<Services, 'db' | 'now'>,
  userId: string,
  { id = randomUUID(), productMatchId: productId, event, at }: NewSignal,
): Promise<{ id: string }> {
  const product = await db
    .selectFrom('product')
    .select(['tier', 'category'])
    .where('id', '=', productId)
    .executeTakeFirst();
  if (!product) {
    // A tap on a saved product that has left the catalogue teaches nothing, but it is no error.
    await takeSnapshot(db, userId, productId);
    return { id };
  }
  // A phone whose clock runs ahead must not hold a place among the newest signals for good.
  const time = at ? Math.max(0, Math.min(Date.parse(at), +now())) : now();
  await db
    .insertInto('signal')
    .values({ userId, id, productId, ...product, event, at: new Date(time) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return { id };
}

export function signalRoutes(app: App, services: Pick<Services, 'db' | 'now'>): void {
  app.post(
    '/signals',
    {
      schema: {
        summary: 'Log a click, a save or a dismissal',
        body: newSignalSchema,
        response: { 201: idParamsSchema },
      },
    },
    async ({ userId, body }, reply) => reply.code(201).send(await logSignal(services, userId, body)),
  );

  app.delete(
    '/signals/:id',
    { schema: { summary: 'Take a signal back', params: idParamsSchema, response: NO_CONTENT } },
    async ({ userId, params: { id } }, reply) => {
      await services.db
        .deleteFrom('signal')
        .where((eb) => eb.and({ userId, id }))
        .execute();
      return reply.code(204).send();
    },
  );
}
