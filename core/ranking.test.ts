import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { learnedPreference, rank, scoreOf, tierFit } from './ranking.ts';
import { STYLES, TIERS } from './taxonomy.ts';

const times = (n, event, tier, category = 'top') => Array(n).fill({ event, tier, category });

test('a tier fits its style fully, its neighbour by half and the far end not at all', () => {
  const fits = STYLES.map((style) => TIERS.map((tier) => tierFit(tier, style)));
  assert.deepEqual(fits, [
    [1, 0.5, 0],
    [0.5, 1, 0.5],
    [0, 0.5, 1],
  ]);
});

test('the score is 0.6 similarity, 0.2 fit and 0.2 preference', () => {
  assert.equal(scoreOf({ id: 'a', tier: 'mid', similarity: 0.8, preference: 0.25 }, 'bargain'), 0.63);
});

test('preference is neutral below ten signals, and when none is a click or a save', () => {
  assert.equal(learnedPreference(times(9, 'save', 'mid'), 'mid', 'top'), 0.5);
  assert.equal(learnedPreference(times(10, 'save', 'mid'), 'mid', 'top'), 1);
  assert.equal(learnedPreference(times(12, 'dismiss', 'mid'), 'mid', 'top'), 0.5);
});

test('saves count twice, per tier and category, within the last 200 signals', () => {
  const signals = [
    ...times(3, 'save', 'mid'),
    ...times(4, 'click', 'budget'),
    ...times(5, 'save', 'mid', 'bag'),
  ];
  assert.equal(learnedPreference(signals, 'mid', 'top'), 6 / 20);
  assert.equal(learnedPreference([...times(200, 'click', 'budget'), ...signals], 'mid', 'top'), 0);
});

test('ranking keeps the best twenty in descending order, whatever order they came in', () => {
  const share = fc.integer({ min: 0, max: 20 }).map((n) => n / 20);
  const product = fc.record({
    id: fc.uuid(),
    tier: fc.constantFrom(...TIERS),
    similarity: share,
    preference: share,
  });
  const products = fc.uniqueArray(product, { selector: ({ id }) => id, maxLength: 60, size: 'max' });
  const holds = fc.property(products, fc.constantFrom(...STYLES), (all, style) => {
    const best = all.map((one) => scoreOf(one, style)).sort((a, b) => b - a);
    assert.deepEqual(
      rank(all, style).map(({ score }) => score),
      best.slice(0, 20),
    );
    assert.deepEqual(rank(all.toReversed(), style), rank(all, style));
  });
  fc.assert(holds, { seed: 3 });
});
