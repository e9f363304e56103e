import { detector } from './graphs/detector.ts';
import type { Precision } from './graphs/Layers.ts';
import { SIGLIP_POOLING, siglipTower } from './graphs/siglip.ts';
import type { ModelStore } from './runtime/downloadModelFile.ts';
import type { Model } from './runtime/passes.ts';
import { prepareModel } from './runtime/prepareModel.ts';

export type Models = Record<'detector' | 'tower' | 'pooling', Model>;

/** Downloads the models and writes their graphs, unless the models folder has them. Baselines ask for fp32. */
export async function prepareModels(store: ModelStore, precision: Precision = 'int8'): Promise<Models> {
  return {
    detector: await prepareModel(detector(precision), store),
    tower: await prepareModel(siglipTower(precision), store),
    pooling: await prepareModel(SIGLIP_POOLING, store),
  };
}
