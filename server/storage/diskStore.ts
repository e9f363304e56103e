import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, readdir, readFile, rename, rm, statfs, writeFile } from 'node:fs/promises';
import { dirname, join, resolve, sep } from 'node:path';
import type { BlobStore } from './types.ts';

/** With less than this the next few uploads would fail. */
const LEAST_FREE_BYTES = 10e6;

const draftsIn = (root: string): string => join(root, 'drafts');

export async function makeStoreFolder(root: string): Promise<void> {
  await mkdir(draftsIn(root), { recursive: true, mode: 0o700 });
}

/** A folder that vanishes is not made anew, since it may be a volume that will come back with its photos. */
export function diskStore(root: string): BlobStore {
  const drafts = draftsIn(root);

  /** A file is known to be absent only while the store itself is there. */
  async function requireAbsent(error: NodeJS.ErrnoException): Promise<void> {
    if (error.code !== 'ENOENT') throw error;
    await access(drafts);
  }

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
      try {
        await writeFile(draft, bytes, { flush: true });
        await mkdir(dirname(path), { recursive: true, mode: 0o700 });
        await rename(draft, path);
      } catch (error) {
        await rm(draft, { force: true });
        throw error;
      }
    },
    get: async (key) => readFile(pathOf(key)).catch((error) => requireAbsent(error).then(() => null)),
    has: async (key) =>
      access(pathOf(key)).then(
        () => true,
        (error) => requireAbsent(error).then(() => false),
      ),
    async check() {
      await access(drafts, constants.W_OK);
      const { bavail, bsize } = await statfs(drafts);
      if (bavail * bsize < LEAST_FREE_BYTES) throw new Error(`The disk of ${root} is full`);
    },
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
