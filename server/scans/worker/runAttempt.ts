import { messageOf, Refusal } from '../../errors.ts';
import type { Services } from '../../services.ts';
import type { Vision } from '../../vision/types.ts';
import { analysePhoto, failureOf } from './analysePhoto.ts';
import type { ChosenDetector } from './chooseDetector.ts';
import { LEAST_TIME_TO_START_MS } from '../intake/queueRoom.ts';
import { requireConsent } from '../intake/requireConsent.ts';
import { alsoFinding } from '../original.ts';
import { claimScan, failScan, finishScan, showItems, type Attempt } from '../scanState.ts';

export interface Analyst extends Pick<ChosenDetector, 'detector'> {
  vision: Vision;
}

/** Takes a queued scan to done or failed. `stopped` aborts once its result is no longer wanted. */
export async function runAttempt(
  { db, blobs, log, now }: Pick<Services, 'db' | 'blobs' | 'log' | 'now'>,
  { vision, detector }: Analyst,
  attempt: Attempt,
  stopped: AbortSignal,
): Promise<void> {
  const scan = await claimScan(db, attempt, now());
  if (!scan) return;
  const timeLeft = scan.deadline.getTime() - now().getTime();
  if (timeLeft <= 0) return failScan(db, attempt, 'timeout');
  const deadline = AbortSignal.timeout(timeLeft);
  const account = db.selectFrom('account').select('consent').where('id', '=', scan.userId);

  try {
    if (timeLeft < LEAST_TIME_TO_START_MS)
      throw new Refusal('overloaded', 'It waited too long for a worker.');
    const jpeg = await blobs.get(scan.photoKey);
    if (!jpeg) throw new Error('Its photo is not in the store. Servers and workers must share one.');
    const analysis = await analysePhoto(
      { jpeg, width: scan.photoWidth, height: scan.photoHeight },
      {
        vision,
        detector: alsoFinding(
          detector(async () => requireConsent(await account.executeTakeFirst())),
          scan.original,
        ),
        signal: AbortSignal.any([deadline, stopped]),
        onItems: (interim) => showItems(db, attempt, interim),
      },
    );
    await finishScan(db, attempt, analysis, scan.original);
  } catch (error) {
    const errorCode = failureOf(error, deadline);
    if (!stopped.aborted)
      log.warn({ scanId: attempt.scanId, errorCode }, `A scan failed: ${messageOf(error)}`);
    await failScan(db, attempt, errorCode);
  }
}
