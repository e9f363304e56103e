import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { after, test } from 'node:test';
import { dot, unit } from '../likeness/vectors.ts';
import { modelSpecs, prepareModels } from '../models.ts';
import { downloadModelFile } from '../runtime/downloadModelFile.ts';
import { LanePool } from '../runtime/LanePool.ts';
import { DINOV2_WEIGHTS } from '../runtime/modelFiles.ts';
import { prepareModel } from '../runtime/prepareModel.ts';
import { sealed } from '../runtime/seal.ts';
import { testModelStore } from '../testing/testModelStore.ts';
// From transformers 5.27 in fp32, on `pattern`: every 8th value of SigLIP's pooled output at 224 × 224, and
// every 1601st of DINOv2's blocks at 224 × 350.
import pytorch from '../testing/pytorchOutputs.json' with { type: 'json' };
// From training/head_outputs.py, on the same pattern.
import heads from '../testing/headOutputs.json' with { type: 'json' };
import { detector } from './detector.ts';
import { dinov2Blocks, dinov2Pixels } from './dinov2Blocks.ts';
import { Graph } from './Graph.ts';
import { Layers } from './Layers.ts';
import { Weights } from './Weights.ts';

const models = await prepareModels(testModelStore);
const pool = new LanePool(1);
after(() => pool.close());
const run = (model, inputs) => pool.run(model, inputs, { urgent: true });

function pattern(width, height) {
  const data = Uint8Array.from({ length: width * height * 3 }, (_, i) => {
    const [channel, x, y] = [i % 3, Math.floor(i / 3) % width, Math.floor(i / 3 / width)];
    return x * (channel + 1) + y * (3 - channel) + (((x >> 5) + (y >> 5)) % 2) * 90;
  });
  return { data, dims: [1, height, width, 3] };
}

const everyNth = (values, n) => values.filter((_, i) => i % n === 0);
const cosine = (a, b) => dot(unit(Float32Array.from(a)), unit(Float32Array.from(b)));
const pooled = async (tokens, focus) =>
  (await run(models.pooling, { tokens, focus: { data: focus, dims: [1, 1, focus.length] } })).vectors.data;

// The models folder outlives a checkout, so no other test would notice a graph that can no longer be built.
for (const [role, spec] of Object.entries(modelSpecs())) {
  test(`a new machine builds the same ${role} as the models folder holds under its name`, async () => {
    const graph = new Graph();
    spec.build(graph, new Weights(await readFile(await downloadModelFile(spec.weights, testModelStore))));
    assert.ok(Buffer.concat(sealed(graph.toOnnx(spec.name))).equals(await readFile(models[role].path)));
  });
}

for (const [precision, least] of [
  ['fp32', 0.9999],
  ['int8', 0.97],
]) {
  test(`DINOv2's blocks in ${precision} match PyTorch on a grid that is not square`, async (t) => {
    function build(graph, weights) {
      const layers = new Layers(graph, weights, precision);
      const blocks = dinov2Blocks(layers, dinov2Pixels(layers));
      for (const depth of [6, 9, 12]) graph.output(`block${depth}`, blocks[depth - 1]);
    }
    const model = await prepareModel({ name: randomUUID(), weights: DINOV2_WEIGHTS, build }, testModelStore);
    t.after(() => rm(model.path));
    const blocks = await run(model, { pixels: pattern(224, 350) });
    for (const name of ['block6', 'block9', 'block12']) {
      assert.ok(cosine(everyNth(blocks[name].data, 1601), pytorch[name]) > least, name);
    }
  });
}

test('both heads, the refiner and the adapters give what they give in Python', async (t) => {
  const model = await prepareModel({ ...detector('fp32'), name: randomUUID() }, testModelStore);
  t.after(() => rm(model.path));
  const outputs = await run(model, { pixels: pattern(224, 350) });
  for (const [name, { every, values }] of Object.entries(heads)) {
    // The garment head's probabilities are mostly near 0, so their logarithms are compared.
    const isChance = name === 'cells' || name === 'scene';
    const ours = everyNth(outputs[name].data, every).map((value) => (isChance ? Math.log(value) : value));
    assert.equal(ours.length, values.length, name);
    // ONNX Runtime's sigmoid is rough for the very least of them.
    const gap = Math.max(
      ...values.map((value, i) => (isChance && value < -12 ? 0 : Math.abs(value - ours[i]))),
    );
    assert.ok(gap < 0.02, `${name} is off by ${gap}`);
  }
});

test('SigLIP in int8 stays close to PyTorch', async () => {
  const { tokens } = await run(models.tower, { pixels: pattern(224, 224) });
  const vector = await pooled(tokens, new Float32Array(196).fill(1));
  assert.ok(cosine(everyNth(vector, 8), pytorch.siglip) > 0.99);
});

test('pooling with a focus on some patches equals pooling those patches alone', async () => {
  const { tokens } = await run(models.tower, { pixels: pattern(224, 224) });
  const focused = await pooled(tokens, new Float32Array(196).fill(1e-12).fill(1, 0, 28));
  const topRows = { data: tokens.data.slice(0, 28 * 768), dims: [1, 28, 768] };
  assert.ok(cosine(focused, await pooled(topRows, new Float32Array(28).fill(1))) > 0.9999);
});
