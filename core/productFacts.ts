// What a card, a shared look and the command line say of a product.
import type { LostReason } from './api/look.ts';
import type { Match } from './api/products.ts';
import type { Filter } from './api/scans.ts';
import { countryName } from './countries.ts';
import { isLoose } from './look.ts';
import type { DisplayPrice } from './money.ts';

export type ProductFacts = Partial<Pick<Match, 'size' | 'secondHand' | 'similarity' | 'regularPrice'>>;

function sizeText({ size }: ProductFacts): string | null {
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

const REASONS: Record<LostReason, string> = {
  gone: 'no longer available',
  hidden: 'hidden by “Not for me”',
  department: 'in another department',
  size: 'not in stock in your size',
  unknown_size: 'not sure to come in your size',
  country: 'not shipped to your country',
  second_hand: 'second-hand',
  other: 'ruled out by your settings',
};

/** Why a fixed pick cannot be bought, to follow "is". */
export const lostText = (reason: LostReason = 'gone'): string => REASONS[reason];

/** Names each of the shopper's filters that hides an item's match. Empty if none does. */
export function hiddenText(by: readonly Filter[] = [], country?: string | null): string {
  const reasons = by.map(
    (filter) => REASONS[filter] + (filter === 'country' ? ` (${countryName(country ?? '')})` : ''),
  );
  return by.length > 0 ? `There is a match, but it is ${reasons.join(', and ')}.` : '';
}
