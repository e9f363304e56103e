import { fromKysely } from 'pg-boss';
import { SCAN_DEADLINE_MS } from '../../core/limits.ts';
import type { Db } from '../db/tables.ts';
import { Refusal } from '../errors.ts';
import { signedOut } from '../http/asRefusal.ts';
import type { Services } from '../services.ts';
import { requireAllowance } from './allowance.ts';
import { SCAN_QUEUE, type ScanJob } from './queues.ts';
import { requireConsent } from './requireConsent.ts';
import { UNFINISHED, type Attempt } from './scanState.ts';

export const deadlineFrom = (accepted: Date): Date => new Date(accepted.getTime() + SCAN_DEADLINE_MS);

/** Inside a transaction this also holds the account's row, so that one user's attempts are counted in turn. */
export async function requireConsentingAccount(db: Db, userId: string): Promise<void> {
  const account = db.selectFrom('account').select('consent').where('id', '=', userId);
  requireConsent(
    await (db.isTransaction ? account.forNoKeyUpdate() : account).executeTakeFirstOrThrow(signedOut),
  );
}

/** How many more scans may wait for a worker. */
export async function queueRoom({
  db,
  settings,
  now,
}: Pick<Services, 'db' | 'settings' | 'now'>): Promise<number> {
  const { waiting } = await db
    .selectFrom('scan')
    .select(({ fn }) => fn.countAll<number>().as('waiting'))
    .where(UNFINISHED)
    .where('status', '=', 'pending')
    .where('deadline', '>', now())
    .executeTakeFirstOrThrow();
  return settings.OUTFIT_QUEUE_LIMIT - waiting;
}

export function requireRoom(room: number): void {
  if (room <= 0) throw new Refusal('overloaded', 'Too many scans are waiting. Try again shortly.');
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
  await boss.send(SCAN_QUEUE, { scanId } satisfies ScanJob, { id: attemptId, db: fromKysely(transaction) });
}
