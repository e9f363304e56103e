import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { findSamePiece, isSamePiece } from './boxes.ts';

const jacket = { category: 'outerwear', kind: 'jacket', box: { x: 0.3, y: 0.2, w: 0.4, h: 0.35 } };
const top = { category: 'top', kind: 'blouse', box: { x: 0.38, y: 0.22, w: 0.24, h: 0.3 } };

test('a box drawn loosely round a piece is that piece', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const margin = between(0, 0.45);
  fc.assert(
    fc.property(between(0.02, 0.5), between(0.02, 0.5), margin, margin, margin, margin, (w, h, ...m) => {
      const known = { ...top, box: { x: 0.25, y: 0.25, w, h } };
      const box = {
        x: 0.25 - m[0] * w,
        y: 0.25 - m[1] * h,
        w: w * (1 + m[0] + m[2]),
        h: h * (1 + m[1] + m[3]),
      };
      return isSamePiece({ category: 'top', kind: 'shirt', box }, known);
    }),
    { seed: 1 },
  );
});

test('a top under a jacket is not the jacket, and is found even where their boxes are alike', () => {
  assert.equal(findSamePiece(top, [jacket]), undefined);
  assert.equal(findSamePiece({ ...top, box: jacket.box }, [jacket, top]), top);
});

test('a piece that was given another kind is still known by its box', () => {
  assert.equal(findSamePiece({ ...top, box: jacket.box }, [jacket]), jacket);
});

test('a box on a hat is not the sunglasses inside it', () => {
  const sunglasses = { category: 'accessory', kind: 'sunglasses', box: { x: 0.45, y: 0.1, w: 0.1, h: 0.04 } };
  const hat = { category: 'accessory', kind: 'hat', box: { x: 0.42, y: 0.04, w: 0.16, h: 0.1 } };
  assert.equal(isSamePiece(hat, sunglasses), false);
});
