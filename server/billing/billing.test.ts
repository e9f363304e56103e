import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { purchasesIn } from '../demo/storeRecords.ts';
import { openTestApp } from '../app/testing/openTestApp.ts';
import { postPhoto } from '../scans/testing/scanning.ts';
import { addProduct } from '../saved/testing/addProduct.ts';
import { WEBHOOK_PATH } from './billingRoutes.ts';
import { REREADS_PER_MINUTE } from './createBilling.ts';

const api = await openTestApp();
const { services } = api;
const store = api.standIns.revenueCat;
after(() => api.close());
afterEach(() => store.setFault(null));

const DAY_MS = 86_400_000;
const send = (event) => store.sendWebhook(api.url + WEBHOOK_PATH, event);
const announce = async ({ userId }, type) => assert.equal(await send({ type, app_user_id: userId }), 200);
const entitlement = async (user) => (await user.call('GET', '/entitlement')).body;
const statusOf = async (user) => (await entitlement(user)).status;
const scanStatus = async (user) => (await postPhoto(user)).status;
const readsOf = ({ userId }) =>
  store.requests.filter((line) => line === `GET /v1/subscribers/${userId}`).length;

for (const [status, allowed] of Object.entries({
  none: false,
  trial: true,
  active: true,
  grace: true,
  expired: false,
})) {
  test(`with status ${status} a new scan is ${allowed ? 'accepted' : 'a 402'}, and saving works`, async () => {
    const user = await api.signUp(status);
    assert.equal(await statusOf(user), status);
    const { body } = await postPhoto(user);
    assert.equal(body.code, allowed ? undefined : 'subscription_required');
    assert.equal('scanId' in body, allowed);
    await user.call('POST', '/favourites', { productMatchId: await addProduct(services.db) });
    assert.equal((await user.call('GET', '/favourites')).body.items.length, 1);
  });
}

test('a trial lasts 7 days and is given once; then come renewal, grace and expiry', async () => {
  const user = await api.signUp('none');
  store.purchase(user.userId, 'yearly');
  const trial = (await user.call('POST', '/entitlement/sync')).body;
  assert.partialDeepStrictEqual(trial, { status: 'trial', plan: 'yearly', trialUsed: true });
  assert.equal(Math.round((Date.parse(trial.expiresAt) - services.now()) / DAY_MS), 7);

  services.advanceClock(7 * DAY_MS);
  assert.deepEqual([await scanStatus(user), await statusOf(user)], [402, 'expired']);
  store.purchase(user.userId, 'weekly');
  await announce(user, 'RENEWAL');
  assert.partialDeepStrictEqual(await entitlement(user), {
    status: 'active',
    plan: 'weekly',
    trialUsed: true,
  });

  store.setStatus(user.userId, 'grace');
  await announce(user, 'BILLING_ISSUE');
  const grace = await entitlement(user);
  assert.equal(grace.expiresAt, store.purchasesOf(user.userId).pro_weekly.grace_period_expires_date);
  services.advanceClock(Date.parse(grace.expiresAt) - services.now() - 60_000);
  assert.equal(await statusOf(user), 'grace');
  services.advanceClock(60_000);
  assert.equal(await statusOf(user), 'expired');
});

test('RENEWAL, an older EXPIRATION, then both again: active', async () => {
  const user = await api.signUp('expired');
  store.setStatus(user.userId, 'active');
  const renewal = { id: randomUUID(), type: 'RENEWAL', app_user_id: user.userId };
  const older = {
    id: randomUUID(),
    type: 'EXPIRATION',
    app_user_id: user.userId,
    event_timestamp_ms: +services.now() - DAY_MS,
  };
  for (const event of [renewal, older, renewal, older]) {
    assert.deepEqual([await send(event), await statusOf(user)], [200, 'active']);
  }
});

test('BILLING_ISSUE and EXPIRATION together, RENEWAL minutes later: active, with nothing deleted', async () => {
  const user = await api.signUp('active');
  await user.call('POST', '/favourites', { productMatchId: await addProduct(services.db) });
  await user.call('POST', '/collections', { name: 'Summer' });
  await postPhoto(user);
  store.setStatus(user.userId, 'expired');
  await Promise.all([announce(user, 'BILLING_ISSUE'), announce(user, 'EXPIRATION')]);
  assert.equal(await statusOf(user), 'expired');

  services.advanceClock(300_000);
  store.setStatus(user.userId, 'active');
  await announce(user, 'RENEWAL');
  assert.equal(await statusOf(user), 'active');
  for (const list of ['/favourites', '/collections', '/scans']) {
    assert.equal((await user.call('GET', list)).body.items.length, 1, list);
  }
});

test('weekly expires while yearly is live: active', async () => {
  const user = await api.signUp('active');
  const now = services.now();
  store.setPurchases(user.userId, {
    ...purchasesIn('expired', 'weekly', now),
    ...purchasesIn('active', 'yearly', now),
  });
  assert.equal(await send({ type: 'EXPIRATION', app_user_id: user.userId, product_id: 'pro_weekly' }), 200);
  assert.partialDeepStrictEqual(await entitlement(user), { status: 'active', plan: 'yearly' });
});

test('a scan just after a purchase is accepted before any webhook, even right after a 402', async () => {
  const user = await api.signUp('none');
  assert.equal(await scanStatus(user), 402);
  store.purchase(user.userId, 'weekly');
  assert.ok((await postPhoto(user)).body.scanId);
});

test('a renewal or a refund whose webhook is lost is still found', async () => {
  const [renewed, refunded] = [await api.signUp('trial'), await api.signUp('none')];
  store.setStatus(refunded.userId, 'active', 'yearly');
  await announce(refunded, 'INITIAL_PURCHASE');
  services.advanceClock(7 * DAY_MS);
  store.setStatus(renewed.userId, 'active');
  store.setStatus(refunded.userId, 'expired', 'yearly');
  assert.deepEqual([await statusOf(renewed), await scanStatus(refunded)], ['active', 402]);
});

test('a subscriber costs no call to RevenueCat, and the re-reads before a 402 are capped', async () => {
  const [subscriber, visitor] = [await api.signUp('active'), await api.signUp('none')];
  const before = [readsOf(subscriber), readsOf(visitor)];
  await scanStatus(subscriber);
  for (let n = 0; n < REREADS_PER_MINUTE + 5; n++) assert.equal(await scanStatus(visitor), 402);
  assert.deepEqual([readsOf(subscriber), readsOf(visitor)], [before[0], before[1] + REREADS_PER_MINUTE]);
});

test('a slow, older read does not undo a newer one', async () => {
  const user = await api.signUp('expired');
  const reads = readsOf(user);
  store.setFault({ delayMs: 400, times: 1 });
  const slow = announce(user, 'EXPIRATION');
  while (readsOf(user) === reads) await sleep(5);
  services.advanceClock(1000);
  store.setStatus(user.userId, 'active');
  await Promise.all([announce(user, 'RENEWAL'), slow]);
  assert.equal(await statusOf(user), 'active');
});

test('a transfer re-reads both sides, and an alias finds its user', async () => {
  const [from, to] = [await api.signUp('active'), await api.signUp('none')];
  store.setPurchases(to.userId, store.purchasesOf(from.userId));
  store.setPurchases(from.userId, {});
  await send({ type: 'TRANSFER', transferred_from: [from.userId], transferred_to: [to.userId] });
  assert.deepEqual([await statusOf(from), await statusOf(to)], ['none', 'active']);

  store.setStatus(to.userId, 'grace');
  await send({
    type: 'BILLING_ISSUE',
    app_user_id: '$RCAnonymousID:1a2b',
    aliases: [to.userId.toUpperCase()],
  });
  assert.equal(await statusOf(to), 'grace');
});

test('a webhook needs its secret, and one about nobody is a 200 that calls nothing', async () => {
  const user = await api.signUp('none');
  const calls = store.requests.length;
  const event = { type: 'INITIAL_PURCHASE', app_user_id: user.userId };
  for (const call of [api.call, user.call])
    assert.equal((await call('POST', WEBHOOK_PATH, { event })).status, 401);
  assert.equal(await send({ type: 'TEST', app_user_id: randomUUID() }), 200);
  assert.equal(await send({ type: 'A_TYPE_OF_NEXT_YEAR' }), 200);
  assert.equal(store.requests.length, calls);
});

for (const status of [401, 429, 500]) {
  test(`RevenueCat's ${status} is our 503, and locks no subscriber out`, async () => {
    const [subscriber, buyer] = [await api.signUp('active'), await api.signUp('none')];
    store.purchase(buyer.userId, 'weekly');
    services.advanceClock(2 * DAY_MS);
    store.setFault({ status });
    assert.ok((await postPhoto(subscriber)).body.scanId);
    assert.equal(await statusOf(subscriber), 'active');
    for (let n = 0; n < REREADS_PER_MINUTE + 2; n++) assert.equal(await scanStatus(buyer), 503);
    assert.equal((await buyer.call('POST', '/entitlement/sync')).status, 503);
    assert.equal(await send({ type: 'INITIAL_PURCHASE', app_user_id: buyer.userId }), 503);
  });
}
