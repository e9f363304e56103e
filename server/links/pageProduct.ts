// Which of the products that a page declares is its own.
import type { Money } from '../../core/money.ts';
import { cleanText } from '../catalogue/offers/cleanText.ts';
import type { Headings } from './Headings.ts';
import { thingsInScripts } from './jsonLd.ts';
import type { Markup } from './Markup.ts';
import { inStock, linkedOffers, offersOf } from './pageOffers.ts';
import { pagePrice } from './pagePrice.ts';
import { textOf, textsOf, thingsOf, thingsOfType, type Thing } from './things.ts';

export interface PageProduct {
  title: string;
  brand: string | null;
  /** The category that the page gives it, in its own words. */
  filing: string;
  /** Null if the page states none, or leaves any doubt. */
  price: Money | null;
}

const PRODUCT = /(^|[/:])(Product|ProductGroup|ProductModel|IndividualProduct)\/?$/i;
const BREADCRUMBS = /(^|[/:])BreadcrumbList$/i;
const MAX_CRUMBS = 10;

const nameOf = (product: Thing): string => cleanText(textOf(product, 'name'));

/** Those with the page's name or address. Several, where it declares its product twice or once for each size. */
function tiedToPage(products: Thing[], markup: Markup, url: URL, headings: Headings): Thing[] {
  const here = [url, URL.parse(markup.first('canonical') || url.href, url.href)];
  const rated = products.map((product) => {
    const name = nameOf(product);
    const [address] = textsOf(product, 'url');
    const target = address && !address.startsWith('#') ? URL.parse(address, url.href) : null;
    const isHere = here.some(
      (page) => page?.pathname === target?.pathname && page?.search === target?.search,
    );
    return { product, name, rating: headings.rate(name) + Number(!!target && isHere) };
  });
  const [best] = rated.toSorted((a, b) => b.rating - a.rating);
  if (!best?.rating) return [];
  return rated
    .filter(({ name, rating }) => name === best.name || rating === best.rating)
    .map(({ product }) => product);
}

/** A product that nothing ties to the page is still its own if it is alone, and Open Graph tells of no other. */
const isAlone = (products: Thing[], markup: Markup): boolean =>
  new Set(products.map(nameOf)).size === 1 &&
  markup.first('og:type') !== 'article' &&
  !markup.openGraph('price:amount');

/** The way to the page through the shop's categories, which may end in the product itself. */
function breadcrumbs(things: Thing[], title: string): string {
  const [list = {}] = thingsOfType(BREADCRUMBS, things);
  return thingsOf(list, 'itemListElement')
    .slice(0, MAX_CRUMBS)
    .map((crumb) => nameOf(crumb) || nameOf(thingsOf(crumb, 'item')[0] ?? {}))
    .filter((name, place) => name && place > 0 && !name.toLowerCase().includes(title.toLowerCase()))
    .join(' > ');
}

/** From schema.org markup, or else Open Graph. Null if the page is not that of one product. */
export function pageProduct(
  markup: Markup,
  url: URL,
  headings: Headings,
): { product: PageProduct; pictures: string[] } | null {
  const declared = thingsOfType(PRODUCT, markup.things);
  const tied = tiedToPage(declared, markup, url, headings);
  const ownDeclared = tied.length === 0 && isAlone(declared, markup) ? declared : tied;
  // Scripts also hold other pages' products, so they come last, and being alone there is not enough.
  const scripted = offersOf(ownDeclared).length > 0 ? [] : thingsInScripts(markup.scripts);
  const own = [...ownDeclared, ...tiedToPage(thingsOfType(PRODUCT, scripted), markup, url, headings)];

  const offers = offersOf(own.length > 0 || declared.length > 0 ? own : [markup.loose]);
  const linked = linkedOffers(offers, url);
  const meant = inStock(linked.length > 0 ? linked : offers);
  const price = pagePrice(markup, meant, offers);
  if (own.length === 0 && !price && !/^(og:)?product(\.item)?$/i.test(markup.first('og:type'))) return null;

  const firstOf = (name: string): string | undefined =>
    own.map((product) => textOf(product, name)).find(Boolean);
  const title = cleanText(firstOf('name') ?? headings.main);
  if (!title) return null;
  const brand = cleanText(firstOf('brand') ?? markup.openGraph('brand')) || null;
  const category = firstOf('category') ?? markup.openGraph('category');
  const filing = cleanText(category || breadcrumbs([...markup.things, ...scripted], title));

  const pictured = [
    ...linked.slice(0, 1).flatMap(({ offer, variant }) => [offer, variant]),
    ...own.flatMap((product) => [product, ...thingsOf(product, 'hasVariant').slice(0, 1)]),
    ...meant.slice(0, 1).map(({ offer }) => offer),
  ];
  const pictures = pictured
    .flatMap((thing) => textsOf(thing, 'image', ['contentUrl', 'url']))
    // Templates escape for HTML inside JSON too.
    .map((address) => address.replaceAll('&amp;', '&'));
  return { product: { title, brand, filing, price }, pictures };
}
