import type { Db } from '../db/tables.ts';
import type { Recipe } from '../vision/types.ts';

/** While a recipe is marked, other releases leave its scans and its vectors alone. */
export async function markInUse(db: Db, recipe: Recipe, now: Date): Promise<void> {
  const values = { definition: recipe, usedAt: now };
  await db
    .insertInto('recipe')
    .values({ version: recipe.version, ...values })
    .onConflict((conflict) => conflict.column('version').doUpdateSet(values))
    .execute();
}

export const otherRecipes = (db: Db, { version }: Recipe): Promise<{ version: string; usedAt: Date }[]> =>
  db.selectFrom('recipe').select(['version', 'usedAt']).where('version', '!=', version).execute();

/** Deletes a recipe with its vectors, unless a scan still searches them or it has been used since `unusedSince`. */
export async function dropRecipe(db: Db, version: string, unusedSince: Date): Promise<void> {
  await db
    .deleteFrom('recipe')
    .where('version', '=', version)
    .where('usedAt', '<', unusedSince)
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('scan').select('id').where('recipeVersion', '=', version))),
    )
    .execute();
}
