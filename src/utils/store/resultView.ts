// What the screen shows of a scan: the held reply where it answers the terms, and otherwise a preview from it.
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import upperFirst from 'lodash/upperFirst';
import type { ScanLook } from '../../../core/api/look';
import type { Match } from '../../../core/api/products';
import type { Item } from '../../../core/api/scans';
import type { Budget } from '../../../core/budget';
import type { Rates } from '../../../core/money';
import { itemNames } from '../../../core/names';
import { previewScan, priceToBeat, type Found, type Preview } from '../../../core/preview';
import type { Category } from '../../../core/taxonomy';
import { replyOf } from './heldResult';
import type { RootState } from './reducer';
import { selectHidden, selectTerms } from './resultTerms';
import { selectRates, selectScan } from './selectors';
import type { HeldResult, Reply, ResultTerms } from './types';

export interface ResultItem extends Item {
  /** Counted from 1 in the list's order, for the badge on the photo. */
  number: number;
  /** Its description, told apart from a namesake's. */
  name: string;
  /** Why there are no matches; null when there are some. All but the first two are the server's word. */
  empty:
    | 'searching'
    | 'unsearched'
    | 'still_reading'
    | 'more_shops'
    | 'out_of_budget'
    | 'filtered'
    | 'nothing_close'
    | 'nothing_cheaper'
    | null;
}

interface PreviewContext {
  hidden: ReadonlySet<string>;
  rates: Rates | null;
  picked?: Record<string, Match>;
}

export function previewOf(
  reply: Found,
  asked: ResultTerms | null,
  { budget: { currency }, style, picks, skips, filters, ratesDate }: ResultTerms,
  { hidden, rates, picked = {} }: PreviewContext,
): (budget: Budget) => Preview {
  // A card shows its own size and condition, but nothing tells whether it suits another department.
  const suits = !asked || [asked.filters.department, 'all'].includes(filters.department);
  const isWanted = ({ styleId, secondHand, size }: Match): boolean =>
    suits &&
    !hidden.has(styleId) &&
    !(filters.newOnly && secondHand) &&
    !(filters.knownSizeOnly && size?.fit === 'unknown');
  const pricesHold = asked?.budget.currency === currency && asked.ratesDate === ratesDate;
  const terms = { currency, style, rates: pricesHold ? null : rates, isWanted, picks, skips, picked };
  return previewScan(reply, terms);
}

/** A result as it would open now. */
export function selectPreview(
  state: RootState,
  scanId: string,
  held: HeldResult,
): { items: Item[]; look: ScanLook } {
  const terms = selectTerms(state, scanId);
  const context = {
    hidden: selectHidden(state),
    rates: selectRates(state),
    picked: selectScan(state, scanId)?.picked,
  };
  const { items, lookAt } = previewOf(replyOf(held), held.terms, terms, context)(terms.budget);
  return { items, look: lookAt(terms.limit) };
}

/** Null where the reply cannot tell: its lists stop at twenty, so they never show that other terms have nothing. */
function whyEmpty(
  item: Item,
  reply: Reply,
  asked: ResultTerms | null,
  terms: ResultTerms,
): ResultItem['empty'] {
  const { matches, nearestPrice, emptiedBy } = reply.items.find(({ id }) => id === item.id)!;
  const holds = (term: keyof ResultTerms): boolean => !asked || isEqual(asked[term], terms[term]);
  if (reply.status !== 'done' || matches.length > 0 || !holds('filters') || !holds('hidden')) return null;
  if (nearestPrice) return asked && holds('budget') && holds('ratesDate') ? 'out_of_budget' : null;
  if (reply.stillReading) return 'still_reading';
  if (emptiedBy) return 'filtered';
  if (item.moreShops) return 'more_shops';
  return priceToBeat(item.id, reply.original) ? 'nothing_cheaper' : 'nothing_close';
}

interface Listing {
  reply: Reply;
  asked: ResultTerms | null;
  terms: ResultTerms;
  preferred: readonly Category[] | undefined;
  /** The server could not be asked. */
  failed: boolean;
}

/** The original's piece comes first, and then the preferred categories. */
export function listItems(items: Item[], { reply, asked, terms, preferred, failed }: Listing): ResultItem[] {
  const order = [
    ({ id }: Item) => id !== reply.original?.itemId,
    ({ category }: Item) => !preferred?.includes(category),
  ];
  const names = itemNames(items);
  const unknown = failed ? 'unsearched' : 'searching';
  return sortBy(items, order).map((item, position) => ({
    ...item,
    number: position + 1,
    name: upperFirst(names[item.id]),
    moreShops: failed && item.moreShops === 'searching' ? 'unreachable' : item.moreShops,
    ...(item.matches.length > 0
      ? { empty: null, nearestPrice: null }
      : { empty: whyEmpty(item, reply, asked, terms) ?? unknown }),
  }));
}
