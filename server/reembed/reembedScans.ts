import { sql } from 'kysely';
import { analysePhoto } from '../scans/worker/analysePhoto.ts';
import { packProbe } from '../scans/storedProbes.ts';
import type { Reembedding } from './reembedProducts.ts';

const BATCH = 200;

/** Returns false if the scan's photo is lost. Its items stay as they are, so no detector is called. */
async function reembed(
  { services, vision, signal }: Reembedding,
  id: string,
  from: string,
): Promise<boolean> {
  const { db, blobs } = services;
  const scan = await db
    .selectFrom('scan')
    .select(['items', 'photoKey', 'photoWidth as width', 'photoHeight as height'])
    .where('id', '=', id)
    .where('recipeVersion', '=', from)
    .executeTakeFirst();
  if (!scan) return true;
  const { items, photoKey, ...size } = scan;
  const jpeg = await blobs.get(photoKey);
  if (!jpeg) return false;
  const { version, probes } = await analysePhoto(
    { jpeg, ...size },
    { vision, signal, detector: async () => items },
  );
  await db
    .updateTable('scan')
    .set({ recipeVersion: version, probes: JSON.stringify(probes.map((ofItem) => ofItem.map(packProbe))) })
    .where('id', '=', id)
    .execute();
  return true;
}

/** Moves the scans of the version `from` to this release's, one at a time, so that new scans keep most of the cores. */
export async function reembedScans(run: Reembedding, from: string): Promise<void> {
  const { db, log } = run.services;
  const lost: string[] = [];
  for (;;) {
    const batch = await db
      .selectFrom('scan')
      .select('id')
      .where('recipeVersion', '=', from)
      .where(sql<boolean>`id <> all(${lost}::uuid[])`)
      .orderBy(sql`random()`)
      .limit(BATCH)
      .execute();
    if (batch.length === 0) break;
    for (const { id } of batch) {
      run.signal.throwIfAborted();
      if (!(await reembed(run, id, from))) lost.push(id);
    }
  }
  if (lost.length > 0)
    log.warn(`${lost.length} scans have lost their photos, so they keep the vectors of ${from}.`);
}
