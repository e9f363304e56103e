import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import { normalize, schema } from 'normalizr';
import type { Match } from '../../../core/api/products';
import type { Item, Scan } from '../../../core/api/scans';
import { withinBudget } from '../../../core/budget';
import { MATCHES_PER_ITEM, scoreOf } from '../../../core/ranking';
import type { HeldItem, HeldResult } from './types';

/** The latest reply's twenty, and as many again from earlier budgets for the slider to draw on. */
const HELD_PER_ITEM = 2 * MATCHES_PER_ITEM;

// A match's id is its product's, but its score belongs to the item, and two items can match one product.
const matchEntity = new schema.Entity<Match>(
  'matches',
  {},
  { idAttribute: (match, item) => `${item.id}/${match.id}` },
);
const itemList = [new schema.Entity<Item>('items', { matches: [matchEntity] })];

/** Not normalizr's `denormalize`, which copies each match. */
export const itemsOf = ({ itemIds, items, matches }: HeldResult): HeldItem[] =>
  itemIds.map((id) => ({ ...items[id]!, matches: items[id]!.matches.map((key) => matches[key]!) }));

/** A reply is the whole truth about its budget, down to its last match. It says nothing of the rest. */
function outlives(held: Match, { matches: reply, nearestPrice }: Item, { budget, style }: Scan): boolean {
  if (reply.length === 0 && !nearestPrice) return false;
  if (!withinBudget(held.displayPrice, budget)) return true;
  if (reply.some(({ styleId }) => styleId === held.styleId)) return false;
  const last = reply[MATCHES_PER_ITEM - 1];
  return last !== undefined && scoreOf(held, style) < last.score;
}

interface Context {
  earlier: HeldResult | undefined;
  ratesDate: string | null;
  /** The server leaves these out, but Undo needs them back at once. */
  dismissedStyles: ReadonlySet<string>;
}

/** Adds a reply to what the phone already holds of the scan. */
export function holdResult(scan: Scan, { earlier, ratesDate, dismissedStyles }: Context): HeldResult {
  const samePrices =
    earlier?.answered.budget.currency === scan.budget.currency && earlier.answered.ratesDate === ratesDate;
  const earlierItems = samePrices ? itemsOf(earlier) : [];

  const merged = scan.items.map((item) => {
    const held = earlierItems.find(({ id }) => id === item.id)?.matches ?? [];
    const unlisted = differenceBy(held, item.matches, 'id');
    const kept = unlisted.filter(
      (match) => dismissedStyles.has(match.styleId) || outlives(match, item, scan),
    );
    const matches = [...item.matches, ...kept].slice(0, HELD_PER_ITEM);
    return { ...item, matches, foundNone: item.matches.length === 0 };
  });

  const { result: itemIds, entities } = normalize<
    Item,
    Partial<Pick<HeldResult, 'items' | 'matches'>>,
    string[]
  >(merged, itemList);
  const { items = {}, matches = {} } = entities;
  // An unchanged match stays the same object, so that its card is not drawn again.
  for (const [key, match] of Object.entries(earlier?.matches ?? {})) {
    if (isEqual(matches[key], match)) matches[key] = match;
  }
  const { budget, style } = scan;
  return {
    itemIds,
    items,
    matches,
    answered: { done: scan.status === 'done', budget, style, at: Date.now(), ratesDate },
  };
}
