import * as z from 'zod';
import { DAY_MS } from '../../../core/limits.ts';
import type { Fields } from '../feed/FeedRow.ts';
import { readPrice, ZERO_PRICE } from './readPrice.ts';
import { Skip } from './Skip.ts';

/** Amounts are minor units, and times are milliseconds since 1970. A sale with no dates is always on. */
export interface Pricing {
  currency: string;
  regularPrice: number;
  salePrice: number | null;
  saleStartsAt: number | null;
  saleEndsAt: number | null;
}

const MOMENT = /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?))? ?(?:Z|([+-]\d\d):?(\d\d)?)?$/i;
const daySchema = z.iso.date();

/** By Google's rules: UTC unless a zone is given, and a day without a time counts in full. */
function readMoment(text: string, isEnd: boolean): number {
  const [, day, time, hours = '+00', minutes = '00'] = MOMENT.exec(text.trim()) ?? [];
  if (!daySchema.safeParse(day).success) return NaN;
  return Date.parse(`${day}T${time ?? '00:00'}${hours}:${minutes}`) + (isEnd && !time ? DAY_MS : 0);
}

function readSaleDates(text: string): Pick<Pricing, 'saleStartsAt' | 'saleEndsAt'> | Skip {
  const [start = '', end = '', ...extra] = text.split('/');
  // Meta's WooCommerce plugin leaves out either end that the shop has not set, and keeps the slash.
  const isOpen = (moment: string): boolean => text.includes('/') && moment.trim() === '';
  const saleStartsAt = isOpen(start) ? null : readMoment(start, false);
  const saleEndsAt = isOpen(end) ? null : readMoment(end, true);
  if (extra.length === 0 && (saleStartsAt ?? -Infinity) <= (saleEndsAt ?? Infinity))
    return { saleStartsAt, saleEndsAt };
  return new Skip('the sale dates are not of the form 2027-01-31T09:00Z/2027-02-14T18:00Z', text);
}

export function readPricing(fields: Fields, shopCurrency: string | undefined): Pricing | Skip {
  if (!fields.price) return new Skip('no price');
  const price = readPrice(fields.price, shopCurrency, fields.currency);
  if (price instanceof Skip) return price;
  const { currency, minor } = price;
  const plain: Pricing = {
    currency,
    regularPrice: minor,
    salePrice: null,
    saleStartsAt: null,
    saleEndsAt: null,
  };

  if (fields.salePrice) {
    const sale = readPrice(fields.salePrice, currency, currency);
    // Exports write a zero where there is no sale.
    if (sale instanceof Skip)
      return sale.reason === ZERO_PRICE ? plain : new Skip(`on sale, but ${sale.reason}`, sale.value);
    if (sale.minor >= minor) return plain;
    const dates = fields.saleDates ? readSaleDates(fields.saleDates) : {};
    return dates instanceof Skip ? dates : { ...plain, salePrice: sale.minor, ...dates };
  }

  // The networks and Shopify give today's price and, beside it, the one before. That one only sets the tier.
  const former = fields.formerPrice ? readPrice(fields.formerPrice, currency, currency) : null;
  const isReduced = former && !(former instanceof Skip) && former.minor > minor;
  return isReduced ? { ...plain, regularPrice: former.minor, salePrice: minor } : plain;
}

/** What it costs at `time`, and when that next changes. */
export function priceAt(
  pricing: Omit<Pricing, 'currency'>,
  time: number,
): { price: number; repriceAt: number | null } {
  const { regularPrice, salePrice, saleStartsAt, saleEndsAt } = pricing;
  if (salePrice === null || time >= (saleEndsAt ?? Infinity)) return { price: regularPrice, repriceAt: null };
  if (time < (saleStartsAt ?? -Infinity)) return { price: regularPrice, repriceAt: saleStartsAt };
  return { price: salePrice, repriceAt: saleEndsAt };
}
