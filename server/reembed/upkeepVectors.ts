import { repeat } from '../repeat.ts';
import { dropRecipe, markInUse, otherRecipes } from './recipes.ts';
import { reembedProducts, type Reembedding } from './reembedProducts.ts';
import { reembedScans } from './reembedScans.ts';

const MINUTE_MS = 60_000;
/** A recipe that has not been marked for this long has no worker left. */
const ABANDONED_MS = 5 * MINUTE_MS;
/** Its vectors took hours to make, so they outlast a worker that is down for a while, or a change of mind. */
const KEPT_MS = 24 * 60 * MINUTE_MS;

/** One round: takes over from releases that have stopped, and deletes what no server reads any more. */
export async function tendVectors(run: Reembedding): Promise<void> {
  const { db, now } = run.services;
  await reembedProducts(run);
  for (const { version, usedAt } of await otherRecipes(db, run.vision.recipe)) {
    // Before its scans move, so that one which is being read as it moves still finds its vectors.
    await dropRecipe(db, version, new Date(now().getTime() - KEPT_MS));
    if (now().getTime() - usedAt.getTime() > ABANDONED_MS) await reembedScans(run, version);
  }
}

/** Runs until the signal aborts. These are not queue jobs, since a queue would hand them to a worker of any release. */
export function upkeepVectors(run: Reembedding): void {
  const { services, vision, signal } = run;
  const chore = { name: 'The upkeep of vectors', log: services.log, signal };
  void repeat({ ...chore, pauseMs: MINUTE_MS }, () => markInUse(services.db, vision.recipe, services.now()));
  void repeat({ ...chore, pauseMs: 5 * MINUTE_MS }, () => tendVectors(run));
}
