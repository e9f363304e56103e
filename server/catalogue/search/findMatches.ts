import { sql } from 'kysely';
import { withinBudget, type Budget } from '../../../core/budget.ts';
import { displayPrice, toMajor, type DisplayPrice, type Rates } from '../../../core/money.ts';
import { learnedPreference, rank } from '../../../core/ranking.ts';
import type { Services } from '../../services.ts';
import { productLink } from '../productLink.ts';
import { productPictureUrl } from '../productPicture.ts';
import { similarityOf } from './similarity.ts';
import { vectorLiteral } from './storeVectors.ts';
import type { Found, ItemQuery, Shopper } from './types.ts';

const distanceFrom = ({ min, max }: Budget, { amount }: DisplayPrice): number =>
  Math.max(min - amount, amount - max);

export async function findMatches(
  { db, publicUrl }: Pick<Services, 'db' | 'publicUrl'>,
  { version, probes }: ItemQuery,
  shopper: Shopper,
  rates: Rates,
): Promise<Found> {
  const recipe = await db
    .selectFrom('recipe')
    .select('definition')
    .where('version', '=', version)
    .executeTakeFirst();
  if (!recipe) return { matches: [], nearestPrice: null };

  const alike = [];
  for (const { category, vector } of probes) {
    const calibration = recipe.definition.calibration[category];
    const innerProduct = sql<number>`-(embedding <#> ${vectorLiteral(vector)}::halfvec)`;
    const rows = await db
      .selectFrom('product')
      .innerJoin('productVector', 'productId', 'id')
      .selectAll('product')
      .select(innerProduct.as('innerProduct'))
      .where('version', '=', version)
      .where('category', '=', category)
      .where('available', '=', true)
      .$if(shopper.department !== 'all', (query) =>
        query.where('department', 'in', ['all', shopper.department]),
      )
      .where(
        sql<boolean>`style_id not in (select style_id from product where id = any(${shopper.dismissed}::uuid[]))`,
      )
      .where(innerProduct, '>=', calibration.floor)
      .execute();
    for (const row of rows) {
      const price = { minor: row.price, currency: row.currency };
      const shown = displayPrice(price, shopper.budget.currency, rates);
      if (!shown) continue;
      alike.push({
        id: row.id,
        sku: row.sku,
        styleId: row.styleId,
        title: row.title,
        retailer: row.retailer,
        category,
        price: toMajor(price),
        currency: row.currency,
        displayPrice: shown,
        imageUrl: productPictureUrl(publicUrl, row.imageKey),
        productUrl: productLink(publicUrl, row.productUrl),
        tier: row.tier,
        similarity: Math.round(similarityOf(calibration, row.innerProduct) * 1e4) / 1e4,
        preference: learnedPreference(shopper.signals, row.tier, category),
      });
    }
  }

  const affordable = alike.filter((match) => withinBudget(match.displayPrice, shopper.budget));
  affordable.sort((a, b) => a.similarity - b.similarity);
  const matches = rank(
    [...new Map(affordable.map((match) => [match.styleId, match])).values()],
    shopper.style,
  );
  if (matches.length > 0) return { matches, nearestPrice: null };
  const prices = alike.map((match) => match.displayPrice);
  prices.sort((a, b) => distanceFrom(shopper.budget, a) - distanceFrom(shopper.budget, b));
  return { matches, nearestPrice: prices[0] ?? null };
}
