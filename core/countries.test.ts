import assert from 'node:assert/strict';
import { test } from 'node:test';
import { currenciesOf } from './countries.ts';

test("a country's usual currency comes first, and what is no country has none", () => {
  const usual = ['GB', 'FR', 'US', 'CH', 'CL', 'MX', 'UN', 'constructor'].map(
    (code) => currenciesOf(code)[0],
  );
  assert.deepEqual(usual, ['GBP', 'EUR', 'USD', 'CHF', 'CLP', 'MXN', undefined, undefined]);
});
