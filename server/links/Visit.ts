import { buffer, json } from 'node:stream/consumers';
import * as z from 'zod';
import { postOf } from '../../core/socialPost.ts';
import { Refusal } from '../errors.ts';
import { FetchFailure } from '../outbound/FetchFailure.ts';
import type { Fetched, FetchLimits, GuardedFetch } from '../outbound/guardedFetch.ts';
import { normalisePhoto } from '../vision/normalisePhoto.ts';
import type { Photo } from '../vision/types.ts';
import { isLogoOrAvatar, isWallAddress } from './notThePost.ts';
import { readDocument, type HtmlDocument } from './readDocument.ts';

/** Short enough that a site that hangs leaves time for another way to its picture. */
const REQUEST_MS = 5000;
const MAX_BYTES = 10 * 1024 * 1024;
const OEMBED_BYTES = 256 * 1024;
/** Anything smaller is an icon or an avatar, and too small to show a garment. */
const LEAST_EDGE = 200;

const oembedSchema = z.object({ thumbnail_url: z.url() });

const succeeded = ({ status }: Fetched): boolean => status >= 200 && status < 300;

const isOutage = ({ status }: Fetched): boolean => status >= 500 || status === 408 || status === 429;

const mayPass = ({ fault, networkCode }: FetchFailure): boolean =>
  fault === 'timeout' || (fault === 'network' && networkCode !== 'ENOTFOUND');

/** Where a link led. A post's address ends the journey, since its site has better ways to the picture. */
export interface Arrival {
  url: URL;
  page?: HtmlDocument;
  photo?: Photo | null;
}

/** The requests made for one link. Each gives null at a dead end. */
export class Visit {
  /** A dead end was a site that is down or busy, so a later visit may succeed. */
  metOutage = false;
  readonly #fetch: GuardedFetch;
  readonly #signal: AbortSignal;
  readonly #userId: string | undefined;

  constructor(fetch: GuardedFetch, signal: AbortSignal, userId?: string) {
    this.#fetch = fetch;
    this.#signal = signal;
    this.#userId = userId;
  }

  /** Follows a link that may lead to a post, a page or a picture. */
  arrive(link: string): Promise<Arrival | null> {
    const follow = (target: URL): boolean => !postOf(target.href) && !isWallAddress(target);
    return this.#get(link, { follow }, async (reply) => {
      const { url, headers } = reply;
      if (postOf(url.href)) return { url };
      if (!succeeded(reply) || isWallAddress(url)) return null;
      const isPage = /html/i.test(headers.get('content-type') ?? '');
      return isPage ? { url, page: await readDocument(reply) } : { url, photo: await this.#decode(reply) };
    });
  }

  async pictures(address: string): Promise<URL[]> {
    const follow = (target: URL): boolean => !isWallAddress(target);
    const page = await this.#get(address, { follow }, async (reply) =>
      // A removed post may redirect to its author's profile or to the site's front page.
      succeeded(reply) && postOf(reply.url.href) ? readDocument(reply) : null,
    );
    return page?.pictures ?? [];
  }

  thumbnail(oembedEndpoint: string, postAddress: string): Promise<string | null> {
    const address = `${oembedEndpoint}?url=${encodeURIComponent(postAddress)}`;
    return this.#get(address, { maxBytes: OEMBED_BYTES }, async (reply) =>
      succeeded(reply) ? (oembedSchema.safeParse(await json(reply.body)).data?.thumbnail_url ?? null) : null,
    );
  }

  async photo(address: string | URL): Promise<Photo | null> {
    if (isLogoOrAvatar(new URL(address))) return null;
    return this.#get(address, {}, async (reply) => (succeeded(reply) ? this.#decode(reply) : null));
  }

  async #decode({ url, body }: Fetched): Promise<Photo | null> {
    if (isLogoOrAvatar(url)) return null;
    const photo = await normalisePhoto(await buffer(body), { userId: this.#userId, signal: this.#signal });
    return Math.min(photo.width, photo.height) >= LEAST_EDGE ? photo : null;
  }

  #get<T>(
    address: string | URL,
    limits: Partial<FetchLimits>,
    read: (reply: Fetched) => Promise<T | null>,
  ): Promise<T | null> {
    return this.#fetch(address, {
      maxBytes: MAX_BYTES,
      timeoutMs: REQUEST_MS,
      signal: this.#signal,
      ...limits,
    })
      .then((reply) => {
        this.metOutage ||= isOutage(reply);
        return read(reply).finally(() => reply.body.destroy());
      })
      .catch((error) => this.#deadEnd(error));
  }

  /** A dead end leaves other ways to try. Any other error is ours, the user's or the end of the time. */
  #deadEnd(error: unknown): null {
    const isBadPicture = error instanceof Refusal && error.code.startsWith('photo_');
    if (error instanceof FetchFailure) this.metOutage ||= mayPass(error);
    else if (!isBadPicture && !(error instanceof SyntaxError)) throw error;
    return null;
  }
}
