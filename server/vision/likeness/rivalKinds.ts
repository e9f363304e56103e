import { KINDS, type Kind } from '../../../core/kinds.ts';
import type { Category } from '../../../core/taxonomy.ts';
import type { KindCosines } from './kindCosines.ts';

/** What else an item of a category may be: a zipped hoodie is sold as a jacket, and a long shirt as a dress. */
const RIVALS: Partial<Record<Category, Kind[]>> = {
  top: ['cardigan', 'jacket', 'blazer', 'dress'],
  outerwear: ['sweater', 'sweatshirt', 'hoodie', 'shirt', 'blouse', 'tank top'],
  dress: ['coat', 'cardigan', 'blouse', 't-shirt', 'sweater', 'shirt', 'kurta'],
};
/** From behind, a jacket shows no zip. At twice this, three times as many items are searched in two categories. */
const DOUBT = 0.02;

/** Kinds of other categories that describe the item nearly as well as any of its own, the likeliest first. */
export function rivalKinds(category: Category, cosines: KindCosines): Kind[] {
  const own = Math.max(...KINDS[category].map((kind) => cosines[kind]));
  return (RIVALS[category] ?? [])
    .filter((kind) => cosines[kind] >= own - DOUBT)
    .sort((a, b) => cosines[b] - cosines[a]);
}
