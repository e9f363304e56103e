import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { DAY_MS } from '../../core/limits.ts';
import { embedDue } from '../catalogue/embedding/embedDue.ts';
import {
  adoptRecipe,
  countOf,
  dueRows,
  hasAny,
  IS_CLAIMED,
  IS_OUTSIDE,
  queueCatalogue,
  retryLost,
} from '../catalogue/embedding/vectorsDue.ts';
import { tidySearch } from '../catalogue/search/tidySearch.ts';
import type { Db } from '../db/tables.ts';
import { repeat } from '../repeat.ts';
import type { Services } from '../services.ts';
import type { Recipe, Vision } from '../vision/types.ts';
import { reembedScans } from './reembedScans.ts';

export interface Reembedding {
  services: Pick<Services, 'db' | 'blobs' | 'log' | 'now'>;
  vision: Vision;
  signal: AbortSignal;
  onProgress: (message: string) => void;
}

const SECOND_MS = 1000;
const MARK_MS = 5 * SECOND_MS;
/** A recipe that has not been marked for this long has no worker left. */
const ABANDONED_MS = 3 * MARK_MS;
/** Its vectors took hours to make, so they outlast a worker that is down for a while, or a change of mind. */
const KEPT_MS = DAY_MS;
const PROGRESS_MS = 30 * SECOND_MS;
/** More lost pictures than this share means the wrong store, and moving scans would leave them with few matches. */
const MOST_LOST = 0.1;

const otherRecipes = (db: Db, { version }: Recipe): Promise<{ version: string; usedAt: Date }[]> =>
  db.selectFrom('recipe').select(['version', 'usedAt']).where('version', '!=', version).execute();

const awaited = (db: Db, version: string): ReturnType<typeof dueRows> =>
  dueRows(db, version).where(sql<boolean>`awaited`);

/** While a recipe is marked, other releases leave its scans and its vectors alone. */
export async function markInUse(db: Db, { version }: Recipe, now: Date): Promise<void> {
  await db.updateTable('recipe').set({ usedAt: now }).where('version', '=', version).execute();
}

/** Makes every vector that is due and that no other process has in hand. */
async function embedCatalogue(run: Reembedding): Promise<void> {
  const { db, log } = run.services;
  const { recipe } = run.vision;
  // The outside search embeds its own few products, and each would set off a tidying here.
  if (!(await hasAny(dueRows(db, recipe.version).where(({ not }) => not(IS_OUTSIDE))))) return;
  async function report(): Promise<void> {
    const left = (await otherRecipes(db, recipe)).length > 0 ? await countOf(awaited(db, recipe.version)) : 0;
    if (left > 0) run.onProgress(`Updating the catalogue for this release's models: ${left} products to go`);
  }
  await report();
  const reporting = setInterval(() => report().catch((error) => log.debug(error)), PROGRESS_MS);
  const made = await embedDue(run).finally(() => clearInterval(reporting));
  // An import tidies up when it ends, and until then the queue may run dry every second.
  const imports = db.selectFrom('shop').select('id').where('importing', '=', true);
  if (made > 0 && (await imports.execute()).length === 0) await tidySearch(db);
}

/** For a one-off command after an upgrade: with no worker at it, nothing else would bring the catalogue up to date. */
export async function embedIfNobodyDoes(run: Reembedding): Promise<void> {
  const { db, now } = run.services;
  const { recipe } = run.vision;
  if ((await otherRecipes(db, recipe)).length === 0) return;
  await adoptRecipe(db, recipe, now());
  if (!(await hasAny(dueRows(db, recipe.version).where(IS_CLAIMED)))) await embedCatalogue(run);
}

/** Returns once no running release has more of the catalogue ready than this one, and so would answer scans better. */
export async function untilBestPlaced({ services, vision, signal }: Reembedding): Promise<void> {
  const { db, now } = services;
  for (; ; await sleep(SECOND_MS, undefined, { signal })) {
    const others = await otherRecipes(db, vision.recipe);
    const running = others.filter(({ usedAt }) => now().getTime() - usedAt.getTime() < ABANDONED_MS);
    const [own, ...theirs] = await Promise.all(
      [vision.recipe, ...running].map(({ version }) => countOf(awaited(db, version))),
    );
    if (own! <= Math.min(...theirs)) return;
  }
}

async function requirePictures(db: Db, version: string): Promise<void> {
  const onOffer = db.selectFrom('product').select('id').where('available', '=', true);
  const lost = await countOf(
    db
      .selectFrom('vectorDue')
      .where('version', '=', version)
      .where('lost', '=', true)
      .where('productId', 'in', onOffer),
  );
  if (lost === 0) return;
  const { total } = await onOffer
    .clearSelect()
    .select(sql<number>`count(*)`.as('total'))
    .executeTakeFirstOrThrow();
  if (lost > MOST_LOST * total) {
    throw new Error(
      `The pictures of ${lost} of ${total} products are not in the store. Check OUTFIT_HOME and S3_BUCKET, or fetch them again with: outfit shops refresh`,
    );
  }
}

/** One round: takes over the scans of releases that have stopped, and deletes the vectors that no scan reads. */
export async function tendVectors(run: Reembedding): Promise<void> {
  const { db, now } = run.services;
  const { recipe } = run.vision;
  const others = await otherRecipes(db, recipe);
  // An import by another release may have begun before this recipe was known.
  if (others.length > 0) await queueCatalogue(db, recipe.version);
  // Until then, their own vectors give scans the better results.
  if (await hasAny(awaited(db, recipe.version))) return;
  await requirePictures(db, recipe.version);
  for (const { version, usedAt } of others) {
    const unusedMs = now().getTime() - usedAt.getTime();
    if (unusedMs < ABANDONED_MS) continue;
    // Deleted a round after its scans move, so that one which is being read as it moves still finds its vectors.
    const held = db.selectFrom('scan').select('id').where('recipeVersion', '=', version).limit(1);
    if (await held.executeTakeFirst()) await reembedScans(run, version, { keepsLost: unusedMs < KEPT_MS });
    else if (unusedMs >= KEPT_MS) await db.deleteFrom('recipe').where('version', '=', version).execute();
  }
}

/**
 * Starts a worker's share of the embedding and upkeep. These are not queue jobs, since a queue would hand them to a
 * worker of any release. Returns the function that waits for the work in hand once the signal has aborted.
 */
export async function upkeepVectors(run: Reembedding): Promise<() => Promise<unknown>> {
  const { services, vision, signal } = run;
  const { db, log, now } = services;
  await adoptRecipe(db, vision.recipe, now());
  const every = (pauseMs: number, work: () => Promise<void>): Promise<void> =>
    repeat({ name: 'The upkeep of vectors', pauseMs, log, signal }, work);
  const chores = Promise.all([
    every(MARK_MS, () => markInUse(db, vision.recipe, now())),
    every(SECOND_MS, () => embedCatalogue(run)),
    every(60 * SECOND_MS, () => tendVectors(run)),
    every(3600 * SECOND_MS, () => retryLost(db)),
  ]);
  return () => chores;
}
