import type { Generated } from 'kysely';
import type { Kind } from '../../core/kinds.ts';
import type { Category, Department, Tier } from '../../core/taxonomy.ts';

export interface ShopTable {
  id: string;
  name: string;
  source: string;
  sample: Generated<boolean>;
}

/** One colourway. Amounts are minor units of `currency`. */
export interface ProductTable {
  id: string;
  shopId: string | null;
  sku: string;
  styleId: string;
  title: string;
  retailer: string;
  category: Category;
  kind: Kind | null;
  department: Department;
  tier: Tier;
  currency: string;
  /** What it costs now. Search and snapshots read only this. */
  price: number;
  /** In its shop's feed and in stock. */
  available: boolean;
  productUrl: string;
  /** Names the small copy of its picture, which its vector is made from. */
  imageKey: string;
}

export interface CatalogueTables {
  shop: ShopTable;
  product: ProductTable;
}
