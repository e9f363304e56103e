import assert from 'node:assert/strict';
import { test } from 'node:test';
import { corrected } from './corrected.ts';

const blazer = {
  category: 'outerwear',
  kind: 'blazer',
  colour: 'navy',
  description: 'Navy cropped blazer',
  box: { x: 0, y: 0, w: 1, h: 1 },
  statedBy: { kind: 'claude', colour: 'claude', box: 'claude' },
};

test('corrections add up, and rename the item', () => {
  assert.deepEqual(corrected(corrected(blazer, { colour: 'light blue' }), { kind: 'shirt' }), {
    category: 'top',
    kind: 'shirt',
    colour: 'light blue',
    description: 'Light blue shirt',
    box: blazer.box,
    statedBy: { kind: 'shopper', colour: 'shopper', box: 'claude' },
  });
});

test('a new box keeps the words', () => {
  const box = { x: 0.1, y: 0.1, w: 0.5, h: 0.5 };
  const statedBy = { ...blazer.statedBy, box: 'shopper' };
  assert.deepEqual(corrected(blazer, { box }), { ...blazer, box, statedBy });
});
