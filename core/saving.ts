import type { Match } from './api/products.ts';
import { withMaximum, type Budget } from './budget.ts';
import { toMajor, toMinor, type DisplayPrice } from './money.ts';

const minorOf = ({ amount, currency }: DisplayPrice): number => toMinor(amount, currency);

/** The part of a budget that lies below `price`. */
export function cheaperThan(price: DisplayPrice, budget: Budget): Budget {
  const dearest = toMajor({ minor: Math.max(minorOf(price) - 1, 0), currency: price.currency });
  return dearest < budget.max ? withMaximum(budget, dearest) : budget;
}

/** Taken between the prices as they are shown, so that the three figures agree. One that is no cheaper has none. */
export function withSaving(match: Match, price: DisplayPrice): Match {
  const { currency } = price;
  const minor = minorOf(price) - minorOf(match.displayPrice);
  const approximate = price.approximate || match.displayPrice.approximate;
  return {
    ...match,
    saving: minor > 0 ? { amount: toMajor({ minor, currency }), currency, approximate } : undefined,
  };
}
