import type { Job, PgBoss } from 'pg-boss';
import type { Services } from '../../services.ts';
import type { Vision } from '../../vision/types.ts';
import { pruneLedger } from '../intake/allowance.ts';
import { Announcements } from '../Announcements.ts';
import { chooseDetector } from './chooseDetector.ts';
import { removeUnheldScans } from '../clearHistory.ts';
import { answerPointing, type PointingJob } from '../pointing/answerPointing.ts';
import { FURTHER_POINTING_QUEUE, POINTING_QUEUE, SCAN_QUEUE, UPKEEP_QUEUE, type ScanJob } from '../queues.ts';
import { runAttempt } from './runAttempt.ts';
import { removeDuePhotos } from '../strayPhotos.ts';

/** A notification starts a scan at once. Polling only covers one that was lost, well inside the deadline. */
const POLLING = { pollingIntervalSeconds: 1, notifyPollingIntervalSeconds: 5 };
const POINTINGS_AT_ONCE = 2;

/**
 * After a job, pg-boss sleeps until the next notification or poll even with more jobs waiting. So each worker
 * wakes itself, which takes its id; `localConcurrency` would give only the first one's.
 */
async function workAtOnce<Data>(
  boss: PgBoss,
  queue: string,
  workers: number,
  run: (job: Job<Data>) => Promise<void>,
): Promise<void> {
  for (let started = 0; started < workers; started++) {
    const workerId: string = await boss.work<Data>(queue, POLLING, async ([job]) => {
      await run(job!).finally(() => boss.notifyWorker(workerId));
    });
  }
}

async function workUpkeep(services: Services): Promise<void> {
  await services.boss.schedule(UPKEEP_QUEUE, '*/5 * * * *');
  await services.boss.work(UPKEEP_QUEUE, { pollingIntervalSeconds: 30 }, async () => {
    await pruneLedger(services.db, services.now());
    await removeUnheldScans(services);
    await removeDuePhotos(services);
  });
}

export async function workScans(services: Services, vision: Vision): Promise<void> {
  const { boss, listen } = services;
  const { detector, scansAtOnce } = await chooseDetector(services, vision);
  const stops = new Announcements();
  await stops.listen(listen, 'attempt_stopped');

  async function run({ id: attemptId, data: { scanId }, signal }: Job<ScanJob>): Promise<void> {
    const stopped = new AbortController();
    const unwatch = stops.watch(attemptId, () => stopped.abort());
    const unwanted = AbortSignal.any([stopped.signal, signal]);
    await runAttempt(services, { vision, detector }, { scanId, attemptId }, unwanted).finally(unwatch);
  }

  await workAtOnce(boss, SCAN_QUEUE, scansAtOnce, run);
  const point = (job: Job<PointingJob>): Promise<void> => answerPointing(services, vision, job);
  await workAtOnce(boss, POINTING_QUEUE, POINTINGS_AT_ONCE, point);
  await workAtOnce(boss, FURTHER_POINTING_QUEUE, 1, point);
  await workUpkeep(services);
}
