import { hash } from 'node:crypto';
import { pipeline } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { cleanText } from '../offers/cleanText.ts';
import { cutOff, FeedError, rowTooLong, tooManyRows } from './FeedError.ts';
import type { FeedRow, Reading, Table } from './FeedRow.ts';
import { FEED_MAX_ROWS, ROW_MAX_CHARACTERS } from './limits.ts';
import { findHeader } from './tableHeader.ts';

const isBlank = (cell: string): boolean => cell.trim() === '';

function explain(error: unknown, row: number): unknown {
  if (!(error instanceof CsvError)) return error;
  if (error.code === 'CSV_QUOTE_NOT_CLOSED') return cutOff(`inside a quotation that opens in row ${row}`);
  return new FeedError(`Row ${row} cannot be read as CSV (${error.code}).`);
}

/** CSV and TSV. `head` is how `text` begins. */
export async function* delimitedRows(
  text: AsyncIterable<string>,
  head: string,
  reading: Reading,
): AsyncGenerator<FeedRow> {
  const { line, offset, delimiter, open } = findHeader(head, reading);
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

  let table: Table | undefined;
  let row = line - 1;
  let last: string[] | undefined;
  let lastRowNumber = 0;
  try {
    for await (const cells of pipeline(fromHeader(), parser, () => {}) as AsyncIterable<string[]>) {
      sinceLastRow = 0;
      if (++row - line > FEED_MAX_ROWS) throw tooManyRows();
      if (!table) {
        table = open(cells, reading);
        continue;
      }
      if (cells.every(isBlank)) continue;
      const { width } = table;
      [last, lastRowNumber] = [cells, row];
      const read = table.read(cells, row);
      if (!cells.slice(width).every(isBlank)) {
        yield {
          row,
          fault: 'more cells than the header has; put quotes around a value that holds the separator',
        };
      } else if (
        read &&
        'fields' in read &&
        Object.values(read.fields).some(
          (value) => value?.includes('\n') && value.split(delimiter).length >= width,
        )
      ) {
        throw new FeedError(
          `Row ${row} opens a quotation that swallows the rows below it. Close or remove it.`,
        );
      } else if (read) {
        yield read;
      }
    }
  } catch (error) {
    throw explain(error, line + parser.info.records);
  }
  if (table?.end) return table.end();
  if (!table || !last) return;
  if (last.length < table.width && !endsWithBreak) throw cutOff(`in the middle of row ${row}`);
  reading.onTableEnd?.({
    lastRow: hash('sha256', JSON.stringify(last.slice(0, -1))),
    lastCell: cleanText(last.at(-1)!),
    hasLineBreak: endsWithBreak || lastRowNumber < row,
  });
}
