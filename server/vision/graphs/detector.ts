import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { addHead, headFeatures } from '../detection/headGraph.ts';
import { addRefiner, doubled } from '../detection/refinerGraph.ts';
import { fittedPath } from '../fittedPath.ts';
import { DINOV2_WEIGHTS } from '../runtime/modelFiles.ts';
import type { ModelSpec } from '../runtime/prepareModel.ts';
import { adapted } from './adapted.ts';
import { dinov2Blocks, dinov2Pixels } from './dinov2Blocks.ts';
import { Layers, type Precision } from './Layers.ts';
import { Weights } from './Weights.ts';

const fitted = (stem: string): Buffer => readFileSync(fittedPath(`${stem}.safetensors`));

/**
 * From `pixels`, with sides in multiples of 14. The garment head gives probabilities: `cells`, [1, 4 × rows,
 * 4 × columns, classes], and `scene`, [1, 1, scenes]. The layout head gives `layout`, on the same cells, and
 * `arrangement`. The precision is that of DINOv2 and the layout head.
 */
export function detector(precision: Precision): ModelSpec {
  const [head, adapters, layout] = [fitted('head'), fitted('adapters'), fitted('layout')];
  const hash = createHash('sha256').update(head).update(adapters).update(layout).digest('hex');
  return {
    name: `detector-${precision}-3-${hash.slice(0, 12)}`,
    weights: DINOV2_WEIGHTS,
    build(graph, weights) {
      const byCell = (planes: string): string => graph.op('Transpose', [planes], { perm: [0, 2, 3, 1] });
      const backbone = new Layers(graph, adapted(weights, new Weights(adapters)), precision);
      const pixels = dinov2Pixels(backbone);
      const features = headFeatures(backbone, dinov2Blocks(backbone, pixels));

      const own = new Layers(graph, new Weights(head));
      const garments = addHead(own, features);
      const presence = graph.op('Log', [graph.op('Sigmoid', [own.linear(garments.summary, 'presence')])]);
      const logits = graph.op('Add', [byCell(addRefiner(own, garments, pixels)), presence]);
      graph.output('cells', graph.op('Softmax', [logits]));
      graph.output('scene', graph.op('Softmax', [garments.scene]));

      const figures = addHead(new Layers(graph, new Weights(layout), precision), features);
      graph.output('layout', byCell(doubled(own, figures.logits)));
      graph.output('arrangement', figures.scene);
    },
  };
}
