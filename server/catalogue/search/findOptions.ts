// What the whole look is fitted from.
import type { Match } from '../../../core/api/products.ts';
import { MAX_BUDGET, withinBudget, type Budget } from '../../../core/budget.ts';
import { frontier, isLoose, thinned } from '../../../core/look.ts';
import type { Partition } from './closestInPartition.ts';
import { halfUnitOf } from './priceBands.ts';
import type { Hit, Search } from './Search.ts';
import type { Shopper } from './types.ts';

/** On each side of the budget. Those only stand in until the next reply, so a few will do. */
const MOST_OUTSIDE = 12;

/**
 * A product that is not among a partition's closest is worth having only if it is cheaper than all of them. So each search
 * goes on under the lowest price of the one before, which leaves a small part of the products.
 */
async function bestAtEveryPrice(search: Search, partition: Partition, shopper: Shopper): Promise<Hit[]> {
  const halfUnit = halfUnitOf(shopper.budget);
  const found: Hit[] = [];
  for (let budget = shopper.budget; ;) {
    const { hits, hasMore } = await search.closest(partition, { ...shopper, budget });
    found.push(...hits);
    if (!hasMore || hits.some(isLoose)) return found;
    budget = { ...budget, max: Math.min(...hits.map(({ displayPrice }) => displayPrice.amount)) - halfUnit };
  }
}

interface OptionsWanted {
  /** Also below and above the budget. */
  atAnyPrice?: boolean;
  /** How many other items may want the same products. */
  rivals?: number;
  /** Within the budget. */
  most?: number;
}

/** An item's best product at every price within the shopper's budget, cheapest first. */
export async function findOptions(
  search: Search,
  shopper: Shopper,
  { atAnyPrice, rivals = 0, most = Infinity }: OptionsWanted = {},
): Promise<Match[]> {
  const { budget, ceiling = MAX_BUDGET } = shopper;
  const bestIn = async (range: Partial<Budget>): Promise<Hit[]> => {
    const buyer = { ...shopper, budget: { ...budget, ...range } };
    const partitions = await Promise.all(
      search.partitions.map((partition) => bestAtEveryPrice(search, partition, buyer)),
    );
    return frontier(partitions.flat(), rivals);
  };
  // What lies below the minimum is searched apart, since it must not displace anything that the budget allows.
  const below =
    atAnyPrice && budget.min > 0 ? await bestIn({ min: 0, max: budget.min - halfUnitOf(budget) }) : [];
  const rest = await bestIn(atAnyPrice ? { max: ceiling } : {});
  const within = rest.filter(({ displayPrice }) => withinBudget(displayPrice, budget));
  const options = [
    ...thinned(below, MOST_OUTSIDE),
    ...thinned(within, most, rivals),
    ...thinned(rest.slice(within.length), MOST_OUTSIDE),
  ];
  return search.cards(options, shopper);
}
