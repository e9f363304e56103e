import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { MAX_BUDGET, withinBudget } from '../../../core/budget.ts';
import { displayPrice } from '../../../core/money.ts';
import { priceBands } from './priceBands.ts';
import { RATES } from './testing/searchTerms.ts';

test('a price is in its band exactly when its shown price is within the budget', () => {
  const currency = fc.constantFrom(...Object.keys(RATES.perEuro));
  const amount = fc.oneof(
    fc.nat(50_000).map((cents) => cents / 100),
    fc.constantFrom(0, MAX_BUDGET),
  );
  fc.assert(
    fc.property(currency, currency, amount, amount, (shop, own, a, b) => {
      const budget = { min: Math.min(a, b), max: Math.max(a, b), currency: own };
      const [{ low, high }] = priceBands(budget, [shop], RATES);
      for (const minor of [low - 1, low, high, high + 1].filter((price) => price >= 0)) {
        const shown = displayPrice({ minor, currency: shop }, own, RATES);
        assert.equal(minor >= low && minor <= high, withinBudget(shown, budget));
      }
    }),
    { seed: 7, numRuns: 500 },
  );
});
