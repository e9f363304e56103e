import { setImmediate as breathe } from 'node:timers/promises';
import { DAY_MS } from '../../../core/limits.ts';
import type { Db } from '../../db/tables.ts';
import type { Services } from '../../services.ts';
import { productPictureBlob } from '../productPicture.ts';
import type { BlobStore } from '../../storage/types.ts';

/** Long enough for a phone that was offline to send its hearts, and for a size to come back into stock. */
const GONE_PRODUCT_DAYS = 60;
/** A picture is stored before its product is. */
const UNUSED_PICTURE_DAYS = 1;
const BATCH = 200;

async function pruneProducts(db: Db, before: Date, signal: AbortSignal): Promise<void> {
  const due = db
    .selectFrom('product')
    .select('id')
    .where('goneAt', '<', before)
    // "Find similar" searches with a saved product's vector.
    .where(({ not, exists, selectFrom, or }) =>
      not(
        or(
          (['favourite', 'collectionEntry'] as const).map((table) =>
            exists(selectFrom(table).select('productId').whereRef('productId', '=', 'product.id')),
          ),
        ),
      ),
    )
    .limit(BATCH)
    .forUpdate()
    .skipLocked();
  for (;;) {
    const { numDeletedRows } = await db
      .deleteFrom('product')
      .where('id', 'in', due)
      .executeTakeFirstOrThrow();
    if (numDeletedRows < BATCH) return;
    await breathe(undefined, { signal });
  }
}

/** The files go while their rows are locked, so an import that stores one again waits and then rewrites it. */
export async function removeUnusedPictures(
  { db, blobs }: Pick<Services, 'db' | 'blobs'>,
  keys: string[],
  storedBefore: Date,
): Promise<void> {
  if (keys.length === 0) return;
  await db.transaction().execute(async (transaction) => {
    let unused = transaction
      .deleteFrom('picture')
      .where('key', 'in', keys)
      .where('storedAt', '<', storedBefore);
    for (const table of ['product', 'favourite', 'collectionEntry'] as const) {
      unused = unused.where(({ not, exists, selectFrom }) =>
        not(exists(selectFrom(table).select('imageKey').whereRef('imageKey', '=', 'picture.key'))),
      );
    }
    const removed = await unused.returning('key').execute();
    await Promise.all(removed.map(({ key }) => blobs.remove(productPictureBlob(key))));
  });
}

async function prunePictures(db: Db, blobs: BlobStore, before: Date, signal: AbortSignal): Promise<void> {
  for (let after: string | undefined = ''; after !== undefined; await breathe(undefined, { signal })) {
    const page: { key: string }[] = await db
      .selectFrom('picture')
      .select('key')
      .where('key', '>', after)
      .orderBy('key')
      .limit(BATCH)
      .execute();
    if (page.length === 0) return;
    after = page[BATCH - 1]?.key;
    const keys = page.map(({ key }) => key);
    await removeUnusedPictures({ db, blobs }, keys, before);
  }
}

/** Forgets products that have long been gone and that nobody has saved, and the pictures that nothing shows any more. */
export async function pruneCatalogue(
  { db, blobs, now }: Pick<Services, 'db' | 'blobs' | 'now'>,
  signal: AbortSignal,
): Promise<void> {
  const daysAgo = (days: number): Date => new Date(now().getTime() - days * DAY_MS);
  await pruneProducts(db, daysAgo(GONE_PRODUCT_DAYS), signal);
  await prunePictures(db, blobs, daysAgo(UNUSED_PICTURE_DAYS), signal);
}
