import type { Budget } from '../../../core/budget.ts';
import { displayPrice, exchangeRate, type Rates } from '../../../core/money.ts';
import { lowestPassing } from './lowestPassing.ts';

/** The prices in one shop currency that show within a budget, in minor units. */
export interface PriceBand {
  currency: string;
  low: number;
  high: number;
}

/**
 * The budget in each currency that has a rate. The ends are found by trying the function that makes the shown
 * price, so the filter and the card cannot round differently.
 */
export const priceBands = (budget: Budget, currencies: readonly string[], rates: Rates): PriceBand[] =>
  currencies.flatMap((currency) => {
    if (exchangeRate(currency, budget.currency, rates) === null) return [];
    const shown = (minor: number): number =>
      displayPrice({ minor, currency }, budget.currency, rates)!.amount;
    return {
      currency,
      low: lowestPassing((minor) => shown(minor) >= budget.min),
      high: lowestPassing((minor) => shown(minor) > budget.max) - 1,
    };
  });
