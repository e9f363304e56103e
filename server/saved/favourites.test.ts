import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { openTestApp } from '../app/testing/openTestApp.ts';
import { at, recipeWithFloor } from '../catalogue/search/testing/searchTerms.ts';
import { inSizes, productWith, stockProducts } from '../catalogue/search/testing/stockProducts.ts';
import { addProduct } from './testing/addProduct.ts';

const api = await openTestApp();
const { db } = api.services;
after(() => api.close());

const list = async (user) => (await user.call('GET', '/favourites')).body.items;

test('a product is a favourite once: a repeat returns it, and another id is a 409', async () => {
  const user = await api.signUp();
  const wish = { id: randomUUID().toUpperCase(), productMatchId: await addProduct(db) };
  const replies = await Promise.all([1, 2, 3, 4, 5].map(() => user.call('POST', '/favourites', wish)));
  for (const { status, body } of replies) assert.deepEqual([status, body], [201, replies[0].body]);

  const duplicate = await user.call('POST', '/favourites', { productMatchId: wish.productMatchId });
  assert.deepEqual([duplicate.status, duplicate.body.code], [409, 'duplicate_favourite']);
  const reused = await user.call('POST', '/favourites', { ...wish, productMatchId: await addProduct(db) });
  assert.deepEqual([reused.status, reused.body.code], [409, 'conflict']);
  assert.deepEqual(await list(user), [replies[0].body]);
  assert.deepEqual(await db.selectFrom('signal').selectAll().execute(), []);
});

test("unsaving takes either id, can be repeated, and leaves another user's favourite", async () => {
  const [user, other] = [await api.signUp(), await api.signUp()];
  const wish = { id: randomUUID(), productMatchId: await addProduct(db) };
  await other.call('POST', '/favourites', wish);
  for (const id of [wish.id, wish.productMatchId]) {
    assert.equal((await user.call('POST', '/favourites', wish)).status, 201);
    for (let n = 0; n < 2; n++) assert.equal((await user.call('DELETE', `/favourites/${id}`)).status, 204);
    assert.deepEqual(await list(user), []);
  }
  assert.equal((await list(other)).length, 1);
});

test('the snapshot outlives the price, the stock and the product', async () => {
  const user = await api.signUp();
  const id = await addProduct(db, { title: 'Yukata "藍" <b>', price: 3500, currency: 'JPY' });
  const { body: saved } = await user.call('POST', '/favourites', { productMatchId: id });
  assert.partialDeepStrictEqual(saved, {
    available: true,
    snapshot: { title: 'Yukata "藍" <b>', price: 3500, currency: 'JPY' },
  });

  await db.updateTable('product').set({ price: 9000, available: false }).where('id', '=', id).execute();
  assert.deepEqual(await list(user), [{ ...saved, available: false, today: null }]);
  await db.deleteFrom('product').where('id', '=', id).execute();
  assert.deepEqual(await list(user), [{ ...saved, available: false, today: null }]);

  const { body: collection } = await user.call('POST', '/collections', { name: 'Gone' });
  const entry = await user.call('POST', `/collections/${collection.id}/entries`, {
    kind: 'product',
    refId: id,
  });
  assert.deepEqual(entry.body.snapshot, saved.snapshot);
  await user.call('DELETE', `/favourites/${id}`);
  assert.deepEqual(
    (await user.call('POST', '/favourites', { productMatchId: id })).body.snapshot,
    saved.snapshot,
  );
  assert.equal((await user.call('POST', '/signals', { productMatchId: id, event: 'click' })).status, 201);
  assert.equal((await (await api.signUp()).call('POST', '/favourites', { productMatchId: id })).status, 404);
});

test("a snapshot has the price of the shopper's size, and today's price stands beside it", async () => {
  const user = await api.signUp();
  await user.call('PATCH', '/profile', { sizes: { top: { system: 'letters', value: 'M' } } });
  const stock = (prices) => ({ sizes: JSON.stringify(inSizes('top', prices).sizes), price: prices.S });
  const id = await addProduct(db, stock({ S: 2000, M: 2600 }));
  const restock = (prices) => db.updateTable('product').set(stock(prices)).where('id', '=', id).execute();
  await user.call('POST', '/favourites', { productMatchId: id });
  const entries = `/collections/${(await user.call('POST', '/collections', { name: 'Mine' })).body.id}/entries`;
  await user.call('POST', entries, { kind: 'product', refId: id });
  const rows = async () => [...(await list(user)), ...(await user.call('GET', entries)).body.items];

  await restock({ S: 2000, M: 2200 });
  const snapshot = { price: 26, productUrl: 'https://shop.example/size/M' };
  assert.partialDeepStrictEqual(await rows(), Array(2).fill({ snapshot, today: { price: 22 } }));
  await restock({ S: 2000 });
  assert.partialDeepStrictEqual(await rows(), Array(2).fill({ snapshot, available: true, today: null }));
});

test('a product that is gone finds its like, within the budget or a wider one', async () => {
  const user = await api.signUp();
  await user.call('PATCH', '/profile', { budgetMin: 0, budgetMax: 30 });
  const [gone, alike] = [productWith(at(1), { available: false }), productWith(at(0.9), { price: 4500 })];
  await stockProducts(db, recipeWithFloor(0.5), [gone, alike, productWith(at(0.1))]);
  const similar = (id, query = '') => user.call('GET', `/products/${id}/similar${query}`);

  assert.partialDeepStrictEqual((await similar(gone.id)).body, { matches: [], nearestPrice: { amount: 45 } });
  const { matches } = (await similar(gone.id, '?max=45')).body;
  assert.deepEqual(
    matches.map(({ id }) => id),
    [alike.id],
  );
  assert.equal((await similar(randomUUID())).status, 404);
});

test('pages hold every row once, newest first, with tied times and while rows come and go', async () => {
  const user = await api.signUp();
  for (let n = 0; n < 12; n++)
    await user.call('POST', '/favourites', { productMatchId: await addProduct(db) });
  const tied = (await list(user)).slice(3, 9);
  await db
    .updateTable('favourite')
    .set({ savedAt: new Date(tied[0].savedAt) })
    .where(
      'id',
      'in',
      tied.map(({ id }) => id),
    )
    .execute();
  const all = await list(user);
  const times = all.map(({ savedAt }) => savedAt);
  assert.deepEqual(times, times.toSorted().reverse());

  const pages = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await user.call('GET', `/favourites?limit=4${cursor && `&cursor=${cursor}`}`);
    pages.push(body.items);
    cursor = body.nextCursor;
    await user.call('DELETE', `/favourites/${body.items.at(-1).id}`);
    await user.call('POST', '/favourites', { productMatchId: await addProduct(db) });
  }
  assert.equal(pages.length, 3);
  assert.deepEqual(pages.flat(), all);
});

test('a product says whether it is still on offer', async () => {
  const user = await api.signUp();
  const ids = [await addProduct(db), await addProduct(db, { available: false }), randomUUID()];
  const replies = await Promise.all(ids.map((id) => user.call('GET', `/products/${id}`)));
  assert.deepEqual(
    replies.map(({ body }) => body.available),
    [true, false, false],
  );
});
