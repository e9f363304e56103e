import { CATEGORY_OF_KIND, KINDS, type Kind } from '../../../core/kinds.ts';
import type { Category } from '../../../core/taxonomy.ts';

/** Kinds that shops file together, and that can stand in for each other. Any other kind is a family alone. */
const RELATED: Kind[][] = [
  ['shirt', 'blouse'],
  ['t-shirt', 'polo shirt'],
  ['sweater', 'long-sleeve top'],
  ['sweatshirt', 'hoodie'],
  ['trousers', 'jeans', 'leggings', 'joggers'],
  ['abaya', 'kaftan'],
  ['jacket', 'coat'],
  ['flats', 'loafers'],
  ['handbag', 'tote bag', 'crossbody bag', 'clutch'],
  ['scarf', 'hijab'],
];

/** A family goes by the name of its first kind. */
export const familyOf = (kind: Kind): Kind => RELATED.find((family) => family.includes(kind))?.[0] ?? kind;

export const familiesIn = (category: Category): Kind[] => [...new Set(KINDS[category].map(familyOf))];

export const relativesOf = (kind: Kind): Kind[] =>
  KINDS[CATEGORY_OF_KIND[kind]].filter((other) => familyOf(other) === familyOf(kind));
