import { FeedError } from './FeedError.ts';
import { columnName, toFields, type FeedRow, type Reading } from './FeedRow.ts';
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

const objectsIn = (list: unknown): JsonObject[] => (Array.isArray(list) ? list.filter(isObject) : []);

/** Tradedoubler nests the link and the price in an offer, and lists the shop's other attributes by name. */
function flattened({
  offers,
  fields,
  categories,
  productImage,
  identifiers,
  ...product
}: JsonObject): JsonObject {
  const [offer] = objectsIn(offers);
  const [latest] = objectsIn(offer?.priceHistory).toSorted((a, b) => Number(b.date) - Number(a.date));
  return {
    ...Object.fromEntries(objectsIn(fields).map(({ name, value }) => [name, value])),
    ...product,
    ...(isObject(identifiers) && identifiers),
    ...offer,
    ...(latest && { price: latest.price }),
    id: offer?.sourceProductId ?? offer?.id ?? product.id,
    imageUrl: isObject(productImage) ? productImage.url : productImage,
    categories: objectsIn(categories)[0]?.name,
  };
}

/** The rows of one JSON record: a Shopify or Tradedoubler product, or Google's attributes. */
export function recordRows(record: unknown, row: number, { columns, site }: Reading): FeedRow[] {
  if (!isObject(record)) return [{ row, fault: 'not a JSON object' }];
  if (record.error)
    throw new FeedError(`The feed is incomplete: its publisher wrote an error in row ${row}.`);
  if ('variants' in record) return shopifyRows(record, row, site);

  const values = new Map<string, unknown>();
  for (const [key, value] of Object.entries(Array.isArray(record.offers) ? flattened(record) : record)) {
    const members = isObject(value) && SECTION.test(columnName(key)) ? value : { [key]: value };
    for (const [name, member] of Object.entries(members)) values.set(columnName(name), member);
  }
  return [{ row, fields: toFields(columns, (column) => textOf(values.get(column))) }];
}
