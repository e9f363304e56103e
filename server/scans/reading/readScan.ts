import type { Scan, ScanQuery } from '../../../core/api/scans.ts';
import { convertBudget, MAX_BUDGET, withMaximum, type Budget } from '../../../core/budget.ts';
import type { Rates } from '../../../core/money.ts';
import { loadShopper } from '../../accounts/loadShopper.ts';
import { currentRates } from '../../catalogue/rates/currentRates.ts';
import { Refusal } from '../../errors.ts';
import type { Services } from '../../services.ts';
import { matchItems, toItem } from './matchItems.ts';
import { isScan, type ScanKey } from '../scanState.ts';
import { noSuchScan, SUMMARY_COLUMNS, toSummary } from '../scanSummary.ts';
import { unpackProbe } from '../storedProbes.ts';

/** The saved band, changed by what the query gives. An end that is left out gives way to the one that is given. */
function budgetFor(
  saved: Budget,
  { min, max, currency = saved.currency }: Pick<ScanQuery, 'min' | 'max' | 'currency'>,
  rates: Rates,
): Budget {
  const band = convertBudget(saved, currency, rates);
  if (!band) throw new Refusal('bad_request', `currency: There is no exchange rate for ${currency}`);
  if (min === undefined) return max === undefined ? band : withMaximum(band, max);
  return { min, max: max ?? (min < band.max ? band.max : MAX_BUDGET), currency };
}

/** Matches are searched for on every reading, so that price, stock and dismissals are never stale. */
export async function readScan(
  services: Pick<Services, 'db' | 'publicUrl'>,
  key: ScanKey,
  query: ScanQuery,
): Promise<Scan> {
  const [row, saved, rates] = await Promise.all([
    services.db
      .selectFrom('scan')
      .select([...SUMMARY_COLUMNS, 'items', 'recipeVersion', 'probes'])
      .where(isScan(key))
      .executeTakeFirstOrThrow(noSuchScan),
    loadShopper(services, key.userId),
    currentRates(services.db),
  ]);
  const { items, recipeVersion: version, probes } = row;
  const shopper = {
    ...saved,
    budget: budgetFor(saved.budget, query, rates),
    style: query.style ?? saved.style,
  };
  const analysis = version && probes && { items, version, probes: probes.map((own) => own.map(unpackProbe)) };
  return {
    ...toSummary(row),
    budget: shopper.budget,
    style: shopper.style,
    items: analysis
      ? await matchItems(services, analysis, shopper, rates)
      : items.map((item, index) => toItem(item, index)),
  };
}
