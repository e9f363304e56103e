// Every change of an unfinished scan. Each is one statement that names the state it expects, so of two
// processes that race, one wins and the other changes nothing.
import {
  sql,
  type Expression,
  type Selectable,
  type SqlBool,
  type UpdateQueryBuilder,
  type UpdateResult,
} from 'kysely';
import type { ScanFailure } from '../../core/api/scans.ts';
import type { Db, Tables } from '../db/tables.ts';
import type { Analysis, Findings, Interim } from './worker/analysePhoto.ts';
import { withItem, type StoredOriginal } from './original.ts';
import { packQueryVector } from './storedQueryVectors.ts';
import type { ScanTable } from './tables.ts';

export interface ScanKey {
  userId: string;
  id: string;
}

/** A scan is always looked up with its owner. */
export const isScan = ({ userId, id }: ScanKey): Expression<SqlBool> =>
  sql`id = ${id} and user_id = ${userId}`;

export interface Attempt {
  scanId: string;
  attemptId: string;
}

/** Written out as in the partial index, which the planner cannot match to parameters. */
export const UNFINISHED = sql<SqlBool>`status in ('pending', 'analysing')`;
export const NEXT_REVISION = sql<number>`revision + 1`;

type ScanUpdate = UpdateQueryBuilder<Tables, 'scan', 'scan', UpdateResult>;

const change = (db: Db, which: Expression<SqlBool>): ScanUpdate =>
  db.updateTable('scan').set({ revision: NEXT_REVISION }).where(UNFINISHED).where(which);

const heldBy = ({ scanId, attemptId }: Attempt): Expression<SqlBool> =>
  sql`id = ${scanId} and attempt_id = ${attemptId}`;

export type ClaimedScan = Pick<
  Selectable<ScanTable>,
  'userId' | 'photoKey' | 'photoWidth' | 'photoHeight' | 'deadline' | 'original'
>;

/** Returns nothing when the scan has ended, gone or been retried since this attempt was queued. */
export const claimScan = (db: Db, attempt: Attempt, startedAt: Date): Promise<ClaimedScan | undefined> =>
  change(db, heldBy(attempt))
    .set({ status: 'analysing', startedAt })
    .returning(['userId', 'photoKey', 'photoWidth', 'photoHeight', 'deadline', 'original'])
    .executeTakeFirst();

const packed = (queryVectors: Analysis['queryVectors']): string =>
  JSON.stringify(queryVectors.map((ofItem) => ofItem.map(packQueryVector)));

/** With query vectors, the items have matches while the scan goes on. */
export async function showItems(
  db: Db,
  attempt: Attempt,
  { items, version, queryVectors }: Interim,
): Promise<void> {
  await change(db, heldBy(attempt))
    .set({
      items: JSON.stringify(items),
      recipeVersion: version,
      probes: queryVectors && packed(queryVectors),
    })
    .execute();
}

export async function finishScan(
  db: Db,
  attempt: Attempt,
  { items, version, queryVectors, people }: Findings,
  original?: StoredOriginal | null,
): Promise<void> {
  await change(db, heldBy(attempt))
    .set({
      status: 'done',
      items: JSON.stringify(items),
      recipeVersion: version,
      probes: packed(queryVectors),
      people: JSON.stringify(people),
      original: original ? JSON.stringify(withItem(original, items, people)) : undefined,
    })
    .execute();
}

const NO_ITEMS = { items: '[]', recipeVersion: null, probes: sql<string>`null` };

async function fail(db: Db, which: Expression<SqlBool>, errorCode: ScanFailure): Promise<void> {
  await db
    .with('failed', () =>
      change(db, which)
        .set({ status: 'failed', errorCode, ...NO_ITEMS })
        .returning('attemptId'),
    )
    .updateTable('scanAttempt')
    .set({ counted: false })
    .where('id', 'in', ({ selectFrom }) => selectFrom('failed').select('attemptId'))
    .execute();
}

export const failScan = (db: Db, attempt: Attempt, errorCode: ScanFailure): Promise<void> =>
  fail(db, heldBy(attempt), errorCode);

/** Rows that another process is changing are left for the next call, so that no two sweeps deadlock. */
export const failOverdueScans = (db: Db, now: Date): Promise<void> =>
  fail(
    db,
    sql`id in (select id from scan where ${UNFINISHED} and deadline <= ${now} for no key update skip locked)`,
    'timeout',
  );

export const timeOutScan = (db: Db, key: ScanKey, dueBy: Date): Promise<void> =>
  fail(db, sql`${isScan(key)} and deadline <= ${dueBy}`, 'timeout');

export async function cancelScan(db: Db, key: ScanKey): Promise<void> {
  await change(db, isScan(key))
    .set({ status: 'cancelled', ...NO_ITEMS })
    .execute();
}
