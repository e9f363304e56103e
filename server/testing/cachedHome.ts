import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { FolderInUse, lockFolder } from '../db/lockFolder.ts';
import { STEPS } from '../db/migrate.ts';

const ROOT = resolve(import.meta.dirname, '../..');

async function whenUnlocked(folder: string): Promise<() => void> {
  for (; ; await sleep(200)) {
    try {
      return lockFolder(folder);
    } catch (error) {
      if (!(error instanceof FolderInUse)) throw error;
    }
  }
}

/**
 * A folder that `fill` makes once for all test processes, since starting a database or importing shops is slow.
 * It is made anew when `key`, the schema or a dependency changes. Copy from it, and never write to it.
 */
export async function cachedHome(key: unknown, fill: (folder: string) => Promise<void>): Promise<string> {
  const hash = createHash('sha256')
    .update(JSON.stringify([key, STEPS]))
    .update(await readFile(join(ROOT, 'package-lock.json')));
  const entry = join(ROOT, 'node_modules/.cache/outfit', hash.digest('hex').slice(0, 16));
  const [folder, complete] = [join(entry, 'made'), join(entry, 'complete')];

  const unlock = await whenUnlocked(entry);
  try {
    if (!existsSync(complete)) {
      await rm(folder, { recursive: true, force: true });
      await fill(folder);
      await writeFile(complete, '');
    }
  } finally {
    unlock();
  }
  return folder;
}
