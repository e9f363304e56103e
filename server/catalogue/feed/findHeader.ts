import { FeedError } from './FeedError.ts';
import { columnName, COLUMNS, KNOWN_COLUMNS, type Field } from './FeedRow.ts';

const DELIMITERS = ['\t', ',', ';', '|', '~'];
const LINES_SEARCHED = 30;
const REQUIRED: [Field, string][] = [
  ['id', 'id'],
  ['title', 'title'],
  ['link', 'link'],
  ['image', 'image_link'],
  ['price', 'price'],
];

/** Finds the first line that names a feed's columns, below any title, and what separates them. */
export function findHeader(head: string): { line: number; offset: number; delimiter: string } {
  let line = 0;
  for (const { 0: text, index: offset } of head.matchAll(/[^\r\n]*(?:\r\n?|\n|$)/g)) {
    if (++line > LINES_SEARCHED) break;
    const delimiter = DELIMITERS.find(
      (candidate) => text.split(candidate).filter((cell) => KNOWN_COLUMNS.has(columnName(cell))).length >= 3,
    );
    if (delimiter) return { line, offset, delimiter };
  }
  throw new FeedError(
    `This is not a product feed: it is not XML or JSON, and none of its first ${LINES_SEARCHED} lines is a ` +
      'header such as id, title, link, image_link, price, separated by tabs, commas, semicolons or bars.',
  );
}

/** The position of each column that is read. */
export function readHeader(headings: string[]): Map<string, number> {
  const positions = new Map<string, number>();
  for (const [position, heading] of headings.entries()) {
    const column = columnName(heading);
    if (!KNOWN_COLUMNS.has(column)) continue;
    if (!positions.has(column)) positions.set(column, position);
    // Google lets product_type repeat, and reads the first.
    else if (column !== 'producttype') throw new FeedError(`The header names "${column}" twice. Remove one.`);
  }
  const missing = REQUIRED.filter(([field]) => !COLUMNS[field].some((column) => positions.has(column)));
  if (missing.length > 0) {
    throw new FeedError(`The header has no column for ${missing.map(([, name]) => name).join(', ')}.`);
  }
  return positions;
}
