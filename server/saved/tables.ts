import type { Generated, GeneratedAlways } from 'kysely';
import type { SignalEvent } from '../../core/ranking.ts';
import type { Category, Tier } from '../../core/taxonomy.ts';

/** A product as it was when it was saved. `price` is in minor units of `currency`. */
export interface StoredSnapshot {
  title: string;
  retailer: string;
  price: number;
  currency: string;
  productUrl: string;
}

export interface SignalTable {
  userId: string;
  id: string;
  productId: string;
  tier: Tier;
  category: Category;
  event: SignalEvent;
  /** Null for a dismissal from before Clear history, which hides its product and counts for nothing else. */
  at: Date | null;
}

export interface FavouriteTable {
  userId: string;
  id: string;
  productId: string;
  snapshot: StoredSnapshot;
  imageKey: string;
  savedAt: Date;
}

export interface CollectionTable {
  userId: string;
  id: string;
  name: string;
  nameKey: string;
  description: string | null;
  /** Kept with each change, so that listing collections never counts their entries. */
  entryCount: Generated<number>;
  createdAt: Date;
  updatedAt: Date;
}

/** Either a product, with its snapshot and picture, or a scan. */
export interface CollectionEntryTable {
  userId: string;
  collectionId: string;
  id: string;
  productId: string | null;
  snapshot: StoredSnapshot | null;
  imageKey: string | null;
  scanId: string | null;
  refId: GeneratedAlways<string>;
  addedAt: Date;
}

declare module '../db/tables.ts' {
  interface Tables {
    signal: SignalTable;
    favourite: FavouriteTable;
    collection: CollectionTable;
    collectionEntry: CollectionEntryTable;
  }
}
