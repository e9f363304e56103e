import { sql, type RawBuilder } from 'kysely';
import type { Category, Tier } from '../../../core/taxonomy.ts';
import type { Db } from '../../db/tables.ts';
import type { Halfvec } from './Halfvec.ts';
import { sizeFor } from './offersOf.ts';
import type { PriceBand } from './priceBands.ts';
import { priceIn, suits } from './rules.ts';
import type { Shopper } from './types.ts';

/** Far more than are shown, since they include each group's other colours, and a longer walk misses less. */
export const CLOSEST = 200;
/** With fewer products than this in the price band, scoring them all is as quick as walking the graph. */
const FEW = 8000;

/** One partition: the products of a category and tier, under one recipe. */
export interface Shelf {
  /** Reading it by name, and not through `product_vector`, lets a count stay within the index of prices. */
  table: RawBuilder<unknown>;
  category: Category;
  tier: Tier;
  probe: Halfvec;
  hasGraph: boolean;
}

/** `price` is that of the shopper's size, and `likeness` the inner product with the probe. */
export interface Neighbour {
  id: string;
  groupId: string;
  currency: string;
  price: number;
  likeness: number;
}

/** The `CLOSEST` products that pass every filter, or all of them if there are fewer. */
export async function closestOnShelf(
  db: Db,
  { table, category, probe, hasGraph }: Shelf,
  shopper: Shopper,
  priceBands: readonly PriceBand[],
): Promise<Neighbour[]> {
  const rowsOf = async <T>(query: RawBuilder<T>): Promise<T[]> => (await query.execute(db)).rows;
  const size = sizeFor(shopper, category);
  const price = priceIn(size);
  const literals = priceBands.map(({ currency, low, high }) => `(${currency},${low},${high})`);
  const bands = sql`unnest(${literals}::text[]::price_band[]) band (code, low, high)`;
  const columns = sql`product_id as id, group_id, currency, ${price} as price`;
  // "offset 0" keeps this on the index of prices whatever the statistics say, for they lag behind an import.
  const nearBudget = sql`${bands} cross join lateral (
    select * from ${table}
    where available and currency = code and price <= high and ${sql.ref(size ? 'dearest' : 'price')} >= low offset 0
  ) product`;

  if (hasGraph) {
    const [band] = await rowsOf(
      sql<{ count: number }>`select count(*) from (select from ${nearBudget} limit ${FEW}) counted`,
    );
    if (band!.count === 0) return [];
    if (band!.count === FEW) {
      // The settings last for this statement. The coalesce hides the filters from the planner, which would leave the graph.
      const walked = await rowsOf(sql<Neighbour & { distance: number }>`
        select ${columns}, embedding::halfvec(${sql.lit(probe.length)}) <#> ${probe}::halfvec as distance
        from ${table}
        where (
          select set_config('hnsw.iterative_scan', 'relaxed_order', true) || set_config('hnsw.ef_search', '800', true)
        ) is not null and available and coalesce(
          ${suits(shopper)} and exists (select from ${bands} where currency = code and ${price} between low and high),
          false
        )
        order by distance limit ${CLOSEST}`);
      // A walk gives up after 20,000 products, so it ends short when a filter passes very few.
      if (walked.length === CLOSEST)
        return walked.map(({ distance, ...row }) => ({ ...row, likeness: -distance }));
    }
  }
  return rowsOf(sql<Neighbour>`
    select ${columns}, inner_product(embedding, ${probe}::halfvec) as likeness from ${nearBudget}
    where ${suits(shopper)} and ${price} between low and high
    order by likeness desc, id limit ${CLOSEST}`);
}
