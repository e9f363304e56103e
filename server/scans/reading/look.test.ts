// The whole look over HTTP. The test plays the worker's part, with vectors whose similarity it knows.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { openTestApp } from '../../app/testing/openTestApp.ts';
import { at, PROBE, recipeWithFloor } from '../../catalogue/search/testing/searchTerms.ts';
import { inSizes, productWith, stockProducts } from '../../catalogue/search/testing/stockProducts.ts';
import { claimScan, finishScan } from '../scanState.ts';
import { startScan } from '../testing/scanning.ts';

const api = await openTestApp();
const { db } = api.services;
after(() => api.close());

const recipe = recipeWithFloor(0.2);
const stock = (category, likeness, dollars, facts = {}) =>
  productWith(at(likeness), { category, price: dollars * 100, ...facts });
const shirts = Array.from({ length: 25 }, (_, index) => stock('top', 0.95 - index / 1000, 90 + index));
const cheapShirt = stock('top', 0.6, 20, inSizes('top', { S: 2000, M: 2600 }));
const looseShirt = stock('top', 0.3, 1);
const [jeans, dearJeans] = [stock('bottom', 0.9, 60), stock('bottom', 0.7, 400)];
const tote = stock('bag', 0.9, 30);
await stockProducts(db, recipe, [...shirts, cheapShirt, looseShirt, jeans, dearJeans, tote]);

async function scanned(profile = {}) {
  const user = await api.signUp();
  await user.call('PATCH', '/profile', { budgetMin: 0, budgetMax: 150, ...profile });
  const id = await startScan(user);
  const items = ['bag', 'top', 'bottom'].map((category) => ({
    id: randomUUID(),
    category,
    kind: null,
    colour: 'red',
    description: `red ${category}`,
    box: { x: 0, y: 0, w: 1, h: 1 },
  }));
  const attempt = await db
    .selectFrom('scan')
    .select(['id as scanId', 'attemptId'])
    .where('id', '=', id)
    .executeTakeFirst();
  await claimScan(db, attempt, new Date());
  const probes = items.map(({ category }) => [{ category, vector: PROBE }]);
  await finishScan(db, attempt, { items, version: recipe.version, probes });
  const [bag, top, bottom] = items.map((item) => item.id);
  return {
    user,
    id,
    ids: { bag, top, bottom },
    read: async (query = '') => (await user.call('GET', `/scans/${id}${query}`)).body,
    choose: (choices) => user.call('PUT', `/scans/${id}/choices`, choices),
  };
}

const pricesOf = ({ look }) => look.picks.map(({ match }) => match.displayPrice.amount);
const totalOf = (amount, currency = 'USD') => ({ amount, currency, active: true });
const pick = (itemId, { id }) => ({ itemId, productId: id, title: 'The one' });

test("without a total each item has its best match, and a total reaches past an item's first twenty", async () => {
  const { read } = await scanned();
  const plain = await read();
  assert.deepEqual([pricesOf(plain), plain.look.total, plain.look.limit], [[30, 90, 60], 180, null]);
  assert.equal(plain.items[1].options, undefined);

  const fitted = await read('?total=120');
  assert.deepEqual([pricesOf(fitted), fitted.look.total, fitted.look.limit], [[30, 20, 60], 110, 120]);
  assert.ok(!fitted.items[1].matches.some(({ id }) => id === cheapShirt.id));
});

test("the look pays the price of the shopper's size", async () => {
  const { read } = await scanned({ sizes: { top: { system: 'letters', value: 'M' } } });
  const { look } = await read('?total=110');
  assert.deepEqual([pricesOf({ look }), look.leftOut[0].leastLimit], [[26, 60], 116]);
});

test('a total of 0, below every product, or not a number gets a plain answer', async () => {
  const { read } = await scanned();
  for (const total of [0, 5]) {
    const { look } = await read(`?total=${total}`);
    assert.deepEqual(
      [look.total, look.picks, look.leftOut.map(({ leastLimit }) => leastLimit)],
      [0, [], [50, 20, 80]],
    );
  }
  assert.partialDeepStrictEqual(await read('?total=lots'), { code: 'bad_request' });
  assert.match((await read('?total=lots')).message, /total: Give an amount/);
  assert.match((await read('?total=-1')).message, /total: Enter 0 or more/);
});

test('a scan keeps its choices, lists them with its name, and converts them with the currency', async () => {
  const { user, ids, read, choose } = await scanned();
  const choices = {
    style: 'designer',
    total: totalOf(500),
    picks: [pick(ids.bottom, dearJeans)],
    skips: [ids.bag],
  };
  await choose(choices);
  const scan = await read();
  assert.deepEqual(
    [scan.style, pricesOf(scan), scan.look.leftOut[0].reason],
    ['designer', [90, 400], 'skipped'],
  );
  const [row] = (await user.call('GET', '/scans')).body.items;
  assert.partialDeepStrictEqual(row, { name: 'Red top and red bottom', choices });

  await user.call('PATCH', '/profile', { currency: 'JPY' });
  const { look } = await read();
  assert.ok(look.currency === 'JPY' && look.approximate && look.limit > 10_000 && look.total <= look.limit);
});

test("a lowered slider holds for each piece, and the profile's band under a total", async () => {
  const { read, choose } = await scanned();
  const budget = { min: 0, max: 25, currency: 'USD' };
  await choose({ budget, total: { ...totalOf(500), active: false } });
  assert.deepEqual(pricesOf(await read()), [20]);
  await choose({ budget, total: totalOf(500) });
  assert.deepEqual(pricesOf(await read()), [30, 90, 60]);
});

test('a fixed pick that sells out is named, and its item is fitted anew', async () => {
  const { ids, read, choose } = await scanned();
  const lastOne = stock('top', 0.4, 35);
  await stockProducts(db, recipe, [lastOne]);
  const picks = [pick(ids.top, lastOne)];
  await choose({ total: totalOf(130), picks: [...picks, pick(randomUUID(), tote)], skips: [randomUUID()] });
  const before = await read();
  assert.deepEqual([pricesOf(before), before.look.lost], [[30, 35, 60], []]);

  await db.updateTable('product').set({ available: false }).where('id', '=', lastOne.id).execute();
  const refitted = await read();
  assert.deepEqual(
    [pricesOf(refitted), refitted.look.lost],
    [[30, 20, 60], [{ ...picks[0], reason: 'gone' }]],
  );
});

test('a pick from before its item became another kind of thing is not said to have sold out', async () => {
  const { ids, read, choose } = await scanned();
  await choose({ total: totalOf(130), picks: [pick(ids.top, jeans)] });
  const refitted = await read();
  assert.deepEqual([pricesOf(refitted), refitted.look.lost], [[30, 20, 60], []]);
});

test('choices made earlier do not replace later ones, whichever arrive first', async () => {
  const { choose } = await scanned();
  await choose({ total: totalOf(200), changedAt: '2027-01-05T12:00:00Z' });
  const late = await choose({ total: totalOf(50), changedAt: '2027-01-05T12:30:00+01:00' });
  assert.equal(late.body.total.amount, 200);
  assert.equal((await choose({})).body.total, null);
});

test("wrong choices are refused, and another user's scan is not found", async () => {
  const { id, ids, choose } = await scanned();
  for (const wrong of [
    { total: totalOf(-1) },
    { total: totalOf(1, 'dollars') },
    { budget: { min: 2, max: 1, currency: 'USD' } },
    { picks: [{ ...pick(ids.top, tote), title: '\ud83d' }] },
    { skips: Array(49).fill(ids.top) },
    { limit: 5 },
  ]) {
    assert.equal((await choose(wrong)).status, 400, JSON.stringify(wrong));
  }
  assert.equal((await (await api.signUp()).call('PUT', `/scans/${id}/choices`, {})).status, 404);
});
