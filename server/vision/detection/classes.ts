import { CATEGORY_OF_KIND, KINDS, type Kind } from '../../../core/kinds.ts';
import type { Category } from '../../../core/taxonomy.ts';

/** What the head tells apart, in the order of training/classes.py. */
export const CLASSES = [
  'background',
  'skin',
  'hair',
  'underwear',
  'top',
  'trousers',
  'skirt',
  'dress',
  'outerwear',
  'shoes',
  'bag',
  'hat',
  'scarf',
  'belt',
  'glasses',
  'gloves',
  'tie',
  'necklace',
  'trinket',
] as const;
export type CellClass = (typeof CLASSES)[number];

export const SCENES = ['empty', 'worn', 'unworn'] as const;
export type Scene = (typeof SCENES)[number];

/** A place in an outfit. One person has at most one item in each. */
export interface Slot {
  classes: CellClass[];
  /** What an item found there may be called. */
  kinds: readonly Kind[];
  /** It needs more proof than a garment does. */
  isSmall?: boolean;
  /** Separate pieces there are separate things, as on two wrists, and not parts of one. */
  isOnePiece?: boolean;
}

export const SLOTS: Slot[] = [
  { classes: ['outerwear'], kinds: KINDS.outerwear },
  { classes: ['top'], kinds: KINDS.top },
  { classes: ['dress'], kinds: KINDS.dress },
  { classes: ['trousers', 'skirt'], kinds: KINDS.bottom },
  { classes: ['shoes'], kinds: KINDS.shoes },
  { classes: ['bag'], kinds: KINDS.bag, isSmall: true },
  { classes: ['hat'], kinds: ['hat'], isSmall: true },
  { classes: ['glasses'], kinds: ['sunglasses'], isSmall: true },
  { classes: ['scarf'], kinds: ['scarf', 'hijab'], isSmall: true },
  { classes: ['tie'], kinds: ['tie'], isSmall: true },
  { classes: ['belt'], kinds: ['belt'], isSmall: true },
  { classes: ['gloves'], kinds: ['gloves'], isSmall: true },
  { classes: ['necklace'], kinds: ['necklace'], isSmall: true },
  { classes: ['trinket'], kinds: ['watch', 'bracelet', 'earrings', 'ring'], isOnePiece: true, isSmall: true },
];

export const categoryOf = ({ kinds }: Slot): Category => CATEGORY_OF_KIND[kinds[0]!];

export const ITEM_CLASSES = SLOTS.flatMap((slot) => slot.classes);

export function classesOf(category: Category): CellClass[] {
  const kinds: readonly Kind[] = KINDS[category];
  return SLOTS.filter((slot) => slot.kinds.some((kind) => kinds.includes(kind))).flatMap(
    (slot) => slot.classes,
  );
}
