// How much the outside search may be called, counted in the database so that it holds for all processes together.
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { HOUR_MS } from '../../core/limits.ts';
import type { Db } from '../db/tables.ts';
import type { Services } from '../services.ts';
import { OutsideFailure } from './channel3.ts';

type Counting = Pick<Services, 'db' | 'settings' | 'now'>;

/** Enough for a few scans, where a tenth of a small cap would not cover one. */
const LEAST_SHARE = 20;
const PATIENCE_MS = 5000;
const LONGEST_PAUSE_MS = HOUR_MS;

const dayOf = (time: Date): string => time.toISOString().slice(0, 10);

/** The most that one shopper may use of the day's searches. */
const shareOf = (cap: number): number =>
  Math.min(Math.ceil(cap / 2), Math.max(Math.ceil(cap / 10), LEAST_SHARE));

/** The operator's own commands have no `userId`, and no share. */
export async function searchesLeft({ db, settings, now }: Counting, userId: string | null): Promise<number> {
  const day = dayOf(now());
  const everyone = db.selectFrom('outsideUsage').select('searches').where('day', '=', day);
  const own = db
    .selectFrom('outsideShare')
    .select('searches')
    .where('day', '=', day)
    .where('userId', '=', userId);
  const used = await db.selectNoFrom([everyone.as('everyone'), own.as('own')]).executeTakeFirstOrThrow();
  const cap = settings.OUTFIT_OUTSIDE_DAILY_SEARCHES;
  return Math.min(cap - (used.everyone ?? 0), userId ? shareOf(cap) - (used.own ?? 0) : cap);
}

/** Runs `work` in a transaction that nobody else spends in, and counts as many searches as it returns. */
export function spendSearches(
  services: Counting,
  userId: string | null,
  work: (transaction: Db, left: number) => Promise<number>,
): Promise<void> {
  return services.db.transaction().execute(async (db) => {
    await db.selectFrom('outsideUsage').select('day').forUpdate().execute();
    const searches = await work(db, await searchesLeft({ ...services, db }, userId));
    if (searches === 0) return;
    const day = dayOf(services.now());
    const raised = (table: string) => ({
      day,
      searches: sql<number>`${searches} + case when ${sql.table(table)}.day = ${day} then ${sql.table(table)}.searches else 0 end`,
    });
    await db.updateTable('outsideUsage').set(raised('outside_usage')).execute();
    if (!userId) return;
    await db
      .insertInto('outsideShare')
      .values({ userId, day, searches })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(raised('outside_share')))
      .execute();
  });
}

/** Honours a Retry-After that any process was given. A short one is waited out, and the call is made once more. */
export async function whenWelcome<T>(
  { db, now }: Pick<Services, 'db' | 'now'>,
  call: () => Promise<T>,
): Promise<T> {
  for (let isRetry = false; ; isRetry = true) {
    const { pausedUntil } = await db
      .selectFrom('outsideUsage')
      .select('pausedUntil')
      .executeTakeFirstOrThrow();
    const pauseMs = +pausedUntil - +now();
    if (pauseMs > PATIENCE_MS)
      throw new OutsideFailure(`Channel3 asked for no calls until ${pausedUntil.toISOString()}`);
    if (pauseMs > 0) await sleep(pauseMs);
    try {
      return await call();
    } catch (error) {
      if (!(error instanceof OutsideFailure) || error.waitMs === undefined) throw error;
      const until = new Date(+now() + Math.min(error.waitMs, LONGEST_PAUSE_MS));
      await db
        .updateTable('outsideUsage')
        .set({ pausedUntil: until })
        .where('pausedUntil', '<', until)
        .execute();
      if (isRetry) throw error;
    }
  }
}
