import type { Db } from '../db/tables.ts';
import { accountDeleted } from '../http/asRefusal.ts';

/**
 * A transaction that runs in turn with the user's others, so that a count in it is exact. The account is locked
 * before its rows, which is the order that deleting it takes.
 */
export const withAccountLocked = <T>(
  db: Db,
  userId: string,
  work: (transaction: Db) => Promise<T>,
): Promise<T> =>
  db.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom('account')
      .select('id')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(accountDeleted);
    return work(transaction);
  });
