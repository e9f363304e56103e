import type { Scan, ScanQuery } from '../../core/api/scans.ts';
import { loadShopper } from '../accounts/loadShopper.ts';
import { currentRates } from '../catalogue/rates/currentRates.ts';
import type { Services } from '../services.ts';
import { budgetFor } from './budgetFor.ts';
import { matchItems, toItem } from './matchItems.ts';
import { isScan, type ScanKey } from './scanState.ts';
import { noSuchScan, SUMMARY_COLUMNS, toSummary } from './scanSummary.ts';
import { unpackProbe } from './storedProbes.ts';

/** Matches are searched for on every reading, so that price, stock and dismissals are never stale. */
export async function readScan(
  services: Pick<Services, 'db' | 'searchIndex' | 'publicUrl'>,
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
