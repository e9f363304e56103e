// What the screen shows of a scan: the held reply where it answers the terms, and otherwise a preview from it.
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import upperFirst from 'lodash/upperFirst';
import type { Match } from '../../../core/api/products';
import type { Item } from '../../../core/api/scans';
import type { Budget } from '../../../core/budget';
import { itemNames } from '../../../core/names';
import { previewScan, priceToBeat, type Preview } from '../../../core/preview';
import type { Category } from '../../../core/taxonomy';
import type { RootState } from './reducer';
import { selectHidden } from './resultTerms';
import { selectRates, selectScan } from './selectors';
import type { Reply, ResultTerms } from './types';

/** The server's word on an item without matches. */
type Cause =
  'still_reading' | 'more_shops' | 'out_of_budget' | 'filtered' | 'nothing_close' | 'nothing_cheaper';

export interface ResultItem extends Item {
  /** Counted from 1 in the list's order, for the badge on the photo. */
  number: number;
  /** Its description, told apart from a namesake's. */
  name: string;
  /** Why there are no matches; null when there are some. */
  empty: Cause | 'searching' | 'unsearched' | null;
}

export function previewOf(state: RootState, reply: Reply, terms: ResultTerms): (budget: Budget) => Preview {
  const {
    budget: { currency },
    filters,
    ratesDate,
  } = terms;
  const [asked, hidden] = [reply.terms, selectHidden(state)];
  // A card shows its own size and condition, but nothing tells whether it suits another department.
  const suits = !asked || [asked.filters.department, 'all'].includes(filters.department);
  const isWanted = ({ styleId, secondHand, size }: Match): boolean =>
    suits &&
    !hidden.has(styleId) &&
    !(filters.newOnly && secondHand) &&
    !(filters.knownSizeOnly && size?.fit === 'unknown');
  const pricesHold = asked?.budget.currency === currency && asked.ratesDate === ratesDate;
  const rates = pricesHold ? null : selectRates(state);
  const picked = selectScan(state, reply.id)?.picked ?? {};
  return previewScan(reply, { ...terms, currency, rates, isWanted, picked });
}

/** Null where the reply cannot tell: its lists stop at twenty, so they never show that other terms have nothing. */
function whyEmpty(itemId: string, reply: Reply, terms: ResultTerms): Cause | null {
  const { matches, nearestPrice, emptiedBy, moreShops } = reply.items.find(({ id }) => id === itemId)!;
  const holds = (term: keyof ResultTerms): boolean => !reply.terms || isEqual(reply.terms[term], terms[term]);
  if (reply.status !== 'done' || matches.length > 0 || !holds('filters') || !holds('hidden')) return null;
  if (moreShops === 'searching') return 'more_shops';
  if (nearestPrice) return reply.terms && holds('budget') && holds('ratesDate') ? 'out_of_budget' : null;
  if (reply.stillReading) return 'still_reading';
  if (emptiedBy) return 'filtered';
  if (moreShops) return 'more_shops';
  return priceToBeat(itemId, reply.original) ? 'nothing_cheaper' : 'nothing_close';
}

/** The original's piece comes first, and then the preferred categories. `failed` says that no reply is on its way. */
export function listItems(
  items: Item[],
  reply: Reply,
  terms: ResultTerms,
  { preferred, failed }: { preferred?: Category[]; failed: boolean },
): ResultItem[] {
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
    empty: item.matches.length > 0 ? null : (whyEmpty(item.id, reply, terms) ?? unknown),
  }));
}
