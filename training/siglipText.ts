import { readFile } from 'node:fs/promises';
import { Tokenizer } from '@huggingface/tokenizers';
import { Layers } from '../server/vision/graphs/Layers.ts';
import { siglipBlocks } from '../server/vision/graphs/siglip.ts';
import { unit } from '../server/vision/likeness/vectors.ts';
import { downloadModelFile, type ModelStore } from '../server/vision/runtime/downloadModelFile.ts';
import { SIGLIP_REVISION, type ModelFile } from '../server/vision/runtime/modelFiles.ts';
import type { RunPass } from '../server/vision/runtime/passes.ts';
import { prepareModel, type ModelSpec } from '../server/vision/runtime/prepareModel.ts';

const TOKENS = 64;
const PADDING_ID = 1;

const TOKENIZER: ModelFile = {
  name: 'siglip-base-tokenizer.json',
  path: `${SIGLIP_REVISION}/tokenizer.json`,
  spans: [[0, 2_399_357]],
  sha256: 'c6e405cb7c670d56636a9402c81023a55bc6c3c53d89cf02b92f5c5005bfe920',
};

const SIGLIP_TEXT: ModelSpec = {
  name: 'siglip-text-2',
  weights: {
    name: 'siglip-base.safetensors',
    path: `${SIGLIP_REVISION}/model.safetensors`,
    spans: [[0, 812_672_320]],
    sha256: '2c63cb7d1f2e95ba501893cbb8faeb4ea9a3af295498d35097126228659c2af8',
  },
  build(graph, weights) {
    const layers = new Layers(graph, weights);
    const ids = graph.input('ids', 'int32', [1, TOKENS]);
    const words = graph.op('Gather', [layers.weight('text_model.embeddings.token_embedding.weight'), ids]);
    const placed = graph.op('Add', [words, layers.weight('text_model.embeddings.position_embedding.weight')]);
    const tokens = layers.norm(siglipBlocks(layers, placed, 'text_model'), 'text_model.final_layer_norm');
    const last = graph.op('Gather', [tokens, graph.ints(TOKENS - 1)], { axis: 1 });
    graph.output('vector', layers.linear(last, 'text_model.head'));
  },
};

export type EmbedText = (text: string) => Promise<Float32Array>;

/** SigLIP's text tower. It gives unit vectors. */
export async function siglipText(run: RunPass, store: ModelStore): Promise<EmbedText> {
  const model = await prepareModel(SIGLIP_TEXT, store);
  const tokenizer = new Tokenizer(
    JSON.parse(await readFile(await downloadModelFile(TOKENIZER, store), 'utf8')),
    {},
  );
  return async (text) => {
    const ids = new Int32Array(TOKENS).fill(PADDING_ID);
    ids.set(tokenizer.encode(text).ids);
    const { vector } = await run(model, { ids: { data: ids, dims: [1, TOKENS] } });
    return unit(vector!.data);
  };
}
