import { Bin, type BinLabel, type CopiedProduct } from './Bin.ts';
import type { Centres, Place } from './Centres.ts';
import type { VectorStore } from './VectorStore.ts';

/** The bins of one label, by cell. */
export interface Shelf {
  label: BinLabel;
  /** No price is lower. */
  cheapest: number;
  bins: (Bin | undefined)[];
  /** By cell. None of the bin's products lies further from the centre. */
  radii: Float32Array;
}

/** Products in cells, each in the cell whose centre is nearest. */
export class Partition {
  readonly centres: Centres;
  readonly store: VectorStore;
  readonly shelves = new Map<string, Shelf>();
  size = 0;
  readonly #binsOfStyle = new Map<string, Bin[]>();

  constructor(centres: Centres, store: VectorStore) {
    this.centres = centres;
    this.store = store;
  }

  add(product: CopiedProduct, { cell, distance }: Place = this.centres.nearest(product.vector)): void {
    const { styleId, tier, department, currency, price } = product;
    const key = `${tier} ${department} ${currency}`;
    if (!this.shelves.has(key)) {
      const bins = Array.from<undefined>({ length: this.centres.vectors.length });
      this.shelves.set(key, {
        label: { tier, department, currency },
        cheapest: price,
        bins,
        radii: new Float32Array(bins.length),
      });
    }
    const shelf = this.shelves.get(key)!;
    shelf.cheapest = Math.min(shelf.cheapest, price);
    const bin = (shelf.bins[cell] ??= new Bin(shelf.label, this.store));
    bin.add(product);
    shelf.radii[cell] = Math.max(shelf.radii[cell]!, distance);
    const bins = this.#binsOfStyle.get(styleId) ?? [];
    if (!bins.includes(bin)) this.#binsOfStyle.set(styleId, bins.concat(bin));
    this.size++;
  }

  removeStyles(styles: ReadonlySet<string>): void {
    for (const bin of new Set(styles.values().flatMap((style) => this.#binsOfStyle.get(style) ?? []))) {
      for (let row = bin.styleIds.length - 1; row >= 0; row--) {
        if (!styles.has(bin.styleIds[row]!)) continue;
        bin.remove(row);
        this.size--;
      }
    }
    for (const style of styles) this.#binsOfStyle.delete(style);
  }

  bins(): Bin[] {
    return [...this.shelves.values()].flatMap(({ bins }) => bins.filter((bin) => bin !== undefined));
  }
}
