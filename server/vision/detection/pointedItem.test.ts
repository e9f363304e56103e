import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { garmentMask } from './garmentMask.ts';
import { deepestPoint, weightAt } from './Mask.ts';
import { itemAtPoint, itemInBox } from './pointedItem.ts';
import { sketch } from './testing/sketch.ts';

const legend = {
  o: { outerwear: 1 },
  t: { top: 1 },
  s: { shoes: 1 },
  b: { bag: 0.3, background: 0.7 },
};
const outfit = sketch(['otto....', 'otto...b', '........', 's..s....'], legend);
const named = (item) => item && [item.slot.classes[0], item.box];

test('a tap gives the whole of the piece under it', () => {
  assert.deepEqual(named(itemAtPoint(outfit, { x: 0.25, y: 0.2 })), [
    'top',
    { x: 0.125, y: 0, w: 0.25, h: 0.5 },
  ]);
  assert.deepEqual(named(itemAtPoint(outfit, { x: 0.05, y: 0.9 })), [
    'shoes',
    { x: 0, y: 0.75, w: 0.5, h: 0.25 },
  ]);
});

test('a tap needs less proof than a scan, and may miss a little', () => {
  assert.equal(named(itemAtPoint(outfit, { x: 0.86, y: 0.4 }))[0], 'bag');
  assert.equal(itemAtPoint(outfit, { x: 0.7, y: 0.8 }), undefined);
});

test('a rough box is mended, and a box on one shoe is kept', () => {
  const coat = { x: 0, y: 0, w: 0.5, h: 0.5 };
  assert.deepEqual(named(itemInBox(outfit, { ...coat, w: 0.56, h: 0.55 })), ['outerwear', coat]);
  const shoe = { x: 0, y: 0.7, w: 0.15, h: 0.3 };
  assert.deepEqual(named(itemInBox(outfit, shoe)), ['shoes', shoe]);
});

test('a loose box round a top is the top, though it holds much of the jacket', () => {
  const layers = sketch(['ooottooo', 'ooottooo'], legend);
  assert.equal(named(itemInBox(layers, { x: 0.28, y: 0, w: 0.44, h: 1 }))[0], 'top');
});

test('a small box on a top is not the top, since it may hold a necklace', () => {
  assert.equal(itemInBox(outfit, { x: 0.2, y: 0.05, w: 0.1, h: 0.1 }), undefined);
});

test('an item’s number lies on the item, whatever its shape', () => {
  const line = fc.string({ unit: fc.constantFrom('o', 't', '.'), minLength: 6, maxLength: 6 });
  const property = fc.property(fc.array(line, { maxLength: 5 }), (lines) => {
    const mask = garmentMask(sketch([...lines, 'otttto'], legend), 'outerwear', { x: 0, y: 0, w: 1, h: 1 });
    const { x, y } = deepestPoint(mask);
    assert.equal(weightAt(mask, x, y), 1);
  });
  fc.assert(property, { seed: 1 });
});
