import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { COLOURS } from '../../../core/colours.ts';
import { Picture, WHOLE_PICTURE } from '../Picture.ts';
import { colourHistogram } from './colourHistogram.ts';
import { Colouring } from './Colouring.ts';
import { garmentColours } from './garmentColours.ts';
import { labDistance, labOf } from './lab.ts';
import { withoutBehind } from './neighbours.ts';
import { coloursIn } from './shades.ts';
import { dot } from './vectors.ts';
import { whiteFor, whiteOf } from './whiteOf.ts';

const lab = (hex) => labOf(Buffer.from(hex, 'hex'));
const NO_OPINION = new Float32Array(768);
const colouring = (colours, stated, category = 'top') =>
  new Colouring({ colours, embedding: NO_OPINION }, category, stated);
const colourName = (...given) => colouring(...given).name;
const many = (count, hex) => Array(count).fill(lab(hex));
const alike = (a, b) => dot(colourHistogram(a.map(lab)), colourHistogram(b.map(lab)));

function painted(side, hexAt) {
  const pixels = Array.from({ length: side * side }, (_, i) => hexAt(i % side, Math.floor(i / side)));
  return new Picture(Buffer.from(pixels.join(''), 'hex'), side, side);
}

test('Lab agrees with the published values of white and the primaries', () => {
  const published = { ffffff: [100, 0, 0], ff0000: [53.24, 80.09, 67.2], '0000ff': [32.3, 79.19, -107.86] };
  for (const [hex, expected] of Object.entries(published))
    assert.ok(labDistance(lab(hex), expected) < 0.1, hex);
});

test('everyday cloth gets its everyday name', () => {
  const cloths = {
    '151515': 'black',
    f0f0ee: 'white',
    '808080': 'grey',
    '202a4a': 'navy',
    b01e28: 'red',
    '5c6030': 'olive',
  };
  for (const [hex, name] of Object.entries(cloths)) assert.equal(colourName([lab(hex)]), name);
});

test('a print is named by its commonest colour, or as multicoloured', () => {
  const print = (...hexes) => hexes.flatMap((hex) => Array(50).fill(lab(hex)));
  assert.equal(colourName(print('c0202c', 'c0202c', '309050', '2854b0', 'f8f8f8')), 'red');
  assert.equal(colourName(print('c0202c', 'f0d840', '309050', '2854b0', 'f8f8f8')), 'multicoloured');
});

test("a white shirt in dim lamplight is white, against the photo's own white", () => {
  const room = painted(64, (x, y) => (x < 32 ? 'b8a890' : y < 8 ? 'bcac94' : '504030'));
  const shirt = { region: { x: 0, y: 0, w: 0.5, h: 1 }, width: 1, height: 1, weights: Float32Array.of(1) };
  assert.equal(colourName(garmentColours(room, shirt)), 'beige');
  assert.equal(colourName(garmentColours(room, shirt, whiteFor(shirt, whiteOf(room)))), 'white');
});

test('white cloth under a blue sky is white, and pale denim is not', () => {
  assert.deepEqual([colourName([lab('c8ccdc')]), colourName([lab('a8c4e0')])], ['white', 'light blue']);
});

test('a bangle is gold where a coat is not', () => {
  const named = (category) => colourName([lab('c4a45c')], [], category);
  assert.deepEqual([named('jewellery'), named('outerwear')], ['gold', 'tan']);
});

test('cloth that fills the photo is not its own white', () => {
  const all = { region: WHOLE_PICTURE, width: 1, height: 1, weights: Float32Array.of(1) };
  for (const hex of ['808080', '000000'])
    assert.deepEqual(whiteFor(all, whiteOf(painted(8, () => hex))), [1, 1, 1]);
});

test("Claude's colour settles a doubt, in the name and in the pixels, and cannot make red blue", () => {
  const shaded = many(60, 'bcbcbe');
  assert.deepEqual([colourName(shaded), colourName(shaded, ['white'])], ['grey', 'white']);
  assert.equal(colourName(many(60, 'c0202c'), ['blue']), 'red');
  const blueness = (stated) => -colouring(many(60, 'a4acb8'), stated).asSeen()[0][2];
  assert.ok(blueness(['light blue']) > blueness([]) + 1);
});

test('a dyed print takes the new colour and keeps its stripes', () => {
  const dyed = colouring([...many(70, 'c0202c'), ...many(30, 'f8f8f8')]).dyed('green');
  assert.deepEqual([colourName(dyed), colourName(dyed.slice(70))], ['green', 'white']);
});

test('colours are read from everyday words', () => {
  assert.deepEqual(coloursIn('Navy blue and off-white'), ['navy', 'cream']);
  assert.deepEqual(coloursIn('dark gray'), ['charcoal']);
  assert.deepEqual(coloursIn('tangerine, textured'), []);
  for (const colour of COLOURS) assert.deepEqual(coloursIn(colour), [colour]);
});

test('a thin belt does not take the colour of the trousers, unless it shares it', () => {
  const trousers = many(600, '202a4a');
  const belt = (own) => withoutBehind([...many(600 - own, '202a4a'), ...many(own, 'f8f8f8')], trousers);
  assert.deepEqual([colourName(belt(220)), colourName(belt(60))], ['white', 'navy']);
});

test('a colour is nearer to its shaded self than to another hue', () => {
  assert.ok(alike(['c02030'], ['a01828']) > 0.9);
  assert.ok(alike(['c02030'], ['2040c0']) < 0.1);
  assert.ok(alike(['1c2444'], ['242c50']) > alike(['1c2444'], ['242424']) + 0.2);
});

test('black and white stripes are not grey', () => {
  const stripes = painted(64, (_, y) => (y % 2 ? '000000' : 'ffffff'));
  const colours = garmentColours(stripes, {
    region: WHOLE_PICTURE,
    width: 8,
    height: 8,
    weights: new Float32Array(64).fill(1),
  });
  const dark = colours.filter(([l]) => l < 1).length / colours.length;
  assert.ok(Math.abs(dark - 0.5) < 0.05);
  assert.ok(dot(colourHistogram(colours), colourHistogram([lab('808080')])) < 0.3);
});

test('only pixels under the mask are read', () => {
  const picture = painted(40, (x, y) => (x >= 30 && y >= 20 ? 'c0202c' : 'ffffff'));
  const mask = {
    region: { x: 0.5, y: 0.5, w: 0.5, h: 0.5 },
    width: 2,
    height: 1,
    weights: Float32Array.of(0.3, 1),
  };
  assert.deepEqual(new Set(garmentColours(picture, mask).map(String)), new Set([String(lab('c0202c'))]));
});

test('any colours give a histogram of unit length', () => {
  const colours = fc.array(fc.uint8Array({ minLength: 3, maxLength: 3 }).map(labOf), { minLength: 1 });
  const isUnit = (labs) => Math.abs(Math.hypot(...colourHistogram(labs)) - 1) < 1e-5;
  fc.assert(fc.property(colours, isUnit), { seed: 7 });
});
