import type { ScanLook } from '../../../core/api/look.ts';
import type { MoreShops } from '../../../core/api/outside.ts';
import type { Match } from '../../../core/api/products.ts';
import type { Box, Item, Original, Scan } from '../../../core/api/scans.ts';
import { centreOf } from '../../../core/boxes.ts';
import { priceOfLook } from '../../../core/look.ts';
import { minorDigits, type DisplayPrice } from '../../../core/money.ts';
import { itemNames } from '../../../core/names.ts';
import { factsText, hiddenText, priceBeforeSale } from '../../../core/productFacts.ts';

const MATCHES_SHOWN = 5;
const MORE_SHOPS: Partial<Record<MoreShops, string>> = {
  unreachable: 'More shops could not be reached',
  capped: "Today's searches of more shops are used up (OUTFIT_OUTSIDE_DAILY_SEARCHES)",
};

const priceText = ({
  amount,
  currency,
  approximate = false,
}: Omit<DisplayPrice, 'approximate'> & Partial<DisplayPrice>): string =>
  `${approximate ? '≈ ' : ''}${amount.toFixed(minorDigits(currency))} ${currency}`;

function aboutText(match: Match): string {
  const before = priceBeforeSale(match);
  const facts = [
    match.saving && `save ${priceText(match.saving)}`,
    factsText(match),
    before && `was ${priceText(before)}`,
    `score ${match.score.toFixed(2)}`,
  ];
  return `${match.title} (${[match.retailer, ...facts].filter(Boolean).join(', ')})`;
}

function matchLines(matches: readonly Match[]): string[] {
  const shown = matches.slice(0, MATCHES_SHOWN);
  const width = Math.max(...shown.map(({ displayPrice }) => priceText(displayPrice).length));
  const lines = shown.flatMap((match) => [
    `${priceText(match.displayPrice).padStart(width)}  ${aboutText(match)}`,
    `${' '.repeat(width)}  ${match.productUrl}`,
  ]);
  const more = matches.length - shown.length;
  return more > 0 ? [...lines, `and ${more} more with --json`] : lines;
}

function whyEmpty(
  { id, nearestPrice, emptiedBy, moreShops }: Item,
  { stillReading, original }: Scan,
  country?: string,
): string[] {
  const reasons = [
    nearestPrice && `No matches in budget. The nearest costs ${priceText(nearestPrice)}.`,
    hiddenText(emptiedBy, country),
  ].flatMap((reason) => reason || []);
  const none = original?.itemId === id && original.displayPrice ? 'Nothing cheaper yet' : 'Nothing close yet';
  return reasons.length > 0 ? reasons : [stillReading || moreShops ? 'Nothing found so far' : none];
}

/** Under a total an item shows its pick alone, or why it has none. */
function pickLines({ id }: Item, { picks, leftOut, currency }: ScanLook): string[] {
  const pick = picks.find(({ itemId }) => itemId === id);
  if (pick) return matchLines([pick.match]);
  const { leastLimit: amount, taken } = leftOut.find(({ itemId }) => itemId === id)!;
  if (amount !== null) return [`Left out. It fits a total of ${priceText({ amount, currency })}.`];
  return [taken ? 'Left out: other pieces have its close matches' : 'Left out: only loose matches'];
}

function totalLines(look: ScanLook): string[] {
  const { picks, limit, currency, sizesToCheck } = look;
  const price = priceText(priceOfLook(look));
  if (limit === null) return picks.length > 1 ? [`The top matches together: ${price}`] : [];
  const total = priceText({ amount: limit, currency });
  const unsure = sizesToCheck ? [`Check the size of ${sizesToCheck} of these.`] : [];
  return [
    picks.length > 0 ? `The look: ${price} of ${total}` : `Nothing fits a total of ${total}.`,
    ...unsure,
  ];
}

function originalLines({ title, brand, price, currency, url, inDoubt }: Original): string[] {
  const cost = price !== null && currency && priceText({ amount: price, currency });
  return [
    `The original: ${[title, brand, cost].filter(Boolean).join(', ')}`,
    `   ${url}`,
    ...(inDoubt ? ['   No piece is known to be this product, so no saving is claimed.'] : []),
  ];
}

function personLine(box: Box): string {
  const { x, y } = centreOf(box);
  return `Someone else is in this photo. Point at a piece, for example with --at ${x.toFixed(2)},${y.toFixed(2)}`;
}

/** A done scan, for a person to read. With a total it is a shopping list. */
export function describeScan(scan: Scan, country?: string): string[] {
  const { items, look, original, people = [], stillReading } = scan;
  if (items.length === 0 || !look) return ['No outfit found'];
  const names = itemNames(items);
  const itemLines = (item: Item): string[] => {
    const found = look.limit === null ? matchLines(item.matches) : pickLines(item, look);
    const elsewhere = (item.moreShops && MORE_SHOPS[item.moreShops]) ?? [];
    const lines = (item.matches.length > 0 ? found : whyEmpty(item, scan, country)).concat(elsewhere);
    return [`${item.index + 1}. ${names[item.id]} (${item.category})`, ...lines.map((line) => `   ${line}`)];
  };
  const piece = items.find(({ id }) => id === original?.itemId);
  return [
    ...(original ? originalLines(original) : []),
    ...(piece ? [...itemLines(piece), ...(items.length > 1 ? ['Also in this photo'] : [])] : []),
    ...items.filter((item) => item !== piece).flatMap(itemLines),
    ...totalLines(look),
    ...people.filter(({ read }) => !read).map(({ box }) => personLine(box)),
    ...(stillReading ? ['The shops are still being read, so a later scan may find more.'] : []),
  ];
}
