import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { openTestServices } from '../../testing/openTestServices.ts';
import { Halfvec, readHalfvec } from './Halfvec.ts';

const services = await openTestServices();
after(() => services.close());

test('a vector comes back from the database as the nearest halves', async () => {
  const number = fc.oneof(
    fc.integer({ min: -1e6, max: 1e6 }).map((millionths) => millionths / 1e6),
    fc.float({ min: -1, max: 1, noNaN: true }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(number, { minLength: 1, maxLength: 512, size: 'max' }), async (numbers) => {
      const vector = Float32Array.from(numbers);
      const { rows } = await sql`select halfvec_send(${new Halfvec(vector)}) as bytes`.execute(services.db);
      const errors = readHalfvec(rows[0].bytes).map((value, i) => Math.abs(value - Math.f16round(vector[i])));
      assert.deepEqual(errors, new Float32Array(vector.length));
    }),
    { seed: 1 },
  );
});
