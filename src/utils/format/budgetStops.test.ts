import { budgetStops, sliderScale } from './budgetStops';

test('stops are round, spread out as they rise, and end at the maximum', () => {
  expect(budgetStops({ max: 220, step: 1 })).toEqual([
    5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 60, 70, 80, 90, 100, 120, 150, 175, 200, 220,
  ]);
});

test('a currency of large numbers gets as few stops', () => {
  const stops = budgetStops({ max: 6_400_000, step: 10_000 });
  expect(stops[0]).toBe(10_000);
  expect(stops.length).toBeLessThan(40);
});

test.each([
  [
    { max: 150, currency: 'USD' },
    { max: 300, step: 1 },
  ],
  [
    { max: 0, currency: 'USD' },
    { max: 100, step: 1 },
  ],
  [
    { max: 1234, currency: 'EUR' },
    { max: 2470, step: 1 },
  ],
  [
    { max: 3000, currency: 'JPY' },
    { max: 15_500, step: 100 },
  ],
])('the slider for %j is %j', (fields, scale) => {
  const budget = { min: 0, ...fields };
  const rates = { date: '2027-01-04', perEuro: { EUR: 1, USD: 1.1, JPY: 170 } };
  expect(sliderScale(budget, budget.max, rates)).toEqual(scale);
});
