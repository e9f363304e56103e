import { setImmediate as breathe } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Category } from '../../../core/taxonomy.ts';
import type { Db } from '../../db/tables.ts';
import { dot } from '../../vision/likeness/vectors.ts';
import { cellCentres } from './cellCentres.ts';
import { principalAxes } from './principalAxes.ts';
import { readVector, vectorText } from './vectorText.ts';

/** One category's vectors under one recipe. */
export interface Section {
  version: string;
  category: Category;
  size: number;
}

const AXES = 128;
const AXIS_SAMPLE = 3000;
/** Times the square root of the category's size. `npm run bench:speed` checks the recall that they give. */
const CELLS = 2.5;
const REACH = 11;
const LEAST_REACH = 1500;
const MOST_CELLS = 1024;
const SAMPLE_PER_CELL = 16;
/** A codebook takes the products that it was fitted to, and half as many again. */
const ROOM = 1.5;
const READ_BATCH = 100;

/** Ordered by a hash of the id, which is a fair sample and the same one each time. */
async function sampleVectors(db: Db, { version, category }: Section, count: number): Promise<Float32Array[]> {
  const entries = await db
    .selectFrom('searchEntry')
    .select('productId')
    .where('version', '=', version)
    .where('category', '=', category)
    .orderBy(sql`uuid_hash(product_id)`)
    .limit(count)
    .execute();
  const vectors: Float32Array[] = [];
  while (entries.length > 0) {
    const ids = entries.splice(0, READ_BATCH).map(({ productId }) => productId);
    const rows = await db
      .selectFrom('productVector')
      .select('embedding')
      .where('version', '=', version)
      .where('productId', 'in', ids)
      .execute();
    vectors.push(...rows.map(({ embedding }) => readVector(embedding)));
    await breathe();
  }
  return vectors;
}

/** Fits axes and cells to the section as it is now. Of two processes that fit one generation, the first is kept. */
export async function fitCodebook(db: Db, section: Section, generation: number): Promise<void> {
  const { version, category, size } = section;
  const cells = Math.min(MOST_CELLS, Math.ceil(CELLS * Math.sqrt(size)));
  const reach = Math.max(LEAST_REACH, Math.ceil(REACH * Math.sqrt(size)));
  const sample = await sampleVectors(db, section, Math.max(AXIS_SAMPLE, cells * SAMPLE_PER_CELL));
  const axes = await principalAxes(sample.slice(0, AXIS_SAMPLE), AXES);
  const codes: Float32Array[] = [];
  for (const vector of sample) {
    codes.push(Float32Array.from(axes, (axis) => dot(axis, vector)));
    await breathe();
  }
  const centres = await cellCentres(codes, cells);

  await db.transaction().execute(async (transaction) => {
    const codebook = await transaction
      .insertInto('codebook')
      .values({ version, category, generation, reach, room: Math.round(size * ROOM) })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id as codebookId')
      .executeTakeFirst();
    if (!codebook) return;
    await transaction
      .insertInto('axis')
      .values(axes.map((axis, position) => ({ ...codebook, position, direction: vectorText(axis) })))
      .execute();
    await transaction
      .insertInto('cell')
      .values(centres.map((centre) => ({ ...codebook, centre: vectorText(centre) })))
      .execute();
  });
}
