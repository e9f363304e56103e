import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { readPhoto } from '../../training/Workbench.ts';
import { overlapOf } from '../../core/boxes.ts';
import { groupsFound, WORN_GROUPS } from '../../bench/quality/outdoorLooks.ts';
import { Catalogue } from '../../bench/quality/Catalogue.ts';
import { sampleProducts } from '../../training/sampleProducts.ts';
import { dataPath, needsData } from '../testing/sharedData.ts';
import { visionOn } from './createVision.ts';
import { corrected } from './corrected.ts';
import { CUT_VALUES } from './likeness/CutChances.ts';
import { dot, unit } from './likeness/vectors.ts';
import { memoised } from './memoised.ts';
import { prepareModels } from './models.ts';
import { normalisePhoto } from './normalisePhoto.ts';
import { LanePool } from './runtime/LanePool.ts';
import { testModelStore } from './testing/testModelStore.ts';

const models = await prepareModels(testModelStore);
const pool = new LanePool(2);
const vision = visionOn(pool, models);
after(() => vision.close());

const open = (photo) => vision.open(photo, new AbortController().signal);
const openSample = async (...path) => open(await readPhoto(dataPath(...path)));
const plain = async (width, height) =>
  normalisePhoto(
    await sharp({ create: { width, height, channels: 3, background: '#c0202c' } })
      .png()
      .toBuffer(),
  );

function assertUnit(vector) {
  assert.equal(vector.length, vision.recipe.dimensions);
  assert.ok(Math.abs(Math.hypot(...vector) - 1) < 1e-4);
}

test('a picture of any shape gives a unit vector', async () => {
  for (const [width, height] of [
    [1, 1],
    [1600, 2],
    [2, 1600],
  ]) {
    assertUnit(
      (await vision.embedProduct(await plain(width, height), { category: 'top', kind: null })).vector,
    );
  }
});

test("another detector's box gives a query vector, however thin or far out it is", async () => {
  const view = open(await plain(300, 400));
  for (const box of [
    { x: 0.5, y: 0.5, w: 0, h: 0 },
    { x: 0.999, y: 0.9, w: 0.2, h: 0.3 },
  ]) {
    const [queryVector] = await view.queryVectors({
      category: 'shoes',
      kind: null,
      colour: '',
      description: '',
      box,
    });
    assert.equal(queryVector.category, 'shoes');
    assertUnit(queryVector.vector);
  }
});

test('a cancelled view rejects, and one that nobody reads does no harm', async () => {
  const scan = new AbortController();
  const photo = await plain(300, 400);
  const view = vision.open(photo, scan.signal);
  vision.open(photo, scan.signal);
  scan.abort();
  await assert.rejects(view.detect(), { name: 'AbortError' });
  assert.equal((await open(photo).detectAs('top')).colour, 'red');
});

test('queryVectors reuse the passes that named the items', { skip: needsData }, async (t) => {
  const view = await openSample('looks', 'beach.jpg');
  const detections = await view.detect();
  const run = t.mock.method(pool, 'run');
  await Promise.all(detections.map((detection) => view.queryVectors(detection)));
  assert.ok(detections.length >= 2);
  assert.equal(run.mock.callCount(), 0);
});

test("Claude's boxes, a little off ours, cost no further pass", { skip: needsData }, async (t) => {
  const view = await openSample('looks', 'beach.jpg');
  const detections = await view.detect();
  const run = t.mock.method(pool, 'run');
  const shifted = (detection, by, speaker) => ({
    ...detection,
    box: { ...detection.box, x: detection.box.x + by * detection.box.w, h: (1 - by) * detection.box.h },
    statedBy: { box: speaker },
  });
  for (const detection of detections)
    assert.deepEqual(
      await view.queryVectors(shifted(detection, 0.06, 'claude')),
      await view.queryVectors(detection),
    );
  assert.equal(run.mock.callCount(), 0);

  for (const other of [shifted(detections[0], 0.7, 'claude'), shifted(detections[0], 0.06, 'shopper')])
    assert.notDeepEqual(await view.queryVectors(other), await view.queryVectors(detections[0]));
});

test('other formats and orientations give the same outfit', { skip: needsData }, async () => {
  const garments = async (name) =>
    (await (await openSample('formats', name)).detect()).filter(({ box }) => box.w * box.h > 0.03);
  const upright = await garments('orientation-1.jpg');
  assert.ok(upright.length > 0);
  for (const name of ['orientation-4.jpg', 'orientation-6.jpg', 'cmyk.jpg', 'alpha.png', 'outfit.heic']) {
    const found = await garments(name);
    assert.deepEqual(
      found.map(({ category }) => category),
      upright.map(({ category }) => category),
      name,
    );
    assert.ok(
      found.every(({ box }, i) => overlapOf(box, upright[i].box) > 0.85),
      name,
    );
  }
});

test("a phone's photo of a flower has no outfit", { skip: needsData }, async () => {
  assert.deepEqual(await (await openSample('formats', 'IMG_5195.HEIC')).detect(), []);
});

test('an unworn item is one item, of the right category', { skip: needsData }, async () => {
  const categories = {
    belt: 'accessory',
    bracelet: 'jewellery',
    earrings: 'jewellery',
    necklace: 'jewellery',
  };
  for (const [name, category] of Object.entries(categories)) {
    const detections = await (await openSample('unworn', `${name}.jpg`)).detect();
    assert.deepEqual(
      detections.map((detection) => detection.category),
      [category],
      name,
    );
  }
});

test('clothes worn outdoors find their own styles', { skip: needsData }, async () => {
  const products = (await sampleProducts()).filter(
    ({ shop, sku }, index) => shop === 'venia' && (index % 5 === 0 || sku.split('-')[0] in WORN_GROUPS),
  );
  const vectors = products.map(async (product) =>
    vision.embedProduct(await readPhoto(product.imagePath), product),
  );
  const catalogue = new Catalogue(
    products,
    (await Promise.all(vectors)).map(({ vector }) => vector),
    vision.recipe.calibration,
  );
  const scan = memoised(async (path) => {
    const view = open(await readPhoto(path));
    return Promise.all(
      (await view.detect()).map(async (detection) => ({ queryVectors: await view.queryVectors(detection) })),
    );
  });
  assert.deepEqual(await groupsFound(catalogue, scan), Object.keys(WORN_GROUPS));
});

test('another colour finds the same piece in that colour', { skip: needsData }, async () => {
  const colourways = (await sampleProducts()).filter(({ sku }) => sku.startsWith('mh01-'));
  const photos = await Promise.all(colourways.map(({ imagePath }) => readPhoto(imagePath)));
  const vectors = await Promise.all(
    photos.map((photo, index) => vision.embedProduct(photo, colourways[index])),
  );
  const catalogue = new Catalogue(
    colourways,
    vectors.map(({ vector }) => vector),
    vision.recipe.calibration,
  );
  const view = open(photos[colourways.findIndex(({ sku }) => sku === 'mh01-black')]);
  const hoodie = await view.detectAs('top');
  const firstFor = async (detection) =>
    catalogue.search(await view.queryVectors(detection)).find((hit) => hit.aboveFloor).product.sku;
  assert.equal(await firstFor(hoodie), 'mh01-black');
  assert.equal(await firstFor(corrected(hoodie, { colour: 'orange' })), 'mh01-orange');
  assert.equal(await firstFor(corrected(hoodie, { colour: 'grey' })), 'mh01-gray');
});

test(
  "a shopper's kind moves a query vector further than Claude's, and our own not at all",
  { skip: needsData },
  async () => {
    const view = await openSample('looks', 'vt10_look.jpg');
    const top = await view.detectAs('top');
    const [{ vector: seen }] = await view.queryVectors(top);
    const likeness = (vector) => unit(vector.slice(0, -CUT_VALUES - 1));
    const nearness = async (speaker) =>
      dot(
        likeness(seen),
        likeness(
          (await view.queryVectors({ ...top, kind: 'hoodie', statedBy: { kind: speaker } }))[0].vector,
        ),
      );
    const [ours, claude, shopper] = await Promise.all([undefined, 'claude', 'shopper'].map(nearness));
    assert.ok(ours > 0.9999 && claude < 0.995 && shopper < claude - 0.1, `${[ours, claude, shopper]}`);
  },
);

test('a name says what is sure of the cut, and nothing of what is hidden', { skip: needsData }, async () => {
  const garments = async (name) =>
    Object.groupBy(await (await openSample('looks', name)).detect(), (item) => item.category);
  const { dress } = await garments('vd04_look.jpg');
  assert.partialDeepStrictEqual(dress[0].cut, { length: 'maxi', sleeves: 'none' });
  assert.match(dress[0].description, / sleeveless maxi dress$/);
  const { top } = await garments('vsw09_look.jpg');
  assert.equal(top[0].cut.sleeves, undefined, 'under a cardigan');

  const { jpeg, width, height } = await readPhoto(dataPath('looks', 'vd04_look.jpg'));
  const toThigh = sharp(jpeg).extract({ left: 0, top: 0, width, height: Math.round(0.6 * height) });
  const { cut } = await open(await normalisePhoto(await toThigh.toBuffer())).detectAs('dress');
  assert.deepEqual([cut.length, cut.sleeves], [undefined, 'none']);
});

test('saris, abayas and hijabs are found and named', { skip: needsData }, async () => {
  const kinds = async (name) => (await (await openSample('dress', name)).detect()).map(({ kind }) => kind);
  assert.deepEqual(await kinds('sari-15.jpg'), ['sari']);
  assert.partialDeepStrictEqual((await kinds('abaya-33.jpg')).toSorted(), ['abaya', 'hijab']);
});

test("a shop's picture gives a department where it is sure", { skip: needsData }, async () => {
  const products = await sampleProducts();
  async function seenIn(sku) {
    const { imagePath, category, kind } = products.find((product) => product.sku.startsWith(sku));
    return (await vision.embedProduct(await readPhoto(imagePath), { category, kind })).department;
  }
  assert.deepEqual(await Promise.all(['mh01-', 'vt10-', '24-'].map(seenIn)), ['men', 'women', 'all']);
});
