import { withoutTracking } from '../../core/linkIdentity.ts';
import { findLink } from '../../core/sharedText.ts';
import { postOf, siteOf } from '../../core/socialPost.ts';
import { Refusal } from '../errors.ts';
import type { GuardedFetch } from '../outbound/guardedFetch.ts';
import { Turns } from '../Turns.ts';
import type { Photo } from '../vision/types.ts';
import type { PageProduct } from './pageProduct.ts';
import { postAddress, postPictures } from './postPictures.ts';
import { Visit } from './Visit.ts';

/** The phone gives a scan 30 s, reading the link included. */
const LINK_MS = 10_000;
const MAX_FORWARDS = 2;
/** A picture with a shorter long edge is worth a look at the next. */
const AMPLE_EDGE = 400;

/** A visit holds its download in memory. The wait for a turn counts towards the link's time. */
export const LINK_TURNS = { atOnce: Infinity, eachUser: 3, waiting: 120 };
const turns = new Turns(LINK_TURNS);

export interface LinkedPhoto {
  /** Where the link led, without tracking parameters. */
  url: string;
  photo: Photo;
  /** What the page sells, if it is a product's. */
  product?: PageProduct;
}

/** A product's markup may name a thumbnail before the full picture. One of another shape may be the shop's logo. */
async function productPhoto(visit: Visit, pictures: URL[]): Promise<Photo | null> {
  const shape = ({ width, height }: Photo): number => Math.log(width / height);
  for (const [place, picture] of pictures.entries()) {
    const photo = await visit.photo(picture);
    if (!photo) continue;
    const next = Math.max(photo.width, photo.height) < AMPLE_EDGE && pictures[place + 1];
    const other = next && (await visit.photo(next));
    return other && other.width > photo.width && Math.abs(shape(other) - shape(photo)) < 0.05 ? other : photo;
  }
  return null;
}

async function firstPhoto(
  visit: Visit,
  url: string,
  pictures: Iterable<URL> | AsyncIterable<string | URL>,
): Promise<LinkedPhoto | null> {
  for await (const picture of pictures) {
    const photo = await visit.photo(picture);
    if (photo) return { url, photo };
  }
  return null;
}

async function read(visit: Visit, link: URL, forwardsLeft: number): Promise<LinkedPhoto | null> {
  const arrival = postOf(link.href) ? { url: link } : await visit.arrive(withoutTracking(link.href));
  if (!arrival) return null;

  const post = postOf(arrival.url.href);
  if (post) {
    const address = postAddress(post, arrival.url);
    return firstPhoto(visit, address, postPictures(visit, post, address));
  }
  // A social site's other pages (profiles, boards, stories) show an avatar, a collage or a logo.
  if (siteOf(arrival.url.href)) return null;

  const { page, photo } = arrival;
  const url = withoutTracking(arrival.url.href);
  if (page?.forwardsTo && forwardsLeft > 0) return read(visit, page.forwardsTo, forwardsLeft - 1);
  if (page?.product) {
    const shown = await productPhoto(visit, page.pictures);
    return shown && { url, photo: shown, product: page.product };
  }
  return photo ? { url, photo } : firstPhoto(visit, url, page?.pictures ?? []);
}

/**
 * The picture behind a link, or behind shared text that holds one. A private address and a name that does not
 * exist get the same refusal, which so tells nothing about the network behind the server. `userId` is whose turn it
 * takes.
 */
export async function readLink(
  fetch: GuardedFetch,
  text: string,
  signal: AbortSignal,
  userId?: string,
): Promise<LinkedPhoto> {
  const link = URL.parse(findLink(text) ?? '');
  const timeout = AbortSignal.timeout(LINK_MS);
  const ended = AbortSignal.any([signal, timeout]);
  const visit = new Visit(fetch, ended, userId);
  try {
    const found = link && (await turns.take(userId, () => read(visit, link, MAX_FORWARDS), ended));
    if (found) return found;
  } catch (error) {
    if (!timeout.aborted) throw error;
  }
  if (timeout.aborted || visit.metOutage) {
    throw new Refusal(
      'link_unavailable',
      "This link's site isn't answering. Try again in a moment, or use a photo.",
    );
  }
  throw new Refusal('unreadable_url', "Couldn't read this post, try a photo instead.");
}
