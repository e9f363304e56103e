import type { LostReason } from '../../../core/api/look.ts';
import { FILTERS } from '../../../core/api/products.ts';
import { MAX_BUDGET } from '../../../core/budget.ts';
import type { DisplayPrice } from '../../../core/money.ts';
import { sizeFor } from './offersOf.ts';
import { halfUnitOf } from './priceBands.ts';
import type { Hit, Search } from './Search.ts';
import type { Found, Shopper } from './types.ts';

type Filter = (typeof FILTERS)[number];

/** What undoes each rule that can hide a product. A size comes last, since lifting it lifts `unknown_size` too. */
const LIFTED = {
  hidden: { dismissed: [] },
  department: { department: 'all' },
  country: { country: null },
  second_hand: { newOnly: false },
  unknown_size: { knownSizeOnly: false },
  size: { sizes: {} },
} satisfies Partial<Record<LostReason, Partial<Shopper>>>;

async function everyPartition(search: Search, shopper: Shopper): Promise<Hit[]> {
  const partitions = await Promise.all(
    search.partitions.map((partition) => search.closest(partition, shopper)),
  );
  return partitions.flatMap(({ hits }) => hits);
}

/**
 * The price of the good match nearest to a budget that has none. A search gives only the closest products of its
 * range, so the ranges on either side narrow to leave out each nearest find, until nothing in them is alike.
 */
async function nearestPrice(search: Search, shopper: Shopper): Promise<DisplayPrice | null> {
  const { min, max, currency } = shopper.budget;
  const { ceiling = MAX_BUDGET } = shopper;
  const gapTo = ({ amount }: DisplayPrice): number => Math.max(min - amount, amount - max);
  const halfUnit = halfUnitOf(shopper.budget);
  let nearest: DisplayPrice | null = null;

  for (let gap = MAX_BUDGET; gap > 0; gap = gapTo(nearest) - halfUnit) {
    const sides = [
      { min: min - gap, max: min - halfUnit, currency },
      { min: max + halfUnit, max: Math.min(max + gap, ceiling), currency },
    ].filter((side) => side.max > 0 && side.min <= side.max);
    const hits = await Promise.all(sides.map((budget) => everyPartition(search, { ...shopper, budget })));
    const [found] = hits
      .flat()
      .map(({ displayPrice }) => displayPrice)
      .sort((a, b) => gapTo(a) - gapTo(b));
    if (!found) break;
    nearest = found;
  }
  return nearest;
}

/** Lifts all of the shopper's filters, then puts back each one that still leaves a match. */
async function filtersToBlame(search: Search, shopper: Shopper): Promise<Filter[]> {
  const isSized = search.partitions.some(({ category }) => sizeFor(shopper, category));
  const isSet: Record<Filter, unknown> = {
    size: isSized,
    unknown_size: isSized && shopper.knownSizeOnly,
    country: shopper.country,
    second_hand: shopper.newOnly,
  };
  const matchesWithout = async (filters: Filter[]): Promise<boolean> => {
    const lifted: Shopper = Object.assign({}, shopper, ...filters.map((filter) => LIFTED[filter]));
    return filters.length > 0 && (await everyPartition(search, lifted)).length > 0;
  };

  let blamed = FILTERS.filter((filter) => isSet[filter]);
  if (!(await matchesWithout(blamed))) return [];
  for (const filter of blamed) {
    const others = blamed.filter((other) => other !== filter);
    if (await matchesWithout(others)) blamed = others;
  }
  return blamed;
}

/** What would give a shopper a match: another budget, fewer filters, either, or nothing. */
export async function explainEmpty(search: Search, shopper: Shopper): Promise<Omit<Found, 'matches'>> {
  const [price, blamed] = await Promise.all([nearestPrice(search, shopper), filtersToBlame(search, shopper)]);
  // "Nothing close yet" would be untrue of a product that is both too dear and in another size.
  const anyPrice = { ...shopper, budget: { ...shopper.budget, min: 0, max: shopper.ceiling ?? MAX_BUDGET } };
  const emptiedBy = price || blamed.length > 0 ? blamed : await filtersToBlame(search, anyPrice);
  return { nearestPrice: price, ...(emptiedBy.length > 0 && { emptiedBy }) };
}

/**
 * What keeps a product that is on offer from this shopper. Rules are lifted one more at a time, until it shows.
 * Null if none does, as when it has no vector by this recipe yet.
 */
export async function explainHidden(
  search: Search,
  productId: string,
  shopper: Shopper,
): Promise<LostReason | null> {
  let lifted = shopper;
  for (const [reason, change] of Object.entries(LIFTED)) {
    lifted = { ...lifted, ...change };
    if ((await search.among([productId], lifted)).length > 0) return reason as LostReason;
  }
  return null;
}
