import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

const ROOT = resolve(import.meta.dirname, '../../../shared/data');

/** A path inside the photos and feeds that lie beside the checkout. */
export const dataPath = (...parts: string[]): string => resolve(ROOT, ...parts);

if (process.env.CI && !existsSync(ROOT))
  throw new Error(`In CI no test may be skipped, and ${ROOT} is missing`);

/** The `skip` option of a test that reads those files. */
export const needsData: string | false = existsSync(ROOT)
  ? false
  : 'the real photos in ../shared/data are absent';
