import { TIERS, type Tier } from '../../../../core/taxonomy.ts';
import { lowestPassing } from '../lowestPassing.ts';
import type { Wish } from '../types.ts';
import { Leaders } from './Leaders.ts';
import type { Section } from './Section.ts';
import { Walk } from './Walk.ts';

/** Several times what the store's rounding does to an inner product. */
const ROUNDING = 0.005;
const STEP = 0.001;

export interface Shortlist {
  styles: string[];
  /** About the most that a style which was left out can score. Null when none was. */
  scoreToBeat: number | null;
}

/** The `count` styles that seem to score best. */
export function shortlist({ partition }: Section, wish: Wish, count: number): Shortlist {
  const walk = new Walk(partition, wish);

  let best: { styleId: string; tier: Tier; likeness: number; score: number }[] = [];
  // The favoured tier goes first, and sets a bar that the others seldom reach.
  for (const tier of TIERS.toSorted((a, b) => wish.score(b, 1) - wish.score(a, 1))) {
    const toBeat = best[count - 1]?.score ?? 0;
    if (wish.score(tier, 1) < toBeat) break;
    const needed = STEP * lowestPassing((steps) => wish.score(tier, steps * STEP) >= toBeat);
    const leaders = new Leaders(count, Math.max(needed, wish.floor - ROUNDING));
    walk.through(tier, leaders);
    const scored = leaders.list.map((leader) => ({
      ...leader,
      tier,
      score: wish.score(tier, leader.likeness),
    }));
    best = [...best, ...scored].sort((a, b) => b.score - a.score).slice(0, count);
  }
  const last = best[count - 1];
  return {
    styles: best.map(({ styleId }) => styleId),
    scoreToBeat: last ? wish.score(last.tier, last.likeness - ROUNDING) : null,
  };
}
