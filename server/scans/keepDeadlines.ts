import { setTimeout as sleep } from 'node:timers/promises';
import { messageOf } from '../errors.ts';
import type { Services } from '../services.ts';
import { failOverdueScans } from './scanState.ts';

const SWEEP_MS = 1000;

/** Ends the scans whose worker died or never came, until `stop`. Every server does it, so it needs no worker. */
export async function keepDeadlines(
  { db, log, now }: Pick<Services, 'db' | 'log' | 'now'>,
  stop: AbortSignal,
): Promise<void> {
  while (!stop.aborted) {
    await failOverdueScans(db, now()).catch((error) =>
      log.warn(`Deadlines were not checked: ${messageOf(error)}`),
    );
    await sleep(SWEEP_MS, undefined, { signal: stop, ref: false }).catch(() => {});
  }
}
