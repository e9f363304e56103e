import { detector } from './graphs/detector.ts';
import type { Precision } from './graphs/Layers.ts';
import { SIGLIP_POOLING, siglipTower } from './graphs/siglip.ts';
import type { ModelStore } from './runtime/downloadModelFile.ts';
import type { Model } from './runtime/passes.ts';
import { prepareModel, type ModelSpec } from './runtime/prepareModel.ts';

export type Models = Record<'detector' | 'tower' | 'pooling', Model>;

export const modelSpecs = (precision: Precision = 'int8'): Record<keyof Models, ModelSpec> => ({
  detector: detector(precision),
  tower: siglipTower(precision),
  pooling: SIGLIP_POOLING,
});

/** Downloads the models and writes their graphs, unless the models folder has them. Baselines ask for fp32. */
export async function prepareModels(store: ModelStore, precision?: Precision): Promise<Models> {
  const specs = modelSpecs(precision);
  return {
    detector: await prepareModel(specs.detector, store),
    tower: await prepareModel(specs.tower, store),
    pooling: await prepareModel(specs.pooling, store),
  };
}
