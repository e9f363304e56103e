import { randomUUID } from 'node:crypto';
import { storeVectors } from '../../catalogue/search/storeVectors.ts';
import type { ProductTable } from '../../catalogue/tables.ts';
import type { Db } from '../../db/tables.ts';
import type { QueryVector, Recipe } from '../../vision/types.ts';

/** Puts products in the catalogue that look exactly like an item. */
export async function stockLookalikes(
  db: Db,
  recipe: Recipe,
  { category, vector }: QueryVector,
  products: (Pick<ProductTable, 'sku' | 'price'> &
    Partial<Pick<ProductTable, 'title' | 'currency' | 'tier'>>)[],
): Promise<void> {
  const rows = products.map((product) => ({
    id: randomUUID(),
    groupId: randomUUID(),
    title: product.sku,
    retailer: 'Test shop',
    category,
    department: 'all' as const,
    tier: 'budget' as const,
    currency: 'USD',
    available: true,
    productUrl: `https://shop.example/${product.sku}`,
    imageKey: product.sku,
    ...product,
  }));
  await db.insertInto('product').values(rows).execute();
  await storeVectors(
    db,
    recipe,
    rows.map(({ id }) => ({ productId: id, vector })),
  );
}
