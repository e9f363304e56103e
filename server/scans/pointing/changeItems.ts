import { randomUUID } from 'node:crypto';
import type { Correction, Target } from '../../../core/api/pointing.ts';
import type { Person } from '../../../core/api/scans.ts';
import { overlapOf } from '../../../core/boxes.ts';
import type { Colour } from '../../../core/colours.ts';
import { ITEMS_PER_SCAN } from '../../../core/limits.ts';
import { Refusal } from '../../errors.ts';
import { corrected } from '../../vision/corrected.ts';
import type { PhotoView, Sighting } from '../../vision/types.ts';
import type { StoredItem } from '../tables.ts';

/** What a shopper asks of a finished scan that only the models can do. */
export type ItemChange =
  | { type: 'point'; target: Target }
  | { type: 'person'; index: number }
  | { type: 'correct'; itemId: string; correction: Correction };

export interface Listing {
  items: StoredItem[];
  people: Person[];
}

/** An item that did not change is the same object as before. `itemId` is the one that was asked about. */
export type Changed = Listing & { itemId: string };

type Eyes = Pick<PhotoView, 'detectAt' | 'detectPerson' | 'anchorOf'>;

/** Two readings of one piece share this much, even when one is Claude's. */
const SAME_PIECE = 0.5;
/** Boxes this alike are one piece whatever it is called, since a shopper may have changed its kind. */
const SAME_BOX = 0.85;

export const noSuchItem = (): Refusal => new Refusal('not_found', 'There is no such item.');
const nothingThere = (): Refusal => new Refusal('nothing_there', 'Nothing worn was found there.');

function listedAs(seen: Sighting, items: readonly StoredItem[]): StoredItem | undefined {
  // A box is drawn to get what a tap did not, so only nearly the same box counts as listed.
  const isDrawn = seen.statedBy?.box === 'shopper';
  const least = ({ category }: StoredItem): number =>
    category === seen.category && !isDrawn ? SAME_PIECE : SAME_BOX;
  return items
    .filter((item) => overlapOf(item.box, seen.box) >= least(item))
    .sort((a, b) => overlapOf(b.box, seen.box) - overlapOf(a.box, seen.box))[0];
}

function withSightings({ items, people }: Listing, sightings: readonly Sighting[]): Changed {
  const named = sightings.map((seen) => listedAs(seen, items) ?? { id: randomUUID(), ...seen });
  const all = [...new Set([...items, ...named])];
  if (!named[0]) throw nothingThere();
  if (all.length > ITEMS_PER_SCAN) {
    throw new Refusal('too_many_items', `A scan holds ${ITEMS_PER_SCAN} items at most. Remove some first.`);
  }
  return { items: all, people, itemId: named[0].id };
}

/** A new box is read afresh, but what the shopper has said of the item stays. */
async function corrects(view: Eyes, item: StoredItem, correction: Correction): Promise<StoredItem> {
  if (!correction.box) return corrected(item, correction);
  const seen = (await view.detectAt({ box: correction.box })) ?? item;
  const said: Correction = {
    ...(item.statedBy?.kind === 'shopper' && item.kind && { kind: item.kind }),
    ...(item.statedBy?.colour === 'shopper' && { colour: item.colour as Colour }),
  };
  const boxed = corrected({ ...seen, id: item.id }, { ...said, ...correction });
  return { ...boxed, anchor: await view.anchorOf(boxed) };
}

export async function changeItems(view: Eyes, listing: Listing, change: ItemChange): Promise<Changed> {
  const { items, people } = listing;
  if (change.type === 'point') {
    const seen = await view.detectAt(change.target);
    if (!seen) throw nothingThere();
    return withSightings(listing, ['box' in change.target ? corrected(seen, { box: seen.box }) : seen]);
  }
  if (change.type === 'person') {
    const person = people[change.index];
    if (!person) throw new Refusal('not_found', 'There is no such person.');
    const read = { items, people: people.with(change.index, { ...person, read: true }) };
    return withSightings(read, await view.detectPerson(person.box));
  }
  const index = items.findIndex(({ id }) => id === change.itemId);
  if (index < 0) throw noSuchItem();
  const item = await corrects(view, items[index]!, change.correction);
  return { items: items.with(index, item), people, itemId: item.id };
}
