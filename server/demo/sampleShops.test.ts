import assert from 'node:assert/strict';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { CATEGORIES } from '../../core/taxonomy.ts';
import { describeShops } from '../catalogue/describeShops.ts';
import { isStillReading } from '../catalogue/embedding/vectorsDue.ts';
import { addShop } from '../catalogue/importing/importShop.ts';
import { shopIdOf } from '../catalogue/shops.ts';
import { row, scratchFolder, table } from '../catalogue/testing/feeds.ts';
import { openTestCatalogue } from '../catalogue/testing/openTestCatalogue.ts';
import { picture } from '../catalogue/testing/shopServer.ts';
import { expectSampleShops, loadPhotographedShops, loadSampleShops } from './sampleShops.ts';

const { services, server, vision, run, embedded, publish, searchable } = await openTestCatalogue();
const retailers = async () => (await searchable()).map(({ retailer }) => retailer);

async function writeSamples(shops) {
  const folder = await scratchFolder();
  for (const [name, rows] of Object.entries(shops)) {
    await mkdir(join(folder, name, 'images'), { recursive: true });
    await writeFile(join(folder, name, 'feed.tsv'), table(rows));
    for (const { id } of rows)
      await writeFile(join(folder, name, `images/${id}.jpg`), await picture(`${id}.jpg`));
  }
  return folder;
}

/** Returns what it told the operator. */
async function load(OUTFIT_SAMPLES, { signal = run.signal, models = vision } = {}) {
  const notes = [];
  const settings = { ...services.settings, OUTFIT_SAMPLES };
  await loadPhotographedShops({
    services: { ...services, settings },
    vision: async () => models,
    signal,
    onProgress: (note) => notes.push(note),
  });
  return notes;
}

const TWO_SHOPS = { luma: [row('a')], venia: [row('b')] };

test('samples say that they are samples, and a second start has nothing to do', async () => {
  const folder = await writeSamples(TWO_SHOPS);
  await load(folder);
  assert.deepEqual(
    (await searchable()).map(({ retailer, productUrl }) => [retailer, productUrl]),
    [
      ['Luma (sample)', '/sample'],
      ['Venia (sample)', '/sample'],
    ],
  );
  assert.deepEqual(await load(folder), []);
});

test('a category at the end of a feed is among the first to fill, and the next start resumes', async () => {
  const shirts = Array.from({ length: 40 }, (_, index) => row(`s${index}`));
  const folder = await writeSamples({ luma: [...shirts, row('z', { title: 'Tote' })] });
  const stop = new AbortController();
  // Any one real vector will do for all, since only their order matters here.
  let vector;
  const asked = [];
  const models = {
    ...vision,
    embedProduct(photo, facts) {
      asked.push(facts.category);
      if (facts.category === 'bag') stop.abort();
      return (vector ??= vision.embedProduct(photo, facts));
    },
  };
  await load(folder, { signal: stop.signal, models });
  assert.ok(asked.indexOf('bag') < 20, asked.join());
  assert.ok((await searchable()).some(({ category }) => category === 'bag'));
  await load(folder, { models });
  assert.deepEqual([(await searchable()).length, asked.length], [41, 41]);
});

for (const name of ['luma', 'Mine']) {
  test(`a sample's feed added as "${name}" replaces the samples, with nothing doubled or embedded again`, async () => {
    const folder = await writeSamples(TWO_SHOPS);
    await load(folder);
    await addShop(run, { id: shopIdOf(name), name, source: join(folder, 'luma/feed.tsv'), sample: false });
    await load(folder);
    assert.deepEqual([await retailers(), embedded.length], [[name], 2]);
    assert.equal((await searchable())[0].productUrl, 'https://shop.example/a');
    assert.equal((await describeShops(services.db)).length, 1);
  });
}

test('samples that are still loading give way too', async () => {
  const asked = Promise.withResolvers();
  const released = Promise.withResolvers();
  server.replies.set('/slow.jpg', () => (asked.resolve(), released.promise));
  const loading = load(await writeSamples({ luma: [row('a', { image_link: `${server.url}/slow.jpg` })] }));
  await asked.promise;
  await addShop(run, publish([row('b')]));
  released.resolve(await picture('a.jpg'));
  await loading;
  assert.deepEqual(await retailers(), ['Acme']);
});

test('a shop that fails to import leaves the samples', async () => {
  await load(await writeSamples(TWO_SHOPS));
  server.replies.set('/Acme/images/a.jpg', 404);
  await assert.rejects(addShop(run, publish([row('a')])));
  assert.equal((await retailers()).length, 2);
});

test('without the folder it downloads samples, or says how to add a shop', async () => {
  const absent = join(await scratchFolder(), 'absent');
  assert.match((await load(absent)).join(), /could not be downloaded.*shops add/);

  const index =
    'image,sender_id,label,kids\na,1,Dress,False\nb,1,Shoes,False\nc,1,Dress,True\nd,1,Not sure,False\n';
  server.replies.set('/set/images.csv', index).set('/set/images/b.jpg', 500);
  await load(absent);
  server.replies.clear();
  server.takePictureRequests();
  await load(absent);
  assert.deepEqual(server.takePictureRequests(), ['b.jpg']);
  assert.deepEqual(
    (await searchable()).map(({ title, category }) => [title, category]),
    [
      ['Sample dress (made-up price)', 'dress'],
      ['Sample shoes (made-up price)', 'shoes'],
    ],
  );
});

/** A whole start of the demo. Returns what results would have said at each step of it. */
async function start(OUTFIT_SAMPLES) {
  const demo = { ...services, settings: { ...services.settings, OUTFIT_SAMPLES } };
  const isReading = () => isStillReading(services.db, vision.recipe.version);
  // Any one real vector will do for all.
  let vector;
  const models = { ...vision, embedProduct: (...input) => (vector ??= vision.embedProduct(...input)) };
  await expectSampleShops(demo);
  const steps = [isReading()];
  await loadSampleShops(demo, models, { signal: run.signal, onProgress: () => steps.push(isReading()) });
  return [...new Set(await Promise.all([...steps, isReading()]))];
}

async function drawnCategories() {
  const drawings = (await searchable()).filter(({ retailer }) => retailer === 'Drawings (sample)');
  assert.ok(
    drawings.every(({ title, productUrl }) => title.startsWith('Drawing: ') && productUrl === '/sample'),
  );
  return CATEGORIES.filter((category) => drawings.some((drawing) => drawing.category === category));
}

test('with no samples and no download, drawings fill every category', async () => {
  const OUTFIT_HOME = services.settings.OUTFIT_HOME;
  await rm(join(OUTFIT_HOME, 'samples'), { recursive: true, force: true });
  assert.deepEqual(await start(join(await scratchFolder(), 'absent')), [true, false]);
  assert.deepEqual(await drawnCategories(), CATEGORIES);
  const products = await searchable();
  const feed = await readFile(join(OUTFIT_HOME, 'starter/feed.tsv'), 'utf8');
  assert.equal(new Set(products.map(({ imageKey }) => imageKey)).size, feed.trim().split('\n').length - 1);
});

test('drawings fill only what the samples leave empty, and go once it is filled', async () => {
  const rows = ['Shirt', 'Jeans', 'Dress', 'Coat', 'Boots', 'Tote', 'Belt'].map((title) =>
    row(title, { title }),
  );
  await start(await writeSamples({ luma: rows }));
  assert.deepEqual(await drawnCategories(), ['jewellery']);
  await start(await writeSamples({ luma: [...rows, row('Necklace', { title: 'Necklace' })] }));
  assert.deepEqual([await drawnCategories(), (await describeShops(services.db)).length], [[], 1]);
});

test('an empty folder means no samples at all', async () => {
  assert.equal((await start(await scratchFolder())).at(-1), false);
  assert.deepEqual(await describeShops(services.db), []);
});
