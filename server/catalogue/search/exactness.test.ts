import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { frontier } from '../../../core/look.ts';
import { SIGNAL_EVENTS } from '../../../core/ranking.ts';
import { DEPARTMENTS, STYLES, TIERS } from '../../../core/taxonomy.ts';
import { openTestServices } from '../../testing/openTestServices.ts';
import { unit } from '../../vision/likeness/vectors.ts';
import { findMatches } from './findMatches.ts';
import { findOptions } from './findOptions.ts';
import { Search } from './Search.ts';
import { exactMatches } from './testing/exactMatches.ts';
import { RATES, recipeWithFloor, shopperWith } from './testing/searchTerms.ts';
import { addShop, inSizes, productWith, stockInBulk, stockProducts } from './testing/stockProducts.ts';

const services = await openTestServices();
const { db } = services;
after(() => services.close());

const onPglite = !services.settings.DATABASE_URL && 'PGlite keeps no graphs';
const recipe = recipeWithFloor(0.35, 'test', 8);
const oneOf = (values) => fc.constantFrom(...values);
const uuid = (n) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;
// In steps that half precision holds exactly, so that the database and the oracle see the same numbers.
const vector = fc
  .array(fc.integer({ min: -1000, max: 1000 }), { minLength: 8, maxLength: 8 })
  .map((values) => unit(Float32Array.from(values)).map((value) => Math.round(value * 1024) / 1024));
const price = fc.integer({ min: 100, max: 20_000 });
const CATEGORIES = ['top', 'top', 'top', 'outerwear'];
const M = { system: 'letters', value: 'M' };

const shipsTo = { [uuid(0)]: null, [uuid(1)]: ['US', 'GB'], [uuid(2)]: ['DE'] };
for (const [id, countries] of Object.entries(shipsTo)) await addShop(db, countries, id);

const product = fc.record({
  group: fc.nat(1500),
  tier: oneOf(TIERS),
  department: oneOf(DEPARTMENTS),
  currency: oneOf(['USD', 'EUR', 'JPY', 'CHF']),
  price,
  sizes: fc.dictionary(oneOf(['S', 'M', 'L', 'M/L', 'EU 38', 'EU 40', '40', 'One size']), price, {
    maxKeys: 3,
  }),
  shopId: oneOf(Object.keys(shipsTo)),
  secondHand: oneOf([true, false, false]),
  available: oneOf([true, true, true, false]),
  vector,
});
const products = (await fc.sample(product, { seed: 1, numRuns: 5000, unbiased: true })).map(
  ({ group, sizes, ...facts }, n) => ({
    ...facts,
    ...(Object.keys(sizes).length > 0 && inSizes('top', sizes)),
    id: uuid(n),
    groupId: uuid(group),
    category: CATEGORIES[group % CATEGORIES.length],
  }),
);
const catalogue = { products, shipsTo, recipe, rates: RATES };
await stockInBulk(db, recipe, () => stockProducts(db, recipe, products));

const shopper = fc.record({
  budget: fc
    .tuple(fc.nat(150), oneOf([0, 1, 30, 20_000]), oneOf(['USD', 'GBP', 'JPY']))
    .map(([min, width, currency]) => ({ min, max: min + width, currency })),
  style: oneOf(STYLES),
  department: oneOf(DEPARTMENTS),
  signals: fc.array(
    fc.record({ event: oneOf(SIGNAL_EVENTS), tier: oneOf(TIERS), category: oneOf(CATEGORIES) }),
    { maxLength: 30, size: 'max' },
  ),
  dismissed: fc.array(fc.nat(1500).map(uuid), { maxLength: 300, size: 'max' }),
  sizes: oneOf([{}, { top: M }, { top: { system: 'EU', value: '38' }, outerwear: M }]),
  country: oneOf([null, 'US', 'FR']),
  newOnly: fc.boolean(),
});
const queryVectors = fc
  .tuple(fc.subarray(['top', 'outerwear'], { minLength: 1 }), vector)
  .map(([categories, vector]) => categories.map((category) => ({ category, vector })));

const cards = (matches) => matches.map(({ id, score, displayPrice }) => [id, score, displayPrice.amount]);

async function agreesWithOracle(seed) {
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(queryVectors, shopper, async (queryVectors, shopper) => {
      const query = { version: recipe.version, queryVectors };
      const found = await findMatches(services, query, shopper, RATES);
      const exact = exactMatches(catalogue, queryVectors, shopper);
      assert.deepEqual(cards(found.matches), cards(exact.matches));
      assert.deepEqual(
        cards(await findOptions(await Search.open(services, query, RATES), shopper)),
        cards(frontier(exact.affordable)),
      );

      const gap = (amount) => Math.max(shopper.budget.min - amount, amount - shopper.budget.max);
      const gaps =
        exact.matches.length > 0 ? [] : exact.alike.map(({ displayPrice }) => gap(displayPrice.amount));
      assert.equal(gap(found.nearestPrice?.amount ?? Infinity).toFixed(2), Math.min(...gaps).toFixed(2));
      outcomes.add(found.nearestPrice ? 'nearest' : found.matches.length);
    }),
    { seed, numRuns: 30, unbiased: true, endOnFailure: true },
  );
  assert.ok(outcomes.has('nearest') && outcomes.has(20), `the cases were too alike: ${[...outcomes]}`);
}

test('matches, options and the nearest price are those of the rules written plainly', () =>
  agreesWithOracle(1));

test('and still are after prices, sizes, tiers and stock have changed', async () => {
  for (const product of products.slice(0, 300)) {
    const offer = {
      ...inSizes('top', { S: product.price + 777, M: product.price + 999 }),
      tier: 'mid',
      currency: 'USD',
      available: !product.available,
    };
    const row = { ...offer, sizes: JSON.stringify(offer.sizes) };
    await db.updateTable('product').set(row).where('id', '=', product.id).execute();
    Object.assign(product, offer);
  }
  await agreesWithOracle(2);
});

test(
  'a large partition is searched by its graph, and exactly where a filter passes few',
  { skip: onPglite },
  async () => {
    const dresses = (
      await fc.sample(fc.tuple(vector, price), { seed: 2, numRuns: 9000, unbiased: true })
    ).map(([vector, price], n) =>
      productWith(vector, {
        category: 'dress',
        ...inSizes('dress', { [n % 3 ? 'S' : 'M']: price }),
        secondHand: n >= 90,
      }),
    );
    await stockInBulk(db, recipe, () => stockProducts(db, recipe, dresses));

    for (const [n, choices] of [{}, { sizes: { dress: M } }, { newOnly: true }].entries()) {
      const queryVectors = [{ category: 'dress', vector: products[n].vector }];
      const asked = [{ version: recipe.version, queryVectors }, shopperWith(choices), RATES];
      const exact = exactMatches({ ...catalogue, products: dresses }, queryVectors, shopperWith(choices));
      assert.deepEqual(cards((await findMatches(services, ...asked)).matches), cards(exact.matches));
      assert.deepEqual(
        cards(await findOptions(await Search.open(services, asked[0], RATES), asked[1])),
        cards(frontier(exact.affordable)),
      );
    }

    // Counters that are read in a transaction are its own.
    const walks = await db.transaction().execute(async (transaction) => {
      const count = sql`select sum(pg_stat_get_xact_numscans(oid))::int as walks from pg_class where relname like '%dress_budget_embedding%'`;
      const query = {
        version: recipe.version,
        queryVectors: [{ category: 'dress', vector: products[0].vector }],
      };
      const before = (await count.execute(transaction)).rows[0].walks;
      await findMatches({ ...services, db: transaction }, query, shopperWith({ sizes: { dress: M } }), RATES);
      return (await count.execute(transaction)).rows[0].walks - before;
    });
    assert.equal(walks, 1);
  },
);
