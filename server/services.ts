import type { Logger } from 'pino';
import type { Database } from './db/openDatabase.ts';
import type { GuardedFetch } from './outbound/guardedFetch.ts';
import type { Settings } from './settings.ts';
import type { BlobStore } from './storage/types.ts';

/** What a process holds open. A function picks just the parts that it uses. */
export interface Services extends Database {
  settings: Settings;
  /** Where phones reach this server, with no closing slash. */
  publicUrl: string;
  blobs: BlobStore;
  fetch: GuardedFetch;
  log: Logger;
  now: () => Date;
}
