import { EventEmitter } from 'node:events';
import type { Listen } from '../db/startJobs.ts';

/** Each message starts with an id: a scan's, an attempt's and a job's. */
type Channel = 'scan_changed' | 'attempt_stopped' | 'pointing_answered';

const GAP = Symbol('gap');
const ID_LENGTH = 36;

/** Hands one channel's messages, from any process, to whoever watches that id. */
export class Announcements {
  readonly #events = new EventEmitter().setMaxListeners(0);

  listen(listen: Listen, channel: Channel): Promise<void> {
    return listen(
      channel,
      (message) => this.#events.emit(message.slice(0, ID_LENGTH), message.slice(ID_LENGTH)),
      () => this.#events.emit(GAP),
    );
  }

  /** `onGap` runs when messages may have been missed. Returns the function that stops watching. */
  watch(id: string, onMessage: (rest: string) => void, onGap: () => void = () => {}): () => void {
    this.#events.on(id, onMessage).on(GAP, onGap);
    return () => this.#events.off(id, onMessage).off(GAP, onGap);
  }
}
