import type { Logger } from 'pino';
import type { Db } from '../../db/tables.ts';
import { repeat } from '../../repeat.ts';
import { catalogueFacts } from './catalogueFacts.ts';
import { CatalogueCopy } from './memory/CatalogueCopy.ts';

const REFRESH_MS = 1000;
const HOUR_MS = 3_600_000;
/** Changes are kept twice as long as a copy is trusted without reading them. */
const TRUSTED_MS = 6 * HOUR_MS;

export async function forgetOldChanges(db: Db, now: Date): Promise<void> {
  const before = new Date(now.getTime() - 2 * TRUSTED_MS);
  await db.deleteFrom('styleChange').where('writtenAt', '<', before).execute();
}

/** A process's copies of the catalogue, one for each recipe. It has none until it is first refreshed. */
export class SearchIndex {
  readonly #db: Db;
  #copies = new Map<string, CatalogueCopy>();
  #refreshedAt = 0;

  constructor(db: Db) {
    this.#db = db;
  }

  get isLoaded(): boolean {
    return this.#refreshedAt > 0;
  }

  /** Keeps it fresh until the signal aborts. */
  follow(log: Logger, signal: AbortSignal): void {
    void repeat({ name: 'Copying the catalogue', pauseMs: REFRESH_MS, log, signal }, () =>
      this.refresh(signal),
    );
  }

  copyOf(version: string): CatalogueCopy | undefined {
    return Date.now() - this.#refreshedAt < TRUSTED_MS ? this.#copies.get(version) : undefined;
  }

  /** Reads what has changed, or everything the first time. Searches go on meanwhile, but refreshes may not overlap. */
  async refresh(signal?: AbortSignal): Promise<void> {
    const startedAt = Date.now();
    const copies = new Map<string, CatalogueCopy>();
    for (const facts of await catalogueFacts(this.#db)) {
      const copy = this.copyOf(facts.recipe.version);
      await copy?.catchUp(facts, signal);
      copies.set(facts.recipe.version, copy ?? (await CatalogueCopy.load(this.#db, facts, signal)));
    }
    this.#copies = copies;
    this.#refreshedAt = startedAt;
  }
}
