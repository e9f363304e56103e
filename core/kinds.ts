import { CATEGORIES, type Category } from './taxonomy.ts';

/** The finer kinds of each category. Each is a noun that reads well after a colour: "navy blazer". */
export const KINDS = {
  top: [
    't-shirt',
    'long-sleeve top',
    'shirt',
    'blouse',
    'polo shirt',
    'tank top',
    'sweater',
    'sweatshirt',
    'hoodie',
    'kurta',
  ],
  bottom: ['jeans', 'trousers', 'leggings', 'joggers', 'shorts', 'skirt'],
  dress: ['dress', 'jumpsuit', 'sari', 'abaya', 'kaftan'],
  outerwear: ['jacket', 'blazer', 'coat', 'cardigan', 'vest'],
  shoes: ['sneakers', 'boots', 'heels', 'sandals', 'flats', 'loafers'],
  bag: ['handbag', 'tote bag', 'clutch', 'crossbody bag', 'backpack', 'duffel bag'],
  accessory: ['hat', 'scarf', 'hijab', 'belt', 'sunglasses', 'watch', 'gloves', 'tie'],
  jewellery: ['necklace', 'bracelet', 'earrings', 'ring'],
} as const satisfies Record<Category, readonly string[]>;

export type Kind = (typeof KINDS)[Category][number];

export const ALL_KINDS: readonly Kind[] = CATEGORIES.flatMap((category): readonly Kind[] => KINDS[category]);

export const CATEGORY_OF_KIND = Object.fromEntries(
  CATEGORIES.flatMap((category) => KINDS[category].map((kind) => [kind, category])),
) as Record<Kind, Category>;
