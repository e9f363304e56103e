import { EventEmitter } from 'node:events';
import type { Listen } from '../db/startJobs.ts';

/** What the trigger on `scan` sends, with a scan's id and an attempt's. */
type Channel = 'scan_changed' | 'attempt_stopped';

const GAP = Symbol('gap');

/** Hands one channel's messages, from any process, to whoever watches that id. */
export class Announcements {
  readonly #events = new EventEmitter().setMaxListeners(0);

  listen(listen: Listen, channel: Channel): Promise<void> {
    return listen(
      channel,
      (id) => this.#events.emit(id),
      () => this.#events.emit(GAP),
    );
  }

  /** `onGap` runs when messages may have been missed. Returns the function that stops watching. */
  watch(id: string, onMessage: () => void, onGap: () => void = () => {}): () => void {
    this.#events.on(id, onMessage).on(GAP, onGap);
    return () => this.#events.off(id, onMessage).off(GAP, onGap);
  }
}
