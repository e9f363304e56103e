import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sketch } from './testing/sketch.ts';
import { wornItems } from './wornItems.ts';

const boxes = (lines, legend) =>
  Object.fromEntries(wornItems(sketch(lines, legend)).map(({ slot, box }) => [slot.classes[0], box]));

test('a pair of shoes is one item', () => {
  assert.deepEqual(boxes(['......', 'ss..ss'], { s: { shoes: 1 } }), {
    shoes: { x: 0, y: 0.5, w: 1, h: 0.5 },
  });
});

test('a speck far from a garment does not stretch its box', () => {
  const lines = ['tttt....', 'tttt....', 'tttt....', 'tttt...t'];
  assert.deepEqual(boxes(lines, { t: { top: 1 } }), { top: { x: 0, y: 0, w: 0.5, h: 1 } });
});

test('a faint strap belongs to its bag, but a faint patch alone is no item', () => {
  const legend = { b: { bag: 1 }, '|': { bag: 0.4, background: 0.6 } };
  assert.deepEqual(boxes(['|.', 'bb'], legend), { bag: { x: 0, y: 0, w: 1, h: 1 } });
  assert.deepEqual(boxes(['|.', '||'], legend), {});
});

test('a doubtful dress becomes separates, not nothing and not both', () => {
  const legend = { u: { top: 0.55, dress: 0.45 }, l: { skirt: 0.55, dress: 0.45 } };
  assert.deepEqual(Object.keys(boxes(['u', 'l'], legend)), ['top', 'trousers']);
});

test('a likely dress or jacket is boxed, though the head is not sure of it', () => {
  assert.deepEqual(Object.keys(boxes(['d', 'd'], { d: { dress: 0.6, top: 0.4 } })), ['dress']);
  assert.deepEqual(Object.keys(boxes(['o', 'o'], { o: { outerwear: 0.6, top: 0.4 } })), ['outerwear']);
});

test('a garment that is part jacket and part shirt is one item, not none', () => {
  const legend = {
    o: { outerwear: 0.75, top: 0.25 },
    t: { outerwear: 0.25, top: 0.75 },
    '?': { outerwear: 0.4, top: 0.6 },
  };
  assert.deepEqual(boxes(['?oo????t'], legend), { top: { x: 0, y: 0, w: 1, h: 1 } });
});

test('a shirt under an open coat is an item of its own', () => {
  const found = boxes(['otto', 'otto'], { o: { outerwear: 1 }, t: { top: 1 } });
  assert.deepEqual(found, { outerwear: { x: 0, y: 0, w: 1, h: 1 }, top: { x: 0.25, y: 0, w: 0.5, h: 1 } });
});

test('bracelets on two wrists are not one box across the body', () => {
  assert.deepEqual(boxes(['b..b', '...b'], { b: { trinket: 1 } }), {
    trinket: { x: 0.75, y: 0, w: 0.25, h: 1 },
  });
});

test('a small item needs more proof than a garment', () => {
  const doubtful = (name) => Object.keys(boxes(['xx'], { x: { [name]: 0.75, background: 0.25 } }));
  assert.deepEqual([doubtful('top'), doubtful('glasses')], [['top'], []]);
  assert.deepEqual(boxes(['bb'], { b: { bag: 1 } }), {});
});

test('a faint trace where shoes would be is bare feet', () => {
  assert.deepEqual(boxes(['ssss'], { s: { shoes: 0.73, background: 0.27 } }), {});
});
