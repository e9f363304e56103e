import { randomUUID } from 'node:crypto';
import type { Category, Department, Tier } from '../../../../core/taxonomy.ts';
import type { Db } from '../../../db/tables.ts';
import type { Recipe } from '../../../vision/types.ts';
import { storeVectors } from '../storeVectors.ts';

/** What search reads of a product. */
export interface StockedProduct {
  id: string;
  groupId: string;
  category: Category;
  tier: Tier;
  department: Department;
  currency: string;
  price: number;
  available: boolean;
  vector: Float32Array;
}

const BATCH = 250;

/** A $20 top in a group of its own, unless told otherwise. */
export const productWith = (vector: Float32Array, facts: Partial<StockedProduct> = {}): StockedProduct => ({
  id: randomUUID(),
  groupId: randomUUID(),
  category: 'top',
  tier: 'budget',
  department: 'all',
  currency: 'USD',
  price: 2000,
  available: true,
  vector,
  ...facts,
});

/** Stores products as an import would, with no feed and no picture. */
export async function stockProducts(
  db: Db,
  recipe: Recipe,
  products: readonly StockedProduct[],
): Promise<void> {
  for (let start = 0; start < products.length; start += BATCH) {
    const batch = products.slice(start, start + BATCH);
    const rows = batch.map(({ vector, ...product }) => ({
      ...product,
      sku: product.id,
      title: `A ${product.category}`,
      retailer: 'Test shop',
      productUrl: `https://shop.example/${product.id}`,
      imageKey: product.id.replaceAll('-', ''),
    }));
    await db.insertInto('product').values(rows).execute();
    await storeVectors(
      db,
      recipe,
      batch.map(({ id, vector }) => ({ productId: id, vector })),
    );
  }
}
