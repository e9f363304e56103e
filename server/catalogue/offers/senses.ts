import { CATEGORY_OF_KIND, type Kind } from '../../../core/kinds.ts';
import type { Category } from '../../../core/taxonomy.ts';

export const LEFT_OUT = {
  underwear: 'underwear, nightwear or swimwear',
  children: "children's wear",
  other: 'not clothing',
} as const;
export type LeftOut = keyof typeof LEFT_OUT;

/** What a word can stand for: a kind, a category with no finer kind, or something that is left out. */
export type Sense = Kind | Category | LeftOut;

/** Phrases, separated by commas. */
export type Words = Partial<Record<Sense, string>>;

export const groupOf = (sense: Sense): Category | LeftOut =>
  CATEGORY_OF_KIND[sense as Kind] ?? (sense as Category | LeftOut);
