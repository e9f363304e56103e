import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { sql } from 'kysely';
import { openTestServices } from '../../testing/openTestServices.ts';
import { findMatches } from './findMatches.ts';
import { storeVectors } from './storeVectors.ts';
import { productWith, stockInBulk, stockProducts } from './testing/stockProducts.ts';
import { at, QUERY_VECTOR, RATES, recipeWithFloor, shopperWith } from './testing/searchTerms.ts';

const services = await openTestServices();
const { db } = services;
after(() => services.close());
beforeEach(async () => {
  await sql`truncate product, product_vector, shop cascade`.execute(db);
});

const recipe = recipeWithFloor(0.3);
const times = (length, make) => Array.from({ length }, (_, n) => make(n));
const stock = (products) => stockProducts(db, recipe, products);
const ids = (products) => products.map(({ id }) => id);
const upTo = (max, min = 0) => ({ budget: { min, max, currency: 'USD' } });
async function search(shopper = {}, rates = RATES, version = recipe.version) {
  const query = { version, queryVectors: [{ category: 'top', vector: QUERY_VECTOR }] };
  return findMatches(services, query, shopperWith(shopper), rates);
}
const found = async (...terms) => ids((await search(...terms)).matches);
const change = ({ id }, values) => db.updateTable('product').set(values).where('id', '=', id).execute();

test('9,000 close products over the budget hide neither the cheap matches nor the nearest price', async () => {
  const cheap = times(25, (n) => productWith(at(0.6 - n / 100, n)));
  const dear = times(9000, (n) => productWith(at(0.8 + (n % 190) / 1000, n), { price: 20_000 }));
  await stockInBulk(db, recipe, () => stock([...dear, ...cheap]));

  assert.deepEqual(await found(upTo(30)), ids(cheap.slice(0, 20)));
  assert.deepEqual((await search(upTo(10))).nearestPrice, {
    amount: 20,
    currency: 'USD',
    approximate: false,
  });
});

test('a dress in four colours is one card, in the closest colour', async () => {
  const groupId = randomUUID();
  const colours = [0.6, 0.9, 0.7, 0.8].map((likeness) => productWith(at(likeness), { groupId }));
  await stock(colours);
  assert.deepEqual(await found(), [colours[1].id]);
});

test('the closest colour stands for its group even from a tier that ranks lower', async () => {
  const groupId = randomUUID();
  const others = times(20, () => productWith(at(0.9), { tier: 'designer' }));
  const cheapColour = productWith(at(0.7), { groupId });
  await stock([cheapColour, productWith(at(0.8), { groupId, tier: 'designer', price: 9000 }), ...others]);
  assert.deepEqual((await found()).sort(), ids(others).sort());
  assert.equal((await found(upTo(30)))[0], cheapColour.id);
});

test('30 groups in 4 colours, 5 of them dismissed or sold out, give 20 cards of 20 groups', async () => {
  const groups = times(30, (group) => {
    const facts = { groupId: randomUUID(), available: group > 1 };
    return times(4, (colour) => productWith(at(0.95 - group / 100 - colour / 500), facts));
  });
  await stock(groups.flat());
  const dismissed = groups.slice(2, 5).map((colours) => colours[3].id);
  assert.deepEqual(await found({ dismissed }), ids(groups.slice(5, 25).map(([closest]) => closest)));
});

test('hundreds of colours of one group do not shorten the list', async () => {
  const groupId = randomUUID();
  const others = times(25, (n) => productWith(at(0.6 - n / 100, n)));
  await stock([...times(500, (n) => productWith(at(0.9, n), { groupId })), ...others]);
  assert.deepEqual((await found()).slice(1), ids(others.slice(0, 19)));
});

test('a €26 product is within $30 at a rate of 1.10, and not at 1.20', async () => {
  await stock([productWith(at(0.9), { currency: 'EUR', price: 2600 })]);
  const atRate = (USD) => search(upTo(30), { ...RATES, perEuro: { EUR: 1, USD } });
  assert.deepEqual((await atRate(1.1)).matches[0].displayPrice, {
    amount: 28.6,
    currency: 'USD',
    approximate: true,
  });
  assert.deepEqual(await atRate(1.2), {
    matches: [],
    nearestPrice: { amount: 31.2, currency: 'USD', approximate: true },
  });
});

test('a product under the floor, or with no rate, is neither a match nor a nearest price', async () => {
  await stock([productWith(at(0.29)), productWith(at(0.9), { currency: 'CHF' })]);
  for (const max of [10, 100]) assert.deepEqual(await search(upTo(max)), { matches: [], nearestPrice: null });
});

test('the nearest price may lie under the minimum', async () => {
  await stock([4500, 21_000].map((price) => productWith(at(0.9), { price })));
  assert.equal((await search(upTo(200, 50))).nearestPrice.amount, 45);
});

test("search follows a product's price, stock and department at once", async () => {
  const product = productWith(at(0.9), { price: 5000 });
  await stock([product]);
  const shopper = { ...upTo(30), department: 'women' };
  for (const [values, isShown] of [
    [{ price: 2500 }, true],
    [{ available: false }, false],
    [{ available: true }, true],
    [{ department: 'men' }, false],
  ]) {
    await change(product, values);
    assert.deepEqual(await found(shopper), isShown ? [product.id] : []);
  }
});

test('versions never mix', async () => {
  const next = { ...recipe, version: 'next' };
  const [both, old] = [productWith(at(0.5)), productWith(at(0.9))];
  await stock([both, old]);
  await storeVectors(db, next, [{ productId: both.id, vector: at(1) }]);
  assert.deepEqual(await found(), [old.id, both.id]);
  assert.deepEqual(await found({}, RATES, 'next'), [both.id]);
});

test('the next best take the place of hundreds that sold out or were deleted a moment ago', async () => {
  const products = times(300, (n) => productWith(at(0.95 - n / 500, n)));
  await stock(products);
  assert.deepEqual(await found(), ids(products.slice(0, 20)));
  const [soldOut, deleted] = [ids(products.slice(0, 100)), ids(products.slice(100, 200))];
  await db.updateTable('product').set({ available: false }).where('id', 'in', soldOut).execute();
  await db.deleteFrom('product').where('id', 'in', deleted).execute();
  assert.deepEqual(await found(), ids(products.slice(200, 220)));
});

test('a product that moves to another group is found there', async () => {
  const [moved, other] = [productWith(at(0.9)), productWith(at(0.8))];
  await stock([moved, other]);
  assert.deepEqual(await found(), [moved.id, other.id]);
  await change(moved, { groupId: other.groupId });
  assert.deepEqual(await found(), [moved.id]);
});
