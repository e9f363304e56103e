import type { Selectable } from 'kysely';
import type { Db } from '../../db/tables.ts';
import { Refusal } from '../../errors.ts';
import { isScan, NEXT_REVISION, type ScanKey } from '../scanState.ts';
import { noSuchScan } from '../scanSummary.ts';
import type { ScanTable, StoredProbe } from '../tables.ts';
import type { Listing } from './changeItems.ts';

type DoneScan = Selectable<ScanTable> & { recipeVersion: string; probes: StoredProbe[][] };

export async function doneScan(db: Db, key: ScanKey): Promise<DoneScan> {
  const scan = await db.selectFrom('scan').selectAll().where(isScan(key)).executeTakeFirstOrThrow(noSuchScan);
  if (scan.status !== 'done') throw new Refusal('conflict', 'Only a finished scan can be changed.');
  return scan as DoneScan;
}

/** Returns false, and changes nothing, if the scan has changed since `read` was. */
export async function replaceListing(
  db: Db,
  read: DoneScan,
  { items, people, probes, recipeVersion }: Listing & Pick<DoneScan, 'probes' | 'recipeVersion'>,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('scan')
    .set({
      items: JSON.stringify(items),
      people: JSON.stringify(people),
      probes: JSON.stringify(probes),
      recipeVersion,
      revision: NEXT_REVISION,
    })
    .where('id', '=', read.id)
    .where('revision', '=', read.revision)
    .where('recipeVersion', '=', read.recipeVersion)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function removeItem(db: Db, key: ScanKey, itemId: string): Promise<void> {
  for (;;) {
    const scan = await doneScan(db, key);
    const index = scan.items.findIndex(({ id }) => id === itemId);
    if (index < 0) return;
    const rest = { items: scan.items.toSpliced(index, 1), probes: scan.probes.toSpliced(index, 1) };
    if (await replaceListing(db, scan, { ...scan, ...rest })) return;
  }
}
