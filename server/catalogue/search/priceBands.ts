import type { Budget } from '../../../core/budget.ts';
import { displayPrice, exchangeRate, toMajor, type Rates } from '../../../core/money.ts';

/** The prices in one shop currency that show within a budget, in minor units. */
export interface PriceBand {
  currency: string;
  low: number;
  high: number;
}

/** Less than any two prices differ by, so an end that is moved by it leaves out just the price that was on it. */
export const halfUnitOf = ({ currency }: Budget): number => toMajor({ minor: 1, currency }) / 2;

/** Far above any price, and low enough that doubles still count in ones. */
const HIGHEST = 2 ** 50;

/** The lowest whole number, from 0, that passes a test which all higher ones pass too. */
function lowestPassing(passes: (value: number) => boolean): number {
  let high = 1;
  while (high < HIGHEST && !passes(high)) high *= 2;
  let low = Math.floor(high / 2);
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (passes(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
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
