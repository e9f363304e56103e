// Whole scans over HTTP: a real worker and real models, with the Claude stand-in as the detector.
import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, mock, test } from 'node:test';
import { SCAN_DEADLINE_MS } from '../../../core/limits.ts';
import { BUNDLED_RATES } from '../../catalogue/rates/currentRates.ts';
import { startClaudeStandIn } from '../../demo/claudeStandIn.ts';
import { openTestApp } from '../../app/testing/openTestApp.ts';
import { openTestVision } from '../../testing/openTestVision.ts';
import { unpackQueryVector } from '../storedQueryVectors.ts';
import {
  countedScans,
  drawnOutfit,
  endedScan,
  eventually,
  postPhoto,
  startScan,
  storedPhotos,
} from '../testing/scanning.ts';
import { stockLookalikes } from '../testing/stockLookalikes.ts';
import { workScans } from './workScans.ts';

const claude = await startClaudeStandIn();
const [api, vision] = await Promise.all([
  openTestApp({ ...claude.environment, OUTFIT_THREADS: '1' }),
  openTestVision(),
]);
const { services } = api;
const { reply } = claude;

// With polling out of reach, a scan that had to wait for a poll would time out.
const work = services.boss.work.bind(services.boss);
const NO_POLLING = { pollingIntervalSeconds: 600, notifyPollingIntervalSeconds: 600 };
mock.method(services.boss, 'work', (name, options, handler) =>
  work(name, { ...options, ...NO_POLLING }, handler),
);
await workScans(services, vision);

after(async () => {
  await claude.close();
  await api.close();
  await vision.close();
});
beforeEach(() => Object.assign(claude, { requests: [], reply, fault: null, nextFaults: [] }));

const outcome = async (user, id) => {
  const { status, errorCode } = await endedScan(user, id);
  return errorCode ?? status;
};
const setConsent = async (user, consent) =>
  assert.equal((await user.call('PATCH', '/profile', { consent })).status, 200);

/** Runs `step` after the worker has taken a scan and before it reads the photo. */
function onPickUp(t, step) {
  const { get } = services.blobs;
  t.mock.method(services.blobs, 'get', async (key) => (await step(), get(key)), { times: 1 });
}

async function hangingScan(user) {
  claude.nextFaults = ['hang'];
  const id = await startScan(user);
  await eventually(() => claude.requests.length === 1);
  return id;
}

test('items show before their products', async (t) => {
  const user = await api.signUp();
  const seen = Promise.withResolvers();
  const { open } = vision;
  t.mock.method(vision, 'open', (...args) => {
    const view = open(...args);
    return {
      ...view,
      detect: async () => [],
      queryVectors: (detection) => seen.promise.then(() => view.queryVectors(detection)),
    };
  });
  const id = await startScan(user);
  let scan = { revision: 0, items: [] };
  while (scan.items.length === 0) scan = (await user.call('GET', `/scans/${id}?after=${scan.revision}`)).body;
  seen.resolve();

  assert.equal(scan.status, 'analysing');
  assert.deepEqual(
    scan.items.map(({ index, category, matches }) => [index, category, matches]),
    [
      [0, 'top', []],
      [1, 'bottom', []],
    ],
  );
  const done = await endedScan(user, id);
  assert.deepEqual([done.status, done.itemCount, done.items], ['done', 2, scan.items]);
  assert.ok(done.revision > scan.revision);
});

test("our own outlines show while Claude thinks, and Claude's answer replaces them, even with nothing", async (t) => {
  const guess = { category: 'dress', kind: 'dress', colour: 'red', description: 'Red dress' };
  const { open } = vision;
  t.mock.method(vision, 'open', (...args) => ({
    ...open(...args),
    detect: async () => [{ ...guess, box: { x: 0.3, y: 0.2, w: 0.4, h: 0.7 } }],
  }));
  const user = await api.signUp();
  const described = ({ status, items }) => [status, ...items.map(({ description }) => description)];
  for (const [answer, expected] of [
    [reply, ['done', 'White blouse', 'Navy trousers']],
    [() => [], ['done']],
  ]) {
    const shown = Promise.withResolvers();
    claude.reply = (request) => shown.promise.then(() => answer(request));
    const id = await startScan(user);
    let scan = { revision: 0, items: [] };
    while (scan.items.length === 0)
      scan = (await user.call('GET', `/scans/${id}?after=${scan.revision}`)).body;
    shown.resolve();
    assert.deepEqual(described(scan), ['analysing', 'Red dress']);
    assert.deepEqual(described(await endedScan(user, id)), expected);
  }
});

test('the first guess has matches, an item that Claude agrees with keeps its id and place, and a failure ends it', async (t) => {
  const guessed = (category, kind, box) => ({
    category,
    kind,
    colour: 'red',
    description: `Red ${kind}`,
    box,
  });
  const guess = [
    guessed('bottom', 'jeans', { x: 0.3, y: 0.52, w: 0.4, h: 0.4 }),
    guessed('bag', 'clutch', { x: 0, y: 0, w: 0.1, h: 0.1 }),
  ];
  const vector = new Float32Array(vision.recipe.dimensions).fill(1, 0, 1);
  await stockLookalikes(services.db, vision.recipe, { category: 'bag', vector }, [
    { sku: 'early', price: 900 },
  ]);
  t.after(() => services.db.deleteFrom('product').execute());
  const { open } = vision;
  t.mock.method(vision, 'open', (...args) => ({
    ...open(...args),
    detect: async () => guess,
    queryVectors: async ({ category }) => [{ category, vector }],
  }));
  const user = await api.signUp();
  async function scanUntil(answer) {
    const shown = Promise.withResolvers();
    claude.reply = (request) => shown.promise.then(() => answer(request));
    const id = await startScan(user);
    let early = { revision: 0, items: [] };
    while (early.items.length === 0)
      early = (await user.call('GET', `/scans/${id}?after=${early.revision}`)).body;
    shown.resolve();
    return [early, await endedScan(user, id)];
  }

  const [early, done] = await scanUntil(reply);
  assert.deepEqual([early.status, early.items[1].matches[0].sku], ['analysing', 'early']);
  assert.deepEqual(
    done.items.map(({ kind }) => kind),
    ['trousers', 'blouse'],
  );
  assert.deepEqual(
    done.items.map(({ id }, at) => id === early.items[at].id),
    [true, false],
  );
  const [, failed] = await scanUntil(() => 'not a list');
  assert.deepEqual([failed.status, failed.items], ['failed', []]);
});

test('no outfit is a done scan with no items', async () => {
  claude.reply = () => [];
  const user = await api.signUp();
  const { status, items } = await endedScan(user, await startScan(user));
  assert.deepEqual([status, items], ['done', []]);
});

test('without consent Claude receives nothing, even when it is withdrawn after the scan was accepted', async (t) => {
  const user = await api.signUp();
  onPickUp(t, () => setConsent(user, false));
  const id = await startScan(user);
  assert.equal(await outcome(user, id), 'consent_required');
  for (const { status, body } of [await postPhoto(user), await user.call('POST', `/scans/${id}/retry`)]) {
    assert.deepEqual([status, body.code], [403, 'consent_required']);
  }
  assert.deepEqual(claude.requests, []);
});

test('a 429 with retry-after: 60 fails the scan at once, and Retry reuses the photo', async () => {
  const user = await api.signUp();
  claude.nextFaults = [{ status: 429, retryAfter: 60 }];
  const id = await startScan(user);
  assert.equal(await outcome(user, id), 'service_busy');
  assert.equal(await countedScans(services, user.userId), 0);

  await Promise.all([1, 2, 3].map(() => user.call('POST', `/scans/${id}/retry`)));
  assert.equal(await outcome(user, id), 'done');
  assert.equal((await user.call('POST', `/scans/${id}/retry`)).body.status, 'done');
  const [first, ...retries] = claude.requests.map(({ image }) => image);
  assert.deepEqual(retries, [first]);
});

test("Claude's 401, 402 and refusal are a failed scan, never our own status or an empty outfit", async () => {
  const user = await api.signUp();
  for (const fault of [{ status: 401 }, { status: 402 }, { stopReason: 'refusal' }]) {
    claude.fault = fault;
    assert.equal(await outcome(user, await startScan(user)), 'analysis_failed');
  }
});

test('past the daily cap on calls no photo goes to Claude until the next day', async (t) => {
  t.mock.property(services.settings, 'OUTFIT_CLAUDE_DAILY_CALLS', 1);
  claude.reply = () => [];
  const user = await api.signUp('active');
  for (const [days, expected] of [
    [1, 'done'],
    [0, 'service_busy'],
    [1, 'done'],
  ]) {
    services.advanceClock(days * 86_400_000);
    assert.equal(await outcome(user, await startScan(user)), expected);
  }
  assert.equal(claude.requests.length, 2);
});

test('at the deadline a hanging scan fails with timeout, and its request is dropped', async () => {
  const user = await api.signUp();
  const id = await hangingScan(user);
  services.advanceClock(SCAN_DEADLINE_MS);
  assert.equal(await outcome(user, id), 'timeout');
  await eventually(() => claude.requests[0].abandoned);
  assert.equal(await countedScans(services, user.userId), 0);
});

test('Retry restarts a scan that the phone gave up on a little before the server would', async () => {
  const user = await api.signUp();
  const id = await hangingScan(user);
  assert.equal((await user.call('POST', `/scans/${id}/retry`)).body.status, 'analysing');
  services.advanceClock(SCAN_DEADLINE_MS - 8000);
  assert.equal((await user.call('POST', `/scans/${id}/retry`)).body.status, 'pending');
  assert.equal(await outcome(user, id), 'done');
  assert.deepEqual(
    claude.requests.map(({ abandoned }) => abandoned),
    [true, false],
  );
});

test('a cancelled scan stops its work and stays cancelled', async () => {
  const user = await api.signUp();
  const id = await hangingScan(user);
  const cancelled = (await user.call('POST', `/scans/${id}/cancel`)).body;
  assert.equal(cancelled.status, 'cancelled');
  await eventually(() => claude.requests[0].abandoned);

  assert.equal((await user.call('POST', `/scans/${id}/retry`)).status, 409);
  await postPhoto(user, undefined, { id });
  services.advanceClock(SCAN_DEADLINE_MS);
  assert.deepEqual((await user.call('POST', `/scans/${id}/cancel`)).body, cancelled);
});

test('deleting the account stops a running scan and leaves no row or photo', async () => {
  const user = await api.signUp();
  await hangingScan(user);
  assert.equal((await user.call('DELETE', '/account')).status, 204);
  await eventually(() => claude.requests[0].abandoned);
  for (const table of ['scan', 'scanAttempt']) {
    assert.deepEqual(
      await services.db.selectFrom(table).select('id').where('userId', '=', user.userId).execute(),
      [],
    );
  }
  assert.equal(await storedPhotos(services, user.userId), 0);
});

describe('a backlog', () => {
  /** Queues more scans than there are workers. Claude answers none until the returned function is called. */
  async function backlog(user) {
    const held = Promise.withResolvers();
    claude.reply = () => held.promise;
    const ids = await Promise.all(Array.from({ length: 12 }, () => startScan(user)));
    await eventually(() => claude.requests.length === 4);
    return () => (held.resolve([]), Promise.all(ids.map((id) => outcome(user, id))));
  }

  test('is drained without a poll', async () => {
    const release = await backlog(await api.signUp());
    assert.deepEqual(await release(), Array(12).fill('done'));
  });

  test("of one shopper does not hold up another's first scan", async () => {
    const [busy, other] = await Promise.all([api.signUp(), api.signUp()]);
    const replies = [];
    claude.reply = () => new Promise((resolve) => replies.push(resolve));
    const ids = await Promise.all(Array.from({ length: 8 }, () => startScan(busy)));
    await eventually(() => replies.length === 4);
    await startScan(other, await drawnOutfit(444));
    replies[0]([]);
    await eventually(() => replies.length === 5);
    assert.equal(claude.requests[4].width, 444);

    claude.reply = () => [];
    for (const resolve of replies) resolve([]);
    await Promise.all(ids.map((id) => endedScan(busy, id)));
  });

  test('sheds the scans that could no longer finish, without calling Claude', async () => {
    const release = await backlog(await api.signUp());
    services.advanceClock(SCAN_DEADLINE_MS - 5000);
    await release();
    assert.equal(claude.requests.length, 4);
  });
});

describe('the budget of a done scan', () => {
  let user, id;
  const setRate = (USD) => {
    const rates = { date: BUNDLED_RATES.date, perEuro: { EUR: 1, USD } };
    return services.db
      .insertInto('exchangeRates')
      .values(rates)
      .onConflict((on) => on.column('single').doUpdateSet(rates))
      .execute();
  };
  const read = async (query) => (await user.call('GET', `/scans/${id}?${query}`)).body;
  const skus = async (query) => (await read(query)).items[0].matches.map(({ sku }) => sku);

  before(async () => {
    Object.assign(claude, { reply });
    user = await api.signUp();
    await user.call('PATCH', '/profile', { budgetMin: 50, budgetMax: 200 });
    id = (await endedScan(user, await startScan(user))).id;
    const { probes } = await services.db
      .selectFrom('scan')
      .select('probes')
      .where('id', '=', id)
      .executeTakeFirst();
    await stockLookalikes(services.db, vision.recipe, unpackQueryVector(probes[0][0]), [
      { sku: 'euro', price: 2600, currency: 'EUR' },
      { sku: 'plain', price: 6000 },
      { sku: 'fine', price: 18_000, tier: 'designer' },
      { sku: 'dear', price: 90_000, tier: 'designer' },
    ]);
  });
  beforeEach(() => setRate(1.1));

  test('a €26 product shows under $30 at a rate of 1.10, and not at 1.20', async () => {
    const [{ matches }] = (await read('max=30')).items;
    assert.deepEqual(
      matches.map(({ displayPrice }) => displayPrice),
      [{ amount: 28.6, currency: 'USD', approximate: true }],
    );
    await setRate(1.2);
    const [top, bottom] = (await read('max=30')).items;
    assert.deepEqual([top.matches, top.nearestPrice.amount, bottom.nearestPrice], [[], 31.2, null]);
  });

  test('a saved band of 50–200 dragged to 30 is 0–30 for this reading only', async () => {
    assert.deepEqual((await read('max=30')).budget, { min: 0, max: 30, currency: 'USD' });
    assert.deepEqual((await read('')).budget, { min: 50, max: 200, currency: 'USD' });
    assert.partialDeepStrictEqual((await user.call('GET', '/profile')).body, {
      budgetMin: 50,
      budgetMax: 200,
    });
  });

  test('a new band, currency or style searches again with no model call and no scan used', async (t) => {
    const opened = t.mock.method(vision, 'open');
    assert.deepEqual(await skus('style=bargain'), ['plain', 'fine']);
    assert.deepEqual(await skus('style=designer'), ['fine', 'plain']);
    assert.deepEqual(await skus('min=500'), ['dear']);
    assert.deepEqual((await read('currency=EUR')).budget, { min: 45.45, max: 181.82, currency: 'EUR' });
    assert.deepEqual(await skus('currency=EUR&max=26'), ['euro']);
    assert.deepEqual([opened.mock.callCount(), claude.requests.length], [0, 0]);
    assert.equal(await countedScans(services, user.userId), 1);
  });

  test('a band that is upside down, or a currency without a rate, names its field', async () => {
    assert.match((await read('min=9&max=8')).message, /^max:/);
    assert.match((await read('currency=XTS')).message, /^currency:/);
  });
});
