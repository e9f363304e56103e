// A product's page over HTTP. The test plays the worker's part, with vectors whose similarity it knows.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { openTestApp } from '../app/testing/openTestApp.ts';
import { at, QUERY_VECTOR, recipeWithFloor } from '../catalogue/search/testing/searchTerms.ts';
import { productWith, stockProducts } from '../catalogue/search/testing/stockProducts.ts';
import { file, jsonLd, page } from '../links/testing/fakeWeb.ts';
import { loopbackServer } from '../testing/loopbackServer.ts';
import { alsoFinding, originalOf, toOriginal, withItem } from './original.ts';
import { claimScan, finishScan } from './scanState.ts';
import { drawnOutfit, startScan } from './testing/scanning.ts';

const picture = file(await drawnOutfit());
const shop = await loopbackServer(({ url }, response) => {
  const {
    price,
    priceCurrency,
    name = 'Wide Jeans',
  } = Object.fromEntries(new URL(url, 'http://shop').searchParams);
  const product = {
    '@type': 'Product',
    name,
    brand: 'Maison',
    image: '/a.jpg',
    offers: { price, priceCurrency },
  };
  (url === '/a.jpg' ? picture : page(jsonLd(product)))(response);
});
const api = await openTestApp({ OUTFIT_FETCH_ALLOW: shop.host });
const { db } = api.services;
after(() => Promise.all([api.close(), shop.close()]));

const recipe = recipeWithFloor(0.2);
const stock = (category, dollars) => productWith(at(0.9), { category, price: dollars * 100 });
// The dear ones would fill the twenty.
const dear = Array.from({ length: 25 }, () => productWith(at(0.99), { category: 'bottom', price: 9000 }));
await stockProducts(db, recipe, [...dear, stock('bottom', 30), stock('top', 120)]);

const item = (category, h, kind = null) => ({
  id: randomUUID(),
  category,
  kind,
  colour: 'red',
  description: `red ${category}`,
  box: { x: 0, y: 0, w: 1, h },
});

async function scanned(query) {
  const user = await api.signUp();
  await user.call('PATCH', '/profile', { currency: 'USD', budgetMin: 0, budgetMax: 150 });
  const url = `${shop.url}/jeans?${query}`;
  const { scanId } = (await user.call('POST', '/scans', { url })).body;
  const attempt = await db
    .selectFrom('scan')
    .select(['id as scanId', 'attemptId'])
    .where('id', '=', scanId)
    .executeTakeFirst();
  const { original } = await claimScan(db, attempt, new Date());
  const items = [item('top', 0.6), item('bottom', 0.4)];
  const queryVectors = items.map(({ category }) => [{ category, vector: QUERY_VECTOR }]);
  await finishScan(db, attempt, { items, people: [], version: recipe.version, queryVectors }, original);
  return {
    url,
    read: async (terms = '') => (await user.call('GET', `/scans/${scanId}${terms}`)).body,
    answer: (itemId, who = user) => who.call('PUT', `/scans/${scanId}/original`, { itemId }),
  };
}

const savings = (matches) => matches.map(({ displayPrice, saving }) => [displayPrice.amount, saving?.amount]);

test("the page's own piece has only cheaper matches, each with its saving, and the rest are as ever", async () => {
  const { url, read } = await scanned('price=90&priceCurrency=USD');
  const { original, items } = await read();
  const displayPrice = { amount: 90, currency: 'USD', approximate: false };
  assert.deepEqual(original, {
    title: 'Wide Jeans',
    brand: 'Maison',
    price: 90,
    currency: 'USD',
    url,
    displayPrice,
    itemId: items[1].id,
    inDoubt: false,
  });
  assert.deepEqual(
    items.map(({ matches }) => savings(matches)),
    [[[120, undefined]], [[30, 60]]],
  );

  const whole = await read('?total=500');
  assert.deepEqual(savings(whole.look.picks.map(({ match }) => match)), [
    [120, undefined],
    [30, 60],
  ]);
});

test('a saving across currencies is between the prices as shown, and says that it is approximate', async () => {
  const { original, items } = await (await scanned('price=50&priceCurrency=EUR')).read();
  const [{ saving }] = items[1].matches;
  assert.deepEqual([original.price, original.currency, saving.approximate], [50, 'EUR', true]);
  assert.equal(Math.round(100 * (saving.amount + 30)), Math.round(100 * original.displayPrice.amount));
});

test('with nothing cheaper no wider budget is offered, and with no price nothing is held back', async () => {
  const [, beaten] = (await (await scanned('price=20&priceCurrency=USD')).read()).items;
  assert.deepEqual([beaten.matches, beaten.nearestPrice], [[], null]);

  const { original, items } = await (await scanned('')).read();
  assert.deepEqual([original.price, items[1].matches.length], [null, 20]);
  assert.ok(items[1].matches.every(({ saving }) => !saving));
});

test('a cheaper lookalike below the band is offered, although a dearer one is nearer to it', async () => {
  const { read } = await scanned('price=89&priceCurrency=USD');
  const [, { matches, nearestPrice }] = (await read('?min=60&max=150')).items;
  assert.deepEqual([matches, nearestPrice?.amount], [[], 30]);
});

test('a doubtful piece claims no saving until the shopper says which it is', async () => {
  const { read, answer } = await scanned('name=Hanna&price=90&priceCurrency=USD');
  const claims = ({ original, items }) => [
    original.inDoubt,
    original.itemId,
    items.flatMap(({ matches }) => matches.flatMap(({ saving }) => saving?.amount ?? [])),
  ];
  const asked = await read();
  const jeans = asked.items[1].id;
  assert.deepEqual(claims(asked), [true, null, []]);

  assert.equal((await answer(jeans, await api.signUp())).status, 404);
  assert.equal((await answer(randomUUID())).status, 404);
  assert.deepEqual(claims((await answer(jeans)).body), [false, jeans, [60]]);
  assert.ok((await read()).revision > asked.revision);
  assert.deepEqual(claims((await answer(null)).body), [false, null, []]);
});

test('a photo has no original', async () => {
  const user = await api.signUp();
  assert.equal((await user.call('GET', `/scans/${await startScan(user)}`)).body.original, null);
});

const named = (title, filing = '') => originalOf({ title, brand: null, filing, price: null });

const WORN = [{ box: { x: 0, y: 0, w: 1, h: 1 }, read: true }];

test('a product that its page does not name is known only when it is shown alone and unworn', () => {
  const [coat, shoes] = [item('outerwear', 0.7), item('shoes', 0.1)];
  assert.equal(withItem(named('The Margot'), [coat], []).piece.id, coat.id);
  assert.equal(withItem(named('Chuck 70'), [shoes, coat], WORN).piece, undefined);
  assert.equal(withItem(named('Chuck 70'), [coat], WORN).piece, undefined);
  assert.equal(withItem(named('Chuck 70', 'Shoes'), [shoes, coat], WORN).piece.id, shoes.id);
});

test('another kind stands for the product only where the two could be mistaken', () => {
  const [earrings, blouse, hoodie] = [
    item('jewellery', 0.1, 'earrings'),
    item('top', 0.4, 'blouse'),
    item('top', 0.6, 'hoodie'),
  ];
  assert.equal(withItem(named('Bead Necklace'), [earrings, blouse], WORN).piece, undefined);
  assert.equal(withItem(named('Linen Shirt'), [earrings, blouse], WORN).piece.id, blouse.id);
  assert.equal(withItem(named('Linen Shirt'), [hoodie, blouse], WORN).piece, undefined);
});

test('nobody is asked which piece a wallet is', () => {
  const items = [item('outerwear', 0.7)];
  const original = withItem(named('Leather Wallet'), items, []);
  const { itemId, inDoubt } = toOriginal(original, { url: shop.url, items }, 'USD', null);
  assert.deepEqual([itemId, inDoubt], [null, false]);
});

test("the saving follows the product through a shopper's corrections, and never moves to another piece", () => {
  const [dress, shoes] = [item('dress', 0.8), item('shoes', 0.1)];
  const original = withItem(named('Slip Dress'), [dress, shoes], WORN);
  const pieceAmong = (...items) => toOriginal(original, { url: shop.url, items }, 'USD', null).itemId;
  const pointedAgain = item('dress', 0.78);
  assert.equal(pieceAmong({ ...dress, category: 'top' }, shoes), null);
  assert.equal(pieceAmong({ ...dress, box: item('dress', 0.3).box }, shoes), dress.id);
  assert.equal(pieceAmong(shoes, pointedAgain), pointedAgain.id);
  assert.equal(pieceAmong({ ...shoes, id: dress.id }), null);
  assert.equal(pieceAmong(shoes, item('dress', 0.2)), null);
});

test('a named product that the detector took for something else replaces that', async () => {
  const [top, shoes, dress] = [item('top', 0.8), item('shoes', 0.1), item('dress', 0.85)];
  const detector = alsoFinding(async () => [top, shoes], named('Slip Dress'));
  assert.deepEqual(await detector({ detectAs: async () => dress }), [dress, shoes]);
});

test('a necklace that the detector has missed is never the dress under another name', async () => {
  const dress = item('dress', 0.9);
  const view = { detectAs: async (category) => item(category, 1) };
  const found = (title, ...seen) => alsoFinding(async () => seen, named(title))(view);
  assert.deepEqual(await found('Coral Bead Necklace', dress), [dress]);
  assert.deepEqual(await found('Ribbed Leggings', dress), [dress]);
  assert.equal((await found('Coral Bead Necklace'))[0].category, 'jewellery');
});

test('a top that may lie under a coat does not rename the coat', async () => {
  const coat = item('outerwear', 0.7);
  const detector = alsoFinding(async () => [coat], named('Silk Cami'));
  assert.deepEqual(await detector({ detectAs: async () => item('top', 0.7) }), [coat]);
});
