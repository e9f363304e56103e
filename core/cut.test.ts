import assert from 'node:assert/strict';
import { test } from 'node:test';
import { differencesOf } from './cut.ts';

test('differences come in the order in which a shopper notices them', () => {
  const long = { length: 'maxi', sleeves: 'long', pattern: 'striped' };
  const short = { length: 'mini', sleeves: 'none', pattern: 'plain' };
  assert.deepEqual(differencesOf(long, short), ['shorter', 'sleeveless', 'plain']);
  assert.deepEqual(differencesOf(short, { ...long, length: 'midi' }), [
    'longer',
    'long_sleeves',
    'patterned',
  ]);
});

test('values that are unknown, or easily taken for each other, are no difference', () => {
  const maxi = { length: 'maxi', sleeves: 'long', pattern: 'striped' };
  const midi = { length: 'midi', pattern: 'print' };
  assert.deepEqual([differencesOf(maxi, midi), differencesOf(midi, maxi)], [[], []]);
});
