import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../../scans/testing/scanning.ts';
import { addShop, refreshShop } from '../importing/importShop.ts';
import { productPictureBlob } from '../productPicture.ts';
import { removeShop } from '../shops.ts';
import { row } from '../testing/feeds.ts';
import { openTestCatalogue } from '../testing/openTestCatalogue.ts';
import { embedDue } from './embedDue.ts';
import { claim, dueRows, isStillReading, queueCatalogue } from './vectorsDue.ts';

const { services, vision, run, embedded, publish, searchable } = await openTestCatalogue();
const { db, blobs } = services;
const { version, dimensions } = vision.recipe;
const storeOnly = { ...run, leavesVectors: true };
const unit = (place) => ({
  vector: Float32Array.from({ length: dimensions }, (_, index) => Number(index === place)),
  cut: {},
  department: 'all',
});
const workerWith = (embedProduct) => ({ ...run, vision: { ...vision, lanes: 1, embedProduct } });
const work = () => embedDue({ ...run, vision });

test("a worker shares an import's pictures, none is embedded twice, and the import waits for all", async () => {
  const done = { command: 0, worker: 0 };
  const embedAs = (name) => async () => {
    done[name]++;
    await eventually(() => done.command > 0 && done.worker > 0);
    return unit(0);
  };
  const shop = publish(Array.from({ length: 30 }, (_, index) => row(`n${index}`)));
  let report;
  await Promise.all([
    addShop({ ...run, vision: async () => workerWith(embedAs('command')).vision }, shop).then(
      async (ended) => (report = { ...ended, searchable: (await searchable()).length }),
    ),
    embedDue(workerWith(embedAs('worker')), { isFinished: async () => report !== undefined }),
  ]);
  assert.deepEqual([done.command + done.worker, report.embedded, report.searchable], [30, 30, 30]);
});

test("the shops are still being read until a first import is embedded, but not for a day's changes", async () => {
  const shop = publish([row('a')]);
  await addShop(storeOnly, shop);
  assert.equal(await isStillReading(db, version), true);
  await work();
  assert.equal(await isStillReading(db, version), false);

  publish([row('a'), row('b')]);
  await refreshShop(storeOnly, shop.id);
  assert.deepEqual([await isStillReading(db, version), (await searchable()).length], [false, 1]);
  await work();
  assert.equal((await searchable()).length, 2);
});

test('what a killed worker had in hand is taken again once its claim has run out', async () => {
  await addShop(storeOnly, publish([row('a')]));
  await claim(db, dueRows(db, version), 1);
  assert.equal(await work(), 0);
  await db
    .updateTable('vectorDue')
    .set({ claimedUntil: new Date(0) })
    .execute();
  assert.equal(await work(), 1);
});

test('a picture that changes while it is embedded ends with the vector of the new one', async () => {
  const shop = publish([row('a')]);
  await addShop(storeOnly, shop);
  let passes = 0;
  await embedDue(
    workerWith(async () => {
      const place = passes++;
      if (place > 0) return unit(place);
      publish([row('a', { image_link: 'images/b.jpg' })]);
      await refreshShop(storeOnly, shop.id);
      await eventually(async () => (await searchable()).length === 1);
      return unit(place);
    }),
  );
  const { embedding } = await db.selectFrom('productVector').select('embedding').executeTakeFirstOrThrow();
  assert.equal(JSON.parse(embedding).indexOf(1), 1);
});

test('a shop that is removed with vectors still due gets them when it is added again', async () => {
  const shop = publish([row('a')]);
  await addShop(run, shop);
  publish([row('a', { image_link: 'images/c.jpg' }), row('b')]);
  await refreshShop(storeOnly, shop.id);
  await removeShop(db, shop.id, new Date());
  await queueCatalogue(db, version);
  embedded.length = 0;
  await addShop(run, shop);
  assert.deepEqual([(await searchable()).length, embedded.length], [2, 2]);
});

test('a picture that is lost or damaged before it is embedded holds nothing up, and a refresh mends it', async () => {
  const shop = publish([row('a'), row('b'), row('c')]);
  await addShop(storeOnly, shop);
  const products = await db.selectFrom('product').select('imageKey').orderBy('sku').execute();
  const [lost, damaged] = products.map(({ imageKey }) => productPictureBlob(imageKey));
  await blobs.remove(lost);
  await blobs.put(damaged, (await blobs.get(damaged)).subarray(0, 700));
  assert.deepEqual([await work(), await isStillReading(db, version)], [1, false]);
  await refreshShop(run, shop.id);
  assert.deepEqual([(await searchable()).length, embedded.length], [3, 3]);
});

test("a picture's department stands where the shop states none, and outlasts a refresh", async () => {
  const rows = (price) => [
    row('a', { price }),
    row('b', { price, gender: 'female' }),
    row('c', { price, gender: 'unisex' }),
  ];
  const departments = async () => {
    const found = await db
      .selectFrom('productVector')
      .innerJoin('product', 'product.id', 'productId')
      .select('productVector.department')
      .orderBy('sku')
      .execute();
    return found.map(({ department }) => department);
  };
  const shop = publish(rows('10.00 USD'));
  await addShop(storeOnly, shop);
  await embedDue(workerWith(async () => ({ ...unit(0), department: 'men' })));
  assert.deepEqual(await departments(), ['men', 'women', 'all']);
  publish(rows('12.00 USD'));
  await refreshShop(storeOnly, shop.id);
  assert.deepEqual(await departments(), ['men', 'women', 'all']);
});

test('products that share a picture each keep the cut that their own words state', async () => {
  const skirt = (id, title) => row(id, { title, product_type: 'Skirts', image_link: 'images/a.jpg' });
  await addShop(run, publish([skirt('a', 'Mini skirt'), skirt('b', 'Maxi skirt')]));
  const products = await db.selectFrom('product').select('cut').orderBy('sku').execute();
  assert.deepEqual(
    products.map(({ cut }) => cut.length),
    ['mini', 'maxi'],
  );
});
