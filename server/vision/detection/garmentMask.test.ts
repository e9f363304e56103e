import assert from 'node:assert/strict';
import { test } from 'node:test';
import { garmentMask, locateGarment } from './garmentMask.ts';
import { totalWeight } from './Mask.ts';
import { sketch } from './testing/sketch.ts';

const legend = { t: { top: 1 }, o: { outerwear: 1 }, j: { trousers: 1 } };
const UPPER_HALF = { x: 0, y: 0, w: 1, h: 0.5 };

test('a product is told from the rest of what its model wears', () => {
  assert.deepEqual(locateGarment(sketch(['tt', 'jj'], legend), 'top'), UPPER_HALF);
});

test('a jacket that the head mostly takes for a top is found whole', () => {
  assert.deepEqual(locateGarment(sketch(['ottt', 'jjjj'], legend), 'outerwear'), UPPER_HALF);
});

test('inside its box, a sliver of shirt is not confused with the coat around it', () => {
  const mask = garmentMask(sketch(['oootoooo', 'jjjjjjjj'], legend), 'top', UPPER_HALF);
  assert.equal(totalWeight(mask), mask.weights.length / 16);
});

test('an unworn item is whatever clothing there is', () => {
  assert.deepEqual(locateGarment(sketch(['tj', '..'], legend, 'unworn'), 'dress'), UPPER_HALF);
});

test('where the head sees nothing, the whole box counts', () => {
  const mask = garmentMask(sketch(['..', 'jj'], legend), 'bag', UPPER_HALF);
  assert.deepEqual([mask.region, [...mask.weights]], [UPPER_HALF, [1]]);
});
