import type { Generated } from 'kysely';
import type { Category } from '../../../core/taxonomy.ts';
import type { Recipe } from '../../vision/types.ts';

/** The axes and cells that one category's vectors are indexed by. The highest generation takes new products. */
export interface CodebookTable {
  id: Generated<number>;
  version: string;
  category: Category;
  generation: number;
  /** How many more products it may take before the catalogue has changed too much for it. */
  room: number;
  /** How many products of one tier a search judges by their codes. */
  reach: number;
}

export interface SearchTables {
  /** `usedAt` is when a process last made vectors by it, or was ready to. */
  recipe: { version: string; definition: Recipe; usedAt: Date };
  productVector: { productId: string; version: string; embedding: string };
  codebook: CodebookTable;
  axis: { codebookId: number; position: number; direction: string };
  cell: { id: Generated<number>; codebookId: number; centre: string };
  /** Triggers keep it in step with the product. These are the columns that TypeScript reads. */
  searchEntry: { productId: string; version: string; category: Category; cellId: number | null };
}
