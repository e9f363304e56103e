import type { Scan, ScanQuery } from '../../../core/api/scans.ts';
import { convertBudget, MAX_BUDGET, withMaximum, type Budget } from '../../../core/budget.ts';
import { NO_CHOICES, termsOf } from '../../../core/choices.ts';
import { loadShopper } from '../../accounts/loadShopper.ts';
import { currentRates } from '../../catalogue/rates/currentRates.ts';
import { Refusal } from '../../errors.ts';
import type { Services } from '../../services.ts';
import { toOriginal } from '../original.ts';
import { isScan, type ScanKey } from '../scanState.ts';
import { noSuchScan, SUMMARY_COLUMNS, toSummary } from '../scanSummary.ts';
import { unpackProbe } from '../storedProbes.ts';
import { shopLook, unshopped } from './shopLook.ts';

/** The band, changed by what the query gives. An end that is left out gives way to the one that is given. */
function budgetFor(band: Budget, { min, max }: Pick<ScanQuery, 'min' | 'max'>): Budget {
  if (min === undefined) return max === undefined ? band : withMaximum(band, max);
  return { ...band, min, max: max ?? (min < band.max ? band.max : MAX_BUDGET) };
}

/** Matches are searched for on every reading, so that they follow the catalogue and the shopper's dismissals. */
export async function readScan(
  services: Pick<Services, 'db' | 'publicUrl'>,
  key: ScanKey,
  query: ScanQuery,
): Promise<Scan> {
  const [row, saved, rates] = await Promise.all([
    services.db
      .selectFrom('scan')
      .select([...SUMMARY_COLUMNS, 'people', 'recipeVersion', 'probes', 'original'])
      .where(isScan(key))
      .executeTakeFirstOrThrow(noSuchScan),
    loadShopper(services, key.userId),
    currentRates(services.db),
  ]);
  const { items, recipeVersion: version, probes } = row;
  const choices = row.choices ?? NO_CHOICES;
  const { currency = saved.budget.currency } = query;
  const band = convertBudget(saved.budget, currency, rates);
  if (!band) throw new Refusal('bad_request', `currency: There is no exchange rate for ${currency}`);
  const terms = termsOf(choices, { ...saved, budget: band }, rates);
  const limit = query.total ?? (choices.total?.active ? terms.total : null);
  const budget = budgetFor(limit === null ? terms.budget : terms.band, query);
  const style = query.style ?? terms.style;

  const analysis = version && probes && { items, version, probes: probes.map((own) => own.map(unpackProbe)) };
  const original = row.original && toOriginal(row.original, { url: row.sourceUrl!, items }, currency, rates);
  const search = { shopper: { ...saved, budget, style }, rates, original, wishes: { ...choices, limit } };
  const shopped = analysis ? await shopLook(services, analysis, search) : unshopped(items, limit, currency);
  return { ...toSummary(row), budget, style, original, people: row.people, ...shopped };
}
