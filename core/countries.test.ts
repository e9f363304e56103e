import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countryOfLocale } from './countries.ts';

test("a locale's region is read, and none is guessed from its language", () => {
  const tags = [
    'en-GB',
    'zh-Hant-TW',
    'de-CH-u-ca-gregory',
    'en-US-u-rg-sezzzz',
    'fr',
    'es-419',
    'en-ZZ',
    '',
  ];
  assert.deepEqual(tags.map(countryOfLocale), ['GB', 'TW', 'CH', 'SE', null, null, null, null]);
});
