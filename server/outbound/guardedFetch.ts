import { Readable } from 'node:stream';
import type { Dispatcher, Headers, Response } from 'undici';
import { FetchFailure } from './FetchFailure.ts';
import type { Resolver } from './publicAgent.ts';

export interface FetchLimits {
  /** Counted after any Content-Encoding is undone. */
  maxBytes: number;
  /** For all hops and the whole body. */
  timeoutMs: number;
  signal?: AbortSignal;
  headers?: Record<string, string>;
  /** Headers for the first address's origin alone: a redirect to any other goes without them. */
  credentials?: Record<string, string> | null;
  /** Return false to stop before a redirect's target. The reply is then the redirect, with that target as `url`. */
  follow?: (target: URL) => boolean;
}

export interface Fetched {
  url: URL;
  status: number;
  headers: Headers;
  /** Read it or destroy it. It fails with a FetchFailure past a limit. */
  body: Readable;
}

/** A GET to an address that came from outside. Any status is a reply; everything else is a FetchFailure. */
export type GuardedFetch = (url: string | URL, limits: FetchLimits) => Promise<Fetched>;

const USER_AGENT = 'Mozilla/5.0 (compatible; OutfitFinder/1.0)';
const MAX_HOPS = 5;
const REDIRECTS = [301, 302, 303, 307, 308];

function webAddress(address: string | URL, base?: URL): URL {
  const url = URL.parse(address.toString(), base?.href);
  if (!url || !['http:', 'https:'].includes(url.protocol) || url.username || url.password) {
    throw new FetchFailure('bad_address', 'Only http and https addresses without a user name can be read');
  }
  return url;
}

function explain(error: unknown, url: URL, limits: FetchLimits): unknown {
  if (limits.signal?.aborted) return limits.signal.reason;
  const { name, cause } = error as Error;
  const failure = [error, cause].find((candidate) => candidate instanceof FetchFailure);
  if (failure) return failure;
  if (name === 'TimeoutError') {
    return new FetchFailure('timeout', `${url.host} took over ${limits.timeoutMs / 1000} s`);
  }
  const code = (cause as NodeJS.ErrnoException | undefined)?.code ?? 'no reply';
  return new FetchFailure('network', `The connection to ${url.host} failed (${code})`, code);
}

async function* cappedBody(response: Response, url: URL, limits: FetchLimits): AsyncGenerator<Uint8Array> {
  const tooLarge = new FetchFailure('too_large', `${url.host} sent over ${limits.maxBytes} bytes`);
  let bytes = 0;
  try {
    if (Number(response.headers.get('content-length')) > limits.maxBytes) throw tooLarge;
    for await (const chunk of response.body ?? []) {
      bytes += chunk.length;
      if (bytes > limits.maxBytes) throw tooLarge;
      yield chunk;
    }
  } catch (error) {
    throw explain(error, url, limits);
  }
}

export function createGuardedFetch(allowed: readonly string[], resolve?: Resolver): GuardedFetch {
  let dispatcher: Dispatcher | undefined;

  return async (address, limits) => {
    // Loaded on first use, since that takes a tenth of a second and most commands fetch nothing.
    const [{ fetch }, { publicAgent, systemResolver }] = await Promise.all([
      import('undici'),
      import('./publicAgent.ts'),
    ]);
    dispatcher ??= publicAgent(allowed, resolve ?? systemResolver);
    const finished = new AbortController();
    const timer = setTimeout(
      () => finished.abort(new DOMException('Timed out', 'TimeoutError')),
      limits.timeoutMs,
    );
    const finish = (): void => {
      clearTimeout(timer);
      finished.abort();
    };
    const signal = limits.signal ? AbortSignal.any([finished.signal, limits.signal]) : finished.signal;

    try {
      let url = webAddress(address);
      const { origin } = url;
      for (let hops = 0; hops <= MAX_HOPS; hops++) {
        const headers = {
          'user-agent': USER_AGENT,
          ...limits.headers,
          ...(url.origin === origin && limits.credentials),
        };
        const response = await fetch(url, { dispatcher, signal, headers, redirect: 'manual' }).catch(
          (error) => {
            throw explain(error, url, limits);
          },
        );
        const location = REDIRECTS.includes(response.status) ? response.headers.get('location') : null;
        if (location !== null) url = webAddress(location, url);
        if (location === null || limits.follow?.(url) === false) {
          const body = Readable.from(cappedBody(response, url, limits), { objectMode: false });
          timer.unref();
          return {
            url,
            status: response.status,
            headers: response.headers,
            body: body.once('close', finish),
          };
        }
        await response.body?.cancel();
      }
      throw new FetchFailure('too_many_hops', `${url.host} redirected more than ${MAX_HOPS} times`);
    } catch (error) {
      finish();
      throw error;
    }
  };
}
