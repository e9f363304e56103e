import type { PgBoss, Queue } from 'pg-boss';

export const SCAN_QUEUE = 'scan';
export const POINTING_QUEUE = 'scan-pointing';
/** For the changes of a shopper who has sent several at once. Each worker takes one of these at a time. */
export const FURTHER_POINTING_QUEUE = 'scan-pointing-further';
export const UPKEEP_QUEUE = 'scan-upkeep';

/** A job's id is its attempt's. */
export interface ScanJob {
  scanId: string;
}

const MINUTE = 60;

export const SCAN_QUEUES: Queue[] = [
  // A job is never run again: its deadline would have passed before pg-boss noticed a dead worker.
  ...[SCAN_QUEUE, POINTING_QUEUE, FURTHER_POINTING_QUEUE].map((name) => ({
    name,
    notify: true,
    retryLimit: 0,
    expireInSeconds: MINUTE,
    retentionSeconds: MINUTE,
    deleteAfterSeconds: MINUTE,
  })),
  { name: UPKEEP_QUEUE, policy: 'short', retryLimit: 0, deleteAfterSeconds: MINUTE },
];

/** The processes that take scans and whose heartbeat is fresh. */
export async function countScanWorkers(boss: PgBoss): Promise<number> {
  const instances = await boss.getInstances();
  return instances.filter(({ live, workers }) => live && workers.some(({ queue }) => queue === SCAN_QUEUE))
    .length;
}
