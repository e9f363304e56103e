// Writes the changes to a finished scan's items, and makes those that need no model.
import type { Selectable } from 'kysely';
import { ITEMS_PER_SCAN } from '../../../core/limits.ts';
import type { Db } from '../../db/tables.ts';
import { Refusal } from '../../errors.ts';
import { listedItems, withWearers, type Outfits } from '../outfits.ts';
import { isScan, NEXT_REVISION, type ScanKey } from '../scanState.ts';
import { noSuchScan } from '../scanSummary.ts';
import type { ScanTable, StoredQueryVector } from '../tables.ts';
import { noSuchItem } from './changeItems.ts';

interface StoredItems extends Outfits {
  recipeVersion: string;
  probes: StoredQueryVector[][];
}

type DoneScan = Selectable<ScanTable> & StoredItems;

export async function doneScan(db: Db, key: ScanKey): Promise<DoneScan> {
  const scan = await db.selectFrom('scan').selectAll().where(isScan(key)).executeTakeFirstOrThrow(noSuchScan);
  if (scan.status !== 'done') throw new Refusal('conflict', 'Only a finished scan can be changed.');
  return withWearers(scan as DoneScan);
}

const isUnchanged = (before: StoredItems, after: StoredItems): boolean =>
  before.people === after.people &&
  before.person === after.person &&
  before.recipeVersion === after.recipeVersion &&
  before.items.length === after.items.length &&
  before.items.every((item, index) => item === after.items[index]);

/** Of two changes at once, the later is made again on top of the first. */
export async function changeStoredItems<Changed extends StoredItems>(
  db: Db,
  key: ScanKey,
  change: (scan: DoneScan) => Changed | Promise<Changed>,
): Promise<Changed> {
  for (;;) {
    const scan = await doneScan(db, key);
    const changed = await change(scan);
    if (isUnchanged(scan, changed)) return changed;
    if (listedItems(changed).length > ITEMS_PER_SCAN) {
      throw new Refusal('too_many_items', `A list holds ${ITEMS_PER_SCAN} items at most. Remove some first.`);
    }
    const { numUpdatedRows } = await db
      .updateTable('scan')
      .set({
        items: JSON.stringify(changed.items),
        people: JSON.stringify(changed.people),
        person: changed.person,
        probes: JSON.stringify(changed.probes),
        recipeVersion: changed.recipeVersion,
        revision: NEXT_REVISION,
      })
      .where('id', '=', scan.id)
      .where('revision', '=', scan.revision)
      .where('recipeVersion', '=', scan.recipeVersion)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) return changed;
  }
}

/** A scan remembers as many removed items as it can list, and then forgets the earliest. */
export async function removeItem(db: Db, key: ScanKey, itemId: string): Promise<void> {
  await changeStoredItems(db, key, (scan) => {
    if (!scan.items.some(({ id, removed }) => id === itemId && !removed)) return scan;
    const earlier = scan.items.filter(({ removed }) => removed);
    const forgotten = earlier.length < ITEMS_PER_SCAN ? -1 : scan.items.indexOf(earlier[0]!);
    const isKept = (_: unknown, index: number): boolean => index !== forgotten;
    const items = scan.items.map((item) => (item.id === itemId ? { ...item, removed: true } : item));
    return { ...scan, items: items.filter(isKept), probes: scan.probes.filter(isKept) };
  });
}

export async function restoreItem(db: Db, key: ScanKey, itemId: string): Promise<void> {
  await changeStoredItems(db, key, (scan) => {
    const index = scan.items.findIndex(({ id }) => id === itemId);
    if (index < 0) throw noSuchItem();
    const { removed, ...item } = scan.items[index]!;
    return {
      ...scan,
      items: removed ? scan.items.with(index, item) : scan.items,
      person: item.person ?? scan.person,
    };
  });
}

/** Returns false, and changes nothing, if that person's outfit has yet to be read. */
export async function choosePerson(db: Db, key: ScanKey, person: number): Promise<boolean> {
  const { people } = await changeStoredItems(db, key, (scan) => {
    if (!scan.people[person]) throw new Refusal('not_found', 'There is no such person.');
    return scan.people[person].read ? { ...scan, person } : scan;
  });
  return people[person]!.read;
}
