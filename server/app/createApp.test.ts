import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { Kysely, sql } from 'kysely';
import { pino } from 'pino';
import { postgresEngine } from '../db/engines.ts';
import { drawnOutfit, photoForm } from '../scans/testing/scanning.ts';
import { createApp } from './createApp.ts';
import { MAX_BODY_BYTES } from '../http/readJsonBodies.ts';
import { caller, openTestApp, startServer } from './testing/openTestApp.ts';

const api = await openTestApp();
const { services, standIns } = api;
after(() => api.close());

const outcome = ({ status, body }) => [status, body.code];

test('what no route can take has the one error shape too', async () => {
  const user = await api.signUp();
  const large = { name: 'x'.repeat(MAX_BODY_BYTES) };
  assert.deepEqual(outcome(await api.call('GET', '/nowhere')), [404, 'not_found']);
  assert.deepEqual(outcome(await api.call('POST', '/demo/session', {})), [404, 'not_found']);
  assert.deepEqual(outcome(await user.call('GET', '/collections/%E0%A4%A')), [400, 'bad_request']);
  assert.deepEqual(outcome(await user.call('GET', `/collections/${'a'.repeat(500)}`)), [400, 'bad_request']);
  assert.deepEqual(outcome(await user.call('POST', '/collections', large)), [413, 'body_too_large']);
  assert.deepEqual(outcome(await user.call('POST', '/collections', new FormData())), [
    415,
    'unsupported_media_type',
  ]);
  assert.deepEqual(outcome(await user.call('GET', '/profile', undefined, { long: 'x'.repeat(20_000) })), [
    400,
    'bad_request',
  ]);

  const broken = await text(connect(api.app.server.address().port, '127.0.0.1').end('HELLO\r\n\r\n'));
  assert.equal(JSON.parse(broken.split('\r\n\r\n')[1]).code, 'bad_request');
});

test('a JSON content type without a body is fine where no body is needed', async () => {
  assert.equal((await (await api.signUp()).call('POST', '/auth/sign-out', '')).status, 204);
});

test('the three pages are public, and link to each other', async () => {
  const paths = ['terms', 'privacy', 'delete-account'];
  for (const path of paths) {
    const { status, headers, body } = await api.call('GET', `/${path}`);
    assert.deepEqual([status, headers.get('content-type')], [200, 'text/html; charset=utf-8']);
    for (const other of paths) assert.ok(String(body).includes(`href="${other}"`));
  }
});

test('health is a 503 until scans can run', async (t) => {
  let ready = false;
  const app = await createApp(services, { vendors: standIns.vendors, isReady: async () => ready });
  t.after(() => app.close());
  assert.equal((await app.inject('/health')).statusCode, 503);
  ready = true;
  assert.deepEqual((await app.inject('/health')).json(), { status: 'ok' });
});

test('a database that drops connections, or is down, is a 503 with Retry-After and signs nobody out', async (t) => {
  const dropping = createServer((socket) => socket.once('data', () => socket.end())).listen(0, '127.0.0.1');
  await once(dropping, 'listening');
  const { dialect } = postgresEngine(
    `postgres://outfit@127.0.0.1:${dropping.address().port}/outfit`,
    services.log,
  );
  const db = new Kysely({ dialect });
  const { app, url } = await startServer({ ...services, db }, standIns);
  t.after(() => app.close().then(() => db.destroy()));
  const call = caller(url, (await api.signUp()).sessionToken);

  async function assertUnavailable() {
    for (const [method, path] of [
      ['GET', '/health'],
      ['GET', '/favourites'],
      ['POST', '/auth/apple'],
    ]) {
      const reply = await call(method, path);
      assert.deepEqual(
        [...outcome(reply), reply.headers.get('retry-after')],
        [503, 'unavailable', '5'],
        path,
      );
    }
  }
  await assertUnavailable().finally(() => dropping.close());
  await assertUnavailable();
});

test('the log holds no token, key, photo or text of a user, and a 500 tells the client nothing', async (t) => {
  let written = '';
  const log = pino({ level: 'debug' }, { write: (line) => void (written += line) });
  const { app, url } = await startServer({ ...services, log }, standIns, (app) =>
    app.get('/bug', ({ headers }) =>
      sql`select ${headers.authorization}::text from no_such_table`.execute(services.db),
    ),
  );
  t.after(() => app.close());

  const credential = { ...(await standIns.apple.authorize('logged', 'a-raw-nonce')), nonce: 'a-raw-nonce' };
  await caller(url)('POST', '/auth/apple', { ...credential, nonce: 'wrong' });
  const { userId, sessionToken } = (await caller(url)('POST', '/auth/apple', credential)).body;
  const call = caller(url, sessionToken);
  await call('PATCH', '/profile', { consent: true });
  standIns.revenueCat.purchase(userId, 'weekly');
  standIns.revenueCat.setFault({ status: 500, times: 1 });
  await call('POST', '/entitlement/sync');
  await standIns.revenueCat.sendWebhook(`${url}/webhooks/revenuecat`, {
    type: 'RENEWAL',
    app_user_id: userId,
  });
  assert.ok((await call('POST', '/scans', photoForm(await drawnOutfit()))).body.scanId);
  await call('POST', '/collections?note=private-words', '{"name": private-words');
  assert.deepEqual((await call('GET', '/bug')).body, {
    code: 'internal',
    message: 'Something went wrong on our side.',
  });

  for (const expected of [
    '"route":"/auth/apple","status":200',
    'RevenueCat failed: status 500',
    'no_such_table',
  ]) {
    assert.ok(written.includes(expected), expected);
  }
  const { REVENUECAT_SECRET_KEY, REVENUECAT_WEBHOOK_AUTHORIZATION } = standIns.vendors;
  const secrets = [...Object.values(credential), ...standIns.apple.grants.keys(), sessionToken, userId];
  for (const secret of [
    ...secrets,
    REVENUECAT_SECRET_KEY,
    REVENUECAT_WEBHOOK_AUTHORIZATION,
    'PRIVATE KEY',
    'private-words',
  ]) {
    assert.ok(!written.includes(secret), secret);
  }
  assert.ok(written.length < 5000, 'no room for a photo');
});

// Left to Node, each of these connections would hold the server open for over a minute.
test(
  'closing answers the request in hand, then ends idle and unused connections',
  { timeout: 20_000 },
  async () => {
    const arrived = Promise.withResolvers();
    const { app, url } = await startServer(services, standIns, (app) =>
      app.get('/slow', { config: { public: true } }, async () => {
        arrived.resolve();
        return sleep(200, { done: true });
      }),
    );
    const { port } = app.server.address();
    const [unused, busy] = [connect(port, '127.0.0.1'), connect(port, '127.0.0.1')];
    await caller(url)('GET', '/health');
    busy.write('GET /slow HTTP/1.1\r\nHost: localhost\r\n\r\n');
    await arrived.promise;
    const [nothing, answer] = await Promise.all([text(unused), text(busy), app.close()]);
    assert.equal(nothing, '');
    assert.match(answer, /\{"done":true\}$/);
  },
);
