import { KINDS, type Kind } from '../../../core/kinds.ts';
import type { Category } from '../../../core/taxonomy.ts';
import type { KindCosines } from './kindCosines.ts';

/** What else an item of a category may be: a zipped hoodie is sold as a jacket, and a long shirt as a dress. */
const RIVALS: Partial<Record<Category, Kind[]>> = {
  top: ['cardigan', 'jacket', 'blazer', 'dress'],
  outerwear: ['sweater', 'sweatshirt', 'hoodie', 'shirt', 'blouse'],
  dress: ['coat', 'cardigan'],
};

/** A kind of another category that describes the item as well as any of its own. */
export function rivalKind(category: Category, cosines: KindCosines): Kind | undefined {
  const own = Math.max(...KINDS[category].map((kind) => cosines[kind]));
  const [rival] = (RIVALS[category] ?? []).toSorted((a, b) => cosines[b] - cosines[a]);
  return rival && cosines[rival] >= own ? rival : undefined;
}
