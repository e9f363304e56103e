// The whole look over HTTP.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { openTestApp } from '../../app/testing/openTestApp.ts';
import { at, recipeWithFloor } from '../../catalogue/search/testing/searchTerms.ts';
import {
  addShop,
  inSizes,
  productWith,
  stockProducts,
} from '../../catalogue/search/testing/stockProducts.ts';
import { finishedScan, itemWith } from '../testing/finishedScan.ts';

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

async function scanned(profile = {}, categories = ['bag', 'top', 'bottom']) {
  const user = await api.signUp();
  await user.call('PATCH', '/profile', { budgetMin: 0, budgetMax: 150, ...profile });
  const items = categories.map((category) => itemWith({ category, cut: { pattern: 'plain' } }));
  const id = await finishedScan(db, user, { version: recipe.version, items });
  const [bag, top, bottom] = items.map((item) => item.id);
  return {
    user,
    id,
    items,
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

test('a pick that a filter hides is lost for that reason, and the reply states the filters', async () => {
  const abroad = await addShop(db, ['DE']);
  const facts = { ...inSizes('outerwear', { S: 2000 }), shopId: abroad, secondHand: true, department: 'men' };
  const coat = stock('outerwear', 0.9, 20, facts);
  await stockProducts(db, recipe, [coat]);
  const { user, items, read, choose } = await scanned({}, ['outerwear']);
  await choose({ picks: [pick(items[0].id, coat)] });
  const sized = (system, value) => ({ sizes: { outerwear: { system, value } } });
  const NONE = { sizes: {}, knownSizeOnly: false, country: null, newOnly: false, department: 'all' };
  for (const [reason, filter] of Object.entries({
    size: sized('letters', 'L'),
    unknown_size: { ...sized('EU', '40'), knownSizeOnly: true },
    country: { country: 'US' },
    second_hand: { newOnly: true },
    department: { department: 'women' },
  })) {
    await user.call('PATCH', '/profile', { ...NONE, ...filter });
    const { look, filters } = await read();
    assert.deepEqual([look.lost[0].reason, filters], [reason, { ...NONE, ...filter }]);
  }
  await user.call('PATCH', '/profile', NONE);
  await user.call('POST', '/signals', { productMatchId: coat.id, event: 'dismiss' });
  assert.equal((await read()).look.lost[0].reason, 'hidden');
});

test('the look counts its sizes to check, and one switch leaves them out', async () => {
  const sizes = { top: { system: 'letters', value: 'M' }, bottom: { system: 'waist', value: '30' } };
  const { user, read } = await scanned({ sizes });
  assert.equal((await read()).look.sizesToCheck, 2);
  await user.call('PATCH', '/profile', { knownSizeOnly: true });
  const sure = await read();
  assert.deepEqual(
    [pricesOf(sure), sure.look.sizesToCheck, sure.items[2].emptiedBy],
    [[30, 26], 0, ['unknown_size']],
  );
});

test("with money to spare in the total, the profile's band is named as the cause", async () => {
  const { ids, read } = await scanned({ budgetMax: 50 });
  assert.partialDeepStrictEqual((await read('?total=500')).look.leftOut, [
    { itemId: ids.bottom, reason: 'no_match', nearestPrice: { amount: 60 } },
  ]);
});

test('two items of one kind never get one product, even the cheapest', async () => {
  const { read } = await scanned({}, ['top', 'top']);
  assert.deepEqual(pricesOf(await read()).sort(), [90, 91]);
  assert.deepEqual(pricesOf(await read('?total=120')).sort(), [20, 90]);
});

test("options at every price lie on both sides of the budget, at today's prices, and stay out of the look", async () => {
  const hats = [5, 40, 300].map((dollars) => stock('accessory', 0.5 + dollars / 1000, dollars));
  await stockProducts(db, recipe, hats);
  const { read } = await scanned({ budgetMin: 10 }, ['accessory']);
  const optionsOf = ({ items }) => items[0].options.map(({ displayPrice }) => displayPrice.amount);
  const scan = await read('?options=all');
  assert.deepEqual(
    [optionsOf(scan), pricesOf(scan), optionsOf(await read('?total=999'))],
    [[5, 40, 300], [40], [40]],
  );
  await db.updateTable('product').set({ price: 25_000 }).where('id', '=', hats[2].id).execute();
  assert.deepEqual(optionsOf(await read('?options=all')), [5, 40, 250]);
});

test("more like one match keeps to the scan's budget, and gives the card that the look then shows", async () => {
  const boot = (turn, dollars) => productWith(at(0.5, turn), { category: 'shoes', price: dollars * 100 });
  const [liked, close, further, dear] = [boot(0, 20), boot(0.1, 30), boot(1, 25), boot(0, 80)];
  await stockProducts(db, recipe, [liked, close, further, dear]);
  await db.updateTable('product').set({ cut: '{"pattern": "print"}' }).where('id', '=', close.id).execute();
  const { items, read, choose } = await scanned({}, ['shoes']);
  const budget = { min: 0, max: 50, currency: 'USD' };
  await choose({ budget });
  const { matches } = await read(`/items/${items[0].id}/similar/${liked.id}`);
  assert.deepEqual(
    matches.map(({ id, difference }) => [id, difference]),
    [
      [close.id, 'patterned'],
      [further.id, undefined],
    ],
  );
  await choose({ budget, picks: [pick(items[0].id, close)] });
  assert.deepEqual((await read()).look.picks[0].match, matches[0]);
  assert.equal((await read(`/items/${randomUUID()}/similar/${liked.id}`)).code, 'not_found');
});

test('choices made earlier do not replace later ones, whichever arrive first', async () => {
  const { choose } = await scanned();
  await choose({ total: totalOf(200), changedAt: '2020-01-05T12:00:00Z' });
  const late = await choose({ total: totalOf(50), changedAt: '2020-01-05T12:30:00+01:00' });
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
