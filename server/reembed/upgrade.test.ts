import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { embedDue } from '../catalogue/embedding/embedDue.ts';
import { retryLost } from '../catalogue/embedding/vectorsDue.ts';
import { productPictureBlob } from '../catalogue/productPicture.ts';
import { productWith, stockProducts } from '../catalogue/search/testing/stockProducts.ts';
import { recipeWithFloor } from '../catalogue/search/testing/searchTerms.ts';
import { startWork } from '../cli/startWork.ts';
import { startClaudeStandIn } from '../demo/claudeStandIn.ts';
import { openTestApp } from '../app/testing/openTestApp.ts';
import { SCAN_QUEUE } from '../scans/queues.ts';
import { drawnOutfit, endedScan, eventually, startScan } from '../scans/testing/scanning.ts';
import { workScans } from '../scans/worker/workScans.ts';
import { openTestVision } from '../testing/openTestVision.ts';
import { normalisePhoto } from '../vision/normalisePhoto.ts';
import { embedIfNobodyDoes, markInUse, tendVectors } from './upkeepVectors.ts';

const MINUTE = 60_000;
const claude = await startClaudeStandIn();
const [api, models] = await Promise.all([openTestApp(claude.environment), openTestVision()]);
const { services } = api;
const { db, blobs } = services;
const [stop, upgrading] = [new AbortController(), new AbortController()];
after(async () => {
  stop.abort();
  upgrading.abort();
  await api.close();
  await Promise.all([models.close(), claude.close()]);
});

/** The real models as a release of its own. Each has another width, so any mixing of versions is an error. */
function release(version, padding, beforeProduct = () => {}) {
  const widened = (vector) => Float32Array.of(...Array(padding).fill(0), ...vector);
  return {
    ...models,
    recipe: recipeWithFloor(-1, version, padding + models.recipe.dimensions),
    async embedProduct(photo, facts) {
      await beforeProduct();
      const embedded = await models.embedProduct(photo, facts);
      return { ...embedded, vector: widened(embedded.vector) };
    },
    open(photo, signal) {
      const view = models.open(photo, signal);
      const queryVectors = async (item) =>
        (await view.queryVectors(item)).map((queryVector) => ({
          ...queryVector,
          vector: widened(queryVector.vector),
        }));
      return { ...view, queryVectors };
    },
  };
}
const runOf = (vision) => ({ services, vision, signal: stop.signal, onProgress: () => {} });

async function addTop(vision, hue) {
  const picture = await normalisePhoto(
    await sharp(await drawnOutfit())
      .modulate({ hue })
      .toBuffer(),
  );
  const product = productWith((await vision.embedProduct(picture, { category: 'top', kind: null })).vector);
  await blobs.put(productPictureBlob(product.id.replaceAll('-', '')), picture.jpeg);
  await stockProducts(db, vision.recipe, [product]);
  return product.id;
}
const vectorsOf = async (version) =>
  (await db.selectFrom('productVector').select('productId').where('version', '=', version).execute()).length;
const scanRow = (id) => db.selectFrom('scan').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

let mayEmbed = 1;
const old = release('old', 0);
const next = release('next', 1, () => eventually(() => mayEmbed > 0 && mayEmbed--));
const user = await api.signUp();
const topsOf = async (scanId) => (await endedScan(user, scanId)).items[0].matches.map(({ id }) => id).sort();
const isReading = async (scanId) => (await endedScan(user, scanId)).stillReading;
const tops = [await addTop(old, 0), await addTop(old, 90), await addTop(old, 180)].sort();
let oldScan;

let started;

test('while a new release embeds the catalogue, the old workers take the scans and find everything', async () => {
  await workScans(services, old);
  const marking = setInterval(() => markInUse(db, old.recipe, services.now()), 1000);
  await markInUse(db, old.recipe, services.now());
  started = startWork(services, next, api.standIns.vendors, {
    signal: upgrading.signal,
    onProgress: () => {},
  });
  await eventually(async () => (await vectorsOf('next')) === 1);
  oldScan = await startScan(user);
  assert.deepEqual(await topsOf(oldScan), tops);
  assert.equal((await scanRow(oldScan)).recipeVersion, 'old');
  clearInterval(marking);
});

test('with no old worker, scans search what is ready and say that the shops are still being read', async () => {
  await services.boss.offWork(SCAN_QUEUE, { wait: true });
  services.advanceClock(MINUTE);
  const finished = await started;
  const scanId = await startScan(user);
  assert.equal((await topsOf(scanId)).length, 1);
  assert.deepEqual([await isReading(scanId), await isReading(oldScan)], [true, false]);
  // A scan from before keeps the whole catalogue meanwhile.
  await tendVectors(runOf(next));
  assert.deepEqual(await topsOf(oldScan), tops);

  mayEmbed = Infinity;
  await eventually(async () => !(await isReading(scanId)));
  assert.deepEqual(await topsOf(scanId), tops);
  upgrading.abort();
  await finished();
});

test("while both run, each embeds what the other imports, and neither takes the other's scans", async () => {
  tops.push(await addTop(next, 45), await addTop(old, 270));
  tops.sort();
  for (const { recipe } of [old, next])
    await markInUse(db, recipe, new Date(services.now().getTime() + MINUTE));
  for (const vision of [old, next]) {
    await tendVectors(runOf(vision));
    await embedDue(runOf(vision));
    await tendVectors(runOf(vision));
  }

  assert.deepEqual([await vectorsOf('old'), await vectorsOf('next')], [5, 5]);
  assert.equal((await scanRow(oldScan)).recipeVersion, 'old');
  assert.deepEqual(await topsOf(oldScan), tops);
});

test('once the old release has stopped, its scans move with no detector, and a day later its vectors go', async () => {
  const [before, claudeCalls] = [await endedScan(user, oldScan), claude.requests.length];
  services.advanceClock(10 * MINUTE);
  await tendVectors(runOf(next));
  assert.equal((await scanRow(oldScan)).recipeVersion, 'next');
  assert.deepEqual(await endedScan(user, oldScan), before);
  assert.equal(claude.requests.length, claudeCalls);

  await tendVectors(runOf(next));
  assert.equal(await vectorsOf('old'), 5);
  services.advanceClock(24 * 60 * MINUTE);
  await tendVectors(runOf(next));
  assert.equal(await vectorsOf('old'), 0);
  assert.deepEqual(await topsOf(oldScan), tops);
});

const third = runOf(release('third', 2));

test('a store with no pictures moves no scan, until they are back', async () => {
  const emptyStore = { ...third, services: { ...services, blobs: { get: async () => null } } };
  await embedIfNobodyDoes(emptyStore);
  await assert.rejects(tendVectors(emptyStore), /5 of 5 products are not in the store/);
  assert.equal((await scanRow(oldScan)).recipeVersion, 'next');

  await retryLost(db);
  await embedIfNobodyDoes(third);
  assert.equal(await vectorsOf('third'), 5);
});

test('a scan whose photo is lost holds its old vectors for a day only, and still finds its matches', async () => {
  const best = async () => {
    const { matches } = (await endedScan(user, oldScan)).items[0];
    return matches.toSorted((a, b) => b.similarity - a.similarity)[0];
  };
  const before = await best();
  await blobs.remove((await scanRow(oldScan)).photoKey);
  await markInUse(db, next.recipe, services.now());
  services.advanceClock(10 * MINUTE);
  await tendVectors(third);
  assert.equal((await scanRow(oldScan)).recipeVersion, 'next');

  services.advanceClock(24 * 60 * MINUTE);
  await tendVectors(third);
  await tendVectors(third);
  assert.deepEqual(await db.selectFrom('recipe').select('version').execute(), [{ version: 'third' }]);
  assert.deepEqual(await topsOf(oldScan), tops);
  const after = await best();
  assert.equal(after.id, before.id);
  assert.ok(Math.abs(after.similarity - before.similarity) < 0.01);
});
