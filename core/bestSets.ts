// The best set of products at every total, by Nemhauser and Ullmann's method: a set that a cheaper one beats cannot
// grow into a best one, so it is dropped at each step.

/** One product for one slot. Costs and worths are whole, so sums are exact. */
export interface Option {
  productId: string;
  cost: number;
  worth: number;
}

export interface Slot<T extends Option> {
  /** Cheapest first. */
  options: readonly T[];
  /** No set leaves it empty. */
  isRequired: boolean;
}

/** One option, two smaller sets, or nothing. `filled` has a bit for each slot's place in its list. */
export interface OptionSet<T> {
  cost: number;
  worth: number;
  filled: number;
  option?: T;
  one?: OptionSet<T>;
  other?: OptionSet<T>;
}

/** Past this many sets, those that are hardly better than a cheaper one go too. */
const MAX_SETS = 1500;
/** The most pairs of sets that joining two lists may try, unless one slot's options alone need more. */
const MAX_PAIRS = 60_000;
const EMPTY = { cost: 0, worth: 0, filled: 0 };

export const fills = ({ filled }: OptionSet<unknown>, slot: number): boolean => (filled & (1 << slot)) !== 0;

export function optionIn<T>(set: OptionSet<T>, slot: number): T | undefined {
  if (!fills(set, slot)) return undefined;
  return set.option ?? optionIn(set.one!, slot) ?? optionIn(set.other!, slot);
}

const hasProduct = ({ option, one, other }: OptionSet<Option>, id: string): boolean =>
  option ? option.productId === id : one !== undefined && (hasProduct(one, id) || hasProduct(other!, id));

/** Keeps the best set, and each that gains much on the one before. So the cheapest way to fill one more slot stays. */
function withinBound<T>(sets: OptionSet<T>[], most: number): OptionSet<T>[] {
  let kept = sets;
  for (let grain = 4; kept.length > most; grain *= 2) {
    let least = 0;
    kept = sets.filter(({ worth }, at) => {
      if (worth < least && at < sets.length - 1) return false;
      least = worth + grain;
      return true;
    });
  }
  return kept;
}

/** Merges `rivals` with each of `sets` plus `added`, and drops any set that one as cheap equals or beats. */
function merge<T extends Option>(
  rivals: readonly OptionSet<T>[],
  sets: readonly OptionSet<T>[],
  added: OptionSet<T>,
  unlessHolding?: string,
): OptionSet<T>[] {
  const merged: OptionSet<T>[] = [];
  let [next, best] = [0, -1];
  const keep = (set: OptionSet<T>): void => {
    if (set.worth <= best) return;
    if (merged.length > 0 && merged[merged.length - 1]!.cost === set.cost) merged.pop();
    merged.push(set);
    best = set.worth;
  };
  for (const set of sets) {
    const cost = set.cost + added.cost;
    const worth = set.worth + added.worth;
    while (next < rivals.length && rivals[next]!.cost <= cost) keep(rivals[next++]!);
    if (worth <= best || (unlessHolding && hasProduct(set, unlessHolding))) continue;
    keep({ cost, worth, filled: set.filled | added.filled, option: undefined, one: set, other: added });
  }
  while (next < rivals.length) keep(rivals[next++]!);
  return merged;
}

/** The best sets of some slots, filled in this order, with no product twice. */
function fillInOrder<T extends Option>(slots: readonly Slot<T>[], order: readonly number[]): OptionSet<T>[] {
  let sets: OptionSet<T>[] = [EMPTY];
  for (const place of order) {
    const { options, isRequired } = slots[place]!;
    const before = sets;
    sets = isRequired ? [] : before;
    for (const option of options) {
      const { cost, worth, productId } = option;
      const alone = { cost, worth, filled: 1 << place, option, one: undefined, other: undefined };
      sets = merge(sets, before, alone, productId);
    }
    sets = withinBound(sets, Math.max((4 * MAX_SETS) / order.length ** 2, 60));
  }
  return sets;
}

/** The places of the lists, grouped so that no product is in two groups. */
export function rivalGroups(productIds: readonly (readonly string[])[]): number[][] {
  let groupOf = productIds.map((_, place) => place);
  const firstWith = new Map<string, number>();
  productIds.forEach((ids, place) => {
    for (const id of ids) {
      if (!firstWith.has(id)) firstWith.set(id, place);
      const [theirs, own] = [groupOf[firstWith.get(id)!]!, groupOf[place]!];
      if (theirs !== own) groupOf = groupOf.map((group) => (group === own ? theirs : group));
    }
  });
  return [...new Set(groupOf)].map((group) =>
    groupOf.flatMap((own, place) => (own === group ? [place] : [])),
  );
}

/**
 * Cheapest first, for up to 31 slots in their `rivalGroups`. A group is filled from both ends, so that a product goes
 * to the slot that would lose more without it. That is exact for two rivals.
 */
export function bestSets<T extends Option>(
  slots: readonly Slot<T>[],
  groups: readonly (readonly number[])[],
): OptionSet<T>[] {
  let sets: OptionSet<T>[] = [EMPTY];
  for (const group of groups) {
    const backwards = group.length > 1 ? fillInOrder(slots, [...group].reverse()) : [];
    const own = merge(fillInOrder(slots, group), backwards, EMPTY);
    const options = group.reduce((count, place) => count + slots[place]!.options.length, 0);
    const before = sets;
    sets = [];
    for (const added of withinBound(own, Math.max(MAX_PAIRS / before.length, options + 1)))
      sets = merge(sets, before, added);
    sets = withinBound(sets, MAX_SETS);
  }
  return sets;
}
