import type { Rates } from '../../../core/money.ts';
import type { Db } from '../../db/tables.ts';
import snapshot from './snapshot.json' with { type: 'json' };

/** From the npm package `@fawazahmed0/currency-api` (CC0), less what is not an ISO 4217 currency. */
export const BUNDLED_RATES: Rates = snapshot;

/** The last good table, or the bundled one while that is newer. No currency is ever missing from it. */
export async function currentRates(db: Db): Promise<Rates> {
  const stored = await db.selectFrom('exchangeRates').select(['date', 'perEuro']).executeTakeFirst();
  if (!stored || stored.date < BUNDLED_RATES.date) return BUNDLED_RATES;
  return { date: stored.date, perEuro: { ...BUNDLED_RATES.perEuro, ...stored.perEuro } };
}
