import groupBy from 'lodash/groupBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import type { Match, Snapshot } from '../../../core/api/products';
import type { Item, Original } from '../../../core/api/scans';
import { withinBudget, type Budget } from '../../../core/budget';
import { displayPrice, toMinor, type DisplayPrice, type Rates } from '../../../core/money';
import { rank, scoreOf } from '../../../core/ranking';
import { cheaperThan, withSaving } from '../../../core/saving';
import type { Category, Style } from '../../../core/taxonomy';
import { itemsOf } from './heldResult';
import type { HeldItem, HeldResult } from './types';

export interface ResultItem extends Item {
  /** Counted from 1 in the list's order, for the badge on the photo. */
  number: number;
  /** Why there are no matches; null when there are some. All but the first two are the server's word. */
  empty:
    | 'searching'
    | 'unsearched'
    | 'still_reading'
    | 'out_of_budget'
    | 'filtered'
    | 'nothing_close'
    | 'nothing_cheaper'
    | 'all_dismissed'
    | null;
}

/** Null where there is no rate. */
export function priceIn(
  currency: string,
  { price, currency: own }: Pick<Snapshot, 'price' | 'currency'>,
  rates: Rates | null,
): DisplayPrice | null {
  if (own === currency) return { amount: price, currency, approximate: false };
  return rates && displayPrice({ minor: toMinor(price, own), currency: own }, currency, rates);
}

interface Taste {
  currency: string;
  rates: Rates | null;
  style: Style;
  preferredCategories: readonly Category[];
}

/** The held prices were converted into this currency at these rates. */
export const hasTodaysPrices = ({ answered }: HeldResult, currency: string, rates: Rates | null): boolean =>
  answered.budget.currency === currency && answered.ratesDate === (rates?.date ?? null);

/** The product whose page was scanned, at today's rates. */
export function originalOf(result: HeldResult, currency: string, rates: Rates | null): Original | null {
  const { original = null } = result;
  if (!original?.price || !original.currency || hasTodaysPrices(result, currency, rates)) return original;
  return {
    ...original,
    displayPrice: priceIn(currency, { price: original.price, currency: original.currency }, rates),
  };
}

/** The price that an item's lookalikes must stay under, if it is the original's piece. */
const priceToBeat = (itemId: string, original?: Original | null): DisplayPrice | null =>
  original?.itemId === itemId ? original.displayPrice : null;

/** As on the server, the minimum gives way to an original that costs less. */
export function budgetOf(itemId: string, budget: Budget, original?: Original | null): Budget {
  const price = priceToBeat(itemId, original);
  return price ? cheaperThan(price, budget) : budget;
}

/** Everything that does not depend on the slider: the items' order, and today's prices and scores. */
export function prepareItems(
  result: HeldResult,
  { currency, rates, style, preferredCategories }: Taste,
): HeldItem[] {
  const pricesHold = hasTodaysPrices(result, currency, rates);

  function update(match: Match): Match | [] {
    const price = pricesHold ? match.displayPrice : priceIn(currency, match, rates);
    const score = scoreOf(match, style);
    if (!price) return [];
    return pricesHold && score === match.score ? match : { ...match, displayPrice: price, score };
  }

  const original = originalOf(result, currency, rates);
  /** Other rates change a saving, and may leave none. */
  function updateAll(matches: Match[], itemId: string): Match[] {
    const updated = matches.flatMap(update);
    if (pricesHold || itemId !== original?.itemId) return updated;
    const { displayPrice: price } = original;
    if (!price) return updated.map((match) => ({ ...match, saving: undefined }));
    return updated.map((match) => withSaving(match, price)).filter(({ saving }) => saving);
  }

  const order = [
    ({ id }: HeldItem) => id !== original?.itemId,
    ({ category }: HeldItem) => !preferredCategories.includes(category),
    'index',
  ];
  return sortBy(itemsOf(result), order).map((item) => ({
    ...item,
    matches: updateAll(item.matches, item.id),
    options: item.options && updateAll(item.options, item.id),
    nearestPrice:
      pricesHold || !item.nearestPrice
        ? item.nearestPrice
        : priceIn(currency, { price: item.nearestPrice.amount, currency: item.nearestPrice.currency }, rates),
  }));
}

/** The server's rule on what the phone holds: in budget, one card per style in its closest colour, best twenty. */
function bestMatches(matches: readonly Match[], budget: Budget, style: Style): Match[] {
  const affordable = matches.filter((match) => withinBudget(match.displayPrice, budget));
  const closest = Object.values(groupBy(affordable, 'styleId')).flatMap(
    (colours) => minBy(colours, ({ similarity }) => -similarity) ?? [],
  );
  // `rank` answers with copies, and a card is drawn again whenever its object changes.
  const byId = new Map(closest.map((match) => [match.id, match]));
  return rank(closest, style).flatMap(({ id }) => byId.get(id) ?? []);
}

interface Filter {
  budget: Budget;
  style: Style;
  dismissedStyles: ReadonlySet<string>;
  /** The scan has its matches, found with the filters that the profile has now. */
  done: boolean;
  stillReading?: boolean;
  original?: Original | null;
  /** The latest reply was for this budget, at today's prices. */
  answered: boolean;
  /** A reply is on its way. */
  searching: boolean;
}

/** What the phone holds cannot show that a budget has nothing, since a reply stops at twenty. */
function whyEmpty(
  item: HeldItem,
  { done, stillReading, answered, searching, original }: Filter,
): ResultItem['empty'] {
  const { matches, nearestPrice, foundNone = matches.length === 0 || nearestPrice !== null } = item;
  if (!done || !foundNone || (nearestPrice && !answered)) return searching ? 'searching' : 'unsearched';
  if (nearestPrice) return 'out_of_budget';
  if (stillReading) return 'still_reading';
  if (item.emptiedBy) return 'filtered';
  if (matches.length > 0) return 'all_dismissed';
  return priceToBeat(item.id, original) ? 'nothing_cheaper' : 'nothing_close';
}

export function filterItem(item: HeldItem, position: number, filter: Filter): ResultItem {
  const { style, dismissedStyles } = filter;
  const budget = budgetOf(item.id, filter.budget, filter.original);
  const wanted = item.matches.filter(({ styleId }) => !dismissedStyles.has(styleId));
  const matches = bestMatches(wanted, budget, style);
  const view = { ...item, number: position + 1, matches };
  if (matches.length > 0) return { ...view, empty: null, nearestPrice: null };

  const known = [item.nearestPrice ?? [], wanted.map((match) => match.displayPrice)].flat();
  const outside = known.filter((price) => !withinBudget(price, budget));
  const nearestPrice =
    minBy(outside, ({ amount }) => Math.max(budget.min - amount, amount - budget.max)) ?? null;
  return { ...view, empty: whyEmpty(item, filter), nearestPrice };
}
