import { pathToFileURL } from 'node:url';
import type { GuardedFetch } from '../../outbound/guardedFetch.ts';
import { FeedError } from './FeedError.ts';
import type { FeedRow } from './FeedRow.ts';

export interface FeedSource {
  /** An absolute path or an http(s) address. */
  source: string;
  /** For prices that name none. */
  currency?: string | null;
  /** For sizes that are bare numbers, in rows with no `size_system`. */
  sizeSystem?: string | null;
  /** The shop's address, for a saved Shopify file. */
  site?: string | null;
  /** Headings by the names of MAPPABLE, for a table that has its own. */
  columns?: Record<string, string> | null;
  /** Secrets for the feed's own host. They are never shown. */
  headers?: Record<string, string> | null;
}

export interface FeedAccess {
  fetch: GuardedFetch;
  signal: AbortSignal;
  onProgress?: (message: string) => void;
}

export interface OpenFeed {
  /** What relative picture paths start from. */
  base: URL;
  currency: string | undefined;
  rows: AsyncIterable<FeedRow>;
}

export const isAddress = (source: string): boolean => /^[a-z][a-z0-9+.-]+:\/\//i.test(source);

export function sourceUrl(source: string): URL {
  if (!isAddress(source)) return pathToFileURL(source);
  const url = URL.parse(source);
  if (!url?.protocol.startsWith('http')) throw new FeedError("A feed's address must be a valid http(s) one.");
  return url;
}

/** An address is cut down to its host, since its path or query may hold a key. */
export const describeSource = (source: string): string =>
  isAddress(source) ? `${sourceUrl(source).origin}/…` : source;
