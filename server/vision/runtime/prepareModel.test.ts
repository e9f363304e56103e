import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { testModelStore } from '../testing/testModelStore.ts';
import { LanePool } from './LanePool.ts';
import { DINOV2_WEIGHTS } from './modelFiles.ts';
import { prepareModel } from './prepareModel.ts';
import { dinov2Blocks, dinov2Pixels } from '../graphs/dinov2Blocks.ts';
import { Layers } from '../graphs/Layers.ts';

test('a prepared model that is cut short or has a damaged block is made again, and a sound one is not', async (t) => {
  const build = t.mock.fn((graph, weights) => {
    const layers = new Layers(graph, weights, 'fp32');
    graph.output('block', dinov2Blocks(layers, dinov2Pixels(layers))[0]);
  });
  const spec = { name: randomUUID(), weights: DINOV2_WEIGHTS, build };
  async function start() {
    const [model, pool] = [await prepareModel(spec, testModelStore), new LanePool(2)];
    await pool.load([model]).finally(() => pool.close());
    return model.path;
  }
  const path = await start();
  t.after(() => rm(path));
  const whole = await readFile(path);
  await start();
  assert.equal(build.mock.callCount(), 1);

  const middle = whole.length >> 1;
  for (const damaged of [whole.subarray(0, middle), Buffer.from(whole).fill(0, middle, middle + 4096)]) {
    await writeFile(path, damaged);
    await start();
    assert.ok(whole.equals(await readFile(path)));
  }
  assert.equal(build.mock.callCount(), 3);
});
