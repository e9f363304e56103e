import type { ScanQuery } from '../../core/api/scans.ts';
import { convertBudget, MAX_BUDGET, withMaximum, type Budget } from '../../core/budget.ts';
import type { Rates } from '../../core/money.ts';
import { Refusal } from '../errors.ts';

/** The saved band, changed by what the query gives. An end that is left out gives way to the one that is given. */
export function budgetFor(
  saved: Budget,
  { min, max, currency = saved.currency }: Pick<ScanQuery, 'min' | 'max' | 'currency'>,
  rates: Rates,
): Budget {
  const band = convertBudget(saved, currency, rates);
  if (!band) throw new Refusal('bad_request', `currency: There is no exchange rate for ${currency}`);
  if (min === undefined) return max === undefined ? band : withMaximum(band, max);
  return { min, max: max ?? (min < band.max ? band.max : MAX_BUDGET), currency };
}
