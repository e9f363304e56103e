import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';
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
import { markInUse } from './recipes.ts';
import { reembedProducts } from './reembedProducts.ts';
import { tendVectors } from './upkeepVectors.ts';

const MINUTE = 60_000;
const claude = await startClaudeStandIn();
const [api, models] = await Promise.all([openTestApp(claude.environment), openTestVision()]);
const { services } = api;
const { db, blobs } = services;
const stop = new AbortController();
after(async () => {
  stop.abort();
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
      return widened(await models.embedProduct(photo, facts));
    },
    open(photo, signal) {
      const view = models.open(photo, signal);
      const probes = async (item) =>
        (await view.probes(item)).map((probe) => ({ ...probe, vector: widened(probe.vector) }));
      return { ...view, probes };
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
  const product = productWith(await vision.embedProduct(picture, { category: 'top', kind: null }));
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
const tops = [await addTop(old, 0), await addTop(old, 90), await addTop(old, 180)].sort();
let oldScan;

test('while a new release embeds the catalogue, the old one takes the scans and finds everything', async () => {
  await workScans(services, old);
  const started = startWork(services, next, api.standIns.outside, {
    signal: stop.signal,
    onProgress: () => {},
  });
  await eventually(async () => (await vectorsOf('next')) === 1);
  oldScan = await startScan(user);
  assert.deepEqual(await topsOf(oldScan), tops);
  assert.equal((await scanRow(oldScan)).recipeVersion, 'old');

  // With the old worker gone too soon, a scan waits. It is never answered from a part of the catalogue.
  await services.boss.offWork(SCAN_QUEUE, { wait: true });
  const waiting = await startScan(user);
  assert.deepEqual(await topsOf(oldScan), tops);
  assert.equal((await scanRow(waiting)).status, 'pending');

  mayEmbed = Infinity;
  await started;
  assert.deepEqual(await topsOf(waiting), tops);
  assert.equal((await scanRow(waiting)).recipeVersion, 'next');
});

test("while both run, each embeds what the other imports, and neither takes the other's scans", async () => {
  tops.push(await addTop(next, 45), await addTop(old, 270));
  tops.sort();
  services.advanceClock(10 * MINUTE);
  for (const { recipe } of [old, next]) await markInUse(db, recipe, services.now());
  for (const vision of [old, next]) await tendVectors(runOf(vision));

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

test('a scan whose photo is lost keeps its vectors, and a store with no pictures stops the upgrade', async () => {
  const third = runOf(release('third', 2));
  const emptyStore = { ...services, blobs: { get: async () => null } };
  await assert.rejects(
    reembedProducts({ ...third, services: emptyStore }),
    /5 of 5 products are not in the store/,
  );

  await blobs.remove((await scanRow(oldScan)).photoKey);
  services.advanceClock(48 * 60 * MINUTE);
  await tendVectors(third);
  await tendVectors(third);
  assert.equal((await scanRow(oldScan)).recipeVersion, 'next');
  assert.deepEqual(await topsOf(oldScan), tops);
});
