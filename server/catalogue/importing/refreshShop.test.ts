import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { test } from 'node:test';
import { describeShops } from '../describeShops.ts';
import { productPictureBlob } from '../productPicture.ts';
import { findShop } from '../shops.ts';
import { row, table } from '../testing/feeds.ts';
import { openTestCatalogue } from '../testing/openTestCatalogue.ts';
import { picture } from '../testing/shopServer.ts';
import { applySales } from '../upkeep/applySales.ts';
import { refreshDueShops } from '../upkeep/refreshDueShops.ts';
import { addShop, refreshShop } from './importShop.ts';

const { services, server, vision, run, embedded, publish, searchable } = await openTestCatalogue();
const { db, blobs, now, advanceClock } = services;
const HOUR = 3_600_000;
const rows = (ids) => [...ids].map((id) => row(id, { image_link: 'images/a.jpg' }));
const skus = async () => (await searchable()).map(({ sku }) => sku).join('');
const prices = async () => (await searchable()).map(({ price }) => price);

async function skusAfter(hours) {
  advanceClock(hours * HOUR);
  await refreshDueShops(services, vision, run.signal);
  return skus();
}

test('a new price shows at once, under the old picture, while the new one is fetched and embedded', async () => {
  const shop = publish([row('a', { price: '10.00 USD' })]);
  await addShop(run, shop);
  const [before] = await searchable();
  const [asked, sent, embedding, allowed] = Array.from({ length: 4 }, () => Promise.withResolvers());
  server.replies.set('/Acme/images/b.jpg', () => (asked.resolve(), sent.promise));
  const slow = {
    ...vision,
    embedProduct: (...input) => (
      embedding.resolve(),
      allowed.promise.then(() => vision.embedProduct(...input))
    ),
  };
  publish([row('a', { price: '99.00 USD', image_link: 'images/b.jpg' })]);
  const refresh = refreshShop({ ...run, vision: async () => slow }, shop.id);

  await asked.promise;
  const whileFetching = await searchable();
  sent.resolve(await picture('b.jpg'));
  await embedding.promise;
  const whileEmbedding = await prices();
  allowed.resolve();
  assert.equal((await refresh).changed, 1);
  assert.deepEqual([whileFetching[0].price, whileFetching[0].imageKey], [9900, before.imageKey]);
  assert.deepEqual(whileEmbedding, [9900]);
  assert.notEqual((await searchable())[0].imageKey, before.imageKey);
});

test('products stop matching three days after the first failure, until the feed is read again', async () => {
  const shop = publish(rows('abc'));
  await addShop(run, shop);
  const ids = (await searchable()).map(({ id }) => id);
  server.replies.set('/Acme/feed', 404);
  // Nothing ran for ten days, which is no failure.
  const days = [await skusAfter(240), await skusAfter(24), await skusAfter(24), await skusAfter(23.6)];
  assert.deepEqual(days, ['abc', 'abc', 'abc', 'abc']);
  assert.equal(await skusAfter(1), '');
  assert.match((await describeShops(db))[0], /0 products.*Failing since/s);

  publish(rows('abc'));
  await skusAfter(24);
  assert.deepEqual([(await searchable()).map(({ id }) => id), embedded.length], [ids, 1]);
  server.replies.set('/Acme/feed', 404);
  assert.equal(await skusAfter(24), 'abc');
});

test("losing over half the range is accepted only when the next day's feed agrees", async () => {
  const shop = publish(rows('abcdefg'));
  await addShop(run, shop);
  publish(rows('a'));
  assert.equal(await skusAfter(24), 'abcdefg');
  publish(rows('abc'));
  assert.equal(await skusAfter(24), 'abcdefg');
  await assert.rejects(refreshShop(run, shop.id), /drop 4 of the 7/);
  assert.equal(await skusAfter(24), 'abc');
  assert.equal((await findShop(db, shop.id)).failingSince, null);
});

test('losses that are each under half add up over a day, unless they were accepted', async () => {
  const ALL = 'abcdefghijklmnopqrstu';
  const shop = publish(rows(ALL));
  await addShop(run, shop);
  const countAfter = async (hours, count) => (
    publish(rows(ALL.slice(0, count))),
    (await skusAfter(hours)).length
  );
  assert.deepEqual([await countAfter(24, 11), await countAfter(24, 6)], [11, 11]);
  assert.match((await findShop(db, shop.id)).error, /drop 5 of the 11.*after 10 more/);
  publish(rows('abc'));
  await assert.rejects(refreshShop(run, shop.id), /--force/);
  await refreshShop(run, shop.id, true);
  assert.equal(await countAfter(24, 2), 2);
});

test('a table that is cut inside its last price never gives that price', async () => {
  const whole = table([row('a', { price: '30.00' }), row('b', { price: '129.00' })], ',');
  const shop = { ...publish([]), currency: 'USD' };
  const refreshTo = (reply, force) => (
    server.replies.set('/Acme/feed', reply),
    refreshShop(run, shop.id, force)
  );
  server.replies.set('/Acme/feed', whole);
  await addShop(run, shop);
  await assert.rejects(refreshTo(whole.slice(0, -5)), /cut off.*line break/);
  await assert.rejects(refreshShop(run, shop.id), /cut off/);
  await assert.rejects(addShop(run, shop), /cut off/);
  // Saved by an editor that writes no final line break.
  assert.equal((await refreshTo(whole.trimEnd())).unchanged, 2);
  await assert.rejects(refreshTo(whole.slice(0, -5)), /cut off.*last cell/);
  assert.deepEqual(await prices(), [3000, 12900]);
  await refreshTo(whole.replace('129.00\n', '99.00'));
  assert.deepEqual(await prices(), [3000, 9900]);
  await refreshTo(whole.replace('129.00\n', '99'), true);
});

test('a picture that is replaced at its address is noticed within a week, and at once by force', async () => {
  const shop = publish([row('a'), row('b')]);
  await addShop(run, shop);
  const keys = async () => (await searchable()).map(({ imageKey }) => imageKey);
  const [first, other] = await keys();
  server.replies.set('/Acme/images/a.jpg', await picture('second'));
  server.takePictureRequests();
  await skusAfter(5 * 24);
  assert.deepEqual(server.takePictureRequests(), []);
  advanceClock(24 * HOUR);
  assert.partialDeepStrictEqual(await refreshShop(run, shop.id), { changed: 1, unchanged: 1, embedded: 1 });
  const [second] = await keys();

  server.replies.set('/Acme/images/a.jpg', await picture('third')).set('/Acme/images/b.jpg', 404);
  assert.equal((await refreshShop(run, shop.id)).changed, 0);
  await refreshShop(run, shop.id, true);
  const [third, kept] = await keys();
  assert.deepEqual([new Set([first, second, third]).size, kept], [3, other]);
});

test("a change in what a product's words say of its cut makes its vector due", async () => {
  const shop = publish([row('a', { title: 'Midi Dress' })]);
  await addShop(run, shop);
  const dueAfter = async (title) => {
    publish([row('a', { title })]);
    await refreshShop({ ...run, leavesVectors: true }, shop.id);
    return (await db.selectFrom('vectorDue').select('productId').execute()).length;
  };
  assert.deepEqual([await dueAfter('Linen Midi Dress'), await dueAfter('Striped Maxi Dress')], [0, 1]);
  assert.deepEqual((await searchable())[0].statedCut, { length: 'maxi', pattern: 'striped' });
});

test('a feed whose rows all stop being readable is a failure, however often it agrees', async () => {
  await addShop(run, publish(rows('ab')));
  publish(rows('ab').map((cells) => ({ ...cells, price: 'ask' })));
  assert.deepEqual([await skusAfter(24), await skusAfter(24)], ['ab', 'ab']);
});

test('a refresh fetches lost pictures again, and keeps their vectors', async () => {
  const shop = publish([row('a'), row('b')]);
  await addShop(run, shop);
  const key = productPictureBlob((await searchable())[0].imageKey);
  const jpeg = await blobs.get(key);
  await blobs.remove(key);
  server.takePictureRequests();
  await refreshShop(run, shop.id);
  assert.deepEqual(
    [await blobs.get(key), server.takePictureRequests(), embedded.length],
    [jpeg, ['a.jpg'], 2],
  );
});

test('an import stops with the cause before the disk is full, and resumes once there is room', async (t) => {
  const onDisk = {
    ...run,
    services: { ...services, settings: { ...services.settings, S3_BUCKET: undefined } },
  };
  const shop = publish([row('a')]);
  await addShop(run, shop);
  const nearlyFull = t.mock.method(fs, 'statfs', async () => ({ bavail: 25_000, bsize: 1000 }));
  syncBuiltinESMExports();
  publish([row('a'), row('b')]);
  const failure = await refreshShop(onDisk, shop.id).catch((error) => error);
  const { failingSince } = await findShop(db, shop.id);
  advanceClock(24 * HOUR);
  await assert.rejects(refreshShop(onDisk, shop.id));
  nearlyFull.mock.restore();
  syncBuiltinESMExports();
  assert.match(failure.message, /nearly full, with 25 MB free/);
  assert.deepEqual((await findShop(db, shop.id)).failingSince, failingSince);
  assert.equal(await skus(), 'a');
  await refreshShop(run, shop.id);
  assert.equal(await skus(), 'ab');
});

const sized = (size, changes = {}) =>
  row(size, {
    item_group_id: 'g',
    title: 'Linen Shirt',
    color: 'Red',
    size,
    image_link: 'images/a.jpg',
    ...changes,
  });
const sizesOf = ({ sizes }) =>
  sizes.map(({ label, price, productUrl }) => `${label} ${price} ${productUrl}`).sort();

test('each size in stock keeps its own price and link, and the product its id', async () => {
  const feed = [sized('S', { availability: 'out_of_stock' }), sized('M', { price: '35.00 USD' }), sized('L')];
  const shop = { ...publish(feed), shipsTo: ['DE', 'FR'] };
  await addShop(run, shop);
  const [product] = await searchable();
  assert.deepEqual(sizesOf(product), ['L 3000 https://shop.example/L', 'M 3500 https://shop.example/M']);
  assert.ok(product.sizes.find(({ label }) => label === 'M').keys.includes('letters:M'));

  publish([sized('M', { price: '35.00 USD', condition: 'used' })]);
  await refreshShop(run, shop.id);
  const [after] = await searchable();
  assert.deepEqual(
    [after.id, after.price, sizesOf(after)],
    [product.id, 3500, ['M 3500 https://shop.example/M']],
  );
  assert.deepEqual([product.secondHand, after.secondHand], [false, true]);
  assert.deepEqual((await findShop(db, shop.id)).shipsTo, ['DE', 'FR']);
});

test('a sale on one size starts and ends on time, and the product follows its cheapest size', async () => {
  const inHours = (hours) => new Date(now().getTime() + hours * HOUR);
  const dates = `${inHours(1).toISOString()}/${inHours(3).toISOString()}`;
  const sale = { price: '40.00 USD', sale_price: '20.00 USD', sale_price_effective_date: dates };
  await addShop(run, publish([sized('S'), sized('M', sale)]));
  for (const [hours, price, page, medium] of [
    [0, 3000, 'S', 4000],
    [2, 2000, 'M', 2000],
    [4, 3000, 'S', 4000],
  ]) {
    await applySales(db, inHours(hours));
    const [product] = await searchable();
    assert.deepEqual([product.price, product.productUrl], [price, `https://shop.example/${page}`]);
    assert.deepEqual(sizesOf(product), [
      `M ${medium} https://shop.example/M`,
      'S 3000 https://shop.example/S',
    ]);
  }
});

test("a shop's headers and columns are kept for its refreshes, until they are cleared", async () => {
  const { title, ...cells } = row('a');
  const shop = publish([{ ...cells, Bezeichnung: title }]);
  const own = { columns: { title: 'Bezeichnung' }, headers: { authorization: 'Bearer s3cret' } };
  await addShop(run, { ...shop, ...own });
  assert.equal((await refreshShop(run, shop.id)).unchanged, 1);
  assert.partialDeepStrictEqual(await findShop(db, shop.id), own);
  assert.doesNotMatch((await describeShops(db))[0], /s3cret/);
  await addShop(run, { ...publish([row('a')]), columns: null, headers: null });
  assert.partialDeepStrictEqual(await findShop(db, shop.id), { columns: null, headers: null });
});
