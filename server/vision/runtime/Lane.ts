import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { siblingModule } from '../siblingModule.ts';
import type { LaneReply, LaneRequest, Outputs } from './passes.ts';

export class LaneCrash extends Error {}
export class ModelDamaged extends Error {}

/**
 * A process that makes one model pass at a time. A pass blocks its thread, and a native fault or a stop in
 * mid-pass ends its whole process, so a worker thread would take the server with it.
 */
export class Lane {
  busy = false;
  #child: ChildProcess | undefined;

  #start(): ChildProcess {
    const child = fork(siblingModule(import.meta.url, 'laneProcess'), {
      execArgv: [],
      env: { ...process.env, ORT_DISABLE_TELEMETRY: '1' },
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    const forget = (): void => {
      if (this.#child === child) this.#child = undefined;
    };
    return child.on('exit', forget).on('error', forget);
  }

  /** Starts the process if there is none, as after a crash. */
  async ask(request: LaneRequest): Promise<Outputs> {
    const child = (this.#child ??= this.#start());
    const { promise, resolve, reject } = Promise.withResolvers<LaneReply>();
    const crashed = (cause: unknown): void => reject(new LaneCrash('A model process stopped', { cause }));
    child.once('message', resolve).once('exit', crashed).once('error', crashed).send(request);
    try {
      const reply = await promise;
      if ('error' in reply)
        throw new (reply.isDamaged ? ModelDamaged : Error)(
          `The model ${request.path} failed: ${reply.error}`,
        );
      return reply.outputs;
    } finally {
      child.off('exit', crashed).off('error', crashed);
    }
  }

  async close(): Promise<void> {
    const child = this.#child;
    if (child?.kill('SIGKILL')) await once(child, 'exit');
  }
}
