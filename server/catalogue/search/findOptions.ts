// What the whole look is fitted from.
import type { Match } from '../../../core/api/products.ts';
import { frontier, isLoose } from '../../../core/look.ts';
import { toMajor, type Rates } from '../../../core/money.ts';
import type { Shelf } from './closestOnShelf.ts';
import { Search, type Hit, type Searching } from './Search.ts';
import type { ItemQuery, Shopper } from './types.ts';

/**
 * A product that is not among a shelf's closest is worth having only if it is cheaper than all of them. So each search
 * goes on under the lowest price of the one before, which leaves a small part of the products.
 */
async function bestAtEveryPrice(search: Search, shelf: Shelf, shopper: Shopper): Promise<Hit[]> {
  const halfUnit = toMajor({ minor: 1, currency: shopper.budget.currency }) / 2;
  const found: Hit[] = [];
  for (let budget = shopper.budget; ;) {
    const { hits, hasMore } = await search.closest(shelf, { ...shopper, budget });
    found.push(...hits);
    if (!hasMore || hits.some(isLoose)) return found;
    budget = { ...budget, max: Math.min(...hits.map(({ displayPrice }) => displayPrice.amount)) - halfUnit };
  }
}

/** An item's best product at every price within the shopper's budget, cheapest first. */
export async function findOptions(
  services: Searching,
  query: ItemQuery,
  shopper: Shopper,
  rates: Rates,
): Promise<Match[]> {
  const search = await Search.open(services, query, rates);
  if (!search) return [];
  const shelves = await Promise.all(search.shelves.map((shelf) => bestAtEveryPrice(search, shelf, shopper)));
  return search.cards(frontier(shelves.flat()), shopper);
}

/** Today's cards for products that the shopper picked for an item. Neither the budget nor the floor applies. */
export async function matchesOf(
  services: Searching,
  query: ItemQuery,
  productIds: readonly string[],
  shopper: Shopper,
  rates: Rates,
): Promise<Match[]> {
  const search = productIds.length > 0 && (await Search.open(services, query, rates));
  if (!search) return [];
  const shelves = await Promise.all(search.shelves.map((shelf) => search.among(productIds, shelf, shopper)));
  return search.cards(shelves.flat(), shopper);
}
