// The store takes no part in a transaction. So a photo is listed as stray before it is written and again when its
// scan is deleted, and upkeep removes whatever a crash leaves on that list.
import { randomUUID } from 'node:crypto';
import pLimit from 'p-limit';
import type { Db } from '../db/tables.ts';
import { messageOf } from '../errors.ts';
import type { Services } from '../services.ts';
import { userFolder } from '../storage/types.ts';

const REMOVALS_AT_ONCE = 16;
const BATCH = 1000;
/** Far longer than any request that could still adopt the photo. */
const ADOPTION_MS = 10 * 60 * 1000;

type Needs = Pick<Services, 'db' | 'blobs' | 'log' | 'now'>;

/** New each time, so that two copies of one request never share a file. */
export const newPhotoKey = (userId: string): string => `${userFolder(userId)}/${randomUUID()}.jpg`;

export async function storeStrayPhoto({ db, blobs, now }: Needs, key: string, jpeg: Buffer): Promise<void> {
  await db
    .insertInto('strayPhoto')
    .values({ key, removeAt: new Date(now().getTime() + ADOPTION_MS) })
    .execute();
  await blobs.put(key, jpeg);
}

export async function adoptPhoto(transaction: Db, key: string): Promise<void> {
  await transaction.deleteFrom('strayPhoto').where('key', '=', key).execute();
}

/** A failure is only logged, since the photos stay on the list. */
export async function removeStrayPhotos(
  { db, blobs, log }: Needs,
  strays: readonly { key: string }[],
): Promise<void> {
  try {
    for (let start = 0; start < strays.length; start += BATCH) {
      const keys = strays.slice(start, start + BATCH).map(({ key }) => key);
      await pLimit(REMOVALS_AT_ONCE).map(keys, (key) => blobs.remove(key));
      await db.deleteFrom('strayPhoto').where('key', 'in', keys).execute();
    }
  } catch (error) {
    log.warn(`Stray photos are left for upkeep: ${messageOf(error)}`);
  }
}

/** A commit whose reply was lost may still have adopted the photo, so the list decides. */
export async function removeIfStray(services: Needs, key: string): Promise<void> {
  const listed = services.db.selectFrom('strayPhoto').select('key').where('key', '=', key).forUpdate();
  await removeStrayPhotos(services, await listed.execute());
}

export async function removeDuePhotos(services: Needs): Promise<void> {
  const due = services.db.selectFrom('strayPhoto').select('key').where('removeAt', '<=', services.now());
  await removeStrayPhotos(services, await due.execute());
}
