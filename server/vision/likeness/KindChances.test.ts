import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { ALL_KINDS, CATEGORY_OF_KIND, KINDS } from '../../../core/kinds.ts';
import { CATEGORIES } from '../../../core/taxonomy.ts';
import { KindChances } from './KindChances.ts';
import { rivalKinds } from './rivalKinds.ts';
import { dot } from './vectors.ts';

const seen = (odds) => new KindChances(CATEGORY_OF_KIND[Object.keys(odds)[0]], (kind) => odds[kind] ?? 1e-9);
const alike = (a, b) => dot(seen({ [a]: 1 }).toVector(), seen({ [b]: 1 }).toVector());

test('jeans are most like jeans, somewhat like leggings, and unlike a skirt', () => {
  assert.ok(alike('jeans', 'jeans') > 0.99);
  assert.ok(alike('jeans', 'leggings') > 0.5 && alike('jeans', 'leggings') < 0.9);
  assert.ok(alike('jeans', 'skirt') < 0.01);
});

test('a family that shares its chances beats a likelier kind that stands alone', () => {
  assert.equal(seen({ skirt: 4, jeans: 3.5, trousers: 2.5 }).likeliest(), 'jeans');
});

test('a feed settles the family, and the picture the kind within it', () => {
  assert.equal(seen({ shorts: 8, jeans: 2 }).given('trousers', 0.95).likeliest(), 'jeans');
});

test('a stated kind of another category is ignored', () => {
  assert.equal(seen({ skirt: 1 }).given('blazer', 0.95).likeliest(), 'skirt');
});

test('every category gives a unit vector, whatever is seen and stated', () => {
  const logits = fc.array(fc.integer({ min: -30, max: 30 }), { minLength: 12, maxLength: 12 });
  const isUnit = (category, values, stated) => {
    const chances = new KindChances(category, (kind) => Math.exp(values[KINDS[category].indexOf(kind)]));
    return Math.abs(Math.hypot(...chances.given(stated, 0.9).toVector()) - 1) < 1e-5;
  };
  fc.assert(
    fc.property(fc.constantFrom(...CATEGORIES), logits, fc.constantFrom(null, ...ALL_KINDS), isUnit),
    { seed: 7, numRuns: 300 },
  );
});

test('a top that looks as much like a jacket has a rival, and a plain one has none', () => {
  const cosines = (high) => ({ ...Object.fromEntries(ALL_KINDS.map((kind) => [kind, 0])), ...high });
  assert.deepEqual(rivalKinds('top', cosines({ hoodie: 0.09, cardigan: 0.08, jacket: 0.1 })), [
    'jacket',
    'cardigan',
  ]);
  assert.deepEqual(rivalKinds('top', cosines({ hoodie: 0.09, jacket: 0.06 })), []);
  assert.deepEqual(rivalKinds('shoes', cosines({ jacket: 0.1 })), []);
});
