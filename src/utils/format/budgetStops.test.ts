import { budgetStops } from './budgetStops';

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
