import { isCurrency, minorDigits, toMinor, type Money } from '../../../core/money.ts';
import { Skip } from './Skip.ts';

/** The currencies that each sign can stand for. */
const SIGNS = new Map(
  Object.entries({
    '€': 'EUR',
    '£': 'GBP',
    '₹': 'INR',
    '₩': 'KRW',
    '₺': 'TRY',
    '₴': 'UAH',
    '₪': 'ILS',
    '₫': 'VND',
    '฿': 'THB',
    円: 'JPY',
    ZŁ: 'PLN',
    KČ: 'CZK',
    R$: 'BRL',
    US$: 'USD',
    A$: 'AUD',
    AU$: 'AUD',
    C$: 'CAD',
    CA$: 'CAD',
    NZ$: 'NZD',
    HK$: 'HKD',
    $: 'USD CAD AUD NZD SGD HKD MXN ARS CLP COP TWD',
    '¥': 'JPY CNY',
    KR: 'SEK NOK DKK ISK',
    'KR.': 'SEK NOK DKK ISK',
  }).map(([sign, codes]) => [sign, codes.split(' ')]),
);

/** Where these are spent, a comma parts thousands. Elsewhere a program may have written three decimals. */
const COMMA_GROUPED = new Set('USD CAD AUD NZD SGD HKD MXN GBP INR'.split(' '));

const MAX_LENGTH = 40;
const MAX_MINOR = 1e12;
const PRICE = /^([^\d.,]*)(\d(?:[\d.,' ]*\d)?)(?:[.,][-–]+)?(\D*)$/;
/** Threes, or India's twos before the last three. */
const GROUPED = /^[1-9]\d{0,2}([.,' ])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;

const unreadable = (text: string): Skip => new Skip('the price cannot be read', text);

/** `marks` are the codes and signs around the amount. */
function readCurrency(marks: string[], fallback: string | undefined, text: string): string | Skip {
  let candidates: string[] | undefined;
  for (const mark of marks) {
    const meant = isCurrency(mark) ? [mark] : SIGNS.get(mark);
    if (!meant) return unreadable(text);
    candidates = meant.filter((code) => candidates?.includes(code) ?? true);
  }
  if (candidates?.length === 0) return new Skip('the price names two currencies', text);
  if (candidates?.length === 1) return candidates[0]!;
  if (fallback && (candidates?.includes(fallback) ?? true)) return fallback;
  return new Skip('the price does not say which currency it is in; give it with --currency', text);
}

/** Every amount that the digits can mean: with the last mark as a decimal one, and as one between thousands. */
function readings(digits: string): { decimal?: number; grouped?: number } {
  const plain = (whole: string): string => whole.replace(/\D/g, '');
  if (/^\d+$/.test(digits)) return { decimal: Number(digits) };
  const [, whole = '', mark = '', fraction] = /^(.+)([.,])(\d+)$/.exec(digits) ?? [];
  const isDecimal = /^\d+$/.test(whole) || (GROUPED.test(whole) && !whole.includes(mark));
  return {
    decimal: isDecimal ? Number(`${plain(whole)}.${fraction}`) : undefined,
    grouped: GROUPED.test(digits) ? Number(plain(digits)) : undefined,
  };
}

function readAmount(digits: string, currency: string, text: string): number | Skip {
  const { decimal, grouped } = readings(digits);
  if (decimal === undefined || grouped === undefined) return decimal ?? grouped ?? unreadable(text);
  // One mark before three digits: 3,500 yen has no decimals, and 12.500 dinars is how dinars are written.
  if (minorDigits(currency) === 0 || (digits.includes(',') && COMMA_GROUPED.has(currency))) return grouped;
  if (minorDigits(currency) === 3 && digits.includes('.')) return decimal;
  return new Skip('the price reads two ways; write it with two decimals', text);
}

export const ZERO_PRICE = 'the price is zero';

/**
 * Reads a price as any country writes it. `stated` is the row's currency column, which must agree with the
 * price; `fallback` is the shop's setting, for where neither names one.
 */
export function readPrice(text: string, fallback?: string, stated?: string): Money | Skip {
  const match =
    Math.max(text.length, stated?.length ?? 0) <= MAX_LENGTH &&
    PRICE.exec(text.normalize('NFKC').replaceAll('’', "'").toUpperCase());
  if (!match) return unreadable(text);
  const [, before, digits = '', after] = match;
  if (!/[1-9]/.test(digits)) return new Skip(ZERO_PRICE, text);

  const marks = `${before} ${after} ${stated?.toUpperCase() ?? ''}`.match(/[A-Z]{3}|\S+/g) ?? [];
  const currency = readCurrency(marks, fallback, stated ? `${text} ${stated}` : text);
  if (currency instanceof Skip) return currency;
  const amount = readAmount(digits, currency, text);
  if (amount instanceof Skip) return amount;
  const minor = toMinor(amount, currency);
  return minor > 0 && minor < MAX_MINOR ? { minor, currency } : unreadable(text);
}
