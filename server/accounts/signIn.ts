import { randomUUID } from 'node:crypto';
import type { Session } from '../../core/api/account.ts';
import type { Services } from '../services.ts';
import type { AppleGrant } from './createApple.ts';
import { startSession } from './sessions.ts';

/** Starts a session for an Apple ID that Apple has confirmed, making its account the first time. */
export function signIn(
  { db, now }: Pick<Services, 'db' | 'now'>,
  { subject, clientId, refreshToken }: AppleGrant & { subject: string },
): Promise<Session> {
  return db.transaction().execute(async (transaction) => {
    const { id: userId } = await transaction
      .insertInto('account')
      .values({ id: randomUUID(), appleSubject: subject, createdAt: now() })
      // An update that changes nothing, so that the existing row is locked and returned.
      .onConflict((conflict) => conflict.column('appleSubject').doUpdateSet({ appleSubject: subject }))
      .returning('id')
      .executeTakeFirstOrThrow();
    await transaction
      .insertInto('appleGrant')
      .values({ userId, clientId, refreshToken })
      .onConflict((conflict) => conflict.columns(['userId', 'clientId']).doUpdateSet({ refreshToken }))
      .execute();
    return { userId, sessionToken: await startSession(transaction, userId, now()) };
  });
}
