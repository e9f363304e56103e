import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { delimitedRows } from './delimitedRows.ts';
import { FeedError, feedTooLarge } from './FeedError.ts';
import { columnsWith, type FeedRow, type Reading } from './FeedRow.ts';
import { sourceUrl, type FeedAccess, type FeedSource, type OpenFeed } from './FeedSource.ts';
import { feedText, peek } from './feedText.ts';
import { jsonLinesRows, jsonRows } from './jsonRows.ts';
import { FEED_MAX_BYTES, FEED_TIMEOUT_MS } from './limits.ts';
import { openStorefront } from './openStorefront.ts';
import { politeFetch, requestedWait } from './politeFetch.ts';
import { xmlRows } from './xmlRows.ts';

const HEAD_CHARACTERS = 32_000;
/** A host that builds its feed on request answers 202 until it is ready. */
const BUILDING = { status: 202, patienceMs: 10 * 60_000, leastWaitMs: 1000, mostWaitMs: 30_000 };

async function openFile(path: string, signal: AbortSignal): Promise<Readable> {
  const file = await stat(path).catch(() => null);
  if (!file) throw new FeedError(`There is no file ${path}.`);
  if (file.isDirectory()) throw new FeedError(`${path} is a folder. Name the feed's file.`);
  if (file.size > FEED_MAX_BYTES) throw feedTooLarge();
  return createReadStream(path, { signal });
}

async function download(
  address: URL,
  { headers }: FeedSource,
  { fetch, signal, onProgress }: FeedAccess,
): Promise<{ url: URL; body: Readable }> {
  const limits = { maxBytes: FEED_MAX_BYTES, timeoutMs: FEED_TIMEOUT_MS, signal, credentials: headers };
  const ask = () => politeFetch(fetch, address, limits, 2);
  let reply = await ask();
  for (let waited = 0; reply.status === BUILDING.status; reply = await ask()) {
    reply.body.destroy();
    const wait = Math.max(
      requestedWait(reply) ?? Math.min(waited, BUILDING.mostWaitMs),
      BUILDING.leastWaitMs,
    );
    if (waited === 0) onProgress?.(`Waiting for ${reply.url.host} to build the feed`);
    waited += wait;
    if (waited > BUILDING.patienceMs)
      throw new FeedError(`${reply.url.host} is still building the feed. Try again later.`);
    await sleep(wait, undefined, { signal });
  }
  if (reply.status === 200) return reply;
  reply.body.destroy();
  const advice = reply.status === 401 ? ' Check its token, which is given with --header.' : '';
  throw new FeedError(`${reply.url.host} answered ${reply.status} instead of sending the feed.${advice}`);
}

/** Tells the format from the content, since feed addresses seldom have a telling name or type. */
async function* rowsOf(bytes: Readable, reading: Reading): AsyncGenerator<FeedRow> {
  try {
    const { head: chunks, whole: text } = await peek(feedText(bytes), HEAD_CHARACTERS);
    const head = chunks.join('');
    const start = head.trimStart();
    if (start === '') throw new FeedError('The feed is empty.');
    if (start.startsWith('<')) yield* xmlRows(text, reading);
    else if (/^\[\s*[{\]]/.test(start)) yield* jsonRows(text, '$.*', reading);
    else if (!start.startsWith('{')) yield* delimitedRows(text, head, reading);
    else if (/"products"\s*:\s*\[/.test(start)) yield* jsonRows(text, '$.products.*', reading);
    else yield* jsonLinesRows(text, reading);
  } finally {
    bytes.destroy();
  }
}

/** Streams a feed's rows. Reading them throws if the feed turns out to be cut off or no feed at all. */
export async function openFeed(
  feed: FeedSource,
  access: FeedAccess,
  onTableEnd?: Reading['onTableEnd'],
): Promise<OpenFeed> {
  const address = sourceUrl(feed.source);
  const currency = feed.currency ?? undefined;
  const reading = {
    columns: columnsWith(feed.columns ?? {}),
    mapped: Object.values(feed.columns ?? {}),
    currency,
    onTableEnd,
  };
  if (address.protocol === 'file:') {
    const bytes = await openFile(feed.source, access.signal);
    return { base: address, currency, rows: rowsOf(bytes, { ...reading, site: feed.site ?? undefined }) };
  }
  if (address.pathname.endsWith('/products.json')) return openStorefront(address, feed, access);
  const { url, body } = await download(address, feed, access);
  return { base: url, currency, rows: rowsOf(body, { ...reading, site: feed.site ?? url.origin }) };
}
