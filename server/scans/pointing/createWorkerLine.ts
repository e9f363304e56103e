import { randomUUID } from 'node:crypto';
import { addAbortListener } from 'node:events';
import { Refusal } from '../../errors.ts';
import type { Services } from '../../services.ts';
import { Turns } from '../../Turns.ts';
import { Announcements } from '../Announcements.ts';
import { FURTHER_POINTING_QUEUE, POINTING_QUEUE } from '../queues.ts';
import type { ScanKey } from '../scanState.ts';
import type { PointingAnswer, PointingJob } from './answerPointing.ts';
import type { ItemChange } from './changeItems.ts';

const WAIT_MS = 20_000;

interface WorkerLine {
  listen(): Promise<void>;
  /** Returns the id of the item that was asked about. */
  ask(key: ScanKey, change: ItemChange): Promise<string>;
}

/**
 * Only workers have the models. A shopper has one change with them at a time, and any that had to wait for an earlier
 * one goes to a queue of its own, so that it never stands before someone's single tap.
 */
export function createWorkerLine({
  boss,
  now,
  listen,
}: Pick<Services, 'boss' | 'now' | 'listen'>): WorkerLine {
  const answers = new Announcements();
  const turns = new Turns({ atOnce: Infinity, eachUser: 1, waiting: Infinity });

  async function send(queue: string, job: PointingJob, late: AbortSignal): Promise<PointingAnswer> {
    const id = randomUUID();
    const { promise, resolve, reject } = Promise.withResolvers<PointingAnswer>();
    const unwatch = answers.watch(id, (text) => resolve(JSON.parse(text)));
    const listener = addAbortListener(late, () => reject(late.reason));
    try {
      return (await Promise.all([promise, boss.send(queue, job, { id })]))[0];
    } finally {
      unwatch();
      listener[Symbol.dispose]();
      // The queue would keep it a while, and it names the user.
      void boss.deleteJob(queue, id).catch(() => {});
    }
  }

  return {
    listen: () => answers.listen(listen, 'pointing_answered'),
    async ask(key, change) {
      const queue = turns.has(key.userId) ? FURTHER_POINTING_QUEUE : POINTING_QUEUE;
      const job = { key, change, deadline: now().getTime() + WAIT_MS };
      const late = new AbortController();
      const timer = setTimeout(
        () => late.abort(new Refusal('overloaded', 'No worker was free. Try again shortly.')),
        WAIT_MS,
      );
      const answer = await turns
        .take(key.userId, () => send(queue, job, late.signal), late.signal)
        .finally(() => clearTimeout(timer));
      if ('code' in answer) throw new Refusal(answer.code, answer.message);
      return answer.itemId;
    },
  };
}
