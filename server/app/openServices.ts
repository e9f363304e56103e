import type { Logger } from 'pino';
import { ACCOUNT_QUEUES } from '../accounts/queues.ts';
import { CATALOGUE_QUEUES } from '../catalogue/queues.ts';
import { embeddedEngine, openDatabase, postgresEngine, type Engine } from '../db/engines.ts';
import { createGuardedFetch } from '../outbound/guardedFetch.ts';
import { SCAN_QUEUES } from '../scans/queues.ts';
import type { CommandServices, Services } from '../services.ts';
import type { Settings } from '../settings.ts';
import { openStore } from '../storage/openStore.ts';

export async function openWithoutJobs(
  settings: Settings,
  log: Logger,
): Promise<CommandServices & { engine: Engine }> {
  const { DATABASE_URL, OUTFIT_HOME } = settings;
  const blobs = await openStore(settings);
  const engine = DATABASE_URL ? postgresEngine(DATABASE_URL, log) : await embeddedEngine(OUTFIT_HOME);
  return {
    ...(await openDatabase(engine)),
    engine,
    settings,
    publicUrl: settings.PUBLIC_URL ?? `http://127.0.0.1:${settings.PORT}`,
    blobs,
    fetch: createGuardedFetch(settings.OUTFIT_FETCH_ALLOW),
    log,
    now: () => new Date(),
  };
}

export async function openServices(settings: Settings, log: Logger): Promise<Services> {
  const { startJobs } = await import('../db/startJobs.ts');
  const { engine, ...services } = await openWithoutJobs(settings, log);
  try {
    const jobs = await startJobs(engine, [...SCAN_QUEUES, ...ACCOUNT_QUEUES, ...CATALOGUE_QUEUES], log);
    return { ...services, ...jobs, close: () => jobs.close().then(services.close) };
  } catch (error) {
    await services.close();
    throw error;
  }
}
