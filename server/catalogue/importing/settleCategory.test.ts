import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { dataPath, needsData } from '../../testing/sharedData.ts';
import { readSource, row } from '../testing/feeds.ts';
import { openTestCatalogue } from '../testing/openTestCatalogue.ts';
import { addShop, refreshShop } from './importShop.ts';

const { server, run, publish, searchable } = await openTestCatalogue();

test('the picture settles what the words leave in doubt, once', { skip: needsData }, async () => {
  const { offers } = await readSource({ source: dataPath('shops/arcade/feed.tsv') });
  for (const [name, category] of [
    ['sneakers', 'shoes'],
    ['handbag', 'bag'],
  ]) {
    const { image } = offers.find((offer) => offer.category === category);
    server.replies.set(`/Acme/${name}.jpg`, await readFile(new URL(image)));
  }
  const shop = publish([
    row('filed', { title: 'Blazer Low', product_type: 'Shoes', image_link: 'sneakers.jpg' }),
    row('misfiled', { title: 'Leather Handbag', product_type: 'Shoes', image_link: 'handbag.jpg' }),
    row('unnamed', { title: 'The Margot', gender: 'female', image_link: 'handbag.jpg' }),
    row('unworn', { title: 'Camp Stool', image_link: 'stool.jpg' }),
  ]);
  const categories = async () => (await searchable()).map(({ sku, category }) => `${sku} ${category}`);
  const settled = ['filed shoes', 'misfiled bag', 'unnamed bag'];

  await addShop(run, shop);
  assert.deepEqual(await categories(), settled);
  assert.ok(!server.takePictureRequests().includes('stool.jpg'));

  const again = await refreshShop({ ...run, vision: () => assert.fail('loaded the models') }, shop.id);
  assert.deepEqual([again.unchanged, await categories()], [3, settled]);
});

test('a row that names no garment, and whose picture shows none, is skipped', async () => {
  const shop = publish([row('a'), row('b', { title: 'The Margot', size: 'M' })]);
  const { added, skipped } = await addShop(run, shop);
  assert.equal(added, 1);
  assert.match(skipped[0].reason, /the picture shows none/);
});
