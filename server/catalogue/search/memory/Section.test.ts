import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as breathe } from 'node:timers/promises';
import * as fc from 'fast-check';
import { dot, unit } from '../../../vision/likeness/vectors.ts';
import { at, PROBE } from '../testing/searchTerms.ts';
import { Section } from './Section.ts';
import { shortlist } from './shortlist.ts';
import { VectorList } from './VectorList.ts';
import { VectorStore } from './VectorStore.ts';

const vectorOf = (width) =>
  fc
    .array(fc.integer({ min: -1000, max: 1000 }), { minLength: width, maxLength: width })
    .map((values) => unit(Float32Array.from(values)));

test('packed vectors keep their inner products as rows come and go, at any width', async () => {
  for (const width of [3, 8, 512]) {
    const store = await VectorStore.open(width);
    const steps = fc.array(fc.oneof(vectorOf(width), vectorOf(width), fc.nat()), {
      size: 'large',
      maxLength: 90,
    });
    await fc.assert(
      fc.asyncProperty(steps, vectorOf(width), async (steps, probe) => {
        const [list, plain] = [new VectorList(store), []];
        for (const step of steps) {
          if (typeof step !== 'number') [list, plain].forEach((each) => each.push(step));
          else if (plain.length > 0) {
            list.remove(step % plain.length);
            plain.copyWithin(step % plain.length, -1).pop();
          }
        }
        store.aim(probe);
        assert.equal(list.length, plain.length);
        plain.forEach((vector, row) => assert.ok(Math.abs(list.likeness(row) - dot(vector, probe)) < 0.005));
        list.clear();
      }),
      { seed: 1, numRuns: 15 },
    );
  }
});

test('every product is found by its own vector before, during and after a move to new cells', async () => {
  const vectors = await fc.sample(vectorOf(16), { seed: 2, numRuns: 3000, unbiased: true });
  const section = await Section.open(16);
  const offer = { tier: 'mid', department: 'all', currency: 'USD', price: 5 };
  vectors.forEach((vector, n) => section.add({ ...offer, styleId: String(n), vector }));
  const wish = { floor: 0.5, bands: [{ currency: 'USD', low: 0, high: 9 }], department: 'all' };
  const closestTo = (n) =>
    shortlist(section, { ...wish, vector: vectors[n], score: (_, likeness) => likeness }, 5).styles[0];

  let isDone = false;
  const dividing = section.divide().then(() => (isDone = true));
  let searches = 0;
  for (; !isDone; await breathe(), searches++)
    assert.equal(closestTo(searches % 3000), String(searches % 3000));
  await dividing;
  assert.ok(searches > 100, 'searches were held up');
  assert.ok(section.partition.centres.vectors.length > 100);
  vectors.forEach((_, n) => assert.equal(closestTo(n), String(n)));
});

test('a wide cell is read, though thousands of near copies in other cells hardly stray', async () => {
  const offer = { tier: 'mid', department: 'all', currency: 'USD', price: 5 };
  const section = await Section.open(3);
  const add = (styleId, vector) => section.add({ ...offer, styleId, vector });
  for (let n = 0; n < 40; n++) add('far', at(0.1, 0));
  for (let n = 0; n < 3000; n++) add('close', at(0.95, n));
  add('second', at(0.8, Math.PI));
  add('third', at(0.3, Math.PI));
  await section.divide();
  add('odd', at(0.45, 0));

  const wish = { floor: 0.2, bands: [{ currency: 'USD', low: 0, high: 9 }], department: 'all' };
  const { styles } = shortlist(section, { ...wish, vector: PROBE, score: (_, likeness) => likeness }, 3);
  assert.deepEqual(styles, ['close', 'second', 'odd']);
});
