import assert from 'node:assert/strict';
import { mkdir, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { describeShops } from '../describeShops.ts';
import { productPictureBlob } from '../productPicture.ts';
import { findShop, removeShop, ShopRemoved } from '../shops.ts';
import { row, rss, scratchFolder, table } from '../testing/feeds.ts';
import { openTestCatalogue } from '../testing/openTestCatalogue.ts';
import { picture } from '../testing/shopServer.ts';
import { addShop, refreshShop, refreshShopIfIdle } from './importShop.ts';

const { services, server, run, embedded, publish, searchable } = await openTestCatalogue();
const { db } = services;
const ABC = [row('a'), row('b'), row('c')];
const counts = ({ added, changed, gone, unchanged, embedded }) => ({
  added,
  changed,
  gone,
  unchanged,
  embedded,
});
const NONE = { added: 0, changed: 0, gone: 0, unchanged: 0, embedded: 0 };
const skus = async () => (await searchable()).map(({ sku }) => sku);

/** Keeps a picture waiting until `release` is called. */
function hold(name) {
  const [asked, released] = [Promise.withResolvers(), Promise.withResolvers()];
  server.replies.set(`/Acme/images/${name}`, async () => {
    asked.resolve();
    await released.promise;
    return picture(name);
  });
  return { asked: asked.promise, release: released.resolve };
}

test('a first import makes products searchable, each with a small picture', async () => {
  const sale = { sale_price: '5.00 USD', sale_price_effective_date: '2020-01-01/2020-02-01' };
  const report = await addShop(
    run,
    publish([
      row('a', sale),
      row('b', { price: '200.00 USD', sale_price: '20.00' }),
      row('x', { price: '' }),
    ]),
  );
  assert.deepEqual(counts(report), { ...NONE, added: 2, embedded: 2 });
  assert.deepEqual(report.skipped, [
    { reason: 'no price', count: 1, examples: [{ row: 4, reason: 'no price', value: null }] },
  ]);
  const products = await searchable();
  assert.deepEqual(
    products.map(({ price, tier, retailer, productUrl }) => [price, tier, retailer, productUrl]),
    [
      [3000, 'budget', 'Acme', 'https://shop.example/a'],
      [2000, 'designer', 'Acme', 'https://shop.example/b'],
    ],
  );
  const { width, height } = await sharp(
    await services.blobs.get(productPictureBlob(products[0].imageKey)),
  ).metadata();
  assert.deepEqual([width, height], [480, 640]);
});

test('an unchanged refresh fetches no picture and does not even load the models', async () => {
  const shop = publish(ABC);
  await addShop(run, shop);
  server.takePictureRequests();
  const report = await refreshShop({ ...run, vision: () => assert.fail('loaded') }, shop.id);
  assert.deepEqual([counts(report), server.takePictureRequests()], [{ ...NONE, unchanged: 3 }, []]);
});

test('a refresh touches only what changed, and ids stay', async () => {
  const shop = publish([...ABC, row('d')]);
  await addShop(run, shop);
  const before = await searchable();
  server.takePictureRequests();
  publish([
    row('a', { price: '25.00 USD' }),
    row('b', { image_link: 'images/b.jpg?v=2' }),
    row('c', { availability: 'out_of_stock' }),
    row('e'),
  ]);
  assert.deepEqual(counts(await refreshShop(run, shop.id)), {
    ...NONE,
    added: 1,
    changed: 2,
    gone: 2,
    embedded: 1,
  });
  assert.deepEqual(server.takePictureRequests(), ['b.jpg?v=2', 'e.jpg']);
  assert.deepEqual(
    (await searchable()).map(({ sku, price }) => [sku, price]),
    [
      ['a', 2500],
      ['b', 3000],
      ['e', 3000],
    ],
  );

  publish([row('a'), row('b', { image_link: 'images/b.jpg?v=2' }), row('c'), row('d')]);
  assert.equal((await refreshShop(run, shop.id)).embedded, 0);
  assert.deepEqual(server.takePictureRequests(), []);
  assert.deepEqual(
    (await searchable()).map(({ id }) => id),
    before.map(({ id }) => id),
  );
});

test('a product keeps its id when a size leaves or its colour is renamed', async () => {
  const size = (id, color) => row(id, { item_group_id: 'g', color, size: id, image_link: 'images/a.jpg' });
  const shop = publish([size('S', 'Red'), size('M', 'Red')]);
  await addShop(run, shop);
  const [{ id }] = await searchable();
  for (const color of ['Red', 'Crimson', 'Crimson']) {
    publish([size('M', color)]);
    await refreshShop(run, shop.id);
    assert.deepEqual(
      (await searchable()).map((product) => product.id),
      [id],
    );
  }
});

test('a product that changes category is embedded again from its stored picture', async () => {
  const shop = publish([row('a')]);
  await addShop(run, shop);
  server.takePictureRequests();
  publish([row('a', { title: 'Shirt Dress' })]);
  await refreshShop(run, shop.id);
  assert.deepEqual([embedded, server.takePictureRequests()], [['top', 'dress'], []]);
});

test('a refresh that is cut off, empty, an error page or half gone leaves the shop as it was', async () => {
  const shop = publish(ABC);
  await addShop(run, shop);
  const before = await searchable();
  const cheaper = ABC.map((cells) => ({ ...cells, price: '1.00 USD' }));
  for (const [reply, message] of [
    [rss(cheaper).slice(0, -40), /cut off/],
    [{ cut: table(cheaper) }, /connection/],
    ['', /empty/],
    ['<html><body>Back soon</body></html>', /web page/],
    [500, /answered 500/],
    [table(cheaper.slice(0, 1)), /drop 2 of the 3/],
  ]) {
    server.replies.set('/Acme/feed', reply);
    await assert.rejects(
      refreshShop(run, shop.id),
      (error) => message.test(error.message) && !error.message.includes('s3cret'),
    );
    assert.deepEqual(await searchable(), before);
    const [listed] = await describeShops(db);
    assert.match(listed, message);
    assert.doesNotMatch(listed, /s3cret/);
  }
  await refreshShop(run, shop.id, true);
  assert.deepEqual([await skus(), (await findShop(db, shop.id)).error], [['a'], null]);
});

test("adding a wrong feed under a shop's name keeps its feed and products", async () => {
  const shop = publish(ABC);
  await addShop(run, shop);
  await assert.rejects(addShop(run, { ...shop, source: publish([row('z')], 'Other').source }), /--force/);
  assert.deepEqual([await skus(), (await findShop(db, shop.id)).source], [['a', 'b', 'c'], shop.source]);
});

test('a feed with nothing usable adds no shop', async () => {
  await assert.rejects(addShop(run, publish([row('a', { price: '12.00' })])), /--currency/);
  server.replies.set('/Acme/images/a.jpg', 404);
  await assert.rejects(addShop(run, publish([row('a')])), /answered 404/);
  assert.deepEqual(await describeShops(db), []);
});

test('a picture that fails skips a new product, spares an old one, and is tried again', async () => {
  const shop = publish([row('a')]);
  await addShop(run, shop);
  const [old] = await searchable();
  publish([row('a', { image_link: 'images/d.jpg', price: '25.00 USD' }), row('b'), row('c')]);
  server.replies
    .set('/Acme/images/d.jpg', 503)
    .set('/Acme/images/b.jpg', 500)
    .set('/Acme/images/c.jpg', '<html>');
  const report = await refreshShop(run, shop.id);
  assert.deepEqual([report.keptPictures, report.picturesToRetry, report.skipped.length], [1, 2, 2]);
  assert.deepEqual(
    (await searchable()).map(({ imageKey, price }) => [imageKey, price]),
    [[old.imageKey, 2500]],
  );

  for (const name of 'bcd') server.replies.delete(`/Acme/images/${name}.jpg`);
  assert.deepEqual(counts(await refreshShop(run, shop.id)), { ...NONE, added: 2, changed: 1, embedded: 3 });
});

test('a picture host that is down is soon left alone', async () => {
  const rows = Array.from({ length: 200 }, (_, index) => row(`n${index}`));
  for (const { image_link } of rows) server.replies.set(`/Acme/${image_link}`, 500);
  await assert.rejects(addShop(run, publish(rows)), /200 rows skipped/);
  assert.ok(server.takePictureRequests().length < 60);
});

test('a feed on disk sees a rewritten picture, and follows no link out of its folder', async () => {
  const [folder, outside] = [await scratchFolder(), await scratchFolder()];
  await mkdir(join(folder, 'images'));
  await writeFile(join(folder, 'images/a.jpg'), await picture('a.jpg'));
  await writeFile(join(outside, 'b.jpg'), await picture('b.jpg'));
  await symlink(join(outside, 'b.jpg'), join(folder, 'images/b.jpg'));
  await writeFile(join(folder, 'feed.tsv'), table(ABC));
  const shop = { ...publish([]), source: join(folder, 'feed.tsv') };
  await addShop(run, shop);
  assert.deepEqual(await skus(), ['a']);
  await writeFile(join(folder, 'images/a.jpg'), await picture('c.jpg'));
  assert.deepEqual(counts(await refreshShop(run, shop.id)), { ...NONE, changed: 1, embedded: 1 });
});

test('an interrupted import keeps what it made, and resumes with the rest', async () => {
  const shop = publish([row('a'), row('b')]);
  const { release } = hold('b.jpg');
  const stop = new AbortController();
  const stopped = assert.rejects(addShop({ ...run, signal: stop.signal }, shop), { name: 'AbortError' });
  while ((await skus()).length === 0) await new Promise((resolve) => setTimeout(resolve, 20));
  stop.abort();
  await stopped;
  assert.equal((await findShop(db, shop.id)).importing, true);
  release();
  assert.deepEqual(counts(await addShop(run, shop)), { ...NONE, added: 1, unchanged: 1, embedded: 1 });
});

test('a second import of a shop waits for the first', async () => {
  const shop = publish([row('a')]);
  const { asked, release } = hold('a.jpg');
  const first = addShop(run, shop);
  await asked;
  assert.equal(await refreshShopIfIdle(run, shop.id), null);
  const second = refreshShop(
    { ...run, onProgress: (message) => /Waiting/.test(message) && release() },
    shop.id,
  );
  assert.deepEqual([(await first).added, counts(await second)], [1, { ...NONE, unchanged: 1 }]);
});

test('removing a shop ends its import', async () => {
  const shop = publish([row('a')]);
  const { asked, release } = hold('a.jpg');
  const ended = assert.rejects(addShop(run, shop), ShopRemoved);
  await asked;
  await removeShop(db, shop.id, services.now());
  release();
  await ended;
  assert.deepEqual([await skus(), await describeShops(db)], [[], []]);
});

test('a shop that is removed and added again has its old ids, with nothing embedded twice', async () => {
  const shop = publish(
    Array.from({ length: 210 }, (_, index) => row(`n${index}`, { image_link: 'images/a.jpg' })),
  );
  await addShop(run, shop);
  const ids = (await searchable()).map(({ id }) => id);
  await removeShop(db, shop.id, services.now());
  assert.deepEqual(await skus(), []);
  await addShop(run, shop);
  assert.deepEqual([(await searchable()).map(({ id }) => id), ids.length, embedded.length], [ids, 210, 1]);
});
