import type { Selectable } from 'kysely';
import type { ScanSummary } from '../../core/api/scans.ts';
import { mainPieces, nameOfLook } from '../../core/look.ts';
import type { Db } from '../db/tables.ts';
import { Refusal } from '../errors.ts';
import { listedItems, withWearers } from './outfits.ts';
import type { ScanTable } from './tables.ts';

export const SUMMARY_COLUMNS = [
  'id',
  'status',
  'errorCode',
  'sourceType',
  'sourceUrl',
  'createdAt',
  'photoWidth',
  'photoHeight',
  'revision',
  'items',
  'people',
  'person',
  'choices',
] as const;

type SummaryRow = Pick<Selectable<ScanTable>, (typeof SUMMARY_COLUMNS)[number]>;

export function toSummary(row: SummaryRow): ScanSummary {
  const items = listedItems(withWearers(row));
  return {
    id: row.id,
    status: row.status,
    errorCode: row.errorCode,
    sourceType: row.sourceType,
    sourceUrl: row.sourceUrl,
    createdAt: row.createdAt.toISOString(),
    photo: { width: row.photoWidth, height: row.photoHeight },
    itemCount: items.length,
    revision: row.revision,
    name: nameOfLook(items),
    nextPiece: mainPieces(items)[2],
    choices: row.choices ?? undefined,
  };
}

/** Another user's scan gets the same answer as one that never was. */
export const noSuchScan = (): Refusal => new Refusal('not_found', 'There is no such scan.');

/** Those of `ids` that are this user's, by id. */
export async function scanSummaries(
  db: Db,
  userId: string,
  ids: readonly string[],
): Promise<Map<string, ScanSummary>> {
  if (ids.length === 0) return new Map();
  const rows = await db
    .selectFrom('scan')
    .select(SUMMARY_COLUMNS)
    .where('userId', '=', userId)
    .where('id', 'in', ids)
    .execute();
  return new Map(rows.map((row) => [row.id, toSummary(row)]));
}

/** Refuses with `not_found` unless the scan is this user's. */
export async function scanSummary(db: Db, userId: string, id: string): Promise<ScanSummary> {
  const summary = (await scanSummaries(db, userId, [id])).get(id);
  if (!summary) throw noSuchScan();
  return summary;
}
