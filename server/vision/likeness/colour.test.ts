import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { Picture, WHOLE_PICTURE } from '../Picture.ts';
import { colourHistogram } from './colourHistogram.ts';
import { colourName } from './colourName.ts';
import { garmentColours } from './garmentColours.ts';
import { labDistance, labOf } from './lab.ts';
import { dot } from './vectors.ts';

const lab = (hex) => labOf(Buffer.from(hex, 'hex'));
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
