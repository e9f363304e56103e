import { sql } from 'kysely';
import type { Db } from '../../db/tables.ts';
import type { Recipe } from '../../vision/types.ts';
import { Halfvec } from './Halfvec.ts';

/** Makes stored products searchable under this recipe, replacing the vectors that they had under it. */
export async function storeVectors(
  db: Db,
  recipe: Recipe,
  rows: readonly { productId: string; vector: Float32Array }[],
): Promise<void> {
  if (rows.length === 0) return;
  if (!db.isTransaction) return db.transaction().execute((inside) => storeVectors(inside, recipe, rows));
  await db
    .insertInto('recipe')
    .values({ version: recipe.version, definition: recipe, usedAt: new Date() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  // A product that changed while its terms were being copied would keep its old price in search.
  const ids = rows.map(({ productId }) => productId);
  await db.selectFrom('product').select('id').where('id', 'in', ids).orderBy('id').forShare().execute();
  const made = rows.map(
    ({ productId, vector }) => sql`(${productId}::uuid, ${new Halfvec(vector)}::halfvec)`,
  );
  await sql`
    insert into product_vector
    select ${recipe.version}, embedding, terms.*
    from (values ${sql.join(made)}) made (product_id, embedding) join product_terms terms using (product_id)
    on conflict (product_id, version, category, tier) do update set embedding = excluded.embedding`.execute(
    db,
  );
}
