import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { addHead } from '../detection/headGraph.ts';
import { addRefiner } from '../detection/refinerGraph.ts';
import { fittedPath } from '../fittedPath.ts';
import { DINOV2_WEIGHTS } from '../runtime/modelFiles.ts';
import type { ModelSpec } from '../runtime/prepareModel.ts';
import { adapted } from './adapted.ts';
import { dinov2Blocks, dinov2Pixels } from './dinov2Blocks.ts';
import { Layers, type Precision } from './Layers.ts';
import { Weights } from './Weights.ts';

/**
 * `pixels`, with sides in multiples of 14, to two outputs of probabilities: `cells`, [1, 4 × rows, 4 × columns,
 * classes], and `scene`, [1, 1, scenes]. The precision is DINOv2's.
 */
export function detector(precision: Precision): ModelSpec {
  const [head, adapters] = [
    readFileSync(fittedPath('head.safetensors')),
    readFileSync(fittedPath('adapters.safetensors')),
  ];
  const hash = createHash('sha256').update(head).update(adapters).digest('hex');
  return {
    name: `detector-${precision}-1-${hash.slice(0, 12)}`,
    weights: DINOV2_WEIGHTS,
    build(graph, weights) {
      const backbone = new Layers(graph, adapted(weights, new Weights(adapters)), precision);
      const own = new Layers(graph, new Weights(head));
      const pixels = dinov2Pixels(backbone);
      const reading = addHead(own, dinov2Blocks(backbone, pixels));
      const logits = graph.op('Transpose', [addRefiner(own, reading, pixels)], { perm: [0, 2, 3, 1] });
      graph.output('cells', graph.op('Softmax', [graph.op('Add', [logits, reading.presence])]));
      graph.output('scene', graph.op('Softmax', [reading.scene]));
    },
  };
}
