import { pipeline } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { cutOff, FeedError, rowTooLong } from './FeedError.ts';
import { toFields, type FeedRow } from './FeedRow.ts';
import { findHeader, readHeader } from './findHeader.ts';
import { ROW_MAX_CHARACTERS } from './limits.ts';

const isBlank = (cell: string): boolean => cell.trim() === '';

function explain(error: unknown, row: number): unknown {
  if (!(error instanceof CsvError)) return error;
  if (error.code === 'CSV_MAX_RECORD_SIZE') return rowTooLong(row);
  if (error.code === 'CSV_QUOTE_NOT_CLOSED') return cutOff(`inside a quotation that opens in row ${row}`);
  return new FeedError(`Row ${row} cannot be read as CSV (${error.code}).`);
}

/** CSV and TSV. `head` is how `text` begins. */
export async function* delimitedRows(text: AsyncIterable<string>, head: string): AsyncGenerator<FeedRow> {
  const { line, offset, delimiter } = findHeader(head);
  let endsWithBreak = false;
  async function* fromHeader(): AsyncGenerator<string> {
    let toDrop = offset;
    for await (const chunk of text) {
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
    max_record_size: ROW_MAX_CHARACTERS,
  });

  let positions: Map<string, number> | undefined;
  let width = 0;
  let row = line - 1;
  let lastIsShort = false;
  try {
    for await (const cells of pipeline(fromHeader(), parser, () => {}) as AsyncIterable<string[]>) {
      row++;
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
