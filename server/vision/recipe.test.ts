import assert from 'node:assert/strict';
import { readdirSync, statSync } from 'node:fs';
import { test } from 'node:test';
import { CATEGORIES } from '../../core/taxonomy.ts';
import { fittedPath } from './fittedPath.ts';
import { RECIPE } from './recipe.ts';

test("each category's curve rises all the way to a perfect match, and holds its floor", () => {
  for (const category of CATEGORIES) {
    const { curve, floor } = RECIPE.calibration[category];
    assert.ok(
      curve.slice(1).every(([x, y], i) => x > curve[i][0] && y > curve[i][1]),
      category,
    );
    assert.deepEqual(curve.at(-1), [1, 1]);
    assert.ok(floor > 0 && floor < 1, category);
  }
});

test('everything fitted stays under 4 MB', () => {
  const bytes = readdirSync(fittedPath('')).reduce((sum, name) => sum + statSync(fittedPath(name)).size, 0);
  assert.ok(bytes < 4e6);
});
