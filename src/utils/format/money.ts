import memoize from 'lodash/memoize';
import type { Budget } from '../../../core/budget';
import { minorDigits, type DisplayPrice } from '../../../core/money';

// Making a formatter costs far more than using one, and a list formats a price per card.
const formatter = memoize(
  (currency: string, digits: number) =>
    new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    }),
  (currency, digits) => `${currency}${digits}`,
);

/** "$24.00", or "≈ $26.10" for a converted price. */
export const formatPrice = ({ amount, currency, approximate }: DisplayPrice): string =>
  (approximate ? '≈\u00A0' : '') + formatter(currency, minorDigits(currency)).format(amount);

/** A budget figure, which is usually whole: "$30", but "$27.50". */
export const formatAmount = (amount: number, currency: string): string =>
  formatter(currency, Number.isInteger(amount) ? 0 : minorDigits(currency)).format(amount);

export const formatBudget = ({ min, max, currency }: Budget): string =>
  min > 0
    ? `${formatAmount(min, currency)} – ${formatAmount(max, currency)}`
    : `Up to ${formatAmount(max, currency)}`;

/**
 * Reads a typed amount; NaN when it is none. Keypads offer a comma or a point by region, so either is a
 * decimal mark before one or two digits, and a thousands mark before groups of three.
 */
export function parseAmount(text: string): number {
  const [, whole, , mark, fraction = ''] =
    /^(\d*|[1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:([.,])(\d{0,2}))?$/.exec(text.trim()) ?? [];
  if (whole === undefined || (mark && whole.includes(mark))) return NaN;
  return Number(`${whole.replace(/\D/g, '')}.${fraction}`);
}
