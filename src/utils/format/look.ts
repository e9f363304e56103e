import groupBy from 'lodash/groupBy';
import type { ScanLook } from '../../../core/api/look';
import type { MoreShops } from '../../../core/api/outside';
import type { Box, Person } from '../../../core/api/scans';
import type { Budget } from '../../../core/budget';
import { priceOfLook } from '../../../core/look';
import { totalPrice, type DisplayPrice } from '../../../core/money';
import { factsText } from '../../../core/productFacts';
import type { ResultItem } from '../store/resultView';
import { formatAmount, formatBudget, formatPrice } from './money';

/** "$138", "$138.50" or "≈ $138.50". */
export function formatLookPrice({ amount, currency, approximate }: DisplayPrice): string {
  return (approximate ? '≈\u00A0' : '') + formatAmount(amount, currency);
}

/** By how much the shopper's own picks pass the total, if they do. */
export function overText({ total, limit, currency }: ScanLook): string | null {
  if (limit === null || total <= limit) return null;
  return `Your picks are ${formatAmount(Number((total - limit).toFixed(3)), currency)} over`;
}

export const sizesToCheckText = ({ sizesToCheck: count }: ScanLook): string | null =>
  count ? `${count === 1 ? '1 pick says' : `${count} picks say`} “Check size”` : null;

export const EMPTY_TITLES: Record<Exclude<ResultItem['empty'], 'more_shops' | null>, string> = {
  searching: 'Searching…',
  unsearched: "Couldn't search this budget",
  still_reading: 'Still reading the shops',
  out_of_budget: 'No matches in budget',
  filtered: 'Hidden by your settings',
  nothing_close: 'Nothing close yet',
  nothing_cheaper: 'Nothing cheaper yet',
};

export const MORE_SHOPS_TITLES: Record<MoreShops, string> = {
  unasked: 'More shops may have it',
  searching: 'Searching more shops',
  unreachable: 'More shops could not be reached',
  capped: 'More shops can be searched again tomorrow',
};

/** Why an item has no cards, if it has none. */
export const emptyTitle = ({ empty, moreShops }: ResultItem): string | null =>
  empty === 'more_shops' ? MORE_SHOPS_TITLES[moreShops!] : empty && EMPTY_TITLES[empty];

/** The boxes of the people whose outfit is not the one shown. An earlier version knew only who had been read. */
export const othersIn = (people: readonly Person[]): Box[] =>
  people.filter((person) => !isChosen(person)).map(({ box }) => box);

export const isChosen = ({ read, chosen = read }: Person): boolean => chosen;

export function leftOutText(
  { reason, leastLimit, nearestPrice, taken }: ScanLook['leftOut'][number],
  item: ResultItem,
  { look: { currency, limit }, budget }: { look: ScanLook; budget: Budget },
): string {
  if (leastLimit !== null) return `Fits a total of ${formatAmount(leastLimit, currency)}`;
  if (reason === 'skipped') return 'Skipped';
  if (taken) return 'Its matches are picked for other pieces';
  // With money to spare in the total, "No matches in budget" would name the wrong cause.
  if (nearestPrice && limit !== null && item.empty === 'out_of_budget')
    return `Outside your budget for one piece (${formatBudget(budget).replace('Up to', 'up to')})`;
  return emptyTitle(item) ?? 'Only loose matches';
}

export interface ShopList {
  retailer: string;
  picks: ScanLook['picks'];
  total: DisplayPrice;
}

/** In the order of each shop's first pick. */
export function listsByShop({ picks }: ScanLook): ShopList[] {
  const byShop = groupBy(picks, ({ match }) => `shop ${match.retailer}`);
  return Object.values(byShop).map((own) => ({
    retailer: own[0]!.match.retailer,
    picks: own,
    total: totalPrice(own.map(({ match }) => match.displayPrice))!,
  }));
}

/** The look as a message, with each link on a line of its own so that any app makes it tappable. */
export function lookAsText(name: string, look: ScanLook): string {
  const products = look.picks.map(({ match }) => {
    const details = [formatPrice(match.displayPrice), match.retailer, factsText(match)].filter(Boolean);
    return `${match.title}\n${details.join(' · ')}\n${match.productUrl}`;
  });
  return [`${name}: the look for ${formatLookPrice(priceOfLook(look))}`, ...products].join('\n\n');
}
