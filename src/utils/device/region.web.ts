/// <reference lib="dom" />
import { isCountry } from '../../../core/countries';
import type { PhoneCountry } from './types';

/** A browser has only languages. Where they name no region, the library's own web version would say "US". */
export const phoneCountry: PhoneCountry = () =>
  navigator.languages.map((tag) => new Intl.Locale(tag).region ?? '').find(isCountry) ?? null;
