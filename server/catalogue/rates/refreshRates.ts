import { json } from 'node:stream/consumers';
import * as z from 'zod';
import { isCurrency, type Rates } from '../../../core/money.ts';
import type { Services } from '../../services.ts';
import { currentRates } from './currentRates.ts';

const replySchema = z.object({ date: z.iso.date(), eur: z.record(z.string(), z.unknown()) });
/** ISO 4217 lists precious metals and the IMF's unit too. */
const NOT_MONEY = new Set(['XAG', 'XAU', 'XDR', 'XPD', 'XPT']);
const DAY_MS = 86_400_000;

/** Replaces the stored rates with those at OUTFIT_RATES_URL, or throws and keeps them. */
export async function refreshRates({
  db,
  fetch,
  settings,
  now,
}: Pick<Services, 'db' | 'fetch' | 'settings' | 'now'>): Promise<Rates> {
  const { status, body } = await fetch(settings.OUTFIT_RATES_URL, { maxBytes: 1e6, timeoutMs: 30_000 });
  if (status !== 200) {
    body.destroy();
    throw new Error(`The exchange rate service answered ${status}`);
  }
  const { date, eur } = replySchema.parse(await json(body));
  const perEuro: Rates['perEuro'] = {};
  for (const [name, rate] of Object.entries(eur)) {
    const code = name.toUpperCase();
    if (isCurrency(code) && !NOT_MONEY.has(code) && typeof rate === 'number' && rate > 0)
      perEuro[code] = rate;
  }

  const last = await currentRates(db);
  // A date far ahead would make every later table look old.
  if (date < last.date || Date.parse(date) > now().getTime() + DAY_MS) {
    throw new Error(`The exchange rates are dated ${date}; those in use are dated ${last.date}`);
  }
  if (perEuro.EUR !== 1 || Object.keys(perEuro).length < Object.keys(last.perEuro).length / 2) {
    throw new Error('The exchange rates are incomplete, or not per euro');
  }
  const rates = { date, perEuro };
  await db
    .insertInto('exchangeRates')
    .values(rates)
    .onConflict((conflict) => conflict.column('single').doUpdateSet(rates))
    .execute();
  return rates;
}
