import type { Layers } from './Layers.ts';

const WIDTH = 384;
const HEADS = 6;
const DEPTH = 12;

export const dinov2Pixels = (layers: Layers): string =>
  layers.pixels([0.485, 0.456, 0.406], [0.229, 0.224, 0.225]);

/** Writes DINOv2-small. Returns each block's tokens, [1, 1 + patches, 384]: the class token, then the patches by row. */
export function dinov2Blocks(layers: Layers, pixels: string): string[] {
  const { graph, weights } = layers;
  const positions = weights.get('embeddings.position_embeddings').data;
  const classToken = weights.get('embeddings.cls_token').data.map((value, i) => value + positions[i]!);
  const patches = layers.patchTokens(
    pixels,
    'embeddings.patch_embeddings.projection',
    positions.slice(WIDTH),
  );
  let x = graph.op('Concat', [graph.constant({ data: classToken, dims: [1, 1, WIDTH] }), patches], {
    axis: 1,
  });

  const blocks: string[] = [];
  for (let block = 0; block < DEPTH; block++) {
    const at = `encoder.layer.${block}`;
    const addScaled = (branch: string, scale: string): string =>
      graph.op('Add', [x, graph.op('Mul', [branch, layers.weight(`${at}.${scale}.lambda1`)])]);
    const projections = ['query', 'key', 'value'].map((part) => `${at}.attention.attention.${part}`);
    const attended = layers.selfAttention(layers.norm(x, `${at}.norm1`), projections, HEADS);
    x = addScaled(layers.linear(attended, `${at}.attention.output.dense`), 'layer_scale1');
    x = addScaled(layers.mlp(layers.norm(x, `${at}.norm2`), `${at}.mlp`, 'ms.BiasGelu'), 'layer_scale2');
    blocks.push(x);
  }
  return blocks;
}
