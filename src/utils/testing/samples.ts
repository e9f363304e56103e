import type { Profile } from '../../../core/api/account';
import type { Match } from '../../../core/api/products';
import type { Item } from '../../../core/api/scans';
import type { Category } from '../../../core/taxonomy';
import { newId } from '../api/newId';

export interface ShopProduct extends Omit<Match, 'displayPrice' | 'score'> {
  /** Without these it is for everyone, everywhere. */
  department?: Profile['department'];
  shipsTo?: string;
}

export interface Garment extends Pick<
  Item,
  'category' | 'colour' | 'description' | 'kind' | 'cut' | 'moreShops'
> {
  products: ShopProduct[];
}

export function productOf(fields: Partial<ShopProduct> = {}): ShopProduct {
  const id = newId();
  return {
    id,
    sku: id,
    styleId: id,
    category: 'top',
    title: 'Linen shirt',
    retailer: 'Luma',
    price: 25,
    currency: 'USD',
    imageUrl: `https://shop.example/images/${id}.jpg`,
    productUrl: `https://shop.example/products/${id}`,
    tier: 'budget',
    similarity: 0.8,
    preference: 0.5,
    ...fields,
  };
}

/** Its products are named by their price, and each is a little less alike than the one before. */
export const garmentOf = (category: Category, noun: string, prices: number[]): Garment => ({
  category,
  colour: 'navy',
  description: `navy ${noun}`,
  products: prices.map((price, index) =>
    productOf({
      category,
      price,
      title: `${noun} at ${price}`,
      tier: price < 35 ? 'budget' : price < 120 ? 'mid' : 'designer',
      similarity: 0.9 - index / 1000,
    }),
  ),
});

export const sampleOutfit = (): Garment[] => [
  garmentOf('top', 'shirt', [48, 24, 19, 95, 150]),
  garmentOf('bottom', 'jeans', [60, 45, 80]),
];

export const profileOf = (fields: Partial<Profile> = {}): Profile => ({
  id: newId(),
  createdAt: new Date().toISOString(),
  currency: 'USD',
  style: 'fair_quality',
  budgetMin: 0,
  budgetMax: 200,
  preferredCategories: [],
  department: 'all',
  onboarded: true,
  consent: true,
  ...fields,
});
