import { DatabaseSync, type SQLInputValue, type StatementSync } from 'node:sqlite';
import { setImmediate as breathe } from 'node:timers/promises';
import type { TableEnd } from '../feed/FeedRow.ts';
import { cleanText } from '../offers/cleanText.ts';
import { readTogether } from '../offers/offerSizes.ts';
import type { Offer } from '../offers/readOffer.ts';
import type { Skip } from '../offers/Skip.ts';
import type { OfferedSize } from '../tables.ts';

/** A colourway, as its cheapest size in stock. */
export interface FeedProduct {
  id: string;
  row: number;
  offer: Offer;
}

export interface SkippedRow {
  row: number;
  reason: string;
  value: string | null;
}

export interface SkipCount {
  reason: string;
  count: number;
  examples: SkippedRow[];
}

const SCHEMA = /* sql */ `
  pragma journal_mode = off;
  begin;
  create table feed_product (id text not null unique, row integer, in_stock integer, price integer, offer text);
  create table sku (sku text primary key, feed_product_id text not null) without rowid;
  create table size (feed_product_id text, label text, currency text, price integer, size text);
  create index size_of_feed_product on size (feed_product_id);
  -- The sizes of trousers and skirts, in stock or not.
  create table label (feed_product_id text, label text, primary key (feed_product_id, label)) without rowid;
  create table skipped (row integer, reason text, value text);
  -- The shop's stored products, each with the feed product that it has become, and the order of the pictures.
  create table stored (id text, sku text, available integer, went_lately integer, feed_product_id text unique, product text);
  create table turn (turn integer, feed_product_id text, primary key (turn, feed_product_id)) without rowid;
  create index skipped_order on skipped (row);
`;
export const ROWS_BETWEEN_BREATHS = 100;
/** Far more than any waist and length chart has. */
const MOST_SIZES = 200;
const EXAMPLES = 3;
const EXAMPLE_LENGTH = 80;

/**
 * A feed that has been read, in a temporary SQLite file that goes when it is disposed of or the process dies.
 * Sizes can lie anywhere in a feed and nothing may change until its end is seen, so it must be held whole:
 * on disk that takes no more memory for a large feed than for a small one.
 */
export class Spool implements Disposable {
  readonly #db = new DatabaseSync('');
  readonly #statements = new Map<string, StatementSync>();
  readonly #skips = new Map<string, SkipCount>();
  rows = 0;
  tableEnd: TableEnd | undefined;

  constructor() {
    this.#db.exec(SCHEMA);
  }

  /** Returns how many rows it changed. */
  run(sql: string, ...values: SQLInputValue[]): number {
    return Number(this.#prepared(sql).run(...values).changes);
  }

  get<Row>(sql: string, ...values: SQLInputValue[]): Row | undefined {
    return this.#prepared(sql).get(...values) as Row | undefined;
  }

  /** SQLite is synchronous, so this lets other work run every so often. */
  async *each<Row>(sql: string): AsyncGenerator<Row> {
    let count = 0;
    for (const row of this.#db.prepare(sql).iterate()) {
      yield row as Row;
      if (++count % ROWS_BETWEEN_BREATHS === 0) await breathe();
    }
  }

  /** Merges a row into its colourway. Returns false if its sku belongs to another one. */
  add({ id, row, offer }: FeedProduct, price: number): boolean {
    const isNew = this.run('insert or ignore into sku values (?, ?)', offer.sku, id);
    if (!isNew && !this.get('select 1 from sku where sku = ? and feed_product_id = ?', offer.sku, id))
      return false;
    this.run(
      `insert into feed_product values (?, ?, ?, ?, ?) on conflict (id) do update
       set row = excluded.row, in_stock = excluded.in_stock, price = excluded.price, offer = excluded.offer
       where (excluded.in_stock, -excluded.price) > (in_stock, -price)`,
      ...[id, row, Number(offer.inStock), price, JSON.stringify(offer)],
    );
    if (offer.category === 'bottom' && /\d/.test(offer.size.label))
      this.run('insert or ignore into label values (?, ?)', id, offer.size.label);
    if (offer.inStock && offer.size.label) {
      const { size, currency, link: productUrl, regularPrice, salePrice, saleStartsAt, saleEndsAt } = offer;
      const sized: OfferedSize = { ...size, productUrl, regularPrice, salePrice, saleStartsAt, saleEndsAt };
      this.run(
        'insert into size values (?, ?, ?, ?, ?)',
        id,
        size.label,
        currency,
        price,
        JSON.stringify(sized),
      );
    }
    return true;
  }

  /** Those in stock, each at its lowest price. None if the feed names no size. */
  sizesOf({ id, offer }: FeedProduct): OfferedSize[] {
    const sql = `select size, min(price) as price from size where feed_product_id = ? and currency = ?
      group by label order by price, label limit ${MOST_SIZES}`;
    const { category, department, sizeSystem: system, currency } = offer;
    const stocked: OfferedSize[] = this.#prepared(sql)
      .all(id, currency)
      .map(({ size }) => JSON.parse(size as string));
    if (category !== 'bottom') return stocked;
    const labels = this.#prepared(
      `select label from label where feed_product_id = ? limit ${MOST_SIZES}`,
    ).all(id);
    return readTogether(
      stocked,
      labels.map(({ label }) => label as string),
      { category, department, system },
    );
  }

  skip(row: number, { reason, value: text }: Skip): void {
    const value = text ? cleanText(text).slice(0, EXAMPLE_LENGTH) : null;
    this.run('insert into skipped values (?, ?, ?)', row, reason, value);
    const tally = this.#skips.get(reason) ?? { reason, count: 0, examples: [] };
    this.#skips.set(reason, tally);
    if (++tally.count <= EXAMPLES) tally.examples.push({ row, reason, value });
  }

  /** No row could be understood. */
  get isEmpty(): boolean {
    return !this.get('select 1 from feed_product');
  }

  /** What can be bought, in the feed's order. */
  feedProducts(): AsyncGenerator<FeedProduct> {
    return this.#feedProducts('feed_product where in_stock order by rowid');
  }

  giveTurn(feedProductId: string, turn: number): void {
    this.run('insert into turn values (?, ?)', turn, feedProductId);
  }

  feedProductsInTurn(): AsyncGenerator<FeedProduct> {
    return this.#feedProducts('turn cross join feed_product on id = feed_product_id order by turn');
  }

  async *#feedProducts(from: string): AsyncGenerator<FeedProduct> {
    const sql = `select id, row, offer from ${from}`;
    for await (const { id, row, offer } of this.each<{ id: string; row: number; offer: string }>(sql)) {
      yield { id, row, offer: JSON.parse(offer) };
    }
  }

  skippedRows(): AsyncGenerator<SkippedRow> {
    return this.each('select row, reason, value from skipped order by row');
  }

  /** The commonest reason first. */
  skipCounts(): SkipCount[] {
    return [...this.#skips.values()].sort((a, b) => b.count - a.count);
  }

  #prepared(sql: string): StatementSync {
    if (!this.#statements.has(sql)) this.#statements.set(sql, this.#db.prepare(sql));
    return this.#statements.get(sql)!;
  }

  [Symbol.dispose](): void {
    this.#db.close();
  }
}
