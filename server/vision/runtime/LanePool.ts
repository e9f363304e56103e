import { EventEmitter, once } from 'node:events';
import { Lane, LaneCrash, ModelDamaged } from './Lane.ts';
import type { Inputs, Model, Outputs, PassOptions, Runner } from './passes.ts';

/** Each lane holds its own copy of the models. Past this number, further cores go to wider lanes. */
const MAX_LANES = 4;
/** A scan crops its photo between passes. A product that took a lane meanwhile would hold it far longer than this. */
const BETWEEN_PASSES_MS = 100;

interface Pass extends PromiseWithResolvers<Outputs> {
  model: Model;
  inputs: Inputs;
}

/** A model's time goes with its input. */
const sizeOf = ({ inputs }: Pass): number =>
  Object.values(inputs).reduce((sum, { data }) => sum + data.length, 0);

/** How many lanes some passes fill for as long as the first and largest takes. A little over counts for nothing. */
const lanesFilledBy = (passes: Pass[]): number =>
  Math.ceil(passes.reduce((sum, pass) => sum + sizeOf(pass), 0) / sizeOf(passes[0]!) - 0.1);

const closedError = (): Error => new Error('The models have been shut down');

/**
 * Runs model passes off the main thread. Passes side by side, a lane each, make the most of the cores. The few of a
 * shopper's that would leave most lanes idle go first instead, in turn, on all the cores. Product passes start only
 * while no shopper's pass waits, runs or has just ended.
 */
export class LanePool implements Runner {
  readonly lanes: number;
  readonly #threads: { all: number; aLane: number };
  readonly #pool: Lane[];
  readonly #light = new Set<Pass>();
  readonly #urgent = new Set<Pass>();
  readonly #background = new Set<Pass>();
  readonly #news = new EventEmitter().setMaxListeners(0);
  #urgentRunning = 0;
  #awaitingNextPass: NodeJS.Timeout | undefined;
  #allCoresTaken = false;
  #closed = false;

  constructor(threads: number, lanes = Math.min(threads, MAX_LANES)) {
    this.lanes = lanes;
    this.#threads = { all: threads, aLane: Math.floor(threads / this.lanes) };
    this.#pool = Array.from({ length: this.lanes }, () => new Lane());
  }

  /** Call it before any pass. */
  async load(models: Model[]): Promise<void> {
    const { all, aLane } = this.#threads;
    await Promise.all(
      this.#pool.map(async (lane, index) => {
        for (const model of models) {
          await this.#askWithRetry(lane, model, aLane);
          if (index === 0 && !model.isLight && all !== aLane) await this.#askWithRetry(lane, model, all);
        }
      }),
    );
  }

  /** A cancelled pass is rejected at once. If it has started, its lane finishes it and drops the result. */
  async run(model: Model, inputs: Inputs, { urgent, signal }: PassOptions): Promise<Outputs> {
    signal?.throwIfAborted();
    if (this.#closed) throw closedError();
    const queue = model.isLight ? this.#light : urgent ? this.#urgent : this.#background;
    const pass: Pass = { model, inputs, ...Promise.withResolvers<Outputs>() };
    // A signal of its own, since Node warns of a leak past ten listeners on the scan's.
    const cancellation = AbortSignal.any(signal ? [signal] : []);
    cancellation.onabort = () => {
      queue.delete(pass);
      pass.reject(cancellation.reason);
    };
    queue.add(pass);
    // A turn later, so that passes which are asked for together are shared out together.
    setImmediate(() => this.#dispatch());
    try {
      return await pass.promise;
    } finally {
      cancellation.onabort = null;
    }
  }

  async untilSpare(signal: AbortSignal): Promise<void> {
    setImmediate(() => this.#dispatch());
    await once(this.#news, 'spare', { signal });
  }

  async close(): Promise<void> {
    this.#closed = true;
    clearTimeout(this.#awaitingNextPass);
    for (const queue of [this.#light, this.#urgent, this.#background]) {
      for (const pass of queue) pass.reject(closedError());
      queue.clear();
    }
    await Promise.all(this.#pool.map((lane) => lane.close()));
  }

  #dispatch(): void {
    for (const lane of this.#pool.toReversed()) {
      if (!lane.busy && this.#light.size > 0) void this.#occupy(lane, this.#light, 'aLane');
    }
    if (this.#allCoresTaken) return;
    if (this.#urgent.size + this.#urgentRunning < this.lanes) this.#news.emit('spare');
    // A round starts with its largest passes, so that small ones share a lane. Under a backlog, the oldest goes next.
    const round = this.#urgentRunning === 0 ? [...this.#urgent].sort((a, b) => sizeOf(b) - sizeOf(a)) : [];
    const odd = round.length > 0 ? lanesFilledBy(round) % this.lanes : 0;
    if (odd > 0 && odd <= this.lanes / 2) {
      // Only the first lane holds the models a second time, for all the cores.
      if (!this.#pool[0]!.busy) void this.#occupy(this.#pool[0]!, this.#urgent, 'all', round.pop());
      return;
    }
    for (const lane of this.#pool.filter(({ busy }) => !busy)) {
      const isScanning = this.#urgent.size + this.#urgentRunning > 0 || this.#awaitingNextPass;
      const queue = isScanning ? this.#urgent : this.#background;
      if (queue.size > 0) void this.#occupy(lane, queue, 'aLane', round.shift());
    }
  }

  async #occupy(
    lane: Lane,
    queue: Set<Pass>,
    cores: 'all' | 'aLane',
    pass = queue.values().next().value!,
  ): Promise<void> {
    queue.delete(pass);
    lane.busy = true;
    if (queue === this.#urgent) this.#urgentRunning++;
    if (cores === 'all') this.#allCoresTaken = true;
    await this.#askWithRetry(lane, pass.model, this.#threads[cores], pass.inputs).then(
      pass.resolve,
      pass.reject,
    );
    if (cores === 'all') this.#allCoresTaken = false;
    if (queue === this.#urgent) this.#endUrgentPass();
    lane.busy = false;
    // A turn later, so that the passes which follow from this one are shared out together.
    setImmediate(() => this.#dispatch());
  }

  #endUrgentPass(): void {
    this.#urgentRunning--;
    clearTimeout(this.#awaitingNextPass);
    this.#awaitingNextPass = setTimeout(() => {
      this.#awaitingNextPass = undefined;
      this.#dispatch();
    }, BETWEEN_PASSES_MS);
  }

  async #askWithRetry(lane: Lane, { path, mend }: Model, threads: number, inputs?: Inputs): Promise<Outputs> {
    const request = { path, threads, inputs, check: mend !== undefined };
    try {
      return await lane.ask(request);
    } catch (error) {
      if (error instanceof ModelDamaged) await mend?.();
      if (this.#closed) throw closedError();
      if (error instanceof LaneCrash || error instanceof ModelDamaged) return lane.ask(request);
      throw error;
    }
  }
}

/**
 * For a process that reads a few photos and ends, where loading takes longer than the passes. Each model is loaded
 * once, in a lane of its own, and its passes go in turn on all the cores. `load` only begins that, so that the process
 * can do other things meanwhile, and each pass waits for its own model.
 */
export function laneForEachModel(threads: number): Runner {
  const lanes = new Map<Model, { pool: LanePool; loaded: Promise<void> }>();
  // After an upgrade there is a catalogue to embed first. These lanes start only then.
  const forProducts = new LanePool(threads);
  return {
    lanes: forProducts.lanes,
    async load(models) {
      for (const model of models) {
        const pool = new LanePool(model.isLight ? 1 : threads, 1);
        // A pass loads its model if this has failed, and then reports the fault itself.
        lanes.set(model, { pool, loaded: pool.load([model]).catch(() => {}) });
      }
    },
    async run(model, inputs, options) {
      if (!options.urgent) return forProducts.run(model, inputs, options);
      const { pool, loaded } = lanes.get(model)!;
      await loaded;
      return pool.run(model, inputs, options);
    },
    async close() {
      await Promise.all([forProducts.close(), ...[...lanes.values()].map(({ pool }) => pool.close())]);
    },
  };
}
