import { randomUUID } from 'node:crypto';
import type { PagedList, PageQuery } from '../../core/api/common.ts';
import type { Favourite, NewFavourite } from '../../core/api/saved.ts';
import { MAX_FAVOURITES } from '../../core/limits.ts';
import { withAccountLocked } from '../accounts/withAccountLocked.ts';
import type { Db } from '../db/tables.ts';
import { Refusal } from '../errors.ts';
import { readPagedList } from '../http/paging.ts';
import { countOwn, limitReached } from './limits.ts';
import { productsToday, takeSnapshot, toSnapshot, type Saving } from './snapshots.ts';
import type { FavouriteTable } from './tables.ts';

const COLUMNS = ['id', 'productId', 'snapshot', 'imageKey', 'savedAt'] as const;

async function toFavourites(
  services: Saving,
  userId: string,
  rows: Omit<FavouriteTable, 'userId'>[],
): Promise<Favourite[]> {
  const today = await productsToday(
    services,
    userId,
    rows.map(({ productId }) => productId),
  );
  return rows.map((row) => ({
    id: row.id,
    productMatchId: row.productId,
    snapshot: toSnapshot(row, services.publicUrl),
    ...today(row.productId),
    savedAt: row.savedAt.toISOString(),
  }));
}

export async function listFavourites(
  services: Saving,
  userId: string,
  query: PageQuery,
): Promise<PagedList<Favourite>> {
  const own = services.db.selectFrom('favourite').select(COLUMNS).where('userId', '=', userId);
  const page = await readPagedList(own, { time: 'savedAt', id: 'id' }, query);
  return { ...page, items: await toFavourites(services, userId, page.items) };
}

export async function addFavourite(
  services: Saving,
  userId: string,
  { id = randomUUID(), productMatchId: productId }: NewFavourite,
): Promise<Favourite> {
  const { db, now } = services;
  const added = await withAccountLocked(db, userId, async (transaction) => {
    const inserted = await transaction
      .insertInto('favourite')
      .values({
        userId,
        id,
        productId,
        ...(await takeSnapshot(transaction, userId, productId)),
        savedAt: now(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning(COLUMNS)
      .executeTakeFirst();
    if (inserted && (await countOwn(transaction, 'favourite', userId)) > MAX_FAVOURITES) {
      throw limitReached(MAX_FAVOURITES, 'favourites');
    }
    return inserted;
  });
  const row =
    added ??
    (await db
      .selectFrom('favourite')
      .select(COLUMNS)
      .where((eb) => eb.and({ userId, id }))
      .executeTakeFirst());
  if (!row) throw new Refusal('duplicate_favourite', 'This product is already a favourite.');
  if (row.productId !== productId) throw new Refusal('conflict', 'id: This id belongs to another favourite');
  return (await toFavourites(services, userId, [row]))[0]!;
}

/** `id` is the favourite's or the product's. A heart that is taken back teaches nothing, so its saves go with it. */
export function removeFavourite(db: Db, userId: string, id: string): Promise<void> {
  return withAccountLocked(db, userId, async (transaction) => {
    const removed = await transaction
      .deleteFrom('favourite')
      .where('userId', '=', userId)
      .where((eb) => eb.or({ id, productId: id }))
      .returning('productId')
      .execute();
    await transaction
      .deleteFrom('signal')
      .where((eb) => eb.and({ userId, event: 'save' }))
      .where('productId', 'in', [id, ...removed.map(({ productId }) => productId)])
      .execute();
  });
}
