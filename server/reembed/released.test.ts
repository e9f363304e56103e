// What a shopper stored with a release must open whole in every later one.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { PGlite } from '@electric-sql/pglite';
import { vector } from '@electric-sql/pglite-pgvector';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { caller, openTestApp } from '../app/testing/openTestApp.ts';
import { migrate } from '../db/migrate.ts';
import { openTestVision } from '../testing/openTestVision.ts';
import { dataPath, needsData } from '../testing/sharedData.ts';
import { testEnvironment } from '../testing/testEnvironment.ts';
import { embedIfNobodyDoes, tendVectors } from './upkeepVectors.ts';

const DAY = 86_400_000;

/** Each release's last migration, the length of its first scan's dress, and the garments of its home that have matches. */
const RELEASES = {
  '8e8cf56': {
    step: '0005-saved',
    length: 'mini',
    garments: { 'Mint dress': 'dress', 'Beige sweater': 'top', 'White trousers': 'bottom' },
  },
  '8cdbf2c': {
    step: '0011-people',
    length: 'maxi',
    garments: { 'Mint dress': 'dress', 'Cream sweater': 'top' },
  },
};

/** Gives a PostgreSQL database the released schema, and then the rows of the released embedded one. */
async function copyToPostgres(dataDir, connectionString, step) {
  const pool = new pg.Pool({ connectionString, max: 1 });
  await migrate(new Kysely({ dialect: new PostgresDialect({ pool }) }), step);
  await using source = await PGlite.create({ dataDir, extensions: { vector } });
  const { rows: tables } = await source.query(`
    select table_name as name, string_agg(quote_ident(column_name), ', ') as columns from information_schema.columns
    where table_schema = 'public' and table_name not like 'kysely%' and table_name not like 'vectors%' and is_generated = 'NEVER'
      and table_name <> 'product_terms'
    group by table_name order by table_name <> 'recipe'`);
  for (const { name, columns } of tables) {
    const { rows } = await source.query(
      `select coalesce(json_agg(${name}), '[]')::text as json from ${name}`,
    );
    await pool.query(
      `insert into ${name} (${columns}) overriding system value
       select ${columns} from json_populate_recordset(null::${name}, $1)`,
      [rows[0].json],
    );
    // Recipes come first, since their trigger makes the vectors' partitions. The rest go in as a restore does it.
    await pool.query('set session_replication_role = replica');
  }
  await pool.end();
}

function opensWhole(release, { step, length, garments }) {
  let stored, installation, api, vision, call;
  before(async () => {
    stored = JSON.parse(await readFile(dataPath('released', release, 'stored.json'), 'utf8'));
    installation = await testEnvironment({ postgresUrl: process.env.TEST_DATABASE_URL });
    const { OUTFIT_HOME, DATABASE_URL } = installation.environment;
    execFileSync('tar', ['-xf', dataPath('released', release, 'home.tar.xz'), '-C', OUTFIT_HOME]);
    if (DATABASE_URL) await copyToPostgres(join(OUTFIT_HOME, 'database'), DATABASE_URL, step);
    [api, vision] = await Promise.all([
      openTestApp({ OUTFIT_HOME, DATABASE_URL, S3_BUCKET: '' }),
      openTestVision(),
    ]);
    const nonce = 'a nonce that is long enough';
    const credential = await api.standIns.apple.authorize(stored.account, nonce);
    const { body } = await api.call('POST', '/auth/apple', { ...credential, nonce });
    call = caller(api.url, body.sessionToken);
  });
  after(async () => {
    await Promise.all([api.close(), vision.close()]);
    await installation.remove();
  });

  async function get(path) {
    const { status, body } = await call('GET', path);
    assert.equal(status, 200, `${path}: ${JSON.stringify(body)}`);
    return body;
  }

  /** Returns the best match of each item that has one. */
  async function assertWhole() {
    assert.partialDeepStrictEqual(await get('/profile'), stored.profile);
    for (const [path, ids] of Object.entries(stored.lists)) {
      const { items } = await get(path);
      assert.deepEqual(
        items.map(({ id }) => id),
        ids,
      );
      for (const url of JSON.stringify(items).match(/\/images\/\w+\.jpg/g) ?? []) await get(url);
    }
    const best = {};
    for (const { id, photo, items, original, look } of stored.scans) {
      assert.equal(hash('sha256', await get(`/scans/${id}/photo`)), photo);
      const scan = await get(`/scans/${id}`);
      assert.deepEqual(
        scan.items.map(({ id, category, colour, description, box }) => ({
          id,
          category,
          colour,
          description,
          box,
        })),
        items,
      );
      if (original) assert.partialDeepStrictEqual(scan.original, original);
      if (look) {
        const fixed = scan.look.picks.find((pick) => pick.fixed);
        assert.deepEqual({ itemId: fixed.itemId, productId: fixed.match.id }, look.fixed);
        assert.partialDeepStrictEqual(scan.look, {
          limit: look.limit,
          leftOut: [{ itemId: look.skipped, reason: 'skipped' }],
        });
      }
      for (const { description, matches } of scan.items) {
        assert.ok(matches.every((match) => match.id !== stored.dismissed));
        if (matches.length > 0) best[description] ??= matches[0].category;
      }
    }
    return best;
  }

  test('opens with all that it held, and its scans find matches by their own vectors', async () => {
    assert.partialDeepStrictEqual(await assertWhole(), garments);
    const { db } = api.services;
    const dismissals = db.selectFrom('signal').select('productId').where('event', '=', 'dismiss');
    assert.deepEqual(await dismissals.execute(), [{ productId: stored.dismissed }]);
  });

  test("its products and scans move to this release's recipe, and the old vectors go", async () => {
    const { services } = api;
    const run = { services, vision, signal: new AbortController().signal, onProgress() {} };
    services.advanceClock(2 * DAY);
    await embedIfNobodyDoes(run);
    await tendVectors(run);
    await tendVectors(run);

    const { db } = services;
    const { version } = vision.recipe;
    const products = await db.selectFrom('product').select('id').execute();
    const vectors = await db.selectFrom('productVector').select('version').execute();
    assert.deepEqual(
      vectors,
      products.map(() => ({ version })),
    );
    const { items } = await get(`/scans/${stored.scans[0].id}`);
    assert.partialDeepStrictEqual(items[0].cut, { length, sleeves: 'none' });
    assert.ok(await db.selectFrom('product').select('id').where('cut', '!=', {}).executeTakeFirst());
    const scans = await db.selectFrom('scan').select('recipeVersion').distinct().execute();
    assert.deepEqual(scans, [{ recipeVersion: version }]);
    assert.partialDeepStrictEqual(await assertWhole(), garments);
  });
}

for (const [release, held] of Object.entries(RELEASES))
  describe(`the home of release ${release}`, { skip: needsData }, () => opensWhole(release, held));
