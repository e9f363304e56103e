import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { addHead } from '../detection/headGraph.ts';
import { fittedPath } from '../fittedPath.ts';
import type { ModelSpec } from '../runtime/prepareModel.ts';
import { BLOCKS_READ } from './dinov2Layers.ts';

/** The outputs of `DINOV2_LAYERS`, and its `pixels` for their shape, to the head's `cells` and `scene`. */
export function detectorHead(): ModelSpec {
  const weights = fittedPath('head.safetensors');
  const hash = createHash('sha256').update(readFileSync(weights)).update(addHead.toString()).digest('hex');
  return {
    name: `head-${hash.slice(0, 12)}`,
    weights,
    build(graph, headWeights) {
      graph.input('pixels', 'uint8', [1, 'height', 'width', 3]);
      const blocks: string[] = [];
      for (const block of BLOCKS_READ)
        blocks[block - 1] = graph.input(`block${block}`, 'float32', [1, 'tokens', 'features']);
      addHead(graph, blocks, headWeights);
    },
  };
}
