// The rules of search, as SQL over a row of `product_vector`.
import { sql, type RawBuilder } from 'kysely';
import { acceptedKeys, fitOf } from '../../../core/sizes.ts';
import type { Category } from '../../../core/taxonomy.ts';
import { sizeFor } from './offersOf.ts';
import type { PriceBand } from './priceBands.ts';
import type { Shopper } from './types.ts';

/** What the shopper would pay, or null if it cannot be had in their size. */
export function shopperPrice(shopper: Shopper, category: Category): RawBuilder<number | null> {
  const size = sizeFor(shopper, category);
  if (!size) return sql`price`;
  const keys = acceptedKeys(size).filter((key) => !shopper.knownSizeOnly || fitOf([key], size) !== 'unknown');
  const inSize = sql<number>`coalesce(${sql.join(keys.map((key) => sql`size_prices -> ${key}::text`))})::bigint`;
  return shopper.knownSizeOnly ? inSize : sql`case when size_prices is null then price else ${inSize} end`;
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
export function suits({
  department,
  dismissed,
  country,
  newOnly,
  ownShopsOnly,
}: Shopper): RawBuilder<boolean> {
  const conditions = [
    sql`available`,
    department !== 'all' && sql`department in ('all', ${department})`,
    dismissed.length > 0 &&
      sql`group_id not in (select group_id from product where id = any(${dismissed}::uuid[]))`,
    country && sql`(shop_id in (select id from shop where ${country} <> all(ships_to))) is not true`,
    country && sql`(found_for is null or found_for = ${country})`,
    ownShopsOnly && sql`found_for is null`,
    newOnly && sql`not second_hand`,
  ];
  return sql`(${sql.join(conditions.filter(Boolean), sql` and `)})`;
}
