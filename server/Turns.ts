import { addAbortListener } from 'node:events';
import pLimit, { type LimitFunction } from 'p-limit';
import { Refusal } from './errors.ts';

const RETRY_MS = 2000;

export interface TurnLimits {
  /** Tasks that run at once, for all users together. */
  atOnce: number;
  /** Tasks of one user that run, or stand in the common queue, at once. */
  eachUser: number;
  /** Further tasks of one user that may wait. Past it they are refused. */
  waiting: number;
}

/** Shares a scarce thing in this process. A user's many tasks wait behind each other, not ahead of everyone else's. */
export class Turns {
  readonly #limits: TurnLimits;
  readonly #common: LimitFunction;
  readonly #own = new Map<string, { queue: LimitFunction; tasks: number }>();

  constructor(limits: TurnLimits) {
    this.#limits = limits;
    this.#common = pLimit(limits.atOnce);
  }

  /** Whether a task of this user runs or waits. */
  has(userId: string): boolean {
    return this.#own.has(userId);
  }

  /** `signal` ends the wait at once. A task that has begun keeps its turn until it ends. */
  async take<T>(userId: string | undefined, task: () => Promise<T>, signal?: AbortSignal): Promise<T> {
    const { promise, resolve, reject } = Promise.withResolvers<T>();
    const listener = signal && addAbortListener(signal, () => reject(signal.reason));
    const unlessAborted = (): Promise<T> => (signal?.aborted ? Promise.reject(signal.reason) : task());
    const inCommonQueue = (): Promise<T> => this.#common(unlessAborted);
    (userId ? this.#inOwnQueue(userId, inCommonQueue) : inCommonQueue()).then(resolve, reject);
    return promise.finally(() => listener?.[Symbol.dispose]());
  }

  async #inOwnQueue<T>(userId: string, task: () => Promise<T>): Promise<T> {
    const { eachUser, waiting } = this.#limits;
    const own = this.#own.get(userId) ?? { queue: pLimit(eachUser), tasks: 0 };
    if (own.tasks >= eachUser + waiting) {
      throw new Refusal('rate_limited', 'Too many of your requests are waiting. Try again shortly.', {
        retryAt: new Date(Date.now() + RETRY_MS),
      });
    }
    this.#own.set(userId, own);
    own.tasks++;
    try {
      return await own.queue(task);
    } finally {
      if (--own.tasks === 0) this.#own.delete(userId);
    }
  }
}
