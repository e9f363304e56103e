import { json } from 'node:stream/consumers';
import * as z from 'zod';
import { DAY_MS } from '../../../core/limits.ts';
import { isCurrency, type Rates } from '../../../core/money.ts';
import type { Services } from '../../services.ts';
import { currentRates } from './currentRates.ts';

const replySchema = z.object({ date: z.iso.date(), eur: z.record(z.string(), z.unknown()) });
const rateSchema = z.number().positive();
/** ISO 4217 lists precious metals and the IMF's unit too. */
const NOT_MONEY = new Set(['XAG', 'XAU', 'XDR', 'XPD', 'XPT']);
const LARGEST_MOVE = 0.25;

type Needs = Pick<Services, 'db' | 'fetch' | 'settings' | 'now'>;

const isNear = (rate: number, other: number | undefined): boolean =>
  other !== undefined && Math.abs(rate / other - 1) <= LARGEST_MOVE;

async function readTable({ fetch, settings, now }: Needs, inUse: Rates): Promise<Rates> {
  const { status, body } = await fetch(settings.OUTFIT_RATES_URL, { maxBytes: 1e6, timeoutMs: 30_000 });
  if (status !== 200) {
    body.destroy();
    throw new Error(`The exchange rate service answered ${status}`);
  }
  const { date, eur } = replySchema.parse(await json(body));
  const perEuro: Rates['perEuro'] = {};
  for (const [name, value] of Object.entries(eur)) {
    const [code, rate] = [name.toUpperCase(), rateSchema.safeParse(value).data];
    if (rate && isCurrency(code) && !NOT_MONEY.has(code)) perEuro[code] = rate;
  }

  // A date far ahead would make every later table look old.
  if (date < inUse.date || Date.parse(date) > now().getTime() + DAY_MS) {
    throw new Error(`The exchange rates are dated ${date}; those in use are dated ${inUse.date}`);
  }
  // Distinct values, so that a table filled with one number counts as empty.
  if (perEuro.EUR !== 1 || new Set(Object.values(perEuro)).size < Object.keys(inUse.perEuro).length / 2) {
    throw new Error('The exchange rates are incomplete, or not per euro');
  }
  return { date, perEuro };
}

/**
 * Takes the day's rates from OUTFIT_RATES_URL, or throws and keeps those in use. A missing rate keeps its last value.
 * One that leaps waits for a later table to agree, and when most leap the rest are not believed either.
 */
export async function refreshRates(services: Needs): Promise<void> {
  const { db } = services;
  const inUse = await currentRates(db);
  const table = await readTable(services, inUse);
  const before = (await db.selectFrom('exchangeRates').select('lastRead').executeTakeFirst())?.lastRead;
  const witness = before && before.date < table.date ? before.perEuro : {};

  const read = Object.entries(table.perEuro);
  const believed = read.filter(
    ([code, rate]) => isNear(rate, inUse.perEuro[code]) || isNear(rate, witness[code]),
  );
  const isSound = believed.length > read.length / 2;
  const rates = isSound
    ? { date: table.date, perEuro: { ...inUse.perEuro, ...Object.fromEntries(believed) } }
    : inUse;
  const row = { ...rates, lastRead: table };
  await db
    .insertInto('exchangeRates')
    .values(row)
    .onConflict((conflict) => conflict.column('single').doUpdateSet(row))
    .execute();
  if (!isSound)
    throw new Error('Most exchange rates moved by over a quarter, so they wait for the next table');
}
