import { hash, randomUUID } from 'node:crypto';
import type { Insertable } from 'kysely';
import type { ProductTable } from '../../catalogue/tables.ts';
import type { Db } from '../../db/tables.ts';

export function productRow(fields: Partial<Insertable<ProductTable>> = {}): Insertable<ProductTable> {
  const id = randomUUID();
  return {
    id,
    sku: id,
    groupId: id,
    title: 'Linen shirt',
    retailer: 'Loom',
    category: 'top',
    department: 'all',
    tier: 'budget',
    currency: 'USD',
    price: 2450,
    available: true,
    productUrl: `https://loom.example/${id}`,
    imageKey: hash('sha256', id).slice(0, 32),
    ...fields,
  };
}

/** A catalogue row with no vector, for tests that save products and do not search for them. */
export async function addProduct(db: Db, fields: Partial<Insertable<ProductTable>> = {}): Promise<string> {
  const row = productRow(fields);
  await db.insertInto('product').values(row).execute();
  return row.id;
}
