import { convert, toMajor, type Money } from '../../../core/money.ts';
import type { Category, Tier } from '../../../core/taxonomy.ts';
import { BUNDLED_RATES } from '../rates/currentRates.ts';

/** The regular price, in US dollars, from which a product is mid and from which it is designer. */
const TIER_BANDS: Record<Category, { mid: number; designer: number }> = {
  top: { mid: 35, designer: 120 },
  bottom: { mid: 45, designer: 155 },
  dress: { mid: 60, designer: 205 },
  outerwear: { mid: 85, designer: 290 },
  shoes: { mid: 65, designer: 225 },
  bag: { mid: 70, designer: 240 },
  accessory: { mid: 30, designer: 105 },
  jewellery: { mid: 35, designer: 120 },
};

/** Converts at the bundled rates, so that a product near a boundary does not change tier from day to day. */
export function tierOf(category: Category, regularPrice: Money): Tier {
  const inDollars = convert(regularPrice, 'USD', BUNDLED_RATES);
  if (!inDollars) return 'mid';
  const { mid, designer } = TIER_BANDS[category];
  if (toMajor(inDollars) >= designer) return 'designer';
  return toMajor(inDollars) >= mid ? 'mid' : 'budget';
}
