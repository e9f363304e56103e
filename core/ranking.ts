import { STYLES, TIERS, type Category, type Style, type Tier } from './taxonomy.ts';

export const MATCHES_PER_ITEM = 20;
export const SIGNAL_WINDOW = 200;
const SIGNALS_NEEDED = 10;
const NEUTRAL_PREFERENCE = 0.5;

export const SIGNAL_EVENTS = ['click', 'save', 'dismiss'] as const;
export type SignalEvent = (typeof SIGNAL_EVENTS)[number];
const SIGNAL_WEIGHT: Record<SignalEvent, number> = { click: 1, save: 2, dismiss: 0 };

export interface Signal {
  event: SignalEvent;
  tier: Tier;
  category: Category;
}

export interface Rankable {
  id: string;
  tier: Tier;
  similarity: number;
  preference: number;
}

/** 1 for the style's own tier, 0.5 for its neighbour, 0 for the opposite end. */
export const tierFit = (tier: Tier, style: Style): number =>
  1 - Math.abs(TIERS.indexOf(tier) - STYLES.indexOf(style)) / 2;

/** The share of weighted clicks and saves that went to this tier and category. `signals` is newest first. */
export function learnedPreference(signals: readonly Signal[], tier: Tier, category: Category): number {
  const recent = signals.slice(0, SIGNAL_WINDOW);
  let [here, everywhere] = [0, 0];
  for (const signal of recent) {
    everywhere += SIGNAL_WEIGHT[signal.event];
    if (signal.tier === tier && signal.category === category) here += SIGNAL_WEIGHT[signal.event];
  }
  return recent.length < SIGNALS_NEEDED || everywhere === 0 ? NEUTRAL_PREFERENCE : here / everywhere;
}

export const scoreOf = ({ similarity, tier, preference }: Omit<Rankable, 'id'>, style: Style): number =>
  Math.round((0.6 * similarity + 0.2 * tierFit(tier, style) + 0.2 * preference) * 1e4) / 1e4;

/** The best twenty, best first. Ties go to the closer product, then to the id, so that the order is stable. */
export function rank<T extends Rankable>(candidates: readonly T[], style: Style): (T & { score: number })[] {
  return candidates
    .map((candidate) => ({ ...candidate, score: scoreOf(candidate, style) }))
    .sort((a, b) => b.score - a.score || b.similarity - a.similarity || (a.id < b.id ? -1 : 1))
    .slice(0, MATCHES_PER_ITEM);
}
