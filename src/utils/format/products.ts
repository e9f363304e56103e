import type { Match } from '../../../core/api/products';
import { isLoose } from '../../../core/look';
import type { DisplayPrice } from '../../../core/money';

export type ProductFacts = Partial<Pick<Match, 'size' | 'secondHand' | 'similarity' | 'regularPrice'>>;

export function sizeText({ size }: ProductFacts): string | null {
  if (!size) return null;
  return { exact: `Size ${size.label}`, one_size: 'One size', unknown: 'Check size' }[size.fit];
}

/** "Size M · Second-hand", or nothing. */
export function factsText(product: ProductFacts): string {
  const { secondHand, similarity = 1 } = product;
  const facts = [
    sizeText(product),
    secondHand && 'Second-hand',
    isLoose({ similarity }) && 'Loosely similar',
  ];
  return facts.filter(Boolean).join(' · ');
}

/** The price before a sale, converted as the sale price was. */
export function priceBeforeSale({
  price,
  regularPrice,
  displayPrice,
}: ProductFacts & Pick<Match, 'price' | 'displayPrice'>): DisplayPrice | null {
  if (!regularPrice || regularPrice <= price) return null;
  return { ...displayPrice, amount: (displayPrice.amount * regularPrice) / price, approximate: false };
}
