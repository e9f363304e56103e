import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import { messageOf } from './errors.ts';

interface Chore {
  name: string;
  pauseMs: number;
  log: Logger;
  signal: AbortSignal;
}

/** Does the work now and after each pause, until the signal aborts. A failure is logged and tried again. */
export async function repeat(
  { name, pauseMs, log, signal }: Chore,
  work: () => Promise<void>,
): Promise<void> {
  while (!signal.aborted) {
    await work().catch((error) => {
      if (!signal.aborted) log.warn(`${name} failed: ${messageOf(error)}`);
    });
    await sleep(pauseMs, undefined, { signal, ref: false }).catch(() => {});
  }
}
