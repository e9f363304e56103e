import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import uniqBy from 'lodash/uniqBy';
import { normalize, schema } from 'normalizr';
import type { FixedPick } from '../../../core/api/look';
import type { Match } from '../../../core/api/products';
import type { Item, Scan } from '../../../core/api/scans';
import { withinBudget } from '../../../core/budget';
import { isLoose } from '../../../core/look';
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
const itemList = [new schema.Entity<Item>('items', { matches: [matchEntity], options: [matchEntity] })];

/** Not normalizr's `denormalize`, which copies each match. */
export const itemsOf = ({ itemIds, items, matches }: HeldResult): HeldItem[] =>
  itemIds.map((id) => {
    const item = items[id]!;
    const matchAt = (key: string): Match => matches[key]!;
    return { ...item, matches: item.matches.map(matchAt), options: item.options?.map(matchAt) };
  });

/** A reply is the whole truth about its budget, down to its last match. It says nothing of the rest. */
function outlives(
  held: Match,
  { matches: reply, nearestPrice, options }: Item,
  { budget, style }: Scan,
): boolean {
  if (reply.length === 0 && !nearestPrice) return false;
  if (!withinBudget(held.displayPrice, budget)) return true;
  if (reply.some(({ styleId }) => styleId === held.styleId)) return false;
  const score = scoreOf(held, style);
  const last = reply[MATCHES_PER_ITEM - 1];
  if (last === undefined || score >= last.score) return false;
  // The options are the best at every price. One that would beat them is gone or dearer, and must not be picked.
  const isAsGood = (option: Match): boolean =>
    option.displayPrice.amount <= held.displayPrice.amount && option.score >= score;
  return !options || isLoose(held) || options.some(isAsGood);
}

interface Context {
  earlier: HeldResult | undefined;
  ratesDate: string | null;
  /** The server leaves these out, but Undo needs them back at once. */
  dismissedStyles: ReadonlySet<string>;
  filters?: string;
  /** The phone's own, which the server may not have heard of yet. */
  picks?: readonly FixedPick[];
}

/** What was found for an item says nothing of it once it is corrected. */
const isUnchanged = (before: Item, item: Item): boolean =>
  before.id === item.id && before.description === item.description && isEqual(before.box, item.box);

function holdItem(item: Item, before: HeldItem | undefined, scan: Scan, context: Context): HeldItem {
  const isOwn = ({ itemId }: { itemId: string }): boolean => itemId === item.id;
  const lostPick = scan.look?.lost.find(isOwn)?.productId;
  const held = before?.matches.filter(({ id }) => id !== lostPick) ?? [];
  const kept = differenceBy(held, item.matches, 'id').filter(
    (match) => context.dismissedStyles.has(match.styleId) || outlives(match, item, scan),
  );

  const pickedId = context.picks?.find(isOwn)?.productId;
  const replied =
    scan.look?.picks.filter((pick) => isOwn(pick) && pick.fixed).map(({ match }) => match) ?? [];
  const picked = [...item.matches, ...held, ...(before?.options ?? [])].find(
    ({ id }) => id === pickedId && id !== lostPick,
  );
  return {
    ...item,
    matches: [...item.matches, ...kept].slice(0, HELD_PER_ITEM),
    options: uniqBy([...replied, ...(item.options ?? []), ...(picked ? [picked] : [])], 'id'),
    foundNone: item.matches.length === 0,
    lostPick,
  };
}

/** Adds a reply to what the phone already holds of the scan. */
export function holdResult(scan: Scan, context: Context): HeldResult {
  const { earlier, ratesDate, filters } = context;
  const sameTerms =
    earlier?.answered.budget.currency === scan.budget.currency &&
    earlier.answered.ratesDate === ratesDate &&
    earlier.answered.filters === filters;
  const earlierItems = sameTerms ? itemsOf(earlier) : [];
  const merged = scan.items.map((item) =>
    holdItem(
      item,
      earlierItems.find((before) => isUnchanged(before, item)),
      scan,
      context,
    ),
  );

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
  const { budget, style, stillReading } = scan;
  const [done, whole] = [scan.status === 'done', typeof scan.look?.limit === 'number'];
  return {
    itemIds,
    items,
    matches,
    people: scan.people,
    original: scan.original,
    answered: { done, budget, style, whole, stillReading, filters, ratesDate, at: Date.now() },
  };
}
