import type { ColumnType } from 'kysely';
import type { Recipe } from '../../vision/types.ts';
import type { Halfvec } from './Halfvec.ts';

declare module '../../db/tables.ts' {
  interface Tables {
    /** `usedAt` is when a process last made vectors by it, or was ready to. */
    recipe: { version: string; definition: Recipe; usedAt: Date };
    productVector: { productId: string; version: string; embedding: ColumnType<string, Halfvec, string> };
  }
}
