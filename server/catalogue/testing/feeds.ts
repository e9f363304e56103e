import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';
import { createGuardedFetch } from '../../outbound/guardedFetch.ts';
import type { FeedSource } from '../feed/FeedSource.ts';
import type { SkippedRow } from '../importing/Spool.ts';
import { spoolFeed } from '../importing/spoolFeed.ts';
import type { Offer } from '../offers/readOffer.ts';

export type Row = Record<string, string>;

const root = await mkdtemp(join(tmpdir(), 'outfit-feeds-'));
after(() => rm(root, { recursive: true, force: true }));

/** A new folder that goes when the file's tests end. */
export const scratchFolder = (): Promise<string> => mkdtemp(join(root, 'folder-'));

/** A good row, with whatever a test changes in it. */
export const row = (id: string, changes: Row = {}): Row => ({
  id,
  title: `Linen Shirt ${id}`,
  link: `https://shop.example/${id}`,
  image_link: `images/${id}.jpg`,
  price: '30.00 USD',
  ...changes,
});

export function table(rows: Row[], delimiter = '\t'): string {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  const lines = [columns, ...rows.map((cells) => columns.map((column) => cells[column] ?? ''))];
  return lines.map((cells) => `${cells.join(delimiter)}\n`).join('');
}

export function rss(rows: Row[]): string {
  const item = (cells: Row): string =>
    Object.entries(cells)
      .map(([name, value]) => `<g:${name}><![CDATA[${value}]]></g:${name}>`)
      .join('');
  return `<?xml version="1.0"?>\n<rss xmlns:g="http://base.google.com/ns/1.0"><channel><title>Shop</title>
${rows.map((cells) => `<item>${item(cells)}</item>`).join('\n')}\n</channel></rss>\n`;
}

export const jsonLines = (records: object[]): string =>
  records.map((record) => `${JSON.stringify(record)}\n`).join('');

export interface Read {
  offers: Offer[];
  skipped: SkippedRow[];
}

export async function readSource(source: FeedSource, allowed: string[] = []): Promise<Read> {
  using spool = await spoolFeed(source, {
    fetch: createGuardedFetch(allowed),
    signal: new AbortController().signal,
  });
  const feedProducts = await Array.fromAsync(spool.feedProducts());
  const skipped = await Array.fromAsync(spool.skippedRows(), (entry) => ({ ...entry }));
  return { offers: feedProducts.map(({ offer }) => offer), skipped };
}

/** Reads a feed from a file with no telling name. */
export async function read(content: string | Buffer, settings: Partial<FeedSource> = {}): Promise<Read> {
  const source = join(await scratchFolder(), 'feed');
  await writeFile(source, content);
  return readSource({ ...settings, source });
}
