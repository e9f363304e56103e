import type { Updateable } from 'kysely';
import { priceAt } from './offers/pricing.ts';
import type { OfferedSize, ProductTable, Sale } from './tables.ts';

type Prices = Required<
  Pick<
    Updateable<ProductTable>,
    | 'price'
    | 'regularPrice'
    | 'salePrice'
    | 'saleStartsAt'
    | 'saleEndsAt'
    | 'productUrl'
    | 'sizes'
    | 'repriceAt'
  >
>;

const dateOf = (time: number | null): Date | null => (time === null ? null : new Date(time));

/** The columns that change when a sale starts or ends. A product with sizes shows the cheapest of them. */
export function pricesAt(whole: Sale, sizes: OfferedSize[], now: Date): Prices {
  const priced = (sizes.length > 0 ? sizes : [whole]).map((sale) => ({
    ...sale,
    ...priceAt(sale, now.getTime()),
  }));
  const cheapest = priced.reduce((best, sale) => (sale.price < best.price ? sale : best));
  const changes = priced.flatMap(({ repriceAt }) => repriceAt ?? []);
  return {
    price: cheapest.price,
    regularPrice: cheapest.regularPrice,
    salePrice: cheapest.salePrice,
    saleStartsAt: dateOf(cheapest.saleStartsAt),
    saleEndsAt: dateOf(cheapest.saleEndsAt),
    productUrl: cheapest.productUrl,
    sizes: JSON.stringify(sizes.length > 0 ? priced.map(({ repriceAt, ...size }) => size) : []),
    repriceAt: changes.length > 0 ? new Date(Math.min(...changes)) : null,
  };
}
