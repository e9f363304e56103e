import * as z from 'zod';

/**
 * Where an item stands with the outside search. An item has none when there is nothing to say: it has enough close
 * matches, the search has ended, or this shopper is not searched for.
 */
export const moreShopsSchema = z.enum([
  /** A read with `moreShops` in its query would look it up. */
  'unasked',
  'searching',
  'unreachable',
  /** The day's searches, or this shopper's share of them, are used up. */
  'capped',
]);
export type MoreShops = z.infer<typeof moreShopsSchema>;

/** How long after a reply with a `searching` item the app reads the scan again. */
export const MORE_SHOPS_POLL_MS = 500;

/** The service's links soon expire, so its products' links are this path on our server, which redirects to a fresh one. */
export const SHOP_PATH = '/shop';
export const shopPath = (productId: string): string => `${SHOP_PATH}?product=${productId}`;
export const isShopRedirect = (url: string): boolean => url.includes(shopPath(''));
