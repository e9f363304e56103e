import type { Tensor } from '../runtime/passes.ts';

interface Entry {
  dtype: 'F32' | 'F16';
  shape: number[];
  data_offsets: [number, number];
}

export interface Tensors {
  get(key: string): Tensor<Float32Array>;
}

/** The tensors of a safetensors file, in 32 or 16 bits. */
export class Weights implements Tensors {
  readonly #file: Buffer;
  readonly #entries: Record<string, Entry>;
  readonly #origin: number;

  constructor(file: Buffer) {
    this.#file = file;
    this.#entries = JSON.parse(file.toString('utf8', 8, 8 + Number(file.readBigUInt64LE(0))));
    delete this.#entries.__metadata__;
    // Counted back from the end, since a download may leave out the tensors that come first.
    this.#origin =
      file.length - Math.max(...Object.values(this.#entries).map((entry) => entry.data_offsets[1]));
  }

  get keys(): string[] {
    return Object.keys(this.#entries);
  }

  has(key: string): boolean {
    return key in this.#entries;
  }

  get(key: string): Tensor<Float32Array> {
    const entry = this.#entries[key];
    if (!entry) throw new Error(`The weights have no tensor named ${key}`);
    const [from, to] = entry.data_offsets;
    const { buffer } = new Uint8Array(this.#file.subarray(this.#origin + from, this.#origin + to));
    const data =
      entry.dtype === 'F16' ? Float32Array.from(new Float16Array(buffer)) : new Float32Array(buffer);
    return { data, dims: entry.shape };
  }
}
