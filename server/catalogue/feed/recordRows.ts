import { FeedError } from './FeedError.ts';
import { columnName, toFields, type FeedRow } from './FeedRow.ts';
import { shopifyRows } from './shopifyRows.ts';

type JsonObject = Record<string, unknown>;

/** The sections under which Awin may group Google's attributes. Others, such as `shipping`, have prices of their own. */
const SECTION = /^(product|priceandavailability$)/;

const isObject = (value: unknown): value is JsonObject =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function textOf(value: unknown): string | undefined {
  const first: unknown = Array.isArray(value) ? value[0] : value;
  // Google's API writes a price as {value, currency}.
  const parts = isObject(first) ? [first.value, first.currency] : [first];
  return parts.filter((part) => typeof part !== 'object' && part !== undefined).join(' ') || undefined;
}

/** The rows of one JSON record: a Shopify product, or Google's attributes. */
export function recordRows(record: unknown, row: number, site: string | undefined): FeedRow[] {
  if (!isObject(record)) return [{ row, fault: 'not a JSON object' }];
  if (record.error)
    throw new FeedError(`The feed is incomplete: its publisher wrote an error in row ${row}.`);
  if ('variants' in record) return shopifyRows(record, row, site);

  const values = new Map<string, unknown>();
  for (const [key, value] of Object.entries(record)) {
    const members = isObject(value) && SECTION.test(columnName(key)) ? value : { [key]: value };
    for (const [name, member] of Object.entries(members)) values.set(columnName(name), member);
  }
  return [{ row, fields: toFields((column) => textOf(values.get(column))) }];
}
