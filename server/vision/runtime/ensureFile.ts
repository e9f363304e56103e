import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { glob, mkdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';

const ABANDONED_AFTER_MS = 60 * 60 * 1000;

/** A process that was killed part-way leaves hundreds of megabytes behind. */
export async function removeAbandonedDrafts(folder: string): Promise<void> {
  for await (const name of glob('*.part', { cwd: folder })) {
    const draft = join(folder, name);
    const written = await stat(draft).catch(() => null);
    if (written && Date.now() - written.mtimeMs > ABANDONED_AFTER_MS) await rm(draft, { force: true });
  }
}

/**
 * Makes a file unless a sound one exists. It appears whole or not at all, so processes that start together need no
 * lock: each writes a draft of its own, and the drafts are equal.
 */
export async function ensureFile(
  path: string,
  write: (draft: string) => Promise<void>,
  isSound: (path: string) => boolean | Promise<boolean> = () => true,
): Promise<string> {
  if (existsSync(path) && (await isSound(path))) return path;
  await mkdir(dirname(path), { recursive: true });
  const draft = `${path}.${randomUUID()}.part`;
  try {
    await write(draft);
    await rename(draft, path);
    return path;
  } finally {
    await rm(draft, { force: true });
  }
}
