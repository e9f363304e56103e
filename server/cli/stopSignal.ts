// One Ctrl-C arrives twice under npm: from the terminal, and passed on by npm.
const ECHO_MS = 1000;

/** Aborts on SIGINT or SIGTERM, or when stdout's reader has gone. A later signal ends the process at once. */
export function stopSignal(): AbortSignal {
  const stop = new AbortController();
  let firstAt: number | undefined;
  const onSignal = (): void => {
    firstAt ??= Date.now();
    if (Date.now() - firstAt > ECHO_MS) process.kill(process.pid, 'SIGKILL');
    stop.abort(new Error('Stopped.'));
  };
  process.on('SIGINT', onSignal).on('SIGTERM', onSignal);
  process.stdout.on('error', (error) => stop.abort(error));
  return stop.signal;
}

export const untilAborted = (signal: AbortSignal): Promise<void> =>
  new Promise((resolve) => (signal.aborted ? resolve() : signal.addEventListener('abort', () => resolve())));
