import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { isCurrency, minorDigits } from '../../../core/money.ts';
import { priceAt, readPricing } from './pricing.ts';
import { readPrice } from './readPrice.ts';
import { Skip } from './Skip.ts';
import { tierOf } from './tierOf.ts';

const SEEDED = { seed: 6, numRuns: 2000 };

for (const [text, minor, currency, fallback] of [
  ['89,99 EUR', 8999, 'EUR'],
  ['1.355,90 EUR', 135590, 'EUR'],
  ['1,299.00 USD', 129900, 'USD'],
  ['1 299,00 SEK', 129900, 'SEK'],
  ['1,299 USD', 129900, 'USD'],
  ['$1,450', 145000, 'USD', 'USD'],
  ['£1,450', 145000, 'GBP'],
  ['3,500 JPY', 3500, 'JPY'],
  ['£12', 1200, 'GBP'],
  ['£12', 1200, 'GBP', 'USD'],
  ['1099.00 JPY', 1099, 'JPY'],
  ['12.500 KWD', 12500, 'KWD'],
  ['CHF 1’299.–', 129900, 'CHF'],
  ['₹1,29,999', 12999900, 'INR'],
  ['usd52.0000', 5200, 'USD'],
  ['$52 CAD', 5200, 'CAD'],
  ['$52', 5200, 'AUD', 'AUD'],
  ['299,- kr', 29900, 'NOK', 'NOK'],
  ['19.989999999', 1999, 'EUR', 'EUR'],
]) {
  test(`${text} is ${minor} minor units of ${currency}`, () => {
    assert.deepEqual(readPrice(text, fallback), { minor, currency });
  });
}

for (const [text, reason, fallback, stated] of [
  ['0.00 USD', /zero/],
  ['19.990 USD', /two ways/],
  ['1,299 EUR', /two ways/],
  ['1.299 EUR', /two ways/],
  ['1,299 KWD', /two ways/],
  ['12.00', /--currency/],
  ['$12', /--currency/],
  ['$12', /--currency/, 'EUR'],
  ['£12', /two currencies/, undefined, 'EUR'],
  ['-5.00 USD', /cannot be read/],
  ['10.00 - 20.00 USD', /cannot be read/],
  ['from 10.00 USD', /cannot be read/],
  ['12 50 USD', /cannot be read/],
  ['1,299,00 USD', /cannot be read/],
  ['0.0001 USD', /cannot be read/],
]) {
  test(`${text} is refused: ${reason}`, () => assert.match(readPrice(text, fallback, stated).reason, reason));
}

test('any amount, as any of these countries writes it, is read exactly', () => {
  const locales = ['en-US', 'de-DE', 'fr-FR', 'sv-SE', 'de-CH', 'en-IN', 'pt-BR', 'nl-NL', 'ja-JP'];
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 999_999_999 }),
      fc.constantFrom('USD', 'EUR', 'GBP', 'SEK', 'JPY', 'KRW'),
      fc.constantFrom(...locales),
      fc.boolean(),
      (minor, currency, locale, useGrouping) => {
        const options = { style: 'currency', currency, currencyDisplay: 'code', useGrouping };
        const text = (minor / 10 ** minorDigits(currency)).toLocaleString(locale, options);
        assert.deepEqual(readPrice(text), { minor, currency });
      },
    ),
    SEEDED,
  );
});

test('one mark before three digits is never guessed in euros', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1000, max: 999_999 }),
      fc.constantFrom('en-US', 'de-DE'),
      (amount, locale) => {
        assert.match(readPrice(`${amount.toLocaleString(locale)} EUR`).reason, /two ways/);
      },
    ),
    SEEDED,
  );
});

test('any text gives a reason, or a positive whole amount in a real currency', () => {
  const pieces = fc.constantFrom(...'0123456789.,- $£', 'USD', 'kr', 'e', '٣', '\0');
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: pieces }), fc.string({ unit: 'binary' })), (text) => {
      const price = readPrice(text, 'USD');
      if (price instanceof Skip) return price.reason !== '';
      return Number.isSafeInteger(price.minor) && price.minor > 0 && isCurrency(price.currency);
    }),
    SEEDED,
  );
});

const onSale = (saleDates, salePrice = '20.00') => readPricing({ price: '30.00 USD', salePrice, saleDates });
const at = (pricing, time) => priceAt(pricing, Date.parse(time)).price;

test('a sale holds only between its dates, in their zone', () => {
  const pricing = onSale('2027-02-01T09:00-0800 / 2027-02-03T18:00+01:00');
  const times = ['2027-02-01T16:59Z', '2027-02-01T17:00Z', '2027-02-03T16:59Z', '2027-02-03T17:00Z'];
  assert.deepEqual(
    times.map((time) => at(pricing, time)),
    [3000, 2000, 2000, 3000],
  );
});

test('a day without a time counts in full, and a sale without dates is on', () => {
  assert.equal(at(onSale('2027-02-01/2027-02-03'), '2027-02-03T23:59Z'), 2000);
  assert.equal(at(onSale('2027-02-01/2027-02-03'), '2027-02-04T00:00Z'), 3000);
  assert.equal(at(onSale(undefined), '2027-02-04T00:00Z'), 2000);
});

test('a sale price of zero, or above the price, is no sale', () => {
  for (const sale of ['0.00 USD', '35.00']) assert.equal(onSale(undefined, sale).salePrice, null);
});

test('a sale that cannot be read skips the row rather than show a wrong price', () => {
  for (const dates of ['01/02/2027', '2027-02-30/2027-03-05', '2027-03-05/2027-02-01']) {
    assert.match(onSale(dates).reason, /sale dates/);
  }
  assert.match(onSale(undefined, '20.00 EUR').reason, /two currencies/);
});

test('tiers follow the category and the price in dollars', () => {
  const tier = (category, minor, currency = 'USD') => tierOf(category, { minor, currency });
  assert.deepEqual(
    [3499, 3500, 11999, 12000].map((minor) => tier('top', minor)),
    ['budget', 'mid', 'mid', 'designer'],
  );
  assert.equal(tier('outerwear', 12000), 'mid');
  assert.equal(tier('top', 3500, 'JPY'), 'budget');
});
