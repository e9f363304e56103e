import { statfs } from 'node:fs/promises';
import { Refusal } from '../errors.ts';
import type { Settings } from '../settings.ts';

/** Four segments of the embedded database's log, which cannot go on once a write to it has failed. */
const LEAST_FREE_BYTES = 64 * 2 ** 20;

/** For work that can wait, so that it leaves the last of the disk to shoppers' photos and to the database. */
export async function requireRoom({ OUTFIT_HOME, S3_BUCKET, DATABASE_URL }: Settings): Promise<void> {
  if (S3_BUCKET && DATABASE_URL) return;
  const { bavail, bsize } = await statfs(OUTFIT_HOME);
  if (bavail * bsize >= LEAST_FREE_BYTES) return;
  throw new Refusal(
    'unavailable',
    `The disk of ${OUTFIT_HOME} is nearly full, with ${Math.floor((bavail * bsize) / 1e6)} MB free. Free some space and try again: what is done so far is kept.`,
  );
}
