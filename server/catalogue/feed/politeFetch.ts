import { setTimeout as sleep } from 'node:timers/promises';
import type { Fetched, FetchLimits, GuardedFetch } from '../../outbound/guardedFetch.ts';

/** 430 is Shopify's own "too many requests". */
const BUSY = new Set([429, 430, 503]);
const LONGEST_WAIT_MS = 120_000;

/** Retry-After holds seconds or a date. */
export function requestedWait({ headers }: { headers: { get(name: string): string | null } }): number | null {
  const value = headers.get('retry-after') ?? '';
  const wait = /^[\d.]+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now();
  return Number.isNaN(wait) ? null : Math.max(wait, 0);
}

/** Waits and asks again while the host says that it is busy. Its last reply is returned, whatever the status. */
export async function politeFetch(
  fetch: GuardedFetch,
  url: URL,
  limits: FetchLimits,
  retries: number,
): Promise<Fetched> {
  for (let attempt = 0; ; attempt++) {
    const reply = await fetch(url, limits);
    if (!BUSY.has(reply.status) || attempt === retries) return reply;
    const wait = requestedWait(reply) ?? 1000 * 2 ** attempt;
    if (wait > LONGEST_WAIT_MS) return reply;
    reply.body.destroy();
    await sleep(wait, undefined, { signal: limits.signal });
  }
}
