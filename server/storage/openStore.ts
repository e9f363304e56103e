import { join } from 'node:path';
import { messageOf } from '../errors.ts';
import type { Settings } from '../settings.ts';
import { diskStore, makeStoreFolder } from './diskStore.ts';
import { StoreFailure, type BlobStore } from './types.ts';

const reported =
  <Args extends unknown[], T>(call: (...args: Args) => Promise<T>) =>
  (...args: Args): Promise<T> =>
    call(...args).catch((cause) => {
      throw new StoreFailure(`The photo store failed: ${messageOf(cause)}`, { cause });
    });

/** The bucket if one is set, or else a folder, which is made unless `create` is false. */
export async function openStore(
  { S3_BUCKET, S3_ENDPOINT, OUTFIT_HOME }: Settings,
  { create = true } = {},
): Promise<BlobStore> {
  const folder = join(OUTFIT_HOME, 'photos');
  if (create && !S3_BUCKET) await makeStoreFolder(folder);
  const store = S3_BUCKET
    ? (await import('./s3Store.ts')).s3Store(S3_BUCKET, S3_ENDPOINT)
    : diskStore(folder);
  return {
    put: reported(store.put),
    get: reported(store.get),
    has: reported(store.has),
    remove: reported(store.remove),
    removeFolder: reported(store.removeFolder),
    check: reported(store.check),
  };
}
