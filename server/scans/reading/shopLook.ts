import type { Choices, FixedPick, ScanLook } from '../../../core/api/look.ts';
import type { Match } from '../../../core/api/products.ts';
import type { Item, Original } from '../../../core/api/scans.ts';
import { planLooks } from '../../../core/look.ts';
import type { DisplayPrice, Rates } from '../../../core/money.ts';
import { isStillReading } from '../../catalogue/embedding/vectorsDue.ts';
import { cheaperThan, withSaving } from '../../../core/saving.ts';
import { findMatches } from '../../catalogue/search/findMatches.ts';
import { findOptions, matchesOf } from '../../catalogue/search/findOptions.ts';
import type { Searching } from '../../catalogue/search/Search.ts';
import type { Shopper } from '../../catalogue/search/types.ts';
import type { Db } from '../../db/tables.ts';
import type { StoredItem } from '../tables.ts';
import type { Analysis } from '../worker/analysePhoto.ts';

/** The shopper's say in the look. Picks and skips of items that the scan no longer has are passed over. */
export type Wishes = Pick<Choices, 'picks' | 'skips'> & { limit: number | null };

export interface Shopped {
  items: Item[];
  look: ScanLook;
  stillReading?: boolean;
}

const toItem = (
  { id, category, colour, description, box, kind, anchor }: StoredItem,
  index: number,
): Item => ({
  id,
  index,
  category,
  colour,
  description,
  box,
  kind: kind ?? undefined,
  anchor,
  matches: [],
  nearestPrice: null,
});

/** No wider budget would bring in a product that costs as much as the original, so none is named as the nearest. */
const asLookalikeOf = (price: DisplayPrice, { matches, options, nearestPrice, ...item }: Item): Item => ({
  ...item,
  matches: matches.map((match) => withSaving(match, price)),
  options: options?.map((match) => withSaving(match, price)),
  nearestPrice: nearestPrice && nearestPrice.amount < price.amount ? nearestPrice : null,
});

/** `fixed` holds today's card for each item's fixed pick, in the order of `items`. */
function fit(items: Item[], fixed: (Match | undefined)[], wishes: Wishes, currency: string): Shopped {
  const pieces = items.map(({ id, category, matches, options = [] }, index) => ({
    itemId: id,
    category,
    candidates: [...options, ...matches],
    fixed: fixed[index],
    skipped: wishes.skips.includes(id),
  }));
  const lost = wishes.picks.filter((pick) =>
    pieces.some(({ itemId, fixed, skipped }) => itemId === pick.itemId && !fixed && !skipped),
  );
  return { items, look: { ...planLooks(pieces, currency)(wishes.limit), lost } };
}

/** The items of a scan that has not been searched. */
export const unshopped = (items: StoredItem[], limit: number | null, currency: string): Shopped =>
  fit(items.map(toItem), [], { limit, picks: [], skips: [] }, currency);

/** A pick from before its item was given another category is passed over. Calling it lost would be untrue. */
async function picksThatStand(
  db: Db,
  { items, probes }: Pick<Analysis, 'items' | 'probes'>,
  picks: FixedPick[],
): Promise<FixedPick[]> {
  if (picks.length === 0) return picks;
  const products = await db
    .selectFrom('product')
    .select(['id', 'category'])
    .where(
      'id',
      'in',
      picks.map(({ productId }) => productId),
    )
    .execute();
  return picks.filter(({ itemId, productId }) => {
    const product = products.find(({ id }) => id === productId);
    const searched = probes[items.findIndex(({ id }) => id === itemId)];
    return !product || searched?.some(({ category }) => category === product.category);
  });
}

/** Searches for each item's lookalikes and fits the look, with no model call. */
export async function shopLook(
  services: Searching,
  { items, version, probes }: Analysis,
  {
    shopper,
    rates,
    wishes,
    original,
  }: { shopper: Shopper; rates: Rates; wishes: Wishes; original: Original | null },
): Promise<Shopped> {
  // Asked first: a reading that ends during the search must not pass an early result off as complete.
  const stillReading = await isStillReading(services.db, version);
  const picks = await picksThatStand(services.db, { items, probes }, wishes.picks);
  const searches = items.map(async (stored, index) => {
    const query = { version, probes: probes[index]! };
    const picked = picks.find(({ itemId }) => itemId === stored.id);
    const toBeat = original?.itemId === stored.id ? original.displayPrice : null;
    const buyer = toBeat ? { ...shopper, budget: cheaperThan(toBeat, shopper.budget) } : shopper;
    const [found, options, [fixed]] = await Promise.all([
      findMatches(services, query, buyer, rates),
      wishes.limit === null ? undefined : findOptions(services, query, buyer, rates),
      matchesOf(services, query, picked ? [picked.productId] : [], shopper, rates),
    ]);
    const item = { ...toItem(stored, index), ...found, options };
    return toBeat
      ? { item: asLookalikeOf(toBeat, item), fixed: fixed && withSaving(fixed, toBeat) }
      : { item, fixed };
  });
  const found = await Promise.all(searches);
  const shopped = fit(
    found.map(({ item }) => item),
    found.map(({ fixed }) => fixed),
    { ...wishes, picks },
    shopper.budget.currency,
  );
  return { ...shopped, stillReading };
}
