import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { convertBudget, roundBudgetIn, widenTo, withinBudget, withMaximum } from './budget.ts';
import { displayPrice } from './money.ts';

const band = (min, max, currency = 'USD') => ({ min, max, currency });
const dollars = (amount) => ({ amount, currency: 'USD', approximate: false });
const at = (USD) => ({ date: '2027-01-04', perEuro: { EUR: 1, USD } });

test('both ends are included, in the shown currency only', () => {
  assert.deepEqual(
    [9.99, 10, 30, 30.01].map((n) => withinBudget(dollars(n), band(10, 30))),
    [false, true, true, false],
  );
  assert.equal(withinBudget(dollars(20), band(10, 30, 'EUR')), false);
});

test('a €26 product fits $30 at 1.10 and not at 1.20', () => {
  const fits = (rate) =>
    withinBudget(displayPrice({ minor: 2600, currency: 'EUR' }, 'USD', at(rate)), band(0, 30));
  assert.deepEqual([fits(1.1), fits(1.2)], [true, false]);
});

test('a maximum dragged below the minimum opens the band downwards', () => {
  assert.deepEqual(withMaximum(band(50, 200), 30), band(0, 30));
  assert.deepEqual(withMaximum(band(50, 200), 80), band(50, 80));
});

test('a widened band takes in the price and all that it held before', () => {
  const amount = fc.integer({ min: 0, max: 1e6 }).map((cents) => cents / 100);
  const holds = fc.property(amount, amount, amount, (min, width, price) => {
    const wider = widenTo(band(min, min + width), dollars(price));
    return [price, min, min + width].every((n) => withinBudget(dollars(n), wider));
  });
  fc.assert(holds, { seed: 2 });
});

test('a new currency converts the band, if it has a rate', () => {
  assert.deepEqual(convertBudget(band(11, 110), 'EUR', at(1.1)), band(10, 100, 'EUR'));
  assert.equal(convertBudget(band(11, 110), 'SEK', at(1.1)), null);
});

test('a change of currency gives round amounts and a maximum above 0, and no change leaves them', () => {
  const rates = { date: '2027-01-04', perEuro: { EUR: 1, USD: 1.1, JPY: 173 } };
  assert.deepEqual(roundBudgetIn(band(19.99, 100), 'JPY', rates), band(3100, 16_000, 'JPY'));
  assert.deepEqual(roundBudgetIn(band(0, 0.5, 'JPY'), 'USD', rates), band(0, 1));
  assert.deepEqual(roundBudgetIn(band(19.99, 125), 'USD', rates), band(19.99, 125));
  assert.equal(roundBudgetIn(band(0, 100), 'SEK', rates), null);
});
