import assert from 'node:assert/strict';
import { hash, randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { caller, openTestApp, startServer } from '../app/testing/openTestApp.ts';
import { SIGN_INS_PER_MINUTE } from './accountRoutes.ts';

const api = await openTestApp();
const { services, standIns } = api;
const { apple, vendors } = standIns;
after(() => api.close());
beforeEach(() => services.advanceClock(61_000));

const DAY_MS = 86_400_000;

async function credential(account = randomUUID(), claims = {}) {
  const nonce = randomUUID();
  return { ...(await apple.authorize(account, nonce, claims)), nonce };
}
const signIn = (body) => api.call('POST', '/auth/apple', body);
const profileWith = (token) => caller(api.url, token)('GET', '/profile');

test('a first sign-in makes an account that is not onboarded, has no consent and no subscription', async () => {
  const { status, body } = await signIn(await credential());
  assert.equal(status, 200);
  const profile = (await profileWith(body.sessionToken)).body;
  assert.deepEqual([profile.id, profile.onboarded, profile.consent], [body.userId, false, false]);
  assert.deepEqual((await caller(api.url, body.sessionToken)('GET', '/entitlement')).body, {
    userId: body.userId,
    status: 'none',
    plan: null,
    expiresAt: null,
    trialUsed: false,
  });
});

test('one Apple ID is one account on iOS and Android, also when both sign in at once', async () => {
  const account = randomUUID();
  const credentials = [
    await credential(account),
    await credential(account, { aud: vendors.APPLE_SERVICES_ID }),
  ];
  const [ios, android] = await Promise.all(credentials.map(signIn));
  assert.deepEqual([ios.status, android.status], [200, 200]);
  assert.equal(ios.body.userId, android.body.userId);
  assert.notEqual(ios.body.userId, (await signIn(await credential())).body.userId);
});

test('a token is refused for its issuer, audience, expiry, nonce or signature, and makes no account', async () => {
  const good = await credential();
  const claims = decodeJwt(good.identityToken);
  const header = decodeProtectedHeader(good.identityToken);
  const { privateKey } = await generateKeyPair('RS256');
  const signed = (changes) =>
    new SignJWT(claims).setProtectedHeader({ ...header, ...changes }).sign(privateKey);
  const cases = {
    issuer: await credential(undefined, { iss: 'https://apple.example' }),
    audience: await credential(undefined, { aud: 'example.other.app' }),
    expired: await credential(undefined, { exp: Math.floor(+services.now() / 1000) - 1 }),
    'no expiry': await credential(undefined, { exp: undefined }),
    'no nonce': await credential(undefined, { nonce: undefined }),
    'other nonce': { ...good, nonce: 'other' },
    'hashed nonce': { ...good, nonce: claims.nonce },
    'other key': { ...good, identityToken: await signed({}) },
    'unknown key': { ...good, identityToken: await signed({ kid: 'unknown' }) },
    unsigned: { ...good, identityToken: new UnsecuredJWT(claims).encode() },
    'not a token': { ...good, identityToken: 'a.b.c' },
    "another Apple ID's code": { ...good, authorizationCode: (await credential()).authorizationCode },
  };
  const accounts = () => services.db.selectFrom('account').select('id').orderBy('id').execute();
  const before = await accounts();
  for (const [name, body] of Object.entries(cases)) {
    const reply = await signIn(body);
    assert.deepEqual([reply.status, reply.body.code], [401, 'unauthorized'], name);
  }
  assert.deepEqual(await accounts(), before);
  assert.equal((await signIn(good)).status, 200);
  assert.equal((await signIn(good)).status, 401, 'a replay');
});

test("Apple's outage is a 503, and the same credential works afterwards", async (t) => {
  const cold = await startServer(services, standIns);
  t.after(() => cold.app.close());
  await signIn(await credential());
  const body = await credential();
  apple.setFault({ status: 500 });
  const [noKeys, noExchange] = [await caller(cold.url)('POST', '/auth/apple', body), await signIn(body)];
  apple.setFault(null);
  assert.deepEqual([noKeys.status, noExchange.status], [503, 503]);
  assert.ok(noExchange.headers.has('retry-after'));
  assert.equal((await signIn(body)).status, 200);
});

test('a damaged private key is named at start-up', async () => {
  const damaged = { ...vendors, APPLE_PRIVATE_KEY: vendors.APPLE_PRIVATE_KEY.slice(0, 80) };
  await assert.rejects(startServer(services, { vendors: damaged }), /APPLE_PRIVATE_KEY is damaged/);
});

test('only the hash of a token is stored, and signing out ends that session alone', async () => {
  const account = randomUUID();
  const [phone, tablet] = [
    (await signIn(await credential(account))).body,
    (await signIn(await credential(account))).body,
  ];
  const stored = JSON.stringify(await services.db.selectFrom('session').selectAll().execute());
  assert.ok(stored.includes(hash('sha256', phone.sessionToken)) && !stored.includes(phone.sessionToken));

  assert.equal((await caller(api.url, phone.sessionToken)('POST', '/auth/sign-out')).status, 204);
  assert.equal((await profileWith(phone.sessionToken)).status, 401);
  assert.equal((await profileWith(tablet.sessionToken)).status, 200);
});

test('a session lasts while it is used, and lapses after 180 idle days', async () => {
  const { sessionToken } = await api.signUp();
  for (const [days, status] of [
    [179, 200],
    [179, 200],
    [181, 401],
  ]) {
    services.advanceClock(days * DAY_MS);
    assert.equal((await profileWith(sessionToken)).status, status);
  }
});

test('sign-in attempts are counted across servers', async (t) => {
  const second = await startServer(services, standIns);
  t.after(() => second.app.close());
  const attempt = (n) => caller(n % 2 ? api.url : second.url)('POST', '/auth/apple', {});
  const replies = await Promise.all(Array.from({ length: SIGN_INS_PER_MINUTE + 5 }, (_, n) => attempt(n)));
  const refused = replies.filter(({ status }) => status === 429);
  assert.equal(refused.length, 5);
  assert.equal(refused[0].body.code, 'rate_limited');
  assert.ok(Number(refused[0].headers.get('retry-after')) > 0);
  services.advanceClock(61_000);
  assert.equal((await signIn(await credential())).status, 200);
});

for (const [setup, OUTFIT_PROXY_HOPS, proxies] of [
  ['a private proxy, with no setting', undefined, ''],
  ['two private proxies, with no setting', undefined, ', 172.16.0.9'],
  ['a CDN and a proxy, with their count', 2, ', 93.184.9.9'],
]) {
  test(`behind ${setup}, each client has its own count, which it cannot dodge`, async (t) => {
    services.advanceClock(61_000);
    const { app } = await startServer(
      { ...services, settings: { ...services.settings, OUTFIT_PROXY_HOPS } },
      standIns,
    );
    t.after(() => app.close());
    const attempt = async (forwarded, remoteAddress = '10.0.0.2') => {
      const headers = { 'x-forwarded-for': forwarded + proxies };
      return (await app.inject({ method: 'POST', url: '/auth/apple', body: {}, remoteAddress, headers }))
        .statusCode;
    };
    for (let n = 0; n < SIGN_INS_PER_MINUTE; n++)
      assert.equal(await attempt(`192.0.2.${n}, 93.184.0.1`), 400);
    assert.equal(await attempt('93.184.0.1'), 429);
    assert.equal(await attempt('93.184.0.2'), 400);
    assert.equal(await attempt('93.184.0.3', '93.184.0.1'), 429, 'straight to the server, past the proxy');
  });
}
