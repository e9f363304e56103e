import * as fc from 'fast-check';
import { STYLES, TIERS } from '../../../core/taxonomy';
import { FakeAccount } from '../testing/FakeAccount';
import { productOf } from '../testing/samples';
import { holdResult } from './heldResult';
import { filterItem, prepareItems } from './resultView';

const rates = { date: '2027-01-04', perEuro: { EUR: 1, USD: 1.1, JPY: 170 } };
const currency = fc.constantFrom(...Object.keys(rates.perEuro));

const product = fc
  .record({
    price: fc.integer({ min: 1, max: 300 }),
    currency,
    tier: fc.constantFrom(...TIERS),
    similarity: fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100),
  })
  .map(productOf);

const query = fc
  .record({ min: fc.nat(60), width: fc.nat(300), currency, style: fc.constantFrom(...STYLES) })
  .map(({ width, ...rest }) => ({ ...rest, max: rest.min + width }));

function shown(held, { style, ...budget }, dismissedStyles = new Set()) {
  const [item] = prepareItems(held, { currency: budget.currency, rates, style, preferredCategories: [] });
  return filterItem(item, 0, { budget, style, dismissedStyles, done: true }).matches;
}

function scanOf(products) {
  const account = new FakeAccount('trial');
  const scan = account.addScan({}, [{ category: 'top', colour: 'navy', description: 'shirt', products }]);
  return (asked, earlier?) => {
    const reply = account.answer(scan, asked, rates);
    return { reply, held: holdResult(reply, { earlier, ratesDate: rates.date, dismissedStyles: new Set() }) };
  };
}

test("after any series of searches, the phone shows the server's list, and holds any other budget meanwhile", () => {
  const products = fc.array(product, { maxLength: 80, size: 'max' });
  const property = fc.property(
    products,
    fc.array(query, { minLength: 1, maxLength: 6 }),
    (catalogue, queries) => {
      const search = scanOf(catalogue);
      let earlier;
      for (const asked of queries) {
        for (const { displayPrice } of earlier ? shown(earlier, asked) : []) {
          expect(displayPrice.currency).toBe(asked.currency);
          expect(displayPrice.amount).toBeGreaterThanOrEqual(asked.min);
          expect(displayPrice.amount).toBeLessThanOrEqual(asked.max);
        }
        const { reply, held } = search(asked, earlier);
        expect(shown(held, asked)).toEqual(reply.items[0].matches);
        earlier = held;
      }
    },
  );
  fc.assert(property, { seed: 7, numRuns: 150 });
});

describe('two colourways that came with different budgets', () => {
  const navy = productOf({ price: 90, similarity: 0.9 });
  const red = productOf({ price: 20, similarity: 0.7, styleId: navy.styleId });
  const search = scanOf([navy, red]);
  const upTo = (max: number, min = 0) => ({ min, max, currency: 'USD', style: 'bargain' });
  const { held } = search(upTo(30), search(upTo(100, 50)).held);

  test('share one card, in the closest colour within the budget', () => {
    expect(shown(held, upTo(100))).toMatchObject([{ id: navy.id }]);
    expect(shown(held, upTo(50))).toMatchObject([{ id: red.id }]);
  });

  test('are dismissed together', () => {
    expect(shown(held, upTo(100), new Set([navy.styleId]))).toEqual([]);
  });
});
