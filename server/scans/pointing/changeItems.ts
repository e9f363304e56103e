// The changes to a finished scan's items that only the models can make.
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Correction, Target } from '../../../core/api/pointing.ts';
import { findSamePiece } from '../../../core/boxes.ts';
import { ASPECTS, aspectsOf } from '../../../core/cut.ts';
import { Refusal } from '../../errors.ts';
import { corrected } from '../../vision/corrected.ts';
import type { PhotoView, Detection } from '../../vision/types.ts';
import { listedItems, wearerOf, type Outfits } from '../outfits.ts';
import type { StoredItem } from '../tables.ts';

export type ItemChange =
  | { type: 'point'; target: Target }
  | { type: 'person'; index: number }
  | { type: 'correct'; itemId: string; correction: Correction }
  | { type: 'undo'; itemId: string };

/** An item that did not change is the same object as before. `itemId` is the one that was asked about. */
export type Changed = Outfits & { itemId: string };

type Eyes = Pick<PhotoView, 'detectAt' | 'detectPerson' | 'anchorOf'>;

export const noSuchItem = (): Refusal => new Refusal('not_found', 'There is no such item.');
const nothingThere = (): Refusal => new Refusal('nothing_there', 'Nothing worn was found there.');

/** Puts an item in its place or at the end, and chooses its wearer so that it is listed. */
function showing({ items, people, person }: Outfits, item: StoredItem): Changed {
  const index = items.findIndex(({ id }) => id === item.id);
  return {
    items: index < 0 ? [...items, item] : items.with(index, item),
    people,
    person: item.person ?? person,
    itemId: item.id,
  };
}

/** A piece that the scan has already is not added again, so one that was removed stays so. */
async function withOutfitOf(view: Eyes, { items, people }: Outfits, person: number): Promise<Outfits> {
  const added = (await view.detectPerson(people[person]!.box))
    .filter((seen) => !findSamePiece(seen, items))
    .map((seen) => ({ ...seen, id: randomUUID(), person }));
  return {
    items: [...items, ...added],
    people: people.with(person, { ...people[person]!, read: true }),
    person,
  };
}

/** A piece that someone else wears brings that person's whole outfit. */
async function pointedAt(view: Eyes, outfits: Outfits, target: Target): Promise<Changed> {
  const found = await view.detectAt(target);
  if (!found) throw nothingThere();
  const seen = 'box' in target ? corrected(found, { box: found.box }) : found;
  const knownIn = ({ items }: Outfits): StoredItem | undefined =>
    findSamePiece(
      seen,
      items.filter(({ removed }) => !removed),
    ) ?? findSamePiece(seen, items);

  const { people, person: chosen } = outfits;
  const person =
    knownIn(outfits)?.person ?? wearerOf(seen, people, (place) => place === chosen) ?? chosen ?? undefined;
  const read =
    person === undefined || people[person]!.read ? outfits : await withOutfitOf(view, outfits, person);
  const known = knownIn(read);
  return showing(read, known && !known.removed ? known : { ...seen, id: known?.id ?? randomUUID(), person });
}

function saidByShopper({ statedBy = {}, kind, colour, cut }: Detection): Correction {
  const stated = Object.entries({ kind, colour, ...cut });
  return Object.fromEntries(stated.filter(([name]) => statedBy[name as keyof typeof statedBy] === 'shopper'));
}

/** A new box is read afresh, but what the shopper has said of the item stays. */
async function corrects(view: Eyes, item: Detection, correction: Correction): Promise<Detection> {
  const { box } = correction;
  const seen = (box && (await view.detectAt({ box }))) ?? item;
  const changed = corrected(seen, { ...(box && saidByShopper(item)), ...correction });
  const lacking = ASPECTS.find((aspect) => correction[aspect] && !aspectsOf(changed).includes(aspect));
  if (lacking) {
    throw new Refusal(
      'bad_request',
      `${lacking}: This cannot be set for the kind "${changed.kind ?? changed.category}"`,
    );
  }
  return box ? { ...changed, anchor: await view.anchorOf(changed) } : changed;
}

export async function changeItems(view: Eyes, outfits: Outfits, change: ItemChange): Promise<Changed> {
  if (change.type === 'point') return pointedAt(view, outfits, change.target);
  if (change.type === 'person') {
    const read = await withOutfitOf(view, outfits, change.index);
    const [first] = listedItems(read);
    if (!first) throw nothingThere();
    return { ...read, itemId: first.id };
  }

  const item = outfits.items.find(({ id, removed }) => id === change.itemId && !removed);
  if (!item) throw noSuchItem();
  const { id, person, before, ...detection } = item;
  if (change.type === 'undo') return showing(outfits, before ? { ...before, id, person } : item);
  const changed = await corrects(view, detection, change.correction);
  // A request that is sent again must not take the place of what Undo goes back to.
  const isRepeat = isDeepStrictEqual(JSON.parse(JSON.stringify(changed)), detection);
  return showing(outfits, isRepeat ? item : { ...changed, id, person, before: detection });
}
