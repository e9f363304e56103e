/** JPEG files by key, such as `products/<hash>.jpg` or `users/<user>/<scan>.jpg`. */
export interface BlobStore {
  /** The file is whole and durable once this resolves. */
  put(key: string, bytes: Buffer): Promise<void>;
  get(key: string): Promise<Buffer | null>;
  has(key: string): Promise<boolean>;
  /** Removing what is absent is no error. */
  remove(key: string): Promise<void>;
  /** Removes every key under `folder/`. */
  removeFolder(folder: string): Promise<void>;
  /** Fails unless the store can be reached and has room. It writes nothing. */
  check(): Promise<void>;
}

/** The store is gone, full, locked or down. Its message is for the operator. */
export class StoreFailure extends Error {}

/** Everything stored for one user lies under this folder, so that deleting the account is one call. */
export const userFolder = (userId: string): string => `users/${userId}`;
