// What a page's product costs today. Any doubt gives no price, since a wrong saving is worse than none.
import type { Money } from '../../core/money.ts';
import { readPrice } from '../catalogue/offers/readPrice.ts';
import { Skip } from '../catalogue/offers/Skip.ts';
import type { Markup } from './Markup.ts';
import type { PageOffer } from './pageOffers.ts';
import { MAX_FOUND, textOf, textsOf, thingsOf, valuesOf, type Thing } from './things.ts';

/** Sizes and colours may cost more than the cheapest. Beyond this, the prices may be those of different things. */
const WIDEST_RANGE = 2;
const FORMER_PRICE = /strikethrough|list|msrp|srp/i;
const CURRENCY_LENGTH = 8;
const AMOUNT = /\d([\d.,' \u00a0\u202f]*\d)?/;

type StatedPrice = [amount: string, currency: string];

/** Prices of before, for members, by the month or by the kilo are left out. */
function statedPrices({ offer }: PageOffer): StatedPrice[] {
  const isPlain = (part: Thing): boolean =>
    !FORMER_PRICE.test(textOf(part, 'priceType')) &&
    !/Delivery|Payment/.test(textOf(part, '@type')) &&
    ['validForMemberTier', 'billingDuration', 'priceComponentType', 'referenceQuantity'].every(
      (name) => valuesOf(part, name).length === 0,
    );
  const offerCurrency = textOf(offer, 'priceCurrency');
  const amounts = (part: Thing): StatedPrice[] => {
    const currency = textOf(part, 'priceCurrency') || offerCurrency;
    const prices = textsOf(part, 'price');
    const range = prices.length > 0 ? prices : [...textsOf(part, 'lowPrice'), ...textsOf(part, 'highPrice')];
    return range.map((amount) => [amount, currency]);
  };
  const own = amounts(offer);
  return own.length > 0 ? own : thingsOf(offer, 'priceSpecification').filter(isPlain).flatMap(amounts);
}

function money(amount: string, currency: string): Money[] {
  if (currency.length > CURRENCY_LENGTH) return [];
  // The rouble's code until 1998 is still in wide use.
  const price = readPrice(amount, undefined, currency.replace(/^RUR$/i, 'RUB'));
  return price instanceof Skip ? [] : [price];
}

function pricesOf(offers: PageOffer[], pageCurrency: string): Money[] {
  const stated: StatedPrice[] = [];
  for (const offer of offers)
    if (stated.length < MAX_FOUND) stated.push(...statedPrices(offer).slice(0, MAX_FOUND));
  return stated.flatMap(([amount, currency]) => money(amount, currency || pageCurrency));
}

/**
 * Themes keep a crossed-out copy of today's price ready for a sale or a voucher. So an amount is no former one if it
 * also shows plainly, or if it is hidden and nothing lower shows.
 */
function formerAmounts({ struck, plain }: Markup, currency: string): Set<number> {
  const amountIn = (text: string): number[] =>
    money(AMOUNT.exec(text)?.[0] ?? '', currency).map(({ minor }) => minor);
  const shown = plain.flatMap(amountIn);
  const lowestShown = Math.min(...shown);
  return new Set(
    struck.flatMap(({ text, isHidden }) =>
      amountIn(text).filter((amount) => !shown.includes(amount) && (!isHidden || lowestShown < amount)),
    ),
  );
}

/**
 * Open Graph often keeps the price from before a sale. One far above the markup's is the price of something else, as
 * a bid and an estimate are. One below it that no offer has is a sale that the markup has missed.
 */
function contradicts(tagged: number, lowest: number, offered: number[]): boolean {
  return !offered.includes(tagged) && (tagged < lowest || tagged > WIDEST_RANGE * lowest);
}

/** The lowest that is asked in the offers that the link means, so that a saving is never overstated. */
export function pagePrice(markup: Markup, meant: PageOffer[], all: PageOffer[]): Money | null {
  const pageCurrency = markup.openGraph('price:currency');
  const onSale = money(
    markup.openGraph('sale_price:amount'),
    markup.openGraph('sale_price:currency') || pageCurrency,
  );
  const marked = pricesOf(meant, pageCurrency);
  const tagged = money(markup.openGraph('price:amount'), pageCurrency);
  const regular = marked.length > 0 ? marked : tagged;
  // A page may list its offers to every country.
  const currency = (regular.find((one) => one.currency === pageCurrency) ?? regular[0] ?? onSale[0])
    ?.currency;
  if (!currency) return null;

  const former = formerAmounts(markup, currency);
  const asked = (prices: Money[]): number[] =>
    prices.flatMap((price) => (price.currency === currency && !former.has(price.minor) ? price.minor : []));
  const amounts = asked(regular);
  const [sale = Infinity] = asked(onSale);
  const lowest = Math.min(...amounts);
  if (sale < lowest) return { minor: sale, currency };
  if (amounts.length === 0) return null;

  // Outside any item, nothing says that two prices are of one product.
  const isLoose = all.some(({ offer }) => offer === markup.loose);
  const isNarrow = Math.max(...amounts) <= (isLoose ? 1 : WIDEST_RANGE) * lowest;
  const isUsual = !isLoose && 2 * amounts.filter((amount) => amount === lowest).length > amounts.length;
  const isConfirmed = sale === lowest || asked(tagged).includes(lowest);
  const isDisputed = asked(tagged).some((one) =>
    contradicts(one, lowest, asked(pricesOf(all, pageCurrency))),
  );
  return isConfirmed || ((isNarrow || isUsual) && !isDisputed) ? { minor: lowest, currency } : null;
}
