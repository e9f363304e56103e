import { Lane, LaneCrash } from './Lane.ts';
import type { Inputs, LaneRequest, Model, Outputs, PassOptions, Runner } from './passes.ts';

/** Each lane holds its own copy of the models. Past this number, further cores go to wider lanes. */
const MAX_LANES = 4;

interface Pass extends PromiseWithResolvers<Outputs> {
  request: LaneRequest;
  urgent: boolean;
}

const closedError = (): Error => new Error('The models have been shut down');

/** Runs model passes off the main thread. Product passes start only while no shopper's pass waits or runs. */
export class LanePool implements Runner {
  readonly lanes: number;
  readonly #threads: number;
  readonly #pool: Lane[];
  readonly #urgent = new Set<Pass>();
  readonly #background = new Set<Pass>();
  #urgentRunning = 0;
  #closed = false;

  constructor(threads: number) {
    this.#threads = threads;
    this.lanes = Math.min(threads, MAX_LANES);
    this.#pool = Array.from({ length: this.lanes }, () => new Lane());
  }

  /** Call it before any pass. */
  async load(models: Model[]): Promise<void> {
    await Promise.all(
      this.#pool.map(async (lane) => {
        for (const model of models) await lane.ask(this.#requestFor(model));
      }),
    );
  }

  /** A cancelled pass is rejected at once. If it has started, its lane finishes it and drops the result. */
  async run(model: Model, inputs: Inputs, { urgent, signal }: PassOptions): Promise<Outputs> {
    signal?.throwIfAborted();
    if (this.#closed) throw closedError();
    const queue = urgent ? this.#urgent : this.#background;
    const request = { ...this.#requestFor(model), inputs };
    const pass: Pass = { request, urgent, ...Promise.withResolvers<Outputs>() };
    // A signal of its own, since Node warns of a leak past ten listeners on the scan's.
    const cancellation = AbortSignal.any(signal ? [signal] : []);
    cancellation.onabort = () => {
      queue.delete(pass);
      pass.reject(cancellation.reason);
    };
    queue.add(pass);
    this.#dispatch();
    try {
      return await pass.promise;
    } finally {
      cancellation.onabort = null;
    }
  }

  async close(): Promise<void> {
    this.#closed = true;
    for (const queue of [this.#urgent, this.#background]) {
      for (const pass of queue) pass.reject(closedError());
      queue.clear();
    }
    await Promise.all(this.#pool.map((lane) => lane.close()));
  }

  #requestFor({ path, usesAllCores }: Model): LaneRequest {
    return { path, threads: usesAllCores ? this.#threads : Math.floor(this.#threads / this.lanes) };
  }

  #dispatch(): void {
    for (const lane of this.#pool.filter(({ busy }) => !busy)) {
      const queue = this.#urgent.size + this.#urgentRunning > 0 ? this.#urgent : this.#background;
      const [pass] = queue;
      if (!pass) return;
      queue.delete(pass);
      void this.#occupy(lane, pass);
    }
  }

  async #occupy(lane: Lane, pass: Pass): Promise<void> {
    lane.busy = true;
    if (pass.urgent) this.#urgentRunning++;
    await this.#askWithRetry(lane, pass.request).then(pass.resolve, pass.reject);
    if (pass.urgent) this.#urgentRunning--;
    lane.busy = false;
    // A turn later, so that a pass which follows from this one is queued before a product takes the lane.
    setImmediate(() => this.#dispatch());
  }

  async #askWithRetry(lane: Lane, request: LaneRequest): Promise<Outputs> {
    try {
      return await lane.ask(request);
    } catch (error) {
      if (this.#closed) throw closedError();
      if (error instanceof LaneCrash) return lane.ask(request);
      throw error;
    }
  }
}
