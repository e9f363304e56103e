import { convert, toMajor, toMinor, type DisplayPrice, type Rates } from './money.ts';

/** What one item may cost, in major units. Both ends are included. */
export interface Budget {
  min: number;
  max: number;
  currency: string;
}

/** Large enough for a designer coat in rupiah or dong. */
export const MAX_BUDGET = 1e10;

/** Compares the rounded price that the shopper sees. */
export const withinBudget = (price: DisplayPrice, budget: Budget): boolean =>
  price.currency === budget.currency && price.amount >= budget.min && price.amount <= budget.max;

/** A maximum at or below the minimum would leave no band to search, so the minimum drops to zero. */
export const withMaximum = (budget: Budget, max: number): Budget => ({
  ...budget,
  min: max <= budget.min ? 0 : budget.min,
  max,
});

/** The band stretched to the next whole amount that takes in `price`. */
export const widenTo = (budget: Budget, price: DisplayPrice): Budget => ({
  ...budget,
  min: Math.min(budget.min, Math.floor(price.amount)),
  max: Math.max(budget.max, Math.ceil(price.amount)),
});

/** The same band in another currency; null when either currency has no rate. */
export function convertBudget(budget: Budget, currency: string, rates: Rates): Budget | null {
  const [min, max] = [budget.min, budget.max].map((amount) =>
    convert({ minor: toMinor(amount, budget.currency), currency: budget.currency }, currency, rates),
  );
  if (!min || !max) return null;
  return { min: Math.min(toMajor(min), MAX_BUDGET), max: Math.min(toMajor(max), MAX_BUDGET), currency };
}

/** The band for a shopper who changes currency: two significant figures, so that $100 becomes ¥16,000. */
export function roundBudgetIn(budget: Budget, currency: string, rates: Rates): Budget | null {
  if (currency === budget.currency) return budget;
  const band = convertBudget(budget, currency, rates);
  const round = (amount: number): number => Number(amount.toPrecision(2));
  return band && { min: round(band.min), max: Math.max(round(band.max), 1), currency };
}
