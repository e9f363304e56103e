import { displayPrice, toMajor, type Rates } from '../../../core/money.ts';
import { learnedPreference, rank } from '../../../core/ranking.ts';
import type { Services } from '../../services.ts';
import { productLink } from '../productLink.ts';
import { productPictureUrl } from '../productPicture.ts';
import { ItemSearch } from './ItemSearch.ts';
import { nearestPrice } from './nearestPrice.ts';
import { similarityOf } from './similarity.ts';
import type { Found, ItemQuery, Shopper } from './types.ts';

export async function findMatches(
  { db, publicUrl }: Pick<Services, 'db' | 'publicUrl'>,
  query: ItemQuery,
  shopper: Shopper,
  rates: Rates,
): Promise<Found> {
  const search = await ItemSearch.open(db, query, shopper, rates);
  if (!search) return { matches: [], nearestPrice: null };
  const { budget, signals, style } = shopper;

  const products = await search.closest(budget);
  if (products.length === 0) return { matches: [], nearestPrice: await nearestPrice(search, budget, rates) };

  const candidates = products.map(({ likeness, imageKey, price: minor, ...product }) => {
    const price = { minor, currency: product.currency };
    return {
      ...product,
      price: toMajor(price),
      displayPrice: displayPrice(price, budget.currency, rates)!,
      imageUrl: productPictureUrl(publicUrl, imageKey),
      productUrl: productLink(publicUrl, product.productUrl),
      similarity: similarityOf(search.recipe.calibration[product.category], likeness),
      preference: learnedPreference(signals, product.tier, product.category),
    };
  });
  // A style may come from two categories, or from two tiers with one picture. The last of its colours is kept.
  candidates.sort((a, b) => a.similarity - b.similarity);
  const styles = new Map(candidates.map((candidate) => [candidate.styleId, candidate]));
  return { matches: rank([...styles.values()], style), nearestPrice: null };
}
