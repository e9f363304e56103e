import type { Logger } from 'pino';
import { ACCOUNT_QUEUES } from '../accounts/queues.ts';
import { CATALOGUE_QUEUES } from '../catalogue/queues.ts';
import { embeddedEngine, postgresEngine } from '../db/engines.ts';
import { openDatabase } from '../db/openDatabase.ts';
import { createGuardedFetch } from '../outbound/guardedFetch.ts';
import { SCAN_QUEUES } from '../scans/queues.ts';
import type { Services } from '../services.ts';
import type { Settings } from '../settings.ts';
import { openStore } from '../storage/openStore.ts';

export async function openServices(settings: Settings, log: Logger): Promise<Services> {
  const { DATABASE_URL, OUTFIT_HOME } = settings;
  const blobs = await openStore(settings);
  const engine = DATABASE_URL ? postgresEngine(DATABASE_URL, log) : await embeddedEngine(OUTFIT_HOME);
  const database = await openDatabase(engine, [...SCAN_QUEUES, ...ACCOUNT_QUEUES, ...CATALOGUE_QUEUES], log);
  return {
    ...database,
    settings,
    publicUrl: settings.PUBLIC_URL ?? `http://127.0.0.1:${settings.PORT}`,
    blobs,
    fetch: createGuardedFetch(settings.OUTFIT_FETCH_ALLOW),
    log,
    now: () => new Date(),
  };
}
