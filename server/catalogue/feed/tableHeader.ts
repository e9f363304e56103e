import { cleanText } from '../offers/cleanText.ts';
import { FeedError, UnknownCurrency } from './FeedError.ts';
import { columnName, MAPPABLE, positionsOf, toFields, type Reading, type Table } from './FeedRow.ts';
import { RAKUTEN_HEADER, rakutenTable } from './rakuten.ts';
import { isShopifyExport, shopifyExportTable } from './shopifyExport.ts';

export interface Header {
  line: number;
  offset: number;
  delimiter: string;
  open(headings: string[], reading: Reading): Table;
}

const DELIMITERS = ['\t', ',', ';', '|', '~'];
const LINES_SEARCHED = 30;
const REQUIRED = ['id', 'title', 'link', 'image_link', 'price'];
const HEADINGS_LISTED = 80;

function missingColumns(missing: string[], headings: string[]): FeedError {
  const found = headings
    .map((heading) => cleanText(heading).replaceAll('"', '').slice(0, 60))
    .filter(Boolean);
  return new FeedError(
    `The header has no column for ${missing.join(', ')}. Its columns are: ${found.slice(0, HEADINGS_LISTED).join(', ')}. ` +
      'Say which is which, as in --column title=Produktname.',
  );
}

/** Tradedoubler packs whatever else a shop states into one cell: "color:Red;size:M". */
function unpack(cell = ''): Map<string, string> {
  const pairs = cell.split(';').map((pair) => pair.split(/:(.*)/s));
  return new Map(pairs.map(([name = '', value = '']) => [columnName(name), value]));
}

function plainTable(headings: string[], { columns, mapped, currency }: Reading): Table {
  const names = headings.map(columnName);
  const absent = mapped.filter((heading) => !names.includes(columnName(heading)));
  if (absent.length > 0)
    throw missingColumns(
      absent.map((heading) => `"${heading}"`),
      headings,
    );

  const present = columns
    .map(([field, candidates]) => [field, candidates.filter((name) => names.includes(name))] as const)
    .filter(([, candidates]) => candidates.length > 0);
  const missing = REQUIRED.filter((name) => !present.some(([field]) => field === MAPPABLE[name]));
  if (missing.length > 0) throw missingColumns(missing, headings);
  // Impact's prices are bare numbers, and its column for their currency is optional.
  const isImpact = present.some(([field, [name]]) => field === 'price' && name === 'currentprice');
  if (isImpact && !currency && !present.some(([field]) => field === 'currency')) throw new UnknownCurrency();
  for (const [field, [name]] of present) {
    // Google lets product_type repeat, and reads the first.
    if (
      names.indexOf(name!) !== names.lastIndexOf(name!) &&
      field !== 'productType' &&
      field !== 'category'
    ) {
      throw new FeedError(`The header names "${name}" twice. Remove one.`);
    }
  }

  const positions = positionsOf(names);
  const packedAt = positions.get('fields');
  return {
    width: headings.findLastIndex((heading) => heading.trim()) + 1,
    read(cells, row) {
      const valueOf = (name: string): string | undefined => cells[positions.get(name) ?? cells.length];
      if (packedAt === undefined) return { row, fields: toFields(present, valueOf) };
      const packed = unpack(cells[packedAt]);
      return { row, fields: toFields(columns, (name) => valueOf(name) || packed.get(name)) };
    },
  };
}

/** Finds the first line that names a feed's columns, below any title, and what separates them. */
export function findHeader(head: string, { columns }: Reading): Header {
  const known = new Set(columns.flatMap(([, names]) => names));
  let line = 0;
  let likeliest: string[] = [];
  for (const { 0: text, index: offset } of head.matchAll(/[^\r\n]*(?:\r\n?|\n|$)/g)) {
    if (++line > LINES_SEARCHED) break;
    if (RAKUTEN_HEADER.test(text)) return { line, offset, delimiter: '|', open: rakutenTable };
    const splits = DELIMITERS.map((delimiter) => ({ delimiter, cells: text.split(delimiter) }));
    for (const { delimiter, cells } of splits) {
      const names = cells.map(columnName);
      if (isShopifyExport(names)) return { line, offset, delimiter, open: shopifyExportTable };
      if (names.filter((name) => known.has(name)).length >= 3)
        return { line, offset, delimiter, open: plainTable };
    }
    if (likeliest.length >= REQUIRED.length - 1) continue;
    const filled = splits.map(({ cells }) => cells.filter(columnName));
    likeliest = filled.toSorted((a, b) => b.length - a.length)[0]!;
  }
  if (likeliest.length >= REQUIRED.length - 1) {
    const names = likeliest.map(columnName);
    const has = (name: string): boolean =>
      columns.some(
        ([field, candidates]) => field === MAPPABLE[name] && candidates.some((one) => names.includes(one)),
      );
    throw missingColumns(
      REQUIRED.filter((name) => !has(name)),
      likeliest,
    );
  }
  throw new FeedError(
    `This is not a product feed: it is not XML or JSON, and none of its first ${LINES_SEARCHED} lines is a ` +
      'header such as id, title, link, image_link, price, separated by tabs, commas, semicolons or bars.',
  );
}
