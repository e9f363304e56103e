import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { Kysely, sql } from 'kysely';
import { Migrator } from 'kysely/migration';
import { pino } from 'pino';
import { openServices } from '../../app/openServices.ts';
import { embeddedEngine, postgresEngine } from '../../db/engines.ts';
import { readSettings, settingsSchema } from '../../settings.ts';
import { testEnvironment } from '../../testing/testEnvironment.ts';
import { findMatches } from './findMatches.ts';
import { storeVectors } from './storeVectors.ts';
import { at, QUERY_VECTOR, RATES, recipeWithFloor, shopperWith } from './testing/searchTerms.ts';
import { productWith, stockProducts } from './testing/stockProducts.ts';

const log = pino({ level: 'silent' });
const { environment, remove } = await testEnvironment();
const { DATABASE_URL, OUTFIT_HOME } = environment;
const widened = (vector) => Float32Array.of(...vector, ...Array(1000).fill(0));
const [short, long] = [recipeWithFloor(0.3, 'short'), recipeWithFloor(0.3, 'long', 1003)];
const [near, far, soldOut] = [0.9, 0.5, 0.8].map((likeness) => productWith(at(likeness)));

/** A database of release 0.1 in the middle of a change of recipe: only `far` has both vectors. */
async function stockReleased() {
  const engine = DATABASE_URL ? postgresEngine(DATABASE_URL, log) : await embeddedEngine(OUTFIT_HOME);
  const db = new Kysely(engine);
  const steps = {};
  for (const name of ['0001-catalogue', '0002-search']) {
    const script = (await import(`../../db/migrations/${name}.ts`)).default;
    steps[name] = {
      up: (db) => sql.raw(`do $do$ begin execute $step$${script}$step$; end $do$`).execute(db),
    };
  }
  assert.ifError(
    (await new Migrator({ db, provider: { getMigrations: () => steps } }).migrateToLatest()).error,
  );

  for (const recipe of [short, long])
    await sql`insert into recipe values (${recipe.version}, ${recipe}, now())`.execute(db);
  const addVector = (id, { version }, vector) =>
    sql`insert into product_vector values (${id}, ${version}, ${`[${vector}]`})`.execute(db);
  for (const { id, groupId, vector } of [near, far, soldOut]) {
    await sql`
      insert into product (id, style_id, sku, title, retailer, category, department, tier, currency, price, available, product_url, image_key)
      values (${id}, ${groupId}, '', '', '', 'top', 'all', 'budget', 'USD', 2000, ${id !== soldOut.id}, '', '')`.execute(
      db,
    );
    await addVector(id, short, vector);
  }
  await addVector(far.id, long, widened(at(0.75)));
  await db.destroy();
  engine.release();
}

await stockReleased();
const services = await openServices(readSettings(settingsSchema, environment), log);
const { db } = services;
after(() => services.close().finally(remove));

async function search({ version }, vector = QUERY_VECTOR) {
  const query = { version, queryVectors: [{ category: 'top', vector }] };
  return (
    await findMatches(
      services,
      query,
      shopperWith({ sizes: { top: { system: 'letters', value: 'M' } } }),
      RATES,
    )
  ).matches;
}
const summary = (matches) =>
  matches.map(({ id, styleId, similarity }) => [id, styleId, similarity.toFixed(2)]);
const change = (writer, { id }, values) =>
  writer.updateTable('product').set(values).where('id', '=', id).execute();

test("a released database's vectors are searched as before, each under its own recipe and length", async () => {
  assert.deepEqual(summary(await search(short)), [
    [near.id, near.groupId, '0.90'],
    [far.id, far.groupId, '0.50'],
  ]);
  assert.deepEqual(summary(await search(long, widened(QUERY_VECTOR))), [[far.id, far.groupId, '0.75']]);
  await change(db, soldOut, { available: true });
  assert.equal((await search(short))[1].id, soldOut.id);
});

test("a product's change reaches every recipe, and a deleted recipe or product leaves no vector", async () => {
  await change(db, far, { tier: 'mid', price: 7000 });
  assert.equal((await search(long, widened(QUERY_VECTOR)))[0].price, 70);
  assert.equal((await search(short)).at(-1).price, 70);

  await db.deleteFrom('recipe').where('version', '=', short.version).execute();
  assert.deepEqual(await db.selectFrom('productVector').select('version').execute(), [
    { version: long.version },
  ]);
  await db.deleteFrom('product').execute();
  assert.deepEqual(await db.selectFrom('productVector').select('version').execute(), []);
});

test(
  'a vector stored while its price changes is found at the new price',
  { skip: !DATABASE_URL && 'PGlite runs one transaction at a time' },
  async () => {
    const product = productWith(widened(at(0.9)), { price: 90_000 });
    await stockProducts(db, long, [product]);
    let storing;
    await db.transaction().execute(async (transaction) => {
      await change(transaction, product, { price: 2500 });
      storing = storeVectors(db, short, [{ productId: product.id, vector: at(0.9) }]);
      await Promise.race([storing, sleep(1500)]);
    });
    await storing;
    assert.equal((await search(short))[0].price, 25);
  },
);
