import { sql } from 'kysely';
import type { Job } from 'pg-boss';
import type { ErrorCode } from '../../../core/api/errors.ts';
import { messageOf, Refusal } from '../../errors.ts';
import { unavailable } from '../../http/asRefusal.ts';
import type { Services } from '../../services.ts';
import type { Vision } from '../../vision/types.ts';
import type { ScanKey } from '../scanState.ts';
import { packProbe } from '../storedProbes.ts';
import { changeItems, type ItemChange } from './changeItems.ts';
import { doneScan, replaceListing } from './storedListing.ts';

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
  let scan = await doneScan(db, key);
  const jpeg = await blobs.get(scan.photoKey);
  if (!jpeg) throw new Refusal('not_found', "This scan's photo is no longer stored.");
  const view = vision.open({ jpeg, width: scan.photoWidth, height: scan.photoHeight }, signal);
  const { version } = vision.recipe;

  // Of two changes at once, the later is made again on top of the first. The view keeps its passes.
  for (; ; scan = await doneScan(db, key)) {
    const { items: before, probes: stored, recipeVersion } = scan;
    const { itemId, ...listing } = await changeItems(view, scan, change);
    const probes = await Promise.all(
      listing.items.map(
        async (item) =>
          (recipeVersion === version && stored[before.indexOf(item)]) ||
          (await view.probes(item)).map(packProbe),
      ),
    );
    signal.throwIfAborted();
    if (await replaceListing(db, scan, { ...listing, probes, recipeVersion: version })) return itemId;
  }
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
