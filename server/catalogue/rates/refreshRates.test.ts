import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { loopbackServer } from '../../testing/loopbackServer.ts';
import { openTestServices } from '../../testing/openTestServices.ts';
import { BUNDLED_RATES, currentRates } from './currentRates.ts';
import { refreshRates } from './refreshRates.ts';

let table;
const source = await loopbackServer((_, response) => response.end(JSON.stringify(table)));
const services = await openTestServices({ OUTFIT_RATES_URL: source.url, OUTFIT_FETCH_ALLOW: source.host });
const { db } = services;
after(() => Promise.all([source.close(), services.close()]));
beforeEach(() => db.deleteFrom('exchangeRates').execute());

const usual = BUNDLED_RATES.perEuro;
const everyRate = (change) => ({
  ...Object.fromEntries(Object.entries(usual).map(([code, rate]) => [code, change(rate)])),
  EUR: 1,
});
const inUse = async () => (await currentRates(db)).perEuro;

function nextDay(eur) {
  services.advanceClock(86_400_000);
  table = { date: services.now().toISOString().slice(0, 10), eur };
  return refreshRates(services);
}

test('a rate that is missing or no number keeps its last value', async () => {
  const GBP = usual.GBP * 1.1;
  await nextDay({ ...usual, GBP });
  for (const missing of [null, undefined, 0, -1, '0.8']) {
    await nextDay({ ...usual, GBP: missing, USD: 1.2 });
    assert.deepEqual(await inUse(), { ...usual, GBP, USD: 1.2 });
  }
  await db
    .updateTable('exchangeRates')
    .set({ perEuro: { EUR: 1 } })
    .execute();
  assert.deepEqual(await inUse(), usual);
});

test('a rate that leaps waits for a later table to agree', async () => {
  await nextDay({ ...usual, USD: usual.USD / 100, ARS: usual.ARS * 2 });
  await refreshRates(services);
  assert.deepEqual(await inUse(), usual);
  await nextDay({ ...usual, ARS: usual.ARS * 2.1 });
  assert.deepEqual(await inUse(), { ...usual, ARS: usual.ARS * 2.1 });
});

test('a table of ones is never believed, not even where a real rate is near 1', async () => {
  for (let day = 0; day < 2; day++) await assert.rejects(nextDay(everyRate(() => 1)), /incomplete/);
  assert.deepEqual(await inUse(), usual);
});

test('a table in which most rates leap is set aside whole, until the next agrees', async () => {
  const inverted = everyRate((rate) => 1 / rate);
  await assert.rejects(nextDay(inverted), /wait for the next table/);
  assert.deepEqual(await currentRates(db), BUNDLED_RATES);
  const yearsLater = everyRate((rate) => rate * 1.5);
  await assert.rejects(nextDay(yearsLater));
  await nextDay(yearsLater);
  assert.deepEqual(await inUse(), yearsLater);
});
