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
const { db } = services;
after(() => services.close());

const recipe = recipeWithFloor(0.35, 'test', 8);
const oneOf = (values) => fc.constantFrom(...values);
const uuid = (n) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;
// In steps that half precision holds exactly, so that the database and the oracle see the same numbers.
const vector = fc
  .array(fc.integer({ min: -1000, max: 1000 }), { minLength: 8, maxLength: 8 })
  .map((values) => unit(Float32Array.from(values)).map((value) => Math.round(value * 1024) / 1024));
const CATEGORIES = ['top', 'top', 'top', 'outerwear'];

const product = fc.record({
  group: fc.nat(1500),
  tier: oneOf(TIERS),
  department: oneOf(DEPARTMENTS),
  currency: oneOf(['USD', 'EUR', 'JPY', 'CHF']),
  price: fc.integer({ min: 100, max: 20_000 }),
  available: oneOf([true, true, true, false]),
  vector,
});
const products = (await fc.sample(product, { seed: 1, numRuns: 7000, unbiased: true })).map(
  ({ group, ...facts }, n) => ({
    ...facts,
    id: uuid(n),
    groupId: uuid(group),
    category: CATEGORIES[group % CATEGORIES.length],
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
      const ranking = ({ matches }) => matches.map((match) => [match.id, match.score]);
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

test('search agrees with its rules written plainly', async () => {
  await growTo(3000);
  await agreesWithOracle(1);
});
