import { setImmediate as breathe } from 'node:timers/promises';
import { sql, type Selectable } from 'kysely';
import { v5 as uuid } from 'uuid';
import { DAY_MS } from '../../core/limits.ts';
import type { Tier } from '../../core/taxonomy.ts';
import type { Db } from '../db/tables.ts';
import { Refusal } from '../errors.ts';
import type { FeedSource } from './feed/FeedSource.ts';
import type { ShopTable } from './tables.ts';

export interface Shop extends FeedSource {
  id: string;
  name: string;
  sample: boolean;
  /** Overrides the tier that each product's price would give. */
  tier?: Tier | null;
  /** ISO 3166 codes. Without them it ships everywhere. */
  shipsTo?: string[] | null;
}

export type StoredShop = Selectable<ShopTable>;

export class ShopRemoved extends Refusal {
  constructor() {
    super('conflict', 'The shop was removed before its import finished.');
  }
}

const SHOP_NAMESPACE = '4c0f7a52-6f0b-4b6e-9d53-0d1c5b8e7a31';
const REMOVAL_BATCH = 200;
/** Prices that have gone unconfirmed for longer are not shown. */
export const FAILING_DAYS = 3;

/** A name stands for one shop in any case of letters, and a shop that is added again gets its old product ids. */
export const shopIdOf = (name: string): string => uuid(name.trim().normalize().toLowerCase(), SHOP_NAMESPACE);

/** The demo's sample shop whose pictures are drawn in code. */
export const DRAWINGS = { id: shopIdOf('Drawings'), name: 'Drawings', sample: true };

export const findShop = (db: Db, shopId: string): Promise<StoredShop | undefined> =>
  db.selectFrom('shop').selectAll().where('id', '=', shopId).executeTakeFirst();

export async function hasOwnShop(db: Db): Promise<boolean> {
  return !!(await db.selectFrom('shop').select('id').where('sample', '=', false).limit(1).executeTakeFirst());
}

/** Its products stop matching, but their rows stay a while for what shoppers have saved. */
export async function removeShop(db: Db, shopId: string, now: Date): Promise<void> {
  for (let done = false; !done; await breathe()) {
    done = await db.transaction().execute(async (transaction) => {
      // An import's batches hold this row too, so none can slip in between the last batch here and the deletion.
      await transaction.selectFrom('shop').select('id').where('id', '=', shopId).forUpdate().execute();
      const batch = transaction
        .selectFrom('product')
        .select('id')
        .where('shopId', '=', shopId)
        .limit(REMOVAL_BATCH);
      const { numUpdatedRows } = await transaction
        .updateTable('product')
        .set({ shopId: null, available: false, goneAt: sql`coalesce(gone_at, ${now})` })
        .where('id', 'in', batch)
        .executeTakeFirstOrThrow();
      if (numUpdatedRows === BigInt(REMOVAL_BATCH)) return false;
      // The queue goes with the shop, and nothing else says which vectors are of an earlier picture.
      await sql`
        delete from product_vector using vector_due due
        where due.shop_id = ${shopId} and (product_vector.product_id, product_vector.version) = (due.product_id, due.version)
      `.execute(transaction);
      await transaction.deleteFrom('shop').where('id', '=', shopId).execute();
      return true;
    });
  }
}

/** Stops matching the products of shops whose feeds keep failing. The next good feed brings them back. */
export async function suspendFailingShops(db: Db, now: Date): Promise<void> {
  // An import clears `failingSince` before it writes, and this lock makes it wait for the batch in hand.
  const failing = db
    .selectFrom('shop')
    .select('id')
    .where('failingSince', '<=', new Date(now.getTime() - FAILING_DAYS * DAY_MS))
    .forShare();
  const batch = db
    .selectFrom('product')
    .select('id')
    .where('shopId', 'in', failing)
    .where('available', '=', true)
    .limit(REMOVAL_BATCH);
  for (; ; await breathe()) {
    const { numUpdatedRows } = await db
      .updateTable('product')
      .set({ available: false, goneAt: now })
      .where('id', 'in', batch)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows < REMOVAL_BATCH) return;
  }
}

/** Removes the sample shops whose ids pass `test`. */
export async function removeSampleShops(
  db: Db,
  now: Date,
  test: (shopId: string) => boolean = () => true,
): Promise<void> {
  const samples = await db.selectFrom('shop').select('id').where('sample', '=', true).execute();
  for (const { id } of samples) if (test(id)) await removeShop(db, id, now);
}
