// The best set of products for one total. The server, the command line and the offline phone share this rule.
import type { LeftOut } from './api/look.ts';
import { toMajor, toMinor, type DisplayPrice } from './money.ts';
import type { Category } from './taxonomy.ts';

/** Under this a card says "Loosely similar", and only the shopper can pick it. */
const LOOSE_SIMILARITY = 0.45;

const EXTRAS: readonly Category[] = ['bag', 'accessory', 'jewellery'];
const weightOf = (category: Category): number => (EXTRAS.includes(category) ? 1 : 2);

export interface Candidate {
  id: string;
  score: number;
  similarity: number;
  displayPrice: DisplayPrice;
}

/** An item of the outfit, and what could stand in for it. Every price is in the look's currency. */
export interface Piece<T extends Candidate> {
  itemId: string;
  category: Category;
  candidates: readonly T[];
  /** The shopper's own pick, which stays whatever it costs. */
  fixed?: T;
  skipped?: boolean;
  /** The price of a match that the band for one piece keeps out. */
  nearestPrice?: DisplayPrice | null;
}

export interface Look<T> {
  /** What the picks cost together. */
  total: number;
  currency: string;
  approximate: boolean;
  /** The total that was asked for, if any. Only fixed picks can pass it. */
  limit: number | null;
  picks: { itemId: string; match: T; fixed: boolean }[];
  leftOut: LeftOut[];
  sizesToCheck?: number;
}

export const isLoose = ({ similarity }: Pick<Candidate, 'similarity'>): boolean =>
  similarity < LOOSE_SIMILARITY;

/** An item's best product at every price, cheapest first. No other can be in a best set. */
export function frontier<T extends Candidate>(candidates: readonly T[]): T[] {
  const cheapestFirst = candidates
    .filter((candidate) => !isLoose(candidate))
    .sort(
      (a, b) =>
        a.displayPrice.amount - b.displayPrice.amount ||
        b.score - a.score ||
        b.similarity - a.similarity ||
        (a.id < b.id ? -1 : 1),
    );
  const kept: T[] = [];
  for (const candidate of cheapestFirst)
    if (candidate.score > (kept.at(-1)?.score ?? -1)) kept.push(candidate);
  return kept;
}

/** A set of picks, as its last pick and the set before that. Costs and worths are whole, so sums are exact. */
interface Basket<T> {
  cost: number;
  worth: number;
  last?: { itemId: string; match: T; before: Basket<T> };
}

/** Merges `rivals` with each of `baskets` plus one pick, and drops any set that one as cheap equals or beats. */
function withPick<T extends Candidate>(
  rivals: readonly Basket<T>[],
  baskets: readonly Basket<T>[],
  { itemId, category }: Piece<T>,
  match: T,
): Basket<T>[] {
  const price = toMinor(match.displayPrice.amount, match.displayPrice.currency);
  const gain = weightOf(category) * Math.round((1 + match.score) * 1e4);
  const merged: Basket<T>[] = [];
  let [next, best] = [0, -1];
  const keep = (basket: Basket<T>): void => {
    if (basket.worth <= best) return;
    if (merged[merged.length - 1]?.cost === basket.cost) merged.pop();
    merged.push(basket);
    best = basket.worth;
  };
  for (const before of baskets) {
    const cost = before.cost + price;
    const worth = before.worth + gain;
    while (next < rivals.length && rivals[next]!.cost <= cost) keep(rivals[next++]!);
    if (worth > best) keep({ cost, worth, last: { itemId, match, before } });
  }
  rivals.slice(next).forEach(keep);
  return merged;
}

function pickIn<T>(basket: Basket<T>, itemId: string): T | undefined {
  let { last } = basket;
  while (last && last.itemId !== itemId) last = last.before.last;
  return last?.match;
}

/**
 * The best set at every total, cheapest first (Nemhauser and Ullmann's method). A set that a cheaper one beats
 * cannot grow into a best one, so it is dropped after each piece.
 */
function bestBaskets<T extends Candidate>(pieces: readonly Piece<T>[]): Basket<T>[] {
  let baskets: Basket<T>[] = [{ cost: 0, worth: 0 }];
  // In one order for every caller, so that all break a tie alike.
  for (const piece of [...pieces].sort((a, b) => (a.itemId < b.itemId ? -1 : 1))) {
    if (piece.skipped) continue;
    const before = baskets;
    baskets = piece.fixed
      ? withPick([], before, piece, piece.fixed)
      : frontier(piece.candidates).reduce((rivals, match) => withPick(rivals, before, piece, match), before);
  }
  return baskets;
}

/**
 * Solves every total at once, and answers with the function that reads off the look for one: at most one product
 * an item, within the limit, with the greatest sum of weight × (1 + score). Of two as good, the cheaper wins.
 */
export function planLooks<T extends Candidate>(
  pieces: readonly Piece<T>[],
  currency: string,
): (limit: number | null) => Look<T> {
  const baskets = bestBaskets(pieces);
  const priceOf = ({ cost }: Basket<T>): number => toMajor({ minor: cost, currency });

  return (limit) => {
    const dearer = baskets.filter((basket, at) => at > 0 && priceOf(basket) > (limit ?? Infinity));
    const best = baskets[baskets.length - dearer.length - 1]!;
    const look: Look<T> = {
      total: priceOf(best),
      currency,
      approximate: false,
      limit,
      picks: [],
      leftOut: [],
    };
    for (const { itemId, fixed, skipped } of pieces) {
      const match = pickIn(best, itemId);
      if (match) {
        look.picks.push({ itemId, match, fixed: match === fixed });
        look.approximate ||= match.displayPrice.approximate;
      } else {
        const next = skipped ? undefined : dearer.find((basket) => pickIn(basket, itemId));
        const reason = skipped ? 'skipped' : next ? 'over_limit' : 'no_match';
        look.leftOut.push({ itemId, reason, leastLimit: next ? priceOf(next) : null });
      }
    }
    return look;
  };
}

export const priceOfLook = ({ total, currency, approximate }: Look<unknown>): DisplayPrice => ({
  amount: total,
  currency,
  approximate,
});

/** "Black jacket and blue jeans": the first two pieces, with clothes before extras. */
export function nameOfLook(
  items: readonly { category: Category; description: string }[],
): string | undefined {
  const main = [2, 1].flatMap((weight) => items.filter(({ category }) => weightOf(category) === weight));
  const [first, second] = new Set(main.map(({ description }) => description));
  if (!first) return undefined;
  const rest = second ? ` and ${second.replace(/^\p{Lu}(?=\p{Ll})/u, (letter) => letter.toLowerCase())}` : '';
  return first.charAt(0).toUpperCase() + first.slice(1) + rest;
}
