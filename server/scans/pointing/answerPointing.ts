import { sql } from 'kysely';
import type { Job } from 'pg-boss';
import type { ErrorCode } from '../../../core/api/errors.ts';
import { openCatalogue } from '../../catalogue/search/Search.ts';
import { messageOf, Refusal } from '../../errors.ts';
import { unavailable } from '../../http/asRefusal.ts';
import type { Services } from '../../services.ts';
import type { Vision } from '../../vision/types.ts';
import type { ScanKey } from '../scanState.ts';
import { packQueryVector } from '../storedQueryVectors.ts';
import { changeItems, type ItemChange } from './changeItems.ts';
import { doneScan, changeStoredItems } from './storedItems.ts';

export interface PointingJob {
  key: ScanKey;
  change: ItemChange;
  /** When its request stops waiting, in milliseconds since 1970. */
  deadline: number;
}

export type PointingAnswer = { itemId: string } | { code: ErrorCode; message: string };

type Needs = Pick<Services, 'db' | 'blobs' | 'log' | 'now'>;

async function applyChange(
  { db, blobs }: Needs,
  vision: Vision,
  { key, change }: PointingJob,
  signal: AbortSignal,
): Promise<string> {
  const { photoKey, photoWidth: width, photoHeight: height, recipeVersion } = await doneScan(db, key);
  const [jpeg, catalogue] = await Promise.all([blobs.get(photoKey), openCatalogue(db, recipeVersion)]);
  if (!jpeg) throw new Refusal('not_found', "This scan's photo is no longer stored.");
  // It keeps its passes, should the change have to be made again.
  const view = vision.open({ jpeg, width, height }, signal);
  const { version } = vision.recipe;

  return changeStoredItems(db, key, async (scan) => {
    const changed = await changeItems(view, scan, change);
    // During an upgrade the other items keep their vectors, since the new recipe may not have its products yet.
    const scanVersion = catalogue ? scan.recipeVersion : version;
    const queryVectors = changed.items.map(async (item) => {
      const stored = scanVersion === scan.recipeVersion && scan.probes[scan.items.indexOf(item)];
      if (stored) return stored;
      const made = (await view.queryVectors(item)).map(packQueryVector);
      return version === scanVersion ? made : made.map((queryVector) => ({ ...queryVector, version }));
    });
    const after = { ...changed, probes: await Promise.all(queryVectors), recipeVersion: scanVersion };
    signal.throwIfAborted();
    return after;
  }).then(({ itemId }) => itemId);
}

/** Makes the change, and tells the server that waits for it how it went. */
export async function answerPointing(
  services: Needs,
  vision: Vision,
  { id, data, signal }: Job<PointingJob>,
): Promise<void> {
  const timeLeft = data.deadline - services.now().getTime();
  if (timeLeft <= 0) return;
  const finished = new AbortController();
  const unwanted = AbortSignal.any([signal, finished.signal, AbortSignal.timeout(timeLeft)]);
  const answer = await applyChange(services, vision, data, unwanted).then(
    (itemId): PointingAnswer => ({ itemId }),
    (error): PointingAnswer => {
      if (!(error instanceof Refusal)) services.log.warn(`Changing an item failed: ${messageOf(error)}`);
      const { code, message } = error instanceof Refusal ? error : unavailable();
      return { code, message };
    },
  );
  finished.abort();
  await sql`select pg_notify('pointing_answered', ${`${id} ${JSON.stringify(answer)}`})`.execute(services.db);
}
