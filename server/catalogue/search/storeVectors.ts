import type { Db } from '../../db/tables.ts';
import type { Recipe } from '../../vision/types.ts';

export const vectorLiteral = (vector: Float32Array): string =>
  `[${Array.from(vector, (value) => value.toPrecision(5)).join(',')}]`;

export async function storeRecipe(db: Db, recipe: Recipe): Promise<void> {
  await db
    .insertInto('recipe')
    .values({ version: recipe.version, definition: recipe })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Makes stored products searchable under this recipe, replacing the vectors that they had under it. */
export async function storeVectors(
  db: Db,
  recipe: Recipe,
  rows: readonly { productId: string; vector: Float32Array }[],
): Promise<void> {
  if (rows.length === 0) return;
  await storeRecipe(db, recipe);
  await db
    .insertInto('productVector')
    .values(
      rows.map(({ productId, vector }) => ({
        productId,
        version: recipe.version,
        embedding: vectorLiteral(vector),
      })),
    )
    .onConflict((conflict) =>
      conflict
        .columns(['version', 'productId'])
        .doUpdateSet((row) => ({ embedding: row.ref('excluded.embedding') })),
    )
    .execute();
}
