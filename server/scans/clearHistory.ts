import { sql } from 'kysely';
import type { Db } from '../db/tables.ts';
import type { Services } from '../services.ts';
import { removeStrayPhotos } from './strayPhotos.ts';

type Needs = Pick<Services, 'db' | 'blobs' | 'log' | 'now'>;

/** Returns the photos that are now stray. */
async function deleteUnheld(
  transaction: Db,
  userId: string | undefined,
  now: Date,
): Promise<{ key: string }[]> {
  const unheld = sql`not listed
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

/** Removes the cleared scans that no collection holds any more, of one user or of all. Call it outside a transaction. */
export async function removeUnheldScans(services: Needs, userId?: string): Promise<void> {
  const strays = await services.db
    .transaction()
    .execute((transaction) => deleteUnheld(transaction, userId, services.now()));
  await removeStrayPhotos(services, strays);
}

export async function clearHistory(services: Needs, userId: string): Promise<void> {
  const strays = await services.db.transaction().execute(async (transaction) => {
    // The account is locked before its rows, in the order that deleting it takes.
    await transaction.selectFrom('account').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
    await transaction.deleteFrom('signal').where('userId', '=', userId).execute();
    await transaction.updateTable('scan').set({ listed: false }).where('userId', '=', userId).execute();
    return deleteUnheld(transaction, userId, services.now());
  });
  await removeStrayPhotos(services, strays);
}
