export const CATEGORIES = [
  'top',
  'bottom',
  'dress',
  'outerwear',
  'shoes',
  'bag',
  'accessory',
  'jewellery',
] as const;
export type Category = (typeof CATEGORIES)[number];
export const GARMENT_CATEGORIES: readonly Category[] = ['top', 'bottom', 'dress', 'outerwear'];
/** Worn, these are small or thin, and lie on something else. */
export const SMALL_CATEGORIES: readonly Category[] = ['accessory', 'jewellery'];

/** From cheapest to dearest. */
export const TIERS = ['budget', 'mid', 'designer'] as const;
export type Tier = (typeof TIERS)[number];

/** In the order of the tiers that they favour. */
export const STYLES = ['bargain', 'fair_quality', 'designer'] as const;
export type Style = (typeof STYLES)[number];

/** On a profile `all` shows every product; on a product it means unisex or not stated. */
export const DEPARTMENTS = ['all', 'women', 'men'] as const;
export type Department = (typeof DEPARTMENTS)[number];
