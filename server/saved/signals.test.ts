import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { TIERS } from '../../core/taxonomy.ts';
import { loadShopper } from '../accounts/loadShopper.ts';
import { storeVectors } from '../catalogue/search/storeVectors.ts';
import { startClaudeStandIn } from '../demo/claudeStandIn.ts';
import { openTestApp } from '../app/testing/openTestApp.ts';
import { drawnOutfit, endedScan, startScan } from '../scans/testing/scanning.ts';
import { workScans } from '../scans/worker/workScans.ts';
import { openTestVision } from '../testing/openTestVision.ts';
import { normalisePhoto } from '../vision/normalisePhoto.ts';
import { addProduct } from './testing/addProduct.ts';

const claude = await startClaudeStandIn();
const [api, vision] = await Promise.all([openTestApp(claude.environment), openTestVision()]);
const { services } = api;
await workScans(services, vision);
after(async () => {
  await api.close();
  await Promise.all([vision.close(), claude.close()]);
});

// One top in each tier, all three looking just like the one in the photo, so that only taste tells them apart.
const top = { category: 'top', kind: 'blouse', colour: 'red', description: 'Red blouse' };
claude.reply = () => [{ ...top, box: { x1: 90, y1: 80, x2: 210, y2: 200 } }];
const view = vision.open(await normalisePhoto(await drawnOutfit()), new AbortController().signal);
const [{ vector }] = await view.queryVectors({ ...top, box: { x: 0.3, y: 0.2, w: 0.4, h: 0.3 } });
const tops = {};
for (const tier of TIERS) tops[tier] = await addProduct(services.db, { tier });
await storeVectors(
  services.db,
  vision.recipe,
  Object.values(tops).map((productId) => ({ productId, vector })),
);

async function signal(user, event, productMatchId, { times = 1, ...fields } = {}) {
  for (let n = 0; n < times; n++) {
    assert.equal((await user.call('POST', '/signals', { event, productMatchId, ...fields })).status, 201);
  }
}
const matchesOf = async (user, scanId) =>
  (await endedScan(user, scanId ?? (await startScan(user)))).items[0].matches;

/** `expected` gives each tier's fit and learned preference, in the order of the results. */
function assertScores(matches, expected) {
  assert.deepEqual(
    matches.map(({ tier }) => tier),
    Object.keys(expected),
  );
  for (const { tier, score, similarity } of matches) {
    const [fit, preference] = expected[tier];
    assert.ok(
      Math.abs(score - (0.6 * similarity + 0.2 * fit + 0.2 * preference)) < 1e-4,
      `${tier}: ${score}`,
    );
  }
}

test("saves in one tier lift that tier in the next scan, by the specification's formula", async () => {
  const [user, other] = [await api.signUp(), await api.signUp()];
  const neutral = { budget: [1, 0.5], mid: [0.5, 0.5], designer: [0, 0.5] };
  await signal(user, 'save', tops.mid, { times: 7 });
  await signal(user, 'click', tops.budget);
  await signal(user, 'click', await addProduct(services.db, { tier: 'mid', category: 'bag' }));
  const first = await startScan(user);
  assertScores(await matchesOf(user, first), neutral);

  // The tenth signal. Eight saves count twice, and two clicks once: 18 in all.
  await signal(user, 'save', tops.mid);
  assertScores(await matchesOf(user), { mid: [0.5, 16 / 18], budget: [1, 1 / 18], designer: [0, 0] });
  assertScores(await matchesOf(other), neutral);

  await user.call('DELETE', '/scans');
  assertScores(await matchesOf(user), neutral);
});

test('“Not for me” hides a product from that user until it is undone', async () => {
  const user = await api.signUp();
  const [scanId, id] = [await startScan(user), randomUUID()];
  const shown = async () => (await matchesOf(user, scanId)).map(({ tier }) => tier);
  await signal(user, 'dismiss', tops.budget, { id, times: 2 });
  assert.deepEqual(await shown(), ['mid', 'designer']);
  assert.deepEqual((await loadShopper(services, (await api.signUp()).userId)).dismissed, []);
  for (let n = 0; n < 2; n++) assert.equal((await user.call('DELETE', `/signals/${id}`)).status, 204);
  assert.deepEqual(await shown(), TIERS);
});

test('the last 200 signals count, by when they happened, and a dismissal outlasts them', async () => {
  const user = await api.signUp();
  await signal(user, 'dismiss', tops.designer, { at: '9999-01-01T00:00:00Z' });
  services.advanceClock(1000);
  await signal(user, 'click', tops.mid, { id: randomUUID(), times: 3 });
  assert.equal((await loadShopper(services, user.userId)).signals.length, 2);
  await Promise.all(Array.from({ length: 10 }, () => signal(user, 'click', tops.mid, { times: 20 })));
  await signal(user, 'save', tops.budget, { at: '0000-01-01T00:00:00Z' });

  const { signals, dismissed } = await loadShopper(services, user.userId);
  assert.deepEqual(signals, Array(200).fill({ event: 'click', tier: 'mid', category: 'top' }));
  assert.deepEqual(dismissed, [tops.designer]);
});

test('a heart that is taken back teaches nothing, by either of its ids', async () => {
  const user = await api.signUp();
  await signal(user, 'click', tops.mid);
  for (let n = 0; n < 10; n++) {
    const { id } = (await user.call('POST', '/favourites', { productMatchId: tops.mid })).body;
    await signal(user, 'save', tops.mid);
    await user.call('DELETE', `/favourites/${n % 2 ? id : tops.mid}`);
  }
  assert.deepEqual(
    (await loadShopper(services, user.userId)).signals.map(({ event }) => event),
    ['click'],
  );
});

test('hidden products stay hidden after Clear history, count for nothing else, and can all be brought back', async () => {
  const user = await api.signUp();
  await signal(user, 'dismiss', tops.budget, { times: 10 });
  await signal(user, 'dismiss', tops.designer);
  await user.call('DELETE', '/scans');
  await signal(user, 'click', tops.mid);
  const scanId = await startScan(user);
  assertScores(await matchesOf(user, scanId), { mid: [0.5, 0.5] });
  const { count, products } = (await user.call('GET', '/dismissals')).body;
  assert.deepEqual([count, new Set(products.map(({ styleId }) => styleId)).size], [2, 2]);

  assert.equal((await user.call('DELETE', '/dismissals')).status, 204);
  assert.equal((await matchesOf(user, scanId)).length, 3);
  assert.deepEqual((await user.call('GET', '/dismissals')).body, { count: 0, products: [] });
  assert.equal((await loadShopper(services, user.userId)).signals.length, 1);
});
