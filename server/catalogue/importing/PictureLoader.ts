import { readFile, realpath, stat } from 'node:fs/promises';
import { dirname, sep } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { sql } from 'kysely';
import { Refusal } from '../../errors.ts';
import { FetchFailure } from '../../outbound/FetchFailure.ts';
import type { Services } from '../../services.ts';
import { normalisePhoto } from '../../vision/normalisePhoto.ts';
import type { Photo } from '../../vision/types.ts';
import type { FeedAccess } from '../feed/FeedSource.ts';
import { politeFetch } from '../feed/politeFetch.ts';
import { Skip } from '../offers/Skip.ts';
import { productPictureBlob } from '../productPicture.ts';
import { fingerprint } from './productRow.ts';

const PICTURE_LONG_EDGE = 640;
/** The reason of a failure that may pass. */
export const UNREACHABLE = 'the picture could not be fetched this time';
const UNUSABLE = 'the picture is missing or unusable';
const MAX_BYTES = 20e6;
const TIMEOUT_MS = 30_000;
/** After so many failures in a row, a host is left alone for the rest of the import. */
const HOST_PATIENCE = 30;

const isFile = (address: string): boolean => address.startsWith('file:');

/** What shows without fetching it that a picture has changed: its address, or that its file was rewritten. */
export async function pictureVersion(address: string): Promise<string> {
  const file = isFile(address) ? await stat(new URL(address)).catch(() => null) : null;
  return fingerprint(file ? `${address} ${file.size} ${file.mtimeMs}` : address);
}

export async function storePicture(
  { db, blobs, now }: Pick<Services, 'db' | 'blobs' | 'now'>,
  photo: Photo,
): Promise<{ key: string; isNew: boolean }> {
  const key = fingerprint(photo.jpeg);
  // Noted first, so that a file is pruned even if its product is never written.
  const { isNew } = await db
    .insertInto('picture')
    .values({ key, storedAt: now() })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ storedAt: now() }))
    .returning(sql<boolean>`xmax = 0`.as('isNew'))
    .executeTakeFirstOrThrow();
  await blobs.put(productPictureBlob(key), photo.jpeg);
  return { key, isNew };
}

/** Gets the pictures of one import, as the small copies that are stored. */
export class PictureLoader {
  readonly #source: string;
  readonly #access: FeedAccess;
  readonly #failuresInARow = new Map<string, number>();

  constructor(source: string, access: FeedAccess) {
    this.#source = source;
    this.#access = access;
  }

  async load(address: string): Promise<Photo | Skip> {
    const bytes = isFile(address)
      ? await this.#read(fileURLToPath(address))
      : await this.#download(new URL(address));
    if (bytes instanceof Skip) return bytes;
    try {
      return await normalisePhoto(bytes, { longEdge: PICTURE_LONG_EDGE });
    } catch (error) {
      if (error instanceof Refusal) return new Skip(UNUSABLE, error.message);
      throw error;
    }
  }

  async #read(path: string): Promise<Buffer | Skip> {
    try {
      const [folder, target] = await Promise.all([realpath(dirname(this.#source)), realpath(path)]);
      const file = await stat(target);
      if (!target.startsWith(folder + sep)) return new Skip(UNUSABLE, "it links out of the feed's folder");
      if (!file.isFile() || file.size > MAX_BYTES)
        return new Skip(UNUSABLE, `not a file under ${MAX_BYTES / 1e6} MB`);
      return await readFile(target);
    } catch (error) {
      return new Skip(
        UNUSABLE,
        `${(error as NodeJS.ErrnoException).code} ${path.slice(dirname(this.#source).length + 1)}`,
      );
    }
  }

  async #download(url: URL): Promise<Buffer | Skip> {
    if ((this.#failuresInARow.get(url.host) ?? 0) >= HOST_PATIENCE) {
      return new Skip(UNREACHABLE, `${url.host} keeps failing`);
    }
    const result = await this.#request(url);
    const failed = result instanceof Skip && result.reason === UNREACHABLE;
    this.#failuresInARow.set(url.host, failed ? (this.#failuresInARow.get(url.host) ?? 0) + 1 : 0);
    return result;
  }

  async #request(url: URL): Promise<Buffer | Skip> {
    const { fetch, signal } = this.#access;
    try {
      const { status, body } = await politeFetch(
        fetch,
        url,
        { maxBytes: MAX_BYTES, timeoutMs: TIMEOUT_MS, signal },
        1,
      );
      if (status === 200) return await buffer(body);
      body.destroy();
      return new Skip(
        status === 408 || status >= 429 ? UNREACHABLE : UNUSABLE,
        `${url.host} answered ${status}`,
      );
    } catch (error) {
      if (!(error instanceof FetchFailure)) throw error;
      return new Skip(['timeout', 'network'].includes(error.fault) ? UNREACHABLE : UNUSABLE, error.message);
    }
  }
}
