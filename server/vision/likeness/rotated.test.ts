import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { rotated } from './rotated.ts';
import { dot } from './vectors.ts';

test('inner products survive the rotation', () => {
  const vector = fc
    .int8Array({ minLength: 64, maxLength: 64 })
    .map((bytes) => Float32Array.from(bytes, (byte) => byte / 128));
  const survives = (a, b) => Math.abs(dot(rotated(a), rotated(b)) - dot(a, b)) < 1e-4;
  fc.assert(fc.property(vector, vector, survives), { seed: 7 });
});

test('one place is spread over all, with both signs', () => {
  const spread = rotated(new Float32Array(512).fill(1, 500, 501));
  assert.ok(Math.max(...spread.map(Math.abs)) < 0.2);
  assert.ok(Math.abs(spread.filter((value) => value > 0).length - 256) < 40);
});
