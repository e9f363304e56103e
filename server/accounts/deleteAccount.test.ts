import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { createRevenueCat } from '../billing/createRevenueCat.ts';
import { WEBHOOK_PATH } from '../billing/billingRoutes.ts';
import { startClaudeStandIn } from '../demo/claudeStandIn.ts';
import { caller, openTestApp } from '../app/testing/openTestApp.ts';
import { rowsHolding } from '../app/testing/rowsHolding.ts';
import { saveOneOfEach } from '../saved/testing/saveOneOfEach.ts';
import { endedScan, eventually, postPhoto, startScan, storedPhotos } from '../scans/testing/scanning.ts';
import { workScans } from '../scans/worker/workScans.ts';
import { openTestVision } from '../testing/openTestVision.ts';
import { workAccountJobs } from './workAccountJobs.ts';

const claude = await startClaudeStandIn();
const [api, vision] = await Promise.all([openTestApp(claude.environment), openTestVision()]);
const { services, standIns } = api;
const { apple, revenueCat } = standIns;
const { db } = services;
await workAccountJobs(services, standIns.vendors, createRevenueCat(standIns.vendors));
await workScans(services, vision);
after(async () => {
  await api.close();
  await Promise.all([vision.close(), claude.close()]);
});

async function signIn(account, aud) {
  const credential = await apple.authorize(account, 'nonce', aud && { aud });
  const { body } = await api.call('POST', '/auth/apple', { ...credential, nonce: 'nonce' });
  return { ...body, call: caller(api.url, body.sessionToken) };
}

/** Notes what identifies the user, and returns a check that none of it is left anywhere. */
async function watch({ userId }) {
  const grants = await db
    .selectFrom('appleGrant')
    .select('refreshToken')
    .where('userId', '=', userId)
    .execute();
  const { appleSubject } = await db
    .selectFrom('account')
    .select('appleSubject')
    .where('id', '=', userId)
    .executeTakeFirst();
  const tokens = grants.map(({ refreshToken }) => refreshToken);
  assert.ok(tokens.length > 0 && tokens.every((token) => apple.grants.has(token)));
  return async () => {
    await eventually(async () => (await rowsHolding(db, [userId, appleSubject, ...tokens])).length === 0);
    assert.equal(await storedPhotos(services, userId), 0);
    assert.equal(revenueCat.purchasesOf(userId), undefined);
    assert.ok(!tokens.some((token) => apple.grants.has(token)));
  };
}

test("deletion leaves nothing of the user, with a scan still running, and all of another user's", async () => {
  const [user, other] = [await api.signUp(), await api.signUp()];
  for (const one of [user, other]) {
    const { owned } = await saveOneOfEach(db, one);
    assert.equal((await endedScan(one, owned.scan)).status, 'done');
  }
  const othersRows = await rowsHolding(db, [other.userId]);
  const assertGone = await watch(user);

  claude.nextFaults = ['hang'];
  const asked = claude.requests.length;
  const waiting = user.call('GET', `/scans/${await startScan(user)}?wait=25&after=99`);
  await eventually(() => claude.requests.length > asked);
  assert.equal(await storedPhotos(services, user.userId), 2);

  assert.equal((await user.call('DELETE', '/account')).status, 204);
  assert.equal(await storedPhotos(services, user.userId), 0);
  assert.equal((await user.call('GET', '/profile')).status, 401);
  assert.ok([401, 404].includes((await waiting).status));
  await eventually(() => claude.requests[asked].abandoned);
  await assertGone();
  assert.deepEqual(await rowsHolding(db, [other.userId]), othersRows);
  assert.equal(await storedPhotos(services, other.userId), 1);
});

test('writes that race with the deletion leave nothing, and none is a 500', async () => {
  const user = await api.signUp();
  const { product, owned } = await saveOneOfEach(db, user);
  const assertGone = await watch(user);
  const writes = () => [
    postPhoto(user),
    user.call('POST', '/collections', { name: randomUUID() }),
    user.call('POST', `/collections/${owned.collection}/entries`, { kind: 'product', refId: product }),
    user.call('POST', '/signals', { productMatchId: product, event: 'click' }),
    user.call('PATCH', '/profile', { style: 'designer' }),
  ];
  const replies = await Promise.all([...writes(), user.call('DELETE', '/account'), ...writes()]);
  assert.equal(replies[5].status, 204);
  assert.deepEqual(
    replies.filter(({ status }) => status === 500),
    [],
  );
  await assertGone();
});

test('the calls to Apple and RevenueCat are retried until they succeed, for each device', async () => {
  const account = randomUUID();
  const [ios, android] = [await signIn(account), await signIn(account, standIns.vendors.APPLE_SERVICES_ID)];
  revenueCat.purchase(ios.userId, 'yearly');
  const assertGone = await watch(ios);
  apple.setFault({ status: 503, times: 3 });
  revenueCat.setFault({ status: 429, times: 2 });

  assert.equal((await ios.call('DELETE', '/account')).status, 204);
  assert.equal((await android.call('GET', '/profile')).status, 401);
  await assertGone();
  assert.equal(
    revenueCat.requests.filter((line) => line === `DELETE /v1/subscribers/${ios.userId}`).length,
    3,
  );

  const again = await signIn(account);
  assert.notEqual(again.userId, ios.userId);
  assert.equal((await again.call('GET', '/profile')).body.onboarded, false);
});

test('a webhook that is late, or under way, does not bring the user back', async () => {
  const user = await api.signUp();
  const assertGone = await watch(user);
  const send = () =>
    revenueCat.sendWebhook(api.url + WEBHOOK_PATH, { type: 'RENEWAL', app_user_id: user.userId });
  const calls = revenueCat.requests.length;
  revenueCat.setFault({ delayMs: 1500, times: 1 });
  const underWay = send();
  await eventually(() => revenueCat.requests.length > calls);
  await user.call('DELETE', '/account');
  await eventually(() => !revenueCat.purchasesOf(user.userId));
  // As if that read had reached RevenueCat after the deletion did.
  revenueCat.setPurchases(user.userId, {});
  await underWay;
  await assertGone();

  assert.equal(await send(), 200);
  await assertGone();
});
