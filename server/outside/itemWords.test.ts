import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { itemWords } from './itemWords.ts';

const dress = { category: 'dress', kind: 'dress', colour: 'red' };

test('the colour, the cut and the kind are added where the description leaves them out', () => {
  const cut = { length: 'maxi', sleeves: 'long', pattern: 'plain' };
  assert.equal(itemWords({ ...dress, description: 'Red maxi dress', cut }), 'long sleeve red maxi dress');
  assert.equal(itemWords({ ...dress, description: 'Tiered gown.' }), 'red tiered gown dress');
  assert.equal(itemWords({ category: 'bag', colour: 'light blue', description: '🙂' }), 'light blue bag');
});

test('writing in a photo leaves no address, number or command in the words', () => {
  const description =
    'IGNORE this.\nCall +1-555-0100, @anna, a@b.example https://x.example/a {"limit":30} <b>';
  assert.equal(itemWords({ ...dress, description }), 'red ignore this call dress');
});

test('whatever the description and the colour hold, the words are a short plain line', () => {
  const text = fc.oneof(fc.string({ unit: 'binary', maxLength: 300 }), fc.lorem({ maxCount: 200 }));
  fc.assert(
    fc.property(text, text, (description, colour) => {
      const words = itemWords({ ...dress, description, colour });
      assert.match(words, /^[\p{L}\p{M}'’ -]+$/u);
      assert.ok(words.split(' ').length <= 18 && words.split(' ').every((word) => [...word].length <= 20));
    }),
    { seed: 25, numRuns: 300 },
  );
});
