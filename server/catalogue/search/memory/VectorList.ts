import { ROWS_A_PAGE, type VectorStore } from './VectorStore.ts';

/** Vectors in order, on pages of a store. */
export class VectorList {
  length = 0;
  readonly #store: VectorStore;
  readonly #pages: number[] = [];

  constructor(store: VectorStore) {
    this.#store = store;
  }

  push(vector: Float32Array): void {
    if (this.length % ROWS_A_PAGE === 0) this.#pages.push(this.#store.takePage());
    this.#store.write(this.#addressOf(this.length++), vector);
  }

  /** The last row takes its place. */
  remove(row: number): void {
    this.#store.copy(this.#addressOf(--this.length), this.#addressOf(row));
    if (this.length % ROWS_A_PAGE === 0) this.#store.freePage(this.#pages.pop()!);
  }

  clear(): void {
    for (const page of this.#pages.splice(0)) this.#store.freePage(page);
    this.length = 0;
  }

  at(row: number): Float32Array {
    return this.#store.read(this.#addressOf(row));
  }

  /** With the vector that the store is aimed at. */
  likeness(row: number): number {
    return this.#store.likeness(this.#addressOf(row));
  }

  #addressOf(row: number): number {
    return this.#pages[(row / ROWS_A_PAGE) | 0]! + (row % ROWS_A_PAGE) * this.#store.rowBytes;
  }
}
