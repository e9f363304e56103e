import { randomUUID } from 'node:crypto';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { PagedList, PageQuery } from '../../core/api/common.ts';
import type { Collection, CollectionForm } from '../../core/api/saved.ts';
import { coverOf } from '../../core/collectionCover.ts';
import { nameKey } from '../../core/collectionName.ts';
import { MAX_COLLECTIONS } from '../../core/limits.ts';
import { withAccountLocked } from '../accounts/withAccountLocked.ts';
import { productPictureUrl } from '../catalogue/productPicture.ts';
import { Refusal } from '../errors.ts';
import { readPagedList } from '../http/paging.ts';
import { removeUnheldScans } from '../scans/clearHistory.ts';
import type { Services } from '../services.ts';
import { countOwn, limitReached } from './limits.ts';
import type { CollectionTable } from './tables.ts';

type Cover = { kind: 'product'; imageKey: string } | { kind: 'scan'; refId: string };

const newestEntry = (condition: RawBuilder<unknown>): RawBuilder<Cover | null> => sql`(
  select jsonb_build_object(
    'kind', case when scan_id is null then 'product' else 'scan' end, 'refId', ref_id, 'imageKey', image_key
  ) from collection_entry entry
  where entry.user_id = collection.user_id and entry.collection_id = collection.id and ${condition}
  order by added_at desc, entry.id desc limit 1
)`;
const COLUMNS = [
  'id',
  'name',
  'description',
  'entryCount',
  'createdAt',
  'updatedAt',
  // Only these two can be the cover, and each is one step along an index.
  newestEntry(sql`true`).as('newest'),
  newestEntry(sql`image_key is not null`).as('newestProduct'),
] as const;

type Row = Omit<Selectable<CollectionTable>, 'userId' | 'nameKey'> &
  Record<'newest' | 'newestProduct', Cover | null>;

function coverUrl({ newest, newestProduct }: Row, publicUrl: string): string | null {
  const cover = coverOf([newest, newestProduct].filter((entry) => entry !== null));
  if (!cover) return null;
  return cover.kind === 'product'
    ? productPictureUrl(publicUrl, cover.imageKey)
    : `${publicUrl}/scans/${cover.refId}/photo?size=thumb`;
}

const toCollection = (row: Row, publicUrl: string): Collection => ({
  id: row.id,
  name: row.name,
  description: row.description,
  coverImageUrl: coverUrl(row, publicUrl),
  entryCount: row.entryCount,
  createdAt: row.createdAt.toISOString(),
  updatedAt: row.updatedAt.toISOString(),
});

export const noSuchCollection = (): Refusal => new Refusal('not_found', 'There is no such collection.');
const duplicateName = (): Refusal =>
  new Refusal('duplicate_name', 'You already have a collection with this name');

export async function listCollections(
  { db, publicUrl }: Pick<Services, 'db' | 'publicUrl'>,
  userId: string,
  query: PageQuery,
): Promise<PagedList<Collection>> {
  const own = db.selectFrom('collection').select(COLUMNS).where('userId', '=', userId);
  const page = await readPagedList(own, { time: 'createdAt', id: 'id' }, query);
  return { ...page, items: page.items.map((row) => toCollection(row, publicUrl)) };
}

export async function readCollection(
  { db, publicUrl }: Pick<Services, 'db' | 'publicUrl'>,
  userId: string,
  id: string,
  whenAbsent: () => Refusal = noSuchCollection,
): Promise<Collection> {
  const row = await db
    .selectFrom('collection')
    .select(COLUMNS)
    .where((eb) => eb.and({ userId, id }))
    .executeTakeFirstOrThrow(whenAbsent);
  return toCollection(row, publicUrl);
}

export async function createCollection(
  services: Pick<Services, 'db' | 'publicUrl' | 'now'>,
  userId: string,
  { id = randomUUID(), name, description }: CollectionForm & { id?: string },
): Promise<Collection> {
  const at = services.now();
  await withAccountLocked(services.db, userId, async (transaction) => {
    const added = await transaction
      .insertInto('collection')
      .values({
        userId,
        id,
        name,
        nameKey: nameKey(name),
        description: description || null,
        createdAt: at,
        updatedAt: at,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (added && (await countOwn(transaction, 'collection', userId)) > MAX_COLLECTIONS) {
      throw limitReached(MAX_COLLECTIONS, 'collections');
    }
  });
  // The id is there whether this is the first time or a repeat, so if it is absent the name was taken.
  return readCollection(services, userId, id, duplicateName);
}

export async function changeCollection(
  { db, publicUrl, now }: Pick<Services, 'db' | 'publicUrl' | 'now'>,
  userId: string,
  id: string,
  { name, description }: Partial<CollectionForm>,
): Promise<Collection> {
  const row = await db
    .updateTable('collection')
    .set({
      name,
      nameKey: name && nameKey(name),
      description: description === '' ? null : description,
      updatedAt: now(),
    })
    .where((eb) => eb.and({ userId, id }))
    .returning(COLUMNS)
    .executeTakeFirstOrThrow(noSuchCollection)
    .catch((error: { constraint?: string }) => {
      throw error.constraint === 'collection_name_unique' ? duplicateName() : error;
    });
  return toCollection(row, publicUrl);
}

export async function deleteCollection(
  services: Pick<Services, 'db' | 'blobs' | 'log' | 'now'>,
  userId: string,
  id: string,
): Promise<void> {
  await services.db
    .deleteFrom('collection')
    .where((eb) => eb.and({ userId, id }))
    .execute();
  await removeUnheldScans(services, userId);
}
