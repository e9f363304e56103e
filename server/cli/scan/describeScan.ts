import type { Match } from '../../../core/api/products.ts';
import type { Item } from '../../../core/api/scans.ts';
import { minorDigits, totalPrice, type DisplayPrice } from '../../../core/money.ts';

const MATCHES_SHOWN = 5;

const priceText = ({ amount, currency, approximate }: DisplayPrice): string =>
  `${approximate ? '≈ ' : ''}${amount.toFixed(minorDigits(currency))} ${currency}`;

function matchLines(matches: readonly Match[]): string[] {
  const shown = matches.slice(0, MATCHES_SHOWN);
  const width = Math.max(...shown.map(({ displayPrice }) => priceText(displayPrice).length));
  const lines = shown.flatMap(({ displayPrice, title, retailer, score, productUrl }) => [
    `${priceText(displayPrice).padStart(width)}  ${title} (${retailer}, score ${score.toFixed(2)})`,
    `${' '.repeat(width)}  ${productUrl}`,
  ]);
  const more = matches.length - shown.length;
  return more > 0 ? [...lines, `and ${more} more with --json`] : lines;
}

function itemLines({ index, description, category, matches, nearestPrice }: Item): string[] {
  const none = nearestPrice
    ? `No matches in budget. The nearest costs ${priceText(nearestPrice)}.`
    : 'Nothing close yet';
  const found = matches.length > 0 ? matchLines(matches) : [none];
  return [`${index + 1}. ${description} (${category})`, ...found.map((line) => `   ${line}`)];
}

/** A done scan's items, for a person to read. */
export function describeScan(items: readonly Item[]): string[] {
  if (items.length === 0) return ['No outfit found'];
  const best = items.flatMap(({ matches }) => matches[0]?.displayPrice ?? []);
  const total = best.length > 1 && totalPrice(best);
  return [...items.flatMap(itemLines), ...(total ? [`The top matches together: ${priceText(total)}`] : [])];
}
