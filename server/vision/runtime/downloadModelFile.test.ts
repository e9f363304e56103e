import assert from 'node:assert/strict';
import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { downloadModelFile } from './downloadModelFile.ts';
import { removeAbandonedDrafts } from './ensureFile.ts';

const whole = randomBytes(400_000);
const kept = Buffer.concat([whole.subarray(0, 100), whole.subarray(250_000)]);
const file = {
  name: 'tiny.safetensors',
  path: 'org/tiny/resolve/abc/model.safetensors',
  spans: [
    [0, 100],
    [250_000, 400_000],
  ],
  sha256: createHash('sha256').update(kept).digest('hex'),
};

function withRanges(request, response) {
  const [from, to] = request.headers.range.match(/\d+/g).map(Number);
  response.writeHead(206).end(whole.subarray(from, to + 1));
}

async function storeOn(t, answer) {
  const hub = createServer(answer).listen(0, '127.0.0.1');
  await once(hub, 'listening');
  const modelsDir = mkdtempSync(join(tmpdir(), 'outfit-models-'));
  t.after(() => {
    hub.close().closeAllConnections();
    rmSync(modelsDir, { recursive: true });
  });
  return { modelsDir, hubUrl: `http://127.0.0.1:${hub.address().port}/`, onProgress: t.mock.fn() };
}

test('only the wanted spans are fetched, once, with progress', async (t) => {
  const answer = t.mock.fn(withRanges);
  const store = await storeOn(t, answer);
  await downloadModelFile(file, store);
  assert.deepEqual(readFileSync(await downloadModelFile(file, store)), kept);
  assert.deepEqual(
    answer.mock.calls.map(({ arguments: [request] }) => [request.url, request.headers.range]),
    [
      [`/${file.path}`, 'bytes=0-99'],
      [`/${file.path}`, 'bytes=250000-399999'],
    ],
  );
  assert.match(store.onProgress.mock.calls.at(-1).arguments[0], /tiny\.safetensors.*100%/);
});

test('a damaged download is fetched again', async (t) => {
  const store = await storeOn(t, withRanges);
  writeFileSync(await downloadModelFile(file, store), Buffer.from(kept).fill(0, 5000, 5100));
  assert.deepEqual(readFileSync(await downloadModelFile(file, store)), kept);
});

test('a mirror that ignores ranges gives the same file', async (t) => {
  const store = await storeOn(t, (_, response) => response.end(whole));
  assert.deepEqual(readFileSync(await downloadModelFile(file, store)), kept);
});

test('downloads that start together leave one whole file', async (t) => {
  const store = await storeOn(t, withRanges);
  const paths = await Promise.all([1, 2, 3].map(() => downloadModelFile(file, store)));
  assert.deepEqual(readdirSync(store.modelsDir), [file.name]);
  assert.deepEqual(readFileSync(paths[0]), kept);
});

for (const [fault, answer, message] of [
  ['other bytes', (_, response) => response.end(randomBytes(whole.length)), /SHA-256/],
  ['a refusal', (_, response) => response.writeHead(403).end(), /answered 403/],
  [
    'a broken connection',
    (_, response) => response.write('half', () => response.destroy()),
    /Could not download/,
  ],
]) {
  test(`after ${fault} the error says so and nothing is kept`, async (t) => {
    const store = await storeOn(t, answer);
    await assert.rejects(downloadModelFile(file, store), message);
    assert.deepEqual(readdirSync(store.modelsDir), []);
  });
}

test('old drafts are removed, and those still being written are not', async (t) => {
  const { modelsDir } = await storeOn(t, withRanges);
  for (const name of ['old.part', 'new.part', 'old.onnx']) {
    writeFileSync(join(modelsDir, name), '');
    if (name.startsWith('old')) utimesSync(join(modelsDir, name), 0, 0);
  }
  await removeAbandonedDrafts(modelsDir);
  assert.deepEqual(readdirSync(modelsDir).sort(), ['new.part', 'old.onnx']);
});
