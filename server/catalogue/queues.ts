import type { Queue } from 'pg-boss';

export const SHOPS_QUEUE = 'refresh-shops';
export const RESUME_QUEUE = 'resume-imports';
export const SALES_QUEUE = 'apply-sales';
export const RATES_QUEUE = 'refresh-rates';
export const PRUNE_QUEUE = 'prune-catalogue';

const HOUR = 3600;

/** Each job does whatever is due, so one that waits is enough, and a lost one is made up for by the next. */
const UPKEEP = { policy: 'short', notify: true, retryLimit: 0, deleteAfterSeconds: HOUR };

export const CATALOGUE_QUEUES: Queue[] = [
  { name: SHOPS_QUEUE, ...UPKEEP, expireInSeconds: 7 * 24 * HOUR },
  { name: RESUME_QUEUE, ...UPKEEP, expireInSeconds: 7 * 24 * HOUR },
  { name: SALES_QUEUE, ...UPKEEP },
  { name: RATES_QUEUE, ...UPKEEP, retryLimit: 3, retryDelay: HOUR },
  { name: PRUNE_QUEUE, ...UPKEEP, expireInSeconds: 6 * HOUR },
];
