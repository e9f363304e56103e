import { sql, type Selectable } from 'kysely';
import { MATCHES_PER_ITEM } from '../../../core/ranking.ts';
import type { Db } from '../../db/tables.ts';
import type { ProductTable } from '../tables.ts';
import { Halfvec } from './Halfvec.ts';
import type { Wish } from './types.ts';

type Shown =
  | 'id'
  | 'sku'
  | 'groupId'
  | 'title'
  | 'retailer'
  | 'category'
  | 'tier'
  | 'price'
  | 'currency'
  | 'imageKey'
  | 'productUrl';

/** `likeness` is the exact inner product with the probe. */
export type AlikeProduct = Pick<Selectable<ProductTable>, Shown> & { likeness: number };

/** Each tier's closest groups, among which are the best twenty. */
export async function closestProducts(db: Db, version: string, wish: Wish): Promise<AlikeProduct[]> {
  const { category, vector, floor, department, dismissed } = wish;
  const bands = wish.bands.map(({ currency, low, high }) => `(${currency},${low},${high})`);
  const { rows } = await sql<AlikeProduct>`
    with groups as (
      select distinct on (group_id) product.*, likeness from product
      join unnest(${bands}::text[]::price_band[]) band on band.currency = product.currency and price between low and high
      cross join lateral (
        select inner_product(embedding, ${new Halfvec(vector)}::halfvec) as likeness from product_vector
        where product_id = product.id and version = ${version} offset 0
      ) vector
      where category = ${category} and available and likeness >= ${floor}
        and (${department} = 'all' or department in ('all', ${department}))
        and group_id not in (select group_id from product where id = any(${dismissed}::uuid[]))
      order by group_id, likeness desc, id
    )
    select id, sku, group_id, title, retailer, category, tier, price, currency, image_key, product_url, likeness
    from (select *, row_number() over (partition by tier order by likeness desc, id) as place from groups) placed
    where place <= ${MATCHES_PER_ITEM}`.execute(db);
  return rows;
}
