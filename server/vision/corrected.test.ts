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
    cut: {},
    description: 'Light blue shirt',
    box: blazer.box,
    statedBy: { kind: 'shopper', colour: 'shopper', box: 'claude' },
  });
});

test('a new box keeps the words', () => {
  const box = { x: 0.1, y: 0.1, w: 0.5, h: 0.5 };
  const statedBy = { ...blazer.statedBy, box: 'shopper' };
  assert.deepEqual(corrected(blazer, { box }), { ...blazer, cut: {}, box, statedBy });
});

const dress = { ...blazer, category: 'dress', kind: 'dress', cut: { length: 'mini', pattern: 'plain' } };

test('another cut changes that aspect alone, and the name says what is sure', () => {
  assert.partialDeepStrictEqual(corrected(dress, { length: 'maxi', sleeves: 'none' }), {
    cut: { length: 'maxi', sleeves: 'none', pattern: 'plain' },
    description: 'Navy sleeveless maxi dress',
    statedBy: { kind: 'claude', length: 'shopper', sleeves: 'shopper' },
  });
});

test('a kind drops what it cannot have, and its name does not contradict its sleeves', () => {
  const top = corrected(corrected(dress, { length: 'maxi' }), { kind: 'tank top', sleeves: 'long' });
  assert.deepEqual([top.cut, top.statedBy.length], [{ sleeves: 'long', pattern: 'plain' }, undefined]);
  assert.equal(top.description, 'Navy long-sleeved top');
  assert.equal(corrected(top, { sleeves: 'none', pattern: 'striped' }).description, 'Navy striped tank top');
});
