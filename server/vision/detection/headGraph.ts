import type { Layers } from '../graphs/Layers.ts';

const BACKBONE_BLOCKS = [6, 9, 12];
const BACKBONE_WIDTH = 384;
const WIDTH = 128;
const HEADS = 4;
const DILATIONS = [1, 2, 1];

export const PATCH = 14;
export const CELLS_PER_PATCH = 4;

/** Values in the graph. The first two are planes of half patches, and the others are for the whole picture. */
export interface Reading {
  logits: string;
  /** The features that the logits come from. */
  halves: string;
  /** The class token. */
  summary: string;
  scene: string;
}

/** What the heads read of DINOv2's blocks. */
export function headFeatures({ graph }: Layers, blocks: string[]): string {
  const unscaled = graph.floats(...Array<number>(BACKBONE_WIDTH).fill(1));
  const features = BACKBONE_BLOCKS.map((depth) =>
    graph.op('LayerNormalization', [blocks[depth - 1]!, unscaled], { epsilon: { float: 1e-6 } }),
  );
  return graph.op('Concat', features, { axis: 2 });
}

/** Writes the network of training/head.py. */
export function addHead(layers: Layers, features: string): Reading {
  const { graph } = layers;
  const pixelSize = graph.op('Shape', ['pixels'], { start: 1, end: 3 });
  const gridSize = graph.op('Div', [pixelSize, graph.ints(PATCH)]);
  const gridShape = graph.op('Concat', [graph.ints(1), gridSize, graph.ints(WIDTH)], { axis: 0 });

  const tokenRange = (x: string, from: number, to: number): string =>
    graph.op('Slice', [x, graph.ints(from), graph.ints(to), graph.ints(1)]);
  const patchPlanes = (x: string): string => {
    const grid = graph.op('Reshape', [tokenRange(x, 1, Number.MAX_SAFE_INTEGER), gridShape]);
    return graph.op('Transpose', [grid], { perm: [0, 3, 1, 2] });
  };
  const channelsLast = (x: string): string => graph.op('Transpose', [x], { perm: [0, 2, 3, 1] });
  const asTokens = (planes: string): string =>
    graph.op('Reshape', [channelsLast(planes), graph.ints(1, -1, WIDTH)]);

  let x = layers.linear(features, 'project');

  for (const [block, dilation] of DILATIONS.entries()) {
    const at = `blocks.${block}`;
    const near = graph.op('Conv', layers.withKernel(patchPlanes(x), `${at}.near`), {
      group: WIDTH,
      dilations: [dilation, dilation],
      pads: [dilation, dilation, dilation, dilation],
    });
    x = graph.op('Add', [x, graph.op('Pad', [asTokens(near), graph.ints(0, 1, 0, 0, 0, 0)])]);
    const normed = layers.norm(x, `${at}.norm1`);
    const squares = graph.op('AveragePool', [patchPlanes(normed)], { kernel_shape: [2, 2], strides: [2, 2] });
    const context = graph.op('Concat', [tokenRange(normed, 0, 1), asTokens(squares)], { axis: 1 });
    const attended = graph.op(
      'ms.MultiHeadAttention',
      [
        layers.linear(normed, `${at}.query`),
        layers.linear(context, `${at}.key`),
        layers.linear(context, `${at}.value`),
      ],
      { num_heads: HEADS },
    );
    x = graph.op('Add', [x, layers.linear(attended, `${at}.mix`)]);
    x = graph.op('Add', [x, layers.mlp(layers.norm(x, `${at}.norm2`), at, 'ms.BiasGelu')]);
  }
  x = layers.norm(x, 'norm');

  const summary = tokenRange(x, 0, 1);
  const split = graph.op('ConvTranspose', layers.withKernel(patchPlanes(x), 'split'), { strides: [2, 2] });
  const halves = graph.op('ms.Gelu', [split]);
  return {
    logits: graph.op('Conv', layers.withKernel(halves, 'classify'), { pads: [1, 1, 1, 1] }),
    halves,
    summary,
    scene: layers.linear(summary, 'scene'),
  };
}
