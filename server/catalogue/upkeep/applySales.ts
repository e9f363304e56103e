import { setImmediate as breathe } from 'node:timers/promises';
import type { Db } from '../../db/tables.ts';
import { pricesAt } from '../pricesAt.ts';

const BATCH = 50;

/** Returns how many products it repriced. */
async function repriceBatch(transaction: Db, now: Date): Promise<number> {
  const due = await transaction
    .selectFrom('product')
    .select(['id', 'regularPrice', 'salePrice', 'saleStartsAt', 'saleEndsAt', 'productUrl', 'sizes'])
    .where('repriceAt', '<=', now)
    .limit(BATCH)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
  for (const { id, sizes, ...product } of due) {
    const whole = {
      ...product,
      regularPrice: product.regularPrice!,
      saleStartsAt: product.saleStartsAt?.getTime() ?? null,
      saleEndsAt: product.saleEndsAt?.getTime() ?? null,
    };
    await transaction
      .updateTable('product')
      .set(pricesAt(whole, sizes, now))
      .where('id', '=', id)
      .execute();
  }
  return due.length;
}

/** Starts and ends the sales that are due. */
export async function applySales(db: Db, now: Date): Promise<void> {
  while ((await db.transaction().execute((transaction) => repriceBatch(transaction, now))) === BATCH) {
    await breathe();
  }
}
