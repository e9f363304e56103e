// The cut's share in a likeness, on embeddings that are made of the prompts themselves.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { CUTS } from '../../../core/cut.ts';
import { CATEGORIES } from '../../../core/taxonomy.ts';
import { fittedPath } from '../fittedPath.ts';
import { Weights } from '../graphs/Weights.ts';
import { CutChances } from './CutChances.ts';
import { Likeness, sureCut } from './Likeness.ts';
import { dot, unit } from './vectors.ts';

const likeness = new Likeness();
const prompts = new Weights(readFileSync(fittedPath('cuts.safetensors')));
const skirt = { category: 'bottom', kind: 'skirt' };
const seenAs = (phrase, inView, category = 'bottom') => ({
  embedding: unit(prompts.get(`${category}: ${phrase} #`).data),
  framing: 'whole',
  colours: [[40, 50, 30]],
  inView,
});

/** How an item scores one picture, as the words of three shops describe it. */
const scores = (traits, item) =>
  CUTS.length.map((length) =>
    dot(
      likeness.itemVector(traits, { ...skirt, ...item }),
      likeness.product(seenAs('plain', { hidden: ['length'] }), { ...skirt, statedCut: { length } }).vector,
    ),
  );

test('a maxi skirt prefers a maxi, then a midi, then a mini', () => {
  const [mini, midi, maxi] = scores(seenAs('maxi'));
  assert.ok(maxi > midi + 0.03 && midi > mini + 0.03);
});

test('what is hidden, or what Claude cannot tell, is unknown and costs nothing', () => {
  const [, , best] = scores(seenAs('maxi'));
  for (const [traits, item] of [
    [seenAs('maxi', { hidden: ['length'] }), {}],
    [seenAs('maxi'), { statedBy: { length: 'claude' } }],
  ]) {
    assert.equal(sureCut(traits, { ...skirt, ...item }).length, undefined);
    assert.ok(scores(traits, item).every((score) => Math.abs(score - best) < 1e-3));
  }
});

test("Claude's word is sure unless the picture speaks against it, and a shopper's is obeyed", () => {
  const mini = (speaker) => ({ ...skirt, cut: { length: 'mini' }, statedBy: { length: speaker } });
  assert.equal(sureCut(seenAs('maxi', { hidden: ['length'] }), mini('claude')).length, 'mini');
  assert.equal(sureCut(seenAs('maxi'), mini('claude')).length, undefined);
  assert.equal(sureCut(seenAs('maxi'), mini('shopper')).length, 'mini');
  const [asked, ...others] = scores(seenAs('maxi'), mini('shopper'));
  assert.ok(asked > Math.max(...others) + 0.3);
});

test('a worn pattern that the pixels hardly show is stated only on someone’s word', () => {
  const striped = (contrast) => ({
    ...seenAs('striped'),
    colours: [-1, -1, 0, 1, 1].map((side) => [50 + side * contrast, 0, 0]),
  });
  assert.equal(sureCut(striped(30), skirt).pattern, 'striped');
  assert.equal(sureCut(striped(10), skirt).pattern, undefined);
  const told = { ...skirt, cut: { pattern: 'striped' }, statedBy: { pattern: 'claude' } };
  assert.equal(sureCut(striped(10), told).pattern, 'striped');
  assert.equal(likeness.product(striped(10), skirt).cut.pattern, 'striped');
});

test("a hem's height on a standing person decides where the picture does not", () => {
  const lengthAt = (hem) => sureCut(seenAs('plain', { hidden: [], hem }), skirt).length;
  assert.deepEqual([0.5, 1.05].map(lengthAt), ['mini', 'maxi']);
});

test('near the knee, mini for midi is a near miss, and at the knee only someone’s word names the length', () => {
  const endingAt = (hem) => seenAs('mini', { hidden: [], hem });
  const [high, near] = [0.55, 0.66]
    .map((hem) => scores(endingAt(hem)))
    .map(([mini, ...longer]) => longer.map((score) => mini - score));
  assert.ok(near[0] < high[0] / 2);
  assert.ok(Math.abs(near[1] - high[1]) < 0.01);
  assert.equal(sureCut(endingAt(0.66), skirt).length, 'mini');
  assert.equal(sureCut(endingAt(0.7), skirt).length, undefined);
  const told = { ...skirt, cut: { length: 'mini' }, statedBy: { length: 'claude' } };
  assert.equal(sureCut(endingAt(0.7), told).length, 'mini');
});

test('a shirt that shows the arms may have its sleeves rolled up', () => {
  const [shirt, blouse] = ['shirt', 'blouse'].map((kind) => ({ category: 'top', kind }));
  const bare = seenAs('sleeveless', undefined, 'top');
  assert.equal(sureCut(bare, blouse).sleeves, 'none');
  assert.equal(sureCut(bare, shirt).sleeves, undefined);
  const costOfLong = (item) =>
    CutChances.read(item, seenAs('short-sleeved', undefined, 'top')).misses('sleeves')[2];
  assert.ok(costOfLong(shirt) < costOfLong(blouse) / 2);
});

test('plain cloth is less of a miss for printed trousers than for a printed skirt', () => {
  const printed = { ...seenAs('floral print'), colours: [20, 20, 50, 80, 80].map((light) => [light, 0, 0]) };
  const costOfPlain = (kind) => CutChances.read({ category: 'bottom', kind }, printed).misses('pattern')[0];
  assert.ok(costOfPlain('trousers') < costOfPlain('skirt') / 2);
});

test('who asks for another length keeps the colour and the pattern', () => {
  const maxi = (colours, pattern) =>
    likeness.product({ ...seenAs('maxi'), colours }, { ...skirt, statedCut: { length: 'maxi', pattern } })
      .vector;
  const worn = seenAs('plain');
  const lead = (item, rival) => {
    const vector = likeness.itemVector(worn, { ...skirt, ...item });
    return dot(vector, maxi(worn.colours, 'plain')) - dot(vector, rival);
  };
  const asked = { cut: { length: 'maxi' }, statedBy: { length: 'shopper' } };
  for (const rival of [maxi([[80, -10, -20]], 'plain'), maxi(worn.colours, 'graphic')])
    assert.ok(lead(asked, rival) > 0.9 * lead({}, rival));
});

test("a product's vector has unit length, whatever is seen and stated", () => {
  const statedCut = fc.record(
    Object.fromEntries(Object.entries(CUTS).map(([aspect, values]) => [aspect, fc.constantFrom(...values)])),
    { requiredKeys: [] },
  );
  const facts = fc.record({ category: fc.constantFrom(...CATEGORIES), statedCut, isDrawing: fc.boolean() });
  const isUnit = (phrase, product) =>
    Math.abs(Math.hypot(...likeness.product(seenAs(phrase), { ...product, kind: null }).vector) - 1) < 1e-4;
  fc.assert(fc.property(fc.constantFrom('mini', 'plain', 'striped'), facts, isUnit), { seed: 3 });
});

test('the picture alone must be surer of a pattern than of a length, and a word settles it', () => {
  const likely = (aspect) => Float32Array.from(CUTS[aspect], (_, index) => [0.08, 0.92][index] ?? 0);
  const seen = new CutChances(
    { ...skirt, spread: 30 },
    { length: likely('length'), pattern: likely('pattern') },
  );
  assert.deepEqual(seen.sure(), { length: 'midi' });
  assert.deepEqual(seen.given('pattern', 'striped', 0.1).sure(), { length: 'midi', pattern: 'striped' });
});
