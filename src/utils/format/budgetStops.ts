import range from 'lodash/range';
import { MAX_BUDGET, type Budget } from '../../../core/budget';
import type { Rates } from '../../../core/money';
import { priceIn } from '../../../core/preview';

interface SliderScale {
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

const ROUND_FIGURES = [10, 12, 15, 17.5, 20, 25, 30, 35, 40, 45, 50, 60, 70, 80, 90];

/** The round amount at or above this one. */
export function roundUp(amount: number): number {
  const power = 10 ** Math.max(0, Math.floor(Math.log10(amount)) - 1);
  return [...ROUND_FIGURES, 100]
    .map((figure) => figure * power)
    .find((round) => round >= amount && round % 5 === 0)!;
}

/**
 * The amounts at which the budget slider rests. They spread out as they rise, because on an even track a
 * thumb cannot tell 25 from 30, and nobody needs to tell 380 from 385.
 */
export function budgetStops({ max, step }: SliderScale): number[] {
  const amounts = range(Math.ceil(Math.log10(max))).flatMap((power) =>
    ROUND_FIGURES.map((figure) => figure * 10 ** power),
  );
  const round = [5, ...amounts].filter((amount) => amount % 5 === 0 && amount % step === 0 && amount < max);
  return [...round, max];
}
