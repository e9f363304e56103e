// Plays the worker's part, with vectors whose similarity a test knows.
import { randomUUID } from 'node:crypto';
import type { Person } from '../../../core/api/scans.ts';
import type { TestUser } from '../../app/testing/openTestApp.ts';
import { QUERY_VECTOR } from '../../catalogue/search/testing/searchTerms.ts';
import type { Db } from '../../db/tables.ts';
import { claimScan, finishScan } from '../scanState.ts';
import type { StoredItem } from '../tables.ts';
import { startScan } from './scanning.ts';

type ItemFacts = Pick<StoredItem, 'category'> & Partial<StoredItem>;

/** A red piece that fills the photo, unless told otherwise. */
export const itemWith = (facts: ItemFacts): StoredItem => ({
  id: randomUUID(),
  kind: null,
  colour: 'red',
  description: `red ${facts.category}`,
  box: { x: 0, y: 0, w: 1, h: 1 },
  ...facts,
});

/** Returns the scan's id. Each item is searched for with `QUERY_VECTOR`. */
export async function finishedScan(
  db: Db,
  user: TestUser,
  { version, items, people = [] }: { version: string; items: StoredItem[]; people?: Person[] },
): Promise<string> {
  const id = await startScan(user);
  const attempt = await db
    .selectFrom('scan')
    .select(['id as scanId', 'attemptId'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  await claimScan(db, attempt, new Date());
  const queryVectors = items.map(({ category }) => [{ category, vector: QUERY_VECTOR }]);
  await finishScan(db, attempt, { items, version, queryVectors, people });
  return id;
}
