import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import * as fc from 'fast-check';
import { DETECTED_ITEMS } from '../../../core/limits.ts';
import { startClaudeStandIn } from '../../demo/claudeStandIn.ts';
import { drawnOutfit } from '../../scans/testing/scanning.ts';
import { createClaudeDetector } from './createClaudeDetector.ts';
import { readOutfitReply } from './outfitReply.ts';

const claude = await startClaudeStandIn();
after(() => claude.close());
beforeEach(() => Object.assign(claude, { requests: [], reply: () => [blazer], fault: null, nextFaults: [] }));

const photo = { jpeg: await drawnOutfit(1200, 1600), width: 1200, height: 1600 };
const blazer = {
  category: 'outerwear',
  kind: 'blazer',
  colour: 'navy',
  description: 'Navy blazer',
  box: { x1: 300, y1: 400, x2: 900, y2: 800 },
};

const detect = (options = {}, signal = new AbortController().signal, view = {}) =>
  createClaudeDetector({
    apiKey: claude.apiKey,
    baseUrl: claude.url,
    model: 'claude-sonnet-5-6',
    ...options,
  })({
    photo,
    signal,
    untilSpare: async () => {},
    detect: async () => [],
    anchorOf: async () => anchor,
    cutOf: async ({ cut }) => cut,
    ...view,
  });
const statedBy = { kind: 'claude', colour: 'claude', box: 'claude' };
const anchor = { x: 0.5, y: 0.4 };

test('the photo is sent as it is, and pixel corners come back as fractions', async () => {
  assert.deepEqual(await detect(), [
    { ...blazer, statedBy, anchor, cut: {}, box: { x: 0.25, y: 0.25, w: 0.5, h: 0.25 } },
  ]);
  assert.deepEqual(
    claude.requests.map(({ image, model }) => [image, model]),
    [[photo.jpeg, 'claude-sonnet-5-6']],
  );
});

test('our own guess is made only if cores come free before the reply', async (t) => {
  const guess = t.mock.fn(async () => []);
  await detect({}, undefined, { detect: guess });
  assert.equal(guess.mock.callCount(), 1);

  const backlog = Promise.withResolvers();
  assert.equal((await detect({}, undefined, { detect: guess, untilSpare: () => backlog.promise })).length, 1);
  backlog.resolve();
  await setImmediate();
  assert.equal(guess.mock.callCount(), 1);
});

test('the cut comes in the same call, less what is unknown or does not apply', async () => {
  claude.reply = () => [{ ...blazer, kind: 'skirt', length: 'Maxi', sleeves: 'long', pattern: 'unknown' }];
  const [skirt] = await detect();
  assert.deepEqual(skirt.cut, { length: 'maxi' });
  assert.deepEqual(skirt.statedBy, { ...statedBy, length: 'claude', pattern: 'claude' });
  assert.equal(claude.requests.length, 1);
});

test('an untidy reply is mended', async () => {
  claude.reply = () => [
    {
      ...blazer,
      category: 'Top',
      kind: 'Blazer',
      colour: ' Navy ',
      description: 'Navy\n\0blazer',
      box: { x1: 1230, y1: 800, x2: 600, y2: -9 },
    },
    { ...blazer, category: 'ACCESSORY', kind: 'other' },
    { ...blazer, box: { x1: 1300, y1: 0, x2: 1400, y2: 90 } },
  ];
  const [first, second, ...rest] = await detect();
  assert.deepEqual(first, { ...blazer, statedBy, anchor, cut: {}, box: { x: 0.5, y: 0, w: 0.5, h: 0.5 } });
  assert.deepEqual([second.category, second.kind, rest], ['accessory', null, []]);

  claude.reply = () => Array(40).fill(blazer);
  assert.equal((await detect()).length, DETECTED_ITEMS);
});

test('only an empty list means no outfit', async () => {
  claude.reply = () => [];
  assert.deepEqual(await detect(), []);

  const inFractions = { ...blazer, box: { x1: 0.2, y1: 0.2, x2: 0.8, y2: 0.5 } };
  for (const fault of [
    { stopReason: 'refusal' },
    { stopReason: 'max_tokens', text: '{"items": []}' },
    { stopReason: 'schema_enforcement_failed', text: '{"items": [' },
    { stopReason: 'end_turn', text: 'I see no clothes.' },
    { stopReason: 'end_turn', text: JSON.stringify({ items: [inFractions] }) },
  ]) {
    claude.fault = fault;
    await assert.rejects(detect());
  }
});

test('a passing fault is tried once more, with the check before each request', async (t) => {
  for (const fault of [{ status: 529 }, { status: 429, retryAfter: 0.1 }, 'disconnect']) {
    const beforeRequest = t.mock.fn(async () => {});
    claude.nextFaults = [fault];
    assert.equal((await detect({ beforeRequest })).length, 1);
    assert.equal(beforeRequest.mock.callCount(), 2);
  }
});

test('a lasting fault is tried twice at most, and once where a second try cannot help', async () => {
  for (const [fault, requests] of [
    [{ status: 500 }, 2],
    [{ status: 429, retryAfter: 60 }, 1],
    [{ status: 402 }, 1],
  ]) {
    Object.assign(claude, { fault, requests: [] });
    await assert.rejects(detect());
    assert.equal(claude.requests.length, requests);
  }
  await assert.rejects(detect({ apiKey: 'wrong' }), { status: 401 });
});

test("a hanging request ends with the scan's signal", async () => {
  claude.fault = 'hang';
  await assert.rejects(detect({}, AbortSignal.timeout(200)), /aborted/);
});

test('whatever the reply holds, boxes lie inside the photo and words can be stored', () => {
  const pixel = fc.double({ min: -3000, max: 3000, noNaN: true });
  const text = fc.string({ unit: 'binary', maxLength: 200, size: 'max' });
  const item = fc.record({
    colour: text,
    description: text,
    box: fc.record({ x1: pixel, y1: pixel, x2: pixel, y2: pixel }),
  });
  fc.assert(
    fc.property(item, (odd) => {
      const json = JSON.stringify({ items: [blazer, { ...blazer, ...odd }] });
      for (const { box, colour, description } of readOutfitReply(json, photo)) {
        assert.ok(box.x >= 0 && box.y >= 0 && box.w > 0 && box.h > 0);
        assert.ok(box.x + box.w <= 1 + 1e-9 && box.y + box.h <= 1 + 1e-9);
        assert.doesNotMatch(`${colour} ${description}`, /[\p{Cc}\p{Cs}]/u);
      }
    }),
    { seed: 2, numRuns: 300 },
  );
});
