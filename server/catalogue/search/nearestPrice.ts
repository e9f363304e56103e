import { MAX_BUDGET, type Budget } from '../../../core/budget.ts';
import { displayPrice, toMajor, type DisplayPrice, type Rates } from '../../../core/money.ts';
import type { ItemSearch } from './ItemSearch.ts';

/**
 * The price of the good match nearest to the budget. In a large catalogue a search sees only the closest products
 * of its range, so the range narrows to leave out each find, until nothing in it is alike.
 */
export async function nearestPrice(
  search: ItemSearch,
  budget: Budget,
  rates: Rates,
): Promise<DisplayPrice | null> {
  const { min, max, currency } = budget;
  const gapTo = ({ amount }: DisplayPrice): number => Math.max(min - amount, amount - max);
  const halfUnit = toMajor({ minor: 1, currency }) / 2;
  let nearest: DisplayPrice | null = null;

  for (let gap = MAX_BUDGET; gap > 0; gap = gapTo(nearest) - halfUnit) {
    const prices = await search.nearestPriced(budget, { min: min - gap, max: max + gap, currency });
    const [found] = prices
      .map((price) => displayPrice(price, currency, rates)!)
      .sort((a, b) => gapTo(a) - gapTo(b));
    if (!found) break;
    nearest = found;
  }
  return nearest;
}
