// Listing, waiting and clearing. The test plays the worker's part, one step at a time.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { SCAN_DEADLINE_MS } from '../../core/limits.ts';
import { caller, openTestApp, startServer } from '../app/testing/openTestApp.ts';
import { RECIPE } from '../vision/recipe.ts';
import { Announcements } from './Announcements.ts';
import { removeUnheldScans } from './clearHistory.ts';
import { claimScan, failScan, finishScan, showItems } from './scanState.ts';
import { removeDuePhotos } from './strayPhotos.ts';
import { endedScan, eventually, startScan, storedPhotos } from './testing/scanning.ts';
import { stockLookalikes } from './testing/stockLookalikes.ts';

const api = await openTestApp();
const { services } = api;
const { db } = services;
after(() => api.close());

const NOTHING_FOUND = { items: [], version: RECIPE.version, queryVectors: [] };
const attemptOf = (id) =>
  db.selectFrom('scan').select(['id as scanId', 'attemptId']).where('id', '=', id).executeTakeFirst();
const statusOf = async (user, path) => (await user.call('GET', path)).status;

/** Sends a request and returns once the server is holding it. `unwatch` records when the server lets go. */
async function held(t, send) {
  const { watch } = Announcements.prototype;
  let unwatch;
  t.mock.method(
    Announcements.prototype,
    'watch',
    function (...args) {
      return (unwatch = t.mock.fn(watch.apply(this, args)));
    },
    { times: 1 },
  );
  const reply = send();
  await eventually(() => unwatch);
  return { reply, unwatch };
}

test('the list is paged, newest first', async () => {
  const user = await api.signUp();
  const ids = [];
  for (let count = 0; count < 3; count++) ids.unshift(await startScan(user));
  const first = (await user.call('GET', '/scans?limit=2')).body;
  const second = (await user.call('GET', `/scans?limit=2&cursor=${first.nextCursor}`)).body;
  assert.deepEqual(
    [...first.items, ...second.items].map(({ id }) => id),
    ids,
  );
  assert.equal(second.nextCursor, null);
});

test('a reply is held until the next change, or until its wait is over', async (t) => {
  const user = await api.signUp();
  const id = await startScan(user);
  const { revision } = (await user.call('GET', `/scans/${id}`)).body;
  assert.equal((await user.call('GET', `/scans/${id}?after=${revision}&wait=0.1`)).body.revision, revision);

  const { reply } = await held(t, () => user.call('GET', `/scans/${id}?after=${revision}&wait=25`));
  await claimScan(db, await attemptOf(id), services.now());
  assert.partialDeepStrictEqual((await reply).body, { status: 'analysing', revision: revision + 1 });
});

test(
  'a held reply is let go when the client leaves, and answered when the server stops',
  { timeout: 15_000 },
  async (t) => {
    const user = await api.signUp();
    const path = `/scans/${await startScan(user)}?wait=25`;
    const { app, url } = await startServer(services, api.standIns);

    const phone = new AbortController();
    const headers = { authorization: `Bearer ${user.sessionToken}` };
    const left = await held(t, () => fetch(url + path, { headers, signal: phone.signal }).catch(() => {}));
    phone.abort();
    await eventually(() => left.unwatch.mock.callCount() === 1);

    const { reply } = await held(t, () => caller(url, user.sessionToken)('GET', path));
    await app.close();
    assert.equal((await reply).body.status, 'pending');
  },
);

test('a scan whose worker died fails at its deadline, and that worker cannot overwrite the retry', async () => {
  const user = await api.signUp();
  const id = await startScan(user);
  const stale = await attemptOf(id);
  await claimScan(db, stale, services.now());
  services.advanceClock(SCAN_DEADLINE_MS);
  assert.partialDeepStrictEqual(await endedScan(user, id), { status: 'failed', errorCode: 'timeout' });

  const lateWrites = async () => {
    const before = (await user.call('GET', `/scans/${id}`)).body;
    await claimScan(db, stale, services.now());
    await showItems(db, stale, [{}]);
    await finishScan(db, stale, NOTHING_FOUND);
    await failScan(db, stale, 'analysis_failed');
    assert.deepEqual((await user.call('GET', `/scans/${id}`)).body, before);
  };
  await lateWrites();
  assert.partialDeepStrictEqual((await user.call('POST', `/scans/${id}/retry`)).body, {
    status: 'pending',
    errorCode: null,
  });
  await lateWrites();
  await finishScan(db, await attemptOf(id), NOTHING_FOUND);
  assert.equal((await user.call('POST', `/scans/${id}/cancel`)).body.status, 'done');
});

test(
  'Clear history removes scans, photos and signals, and ends a held reply',
  { timeout: 15_000 },
  async (t) => {
    const user = await api.signUp();
    const id = await startScan(user);
    const vector = new Float32Array(RECIPE.dimensions).fill(RECIPE.dimensions ** -0.5);
    await stockLookalikes(db, RECIPE, { category: 'top', vector }, [{ sku: 'top', price: 900 }]);
    const product = await db.selectFrom('product').select('id').executeTakeFirst();
    assert.ok(
      (await user.call('POST', '/signals', { productMatchId: product.id, event: 'click' })).status < 300,
    );

    const { reply } = await held(t, () => user.call('GET', `/scans/${id}?wait=25`));
    assert.equal((await user.call('DELETE', '/scans')).status, 204);
    assert.equal((await reply).status, 404);
    assert.equal(await storedPhotos(services, user.userId), 0);
    assert.deepEqual(
      await db.selectFrom('signal').select('id').where('userId', '=', user.userId).execute(),
      [],
    );
  },
);

test('a cleared scan that collections hold leaves the list, still opens, and goes with its last collection', async () => {
  const user = await api.signUp();
  const id = await startScan(user);
  const collections = [];
  for (const name of ['Summer', 'Work']) {
    const path = `/collections/${(await user.call('POST', '/collections', { name })).body.id}`;
    await user.call('POST', `${path}/entries`, { kind: 'scan', refId: id });
    collections.push(path);
  }
  await user.call('DELETE', '/scans');
  assert.deepEqual((await user.call('GET', '/scans')).body.items, []);

  await user.call('DELETE', collections[0]);
  assert.deepEqual(
    [await statusOf(user, `/scans/${id}`), await statusOf(user, `/scans/${id}/photo`)],
    [200, 200],
  );
  await user.call('DELETE', collections[1]);
  assert.equal(await statusOf(user, `/scans/${id}`), 404);
  assert.equal(await storedPhotos(services, user.userId), 0);
});

test('removing a cleared scan from its collection can be undone for a day, or until history is cleared again', async () => {
  const user = await api.signUp();
  const entries = `/collections/${(await user.call('POST', '/collections', { name: 'Summer' })).body.id}/entries`;
  const add = async (refId) => (await user.call('POST', entries, { kind: 'scan', refId })).status;
  const remove = (refId) => user.call('DELETE', `${entries}/${refId}`);
  const upkeepAfter = (hours) => (services.advanceClock(hours * 3_600_000), removeUnheldScans(services));
  const [first, second] = [await startScan(user), await startScan(user)];
  for (const id of [first, second]) await add(id);
  await user.call('DELETE', '/scans');

  await remove(first);
  await upkeepAfter(23);
  assert.deepEqual([await add(first), await statusOf(user, `/scans/${first}/photo`)], [201, 200]);
  await remove(first);
  await upkeepAfter(25);
  assert.equal(await add(first), 404);

  await remove(second);
  await user.call('DELETE', '/scans');
  assert.equal(await storedPhotos(services, user.userId), 0);
});

test('photos that a failing store kept from Clear history are removed by upkeep', async (t) => {
  const user = await api.signUp();
  await startScan(user);
  t.mock.method(services.blobs, 'remove', () => Promise.reject(new Error('The store is down')), { times: 1 });
  assert.equal((await user.call('DELETE', '/scans')).status, 204);
  assert.equal(await storedPhotos(services, user.userId), 1);
  await removeDuePhotos(services);
  assert.equal(await storedPhotos(services, user.userId), 0);
});
