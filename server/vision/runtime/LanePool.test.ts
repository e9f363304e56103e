import assert from 'node:assert/strict';
import { subscribe } from 'node:diagnostics_channel';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { Graph } from '../graphs/Graph.ts';
import { Lane } from './Lane.ts';
import { LanePool } from './LanePool.ts';

const folder = mkdtempSync(join(tmpdir(), 'outfit-lanes-'));
after(() => rmSync(folder, { recursive: true }));

const graph = new Graph();
graph.output('y', graph.op('Mul', [graph.input('x', 'float32', ['count']), graph.floats(2)]));
const doubling = { path: join(folder, 'doubling.onnx') };
writeFileSync(doubling.path, graph.toOnnx('doubling'));

const children = [];
subscribe('child_process', ({ process: child }) => children.push(child));

async function startPool(t, threads = 1) {
  const pool = new LanePool(threads);
  t.after(() => pool.close());
  await pool.load([doubling]);
  const double = async (x, options = { urgent: false }) =>
    (await pool.run(doubling, { x: { data: Float32Array.of(x), dims: [1] } }, options)).y.data[0];
  return { pool, double };
}

test('passes on several lanes each get their own result', async (t) => {
  const { double } = await startPool(t, 2);
  assert.deepEqual(await Promise.all([1, 2, 3, 4, 5].map((x) => double(x))), [2, 4, 6, 8, 10]);
});

test("a shopper's passes, and those that follow from them, overtake waiting products", async (t) => {
  const { double } = await startPool(t);
  const order = [];
  const note = async (x, urgent) => order.push((await double(x, { urgent })) / 2);
  await Promise.all([note(1, false), note(2, false), note(3, true).then(() => note(4, true))]);
  assert.deepEqual(order, [3, 4, 1, 2]);
});

test('a product does not take the lane while a scan prepares its next pass', async (t) => {
  const { double } = await startPool(t);
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const order = [];
  const note = async (x, urgent) => order.push((await double(x, { urgent })) / 2);
  const product = note(1, false);
  await note(2, true);
  for (let turn = 0; turn < 5; turn++) await new Promise(setImmediate);
  await note(3, true);
  t.mock.timers.runAll();
  await product;
  assert.deepEqual(order, [2, 3, 1]);
});

test("a shopper's passes that would leave most lanes idle take all the cores, and no others do", async (t) => {
  const { double } = await startPool(t, 4);
  const ask = t.mock.method(Lane.prototype, 'ask');
  async function threadsFor(passes, urgent) {
    ask.mock.resetCalls();
    await Promise.all(Array.from({ length: passes }, (_, x) => double(x, { urgent })));
    return ask.mock.calls.map(({ arguments: [{ threads }] }) => threads).join('');
  }
  for (const expected of ['4', '44', '111', '1111', '41111', '441111']) {
    assert.equal(await threadsFor(expected.length, true), expected);
  }
  assert.equal(await threadsFor(1, false), '1');
});

test('small passes share a lane, and the smallest is the one that takes all the cores', async (t) => {
  const { pool } = await startPool(t, 4);
  const ask = t.mock.method(Lane.prototype, 'ask');
  async function plan(...sizes) {
    ask.mock.resetCalls();
    const inputs = sizes.map((size) => ({ x: { data: new Float32Array(size), dims: [size] } }));
    await Promise.all(inputs.map((given) => pool.run(doubling, given, { urgent: true })));
    return ask.mock.calls
      .map(({ arguments: [{ threads, inputs }] }) => `${inputs.x.dims}@${threads}`)
      .join(' ');
  }
  assert.equal(await plan(1, 1, 2, 2, 2), '2@1 2@1 2@1 1@1 1@1');
  assert.equal(await plan(2, 2, 1, 2, 2), '1@4 2@1 2@1 2@1 2@1');
});

test("a lane is spare once shoppers' passes are done, however many products wait", async (t) => {
  const { pool, double } = await startPool(t);
  await pool.untilSpare(t.signal);
  const order = [];
  const note = async (x, urgent) => order.push((await double(x, { urgent })) / 2);
  await Promise.all([
    note(1, false),
    note(2, true),
    note(3, true),
    pool.untilSpare(t.signal).then(() => order.push('spare')),
  ]);
  assert.deepEqual(order, [2, 3, 'spare', 1]);
});

test('a scan that ends stops waiting for a spare lane, so a backlog does not keep its photo', async (t) => {
  const { pool, double } = await startPool(t);
  const scan = new AbortController();
  const [busy, waiting] = [double(1, { urgent: true }), pool.untilSpare(scan.signal)];
  scan.abort();
  await assert.rejects(waiting, { name: 'AbortError' });
  await busy;
});

test('cancelling rejects running and waiting passes, and the lane carries on', async (t) => {
  const { double } = await startPool(t);
  const scan = new AbortController();
  const options = { urgent: true, signal: scan.signal };
  const cancelled = [double(1, options), double(2, options)];
  scan.abort();
  cancelled.push(double(3, options));
  await Promise.all(cancelled.map((pass) => assert.rejects(pass, { name: 'AbortError' })));
  assert.equal(await double(4), 8);
});

test('a pass whose process dies is made again in a new one', async (t) => {
  const { double } = await startPool(t);
  const lane = children.at(-1);
  lane.kill('SIGSTOP');
  const pass = double(5);
  lane.kill('SIGKILL');
  assert.equal(await pass, 10);
  assert.notEqual(children.at(-1), lane);
});

test('a pass that the model refuses fails alone', async (t) => {
  const { pool, double } = await startPool(t);
  await assert.rejects(pool.run(doubling, {}, { urgent: true }), /doubling\.onnx failed/);
  assert.equal(await double(1), 2);
});

test('a damaged graph fails the start with its path', async (t) => {
  const pool = new LanePool(1);
  t.after(() => pool.close());
  const path = join(folder, 'damaged.onnx');
  writeFileSync(path, 'not a graph');
  await assert.rejects(pool.load([{ path }]), /damaged\.onnx/);
});

test('closing rejects what is left and ends the processes', async (t) => {
  const { pool, double } = await startPool(t);
  const lane = children.at(-1);
  lane.kill('SIGSTOP');
  const left = [double(1), double(2)].map((pass) => assert.rejects(pass, /shut down/));
  await pool.close();
  await Promise.all(left);
  await assert.rejects(double(3), /shut down/);
  assert.equal(lane.signalCode, 'SIGKILL');
  assert.equal(children.at(-1), lane);
});
