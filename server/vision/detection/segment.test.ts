import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { CLASSES, SCENES } from './classes.ts';
import { CELLS_PER_PATCH } from './headGraph.ts';
import { glanceAt, gridFor, segmentOutfit } from './segment.ts';

const PHOTO = { width: 1600, height: 900 };
const contains = (box, x, y) => x >= box.x && x <= box.x + box.w && y >= box.y && y <= box.y + box.h;

/** The regions that are looked at, when the head sees people exactly in these boxes. */
async function looksAt(people, scene = 'worn') {
  const regions = [];
  const pass = async (region, { rows, cols }) => {
    regions.push(region);
    const [width, height] = [cols * CELLS_PER_PATCH, rows * CELLS_PER_PATCH];
    const cells = new Float32Array(width * height * CLASSES.length);
    for (let cell = 0; cell < width * height; cell++) {
      const x = region.x + (region.w * ((cell % width) + 0.5)) / width;
      const y = region.y + (region.h * (Math.floor(cell / width) + 0.5)) / height;
      const name = people.some((person) => contains(person, x, y)) ? 'dress' : 'background';
      cells[cell * CLASSES.length + CLASSES.indexOf(name)] = 1;
    }
    return {
      cells: { data: cells },
      layout: { data: new Float32Array() },
      arrangement: { data: Float32Array.of(0, 1, 0) },
      scene: { data: Float32Array.from(SCENES, (name) => Number(name === scene)) },
    };
  };
  await segmentOutfit(pass, PHOTO, await glanceAt(pass, PHOTO));
  return regions;
}

test('the close look frames the larger of two people, and not the other', async () => {
  const [, close] = await looksAt([
    { x: 0.1, y: 0.4, w: 0.08, h: 0.4 },
    { x: 0.6, y: 0.2, w: 0.12, h: 0.7 },
  ]);
  assert.ok(contains(close, 0.6, 0.2) && contains(close, 0.72, 0.9));
  assert.ok(close.w < 0.2);
});

test('feet that a glance sees apart from the body stay in the frame', async () => {
  const [, close] = await looksAt([
    { x: 0.4, y: 0.1, w: 0.1, h: 0.55 },
    { x: 0.42, y: 0.85, w: 0.06, h: 0.1 },
  ]);
  assert.ok(contains(close, 0.45, 0.95));
});

test('one glance is enough for an unworn item or an empty scene', async () => {
  assert.equal((await looksAt([{ x: 0.2, y: 0.2, w: 0.5, h: 0.5 }], 'unworn')).length, 1);
  assert.equal((await looksAt([], 'empty')).length, 1);
});

test('a photo of any shape costs about the same number of patches', () => {
  const side = fc.integer({ min: 1, max: 1600 });
  const property = fc.property(side, side, (width, height) => {
    const { rows, cols } = gridFor(width / height, 400);
    assert.ok(rows >= 4 && cols >= 4 && Math.abs(rows * cols - 400) <= 50);
  });
  fc.assert(property, { seed: 1 });
});
