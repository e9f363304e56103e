import { DINOV2_WEIGHTS } from '../runtime/modelFiles.ts';
import type { ModelSpec } from '../runtime/prepareModel.ts';
import { dinov2Blocks } from './dinov2Blocks.ts';
import { Layers } from './Layers.ts';

export const BLOCKS_READ = [6, 9, 12];

/** `pixels` to the tokens after the blocks that the detector's head reads: `block6`, `block9` and `block12`. */
export const DINOV2_LAYERS: ModelSpec = {
  name: `dinov2-blocks-${BLOCKS_READ.join('-')}-1`,
  weights: DINOV2_WEIGHTS,
  usesAllCores: true,
  build(graph, weights) {
    const blocks = dinov2Blocks(new Layers(graph, weights));
    for (const block of BLOCKS_READ) graph.output(`block${block}`, blocks[block - 1]!);
  },
};
