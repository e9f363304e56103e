import type { ServerResponse } from 'node:http';
import { createGuardedFetch, type GuardedFetch } from '../../outbound/guardedFetch.ts';
import { loopbackServer } from '../../testing/loopbackServer.ts';

export type Answer = (response: ServerResponse) => void;

export const page =
  (head: string, body = ''): Answer =>
  (response) =>
    response
      .writeHead(200, { 'content-type': 'text/html; charset=utf-8' })
      .end(`<!doctype html><html><head>${head}</head><body>${body}</body></html>`);

export const ogImage = (address: string): string => `<meta property="og:image" content="${address}">`;

export const jsonLd = (thing: object): string =>
  `<script type="application/ld+json">${JSON.stringify(thing)}</script>`;

export const file =
  (bytes: Buffer | string, type = 'image/jpeg', status = 200): Answer =>
  (response) =>
    response.writeHead(status, { 'content-type': type }).end(bytes);

export interface FakeWeb {
  fetch: GuardedFetch;
  /** What each `https://` address answers. The others answer 404. A string is a redirect to that address. */
  serve(answers: Record<string, Answer | string>): void;
  /** The addresses asked for since `serve`. */
  requests(): string[];
  close(): Promise<void>;
}

/**
 * One loopback server that plays every site: `https://host/path` is fetched as `/host/path` on it, through the
 * real guard. The resolver knows no name, so nothing can reach a real site.
 */
export async function fakeWeb(): Promise<FakeWeb> {
  let answers: Record<string, Answer | string> = {};
  const server = await loopbackServer(({ url }, response) => {
    const answer = answers[`https:/${url}`] ?? file('Not found', 'text/plain', 404);
    if (typeof answer === 'string') response.writeHead(302, { location: toLoopback(answer) }).end();
    else answer(response);
  });
  const toLoopback = (address: string | URL): string => String(address).replace(/^https:\//, server.url);
  const fromLoopback = (url: URL): URL =>
    url.host === server.host ? new URL(url.href.replace(server.url, 'https:/')) : url;
  const guarded = createGuardedFetch([server.host], async (name) => {
    throw new Error(`A test tried to look up ${name}`);
  });

  return {
    async fetch(address, limits) {
      const follow = (target: URL): boolean => limits.follow?.(fromLoopback(target)) ?? true;
      const reply = await guarded(toLoopback(address), { ...limits, follow });
      return { ...reply, url: fromLoopback(reply.url) };
    },
    serve(given) {
      answers = given;
      server.requests.length = 0;
    },
    requests: () => server.requests.map((path) => `https:/${path}`),
    close: server.close,
  };
}
