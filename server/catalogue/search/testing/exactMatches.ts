import { withinBudget } from '../../../../core/budget.ts';
import { displayPrice, type Rates } from '../../../../core/money.ts';
import { learnedPreference, rank } from '../../../../core/ranking.ts';
import { dot } from '../../../vision/likeness/vectors.ts';
import type { Probe, Recipe } from '../../../vision/types.ts';
import type { Shopper } from '../types.ts';
import { similarityOf } from '../similarity.ts';
import type { StockedProduct } from './stockProducts.ts';

export interface ExactResult {
  matches: { id: string; score: number }[];
  /** The shown price of every product that would match under some budget. */
  prices: number[];
}

/** The rules of search, written plainly over products in memory, for the fast search to be checked against. */
export function exactMatches(
  products: readonly StockedProduct[],
  recipe: Recipe,
  probes: readonly Probe[],
  shopper: Shopper,
  rates: Rates,
): ExactResult {
  const hidden = new Set(
    products.filter(({ id }) => shopper.dismissed.includes(id)).map(({ groupId }) => groupId),
  );
  const alike = products.flatMap(
    ({ id, groupId, category, tier, department, available, price, currency, vector }) => {
      const probe = probes.find((each) => each.category === category);
      const fits = shopper.department === 'all' || department === 'all' || department === shopper.department;
      if (!probe || !available || !fits || hidden.has(groupId)) return [];
      const shown = displayPrice({ minor: price, currency }, shopper.budget.currency, rates);
      const [likeness, calibration] = [dot(probe.vector, vector), recipe.calibration[category]];
      if (!shown || likeness < calibration.floor) return [];
      const preference = learnedPreference(shopper.signals, tier, category);
      return {
        id,
        groupId,
        tier,
        shown,
        likeness,
        preference,
        similarity: similarityOf(calibration, likeness),
      };
    },
  );
  const affordable = alike.filter(({ shown }) => withinBudget(shown, shopper.budget));
  affordable.sort((a, b) => a.likeness - b.likeness);
  const groups = new Map(affordable.map((product) => [product.groupId, product]));
  return {
    matches: rank([...groups.values()], shopper.style),
    prices: alike.map(({ shown }) => shown.amount),
  };
}
