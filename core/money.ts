import currencyCodes from 'currency-codes';

/** An amount in the currency's minor unit: cents, pence, whole yen. */
export interface Money {
  minor: number;
  currency: string;
}

/** Units of each currency that one euro bought on `date`. */
export interface Rates {
  date: string;
  perEuro: Record<string, number>;
}

/** A price in the shopper's currency, in major units. `approximate` says that it was converted. */
export interface DisplayPrice {
  amount: number;
  currency: string;
  approximate: boolean;
}

// ISO 4217 and not Intl, which gives other digits for a dozen currencies.
const DIGITS = new Map(currencyCodes.data.map(({ code, digits }) => [code, digits]));

export const isCurrency = (code: string): boolean => DIGITS.has(code);

export function minorDigits(currency: string): number {
  const digits = DIGITS.get(currency);
  if (digits === undefined) throw new RangeError(`${currency} is not an ISO 4217 currency`);
  return digits;
}

/** Just enough to outweigh the binary noise that makes 1.005 × 100 fall below 100.5. */
const NUDGE = 1 + 4 * Number.EPSILON;

/** Rounds half up. */
export const toMinor = (major: number, currency: string): number =>
  Math.round(major * 10 ** minorDigits(currency) * NUDGE);

export const toMajor = ({ minor, currency }: Money): number => minor / 10 ** minorDigits(currency);

/** Units of `to` for one unit of `from`; null when either has no rate. */
export function exchangeRate(from: string, to: string, { perEuro }: Rates): number | null {
  if (from === to) return 1;
  const [source, target] = [perEuro[from], perEuro[to]];
  return source && target ? target / source : null;
}

export function convert(money: Money, currency: string, rates: Rates): Money | null {
  const rate = exchangeRate(money.currency, currency, rates);
  return rate === null ? null : { minor: toMinor(toMajor(money) * rate, currency), currency };
}

export function displayPrice(price: Money, currency: string, rates: Rates): DisplayPrice | null {
  const shown = convert(price, currency, rates);
  return shown && { amount: toMajor(shown), currency, approximate: price.currency !== currency };
}

/** Adds prices that are all shown in one currency; null when there are none. */
export function totalPrice(prices: readonly DisplayPrice[]): DisplayPrice | null {
  const currency = prices[0]?.currency;
  if (!currency) return null;
  const minor = prices.reduce((sum, { amount }) => sum + toMinor(amount, currency), 0);
  return { amount: toMajor({ minor, currency }), currency, approximate: prices.some((p) => p.approximate) };
}
