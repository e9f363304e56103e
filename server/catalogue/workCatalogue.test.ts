import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { embedDue } from './embedding/embedDue.ts';
import { isStillReading } from './embedding/vectorsDue.ts';
import { addShop, refreshShop } from './importing/importShop.ts';
import { productPictureBlob } from './productPicture.ts';
import { RESUME_QUEUE } from './queues.ts';
import { BUNDLED_RATES, currentRates } from './rates/currentRates.ts';
import { refreshRates } from './rates/refreshRates.ts';
import { findShop } from './shops.ts';
import { row } from './testing/feeds.ts';
import { openTestCatalogue } from './testing/openTestCatalogue.ts';
import { applySales } from './upkeep/applySales.ts';
import { pruneCatalogue } from './upkeep/pruneCatalogue.ts';
import { refreshDueShops, resumeImports } from './upkeep/refreshDueShops.ts';
import { workCatalogue } from './workCatalogue.ts';

const { services, server, vision, run, publish, searchable } = await openTestCatalogue();
const { db, now, advanceClock } = services;
const HOUR = 3_600_000;
const prices = async () => (await searchable()).map(({ price }) => price);

test('sales start and end on time without a refresh', async () => {
  const inHours = (hours) => new Date(now().getTime() + hours * HOUR);
  const sale = (from, to) => ({
    sale_price: '20.00 USD',
    sale_price_effective_date: `${inHours(from).toISOString()}/${inHours(to).toISOString()}`,
  });
  await addShop(run, publish([row('a', sale(1, 5)), row('b', sale(-1, 1)), row('c', sale(3, 4))]));
  for (const [hours, expected] of [
    [0, [3000, 2000, 3000]],
    [2, [2000, 3000, 3000]],
    [4.5, [2000, 3000, 3000]],
    [6, [3000, 3000, 3000]],
  ]) {
    await applySales(db, inHours(hours));
    assert.deepEqual(await prices(), expected);
  }
});

test('shops are refreshed once a day, and one that fails does not hold up the next', async () => {
  const broken = publish([row('a')], 'Broken');
  await addShop(run, broken);
  await addShop(run, publish([row('b')]));
  server.replies.set('/Broken/feed', 500);
  publish([row('b', { price: '25.00 USD' })]);
  await refreshDueShops(services, vision, run.signal);
  assert.deepEqual(await prices(), [3000, 3000]);
  advanceClock(24 * HOUR);
  await refreshDueShops(services, vision, run.signal);
  assert.deepEqual(await prices(), [3000, 2500]);
  assert.match((await findShop(db, broken.id)).error, /answered 500/);
});

test('a gone product and its picture are kept for 60 days, or for as long as it is saved', async () => {
  const shop = publish([row('a'), row('b'), row('c')]);
  await addShop(run, shop);
  const products = await searchable();
  const userId = randomUUID();
  await db.insertInto('account').values({ id: userId }).execute();
  const { id: productId, imageKey } = products[1];
  await db
    .insertInto('favourite')
    .values({ userId, id: randomUUID(), productId, imageKey, snapshot: {}, savedAt: now() })
    .execute();
  publish([row('a')]);
  await refreshShop(run, shop.id, true);

  async function keptAfter(days) {
    advanceClock(days * 24 * HOUR);
    await pruneCatalogue(services, run.signal);
    const pictures = await Promise.all(
      products.map((product) => services.blobs.get(productPictureBlob(product.imageKey))),
    );
    return [(await db.selectFrom('product').select('id').execute()).length, pictures.map(Boolean)];
  }
  assert.deepEqual(await keptAfter(59), [3, [true, true, true]]);
  assert.deepEqual(await keptAfter(2), [2, [true, true, false]]);
});

test('rates are the bundled ones, then the last good table', async () => {
  assert.deepEqual(await currentRates(db), BUNDLED_RATES);
  const eur = Object.fromEntries(
    Object.entries(BUNDLED_RATES.perEuro).map(([code, rate]) => [code.toLowerCase(), rate]),
  );
  const date = new Date(Date.parse(BUNDLED_RATES.date) + 24 * HOUR).toISOString().slice(0, 10);
  server.replies.set(
    '/rates.json',
    JSON.stringify({ date, eur: { ...eur, usd: 1.2, btc: 0.00001, xau: 0.0003 } }),
  );
  await refreshRates(services);
  const good = { date, perEuro: { ...BUNDLED_RATES.perEuro, USD: 1.2 } };
  assert.deepEqual(await currentRates(db), good);

  const tables = [
    { date, eur: { eur: 1, usd: 9 } },
    { date: '2020-01-01', eur },
    { date: '2999-01-01', eur },
    { date, eur: { ...eur, eur: 0.8 } },
  ];
  for (const reply of [500, '<html>', ...tables.map((table) => JSON.stringify(table))]) {
    server.replies.set('/rates.json', reply);
    await assert.rejects(refreshRates(services));
    assert.deepEqual(await currentRates(db), good);
  }
});

test('a first import is left alone while it runs, and taken up once it has ended unfinished', async () => {
  const shop = publish([row('a')]);
  const [asked, killed] = [Promise.withResolvers(), new AbortController()];
  server.replies.set('/Acme/images/a.jpg', () => (asked.resolve(), new Promise(() => {})));
  const adding = assert.rejects(addShop({ ...run, signal: killed.signal }, shop));
  await asked.promise;
  await resumeImports(services, vision, run.signal);
  assert.equal(server.requests.length, 2);
  killed.abort();
  await adding;

  server.replies.delete('/Acme/images/a.jpg');
  await resumeImports(services, vision, run.signal);
  await embedDue({ ...run, vision });
  assert.deepEqual([await prices(), await isStillReading(db, vision.recipe.version)], [[3000], false]);
});

test('a start resumes an interrupted import, and schedules the rates without fetching them', async () => {
  const shop = publish([row('a')]);
  await addShop(run, shop);
  await db.updateTable('shop').set({ importing: true }).execute();
  publish([row('a'), row('b')]);
  await workCatalogue(services, vision, run.signal);
  while ((await findShop(db, shop.id)).importing) await sleep(50);
  await embedDue({ ...run, vision });
  assert.equal((await searchable()).length, 2);
  assert.ok(!server.requests.includes('/rates.json'));
  const schedules = await services.boss.getSchedules();
  assert.deepEqual(
    [schedules.length, schedules.find(({ name }) => name === RESUME_QUEUE).cron],
    [5, '* * * * *'],
  );
});
