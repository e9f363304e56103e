// What a shopper can buy: sizes, country and second-hand, the options for a look, and similar products.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { openTestServices } from '../../testing/openTestServices.ts';
import { findMatches } from './findMatches.ts';
import { findOptions } from './findOptions.ts';
import { findSimilar } from './findSimilar.ts';
import { Search } from './Search.ts';
import { at, QUERY_VECTOR, RATES, recipeWithFloor, shopperWith } from './testing/searchTerms.ts';
import { addShop, inSizes, productWith, stockProducts } from './testing/stockProducts.ts';

const services = await openTestServices();
const { db } = services;
after(() => services.close());
beforeEach(() => db.deleteFrom('product').execute());

const recipe = recipeWithFloor(0.3);
const query = { version: recipe.version, queryVectors: [{ category: 'top', vector: QUERY_VECTOR }] };
const times = (length, make) => Array.from({ length }, (_, n) => make(n));
const stock = (products) => stockProducts(db, recipe, products);
const ids = (products) => products.map(({ id }) => id);
const upTo = (max, min = 0) => ({ budget: { min, max, currency: 'USD' } });
const search = (shopper) => findMatches(services, query, shopperWith(shopper), RATES);
const found = async (shopper) => ids((await search(shopper)).matches);
const change = ({ id }, values) => db.updateTable('product').set(values).where('id', '=', id).execute();
const M = { sizes: { top: { system: 'letters', value: 'M' } } };
const CHOOSY = { ...M, country: 'US', newOnly: true };
const abroad = await addShop(db, ['DE', 'FR']);

test("a product shows at the price and link of the shopper's size, which the budget tests", async () => {
  await stock([productWith(at(0.9), inSizes('top', { S: 2000, M: 3500, L: 5000 }))]);
  const card = async (shopper) => {
    const [{ price, productUrl, size }] = (await search(shopper)).matches;
    return [price, size, productUrl.endsWith('/size/M')];
  };
  assert.deepEqual(await card(upTo(30)), [20, null, false]);
  assert.deepEqual(await card({ ...M, ...upTo(40, 30) }), [35, { fit: 'exact', label: 'M' }, true]);
  assert.deepEqual(await search({ ...M, ...upTo(30) }), {
    matches: [],
    nearestPrice: { amount: 35, currency: 'USD', approximate: false },
    emptiedBy: ['size'],
  });
});

test('one size, no size and a size of another system show as such, and other sizes do not', async () => {
  const offers = [{ 'One size': 2000 }, { 40: 2000 }, { 'S-M': 2000 }, { S: 2000, L: 2000 }];
  await stock([
    productWith(at(0.95)),
    ...offers.map((sizes, n) => productWith(at(0.9 - n / 10), inSizes('top', sizes))),
  ]);
  assert.deepEqual(
    (await search(M)).matches.map(({ size }) => size),
    [
      { fit: 'unknown', label: null },
      { fit: 'one_size', label: 'One size' },
      { fit: 'unknown', label: '40' },
      { fit: 'exact', label: 'S-M' },
    ],
  );
});

test('a product in hundreds of sizes is stored and found', async () => {
  const sizes = times(600, (n) => ({
    ...inSizes('top', { M: 2000 + n }).sizes[0],
    keys: [randomUUID(), 'letters:M'],
  }));
  await stock([productWith(at(0.9), { sizes })]);
  assert.equal((await search(M)).matches[0].price, 20);
});

test('each filter applies before the cut to twenty', async () => {
  const unfit = [inSizes('top', { S: 2000 }), { shopId: abroad }, { secondHand: true }];
  const fit = times(20, (n) => productWith(at(0.6 - n / 100, n)));
  await stock([...times(750, (n) => productWith(at(0.9, n), unfit[n % 3])), ...fit]);
  assert.deepEqual(await found(CHOOSY), ids(fit));
});

test('a shop that does not say where it ships is shown, and a change of mind applies at once', async () => {
  const product = productWith(at(0.9), { shopId: await addShop(db, null) });
  await stock([product]);
  assert.deepEqual(await found({ country: 'NZ' }), [product.id]);
  await db
    .updateTable('shop')
    .set({ shipsTo: ['AU'] })
    .where('id', '=', product.shopId)
    .execute();
  assert.deepEqual(await found({ country: 'NZ' }), []);
  assert.deepEqual(await found({ country: 'AU' }), [product.id]);
});

test('an empty list names the fewest filters that emptied it', async () => {
  const small = inSizes('top', { S: 2000 });
  for (const [facts, blamed] of [
    [small, ['size']],
    [{ shopId: abroad }, ['country']],
    [{ secondHand: true }, ['second_hand']],
    [{ ...small, secondHand: true }, ['size', 'second_hand']],
    [{ shopId: abroad, price: 90_000 }, ['country']],
    [{ price: 90_000 }, undefined],
    [{ ...small, vector: at(0.1) }, undefined],
  ]) {
    await db.deleteFrom('product').execute();
    await stock([productWith(at(0.9), facts)]);
    const { matches, emptiedBy } = await search(CHOOSY);
    assert.deepEqual([matches, emptiedBy], [[], blamed]);
  }
});

test('a card says that it is second-hand, and gives the price before only during a sale', async () => {
  const { sizes, price } = inSizes('top', { S: 2000, M: 2500 });
  sizes[1].regularPrice = 4000;
  await stock([productWith(at(0.9), { sizes, price, regularPrice: price, secondHand: true })]);
  const [[cheapest], [medium]] = [(await search()).matches, (await search(M)).matches];
  assert.deepEqual([cheapest.secondHand, cheapest.regularPrice, medium.regularPrice], [true, null, 40]);
});

test("a look's options reach cheap products far beyond the first twenty, and leave out loose ones", async () => {
  const dearerIsCloser = times(500, (n) => productWith(at(0.46 + n / 1000), { price: 1000 + n * 50 }));
  const outdone = productWith(at(0.5), { price: 20_000 });
  await stock([...dearerIsCloser, outdone, productWith(at(0.44), { price: 100 })]);
  assert.deepEqual(
    ids(await findOptions(await Search.open(services, query, RATES), shopperWith())),
    ids(dearerIsCloser),
  );
});

test('a pick keeps its card over the budget and under the floor, until its size sells out', async () => {
  const pick = productWith(at(0.2), inSizes('top', { S: 8000, M: 9000 }));
  await stock([pick, productWith(at(0.9))]);
  const [opened, shopper] = [await Search.open(services, query, RATES), shopperWith({ ...M, ...upTo(30) })];
  const prices = async () =>
    (await opened.cards(await opened.among([pick.id], shopper), shopper)).map(({ price }) => price);
  assert.deepEqual(await prices(), [90]);
  await change(pick, { sizes: JSON.stringify(pick.sizes.slice(0, 1)) });
  assert.deepEqual(await prices(), []);
});

test('products like a saved one never include it, and include its other colours once it is gone', async () => {
  const saved = productWith(at(1));
  const [colour, other] = [productWith(at(0.9), { groupId: saved.groupId }), productWith(at(0.8))];
  await stock([saved, colour, other, productWith(at(0.95), { category: 'dress' })]);
  const similar = (id) => findSimilar(services, id, shopperWith(), RATES);
  assert.deepEqual(ids((await similar(saved.id)).matches), [other.id]);
  await change(saved, { available: false });
  assert.deepEqual(ids((await similar(saved.id)).matches), [colour.id, other.id]);
  assert.equal(await similar(randomUUID()), null);
});
