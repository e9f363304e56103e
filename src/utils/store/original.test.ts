import { withSaving } from '../../../core/saving';
import { FakeAccount } from '../testing/FakeAccount';
import { productOf } from '../testing/samples';
import { holdResult } from './heldResult';
import { filterItem, prepareItems } from './resultView';

const ratesAt = (USD: number) => ({ date: `rate ${USD}`, perEuro: { EUR: 1, USD } });
const budget = { min: 0, max: 500, currency: 'USD' };
const taste = { currency: 'USD', style: 'fair_quality', preferredCategories: ['top'] };

/** Jeans at €50, worn with a shirt, as they were held while a euro cost $1.20. */
function heldWith(prices: number[]) {
  const account = new FakeAccount('trial');
  const garment = (category, own) => ({
    category,
    colour: 'navy',
    description: category,
    products: own.map((price) => productOf({ price })),
  });
  const scan = account.addScan({}, [garment('top', [90]), garment('bottom', prices)]);
  const reply = account.answer(scan, { ...budget, style: taste.style }, ratesAt(1.2));
  const [, jeans] = reply.items;
  const displayPrice = { amount: 60, currency: 'USD', approximate: true };
  jeans.matches = jeans.matches.map((match) => withSaving(match, displayPrice));
  const original = {
    title: 'Jeans',
    brand: null,
    price: 50,
    currency: 'EUR',
    url: '',
    displayPrice,
    itemId: jeans.id,
  };
  return holdResult({ ...reply, original }, { ratesDate: ratesAt(1.2).date, dismissedStyles: new Set() });
}

test('the original piece comes first, and offline its savings follow the rates', () => {
  const held = heldWith([30, 58]);
  const savings = (rate) =>
    prepareItems(held, { ...taste, rates: ratesAt(rate) }).map(({ matches }) =>
      matches.map(({ saving }) => saving?.amount).sort(),
    );
  expect(savings(1.2)).toEqual([[2, 30], [undefined]]);
  expect(savings(1.1)).toEqual([[25], [undefined]]);
});

test('with no match it is only known that nothing is cheaper', () => {
  const held = heldWith([]);
  const [jeans] = prepareItems(held, { ...taste, rates: ratesAt(1.2) });
  const filter = { budget, style: taste.style, dismissedStyles: new Set(), done: true, answered: true };
  expect(filterItem(jeans, 0, { ...filter, original: held.original }).empty).toBe('nothing_cheaper');
});
