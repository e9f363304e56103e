import { messageOf } from '../errors.ts';
import type { Services } from '../services.ts';
import type { VendorSettings } from '../settings.ts';
import { userFolder } from '../storage/types.ts';
import { createApple } from './createApple.ts';
import { ACCOUNT_UPKEEP_QUEUE, ERASURE_QUEUE, type Erasure } from './queues.ts';
import { SESSION_IDLE_MS } from './sessions.ts';

// A retry that falls due sends no notification, so it is found by polling.
const ERASURE_POLLING = { pollingIntervalSeconds: 2, notifyPollingIntervalSeconds: 2 };
const ERASURES_AT_ONCE = 4;

export async function workAccountJobs(
  { db, boss, blobs, log, now }: Pick<Services, 'db' | 'boss' | 'blobs' | 'log' | 'now'>,
  vendors: VendorSettings,
  revenueCat: { deleteCustomer(userId: string): Promise<void> },
): Promise<void> {
  const apple = createApple(vendors, now);

  function erase(erasure: Erasure): Promise<void> {
    if (erasure.kind === 'apple') return apple.revoke(erasure);
    if (erasure.kind === 'customer') return revenueCat.deleteCustomer(erasure.userId);
    return blobs.removeFolder(userFolder(erasure.userId));
  }

  await boss.work<Erasure>(
    ERASURE_QUEUE,
    { ...ERASURE_POLLING, localConcurrency: ERASURES_AT_ONCE },
    async (jobs) => {
      for (const { id, data } of jobs) {
        await erase(data).catch((error: Error) => {
          log.warn(
            { step: data.kind },
            `An account's deletion will be retried: ${messageOf(error.cause ?? error)}`,
          );
          throw error;
        });
        // The queue would keep a finished job for days, and this one holds the last trace of the user.
        await boss.deleteJob(ERASURE_QUEUE, id);
      }
    },
  );

  await boss.schedule(ACCOUNT_UPKEEP_QUEUE, '17 * * * *');
  await boss.work(ACCOUNT_UPKEEP_QUEUE, { pollingIntervalSeconds: 60 }, async () => {
    await db.deleteFrom('rateWindow').where('endsAt', '<', now()).execute();
    await db
      .deleteFrom('session')
      .where('usedAt', '<', new Date(now().getTime() - SESSION_IDLE_MS))
      .execute();
  });
}
