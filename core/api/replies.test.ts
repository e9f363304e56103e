import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as z from 'zod';
import { correctionSchema } from './pointing.ts';
import { scanSchema } from './scans.ts';

const id = '3f0e6a52-6a0b-4c55-9d0e-1f6f5f0c2a11';
const NEW = 'from_a_newer_server';
const price = { amount: 20, currency: 'USD', approximate: false };
const match = {
  ...{
    id,
    styleId: id,
    sku: 'a',
    title: 'Top',
    retailer: 'Shop',
    price: 20,
    currency: 'USD',
    imageUrl: '',
    productUrl: '',
  },
  ...{ category: 'top', displayPrice: price, tier: 'mid', score: 1, similarity: 1, preference: 1 },
  ...{ size: { fit: NEW, label: null }, cut: { pattern: NEW }, difference: NEW },
};
const item = {
  ...{
    id,
    index: 0,
    category: 'top',
    colour: 'red',
    description: 'Red top',
    box: { x: 0, y: 0, w: 1, h: 1 },
  },
  ...{
    kind: NEW,
    cut: { length: NEW },
    matches: [match],
    nearestPrice: null,
    emptiedBy: ['size', NEW],
    moreShops: NEW,
  },
};
const look = {
  ...{ total: 0, currency: 'USD', approximate: false, limit: null, picks: [] },
  leftOut: [{ itemId: id, reason: NEW, leastLimit: null }],
  lost: [{ itemId: id, productId: id, title: 'Top', reason: NEW }],
};
const scan = {
  ...{
    id,
    status: 'done',
    errorCode: null,
    sourceType: NEW,
    sourceUrl: null,
    createdAt: '2027-01-04T00:00:00Z',
  },
  ...{
    photo: { width: 1, height: 1 },
    itemCount: 1,
    revision: 1,
    budget: { min: 0, max: 1, currency: 'USD' },
  },
  ...{ style: 'bargain', items: [item], look, aNewField: true },
};

test("a newer server's values leave a scan readable, and claim nothing", () => {
  const read = scanSchema.parse(scan);
  assert.ok(!JSON.stringify(read).includes(NEW));
  assert.partialDeepStrictEqual(read, {
    items: [{ emptiedBy: ['size', 'other'], matches: [{ size: { fit: 'unknown' } }] }],
    look: { leftOut: [{ reason: 'no_match' }], lost: [{ reason: 'other' }] },
  });
});

test('the server neither takes nor sends a value that it does not know', () => {
  assert.ok(!correctionSchema.safeParse({ kind: NEW }).success);
  assert.ok(!z.safeEncode(scanSchema, scan).success);
});
