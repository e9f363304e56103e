import { MAX_BUDGET, type Budget } from '../../../core/budget';
import type { Rates } from '../../../core/money';
import { priceIn } from './resultView';

export interface SliderScale {
  max: number;
  step: number;
}

const LEAST_REACH = { price: 100, currency: 'USD' };

/** The power of ten that goes into an amount 100 to 1,000 times. */
const roundPart = (amount: number): number => Math.max(1, 10 ** Math.floor(Math.log10(amount / 100)));

/** Reaches twice the saved maximum, and any higher `amount`. The step is about a dollar, however far it reaches. */
export function sliderScale(saved: Budget, amount: number, rates: Rates | null): SliderScale {
  const least = priceIn(saved.currency, LEAST_REACH, rates)?.amount ?? LEAST_REACH.price;
  const reach = Math.min(Math.max(2 * saved.max, amount, least), MAX_BUDGET);
  return { max: Math.ceil(reach / roundPart(reach)) * roundPart(reach), step: roundPart(least) };
}
