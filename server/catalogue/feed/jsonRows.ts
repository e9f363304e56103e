import { JSONParser } from '@streamparser/json';
import { cutOff, FeedError, rowTooLong } from './FeedError.ts';
import type { FeedRow, Reading } from './FeedRow.ts';
import { ROW_MAX_CHARACTERS } from './limits.ts';
import { recordRows } from './recordRows.ts';

/** One JSON document, whose records are at `path`. */
export async function* jsonRows(
  text: AsyncIterable<string>,
  path: '$.*' | '$.products.*',
  reading: Reading,
): AsyncGenerator<FeedRow> {
  const records: unknown[] = [];
  const parser = new JSONParser({ paths: [path], keepStack: false });
  parser.onValue = ({ value }) => records.push(value);
  let row = 0;
  let sinceLastRecord = 0;
  for await (const chunk of text) {
    try {
      parser.write(chunk);
    } catch {
      throw new FeedError(`The feed is not valid JSON after ${row + records.length} products.`);
    }
    sinceLastRecord = records.length > 0 ? 0 : sinceLastRecord + chunk.length;
    if (sinceLastRecord > ROW_MAX_CHARACTERS) throw rowTooLong(row + 1);
    for (const record of records.splice(0)) yield* recordRows(record, ++row, reading);
  }
  if (!parser.isEnded) throw cutOff(`after ${row} products, before its closing bracket`);
}

/** Undefined if the text is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export async function* jsonLinesRows(text: AsyncIterable<string>, reading: Reading): AsyncGenerator<FeedRow> {
  let row = 0;
  let rest = '';
  for await (const chunk of text) {
    const lines = (rest + chunk).split(/\r\n|\n|\r(?!$)/);
    rest = lines.pop()!;
    for (const line of lines) {
      row++;
      if (line.trim()) yield* recordRows(parseJson(line), row, reading);
    }
    if (rest.length > ROW_MAX_CHARACTERS) throw rowTooLong(row + 1);
  }
  if (!rest.trim()) return;
  const last = parseJson(rest);
  if (last === undefined) throw cutOff(`in the middle of row ${row + 1}`);
  yield* recordRows(last, row + 1, reading);
}
