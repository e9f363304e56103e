import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { itemNames, scanNames } from './names.ts';

const item = (id, description, x, y) => ({ id, description, box: { x, y, w: 0.1, h: 0.1 } });
const scan = (id, name, nextPiece) => ({ id, name, nextPiece, createdAt: `2027-01-0${id}T00:00:00.000Z` });

test('items of one description are told apart by where they lie', () => {
  const jeans = item('c', 'Blue jeans', 0, 0);
  assert.deepEqual(itemNames([item('a', 'Black top', 0.6, 0.2), item('b', 'Black top', 0.1, 0.3), jeans]), {
    a: 'Black top (right)',
    b: 'Black top (left)',
    c: 'Blue jeans',
  });
  assert.equal(itemNames([item('a', 'Ring', 0.5, 0.9), item('b', 'Ring', 0.4, 0.1)]).a, 'Ring (lower)');
});

test('scans of one name get a further piece, or a number that a newer scan does not move', () => {
  const rows = [
    scan('4', 'Red dress'),
    scan('3', 'Red dress'),
    scan('2', 'Suit', 'red tie'),
    scan('1', 'Suit', 'hat'),
  ];
  assert.deepEqual(scanNames(rows), {
    1: 'Suit, hat',
    2: 'Suit, red tie',
    3: 'Red dress',
    4: 'Red dress (2)',
  });
});

test('no two names are alike', () => {
  const place = fc.constantFrom(0, 0.5, 0.9);
  const facts = fc.tuple(
    fc.constantFrom('Top', 'top', 'Hat'),
    place,
    place,
    fc.constantFrom('bag', 'belt', undefined),
  );
  const property = fc.property(fc.array(facts, { maxLength: 9 }), (all) => {
    const items = all.map(([name, x, y], at) => item(String(at), name, x, y));
    const scans = all.map(([name, , , next], at) => scan(String(at + 1), name, next));
    for (const names of [itemNames(items), scanNames(scans)])
      assert.equal(new Set(Object.values(names).map((name) => name.toLowerCase())).size, all.length);
  });
  fc.assert(property, { seed: 24 });
});
