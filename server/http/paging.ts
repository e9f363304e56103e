import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';
import type { PagedList, PageQuery } from '../../core/api/common.ts';
import { Refusal } from '../errors.ts';

// The last row's time in microseconds, which a Date would round, and its id.
const CURSOR = /^(\d{1,16})_([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

/**
 * One page of `query`, newest first. With an index that ends in the `time` and `id` columns it costs the same
 * at any depth, and rows added or removed between pages never shift the rest.
 */
export async function readPagedList<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  order: { time: StringReference<DB, Table>; id: StringReference<DB, Table> },
  { cursor, limit }: PageQuery,
): Promise<PagedList<Row>> {
  const [time, id] = [sql.ref(order.time), sql.ref(order.id)];
  if (cursor !== undefined) {
    const [, micros, lastId] = CURSOR.exec(cursor) ?? [];
    if (!micros) throw new Refusal('bad_request', 'cursor: Send the nextCursor of the previous page');
    const lastTime = sql`timestamptz 'epoch' + ${micros}::float8 * interval '1 microsecond'`;
    query = query.where(sql<boolean>`(${time}, ${id}) < (${lastTime}, ${lastId}::uuid)`);
  }
  const rows = (await query
    .select(sql<string>`(extract(epoch from ${time}) * 1000000)::bigint || '_' || ${id}`.as('pageCursor'))
    .orderBy(time, 'desc')
    .orderBy(id, 'desc')
    .limit(limit + 1)
    .execute()) as (Row & { pageCursor: string })[];
  return {
    items: rows.slice(0, limit),
    nextCursor: rows.length > limit ? rows[limit - 1]!.pageCursor : null,
  };
}
