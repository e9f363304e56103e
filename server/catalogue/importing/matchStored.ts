import { setImmediate as breathe } from 'node:timers/promises';
import type { Selectable } from 'kysely';
import { NIL } from 'uuid';
import type { Db } from '../../db/tables.ts';
import type { ProductTable } from '../tables.ts';
import type { Spool } from './Spool.ts';

const STORED = ['id', 'sku', 'available', 'category', 'kind', 'imageKey', 'imageVersion', 'digest'] as const;
/** What an import needs to know of a product that an earlier one stored. */
export type KnownProduct = Pick<Selectable<ProductTable>, (typeof STORED)[number]>;

/** How many products were on offer, and how many of those the feed no longer lists. */
export interface Losses {
  live: number;
  dropped: number;
  /** How many more have gone lately and are still not listed. */
  droppedBefore: number;
}

type Unmatched = { sku: string } & Record<'rowid' | 'available' | 'wentLately', number>;

const PAGE = 200;

/** Pairs each stored product with its product in the feed: by colourway or, if the shop has renamed that, by sku. */
export async function matchStored(db: Db, shopId: string, spool: Spool, lately: Date): Promise<Losses> {
  let live = 0;
  for (let after: string | undefined = NIL; after; await breathe()) {
    const page: (KnownProduct & { goneAt: Date | null })[] = await db
      .selectFrom('product')
      .select([...STORED, 'goneAt'])
      .where('shopId', '=', shopId)
      .where('id', '>', after)
      .orderBy('id')
      .limit(PAGE)
      .execute();
    for (const { goneAt, ...product } of page) {
      const { id, sku, available } = product;
      spool.run(
        'insert into stored values (?, ?, ?, ?, (select id from feed_product where id = ?), ?)',
        ...[id, sku, Number(available), Number(!!goneAt && goneAt > lately), id, JSON.stringify(product)],
      );
      live += Number(available);
    }
    after = page[PAGE - 1]?.id;
  }

  const losses = { live, dropped: 0, droppedBefore: 0 };
  const unmatched =
    'select rowid, sku, available, went_lately as wentLately from stored not indexed where feed_product_id is null';
  const claim =
    'update or ignore stored set feed_product_id = sku.feed_product_id from sku where sku.sku = ? and stored.rowid = ?';
  for await (const { rowid, sku, available, wentLately } of spool.each<Unmatched>(unmatched)) {
    if (spool.run(claim, sku, rowid) > 0) continue;
    losses.dropped += available;
    losses.droppedBefore += wentLately;
  }
  return losses;
}

export function storedFor(spool: Spool, feedProductId: string): KnownProduct | null {
  const row = spool.get<{ product: string }>(
    'select product from stored where feed_product_id = ?',
    feedProductId,
  );
  return row ? JSON.parse(row.product) : null;
}

/** The products on offer that have left the feed or sold out. */
export const goneProducts = (spool: Spool): AsyncGenerator<{ id: string }> =>
  spool.each(
    'select stored.id from stored left join feed_product on feed_product.id = feed_product_id where available and in_stock is not 1',
  );
