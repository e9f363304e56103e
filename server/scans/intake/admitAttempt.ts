import { fromKysely } from 'pg-boss';
import { SCAN_DEADLINE_MS } from '../../../core/limits.ts';
import type { Db } from '../../db/tables.ts';
import { accountDeleted } from '../../http/asRefusal.ts';
import type { Services } from '../../services.ts';
import { requireAllowance } from './allowance.ts';
import { SCAN_QUEUE, type ScanJob } from '../queues.ts';
import { requireConsent } from './requireConsent.ts';
import { UNFINISHED, type Attempt } from '../scanState.ts';

export const deadlineFrom = (accepted: Date): Date => new Date(accepted.getTime() + SCAN_DEADLINE_MS);

/** Inside a transaction this also holds the account's row, so that one user's attempts are counted in turn. */
export async function requireConsentingAccount(db: Db, userId: string): Promise<void> {
  const account = db.selectFrom('account').select('consent').where('id', '=', userId);
  requireConsent(
    await (db.isTransaction ? account.forNoKeyUpdate() : account).executeTakeFirstOrThrow(accountDeleted),
  );
}

/** Enters an attempt in the ledger and the queue. The transaction must hold the account's row. */
export async function admitAttempt(
  { boss }: Pick<Services, 'boss'>,
  transaction: Db,
  { scanId, attemptId }: Attempt,
  entry: { userId: string; counted: boolean; at: Date },
): Promise<void> {
  await requireAllowance(transaction, entry.userId, entry);
  await transaction
    .insertInto('scanAttempt')
    .values({ id: attemptId, ...entry })
    .execute();
  const { own } = await transaction
    .selectFrom('scan')
    .select(({ fn }) => fn.countAll<number>().as('own'))
    .where(UNFINISHED)
    .where('userId', '=', entry.userId)
    .executeTakeFirstOrThrow();
  // One shopper's many scans do not hold up everyone else's first.
  const options = { id: attemptId, priority: -own, db: fromKysely(transaction) };
  await boss.send(SCAN_QUEUE, { scanId } satisfies ScanJob, options);
}
