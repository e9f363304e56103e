import { Parser } from 'htmlparser2';
import { cutOff, FeedError, rowTooLong } from './FeedError.ts';
import { columnName, toFields, type FeedRow, type Reading } from './FeedRow.ts';
import { ROW_MAX_CHARACTERS } from './limits.ts';
import { rakutenXmlFields } from './rakuten.ts';

const GOOGLE_NAMESPACE = /^https?:\/\/base\.google\.com\/ns\/1\.0/;
const RAKUTEN_ROOT = 'merchandiser';
const MAX_DEPTH = 100;
/** Rakuten's values lie no deeper in an item. */
const RAKUTEN_DEPTH = 2;

interface Item {
  depth: number;
  /** Google's elements win over those of RSS and Atom that have the same name. */
  google: Map<string, string>;
  plain: Map<string, string>;
  /** It has prefixed names or nested offers, as in the XML of Tradedoubler's API. */
  isNested: boolean;
}

/** RSS, Atom, and the networks' lists of `<product>`. The parser is a forgiving one, so that a stray `&` costs a shop nothing. */
export async function* xmlRows(text: AsyncIterable<string>, { columns }: Reading): AsyncGenerator<FeedRow> {
  const googlePrefixes = new Set(['g']);
  const rows: FeedRow[] = [];
  let row = 0;
  const path: string[] = [];
  let item: Item | null = null;
  let value = '';
  let sinceLastItem = 0;

  function endItem(): void {
    if (!item) return;
    const { google, plain } = item;
    const fields =
      path[0] === RAKUTEN_ROOT
        ? rakutenXmlFields(plain)
        : toFields(columns, (column) => google.get(column) ?? plain.get(column));
    if (row === 0 && item.isNested && !(fields.title && fields.price)) {
      throw new FeedError(
        "This XML has prefixed names or nested offers, as Tradedoubler's has, and cannot be read. " +
          'Ask for JSON instead: in the address, change .xml to .json.',
      );
    }
    rows.push({ row: ++row, fields });
    item = null;
    sinceLastItem = 0;
  }

  function endField({ google, plain }: Item, tag: string): void {
    const [name, prefix] = tag.split(':').reverse() as [string, string?];
    if (prefix && !googlePrefixes.has(prefix)) return;
    const values = prefix ? google : plain;
    const column = columnName(name);
    if (value.trim() && !values.has(column)) values.set(column, value);
  }

  /** Rakuten keeps its values in attributes and in nested elements. */
  function keepByPath({ depth, plain }: Item, text: string, ...below: string[]): void {
    const names = [...path.slice(depth), ...below];
    if (names.length <= RAKUTEN_DEPTH) plain.set(names.map(columnName).join('/'), text);
  }

  const parser = new Parser(
    {
      onopentag(tag, attributes) {
        if (path.length === 0 && row === 0 && /^(html|head|body|h1|div|p)$/.test(tag)) {
          throw new FeedError(
            "This is a web page (HTML), not a feed. A Shopify shop's feed is at /products.json.",
          );
        }
        const depth = path.push(tag);
        if (depth > MAX_DEPTH) throw new FeedError(`The XML is nested over ${MAX_DEPTH} levels deep.`);
        for (const [name, address] of Object.entries(attributes)) {
          if (name.startsWith('xmlns:') && GOOGLE_NAMESPACE.test(address)) {
            googlePrefixes.add(name.slice('xmlns:'.length).toLowerCase());
          }
        }
        if (/^(\w+:)?(item|entry)$/.test(tag) || (/^(\w+:)?product$/.test(tag) && !item)) {
          endItem();
          item = { depth, google: new Map(), plain: new Map(), isNested: tag.endsWith(':product') };
        } else if (depth - 1 === item?.depth) {
          item.isNested ||= /^(\w+:)?offers$|:producturl$/.test(tag);
          const isAtomLink = tag === 'link' && (attributes.rel ?? 'alternate') === 'alternate';
          value = (isAtomLink && attributes.href) || '';
        }
        if (item && path[0] === RAKUTEN_ROOT) {
          value = '';
          for (const [name, text] of Object.entries(attributes)) keepByPath(item, text, name);
        }
      },
      ontext(piece) {
        if (item) value += piece;
      },
      onclosetag(tag) {
        if (path.length === item?.depth) endItem();
        else if (item && path[0] === RAKUTEN_ROOT) keepByPath(item, value);
        else if (path.length - 1 === item?.depth) endField(item, tag);
        path.pop();
      },
    },
    { xmlMode: true, lowerCaseTags: true },
  );

  for await (const chunk of text) {
    sinceLastItem += chunk.length;
    parser.write(chunk);
    if (sinceLastItem > ROW_MAX_CHARACTERS) throw rowTooLong(row + 1);
    yield* rows.splice(0);
  }
  if (path.length > 0) throw cutOff(`after ${row} items, before its closing tag`);
}
