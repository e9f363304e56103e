import assert from 'node:assert/strict';
import { test } from 'node:test';
import { garmentMask } from '../detection/garmentMask.ts';
import { wornItems } from '../detection/wornItems.ts';
import { CLASSES } from '../detection/classes.ts';
import { WHOLE_PICTURE } from '../Picture.ts';
import { neighboursOf, paintOver } from './neighbours.ts';

const SIDE = 16;

function leggings({ hasBag }) {
  const cells = new Float32Array(SIDE * SIDE * CLASSES.length);
  for (let cell = 0; cell < SIDE * SIDE; cell++) {
    const isBag = hasBag && cell % SIDE >= SIDE / 2 && cell < (SIDE * SIDE) / 2;
    cells[cell * CLASSES.length + CLASSES.indexOf(isBag ? 'bag' : 'trousers')] = 1;
  }
  const segmentation = { region: WHOLE_PICTURE, width: SIDE, height: SIDE, cells, scene: 'worn' };
  return (category) =>
    neighboursOf(segmentation, wornItems(segmentation), {
      category,
      box: WHOLE_PICTURE,
      mask: garmentMask(segmentation, category, WHOLE_PICTURE),
    });
}

test('a bag is painted over in the colour of the garment behind it, and nothing else is', () => {
  const crop = { data: new Uint8Array(12).fill(200), dims: [1, 2, 2, 3] };
  paintOver(crop, WHOLE_PICTURE, leggings({ hasBag: true })('bottom').inFront, [Uint8Array.of(1, 2, 3)]);
  assert.deepEqual([...crop.data], [200, 200, 200, 1, 2, 3, ...Array(6).fill(200)]);
});

test('a garment in plain view, and the bag itself, are read as they are', () => {
  assert.deepEqual([leggings({ hasBag: false })('bottom'), leggings({ hasBag: true })('bag')], [{}, {}]);
});
