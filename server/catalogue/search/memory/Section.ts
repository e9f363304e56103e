import type { CopiedProduct } from './Bin.ts';
import { Centres } from './Centres.ts';
import { Partition } from './Partition.ts';
import { repartition } from './repartition.ts';
import { VectorStore } from './VectorStore.ts';

/** A smaller category stays in one cell, and so is read whole. */
const FEWEST_TO_DIVIDE = 2000;
/** Cells take the products that they were fitted to, and half as many again. */
const ROOM = 1.5;

/** One category's products in stock. */
export class Section {
  partition: Partition;
  #room = FEWEST_TO_DIVIDE;

  private constructor(store: VectorStore) {
    this.partition = new Partition(new Centres([new Float32Array()], store), store);
  }

  static async open(dimensions: number): Promise<Section> {
    return new Section(await VectorStore.open(dimensions));
  }

  add(product: CopiedProduct): void {
    this.partition.add(product);
  }

  removeStyles(styles: ReadonlySet<string>): void {
    this.partition.removeStyles(styles);
  }

  /** Fits new cells if it has outgrown its own. Searches go on meanwhile, but nothing may be added or removed. */
  async divide(): Promise<void> {
    if (this.partition.size < this.#room) return;
    this.partition = await repartition(this.partition);
    this.#room = ROOM * this.partition.size;
  }
}
