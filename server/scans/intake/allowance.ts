import { DAY_MS, SCANS_PER_DAY } from '../../../core/limits.ts';
import type { Db } from '../../db/tables.ts';
import { Refusal } from '../../errors.ts';

/** Failures and their retries are free up to this many a day. Beyond that they take the place of scans. */
export const FREE_ATTEMPTS_PER_DAY = 60;

const dayBefore = (now: Date): Date => new Date(now.getTime() - DAY_MS);

/** With attempts newest first: when the one that fills the limit leaves the day, or 0 if there is room now. */
const freeAgainAt = (attempts: readonly { at: Date }[], limit: number): number => {
  const filling = attempts[limit - 1];
  return filling ? filling.at.getTime() + DAY_MS : 0;
};

/** Refuses with `daily_limit`. It is exact while the caller holds the account's row. */
export async function requireAllowance(
  db: Db,
  userId: string,
  next: { counted: boolean; at: Date },
): Promise<void> {
  const attempts = await db
    .selectFrom('scanAttempt')
    .select(['at', 'counted'])
    .where('userId', '=', userId)
    .where('at', '>', dayBefore(next.at))
    .orderBy('at', 'desc')
    .execute();
  const scans = attempts.filter(({ counted }) => counted);
  const resetAt = Math.max(
    next.counted ? freeAgainAt(scans, SCANS_PER_DAY) : 0,
    freeAgainAt(attempts, SCANS_PER_DAY + FREE_ATTEMPTS_PER_DAY),
  );
  if (resetAt > 0) throw new Refusal('daily_limit', 'Daily limit reached', { retryAt: new Date(resetAt) });
}

export async function pruneLedger(db: Db, now: Date): Promise<void> {
  await db.deleteFrom('scanAttempt').where('at', '<=', dayBefore(now)).execute();
}
