import { repeat } from '../repeat.ts';
import type { Services } from '../services.ts';
import { failOverdueScans } from './scanState.ts';

const SWEEP_MS = 1000;

/** Ends the scans whose worker died or never came, until `stop`. Every server does it, so it needs no worker. */
export function keepDeadlines(
  { db, log, now }: Pick<Services, 'db' | 'log' | 'now'>,
  stop: AbortSignal,
): Promise<void> {
  const chore = { name: 'Checking deadlines', pauseMs: SWEEP_MS, log, signal: stop };
  return repeat(chore, () => failOverdueScans(db, now()));
}
