import type { Logger } from 'pino';
import type { Jobs } from './db/startJobs.ts';
import type { Db } from './db/tables.ts';
import type { GuardedFetch } from './outbound/guardedFetch.ts';
import type { Settings } from './settings.ts';
import type { BlobStore } from './storage/types.ts';

/** What a process holds open. A function picks just the parts that it uses. */
export interface Services extends Jobs {
  db: Db;
  settings: Settings;
  /** Where phones reach this server, with no closing slash. */
  publicUrl: string;
  blobs: BlobStore;
  fetch: GuardedFetch;
  log: Logger;
  now: () => Date;
}

/** A one-off command neither queues nor takes jobs, and starts sooner without them. */
export type CommandServices = Omit<Services, 'boss' | 'listen'>;
