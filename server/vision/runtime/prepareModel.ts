import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import pLimit from 'p-limit';
import { Graph } from '../graphs/Graph.ts';
import { Weights } from '../graphs/Weights.ts';
import { downloadModelFile, type ModelStore } from './downloadModelFile.ts';
import { ensureFile, removeAbandonedDrafts } from './ensureFile.ts';
import type { ModelFile } from './modelFiles.ts';
import type { Model } from './passes.ts';
import { hasSeal, isIntact, sealed } from './seal.ts';

export interface ModelSpec {
  /** Names the cached graph, so it must change whenever the weights or `build` do. */
  name: string;
  weights: ModelFile;
  /** See `Model`. */
  isLight?: boolean;
  build(graph: Graph, weights: Weights): void;
}

export const modelPath = ({ name }: ModelSpec, modelsDir: string): string => join(modelsDir, `${name}.onnx`);

/**
 * Writes the model's ONNX graph into the models folder on first use. Reading it all for damage is left to the lane
 * that loads it, where it holds up nothing else.
 */
export async function prepareModel(spec: ModelSpec, store: ModelStore): Promise<Model> {
  async function write(draft: string): Promise<void> {
    await removeAbandonedDrafts(store.modelsDir);
    const source = await downloadModelFile(spec.weights, store);
    store.onProgress(`Preparing the model ${spec.name}`);
    const graph = new Graph();
    spec.build(graph, new Weights(await readFile(source)));
    await writeFile(draft, sealed(graph.toOnnx(spec.name)), { flush: true });
  }
  const path = await ensureFile(modelPath(spec, store.modelsDir), write, hasSeal);
  const inTurn = pLimit(1);
  return {
    path,
    isLight: spec.isLight ?? false,
    mend: () => inTurn(() => ensureFile(path, write, isIntact)),
  };
}
