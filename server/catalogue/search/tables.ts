import type { Recipe } from '../../vision/types.ts';

export interface SearchTables {
  recipe: { version: string; definition: Recipe };
  productVector: { productId: string; version: string; embedding: string };
}
