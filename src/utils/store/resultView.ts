import groupBy from 'lodash/groupBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import type { Match, Snapshot } from '../../../core/api/products';
import type { Item } from '../../../core/api/scans';
import { withinBudget, type Budget } from '../../../core/budget';
import { displayPrice, toMinor, type DisplayPrice, type Rates } from '../../../core/money';
import { rank, scoreOf } from '../../../core/ranking';
import type { Category, Style } from '../../../core/taxonomy';
import { itemsOf } from './heldResult';
import type { HeldResult } from './types';

export interface ResultItem extends Item {
  /** Counted from 1 in the list's order, for the badge on the photo. */
  number: number;
  /** Why there are no matches; null when there are some. */
  empty: 'searching' | 'out_of_budget' | 'nothing_close' | null;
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

/** Everything that does not depend on the slider: the items' order, and today's prices and scores. */
export function prepareItems(
  result: HeldResult,
  { currency, rates, style, preferredCategories }: Taste,
): Item[] {
  const { budget, ratesDate } = result.answered;
  const pricesHold = budget.currency === currency && ratesDate === (rates?.date ?? null);

  function update(match: Match): Match | [] {
    const price = pricesHold ? match.displayPrice : priceIn(currency, match, rates);
    const score = scoreOf(match, style);
    if (!price) return [];
    return pricesHold && score === match.score ? match : { ...match, displayPrice: price, score };
  }

  return sortBy(itemsOf(result), ({ category }) => !preferredCategories.includes(category), 'index').map(
    (item) => ({
      ...item,
      matches: item.matches.flatMap(update),
      nearestPrice:
        pricesHold || !item.nearestPrice
          ? item.nearestPrice
          : priceIn(
              currency,
              { price: item.nearestPrice.amount, currency: item.nearestPrice.currency },
              rates,
            ),
    }),
  );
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
  /** The scan has its matches. */
  done: boolean;
  /** A reply for this budget is on its way. */
  awaitingReply: boolean;
}

export function filterItem(item: Item, position: number, filter: Filter): ResultItem {
  const { budget, style, dismissedStyles, done, awaitingReply } = filter;
  const wanted = item.matches.filter(({ styleId }) => !dismissedStyles.has(styleId));
  const view = {
    ...item,
    number: position + 1,
    matches: bestMatches(wanted, budget, style),
    nearestPrice: null,
  };
  if (view.matches.length > 0) return { ...view, empty: null };
  if (!done) return { ...view, empty: 'searching' };
  if (item.matches.length === 0 && !item.nearestPrice) return { ...view, empty: 'nothing_close' };
  if (awaitingReply) return { ...view, empty: 'searching' };

  const known = [item.nearestPrice ?? [], wanted.map((match) => match.displayPrice)].flat();
  if (known.length === 0) return { ...view, empty: 'nothing_close' };
  const outside = known.filter((price) => !withinBudget(price, budget));
  const nearestPrice =
    minBy(outside, ({ amount }) => Math.max(budget.min - amount, amount - budget.max)) ?? null;
  return { ...view, empty: 'out_of_budget', nearestPrice };
}
