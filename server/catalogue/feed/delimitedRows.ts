import { pipeline } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { cutOff, FeedError, rowTooLong, tooManyRows } from './FeedError.ts';
import { toFields, type FeedRow } from './FeedRow.ts';
import { findHeader, readHeader } from './findHeader.ts';
import { FEED_MAX_ROWS, ROW_MAX_CHARACTERS } from './limits.ts';

const isBlank = (cell: string): boolean => cell.trim() === '';

function explain(error: unknown, row: number): unknown {
  if (!(error instanceof CsvError)) return error;
  if (error.code === 'CSV_QUOTE_NOT_CLOSED') return cutOff(`inside a quotation that opens in row ${row}`);
  return new FeedError(`Row ${row} cannot be read as CSV (${error.code}).`);
}

/** CSV and TSV. `head` is how `text` begins. */
export async function* delimitedRows(text: AsyncIterable<string>, head: string): AsyncGenerator<FeedRow> {
  const { line, offset, delimiter } = findHeader(head);
  let endsWithBreak = false;
  // Counted here, since the parser's own limit leaves out the separators.
  let sinceLastRow = 0;
  async function* fromHeader(): AsyncGenerator<string> {
    let toDrop = offset;
    for await (const chunk of text) {
      sinceLastRow += chunk.length;
      if (sinceLastRow > ROW_MAX_CHARACTERS) throw rowTooLong(line + parser.info.records);
      if (chunk.length > toDrop) yield chunk.slice(toDrop);
      toDrop = Math.max(0, toDrop - chunk.length);
      if (chunk) endsWithBreak = chunk.endsWith('\n') || chunk.endsWith('\r');
    }
  }
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
  });

  let positions: Map<string, number> | undefined;
  let width = 0;
  let row = line - 1;
  let lastIsShort = false;
  try {
    for await (const cells of pipeline(fromHeader(), parser, () => {}) as AsyncIterable<string[]>) {
      sinceLastRow = 0;
      if (++row - line > FEED_MAX_ROWS) throw tooManyRows();
      if (!positions) {
        positions = readHeader(cells);
        width = cells.findLastIndex((cell) => !isBlank(cell)) + 1;
        continue;
      }
      if (cells.every(isBlank)) continue;
      lastIsShort = cells.length < width;
      const fields = toFields((column) => cells[positions!.get(column) ?? cells.length]);
      if (!cells.slice(width).every(isBlank)) {
        yield {
          row,
          fault: 'more cells than the header has; put quotes around a value that holds the separator',
        };
      } else if (
        Object.values(fields).some((value) => value?.includes('\n') && value.split(delimiter).length >= width)
      ) {
        throw new FeedError(
          `Row ${row} opens a quotation that swallows the rows below it. Close or remove it.`,
        );
      } else {
        yield { row, fields };
      }
    }
  } catch (error) {
    throw explain(error, line + parser.info.records);
  }
  if (lastIsShort && !endsWithBreak) throw cutOff(`in the middle of row ${row}`);
}
