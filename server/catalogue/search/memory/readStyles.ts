import { sql } from 'kysely';
import type { Category } from '../../../../core/taxonomy.ts';
import type { Db } from '../../../db/tables.ts';
import { readHalfvec } from '../Halfvec.ts';
import type { CopiedProduct } from './Bin.ts';

export interface StoredProduct extends CopiedProduct {
  category: Category;
}

/** The products of some styles that are in stock and have a vector. */
export async function readStyles(
  db: Db,
  version: string,
  styles: readonly string[],
): Promise<StoredProduct[]> {
  const { rows } = await sql<Omit<StoredProduct, 'vector'> & { vector: Uint8Array }>`
    select style_id, category, tier, department, currency, price, vector
    from unnest(${styles}::uuid[]) style (id)
    cross join lateral (select * from product where style_id = style.id and available offset 0) product
    cross join lateral (
      select halfvec_send(embedding) as vector from product_vector
      where product_id = product.id and version = ${version} offset 0
    ) stored`.execute(db);
  return rows.map((row) => ({ ...row, vector: readHalfvec(row.vector) }));
}
