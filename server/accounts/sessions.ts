import { hash, randomBytes } from 'node:crypto';
import { DAY_MS } from '../../core/limits.ts';
import type { Db } from '../db/tables.ts';
import { Refusal } from '../errors.ts';
import { accountDeleted } from '../http/asRefusal.ts';
import type { Services } from '../services.ts';

export const SESSION_IDLE_MS = 180 * DAY_MS;

const signedOut = (): Refusal => new Refusal('unauthorized', 'Sign in again.');

function tokenHashOf(authorization: string | undefined): string {
  const token = /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1];
  if (!token) throw signedOut();
  return hash('sha256', token);
}

/** Returns the token. Only its hash is stored. */
export async function startSession(db: Db, userId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('session')
    .values({ tokenHash: hash('sha256', token), userId, startedAt: now, usedAt: now })
    .execute();
  return token;
}

export async function userOfSession(
  { db, now }: Pick<Services, 'db' | 'now'>,
  authorization: string | undefined,
): Promise<string> {
  const tokenHash = tokenHashOf(authorization);
  const session = await db
    .selectFrom('session')
    .select(['userId', 'usedAt'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (session?.userId === null) throw accountDeleted();
  const idleMs = session ? +now() - +session.usedAt : Infinity;
  if (!session?.userId || idleMs > SESSION_IDLE_MS) throw signedOut();
  if (idleMs > DAY_MS) {
    await db.updateTable('session').set({ usedAt: now() }).where('tokenHash', '=', tokenHash).execute();
  }
  return session.userId;
}

export async function endSession(db: Db, authorization: string | undefined): Promise<void> {
  await db.deleteFrom('session').where('tokenHash', '=', tokenHashOf(authorization)).execute();
}
