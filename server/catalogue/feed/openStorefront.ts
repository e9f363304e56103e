import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import robotsModule from 'robots-parser';
import * as z from 'zod';
import { isCurrency } from '../../../core/money.ts';
import { FeedError } from './FeedError.ts';
import { columnsWith, type FeedRow } from './FeedRow.ts';
import type { FeedAccess, FeedSource, OpenFeed } from './FeedSource.ts';
import { parseJson } from './jsonRows.ts';
import { politeFetch } from './politeFetch.ts';
import { recordRows } from './recordRows.ts';

// Its types declare a default export, but the module is the function itself.
const robotsParser = robotsModule as unknown as typeof robotsModule.default;

/** The name in our user agent, which a robots.txt can address. */
const ROBOT = 'OutfitFinder';
const PAGE_SIZE = 250;
/** Shopify refuses to page further. */
const MAX_PRODUCTS = 25_000;
const RETRIES = 5;
const LONGEST_CRAWL_DELAY_S = 60;

const products = z.array(z.unknown());
const pageSchema = z.union([z.object({ products }).transform((page) => page.products), products]);
const metaSchema = z.object({ currency: z.string().refine(isCurrency) });

/** Reads a Shopify shop's `/products.json`, page by page. */
export async function openStorefront(
  address: URL,
  feed: FeedSource,
  { fetch, signal }: FeedAccess,
): Promise<OpenFeed> {
  /** The body, or null if the shop has no such file. */
  async function get(url: URL): Promise<string | null> {
    const { status, body } = await politeFetch(
      fetch,
      url,
      { maxBytes: 50e6, timeoutMs: 60_000, signal, credentials: feed.headers },
      RETRIES,
    );
    if (status === 200) return text(body);
    body.destroy();
    if (status < 429) return null;
    throw new FeedError(`${url.host} answered ${status}. Try again later.`);
  }

  const robotsUrl = new URL('/robots.txt', address);
  const robots = robotsParser(robotsUrl.href, (await get(robotsUrl)) ?? '');
  const delay = Math.min(robots.getCrawlDelay(ROBOT) ?? 0, LONGEST_CRAWL_DELAY_S);

  const metaUrl = new URL('/meta.json', address);
  const meta = robots.isDisallowed(metaUrl.href, ROBOT) ? null : await get(metaUrl);
  const currency = metaSchema.safeParse(parseJson(meta ?? '')).data?.currency ?? feed.currency ?? undefined;

  async function readPage(page: number): Promise<unknown[]> {
    const url = new URL(address);
    url.searchParams.set('limit', String(PAGE_SIZE));
    url.searchParams.set('page', String(page));
    // Unless it is asked for one, a shop with several markets answers in the currency of the caller's country.
    if (currency) url.searchParams.set('currency', currency);
    if (robots.isDisallowed(url.href, ROBOT)) {
      throw new FeedError(
        `The robots.txt of ${url.host} forbids reading its products. Ask the shop for a feed.`,
      );
    }
    await sleep(delay * 1000, undefined, { signal });
    const { data } = pageSchema.safeParse(parseJson((await get(url)) ?? ''));
    if (data) return data;
    throw new FeedError(
      `${url.host} did not send page ${page} of its products. The shop may be closed or behind a password.`,
    );
  }

  async function* rows(): AsyncGenerator<FeedRow> {
    const reading = { columns: columnsWith(), mapped: [], site: address.origin, currency };
    let row = 0;
    let previousStart = '';
    for (let page = 1; page <= MAX_PRODUCTS / PAGE_SIZE; page++) {
      const records = await readPage(page);
      const start = JSON.stringify(records[0]);
      // A saved copy on a plain web server answers every page alike.
      if (records.length === 0 || start === previousStart) return;
      previousStart = start;
      for (const record of records) yield* recordRows(record, ++row, reading);
      if (page * PAGE_SIZE === MAX_PRODUCTS && records.length < PAGE_SIZE) return;
    }
    throw new FeedError(
      `Shopify lists at most ${MAX_PRODUCTS} products. Add a collection (/collections/NAME/products.json) or a feed.`,
    );
  }

  return { base: address, currency, rows: rows() };
}
