import type { Budget } from '../../../core/budget.ts';
import { displayPrice, toMajor, type DisplayPrice, type Rates } from '../../../core/money.ts';
import { learnedPreference, rank, type Rankable } from '../../../core/ranking.ts';
import type { Category, Tier } from '../../../core/taxonomy.ts';
import type { Services } from '../../services.ts';
import { productLink } from '../productLink.ts';
import { productPictureUrl } from '../productPicture.ts';
import { catalogueFacts } from './catalogueFacts.ts';
import { closestProducts, type AlikeProduct } from './closestProducts.ts';
import { nearestPrice } from './nearestPrice.ts';
import { priceBands } from './priceBands.ts';
import { similarityOf } from './similarity.ts';
import type { Found, ItemQuery, Shopper } from './types.ts';

export async function findMatches(
  { db, publicUrl }: Pick<Services, 'db' | 'publicUrl'>,
  { version, probes }: ItemQuery,
  { budget, signals, style, department, dismissed }: Shopper,
  rates: Rates,
): Promise<Found> {
  const facts = (await catalogueFacts(db)).find(({ recipe }) => recipe.version === version);
  if (!facts) return { matches: [], nearestPrice: null };
  const { currencies } = facts;
  const { calibration } = facts.recipe;

  const merits = (category: Category, tier: Tier, likeness: number): Omit<Rankable, 'id'> => ({
    tier,
    similarity: similarityOf(calibration[category], likeness),
    preference: learnedPreference(signals, tier, category),
  });
  const shownPrice = ({ price: minor, currency }: AlikeProduct): DisplayPrice =>
    displayPrice({ minor, currency }, budget.currency, rates)!;
  async function closestWithin(range: Budget): Promise<AlikeProduct[]> {
    const bands = priceBands(range, currencies, rates);
    const searches = probes.map(({ category, vector }) => {
      const { floor } = calibration[category];
      return closestProducts(db, version, { category, vector, floor, bands, department, dismissed });
    });
    return (await Promise.all(searches)).flat();
  }

  const products = await closestWithin(budget);
  if (products.length === 0) {
    const pricesWithin = async (range: Budget): Promise<DisplayPrice[]> =>
      (await closestWithin(range)).map(shownPrice);
    return { matches: [], nearestPrice: await nearestPrice(budget, pricesWithin) };
  }

  const candidates = products.map((alike) => {
    const { likeness, imageKey, groupId, price: minor, ...product } = alike;
    return {
      ...product,
      styleId: groupId,
      ...merits(product.category, product.tier, likeness),
      price: toMajor({ minor, currency: product.currency }),
      displayPrice: shownPrice(alike),
      imageUrl: productPictureUrl(publicUrl, imageKey),
      productUrl: productLink(publicUrl, product.productUrl),
    };
  });
  // A group may come from two categories. The last of its colours is kept.
  candidates.sort((a, b) => a.similarity - b.similarity);
  const groups = new Map(candidates.map((candidate) => [candidate.styleId, candidate]));
  return { matches: rank([...groups.values()], style), nearestPrice: null };
}
