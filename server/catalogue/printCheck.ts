import { minorDigits, toMajor } from '../../core/money.ts';
import { isSized, isUnread } from '../../core/sizes.ts';
import { counted, describeSkips } from './importing/describeReport.ts';
import type { Spool } from './importing/Spool.ts';
import { priceAt } from './offers/pricing.ts';

type Print = (line: string) => void;

const PREVIEW = 10;
/** A huge feed's JSON is printed in several lines, so that it is never held whole. */
const ENTRIES_A_LINE = 2000;

interface CheckedProduct {
  sku: string;
  title: string;
  category: string;
  price: number;
  currency: string;
}

async function* productsOf(spool: Spool): AsyncGenerator<CheckedProduct> {
  const now = Date.now();
  for await (const { offer } of spool.feedProducts()) {
    const { sku, title, category, currency } = offer;
    yield { sku, title, category, price: toMajor({ minor: priceAt(offer, now).price, currency }), currency };
  }
}

async function* skippedOf(spool: Spool): AsyncGenerator<{ row: number; reason: string }> {
  for await (const { row, reason, value } of spool.skippedRows()) {
    yield { row, reason: value ? `${reason} (${value})` : reason };
  }
}

export async function printCheckJson(spool: Spool, print: Print): Promise<void> {
  let line = '';
  async function append(opening: string, entries: AsyncIterable<object>): Promise<void> {
    line += opening;
    let count = 0;
    for await (const entry of entries) {
      line += (count > 0 ? ',' : '') + JSON.stringify(entry);
      if (++count % ENTRIES_A_LINE > 0) continue;
      print(line);
      line = '';
    }
  }
  await append('{"products":[', productsOf(spool));
  await append('],"skipped":[', skippedOf(spool));
  print(`${line}]}`);
}

async function describeUnreadSizes(spool: Spool): Promise<string[]> {
  const examples = new Set<string>();
  let count = 0;
  for await (const feedProduct of spool.feedProducts()) {
    const unread =
      isSized(feedProduct.offer.category) && spool.sizesOf(feedProduct).find(({ keys }) => isUnread(keys));
    if (!unread) continue;
    count++;
    if (examples.size < PREVIEW) examples.add(unread.label);
  }
  if (count === 0) return [];
  return [
    `  ${counted(count, 'product')} with sizes that cannot be compared, such as ${[...examples].join(', ')}. ` +
      'For bare numbers, give --size-system.',
  ];
}

export async function printCheckSummary(spool: Spool, print: Print): Promise<void> {
  const categories = new Map<string, number>();
  const preview: string[] = [];
  let total = 0;
  for await (const { sku, title, category, price, currency } of productsOf(spool)) {
    categories.set(category, (categories.get(category) ?? 0) + 1);
    const shown = price.toFixed(minorDigits(currency));
    if (++total <= PREVIEW)
      preview.push(`  ${category.padEnd(9)} ${shown.padStart(9)} ${currency}  ${title} [${sku}]`);
  }
  const spread = [...categories].map(([category, count]) => `${count} ${category}`).join(', ');
  print(`${counted(total, 'product')} in ${counted(spool.rows, 'row')}${spread && `: ${spread}`}`);
  if (total > PREVIEW) preview.push(`  and ${total - PREVIEW} more; --json lists them all`);
  for (const line of [
    ...preview,
    ...(await describeUnreadSizes(spool)),
    ...describeSkips(spool.skipCounts()),
  ])
    print(line);
}
