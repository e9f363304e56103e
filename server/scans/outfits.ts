// A scan keeps the items of everyone who was read, and lists one person's.
import type { Person } from '../../core/api/scans.ts';
import { centreOf, holds } from '../../core/boxes.ts';
import type { Detection } from '../vision/types.ts';
import type { ScanTable, StoredItem } from './tables.ts';

export interface Outfits extends Pick<ScanTable, 'person'> {
  items: StoredItem[];
  people: Person[];
}

/** People who stand close have boxes that overlap, so another must be this much more in line with a piece than the likely one. */
const BENEFIT_OF_DOUBT = 0.15;

/** The place of the person on whom a piece lies: of those whose boxes hold it, the one who is most in line with it. */
export function wearerOf(
  { box, anchor = centreOf(box) }: Detection,
  people: readonly Person[],
  isLikely: (place: number) => boolean,
): number | undefined {
  const offsets = people.map(({ box: person }, place) =>
    holds(person, anchor)
      ? Math.abs(centreOf(person).x - centreOf(box).x) / person.w - (isLikely(place) ? BENEFIT_OF_DOUBT : 0)
      : Infinity,
  );
  const least = Math.min(...offsets);
  return least < Infinity ? offsets.indexOf(least) : undefined;
}

/** Fills in what a stored scan leaves open: each item's wearer, and who is chosen. */
export function withWearers<Scan extends Outfits>(scan: Scan): Scan {
  const { people } = scan;
  const isRead = (place: number | undefined): boolean => people[place ?? -1]?.read ?? false;
  const wearers = scan.items.map((item) => item.person ?? wearerOf(item, people, isRead));
  const first = [...wearers, ...people.keys()].find(isRead);
  return {
    ...scan,
    items: scan.items.map((item, index) => ({ ...item, person: wearers[index] ?? first })),
    person: scan.person ?? first ?? null,
  };
}

/** An item that is nobody's, as in a collage, is always listed. */
export const listedItems = ({ items, person }: Outfits): StoredItem[] =>
  items.filter((item) => !item.removed && (item.person ?? person) === person);
