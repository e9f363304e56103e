import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import * as fc from 'fast-check';
import { SIGNAL_EVENTS } from '../../../core/ranking.ts';
import { DEPARTMENTS, STYLES, TIERS } from '../../../core/taxonomy.ts';
import { openTestServices } from '../../testing/openTestServices.ts';
import { unit } from '../../vision/likeness/vectors.ts';
import { findMatches } from './findMatches.ts';
import { exactMatches } from './testing/exactMatches.ts';
import { RATES, recipeWithFloor } from './testing/searchTerms.ts';
import { stockProducts } from './testing/stockProducts.ts';

const services = await openTestServices();
const { db, searchIndex } = services;
after(() => services.close());

const recipe = recipeWithFloor(0.35);
const oneOf = (values) => fc.constantFrom(...values);
const uuid = (n) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;
// In steps that half precision holds exactly, so that the database and the oracle see the same numbers.
const vector = fc
  .array(fc.integer({ min: -1000, max: 1000 }), { minLength: 8, maxLength: 8 })
  .map((values) => unit(Float32Array.from(values)).map((value) => Math.round(value * 1024) / 1024));
const CATEGORIES = ['top', 'top', 'top', 'outerwear'];

const product = fc.record({
  style: fc.nat(1500),
  tier: oneOf(TIERS),
  department: oneOf(DEPARTMENTS),
  currency: oneOf(['USD', 'EUR', 'JPY', 'CHF']),
  price: fc.integer({ min: 100, max: 20_000 }),
  available: oneOf([true, true, true, false]),
  vector,
});
const products = (await fc.sample(product, { seed: 1, numRuns: 7000, unbiased: true })).map(
  ({ style, ...facts }, n) => ({
    ...facts,
    id: uuid(n),
    styleId: uuid(style),
    category: CATEGORIES[style % CATEGORIES.length],
  }),
);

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
});
const probes = fc
  .tuple(fc.subarray(['top', 'outerwear'], { minLength: 1 }), vector)
  .map(([categories, vector]) => categories.map((category) => ({ category, vector })));

let stocked = 0;
async function growTo(size) {
  await stockProducts(db, recipe, products.slice(stocked, size));
  stocked = size;
}

async function agreesWithOracle(seed) {
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(probes, shopper, async (probes, shopper) => {
      const found = await findMatches(services, { version: recipe.version, probes }, shopper, RATES);
      const exact = exactMatches(products.slice(0, stocked), recipe, probes, shopper, RATES);
      // A copy's vectors are rounded, so with one the last places may go to products that nearly tie.
      const isClear = ({ score }) => !searchIndex.isLoaded || score > (exact.matches[19]?.score ?? 0) + 0.003;
      const ranking = ({ matches }) => matches.map((match) => isClear(match) && [match.id, match.score]);
      assert.deepEqual(ranking(found), ranking(exact));

      const gap = (amount) => Math.max(shopper.budget.min - amount, amount - shopper.budget.max);
      const nearest = exact.matches.length > 0 ? Infinity : Math.min(...exact.prices.map(gap));
      assert.equal(gap(found.nearestPrice?.amount ?? Infinity).toFixed(2), nearest.toFixed(2));
      outcomes.add(found.nearestPrice ? 'nearest' : found.matches.length);
    }),
    { seed, numRuns: 40, unbiased: true },
  );
  assert.ok(outcomes.has('nearest') && outcomes.has(20), `the cases were too alike: ${[...outcomes]}`);
}

test('a catalogue with no copy in memory, and with one', async () => {
  await growTo(1500);
  await agreesWithOracle(1);
  await searchIndex.refresh();
  await agreesWithOracle(2);
});

test('a copy in cells, before and after it reads newer products and offers that have changed', async () => {
  await growTo(4500);
  await searchIndex.refresh();
  await growTo(4800);
  for (const product of products.slice(0, 100)) {
    const offer = { price: product.price + 777, tier: 'mid', currency: 'USD', available: !product.available };
    await db.updateTable('product').set(offer).where('id', '=', product.id).execute();
    Object.assign(product, offer);
  }
  await agreesWithOracle(3);
  await searchIndex.refresh();
  await agreesWithOracle(4);
});

test('a copy that outgrows its cells, while it moves to new ones and after', async () => {
  await growTo(7000);
  await Promise.all([searchIndex.refresh(), agreesWithOracle(5)]);
  await agreesWithOracle(6);
});
