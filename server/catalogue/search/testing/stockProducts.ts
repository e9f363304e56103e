import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { readShopSize } from '../../../../core/sizesInText.ts';
import type { Category, Department, Tier } from '../../../../core/taxonomy.ts';
import type { Db } from '../../../db/tables.ts';
import type { Recipe } from '../../../vision/types.ts';
import type { StockedSize } from '../../tables.ts';
import { storeVectors } from '../storeVectors.ts';
import { tidySearch } from '../tidySearch.ts';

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
  sizes?: StockedSize[];
  secondHand?: boolean;
  regularPrice?: number;
  shopId?: string;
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

/** What a product in these sizes has, as an import would store it. Each is a label as a shop writes it, and a price. */
export function inSizes(
  category: Category,
  prices: Record<string, number>,
): Pick<StockedProduct, 'sizes' | 'price'> {
  const sizes = Object.entries(prices).map(([label, price]) => ({
    label,
    keys: readShopSize(label, { category })!.keys,
    price,
    regularPrice: price,
    salePrice: null,
    saleStartsAt: null,
    saleEndsAt: null,
    productUrl: `https://shop.example/size/${encodeURIComponent(label)}`,
  }));
  return { sizes, price: Math.min(...Object.values(prices)) };
}

/** Returns its id. */
export async function addShop(db: Db, shipsTo: string[] | null, id: string = randomUUID()): Promise<string> {
  await db.insertInto('shop').values({ id, name: id, source: id, shipsTo }).execute();
  return id;
}

/** Stores products as an import would, with no feed and no picture. */
export async function stockProducts(
  db: Db,
  recipe: Recipe,
  products: readonly StockedProduct[],
): Promise<void> {
  for (let start = 0; start < products.length; start += BATCH) {
    const batch = products.slice(start, start + BATCH);
    const rows = batch.map(({ vector, sizes = [], ...product }) => ({
      ...product,
      sizes: JSON.stringify(sizes),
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

/** Builds the recipe's graphs once `stock` has run, which is many times quicker than adding to them row by row. */
export async function stockInBulk(db: Db, recipe: Recipe, stock: () => Promise<unknown>): Promise<void> {
  const { version } = recipe;
  await db
    .insertInto('recipe')
    .values({ version, definition: recipe, usedAt: new Date() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { table } = await db
    .selectNoFrom(sql<string>`vectors_table(${version})`.as('table'))
    .executeTakeFirstOrThrow();
  await sql`drop index if exists ${sql.id(`${table}_graph`)}`.execute(db);
  await stock();
  await sql`select add_graphs(${version})`.execute(db);
  await tidySearch(db);
}
