import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { convert, displayPrice, toMajor, toMinor, totalPrice } from './money.ts';

const rates = { date: '2027-01-04', perEuro: { EUR: 1, USD: 1.1, JPY: 170.25, KWD: 0.34 } };

test('minor units follow ISO 4217 and round half up', () => {
  const cases = [
    [19.99, 'USD', 1999],
    [1.005, 'USD', 101],
    [3500, 'JPY', 3500],
    [1.234, 'KWD', 1234],
    [10.5, 'HUF', 1050],
  ];
  for (const [major, currency, minor] of cases) assert.equal(toMinor(major, currency), minor);
  assert.throws(() => toMinor(1, 'BTC'), /ISO 4217/);
});

test('minor units survive the trip through JSON amounts', () => {
  const money = fc.record({
    minor: fc.integer({ min: 0, max: 1e12 }),
    currency: fc.constantFrom('USD', 'JPY', 'KWD'),
  });
  fc.assert(
    fc.property(money, (price) => toMinor(toMajor(price), price.currency) === price.minor),
    { seed: 1 },
  );
});

test('a conversion rounds as whole-number arithmetic does, exact halves included', () => {
  const tenThousandths = fc.integer({ min: 40, max: 160 }).map((steps) => 125 * steps);
  fc.assert(
    fc.property(fc.nat(1e7), tenThousandths, tenThousandths, (minor, from, to) => {
      const perEuro = { GBP: from / 1e4, USD: to / 1e4 };
      const exact = (2n * BigInt(minor * to) + BigInt(from)) / BigInt(2 * from);
      return convert({ minor, currency: 'GBP' }, 'USD', { ...rates, perEuro }).minor === Number(exact);
    }),
    { seed: 1, numRuns: 5000 },
  );
});

test('only a converted price is approximate, and without a rate there is no price', () => {
  const price = { minor: 2600, currency: 'EUR' };
  assert.deepEqual(displayPrice(price, 'USD', rates), { amount: 28.6, currency: 'USD', approximate: true });
  assert.deepEqual(displayPrice(price, 'JPY', rates), { amount: 4427, currency: 'JPY', approximate: true });
  assert.deepEqual(displayPrice(price, 'EUR', rates), { amount: 26, currency: 'EUR', approximate: false });
  assert.equal(displayPrice(price, 'SEK', rates), null);
});

test('a total is exact, and approximate if any part is', () => {
  const part = (amount, approximate) => ({ amount, currency: 'USD', approximate });
  assert.deepEqual(totalPrice([part(0.1, false), part(0.2, true)]), part(0.3, true));
  assert.equal(totalPrice([]), null);
});
