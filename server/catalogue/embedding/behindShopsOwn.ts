import { sql } from 'kysely';
import type { Db } from '../../db/tables.ts';
import { Halfvec, readHalfvec } from '../search/Halfvec.ts';
import type { Claim } from './vectorsDue.ts';

/** The likeness of two copies of one picture that differ only in size and compression. */
const SAME_PICTURE = 0.98;
const JUST_BEHIND = 0.995;

/**
 * The vector to store for an outside product. If one of the owner's shops sells it too, it joins that product's group,
 * of which search shows only the closest, and takes that product's vector a little shortened. So it shows only to a
 * shopper whom the shop's own does not suit.
 */
export async function behindShopsOwn(
  db: Db,
  version: string,
  { productId, category }: Claim,
  vector: Float32Array,
): Promise<Float32Array> {
  const { rows } = await sql<{ groupId: string; distance: number; bytes: Uint8Array }>`
    select group_id, distance, halfvec_send(embedding) as bytes from (
      select group_id, embedding, embedding::halfvec(${sql.lit(vector.length)}) <#> ${new Halfvec(vector)}::halfvec as distance
      from product_vector
      where version = ${version} and category = ${category} and available and found_for is null
      order by distance limit 1
    ) closest`.execute(db);
  const [own] = rows;
  if (!own || -own.distance < SAME_PICTURE) return vector;
  await db.updateTable('product').set({ groupId: own.groupId }).where('id', '=', productId).execute();
  return readHalfvec(own.bytes).map((value) => value * JUST_BEHIND);
}
