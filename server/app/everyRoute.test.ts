// These tests take their routes from the OpenAPI document, so a new route is covered without being added here.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import * as fc from 'fast-check';
import { ERROR_STATUS } from '../../core/api/errors.ts';
import { startSession } from '../accounts/sessions.ts';
import { saveOneOfEach } from '../saved/testing/saveOneOfEach.ts';
import { drawnOutfit, photoForm, storedPhotos } from '../scans/testing/scanning.ts';
import { caller, openTestApp } from './testing/openTestApp.ts';
import { rowsHolding } from './testing/rowsHolding.ts';

const api = await openTestApp({ OUTFIT_QUEUE_LIMIT: '1000' });
const { db } = api.services;
after(() => api.close());

const DAY_MS = 86_400_000;
const PUBLIC = [
  'GET /delete-account',
  'GET /health',
  'GET /images/{key}.jpg',
  'GET /openapi.json',
  'GET /privacy',
  'GET /shop',
  'GET /terms',
  'POST /auth/apple',
  'POST /webhooks/apple',
  'POST /webhooks/revenuecat',
];

/** A route checks its body before its query. */
const VALID_BODIES = {
  'POST /scans/{id}/items': { point: { x: 0.5, y: 0.5 } },
  'PATCH /scans/{id}/items/{itemId}': { colour: 'green' },
  'POST /scans/{id}/people': { index: 0 },
  'PUT /scans/{id}/original': { itemId: null },
};

const { paths } = (await api.call('GET', '/openapi.json')).body;
const routes = Object.entries(paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([verb, operation]) => {
    const method = verb.toUpperCase();
    return {
      name: `${method} ${path}`,
      method,
      path,
      operation,
      json: operation.requestBody?.content['application/json']?.schema,
    };
  }),
);
const privateRoutes = routes.filter(({ name }) => !PUBLIC.includes(name));

/** The path with each parameter filled from `values`, in every combination. */
const fill = (path, values) =>
  path.includes('{') ? values.flatMap((value) => fill(path.replace(/\{\w+\}/, value), values)) : [path];

function assertErrorShape({ status, body }, what) {
  assert.ok(status < 500, `${what}: ${status}`);
  if (status < 400) return;
  assert.equal(ERROR_STATUS[body.code], status, what);
  assert.equal(typeof body.message, 'string', what);
}

test('the document holds every route that the app has', () => {
  const served = api.app.printRoutes({ commonPrefix: false }).match(/\b(GET|POST|PUT|PATCH|DELETE)\b/g);
  assert.equal(routes.length, served.length);
  for (const { name, operation } of routes) assert.ok(operation.summary, name);
});

test('without a valid token every route is a 401, except the public ones', async () => {
  const marked = routes.filter(({ operation }) => operation.security?.length === 0);
  assert.deepEqual(marked.map(({ name }) => name).sort(), PUBLIC);

  const ended = await api.signUp();
  await ended.call('POST', '/auth/sign-out');
  for (const { name, method, path } of privateRoutes) {
    for (const call of [api.call, ended.call, caller(api.url, ended.userId)]) {
      const { status, body } = await call(method, fill(path, [randomUUID()])[0]);
      assert.deepEqual([status, body.code], [401, 'unauthorized'], name);
    }
  }
});

test('each session of a deleted account is told so on every route, for as long as it would have lasted', async () => {
  const user = await api.signUp();
  const secondPhone = caller(
    api.url,
    await startSession(db, user.userId, new Date(Date.now() - 170 * DAY_MS)),
  );
  await user.call('DELETE', '/account');
  for (const { name, method, path } of privateRoutes) {
    for (const call of [user.call, secondPhone]) {
      const { status, body } = await call(method, fill(path, [randomUUID()])[0]);
      assert.deepEqual([status, body.code], [401, 'account_deleted'], name);
    }
  }
  const left = await db.selectFrom('session').select('usedAt').where('userId', 'is', null).execute();
  assert.deepEqual(
    left.map(({ usedAt }) => Date.now() - usedAt < DAY_MS),
    [true, true],
  );
});

test("with another user's ids no route reads or changes anything of theirs", async () => {
  const owner = await api.signUp();
  const { product, owned } = await saveOneOfEach(db, owner);
  await owner.call('PATCH', `/collections/${owned.collection}`, { description: 'For my eyes' });
  // So that the scan stays pending, and open to a cancel, however slow this test is.
  await db
    .updateTable('scan')
    .set({ deadline: new Date('2100-01-01') })
    .where('id', '=', owned.scan)
    .execute();
  const ids = [owner.userId, ...Object.values(owned)];
  const before = await rowsHolding(db, [owner.userId]);
  const photo = await drawnOutfit();

  const withIds = (make) => Object.values(owned).map(make);
  const bodies = {
    'PATCH /profile': [{ style: 'designer' }, { id: owner.userId, consent: false }],
    'POST /favourites': withIds((id) => ({ id, productMatchId: product })),
    'POST /signals': withIds((id) => ({ id, productMatchId: product, event: 'click' })),
    'POST /collections': withIds((id) => ({ id, name: randomUUID() })),
    'PATCH /collections/{id}': [{ name: 'Mine now' }],
    'POST /collections/{id}/entries': [
      { kind: 'product', refId: product, id: owned.productEntry },
      { kind: 'scan', refId: owned.scan },
    ],
    'POST /scans': [photoForm(photo, { id: owned.scan })],
    'POST /scans/{id}/items': [{ point: { x: 0.5, y: 0.5 } }],
    'PATCH /scans/{id}/items/{itemId}': [{ colour: 'green' }],
    'POST /scans/{id}/people': [{ index: 0 }],
    'PUT /scans/{id}/choices': [{ style: 'designer' }],
    'PATCH /scans/{id}/choices': [{ style: 'designer' }],
    'PUT /scans/{id}/original': [{ itemId: null }],
    'POST /links/preview': [{ url: owned.scan }],
  };

  for (const route of privateRoutes) {
    assert.equal(route.name in bodies, route.json !== undefined, `Give ${route.name} a body above`);
    const stranger = await api.signUp();
    const ownCollection = (await stranger.call('POST', '/collections', { name: 'Own' })).body.id;
    for (const path of fill(route.path, [...ids, product, ownCollection])) {
      for (const body of bodies[route.name] ?? [undefined]) {
        const what = `${route.method} ${path} ${JSON.stringify(body)}`;
        api.services.advanceClock(61_000);
        const reply = await stranger.call(route.method, path, body);
        assertErrorShape(reply, what);
        const namesTheirs =
          (path !== route.path && !path.includes(ownCollection)) || body?.refId === owned.scan;
        if (namesTheirs && !path.startsWith('/products'))
          assert.equal(reply.status, route.method === 'DELETE' && !path.includes('/items') ? 204 : 404, what);
        // An id that the stranger sent may come back, as the id of a row of the stranger's own.
        const secrets = [...ids, 'For my eyes'].filter((secret) => !what.includes(secret));
        const text = JSON.stringify(reply.body);
        assert.deepEqual(
          secrets.filter((secret) => text.includes(secret)),
          [],
          what,
        );
      }
    }
    assert.deepEqual(await rowsHolding(db, [owner.userId]), before, route.name);
  }
  assert.equal(await storedPhotos(api.services, owner.userId), 1);
});

test('a malformed field or parameter is a 400 that names it, and changes nothing', async () => {
  const user = await api.signUp();
  const { owned } = await saveOneOfEach(db, user);
  await user.call('POST', `/scans/${owned.scan}/cancel`);
  const before = await rowsHolding(db, [user.userId]);
  const webhook = { authorization: api.standIns.vendors.REVENUECAT_WEBHOOK_AUTHORIZATION };
  const values = ['"a\\u0000b"', '"\\ud83d"', '[[1]]', '['.repeat(20_000) + ']'.repeat(20_000)];

  async function assertNames(field, method, path, body) {
    api.services.advanceClock(61_000);
    const reply = await user.call(method, path, body, path.startsWith('/webhooks') ? webhook : {});
    const what = `${method} ${path} ${body?.slice(0, 40)}`;
    assert.deepEqual([reply.status, reply.body.code], [400, 'bad_request'], what);
    assert.match(reply.body.message, new RegExp(`(^|; )${field}[.:]`), what);
  }

  for (const { method, path, operation, json } of routes.filter(({ path }) => !path.startsWith('/images'))) {
    const [valid] = fill(path, [owned.collection]);
    for (const field of Object.keys(json?.properties ?? {})) {
      for (const value of values) await assertNames(field, method, valid, `{"${field}":${value}}`);
    }
    for (const body of json ? ['{', '', 'null', '7', '{"__proto__":{}}'] : []) {
      await assertNames('body', method, valid, body);
    }
    for (const { name, in: place } of operation.parameters ?? []) {
      for (const value of ['%00', 'x', '-1', `${'9'.repeat(30)}_${owned.scan}`]) {
        const [url] =
          place === 'path'
            ? fill(path.replace(`{${name}}`, value), [owned.collection])
            : [`${valid}?${name}=${value}`];
        await assertNames(name, method, url, json && JSON.stringify(VALID_BODIES[`${method} ${path}`] ?? {}));
      }
    }
  }
  assert.deepEqual(await rowsHolding(db, [user.userId]), before);
});

test('no mix of good and odd values is a 500', async () => {
  const user = await api.signUp();
  const { product, owned } = await saveOneOfEach(db, user);
  const odd = [
    0,
    1e10,
    0.0001,
    '',
    ' ',
    '\\',
    '{"',
    '0000-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59-23:59',
    'KWD',
    'IDR',
  ];
  const valueFor = (schema) =>
    fc.oneof(
      {
        weight: 6,
        arbitrary: fc.constantFrom(
          ...(schema.enum ?? (schema.format === 'uuid' ? [product, ...Object.values(owned)] : odd)),
        ),
      },
      fc.string({ unit: 'binary' }),
      fc.jsonValue({ maxDepth: 2 }),
    );

  for (const { name, method, path, json } of privateRoutes.filter(({ json }) => json)) {
    const fields = Object.fromEntries(
      Object.entries(json.properties).map(([key, schema]) => [key, valueFor(schema)]),
    );
    await fc.assert(
      fc.asyncProperty(fc.record(fields, { requiredKeys: json.required ?? [] }), async (body) => {
        api.services.advanceClock(61_000);
        assertErrorShape(await user.call(method, fill(path, [owned.collection])[0], body), name);
      }),
      { seed: 3, numRuns: 40 },
    );
  }
});
