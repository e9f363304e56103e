import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { ensureFile } from '../server/vision/runtime/ensureFile.ts';
import type { Inputs, Model, Outputs, PassOptions, Runner, Tensor } from '../server/vision/runtime/passes.ts';

type Stored = [name: string, halves: Tensor<Uint16Array>][];

/**
 * Keeps the outputs of the slow passes, those that read only pixels, on disk in 16 bits. Everything after them can
 * then be changed, fitted and scored again without running the large models.
 */
export class CachedRunner implements Runner {
  readonly lanes: number;
  readonly #runner: Runner;
  readonly #folder: string;

  constructor(runner: Runner, folder: string) {
    this.lanes = runner.lanes;
    this.#runner = runner;
    this.#folder = folder;
  }

  load(models: Model[]): Promise<void> {
    return this.#runner.load(models);
  }

  async run(model: Model, inputs: Inputs, options: PassOptions): Promise<Outputs> {
    const { pixels, ...others } = inputs;
    if (!pixels || Object.keys(others).length > 0) return this.#runner.run(model, inputs, options);
    const key = createHash('sha256').update(pixels.dims.join()).update(pixels.data).digest('hex');
    const path = await ensureFile(join(this.#folder, basename(model.path, '.onnx'), key), async (draft) => {
      const outputs = await this.#runner.run(model, inputs, options);
      const stored: Stored = Object.entries(outputs).map(([name, { data, dims }]) => [
        name,
        { data: new Uint16Array(new Float16Array(data).buffer), dims },
      ]);
      await writeFile(draft, serialize(stored));
    });
    const stored: Stored = deserialize(await readFile(path));
    return Object.fromEntries(
      stored.map(([name, { data, dims }]) => [
        name,
        { data: new Float32Array(new Float16Array(data.buffer, data.byteOffset, data.length)), dims },
      ]),
    );
  }

  close(): Promise<void> {
    return this.#runner.close();
  }
}
