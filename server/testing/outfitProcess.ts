import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Environment } from '../settings.ts';

const MAIN = resolve(import.meta.dirname, '../cli/main.ts');
const START_WAIT_MS = 120_000;

// Only what Node and the model cache need: a developer's own keys and database must never reach a test.
const INHERITED =
  /^(PATH|HOME|TMPDIR|NODE_(COMPILE_CACHE|EXTRA_CA_CERTS|OPTIONS)|HF_ENDPOINT|OUTFIT_MODELS|AWS_.*)$/;

export interface Ended {
  code: number | null;
  stdout: string;
  stderr: string;
}

export interface OutfitProcess {
  child: ChildProcess;
  /** What it has printed so far. */
  output: Omit<Ended, 'code'>;
  ended: Promise<Ended>;
  stop(signal?: NodeJS.Signals): Promise<Ended>;
}

/** Starts the `outfit` command as an operator would. */
export function outfitProcess(args: readonly string[], environment: Environment): OutfitProcess {
  const inherited = Object.fromEntries(Object.entries(process.env).filter(([name]) => INHERITED.test(name)));
  const child = spawn(process.execPath, [MAIN, ...args], { env: { ...inherited, ...environment } });
  const output = { stdout: '', stderr: '' };
  for (const stream of ['stdout', 'stderr'] as const) {
    child[stream].setEncoding('utf8').on('data', (text) => (output[stream] += text));
  }
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
  return {
    child,
    output,
    ended,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}

async function until(ready: () => boolean | Promise<boolean>, started: OutfitProcess): Promise<void> {
  for (const deadline = Date.now() + START_WAIT_MS; Date.now() < deadline; await sleep(100)) {
    if (started.child.exitCode !== null) break;
    if (await ready()) return;
  }
  throw new Error(`outfit did not become ready:\n${(await started.stop()).stderr}`);
}

export const untilHealthy = (url: string, server: OutfitProcess): Promise<void> =>
  until(async () => (await fetch(`${url}/health`).catch(() => null))?.ok === true, server);

/** Needs the default log level. */
export const untilWorking = (worker: OutfitProcess): Promise<void> =>
  until(() => worker.output.stdout.includes('"msg":"Ready"'), worker);
