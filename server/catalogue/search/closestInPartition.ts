import { sql, type RawBuilder } from 'kysely';
import type { Category, Tier } from '../../../core/taxonomy.ts';
import type { Db } from '../../db/tables.ts';
import type { Halfvec } from './Halfvec.ts';
import { sizeFor } from './offersOf.ts';
import type { PriceBand } from './priceBands.ts';
import { shopperPrice, suits, withinBands } from './rules.ts';
import type { Shopper } from './types.ts';

/** Far more than are shown, since they include each group's other colours, and a longer walk misses less. */
export const CLOSEST = 140;
/**
 * With fewer products than this in the price band, scoring them all is as quick as walking the graph. A walk is the
 * longer, the more of the partition it must pass over.
 */
const FEW = sql`least(greatest(reltuples / 2, 2000), 8000)::integer`;
/** How many candidates a walk keeps, up to pgvector's limit. A larger graph has more clusters in which a narrow walk would stay. */
const breadthFor = (stocked: number): number =>
  Math.min(Math.round(2.2 * Math.sqrt(Math.max(stocked, 5000))), 1000);
/** Once it has met this many products, a walk goes no further for the sake of a filter. */
const LONGEST_WALK = 6000;

/** One partition: the products of a category and tier, under one recipe. */
export interface Partition {
  /** Reading it by name, and not through `product_vector`, lets a count stay within the index of prices. */
  table: string;
  category: Category;
  tier: Tier;
  queryVector: Halfvec;
  hasGraph: boolean;
}

/** `price` is that of the shopper's size, and `likeness` the inner product with the query vector. */
export interface Neighbour {
  id: string;
  groupId: string;
  currency: string;
  price: number;
  likeness: number;
}

/** What a partition is asked, as SQL. */
interface Terms {
  columns: RawBuilder<unknown>;
  /** Rows that the index of prices cannot rule out. */
  nearBudget: RawBuilder<unknown>;
  passes: RawBuilder<boolean>;
}

function termsOf({ table, category }: Partition, shopper: Shopper, bands: readonly PriceBand[]): Terms {
  const size = sizeFor(shopper, category);
  const price = shopperPrice(shopper, category);
  const literals = bands.map(({ currency, low, high }) => `(${currency},${low},${high})`);
  return {
    columns: sql`product_id as id, group_id, currency, ${price} as price`,
    // "offset 0" keeps this on the index whatever the statistics say, for they lag behind an import.
    nearBudget: sql`unnest(${literals}::text[]::price_band[]) band (code, low, high) cross join lateral (
      select * from ${sql.id(table)}
      where available and currency = code and price <= high and ${sql.ref(size ? 'dearest' : 'price')} >= low offset 0
    ) product`,
    passes: sql`${withinBands(price, bands)} and ${suits(shopper)}`,
  };
}

async function scoreAll(
  db: Db,
  { queryVector }: Partition,
  { columns, nearBudget, passes }: Terms,
): Promise<Neighbour[]> {
  const { rows } = await sql<Neighbour>`
    select ${columns}, inner_product(embedding, ${queryVector}::halfvec) as likeness from ${nearBudget}
    where ${passes} order by likeness desc, id limit ${CLOSEST}`.execute(db);
  return rows;
}

async function walkGraph(
  db: Db,
  { table, queryVector }: Partition,
  { columns, passes }: Terms,
  stocked: number,
): Promise<Neighbour[]> {
  // The settings last for this statement. The coalesce hides the filters from the planner, which would leave the graph.
  const { rows } = await sql<Omit<Neighbour, 'likeness'> & { distance: number }>`
    select ${columns}, embedding::halfvec(${sql.lit(queryVector.length)}) <#> ${queryVector}::halfvec as distance
    from ${sql.id(table)}
    where (
      select set_config('hnsw.iterative_scan', 'relaxed_order', true)
        || set_config('hnsw.ef_search', ${String(breadthFor(stocked))}, true)
        || set_config('hnsw.max_scan_tuples', ${String(LONGEST_WALK)}, true)
    ) is not null and available and coalesce(${passes}, false)
    order by distance limit ${CLOSEST}`.execute(db);
  return rows.map(({ distance, ...row }) => ({ ...row, likeness: -distance }));
}

/** The `CLOSEST` products that pass every filter, or all of them if there are fewer. */
export async function closestInPartition(
  db: Db,
  partition: Partition,
  shopper: Shopper,
  bands: readonly PriceBand[],
): Promise<Neighbour[]> {
  if (bands.length === 0) return [];
  const terms = termsOf(partition, shopper, bands);
  if (!partition.hasGraph) return scoreAll(db, partition, terms);

  const { rows } = await sql<{ priced: number; few: number; stocked: number }>`
    select (select count(*) from (select from ${terms.nearBudget} limit ${FEW}) counted) as priced, ${FEW} as few, reltuples as stocked
    from pg_class where oid = ${partition.table}::regclass`.execute(db);
  const { priced, few, stocked } = rows[0]!;
  if (priced === 0) return [];
  const walked = priced < few ? [] : await walkGraph(db, partition, terms, stocked);
  // A walk ends short when a filter passes very few.
  return walked.length === CLOSEST ? walked : scoreAll(db, partition, terms);
}
