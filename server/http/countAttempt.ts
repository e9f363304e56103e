import { hash } from 'node:crypto';
import { sql } from 'kysely';
import type { Services } from '../services.ts';

/**
 * Counts one more attempt under `key` in a fixed window that all servers share. The key is stored hashed,
 * since it holds a user's id or address.
 */
export function countAttempt(
  { db, now }: Pick<Services, 'db' | 'now'>,
  key: string,
  windowMs: number,
): Promise<{ attempts: number; endsAt: Date }> {
  const start = now();
  const open = sql`rate_window.ends_at > ${start}`;
  return db
    .insertInto('rateWindow')
    .values({ keyHash: hash('sha256', key), attempts: 1, endsAt: new Date(start.getTime() + windowMs) })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet({
        attempts: sql`case when ${open} then rate_window.attempts + 1 else 1 end`,
        endsAt: sql`case when ${open} then rate_window.ends_at else excluded.ends_at end`,
      }),
    )
    .returning(['attempts', 'endsAt'])
    .executeTakeFirstOrThrow();
}
