import range from 'lodash/range';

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
export function budgetStops({ max, step }: { max: number; step: number }): number[] {
  const amounts = range(Math.ceil(Math.log10(max))).flatMap((power) =>
    ROUND_FIGURES.map((figure) => figure * 10 ** power),
  );
  const round = [5, ...amounts].filter((amount) => amount % 5 === 0 && amount % step === 0 && amount < max);
  return [...round, max];
}
