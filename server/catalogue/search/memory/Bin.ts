import type { Department, Tier } from '../../../../core/taxonomy.ts';
import { VectorList } from './VectorList.ts';
import type { VectorStore } from './VectorStore.ts';

/** What a search filters by, besides the price. */
export interface BinLabel {
  tier: Tier;
  department: Department;
  currency: string;
}

export interface CopiedProduct extends BinLabel {
  styleId: string;
  price: number;
  vector: Float32Array;
}

/** The products of one cell that share a label. Its three lists share their order. */
export class Bin {
  readonly label: BinLabel;
  readonly prices: number[] = [];
  readonly styleIds: string[] = [];
  readonly vectors: VectorList;

  constructor(label: BinLabel, store: VectorStore) {
    this.label = label;
    this.vectors = new VectorList(store);
  }

  add({ price, styleId, vector }: CopiedProduct): void {
    this.prices.push(price);
    this.styleIds.push(styleId);
    this.vectors.push(vector);
  }

  at(row: number): CopiedProduct {
    return {
      ...this.label,
      price: this.prices[row]!,
      styleId: this.styleIds[row]!,
      vector: this.vectors.at(row),
    };
  }

  /** The last product takes its place. */
  remove(row: number): void {
    for (const list of [this.prices, this.styleIds]) list.copyWithin(row, -1).pop();
    this.vectors.remove(row);
  }
}
