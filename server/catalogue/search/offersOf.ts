import type { Selectable } from 'kysely';
import type { Match } from '../../../core/api/products.ts';
import { FITS, fitOf, isSized, type Size } from '../../../core/sizes.ts';
import type { Category } from '../../../core/taxonomy.ts';
import type { Db } from '../../db/tables.ts';
import type { ProductTable } from '../tables.ts';
import type { Shopper } from './types.ts';

const COLUMNS = [
  'id',
  'sku',
  'groupId',
  'title',
  'retailer',
  'category',
  'tier',
  'currency',
  'price',
  'regularPrice',
  'secondHand',
  'cut',
  'imageKey',
  'productUrl',
] as const;

/** A product as one shopper can buy it today. Amounts are minor units, and they and the link are the size's own. */
export type SizedOffer = Pick<Selectable<ProductTable>, (typeof COLUMNS)[number]> & Pick<Match, 'size'>;

export const sizeFor = ({ sizes }: Pick<Shopper, 'sizes'>, category: Category): Size | undefined =>
  isSized(category) ? sizes?.[category] : undefined;

/** By id. A product that is gone, or sold out in the shopper's size, is absent. */
export async function offersOf(
  db: Db,
  productIds: readonly string[],
  shopper: Pick<Shopper, 'sizes'>,
): Promise<Map<string, SizedOffer>> {
  if (productIds.length === 0) return new Map();
  const products = await db
    .selectFrom('product')
    .select([...COLUMNS, 'sizes'])
    .where((row) => row('id', '=', row.fn.any(row.val(productIds))))
    .where('available', '=', true)
    .execute();

  const offers = products.flatMap(({ sizes, ...product }): SizedOffer[] => {
    const wanted = sizeFor(shopper, product.category);
    if (!wanted) return [{ ...product, size: null }];
    if (sizes.length === 0) return [{ ...product, size: { fit: 'unknown', label: null } }];
    sizes.sort((a, b) => a.price - b.price);
    for (const fit of FITS) {
      const stocked = sizes.find(({ keys }) => fitOf(keys, wanted) === fit);
      if (!stocked) continue;
      const { label, price, regularPrice, productUrl } = stocked;
      return [{ ...product, price, regularPrice, productUrl, size: { fit, label: label || null } }];
    }
    return [];
  });
  return new Map(offers.map((offer) => [offer.id, offer]));
}
