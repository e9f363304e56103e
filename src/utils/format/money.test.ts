import * as fc from 'fast-check';
import { formatBudget, formatPrice, parseAmount } from './money';

test.each([
  ['30', 30],
  [' 27.5 ', 27.5],
  ['27,50', 27.5],
  ['.5', 0.5],
  ['1,500', 1500],
  ['1.500', 1500],
  ['1 299,90', 1299.9],
  ['1,299.90', 1299.9],
])('reads "%s" as %d', (text, amount) => expect(parseAmount(text)).toBe(amount));

test.each(['', '.', '-5', '1e3', '1.2.3', '1,500,00', '0.500', 'ten'])('refuses "%s"', (text) =>
  expect(parseAmount(text)).toBeNaN(),
);

test('reads back any amount in cents as a field shows it', () => {
  fc.assert(
    fc.property(fc.nat(1e9), (cents) => parseAmount(String(cents / 100)) === cents / 100),
    { seed: 1 },
  );
});

test("prices keep their currency's digits, and budgets drop empty ones", () => {
  expect(formatPrice({ amount: 24, currency: 'USD', approximate: false })).toBe('$24.00');
  expect(formatPrice({ amount: 3500, currency: 'JPY', approximate: true })).toBe('≈\u00A0¥3,500');
  expect(formatBudget({ min: 20, max: 27.5, currency: 'EUR' })).toBe('€20 – €27.50');
});
