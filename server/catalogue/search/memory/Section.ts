import { setImmediate as breathe } from 'node:timers/promises';
import type { CopiedProduct } from './Bin.ts';
import { Centres, SLICE } from './Centres.ts';
import { Partition } from './Partition.ts';
import { VectorStore } from './VectorStore.ts';

/** A smaller category stays in one cell, and so is read whole. */
const FEWEST_TO_DIVIDE = 2000;
/** Times the square root of the category's size. */
const CELLS = 2.5;
const MOST_CELLS = 1024;
const SAMPLE_PER_CELL = 24;
/** Cells take the products that they were fitted to, and half as many again. */
const ROOM = 1.5;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** One category's products in stock. */
export class Section {
  readonly store: VectorStore;
  /** The newest first. There are two while products move from one to the other. */
  partitions: [Partition, ...Partition[]];
  #room = FEWEST_TO_DIVIDE;

  private constructor(store: VectorStore) {
    this.store = store;
    this.partitions = [new Partition(new Centres([new Float32Array()], store), store)];
  }

  static async open(dimensions: number): Promise<Section> {
    return new Section(await VectorStore.open(dimensions));
  }

  add(product: CopiedProduct): void {
    this.partitions[0].add(product);
  }

  removeStyles(styles: ReadonlySet<string>): void {
    this.partitions[0].removeStyles(styles);
  }

  /** Fits new cells if it has outgrown its own. Searches go on meanwhile, but nothing may be added or removed. */
  async divide(): Promise<void> {
    const [old] = this.partitions;
    if (old.size < this.#room) return;
    const cells = Math.min(MOST_CELLS, Math.ceil(CELLS * Math.sqrt(old.size)));
    const centres = await Centres.fit(sampleOf(old, cells * SAMPLE_PER_CELL), cells, this.store);
    const fitted = new Partition(centres, this.store);
    this.partitions = [fitted, old];
    for (const bin of old.bins()) {
      for (let row = bin.prices.length - 1; row >= 0; row--) {
        fitted.add(bin.at(row));
        bin.remove(row);
        if (fitted.size % SLICE === 0) await breathe();
      }
    }
    this.partitions = [fitted];
    old.centres.vectors.clear();
    this.#room = ROOM * fitted.size;
  }
}

/** Steps of the golden ratio spread evenly over the products, however few are taken. */
function sampleOf(partition: Partition, count: number): Float32Array[] {
  const bins = partition.bins();
  return Array.from({ length: Math.min(count, partition.size) }, (_, step) => {
    let row = Math.floor(((step * GOLDEN_RATIO) % 1) * partition.size);
    let bin = 0;
    while (row >= bins[bin]!.prices.length) row -= bins[bin++]!.prices.length;
    return bins[bin]!.vectors.at(row);
  });
}
