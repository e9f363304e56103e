import { setImmediate as breathe } from 'node:timers/promises';
import { NIL, parse as uuidBytes, v5 as uuid } from 'uuid';
import { FeedError, tooManyRows } from '../feed/FeedError.ts';
import type { FeedAccess, FeedSource } from '../feed/FeedSource.ts';
import { FEED_MAX_ROWS } from '../feed/limits.ts';
import { openFeed } from '../feed/openFeed.ts';
import { UNNAMED } from '../offers/classify.ts';
import { priceAt } from '../offers/pricing.ts';
import { readOffer, type Offer } from '../offers/readOffer.ts';
import { Skip } from '../offers/Skip.ts';
import { ROWS_BETWEEN_BREATHS, Spool } from './Spool.ts';

export interface SpoolOptions extends FeedAccess {
  /** Product ids are made from it and the colourway. */
  shopId?: string;
  now?: Date;
  /** Keep the rows that only their picture can place. */
  seesPictures?: boolean;
}

const ROWS_BETWEEN_NOTES = 100_000;

async function fill(spool: Spool, source: FeedSource, options: SpoolOptions): Promise<void> {
  const { shopId = NIL, now = new Date(), signal, onProgress } = options;
  const opened = await openFeed(source, options, (end) => (spool.tableEnd = end));
  const feed = { ...opened, sizeSystem: source.sizeSystem ?? undefined };
  // The library turns text into bytes slowly.
  const namespace = uuidBytes(shopId);
  const idOf = ({ colourway }: Offer): string => uuid(Buffer.from(colourway), namespace);
  for await (const entry of feed.rows) {
    const { row } = entry;
    const offer = 'fault' in entry ? new Skip(entry.fault) : readOffer(entry.fields, feed);
    if (offer instanceof Skip) spool.skip(row, offer);
    else if (offer.doubt === 'unnamed' && !options.seesPictures)
      spool.skip(row, new Skip(`${UNNAMED}; an import will go by the picture`, offer.title));
    else if (!spool.add({ id: idOf(offer), row, offer }, priceAt(offer, now.getTime()).price)) {
      spool.skip(row, new Skip('an earlier row gives this id to another product', offer.sku));
    }

    if (++spool.rows > FEED_MAX_ROWS) throw tooManyRows();
    if (spool.rows % ROWS_BETWEEN_NOTES === 0) onProgress?.(`Read ${spool.rows} rows`);
    if (spool.rows % ROWS_BETWEEN_BREATHS === 0) await breathe(undefined, { signal });
  }
  if (spool.rows === 0) throw new FeedError('The feed is empty: it lists no products.');

  const soldOut = "select row, offer ->> 'title' as title from feed_product where not in_stock";
  for await (const { row, title } of spool.each<{ row: number; title: string }>(soldOut)) {
    spool.skip(row, new Skip('sold out', title));
  }
}

/** Reads a whole feed and merges its sizes. It needs no database and fetches no picture. */
export async function spoolFeed(source: FeedSource, options: SpoolOptions): Promise<Spool> {
  const spool = new Spool();
  try {
    await fill(spool, source, options);
    return spool;
  } catch (error) {
    spool[Symbol.dispose]();
    throw error;
  }
}
