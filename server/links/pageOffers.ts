// A product's offers on its page, and which of them a link means.
import { MAX_FOUND, textOf, textsOf, thingsOf, valuesOf, type Thing } from './things.ts';

export interface PageOffer {
  offer: Thing;
  /** The product, or its size or colour, that is offered. */
  variant: Thing;
}

const SOLD_OUT = /OutOfStock|SoldOut|Discontinued/i;
const MAX_PARAMETERS = 20;

const hasPrice = (offer: Thing): boolean =>
  ['price', 'lowPrice', 'priceSpecification'].some((name) => valuesOf(offer, name).length > 0);

/** A price may stand on a product, on its offer, or on an offer in an aggregate one. */
export function offersOf(products: Thing[]): PageOffer[] {
  const withOwn = (things: Thing[], name: string): Thing[] =>
    [...new Set(things.flatMap((thing) => [thing, ...thingsOf(thing, name)]))].slice(0, MAX_FOUND);
  const offers: PageOffer[] = [];
  for (const variant of withOwn(products, 'hasVariant')) {
    if (offers.length >= MAX_FOUND) break;
    const priced = withOwn(withOwn([variant], 'offers'), 'offers').filter(hasPrice);
    offers.push(...priced.map((offer) => ({ offer, variant })));
  }
  return offers;
}

/**
 * The offers of the size or colour that the link names: by a parameter of their address, by their stock number, or
 * by a page of their own. None if the link does not tell them apart.
 */
export function linkedOffers(offers: PageOffer[], link: URL): PageOffer[] {
  const parameters = [...link.searchParams].slice(0, MAX_PARAMETERS).filter(([, value]) => value);
  const scores = offers.map(({ offer, variant }) => {
    const both = (name: string): string[] => [offer, variant].flatMap((one) => textsOf(one, name)[0] ?? []);
    const [written] = [...both('url'), ...both('@id')];
    const address = written ? URL.parse(written, link.href) : null;
    const skus = both('sku');
    const named = parameters.filter(
      ([name, value]) => address?.searchParams.get(name) === value || skus.includes(value),
    );
    // An offer with no address is sold on this page.
    return 2 * named.length + Number(!address || address.pathname === link.pathname);
  });
  const best = Math.max(...scores);
  return scores.every((score) => score === best) ? [] : offers.filter((_, at) => scores[at] === best);
}

/** All of them, if all are sold out. */
export function inStock(offers: PageOffer[]): PageOffer[] {
  const available = offers.filter(({ offer }) => !SOLD_OUT.test(textOf(offer, 'availability')));
  return available.length > 0 ? available : offers;
}
