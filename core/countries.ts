// Hermes has no Intl.DisplayNames.
import { countries, type TCountryCode } from 'countries-list';
import * as z from 'zod';

/** ISO 3166-1 alpha-2. */
export const COUNTRIES: readonly string[] = Object.keys(countries);

export const isCountry = (code: string): code is TCountryCode => Object.hasOwn(countries, code);

export const countrySchema = z
  .string()
  .refine((code): boolean => isCountry(code), 'Use an ISO 3166 country code, such as US or GB');

export const countryName = (code: string): string => (isCountry(code) ? countries[code].name : code);

/** ISO 4217 codes, the usual one first. */
export const currenciesOf = (code: string): readonly string[] =>
  isCountry(code) ? countries[code].currency : [];
