import type { Queue } from 'pg-boss';
import type { AppleGrant } from './createApple.ts';

/** What is left to do outside the database once an account's rows are gone. */
export type Erasure = { kind: 'photos' | 'customer'; userId: string } | ({ kind: 'apple' } & AppleGrant);

export const ERASURE_QUEUE = 'account-erasure';
export const ACCOUNT_UPKEEP_QUEUE = 'account-upkeep';

export const ACCOUNT_QUEUES: Queue[] = [
  {
    name: ERASURE_QUEUE,
    notify: true,
    expireInSeconds: 300,
    // At one try an hour this is over a century, so in effect until it succeeds.
    retryLimit: 1_000_000,
    retryDelay: 1,
    retryBackoff: true,
    retryDelayMax: 3600,
    retentionSeconds: 365 * 24 * 3600,
  },
  { name: ACCOUNT_UPKEEP_QUEUE, policy: 'short', retryLimit: 0 },
];
