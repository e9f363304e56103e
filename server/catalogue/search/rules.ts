// The rules of search, as SQL over a row of `product_vector`.
import { sql, type RawBuilder } from 'kysely';
import { acceptedKeys, type Size } from '../../../core/sizes.ts';
import type { PriceBand } from './priceBands.ts';
import type { Shopper } from './types.ts';

/** What the shopper would pay, or null if their size is sold out. */
export function priceIn(size: Size | undefined): RawBuilder<number | null> {
  if (!size) return sql`price`;
  const prices = acceptedKeys(size).map((key) => sql`size_prices -> ${key}::text`);
  return sql`case when size_prices is null then price else coalesce(${sql.join(prices)})::bigint end`;
}

export function withinBands(
  price: RawBuilder<number | null>,
  bands: readonly PriceBand[],
): RawBuilder<boolean> {
  const ranges = bands.map(
    ({ currency, low, high }) => sql`when ${currency} then int8range(${low}, ${Math.max(low, high + 1)})`,
  );
  return sql`case currency ${sql.join(ranges, sql` `)} end @> ${price}`;
}

/** Every filter but those of price and size. */
export function suits({ department, dismissed, country, newOnly }: Shopper): RawBuilder<boolean> {
  const conditions = [
    sql`available`,
    department !== 'all' && sql`department in ('all', ${department})`,
    dismissed.length > 0 &&
      sql`group_id not in (select group_id from product where id = any(${dismissed}::uuid[]))`,
    country && sql`(shop_id in (select id from shop where ${country} <> all(ships_to))) is not true`,
    newOnly && sql`not second_hand`,
  ];
  return sql`(${sql.join(conditions.filter(Boolean), sql` and `)})`;
}
