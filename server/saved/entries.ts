import { randomUUID } from 'node:crypto';
import type { Selectable } from 'kysely';
import type { PagedList, PageQuery } from '../../core/api/common.ts';
import type { Entry, NewEntry } from '../../core/api/saved.ts';
import { MAX_COLLECTION_ENTRIES } from '../../core/limits.ts';
import { withAccountLocked } from '../accounts/withAccountLocked.ts';
import type { Db } from '../db/tables.ts';
import { Refusal } from '../errors.ts';
import { readPagedList } from '../http/paging.ts';
import { keepForUndo } from '../scans/clearHistory.ts';
import { scanSummaries, scanSummary } from '../scans/scanSummary.ts';
import type { Services } from '../services.ts';
import { noSuchCollection } from './collections.ts';
import { limitReached } from './limits.ts';
import { productsToday, takeSnapshot, toSnapshot, type Saving } from './snapshots.ts';
import type { CollectionEntryTable } from './tables.ts';

export interface CollectionKey {
  userId: string;
  collectionId: string;
}

const entriesOf = (db: Db, key: CollectionKey) =>
  db
    .selectFrom('collectionEntry')
    .selectAll()
    .where((eb) => eb.and(key));

const collectionOf = (db: Db, { userId, collectionId }: CollectionKey) =>
  db
    .selectFrom('collection')
    .select('entryCount')
    .where((eb) => eb.and({ userId, id: collectionId }));

async function toEntries(
  services: Saving,
  userId: string,
  rows: Selectable<CollectionEntryTable>[],
): Promise<Entry[]> {
  const { db, publicUrl } = services;
  const scans = await scanSummaries(
    db,
    userId,
    rows.flatMap(({ scanId }) => scanId ?? []),
  );
  const today = await productsToday(
    services,
    userId,
    rows.flatMap(({ productId }) => productId ?? []),
  );
  return rows.flatMap(({ id, collectionId, refId, addedAt, snapshot, imageKey }): Entry[] => {
    const entry = { id, collectionId, refId, addedAt: addedAt.toISOString() };
    if (snapshot && imageKey) {
      return [
        {
          ...entry,
          kind: 'product',
          snapshot: toSnapshot({ snapshot, imageKey }, publicUrl),
          ...today(refId),
        },
      ];
    }
    // Absent only if the entry was removed, and its scan with it, since the rows were read.
    const scan = scans.get(refId);
    return scan ? [{ ...entry, kind: 'scan', scan }] : [];
  });
}

async function countChange(
  db: Db,
  { userId, collectionId }: CollectionKey,
  change: number,
  at: Date,
): Promise<void> {
  await db
    .updateTable('collection')
    .set((eb) => ({ entryCount: eb('entryCount', '+', change), updatedAt: at }))
    .where((eb) => eb.and({ userId, id: collectionId }))
    .execute();
}

export async function listEntries(
  services: Saving,
  key: CollectionKey,
  query: PageQuery,
): Promise<PagedList<Entry>> {
  const { db } = services;
  const page = await readPagedList(entriesOf(db, key), { time: 'addedAt', id: 'id' }, query);
  if (page.items.length === 0) await collectionOf(db, key).executeTakeFirstOrThrow(noSuchCollection);
  return { ...page, items: await toEntries(services, key.userId, page.items) };
}

export function addEntry(
  services: Saving,
  key: CollectionKey,
  { id = randomUUID(), kind, refId }: NewEntry,
): Promise<Entry> {
  const { db, now } = services;
  return db.transaction().execute(async (transaction) => {
    // Every change to a collection's entries takes this lock first.
    const { entryCount } = await collectionOf(transaction, key)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(noSuchCollection);
    const content =
      kind === 'scan'
        ? { scanId: (await scanSummary(transaction, key.userId, refId)).id }
        : { productId: refId, ...(await takeSnapshot(transaction, key.userId, refId)) };
    const added = await transaction
      .insertInto('collectionEntry')
      .values({ ...key, id, ...content, addedAt: now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (added && entryCount >= MAX_COLLECTION_ENTRIES)
      throw limitReached(MAX_COLLECTION_ENTRIES, 'items in a collection');
    if (added) await countChange(transaction, key, 1, now());

    const rows = await entriesOf(transaction, key).where('refId', '=', refId).execute();
    const [entry] = await toEntries({ ...services, db: transaction }, key.userId, rows);
    if (entry?.kind !== kind) throw new Refusal('conflict', 'id: This id belongs to another entry');
    return entry;
  });
}

/** `id` is the entry's or its `refId`. */
export async function removeEntry(
  { db, now }: Pick<Services, 'db' | 'now'>,
  key: CollectionKey,
  id: string,
): Promise<void> {
  await withAccountLocked(db, key.userId, async (transaction) => {
    await collectionOf(transaction, key).forNoKeyUpdate().execute();
    const removed = await transaction
      .deleteFrom('collectionEntry')
      .where((eb) => eb.and(key))
      .where((eb) => eb.or({ id, refId: id }))
      .returning('scanId')
      .execute();
    if (removed.length > 0) await countChange(transaction, key, -removed.length, now());
    for (const { scanId } of removed) if (scanId) await keepForUndo(transaction, scanId, now());
  });
}
