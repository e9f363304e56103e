import type { ColumnType } from 'kysely';
import type { Category, Tier } from '../../../core/taxonomy.ts';
import type { Recipe } from '../../vision/types.ts';

declare module '../../db/tables.ts' {
  interface Tables {
    /** `usedAt` is when a process last made vectors by it, or was ready to. */
    recipe: { version: string; definition: Recipe; usedAt: Date };
    /** Only `storeVectors` and triggers write it. It also has each column of the view `product_terms`. */
    productVector: {
      productId: string;
      version: string;
      category: Category;
      tier: Tier;
      embedding: ColumnType<string, never, never>;
    };
  }
}
