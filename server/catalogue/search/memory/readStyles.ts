import { sql } from 'kysely';
import type { Category } from '../../../../core/taxonomy.ts';
import type { Db } from '../../../db/tables.ts';
import type { CopiedProduct } from './Bin.ts';

export interface StoredProduct extends CopiedProduct {
  category: Category;
}

const HEADER_BYTES = 4;
const EVERY_PATTERN = Uint16Array.from({ length: 2 ** 16 }, (_, bits) => bits);
/** Looking a half up is several times faster than converting it. */
const HALVES = new Float32Array(new Float16Array(EVERY_PATTERN.buffer));

/** pgvector's binary form: two 16-bit fields, then big-endian halves. */
function readHalves(bytes: Uint8Array): Float32Array {
  const values = new Float32Array((bytes.length - HEADER_BYTES) / 2);
  for (let i = 0, at = HEADER_BYTES; i < values.length; i++, at += 2)
    values[i] = HALVES[(bytes[at]! << 8) | bytes[at + 1]!]!;
  return values;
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
  return rows.map((row) => ({ ...row, vector: readHalves(row.vector) }));
}
