import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { TLSSocket } from 'node:tls';
import { sql } from 'kysely';
import { CATEGORIES, TIERS } from '../../../core/taxonomy.ts';
import { openTestApp } from '../../app/testing/openTestApp.ts';
import { rowsHolding } from '../../app/testing/rowsHolding.ts';
import { BUNDLED_RATES } from '../../catalogue/rates/currentRates.ts';
import { shopIdOf } from '../../catalogue/shops.ts';
import { startChannel3StandIn } from '../../demo/channel3StandIn.ts';
import { startClaudeStandIn } from '../../demo/claudeStandIn.ts';
import { countScanWorkers, SCAN_QUEUE } from '../../scans/queues.ts';
import { drawnOutfit, eventually } from '../../scans/testing/scanning.ts';
import { stockLookalikes } from '../../scans/testing/stockLookalikes.ts';
import { readSettings, settingsSchema } from '../../settings.ts';
import { loopbackServer } from '../../testing/loopbackServer.ts';
import { openTestVision } from '../../testing/openTestVision.ts';
import { outfitProcess } from '../../testing/outfitProcess.ts';
import { testEnvironment } from '../../testing/testEnvironment.ts';
import { modelSpecs } from '../../vision/models.ts';
import { normalisePhoto } from '../../vision/normalisePhoto.ts';
import { modelPath } from '../../vision/runtime/prepareModel.ts';
import { runCommand } from '../runCommand.ts';
import { LEAST_GROUPS } from './catalogueChecks.ts';

const outfit = await drawnOutfit();
const claude = await startClaudeStandIn();
// A path that starts with a status is answered with it.
const site = await loopbackServer(({ url }, response) => {
  const status = Number(/^\/(\d{3})/.exec(url)?.[1] ?? 200);
  response.writeHead(status).end(status === 401 ? `{"message":"${claude.apiKey} is wrong"}` : outfit);
});
const [api, vision] = await Promise.all([openTestApp({ OUTFIT_FETCH_ALLOW: site.host }), openTestVision()]);
const { services, standIns } = api;
const { db, settings } = services;
after(() => Promise.all([site, claude, api, vision].map((opened) => opened.close())));

const { OUTFIT_HOME, OUTFIT_MODELS, S3_BUCKET, S3_ENDPOINT } = settings;
const DAY_MS = 86_400_000;
await writeFile(join(OUTFIT_HOME, 'look.jpg'), outfit);

// Every outside address is on loopback. On PGlite the database is the one held here, as inside a demo.
const WORKING = {
  ...{ OUTFIT_HOME, OUTFIT_MODELS, S3_BUCKET, S3_ENDPOINT, HF_ENDPOINT: site.url, PUBLIC_URL: api.url },
  ...standIns.vendors,
  ...claude.environment,
  DATABASE_URL: settings.DATABASE_URL ?? `postgres://${site.host}/held`,
};

async function doctor(overrides = {}, args = []) {
  const [environment, out] = [{ ...WORKING, ...overrides }, []];
  const code = await runCommand(['doctor', '--json', ...args], {
    cwd: OUTFIT_HOME,
    environment,
    settings: readSettings(settingsSchema, environment),
    heldDb: settings.DATABASE_URL || 'DATABASE_URL' in overrides ? undefined : db,
    fetch: services.fetch,
    signal: new AbortController().signal,
    print: (line) => out.push(line),
    note: assert.fail,
    vision: async () => vision,
  });
  const { ok, checks } = JSON.parse(out.join());
  assert.equal(code, ok ? 0 : 1);
  for (const { status, remedy, check } of checks)
    assert.equal(!!remedy, ['failed', 'warning'].includes(status), check);
  return { ok, checks, ...Object.fromEntries(checks.map((finding) => [finding.check, finding])) };
}

function assertFinding(finding, status, detail) {
  assert.equal(finding.status, status, JSON.stringify(finding));
  assert.match(finding.detail, detail);
}

test('a new installation fails for its worker, its shops and its products', async () => {
  const { ok, worker, shops, products } = await doctor();
  assert.deepEqual([ok, worker.status, shops.status, products.status], [false, 'failed', 'failed', 'failed']);
});

test('with a key for the outside search that works, having no shop is no failure', async (t) => {
  const channel3 = await startChannel3StandIn();
  t.after(() => channel3.close());
  const statuses = async (overrides) => {
    const found = await doctor({ ...channel3.settings, ...overrides });
    return [found.channel3?.status, found.shops.status, found.products.status];
  };
  assert.deepEqual(await statuses({ CHANNEL3_API_KEY: '' }), [undefined, 'failed', 'failed']);
  assert.equal(channel3.requests.length, 0);
  assert.deepEqual(await statuses({}), ['ok', 'ok', 'ok']);
  assert.deepEqual(await statuses({ CHANNEL3_API_KEY: 'mistyped' }), ['failed', 'failed', 'failed']);
});

test("products that only another release's recipe has read cannot be found", async () => {
  const queryVector = { category: 'top', vector: new Float32Array(vision.recipe.dimensions).fill(0.01) };
  await stockLookalikes(db, { ...vision.recipe, version: 'earlier' }, queryVector, [
    { sku: 'old', price: 900 },
  ]);
  assertFinding((await doctor()).products, 'failed', /can find 0 products. 1 more/);
  await db.deleteFrom('product').execute();
});

test('a database whose certificate has a private authority is told from one that is down', async (t) => {
  const selfSigned = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -keyout -'.split(' ');
  const pem = execFileSync('openssl', selfSigned, { stdio: 'pipe' });
  // PostgreSQL answers a client's first message with S, and then speaks TLS.
  const server = createServer((socket) =>
    socket.once('data', () => {
      socket.write('S');
      new TLSSocket(socket, { isServer: true, key: pem, cert: pem }).on('error', () => {});
    }),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close());
  const { database } = await doctor({
    DATABASE_URL: `postgres://outfit@127.0.0.1:${server.address().port}/a?sslmode=require`,
  });
  assertFinding(database, 'failed', /not trusted.*sslmode=require/);
  assert.match(database.remedy, /sslrootcert=/);
});

test('a working service passes, with a real scan and a link, and no row changes', async () => {
  await services.boss.work(SCAN_QUEUE, async () => {});
  await db
    .insertInto('shop')
    .values({ id: shopIdOf('Acme'), name: 'Acme', source: 'feed.csv' })
    .execute();
  await db
    .insertInto('exchangeRates')
    .values({ ...BUNDLED_RATES, date: new Date().toISOString().slice(0, 10) })
    .execute();
  const view = vision.open(await normalisePhoto(outfit), new AbortController().signal);
  const [queryVector] = await view.queryVectors({
    category: 'top',
    kind: 'blouse',
    box: { x: 0.3, y: 0.2, w: 0.4, h: 0.3 },
  });
  const tops = Array.from({ length: LEAST_GROUPS }, (_, n) => ({ sku: `top${n}`, price: 900 }));
  await stockLookalikes(db, vision.recipe, queryVector, [...tops, { sku: 'dear', price: 9000, tier: 'mid' }]);
  await eventually(() => countScanWorkers(services.boss));

  const stored = async () => [
    (await rowsHolding(db, ['.'])).filter((row) => !row.startsWith('pgboss.')),
    (await services.boss.getInstances()).length,
  ];
  const before = await stored();
  const { ok, checks, scan, link, products } = await doctor({}, [
    '--photo',
    'look.jpg',
    '--link',
    `${site.url}/a.jpg`,
  ]);
  assert.deepEqual(
    checks.filter(({ status }) => status !== 'ok').map(({ check }) => check),
    ['public-url', 'products'],
  );
  assert.ok(ok);
  assert.deepEqual(await stored(), before);
  assert.ok(standIns.revenueCat.requests.every((line) => line.startsWith('DELETE')));

  assert.partialDeepStrictEqual(scan.data, {
    items: 2,
    matched: 1,
    tokens: { input: claude.requests[0].imageTokens },
  });
  assert.match(link.detail, /300 × 400/);
  assert.deepEqual(products.data.counts.top, { budget: LEAST_GROUPS, mid: 1, designer: 0 });
  assert.equal(products.data.thin.length, CATEGORIES.length * TIERS.length - 1);
});

test('an https address that answers as this service passes', async (t) => {
  const { fetch } = globalThis;
  t.mock.method(globalThis, 'fetch', (url, request) =>
    fetch(String(url).replace('https://outfit.example', api.url), request),
  );
  assertFinding((await doctor({ PUBLIC_URL: 'https://outfit.example' }))['public-url'], 'ok', /answers$/);
});

test('each wrong setting fails its own check, and no other', async () => {
  const strangersKey = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
    type: 'pkcs8',
    format: 'pem',
  });
  const [none, damaged] = [join(OUTFIT_HOME, 'none'), join(OUTFIT_HOME, 'damaged')];
  await mkdir(damaged);
  await writeFile(modelPath(modelSpecs().tower, damaged), 'cut short');
  const closed = await loopbackServer(() => {});
  await closed.close();

  const cases = [
    ['settings', { REVENUECAT_WEBHOOK_AUTHORIZATION: '' }, /REVENUECAT_WEBHOOK_AUTHORIZATION is not set/],
    ['database', { DATABASE_URL: `postgres://outfit@${closed.host}/outfit` }, /ECONNREFUSED/],
    ['photos', { S3_BUCKET: '', OUTFIT_HOME: none }, /no such file/],
    ['models', { OUTFIT_MODELS: damaged }, /onnx is damaged/],
    ['models', { OUTFIT_MODELS: none, HF_ENDPOINT: `${site.url}/403` }, /hub answered 403/],
    ['public-url', { PUBLIC_URL: 'http://outfit.example' }, /refuse an http/],
    ['public-url', { PUBLIC_URL: `${site.url}/502` }, /answered 502/],
    ['public-url', { PUBLIC_URL: site.url }, /not as this service/],
    ['public-url', { PUBLIC_URL: closed.url }, /ECONNREFUSED/],
    ['apple', { APPLE_PRIVATE_KEY: strangersKey }, /invalid_client/],
    ['apple', { APPLE_PRIVATE_KEY: strangersKey.slice(0, 80) }, /damaged/],
    ['apple', { APPLE_SERVICES_ID: 'example.mistyped' }, /invalid_client, for example.mistyped/],
    ['revenuecat', { REVENUECAT_SECRET_KEY: 'appl_public' }, /401/],
    ['claude', { ANTHROPIC_API_KEY: 'mistyped' }, /authentication_error/],
    ['claude', { ANTHROPIC_MODEL: 'sonnet' }, /not_found_error/],
    ['claude', { ANTHROPIC_BASE_URL: `${site.url}/401` }, /\[hidden\] is wrong/],
  ];
  for (const [check, overrides, detail] of cases) {
    const failures = (await doctor(overrides)).checks.filter(({ status }) => status === 'failed');
    assert.deepEqual(
      failures.map((finding) => finding.check),
      [check],
      JSON.stringify(failures),
    );
    assert.match(failures[0].detail, detail);
  }
  assertFinding((await doctor({ OUTFIT_MODELS: none })).models, 'warning', /not in/);
  assert.ok(!existsSync(none));
});

test('a scan that Claude refuses, a file that is missing and a post that is walled each say why', async () => {
  claude.nextFaults = [{ status: 402 }];
  const { scan, link } = await doctor({}, ['--photo', 'look.jpg', '--link', `${site.url}/429`]);
  assertFinding(scan, 'failed', /billing_error/);
  assertFinding(link, 'failed', /answered 429/);
  assertFinding((await doctor({}, ['--photo', 'gone.jpg'])).scan, 'failed', /gone.jpg.*no such file/);

  const asked = claude.requests.length;
  const local = await doctor({ OUTFIT_DETECTOR: 'local' }, ['--photo', 'look.jpg']);
  assert.match(local.scan.detail, /local detector/);
  assert.deepEqual([local.claude.status, claude.requests.length], ['skipped', asked]);
});

test('old rates and a failing shop are a warning at first, and then a failure', async (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  await db.updateTable('shop').set({ error: 'The feed answered 500', failingSince: new Date() }).execute();
  for (const [days, rates, shops] of [
    [1, 'ok', 'warning'],
    [4, 'warning', 'failed'],
    [30, 'failed', 'failed'],
  ]) {
    t.mock.timers.tick(days * DAY_MS);
    const found = await doctor();
    assert.equal(found.rates.status, rates);
    assertFinding(found.shops, shops, /^Acme has failed for \d+ days?: The feed answered 500/);
  }
});

test('a database of another version is named, and is not migrated', async () => {
  const { rows } = await sql`delete from kysely_migration where name like '0007%' returning name`.execute(db);
  const behind = await doctor();
  assertFinding(behind.database, 'warning', /1 migration to run/);
  assert.equal(behind.products.status, 'skipped');
  await sql`insert into kysely_migration values (${rows[0].name}, ''), ('9999-later', '')`.execute(db);
  assertFinding((await doctor()).database, 'failed', /later version/);
});

test('as a command on an empty installation it makes nothing, prints no secret, and gives remedies', async (t) => {
  const { environment, remove } = await testEnvironment();
  t.after(remove);
  const home = join(environment.OUTFIT_HOME, 'new');
  const given = { ...WORKING, DATABASE_URL: '', ...environment, OUTFIT_HOME: home, OUTFIT_MODELS: home };
  for (let run = 0; run < 2; run++) {
    const { code, stdout, stderr } = await outfitProcess(['doctor'], given).ended;
    assert.deepEqual([code, stderr, existsSync(home)], [1, '', false]);
    assert.match(
      stdout,
      given.DATABASE_URL ? /warning +database .* migrations to run\n +→ / : /FAILED +database .*\n +→ /,
    );
    assert.match(stdout, /^ok +revenuecat /m);
    for (const [name, value] of Object.entries(given))
      assert.ok(!/KEY$|AUTH/.test(name) || !stdout.includes(value), name);
  }
});
