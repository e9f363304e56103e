// The queue of what to ask the outside search. It is a table and not pg-boss's, because every read of a scan asks where
// its items stand, a request is shared by all who make it, and `outfit scan` works on it with no job queue.
import { hash } from 'node:crypto';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { MoreShops } from '../../core/api/outside.ts';
import type { Db } from '../db/tables.ts';
import type { Services } from '../services.ts';
import { spendSearches } from './limits.ts';
import type { OutsideRequest, OutsideRequestTable } from './tables.ts';

type Queueing = Pick<Services, 'db' | 'now'>;

export type Progress = Extract<MoreShops, 'searching' | 'unreachable'> | 'answered';

export type ClaimedRequest = Pick<Selectable<OutsideRequestTable>, 'key' | 'reply'> & {
  request: OutsideRequest;
};

/** Wakes the workers. */
export const OUTSIDE_CHANNEL = 'outside_due';
/** After this, as when no worker runs, an item stops saying that it is searching. */
export const DEADLINE_MS = 180_000;
/** What a killed process had in hand is taken again after this. */
export const CLAIM_MS = 30_000;
/** Everyone's open item comes before the other items that were asked for in this long. */
const OPEN_ITEM_LEAD_MS = 60_000;
/** The other items wait this long, since their pictures would take the cores from the open item's first matches. */
export const HEAD_START_MS = 1000;

export const keyOf = (request: OutsideRequest): string => hash('sha256', JSON.stringify(request));

const later = (time: Date, ms: number): Date => new Date(+time + ms);

export async function wakeWorkers(db: Db): Promise<void> {
  await sql`select pg_notify(${OUTSIDE_CHANNEL}, '')`.execute(db);
}

/**
 * A place in the queue of vectors. It is negative, and so before every import's. Among themselves, products go by when
 * their request is due and then by the service's order, so that the items of a scan all get their best ones first.
 */
export const turnOf = (dueAt: RawBuilder<unknown>, place: RawBuilder<unknown>): RawBuilder<number> =>
  sql`(extract(epoch from ${dueAt}) * 1000)::bigint + 100 * ${place} - ${sql.lit(2 ** 50)}`;

const IS_UNFINISHED = sql<boolean>`(state = 'waiting' or exists (
  select from vector_due due where due.product_id = any(product_ids) and not lost
    and not exists (select from product_vector where product_id = due.product_id)
))`;

/** The keys of all requests that are still to be answered, or whose products cannot all be searched yet. */
export async function keysUnderway({ db, now }: Queueing): Promise<Set<string>> {
  const rows = await db
    .selectFrom('outsideRequest')
    .select('key')
    .where('askedAt', '>', later(now(), -DEADLINE_MS))
    .where(IS_UNFINISHED)
    .execute();
  return new Set(rows.map(({ key }) => key));
}

/** By key. A request that nobody has made is absent. */
export async function progressOf({ db, now }: Queueing, keys: string[]): Promise<Map<string, Progress>> {
  const rows = await db
    .selectFrom('outsideRequest')
    .select(['key', 'state', 'askedAt', IS_UNFINISHED.as('isUnfinished')])
    .where((row) => row('key', '=', row.fn.any(row.val(keys))))
    .execute();
  return new Map(
    rows.map(({ key, state, askedAt, isUnfinished }): [string, Progress] => {
      if (isUnfinished && askedAt > later(now(), -DEADLINE_MS)) return [key, 'searching'];
      return [key, isUnfinished || state === 'failed' ? 'unreachable' : 'answered'];
    }),
  );
}

async function moveToFront(db: Db, key: string, dueAt: Date): Promise<void> {
  await db
    .updateTable('outsideRequest')
    .set({ dueAt })
    .where('key', '=', key)
    .where('dueAt', '>', dueAt)
    .execute();
  // A new turn would void the work on a vector that is in hand.
  await sql`
    update vector_due set turn = ${turnOf(sql`due_at`, sql`array_position(product_ids, product_id)`)}
    from outside_request where key = ${key} and product_id = any(product_ids) and vector_due.claimed_until is null
  `.execute(db);
}

/**
 * Queues those of the requests that nobody has made, or that failed, for as long as the day's searches last.
 * Give the open item's first.
 */
export async function makeRequests(
  services: Queueing & Pick<Services, 'settings'>,
  userId: string | null,
  requests: { request: OutsideRequest; isOpen: boolean }[],
): Promise<void> {
  const askedAt = services.now();
  await spendSearches(services, userId, async (db, left) => {
    let searches = 0;
    for (const { request, isOpen } of requests) {
      const key = keyOf(request);
      if (isOpen) await moveToFront(db, key, askedAt);
      const isSearch = 'question' in request;
      if (isSearch && searches >= left) continue;
      const waiting = {
        state: 'waiting' as const,
        request: JSON.stringify(request),
        reply: null,
        productIds: [],
        askedAt,
        dueAt: later(askedAt, isOpen ? 0 : OPEN_ITEM_LEAD_MS),
        claimedUntil: null,
      };
      const mayRepeat = sql<boolean>`outside_request.state = 'failed'
        or outside_request.state = 'waiting' and outside_request.asked_at <= ${later(askedAt, -DEADLINE_MS)}`;
      const queued = await db
        .insertInto('outsideRequest')
        .values({ key, ...waiting })
        .onConflict((conflict) => conflict.column('key').doUpdateSet(waiting).where(mayRepeat))
        .returning('key')
        .executeTakeFirst();
      if (queued && isSearch) searches++;
    }
    await wakeWorkers(db);
    return searches;
  });
}

/** Takes the first request that no process has in hand. */
export function claimRequest({ db, now }: Queueing): Promise<ClaimedRequest | undefined> {
  const first = db
    .selectFrom('outsideRequest')
    .select('key')
    .where('askedAt', '>', later(now(), -DEADLINE_MS))
    .where('state', '=', 'waiting')
    .where(sql<boolean>`coalesce(claimed_until <= ${now()}, true)`)
    .where('dueAt', '<=', later(now(), OPEN_ITEM_LEAD_MS - HEAD_START_MS))
    .orderBy('dueAt')
    .limit(1)
    .forUpdate()
    .skipLocked();
  return db
    .updateTable('outsideRequest')
    .set({ claimedUntil: later(now(), CLAIM_MS) })
    .where('key', '=', first)
    .returning(['key', 'request', 'reply'])
    .$castTo<ClaimedRequest>()
    .executeTakeFirst();
}
