import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { caller, openTestApp } from '../app/testing/openTestApp.ts';
import { subjectOf } from '../demo/appleStandIn.ts';

const api = await openTestApp();
const { apple, vendors } = api.standIns;
after(() => api.close());

async function signIn(account) {
  const credential = { ...(await apple.authorize(account, 'nonce')), nonce: 'nonce' };
  return caller(api.url, (await api.call('POST', '/auth/apple', credential)).body.sessionToken);
}
const notify = async (payload) =>
  (await api.call('POST', '/webhooks/apple', { payload: await payload })).status;
const standing = async (call) => (await call('GET', '/profile')).body.code ?? 'signed in';

test("revoked access ends each of the user's sessions, but none that began later, and keeps the account", async () => {
  const account = randomUUID();
  const phones = [await signIn(account), await signIn(account), await signIn(randomUUID())];
  await phones[0]('POST', '/collections', { name: 'Summer' });
  const payload = await apple.notification(account, 'consent-revoked');
  assert.equal(await notify(payload), 200);
  assert.deepEqual(await Promise.all(phones.map(standing)), ['unauthorized', 'unauthorized', 'signed in']);

  api.services.advanceClock(1000);
  const again = await signIn(account);
  assert.equal(await notify(payload), 200);
  assert.equal((await again('GET', '/collections')).body.items.length, 1);
});

test("an event in the form of Apple's documentation, with no expiry, is read too", async () => {
  const account = randomUUID();
  const phone = await signIn(account);
  const events = {
    type: 'consent-revoked',
    sub: subjectOf(account),
    event_time: Math.floor(api.services.now() / 1000),
  };
  assert.equal(
    await notify(apple.notification(account, '', { events, exp: undefined, aud: vendors.APPLE_SERVICES_ID })),
    200,
  );
  assert.equal(await standing(phone), 'unauthorized');
});

test('a deleted Apple Account deletes ours, however often that is heard', async () => {
  for (const type of ['account-deleted', 'account-delete']) {
    const account = randomUUID();
    const phone = await signIn(account);
    for (let times = 0; times < 2; times++)
      assert.equal(await notify(apple.notification(account, type)), 200);
    assert.equal(await standing(phone), 'account_deleted');
  }
});

test("other events, and whatever is not Apple's word about this app, change nothing", async () => {
  const account = randomUUID();
  const phone = await signIn(account);
  for (const type of ['email-disabled', 'something-new'])
    assert.equal(await notify(apple.notification(account, type)), 200);

  const deletion = (claims) => apple.notification(account, 'account-deleted', claims);
  const [header, , signature] = (await apple.notification(account, 'email-enabled')).split('.');
  const payloads = [
    deletion({ aud: 'example.another.app' }),
    deletion({ iss: 'https://apple.example' }),
    deletion({ exp: 1 }),
    [header, (await deletion()).split('.')[1], signature].join('.'),
    new UnsecuredJWT(decodeJwt(await deletion())).encode(),
    (await apple.authorize(account, 'nonce')).identityToken,
    'text',
  ];
  for (const payload of payloads) assert.equal(await notify(payload), 401);
  assert.equal(await standing(phone), 'signed in');
});
