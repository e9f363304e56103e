import { sql } from 'kysely';
import type { Db } from '../../db/tables.ts';
import { Halfvec, readHalfvec } from '../search/Halfvec.ts';
import type { Claim } from './vectorsDue.ts';

/** Resizing and compressing a picture takes its likeness to itself down to about this. Two black T-shirts come just under. */
const SAME_PICTURE = 0.95;
/** Enough where one title holds the other. */
const SAME_NAME = 0.85;
const COMPARED = 5;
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
  const { rows } = await sql<{ groupId: string; bytes: Uint8Array }>`
    select own.group_id, halfvec_send(embedding) as bytes from (
      select product_id, embedding, embedding::halfvec(${sql.lit(vector.length)}) <#> ${new Halfvec(vector)}::halfvec as distance
      from product_vector
      where version = ${version} and category = ${category} and available and found_for is null
      order by distance limit ${COMPARED}
    ) closest join product own on own.id = product_id join product found on found.id = ${productId}
    where -distance >= ${SAME_PICTURE} or -distance >= ${SAME_NAME}
      and strpos(lower(found.title), lower(own.title)) + strpos(lower(own.title), lower(found.title)) > 0
    order by distance limit 1`.execute(db);
  const [own] = rows;
  if (!own) return vector;
  await db.updateTable('product').set({ groupId: own.groupId }).where('id', '=', productId).execute();
  return readHalfvec(own.bytes).map((value) => value * JUST_BEHIND);
}
