// Which of the products that a page declares is its own, and what that one costs.
import type { Money } from '../../core/money.ts';
import { cleanText } from '../catalogue/offers/cleanText.ts';
import { readPrice } from '../catalogue/offers/readPrice.ts';
import { Skip } from '../catalogue/offers/Skip.ts';
import type { Markup, Thing } from './Markup.ts';
import type { Headings } from './Headings.ts';

export interface PageProduct {
  title: string;
  brand: string | null;
  /** The category that the page gives it, in its own words. */
  filing: string;
  /** Null if the page states none, or leaves any doubt. */
  price: Money | null;
}

const PRODUCT = /(^|[/:])(Product|ProductGroup|ProductModel|IndividualProduct)\/?$/i;
/** The ways from a page's top to its own item. Lists and related products lie under other properties. */
const WRAPPERS = ['@graph', 'mainEntity', 'itemOffered'];
const MAX_LEVELS = 5;
const MAX_VALUES = 500;
/** Sizes and colours may cost more than the cheapest. Beyond this, the prices are those of different things. */
const WIDEST_RANGE = 2;
const FORMER_PRICE = /strikethrough|list|msrp|srp/i;
const SOLD_OUT = /OutOfStock|SoldOut|Discontinued/i;

const isThing = (value: unknown): value is Thing => typeof value === 'object' && value !== null;
/** Microdata's names are kept in lower case, since pages get their case wrong. */
const valuesOf = (thing: Thing, name: string): unknown[] =>
  [thing[name] ?? thing[name.toLowerCase()] ?? []].flat().slice(0, MAX_VALUES);
const thingsOf = (thing: Thing, name: string): Thing[] => valuesOf(thing, name).filter(isThing);

/** A value may be an item in its turn, as a brand or a picture often is. `inner` are the properties to read then. */
function textsOf(thing: Thing, name: string, inner: string[] = []): string[] {
  return valuesOf(thing, name)
    .flatMap((value) => (isThing(value) ? inner.flatMap((one) => valuesOf(value, one)) : [value]))
    .flatMap((value) => (typeof value === 'string' || typeof value === 'number' ? String(value).trim() : []))
    .filter(Boolean);
}
const textOf = (thing: Thing, name: string): string =>
  textsOf(thing, name, ['name', '@value', '@id'])[0] ?? '';

function productsIn(things: Thing[], level = 0): Thing[] {
  const isProduct = (thing: Thing): boolean => textsOf(thing, '@type').some((type) => PRODUCT.test(type));
  const wrappers = level < MAX_LEVELS ? things.filter((thing) => !isProduct(thing)) : [];
  const inner = new Set(wrappers.flatMap((thing) => WRAPPERS.flatMap((name) => thingsOf(thing, name))));
  return [
    ...things.filter(isProduct),
    ...(inner.size > 0 ? productsIn([...inner].slice(0, MAX_VALUES), level + 1) : []),
  ];
}

/** Several, where a page declares its product twice or once for each size. */
function ownProducts(markup: Markup, url: URL, headings: Headings): Thing[] {
  const products = productsIn(markup.things).slice(0, MAX_VALUES);
  const here = [url, URL.parse(markup.first('canonical') || url.href, url.href)];
  const rated = products.map((product) => {
    const name = cleanText(textOf(product, 'name'));
    const [address] = textsOf(product, 'url');
    const target = address && !address.startsWith('#') ? URL.parse(address, url.href) : null;
    const isHere = here.some(
      (page) => page?.pathname === target?.pathname && page?.search === target?.search,
    );
    return { product, name, rating: headings.rate(name) + Number(!!target && isHere) };
  });
  const [best] = rated.toSorted((a, b) => b.rating - a.rating);
  if (!best) return [];
  if (best.rating > 0) {
    return rated
      .filter(({ name, rating }) => name === best.name || rating === best.rating)
      .map(({ product }) => product);
  }
  // Nothing ties it to the page. It is still the page's own if it is alone, and Open Graph tells of no other.
  const isAlone = new Set(rated.map(({ name }) => name)).size === 1;
  return isAlone && markup.first('og:type') !== 'article' && !openGraph(markup, 'price:amount')
    ? products
    : [];
}

const openGraph = (markup: Markup, name: string): string =>
  markup.first(`product:${name}`) || markup.first(`og:${name}`);

function offersOf(products: Thing[]): Thing[] {
  const variants = products
    .flatMap((product) => [product, ...thingsOf(product, 'hasVariant')])
    .slice(0, MAX_VALUES);
  const direct = variants
    .flatMap((variant) => [variant, ...thingsOf(variant, 'offers')])
    .slice(0, MAX_VALUES);
  return direct
    .flatMap((offer) => [offer, ...(variants.includes(offer) ? [] : thingsOf(offer, 'offers'))])
    .filter((offer) =>
      ['price', 'lowPrice', 'priceSpecification'].some((name) => valuesOf(offer, name).length > 0),
    );
}

/** The size or colour that the link names, or else those in stock. */
function offersMeant(offers: Thing[], url: URL): Thing[] {
  const linked = offers.filter(
    (offer) => url.search && URL.parse(textOf(offer, 'url') || '/', url.href)?.search === url.search,
  );
  const inStock = offers.filter((offer) => !SOLD_OUT.test(textOf(offer, 'availability')));
  return [linked, inStock].find((some) => some.length > 0) ?? offers;
}

/** Each as an amount and its currency. Prices of before, for members, by the month or by the kilo are left out. */
function statedPrices(offer: Thing): [string, string][] {
  const isPlain = (part: Thing): boolean =>
    !FORMER_PRICE.test(textOf(part, 'priceType')) &&
    !/Delivery|Payment/.test(textOf(part, '@type')) &&
    ['validForMemberTier', 'billingDuration', 'priceComponentType', 'referenceQuantity'].every(
      (name) => valuesOf(part, name).length === 0,
    );
  const amounts = (part: Thing): [string, string][] => {
    const prices = textsOf(part, 'price');
    const range = prices.length > 0 ? prices : [...textsOf(part, 'lowPrice'), ...textsOf(part, 'highPrice')];
    return range.map((amount) => [amount, textOf(part, 'priceCurrency') || textOf(offer, 'priceCurrency')]);
  };
  const own = amounts(offer);
  return own.length > 0 ? own : thingsOf(offer, 'priceSpecification').filter(isPlain).flatMap(amounts);
}

function money(amount: string, currency: string): Money[] {
  // The rouble's code until 1998 is still in wide use.
  const price = readPrice(amount.trim(), undefined, currency.replace(/^RUR$/i, 'RUB'));
  return price instanceof Skip ? [] : [price];
}

/**
 * Open Graph often keeps the price from before a sale. One far above the markup's is the price of something else, as
 * a bid and an estimate are. One below it that no offer has is a sale that the markup has missed.
 */
function contradicts(tagged: number, lowest: number, offered: number[]): boolean {
  return !offered.includes(tagged) && (tagged < lowest || tagged > WIDEST_RANGE * lowest);
}

/** The lowest that is asked today, so that a saving is never overstated. */
function priceOf(markup: Markup, offers: Thing[], url: URL): Money | null {
  const currency = openGraph(markup, 'price:currency');
  const onSale = money(
    openGraph(markup, 'sale_price:amount'),
    openGraph(markup, 'sale_price:currency') || currency,
  );
  const pricesOf = (some: Thing[]): Money[] =>
    some
      .slice(0, MAX_VALUES)
      .flatMap(statedPrices)
      .slice(0, MAX_VALUES)
      .flatMap(([amount, stated]) => money(amount, stated || currency));
  const marked = pricesOf(offersMeant(offers, url));
  const tagged = money(openGraph(markup, 'price:amount'), currency);
  const regular = marked.length > 0 ? marked : tagged;
  const [first] = [...regular, ...onSale];
  if (!first) return null;

  const struck = new Set(
    markup.struck
      .flatMap((text) => money(/\d([\d.,' \u00a0\u202f]*\d)?/.exec(text)?.[0] ?? '', first.currency))
      .map(({ minor }) => minor),
  );
  const asked = (prices: Money[]): number[] =>
    prices.flatMap(({ minor, currency }) => (currency === first.currency && !struck.has(minor) ? minor : []));
  const amounts = asked(regular);
  const [sale = Infinity] = asked(onSale);
  const lowest = amounts.reduce((a, b) => Math.min(a, b), Infinity);
  if (sale < lowest) return { minor: sale, currency: first.currency };
  // Outside any item, nothing says that two prices are of one product.
  const highest = offers.includes(markup.loose) ? lowest : WIDEST_RANGE * lowest;
  const isOnePrice = amounts.length > 0 && amounts.every((amount) => amount <= highest);
  const isDisputed =
    sale !== lowest && asked(tagged).some((amount) => contradicts(amount, lowest, asked(pricesOf(offers))));
  return isOnePrice && !isDisputed ? { minor: lowest, currency: first.currency } : null;
}

/** From schema.org markup, or else Open Graph. Null if the page is not that of one product. */
export function pageProduct(
  markup: Markup,
  url: URL,
  headings: Headings,
): { product: PageProduct; pictures: string[] } | null {
  const own = ownProducts(markup, url, headings);
  const hasProducts = productsIn(markup.things).length > 0;
  const offers = offersOf(own.length > 0 || hasProducts ? own : [markup.loose]);
  const price = priceOf(markup, offers, url);
  if (own.length === 0 && !price && !/^(og:)?product(\.item)?$/i.test(markup.first('og:type'))) return null;

  const firstOf = (name: string): string | undefined =>
    own.map((product) => textOf(product, name)).find(Boolean);
  const title = cleanText(firstOf('name') ?? headings.main);
  const brand = cleanText(firstOf('brand') ?? openGraph(markup, 'brand')) || null;
  const pictures = own
    .flatMap((product) => [product, ...thingsOf(product, 'hasVariant').slice(0, 1)])
    .flatMap((product) => textsOf(product, 'image', ['contentUrl', 'url']))
    // Templates escape for HTML inside JSON too.
    .map((address) => address.replaceAll('&amp;', '&'));
  return title
    ? { product: { title, brand, filing: cleanText(firstOf('category') ?? ''), price }, pictures }
    : null;
}
