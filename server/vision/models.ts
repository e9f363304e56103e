import { detectorHead } from './graphs/detectorHead.ts';
import { DINOV2_LAYERS } from './graphs/dinov2Layers.ts';
import { SIGLIP_POOLING, siglipTower } from './graphs/siglip.ts';
import type { ModelStore } from './runtime/downloadModelFile.ts';
import type { Model } from './runtime/passes.ts';
import { prepareModel } from './runtime/prepareModel.ts';

export type Models = Record<'backbone' | 'head' | 'tower' | 'pooling', Model>;

/** Downloads the models and writes their graphs, unless the models folder has them. */
export async function prepareModels(store: ModelStore): Promise<Models> {
  return {
    backbone: await prepareModel(DINOV2_LAYERS, store),
    head: await prepareModel(detectorHead(), store),
    tower: await prepareModel(siglipTower('int8'), store),
    pooling: await prepareModel(SIGLIP_POOLING, store),
  };
}
