import { sql } from 'kysely';
import { SCAN_DEADLINE_MS } from '../../../core/limits.ts';
import { Refusal } from '../../errors.ts';
import type { Services } from '../../services.ts';
import { UNFINISHED } from '../scanState.ts';

/** Under a backlog, scans started later than this would each use the cores and then time out. */
export const LEAST_TIME_TO_START_MS = 5000;
/** A wait this long for a worker shows that all of them were busy. */
const BUSY_WAIT_MS = 8000;
/** As many shoppers may wait as the workers started scans in this time, which is then about how long each waits. */
const PACE_MS = 12_000;
/** Workers that have had little to do show no pace. This is what one with two cores starts in time. */
const PACE_WHEN_QUIET = 16;
const LEAST_PACE = 3;

/** How many more scans may wait for a worker, and from how many more shoppers. */
export interface Room {
  scans: number;
  shoppers: number;
}

interface QueueState {
  waiting: number;
  shoppers: number;
  started: number;
  busy: boolean | null;
}

/**
 * Follows the workers' pace, so that the excess is refused at once and not failed later. The pace counts shoppers,
 * since one shopper's further scans queue behind everyone's first.
 */
export async function queueRoom({
  db,
  settings,
  now,
}: Pick<Services, 'db' | 'settings' | 'now'>): Promise<Room> {
  const timeLeft = sql`extract(epoch from deadline - started_at) * 1000`;
  const { rows } = await sql<QueueState>`
    select * from (
      select count(*) as waiting, count(distinct user_id) as shoppers
      from scan where ${UNFINISHED} and status = 'pending' and deadline > ${now()}
    ) queue, (
      select count(*) filter (where ${timeLeft} >= ${LEAST_TIME_TO_START_MS}) as started,
        min(${timeLeft}) < ${SCAN_DEADLINE_MS - BUSY_WAIT_MS} as busy
      from scan where started_at > ${new Date(now().getTime() - PACE_MS)}
    ) pace
  `.execute(db);
  const { waiting, shoppers, started, busy } = rows[0]!;
  const pace = Math.max(started, busy ? LEAST_PACE : PACE_WHEN_QUIET);
  return { scans: settings.OUTFIT_QUEUE_LIMIT - waiting, shoppers: pace - shoppers };
}

/** `arriving` has the user of each scan that is on its way into the queue. */
export function requireRoom({ scans, shoppers }: Room, arriving: readonly string[] = []): void {
  if (arriving.length >= scans || new Set(arriving).size >= shoppers) {
    throw new Refusal('overloaded', 'Too many scans are waiting. Try again shortly.');
  }
}
