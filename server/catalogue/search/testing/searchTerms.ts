import type { Rates } from '../../../../core/money.ts';
import { CATEGORIES } from '../../../../core/taxonomy.ts';
import type { Calibration, Recipe } from '../../../vision/types.ts';
import type { Shopper } from '../types.ts';

export const RATES: Rates = {
  date: '2027-01-04',
  perEuro: { EUR: 1, USD: 1.1372, GBP: 0.8613, JPY: 171.3, KWD: 0.349 },
};

export const QUERY_VECTOR = Float32Array.of(1, 0, 0);

/** A unit vector whose inner product with `QUERY_VECTOR` is `likeness`. */
export const at = (likeness: number, turn = 0): Float32Array =>
  Float32Array.of(likeness, ...[Math.cos(turn), Math.sin(turn)].map((x) => x * Math.sqrt(1 - likeness ** 2)));

/** Its similarity is the inner product itself. */
export function recipeWithFloor(floor: number, version = 'test', dimensions = QUERY_VECTOR.length): Recipe {
  const calibration: Calibration = {
    floor,
    curve: [
      [0, 0],
      [1, 1],
    ],
  };
  const entries = CATEGORIES.map((category) => [category, calibration]);
  return { version, dimensions, calibration: Object.fromEntries(entries) };
}

export const shopperWith = (choices: Partial<Shopper> = {}): Shopper => ({
  budget: { min: 0, max: 500, currency: 'USD' },
  style: 'bargain',
  department: 'all',
  signals: [],
  dismissed: [],
  ...choices,
});
