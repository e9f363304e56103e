import { setImmediate as breathe } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Db } from '../../db/tables.ts';

const BATCH = 200;

/** Starts and ends the sales that are due. It is `priceAt`, for products that are already stored. */
export async function applySales(db: Db, now: Date): Promise<void> {
  const isOver = sql`sale_ends_at <= ${now}`;
  const due = db
    .selectFrom('product')
    .select('id')
    .where('repriceAt', '<=', now)
    .limit(BATCH)
    .forUpdate()
    .skipLocked();
  for (;;) {
    const { numUpdatedRows } = await db
      .updateTable('product')
      .set({
        price: sql`case when ${isOver} then regular_price else sale_price end`,
        repriceAt: sql`case when ${isOver} then null else sale_ends_at end`,
      })
      .where('id', 'in', due)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows < BATCH) return;
    await breathe();
  }
}
