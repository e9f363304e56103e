import type { Layers } from '../graphs/Layers.ts';
import { CELLS_PER_PATCH, PATCH, type Reading } from './headGraph.ts';

/** From half patches to cells. */
export const doubled = ({ graph }: Layers, planes: string): string =>
  graph.op('Resize', [planes, '', graph.floats(1, 1, 2, 2)], { mode: 'linear' });

/** Writes the network of training/refiner.py: from half patches and standardised pixels to the logits of cells. */
export function addRefiner(layers: Layers, { logits, halves }: Reading, pixels: string): string {
  const { graph } = layers;
  const convolved = (planes: string, key: string, stride = 1): string =>
    graph.op('Conv', layers.withKernel(planes, key), { pads: [1, 1, 1, 1], strides: [stride, stride] });

  const grid = graph.op('Div', [graph.op('Shape', [pixels]), graph.ints(1, 1, PATCH, PATCH)]);
  const size = graph.op('Mul', [grid, graph.ints(1, 1, 2 * CELLS_PER_PATCH, 2 * CELLS_PER_PATCH)]);
  const shrunk = graph.op('Resize', [pixels, '', '', size], { mode: 'linear' });
  const edges = graph.op('ms.Gelu', [convolved(shrunk, 'edges', 2)]);
  const both = graph.op('Concat', [edges, doubled(layers, halves)], { axis: 1 });
  const joined = graph.op('ms.Gelu', [convolved(both, 'join')]);
  return graph.op('Add', [doubled(layers, logits), convolved(joined, 'correct')]);
}
