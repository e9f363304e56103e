import { sql } from 'kysely';
import { DAY_MS } from '../../core/limits.ts';
import { withAccountLocked } from '../accounts/withAccountLocked.ts';
import type { Db } from '../db/tables.ts';
import type { Services } from '../services.ts';
import { removeStrayPhotos } from './strayPhotos.ts';

type Needs = Pick<Services, 'db' | 'blobs' | 'log' | 'now'>;

/** Long enough for an Undo that waits in an offline phone's queue. */
const UNDO_MS = DAY_MS;

/** Returns the photos that are now stray. */
async function deleteUnheld(
  transaction: Db,
  userId: string | undefined,
  now: Date,
): Promise<{ key: string }[]> {
  const unheld = sql`not listed
    and (kept_until is null or kept_until <= ${now})
    and not exists (select from collection_entry where scan_id = scan.id)
    ${userId ? sql`and user_id = ${userId}` : sql``}`;
  // Locked first, so that the delete sees an entry that was being added meanwhile.
  await sql`select from scan where ${unheld} order by id for update`.execute(transaction);
  const { rows } = await sql<{ key: string }>`
    with gone as (delete from scan where ${unheld} returning photo_key)
    insert into stray_photo (key, remove_at) select photo_key, ${now}::timestamptz from gone returning key
  `.execute(transaction);
  return rows;
}

/** For a scan that has just left a collection. */
export async function keepForUndo(transaction: Db, scanId: string, now: Date): Promise<void> {
  await transaction
    .updateTable('scan')
    .set({ keptUntil: new Date(now.getTime() + UNDO_MS) })
    .where('id', '=', scanId)
    .execute();
}

/** Removes the cleared scans that no collection holds any more, of one user or of all. Call it outside a transaction. */
export async function removeUnheldScans(services: Needs, userId?: string): Promise<void> {
  const strays = await services.db
    .transaction()
    .execute((transaction) => deleteUnheld(transaction, userId, services.now()));
  await removeStrayPhotos(services, strays);
}

export async function clearHistory(services: Needs, userId: string): Promise<void> {
  const strays = await withAccountLocked(services.db, userId, async (transaction) => {
    await transaction
      .deleteFrom('signal')
      .where('userId', '=', userId)
      .where('event', '!=', 'dismiss')
      .execute();
    await transaction.updateTable('signal').set({ at: null }).where('userId', '=', userId).execute();
    await transaction
      .updateTable('scan')
      .set({ listed: false, keptUntil: null })
      .where('userId', '=', userId)
      .execute();
    return deleteUnheld(transaction, userId, services.now());
  });
  await removeStrayPhotos(services, strays);
}
