import { MAX_BUDGET, type Budget } from '../../../core/budget.ts';
import { toMajor, type DisplayPrice } from '../../../core/money.ts';

/**
 * The price of the good match nearest to the budget. A search gives only the closest products of its range, so the
 * range narrows to leave out each nearest find, until nothing in it is alike.
 */
export async function nearestPrice(
  { min, max, currency }: Budget,
  pricesWithin: (range: Budget) => Promise<DisplayPrice[]>,
): Promise<DisplayPrice | null> {
  const gapTo = ({ amount }: DisplayPrice): number => Math.max(min - amount, amount - max);
  const halfUnit = toMajor({ minor: 1, currency }) / 2;
  let nearest: DisplayPrice | null = null;

  for (let gap = MAX_BUDGET; gap > 0; gap = gapTo(nearest) - halfUnit) {
    const prices = await pricesWithin({ min: min - gap, max: max + gap, currency });
    const [found] = prices.sort((a, b) => gapTo(a) - gapTo(b));
    if (!found) break;
    nearest = found;
  }
  return nearest;
}
