import { randomUUID } from 'node:crypto';
import { access, mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join, resolve, sep } from 'node:path';
import type { BlobStore } from './types.ts';

export async function diskStore(root: string): Promise<BlobStore> {
  const drafts = join(root, 'drafts');
  await mkdir(drafts, { recursive: true, mode: 0o700 });

  /** A process that is killed while it writes leaves a draft, which must go when its photo does. */
  async function removeDrafts(keyPrefix: string): Promise<void> {
    for (const name of await readdir(drafts)) {
      if (name.startsWith(encodeURIComponent(keyPrefix))) await rm(join(drafts, name), { force: true });
    }
  }

  function pathOf(key: string): string {
    const path = resolve(root, key);
    if (!path.startsWith(resolve(root) + sep)) throw new RangeError(`The key ${key} leaves the store`);
    return path;
  }

  return {
    async put(key, bytes) {
      const path = pathOf(key);
      const draft = join(drafts, `${encodeURIComponent(key)}.${randomUUID()}`);
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      await writeFile(draft, bytes, { flush: true });
      await rename(draft, path);
    },
    async get(key) {
      try {
        return await readFile(pathOf(key));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },
    has: (key) =>
      access(pathOf(key)).then(
        () => true,
        (error) => (error.code === 'ENOENT' ? false : Promise.reject(error)),
      ),
    async remove(key) {
      await removeDrafts(key);
      await rm(pathOf(key), { force: true });
    },
    async removeFolder(folder) {
      await removeDrafts(`${folder}/`);
      await rm(pathOf(folder), { recursive: true, force: true });
    },
  };
}
