// How a garment is made, beyond its kind and colour.
import type { Kind } from './kinds.ts';
import type { Category } from './taxonomy.ts';

export const CUTS = {
  length: ['mini', 'midi', 'maxi'],
  sleeves: ['none', 'short', 'long'],
  pattern: ['plain', 'striped', 'checked', 'print', 'graphic'],
} as const;

export type Aspect = keyof typeof CUTS;
export const ASPECTS = Object.keys(CUTS) as Aspect[];

/** An aspect that is hidden or doubtful is left out, and counts for nothing. */
export type Cut = { [Name in Aspect]?: (typeof CUTS)[Name][number] };

/** Skirts and dresses have a length, tops and dresses have sleeves, and every garment has a pattern. */
export function aspectsOf({ category, kind }: { category: Category; kind?: Kind | null }): Aspect[] {
  if (category === 'dress') return kind === 'jumpsuit' ? ['sleeves', 'pattern'] : ASPECTS;
  if (category === 'top') return ['sleeves', 'pattern'];
  if (category === 'bottom') return kind === 'skirt' ? ['length', 'pattern'] : ['pattern'];
  return category === 'outerwear' ? ['pattern'] : [];
}

/** How a product differs from an item, in the order in which a shopper notices it. */
export const DIFFERENCES = [
  'shorter',
  'longer',
  'sleeveless',
  'short_sleeves',
  'long_sleeves',
  'plain',
  'patterned',
] as const;
export type Difference = (typeof DIFFERENCES)[number];

const SLEEVES = { none: 'sleeveless', short: 'short_sleeves', long: 'long_sleeves' } as const;

/**
 * Only an aspect that is sure on both sides can differ. A midi and a maxi, or one pattern and another, are too often
 * taken for each other to be called different.
 */
export function differencesOf(item: Cut, product: Cut): Difference[] {
  const found: Difference[] = [];
  if (item.length && product.length && (item.length === 'mini') !== (product.length === 'mini'))
    found.push(product.length === 'mini' ? 'shorter' : 'longer');
  if (item.sleeves && product.sleeves && item.sleeves !== product.sleeves)
    found.push(SLEEVES[product.sleeves]);
  if (item.pattern && product.pattern && (item.pattern === 'plain') !== (product.pattern === 'plain'))
    found.push(product.pattern === 'plain' ? 'plain' : 'patterned');
  return found;
}
