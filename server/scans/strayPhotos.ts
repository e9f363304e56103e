import pLimit from 'p-limit';
import type { Services } from '../services.ts';

const REMOVALS_AT_ONCE = 16;
const BATCH = 1000;

type Needs = Pick<Services, 'db' | 'blobs'>;

/** Each row goes after its file, so that whatever a crash or a failing store leaves is tried again. */
export async function removeStrayPhotos({ db, blobs }: Needs, keys: readonly string[]): Promise<void> {
  for (let start = 0; start < keys.length; start += BATCH) {
    const batch = keys.slice(start, start + BATCH);
    await pLimit(REMOVALS_AT_ONCE).map(batch, (key) => blobs.remove(key));
    await db.deleteFrom('strayPhoto').where('key', 'in', batch).execute();
  }
}

export async function removeDuePhotos(services: Needs & Pick<Services, 'now'>): Promise<void> {
  const due = await services.db
    .selectFrom('strayPhoto')
    .select('key')
    .where('removeAt', '<=', services.now())
    .execute();
  await removeStrayPhotos(
    services,
    due.map(({ key }) => key),
  );
}
