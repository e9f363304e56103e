import { dotKernel, LANES, type DotKernel } from './dotKernel.ts';

export const ROWS_A_PAGE = 8;
const PROBE_LEVELS = 32_000;
const ROW_LEVELS = 127;
const WASM_PAGE = 65_536;
const GROWTH = 1.25;

/**
 * Unit vectors of one width at a byte for each number, which moves an inner product by about 0.001. It hands out
 * pages of rows, so that a list which grows still lies mostly together.
 */
export class VectorStore {
  readonly width: number;
  readonly rowBytes: number;
  /** The inner product of a row with the vector last given to `aim`. */
  readonly likeness: (address: number) => number;
  readonly #memory: DotKernel['memory'];
  readonly #freePages: number[] = [];
  #end: number;
  #bytes: Int8Array;
  #floats: Float32Array;

  private constructor({ memory, dot }: DotKernel, width: number) {
    this.rowBytes = width + LANES;
    this.likeness = dot;
    this.#memory = memory;
    this.width = width;
    this.#end = width * Int16Array.BYTES_PER_ELEMENT;
    this.#bytes = new Int8Array(memory.buffer);
    this.#floats = new Float32Array(memory.buffer);
  }

  static async open(dimensions: number): Promise<VectorStore> {
    const width = Math.ceil(dimensions / LANES) * LANES;
    return new VectorStore(await dotKernel(width), width);
  }

  takePage(): number {
    const free = this.#freePages.pop();
    if (free !== undefined) return free;
    const page = this.#end;
    this.#end += ROWS_A_PAGE * this.rowBytes;
    if (this.#end > this.#bytes.length) {
      this.#memory.grow(Math.ceil((GROWTH * this.#end - this.#bytes.length) / WASM_PAGE));
      this.#bytes = new Int8Array(this.#memory.buffer);
      this.#floats = new Float32Array(this.#memory.buffer);
    }
    return page;
  }

  freePage(page: number): void {
    this.#freePages.push(page);
  }

  aim(probe: Float32Array): void {
    const levels = new Int16Array(this.#bytes.buffer, 0, this.width);
    for (let i = 0; i < probe.length; i++) levels[i] = probe[i]! * PROBE_LEVELS;
  }

  write(address: number, vector: Float32Array): void {
    let largest = Number.EPSILON;
    for (let i = 0; i < vector.length; i++) largest = Math.max(largest, Math.abs(vector[i]!));
    const [bytes, factor] = [this.#bytes, ROW_LEVELS / largest];
    for (let i = 0; i < vector.length; i++) bytes[address + i] = Math.floor(vector[i]! * factor + 0.5);
    this.#floats[this.#scaleAt(address)] = 1 / (factor * PROBE_LEVELS);
  }

  read(address: number): Float32Array {
    const vector = new Float32Array(this.#bytes.subarray(address, address + this.width));
    const step = this.#floats[this.#scaleAt(address)]! * PROBE_LEVELS;
    for (let i = 0; i < vector.length; i++) vector[i]! *= step;
    return vector;
  }

  copy(from: number, to: number): void {
    this.#bytes.copyWithin(to, from, from + this.rowBytes);
  }

  #scaleAt(address: number): number {
    return (address + this.width) / Float32Array.BYTES_PER_ELEMENT;
  }
}
