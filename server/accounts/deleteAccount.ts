import { fromKysely } from 'pg-boss';
import { messageOf } from '../errors.ts';
import type { Services } from '../services.ts';
import { userFolder } from '../storage/types.ts';
import { ERASURE_QUEUE, type Erasure } from './queues.ts';

/** Every row cascades from the account's. The calls to outside services are queued in the same transaction. */
export async function deleteAccount(
  { db, boss, blobs, log, now }: Pick<Services, 'db' | 'boss' | 'blobs' | 'log' | 'now'>,
  userId: string,
): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    const send = (erasure: Erasure): Promise<unknown> =>
      boss.send(ERASURE_QUEUE, erasure, { db: fromKysely(transaction) });

    // Locked first, so that a sign-in cannot add a grant that would go unrevoked.
    await transaction.selectFrom('account').select('id').where('id', '=', userId).forUpdate().execute();
    const grants = await transaction
      .selectFrom('appleGrant')
      .select(['clientId', 'refreshToken'])
      .where('userId', '=', userId)
      .execute();
    // Its sessions lose their user and stay for a session's whole life, to tell each phone that comes back.
    await transaction
      .updateTable('session')
      .set({ startedAt: now(), usedAt: now() })
      .where('userId', '=', userId)
      .execute();
    await transaction.deleteFrom('account').where('id', '=', userId).execute();

    for (const grant of grants) await send({ kind: 'apple', ...grant });
    await send({ kind: 'customer', userId });
    await send({ kind: 'photos', userId });
  });

  // At once, so that the photos are gone by the time of the reply. The job is for when this fails.
  await blobs
    .removeFolder(userFolder(userId))
    .catch((error) => log.warn(`A deleted account's photos are left to its job: ${messageOf(error)}`));
}
