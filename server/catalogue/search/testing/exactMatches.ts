import { withinBudget } from '../../../../core/budget.ts';
import { displayPrice, type DisplayPrice, type Rates } from '../../../../core/money.ts';
import { learnedPreference, rank, scoreOf, type Rankable } from '../../../../core/ranking.ts';
import { FITS, fitOf, isSized } from '../../../../core/sizes.ts';
import { dot } from '../../../vision/likeness/vectors.ts';
import type { QueryVector, Recipe } from '../../../vision/types.ts';
import { similarityOf } from '../similarity.ts';
import type { Shopper } from '../types.ts';
import type { StockedProduct } from './stockProducts.ts';

export interface PlainCatalogue {
  products: readonly StockedProduct[];
  /** By the shop's id. */
  shipsTo: Record<string, string[] | null>;
  recipe: Recipe;
  rates: Rates;
}

type Alike = Rankable & { groupId: string; likeness: number; score: number; displayPrice: DisplayPrice };

export interface ExactResult {
  matches: Alike[];
  /** Every product that passes, in every colour. */
  affordable: Alike[];
  /** The same at any price. */
  alike: Alike[];
}

function priceFor({ sizes: own }: Shopper, { category, sizes, price }: StockedProduct): number | null {
  const size = isSized(category) && own?.[category];
  if (!size || !sizes?.length) return price;
  const byFit = FITS.map((fit) => sizes.filter(({ keys }) => fitOf(keys, size) === fit));
  const surest = byFit.find((fitting) => fitting.length > 0);
  return surest ? Math.min(...surest.map((stocked) => stocked.price)) : null;
}

/** The rules of search, written plainly over products in memory, for the database to be checked against. */
export function exactMatches(
  { products, shipsTo, recipe, rates }: PlainCatalogue,
  queryVectors: readonly QueryVector[],
  shopper: Shopper,
): ExactResult {
  const dismissed = new Set(shopper.dismissed);
  const hidden = new Set(products.filter(({ id }) => dismissed.has(id)).map(({ groupId }) => groupId));
  const alike = products.flatMap((product): Alike[] => {
    const { id, groupId, category, tier, department, currency } = product;
    const queryVector = queryVectors.find((each) => each.category === category);
    const minor = priceFor(shopper, product);
    if (!queryVector || !product.available || minor === null || hidden.has(groupId)) return [];
    if (shopper.department !== 'all' && department !== 'all' && department !== shopper.department) return [];
    if (shopper.newOnly && product.secondHand) return [];
    if (shopper.country && shipsTo[product.shopId ?? '']?.includes(shopper.country) === false) return [];
    const shown = displayPrice({ minor, currency }, shopper.budget.currency, rates);
    const [likeness, calibration] = [dot(queryVector.vector, product.vector), recipe.calibration[category]];
    if (!shown || likeness < calibration.floor) return [];
    const preference = learnedPreference(shopper.signals, tier, category);
    const merits = { tier, preference, similarity: similarityOf(calibration, likeness) };
    return [{ id, groupId, likeness, ...merits, score: scoreOf(merits, shopper.style), displayPrice: shown }];
  });
  const affordable = alike.filter((product) => withinBudget(product.displayPrice, shopper.budget));
  affordable.sort((a, b) => a.likeness - b.likeness);
  const groups = new Map(affordable.map((product) => [product.groupId, product]));
  return { matches: rank([...groups.values()], shopper.style), affordable, alike };
}
