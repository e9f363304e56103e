import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { previewScan } from './preview.ts';
import { rank, scoreOf } from './ranking.ts';
import { STYLES, TIERS } from './taxonomy.ts';

const dollars = (amount) => ({ amount, currency: 'USD', approximate: false });
const upTo = (max, min = 0) => ({ min, max, currency: 'USD' });
const TERMS = {
  currency: 'USD',
  style: 'bargain',
  rates: null,
  isWanted: () => true,
  picks: [],
  skips: [],
  picked: {},
};

function card(id, price, fields = {}) {
  const match = {
    id,
    styleId: id,
    price,
    currency: 'USD',
    tier: 'mid',
    similarity: 0.8,
    preference: 0.5,
    ...fields,
  };
  return { ...match, displayPrice: dollars(price), score: scoreOf(match, 'bargain') };
}
const shirt = (matches, fields = {}) => ({
  id: 'shirt',
  category: 'top',
  matches,
  nearestPrice: null,
  ...fields,
});
const idsOf = ({ items }) => items[0].matches.map(({ id }) => id);

test('under any budget and style it lists the best of the held cards that fit', () => {
  const facts = fc.record({
    price: fc.integer({ min: 1, max: 99 }),
    tier: fc.constantFrom(...TIERS),
    similarity: fc.nat(100).map((n) => n / 100),
  });
  const property = fc.property(
    fc.array(facts, { maxLength: 50 }),
    fc.nat(50),
    fc.nat(60),
    fc.constantFrom(...STYLES),
    (all, min, width, style) => {
      const cards = all.map((fields, at) => card(String(at), fields.price, fields));
      const reply = { items: [shirt(cards.slice(0, 20), { options: cards.slice(15) })] };
      const [item] = previewScan(reply, { ...TERMS, style })(upTo(min + width, min)).items;
      const expected = rank(
        cards.filter(({ price }) => price >= min && price <= min + width),
        style,
      );
      const summary = ({ id, score }) => [id, score];
      assert.deepEqual(item.matches.map(summary), expected.map(summary));
      assert.equal(item.nearestPrice !== null, expected.length === 0 && cards.length > 0);
    },
  );
  fc.assert(property, { seed: 7 });
});

test('colourways share one card, in the closest colour within the budget', () => {
  const [navy, red] = [card('navy', 90, { similarity: 0.9 }), card('red', 20, { styleId: 'navy' })];
  const previewAt = previewScan({ items: [shirt([red], { options: [navy] })] }, TERMS);
  assert.deepEqual([idsOf(previewAt(upTo(100))), idsOf(previewAt(upTo(50)))], [['navy'], ['red']]);
});

test("an original's savings follow the rates, and what is no longer cheaper leaves", () => {
  const original = { itemId: 'shirt', price: 50, currency: 'EUR', displayPrice: dollars(60) };
  const reply = { items: [shirt([card('a', 30), card('b', 58)])], original };
  const savingsAt = (USD) =>
    previewScan(reply, { ...TERMS, rates: { date: '', perEuro: { EUR: 1, USD } } })(
      upTo(500),
    ).items[0].matches.map(({ saving }) => saving.amount);
  assert.deepEqual([savingsAt(1.2), savingsAt(1.1)], [[30, 2], [25]]);
});

test("a pick stands at any price, by the reply's card before the phone's, unless the reply calls it lost", () => {
  const pick = { itemId: 'shirt', productId: 'dear', title: 'Dear' };
  const terms = { ...TERMS, picks: [pick], picked: { shirt: card('dear', 300) } };
  const lookWith = (fields) =>
    previewScan({ items: [shirt([card('a', 30)], fields)] }, terms)(upTo(50)).lookAt(null);
  assert.deepEqual([lookWith({}).total, lookWith({ pick: card('dear', 280) }).total], [300, 280]);
  assert.partialDeepStrictEqual(lookWith({ lost: pick }), { total: 30, lost: [pick] });
});
