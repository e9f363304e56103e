import { setTimeout as sleep } from 'node:timers/promises';
import { fillCells } from '../catalogue/search/fillCells.ts';
import { tidySearch } from '../catalogue/search/tidySearch.ts';
import { messageOf } from '../errors.ts';
import { dropRecipe, markInUse, otherRecipes } from './recipes.ts';
import { reembedProducts, type Reembedding } from './reembedProducts.ts';
import { reembedScans } from './reembedScans.ts';

const MINUTE_MS = 60_000;
/** A recipe that has not been marked for this long has no worker left. */
const ABANDONED_MS = 5 * MINUTE_MS;
/** Its vectors took hours to make, so they outlast a worker that is down for a while, or a change of mind. */
const KEPT_MS = 24 * 60 * MINUTE_MS;

/** One round: takes over from releases that have stopped, and puts the products of a long import into cells. */
export async function tendVectors(run: Reembedding): Promise<void> {
  const { db, now } = run.services;
  await reembedProducts(run);
  for (const { version, usedAt } of await otherRecipes(db, run.vision.recipe)) {
    // Before its scans move, so that one which is being read as it moves still finds its vectors.
    await dropRecipe(db, version, new Date(now().getTime() - KEPT_MS));
    if (now().getTime() - usedAt.getTime() > ABANDONED_MS) await reembedScans(run, version);
  }
  if (await fillCells(db, run.signal)) await tidySearch(db, run.signal);
}

/** Runs until the signal aborts. These are not queue jobs, since a queue would hand them to a worker of any release. */
export function upkeepVectors(run: Reembedding): void {
  const { services, vision, signal } = run;
  async function repeat(pauseMs: number, work: () => Promise<void>): Promise<void> {
    while (!signal.aborted) {
      await work().catch((error) => {
        if (!signal.aborted) services.log.warn(`The upkeep of vectors failed: ${messageOf(error)}`);
      });
      await sleep(pauseMs, undefined, { signal, ref: false }).catch(() => {});
    }
  }
  void repeat(MINUTE_MS, () => markInUse(services.db, vision.recipe, services.now()));
  void repeat(5 * MINUTE_MS, () => tendVectors(run));
}
