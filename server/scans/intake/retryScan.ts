import { randomUUID } from 'node:crypto';
import type { ScanSummary } from '../../../core/api/scans.ts';
import type { Billing } from '../../billing/createBilling.ts';
import { Refusal } from '../../errors.ts';
import type { Services } from '../../services.ts';
import { admitAttempt, deadlineFrom, requireConsentingAccount } from './admitAttempt.ts';
import { queueRoom, requireRoom } from './queueRoom.ts';
import { isScan, NEXT_REVISION, timeOutScan } from '../scanState.ts';
import { scanSummary } from '../scanSummary.ts';

/** The phone's 30 s include the upload or the link, so it gives up on a scan up to this long before we do. */
const PHONE_HEAD_START_MS = 15_000;

/** Runs a failed scan again on its stored photo. One that has just started or is done is left as it is. */
export async function retryScan(
  services: Services,
  billing: Pick<Billing, 'requireAccess'>,
  userId: string,
  id: string,
): Promise<ScanSummary> {
  const { db, now } = services;
  await timeOutScan(db, { userId, id }, new Date(now().getTime() + PHONE_HEAD_START_MS));
  const summary = await scanSummary(db, userId, id);
  if (summary.status === 'cancelled')
    throw new Refusal('conflict', 'This scan was cancelled. Start a new one.');
  if (summary.status !== 'failed') return summary;
  await billing.requireAccess(userId);
  requireRoom(await queueRoom(services));

  return db.transaction().execute(async (transaction) => {
    await requireConsentingAccount(transaction, userId);
    const [attemptId, at] = [randomUUID(), now()];
    const restarted = await transaction
      .updateTable('scan')
      .set({
        status: 'pending',
        errorCode: null,
        attemptId,
        deadline: deadlineFrom(at),
        revision: NEXT_REVISION,
      })
      .where(isScan({ userId, id }))
      .where('status', '=', 'failed')
      .returning('id')
      .executeTakeFirst();
    if (restarted) {
      await admitAttempt(services, transaction, { scanId: id, attemptId }, { userId, counted: false, at });
    }
    return scanSummary(transaction, userId, id);
  });
}
