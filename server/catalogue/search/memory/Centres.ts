import { setImmediate as breathe } from 'node:timers/promises';
import { dot, meanOf } from '../../../vision/likeness/vectors.ts';
import { VectorList } from './VectorList.ts';
import type { VectorStore } from './VectorStore.ts';

const ROUNDS = 4;
/** The store's rounding hides a smaller squared distance. */
const LEAST_SQUARE = 0.002;
/** About 3 ms of work, after which requests are let through. */
export const SLICE = 100;

export interface Place {
  cell: number;
  /** From that cell's centre. */
  distance: number;
}

/** The mean of each cell's vectors. */
export class Centres {
  readonly vectors: VectorList;
  readonly #store: VectorStore;
  /** Half of each one's squared length, which turns an inner product into a nearness. */
  readonly #handicaps: number[];

  constructor(means: readonly Float32Array[], store: VectorStore) {
    this.#store = store;
    this.vectors = new VectorList(store);
    for (const mean of means) this.vectors.push(mean);
    this.#handicaps = means.map((mean) => dot(mean, mean) / 2);
  }

  /** k-means, from the first vectors of a random sample. A cell that draws no vector is dropped. */
  static async fit(sample: readonly Float32Array[], count: number, store: VectorStore): Promise<Centres> {
    let centres = new Centres(sample.slice(0, count), store);
    for (let round = 0; round < ROUNDS; round++) {
      const cells = new Map<number, Float32Array[]>();
      for (const [index, vector] of sample.entries()) {
        const { cell } = centres.nearest(vector);
        if (!cells.has(cell)) cells.set(cell, []);
        cells.get(cell)!.push(vector);
        if (index % SLICE === 0) await breathe();
      }
      const means = [];
      for (const members of cells.values()) {
        means.push(meanOf(members));
        await breathe();
      }
      centres.vectors.clear();
      centres = new Centres(means, store);
    }
    return centres;
  }

  /** For a unit vector. */
  nearest(vector: Float32Array): Place {
    this.#store.aim(vector);
    let [nearest, most] = [0, -Infinity];
    for (let cell = 0; cell < this.#handicaps.length; cell++) {
      const nearness = this.vectors.likeness(cell) - this.#handicaps[cell]!;
      if (nearness > most) [nearest, most] = [cell, nearness];
    }
    return { cell: nearest, distance: Math.sqrt(Math.max(1 - 2 * most, LEAST_SQUARE)) };
  }
}
