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
  await db
    .insertInto('recipe')
    .values({ version: recipe.version, definition: recipe, usedAt: new Date() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await db
    .insertInto('productVector')
    .values(
      rows.map(({ productId, vector }) => ({
        productId,
        version: recipe.version,
        embedding: new Halfvec(vector),
      })),
    )
    .onConflict((conflict) =>
      conflict
        .columns(['productId', 'version'])
        .doUpdateSet((row) => ({ embedding: row.ref('excluded.embedding') })),
    )
    .execute();
}
