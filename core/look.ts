// The best set of products for one total. The server, the command line and the offline phone share this rule.
import type { LeftOut } from './api/look.ts';
import type { Match } from './api/products.ts';
import { bestSets, fills, optionIn, rivalGroups, type Option, type OptionSet } from './bestSets.ts';
import { toMajor, toMinor, type DisplayPrice } from './money.ts';
import { GARMENT_CATEGORIES, type Category } from './taxonomy.ts';

/** Under this a card says "Loosely similar", and only the shopper can pick it. */
const LOOSE_SIMILARITY = 0.45;

/** For all the items together. Past it, each item's options are thinned to an equal share. */
const MAX_OPTIONS = 480;
export const optionsEach = (items: number): number => Math.floor(MAX_OPTIONS / items);

/** More than all the scores of a look can add up to, so that one more garment always wins. */
const GARMENT_WORTH = 1e6;
const EXTRAS: readonly Category[] = ['bag', 'accessory', 'jewellery'];
const weightOf = (category: Category): number => (EXTRAS.includes(category) ? 1 : 2);

export interface Candidate {
  id: string;
  score: number;
  similarity: number;
  displayPrice: DisplayPrice;
  size?: Match['size'];
}

/** An item of the outfit, and what could stand in for it. Every price is in the look's currency. */
export interface LookItem<T extends Candidate> {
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

/**
 * An item's best close product at every price, cheapest first. No other can be in a best set, unless `rivals` other
 * items may take some: then it also has each product that no more than that many beat.
 */
export function frontier<T extends Candidate>(candidates: readonly T[], rivals = 0): T[] {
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
  const bestScores: number[] = [];
  for (const candidate of cheapestFirst) {
    if (candidate.score <= (bestScores[rivals] ?? -1) || candidate.id === kept.at(-1)?.id) continue;
    kept.push(candidate);
    const place = bestScores.findIndex((score) => score < candidate.score);
    bestScores.splice(place < 0 ? bestScores.length : place, 0, candidate.score);
  }
  return kept;
}

/** `count` of a frontier, evenly spread from the cheapest to the best, and one more at each end for each rival. */
export function thinned<T extends Candidate>(options: T[], count: number, rivals = 0): T[] {
  if (options.length <= count + 2 * rivals) return options;
  const bestFirst = [...options].sort((a, b) => b.score - a.score);
  const kept = new Set([...options.slice(0, rivals + 1), ...bestFirst.slice(0, rivals + 1)]);
  for (let step = 1; step < count - 1; step++)
    kept.add(options[Math.floor((step * options.length) / (count - 1))]!);
  return options.filter((option) => kept.has(option));
}

type Priced<T> = Option & { match: T };

const minorOf = ({ displayPrice }: Candidate): number => toMinor(displayPrice.amount, displayPrice.currency);
const worthOf = (category: Category, { score }: Candidate): number =>
  (GARMENT_CATEGORIES.includes(category) ? GARMENT_WORTH : 0) +
  weightOf(category) * Math.round((1 + score) * 1e4);

/** Without a limit nothing counts as a cost. That leaves one set at each step, which is quick enough for a moving slider. */
function solve<T extends Candidate>(
  items: readonly LookItem<T>[],
  hasLimit: boolean,
): OptionSet<Priced<T>>[] {
  const fixedIds = items.map(({ fixed, skipped }) => !skipped && fixed?.id);
  // A product that is fixed for two items stays with the first.
  const kept = items.map(({ fixed }, place) =>
    fixed && fixedIds.indexOf(fixed.id) === place ? fixed : undefined,
  );
  const free = items.map(({ candidates, skipped }, place) =>
    kept[place] || skipped ? [] : candidates.filter((one) => !fixedIds.includes(one.id) && !isLoose(one)),
  );
  const groups = rivalGroups(free.map((candidates) => candidates.map(({ id }) => id)));

  const slots = items.map(({ category }, place) => {
    const rivals = groups.find((group) => group.includes(place))!.length - 1;
    const fixed = kept[place];
    const matches = fixed
      ? [fixed]
      : thinned(frontier(free[place]!, rivals), optionsEach(items.length), rivals);
    const options = matches.map((match) => ({
      match,
      productId: match.id,
      cost: hasLimit ? minorOf(match) : 0,
      worth: worthOf(category, match),
    }));
    return { options, isRequired: fixed !== undefined };
  });
  return bestSets(slots, groups);
}

function whyLeftOut(
  { itemId, skipped, candidates, nearestPrice }: LookItem<Candidate>,
  leastLimit: number | null,
): LeftOut {
  if (skipped) return { itemId, reason: 'skipped', leastLimit: null };
  if (leastLimit !== null) return { itemId, reason: 'over_limit', leastLimit };
  const cause = candidates.every(isLoose) ? nearestPrice && { nearestPrice } : { taken: true };
  return { itemId, reason: 'no_match', leastLimit, ...cause };
}

/**
 * Answers with the function that gives the look for a total: at most one product an item and none twice, with as
 * many garments as fit, and then the greatest sum of weight × (1 + score). Of two as good, the cheaper wins. The
 * first total that is asked for solves them all.
 */
export function planLooks<T extends Candidate>(
  items: readonly LookItem<T>[],
  currency: string,
): (limit: number | null) => Look<T> {
  // In one order for every caller, so that all break a tie alike.
  const sorted = [...items].sort((a, b) => (a.itemId < b.itemId ? -1 : 1));
  const priceOf = ({ cost }: OptionSet<unknown>): number => toMajor({ minor: cost, currency });
  let everyTotal: OptionSet<Priced<T>>[] | undefined;

  return (limit) => {
    const sets = limit === null ? solve(sorted, false) : (everyTotal ??= solve(sorted, true));
    const dearer = sets.filter((set, at) => at > 0 && priceOf(set) > (limit ?? Infinity));
    const best = sets[sets.length - dearer.length - 1]!;
    const picks: Look<T>['picks'] = [];
    const leftOut: LeftOut[] = [];
    for (const item of items) {
      const slot = sorted.indexOf(item);
      const match = optionIn(best, slot)?.match;
      const next = match ? undefined : dearer.find((set) => fills(set, slot));
      if (match) picks.push({ itemId: item.itemId, match, fixed: match === item.fixed });
      else leftOut.push(whyLeftOut(item, next ? priceOf(next) : null));
    }
    return {
      total: toMajor({ minor: picks.reduce((sum, { match }) => sum + minorOf(match), 0), currency }),
      currency,
      approximate: picks.some(({ match }) => match.displayPrice.approximate),
      limit,
      picks,
      leftOut,
      sizesToCheck: picks.filter(({ match }) => match.size?.fit === 'unknown').length,
    };
  };
}

export const priceOfLook = ({ total, currency, approximate }: Look<unknown>): DisplayPrice => ({
  amount: total,
  currency,
  approximate,
});

type Named = { category: Category; description: string };

/** Each different description, with clothes before extras, as it reads inside a sentence. */
export const mainPieces = (items: readonly Named[]): string[] => [
  ...new Set(
    [2, 1]
      .flatMap((weight) => items.filter(({ category }) => weightOf(category) === weight))
      .map(({ description }) => description.replace(/^\p{Lu}(?=\p{Ll})/u, (letter) => letter.toLowerCase())),
  ),
];

/** "Black jacket and blue jeans". */
export function nameOfLook(items: readonly Named[]): string | undefined {
  const name = mainPieces(items).slice(0, 2).join(' and ');
  return name ? name.charAt(0).toUpperCase() + name.slice(1) : undefined;
}
