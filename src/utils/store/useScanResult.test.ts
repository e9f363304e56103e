import { act } from '@testing-library/react-native';
import { launchApp } from '../testing/launchApp';
import { phone } from '../testing/phone';
import { garmentOf, productOf } from '../testing/samples';
import { openResult, scanAndOpen, wait } from '../testing/scanning';
import { updateProfile } from './thunks/account';
import { dismissProduct } from './thunks/products';
import { refreshScans } from './thunks/scans';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the list follows the slider at once, and one request follows when it rests', async () => {
  const { server, prices, slideTo } = await scanAndOpen();
  const before = server.count('GET /scans/:id');
  for (const max of [140, 90, 60, 30]) {
    await slideTo(max);
    expect(Math.max(...prices())).toBeLessThanOrEqual(max);
    await wait(50);
  }
  expect(prices()).toEqual([24, 19]);
  await wait(1000);
  expect(server.count('GET /scans/:id') - before).toBe(1);
});

test('a saved band of 50–200 dragged to 30 is 0–30 for this scan, and the profile is unchanged', async () => {
  const { server, result, prices, slideTo } = await scanAndOpen({ budgetMin: 50, budgetMax: 200 });
  await slideTo(30);
  await wait(1000);
  expect(result.current.budget).toEqual({ min: 0, max: 30, currency: 'USD' });
  expect(prices()).toEqual([24, 19]);
  expect(server.account.profile).toMatchObject({ budgetMin: 50, budgetMax: 200 });

  await slideTo(100);
  await wait(1000);
  expect([result.current.budget.min, prices()]).toEqual([50, [95]]);
});

test('the request brings the cheap products that the best twenty had left out', async () => {
  phone.server.outfit = [garmentOf('top', 'shirt', [...Array(30).fill(100), ...Array(25).fill(20)])];
  const { result, prices, slideTo } = await scanAndOpen();
  await slideTo(30);
  expect([result.current.preview, prices()]).toEqual([true, [20]]);
  await wait(1000);
  expect([result.current.preview, prices()]).toEqual([false, Array(20).fill(20)]);

  await slideTo(200);
  expect(prices()[0]).toBe(100);
  await wait(1000);
  expect(prices()).toEqual(Array(20).fill(100));
});

test('an item with nothing in budget names the nearest price, and widening shows that product', async () => {
  const { result, prices, slideTo } = await scanAndOpen();
  await slideTo(30);
  await wait(1000);
  expect(result.current.items[1]).toMatchObject({ empty: 'out_of_budget', nearestPrice: { amount: 45 } });
  await act(() => result.current.widen(result.current.items[1].nearestPrice));
  expect([result.current.budget.max, prices(1)]).toEqual([45, [45]]);
});

test('an item with nothing alike at any price says so at every budget', async () => {
  phone.server.outfit = [garmentOf('bag', 'clutch', [])];
  const { result, slideTo } = await scanAndOpen();
  await slideTo(400);
  expect([result.current.items[0].empty, result.current.look.picks]).toEqual(['nothing_close', []]);
});

test('a slow reply for an old budget changes nothing on screen', async () => {
  const { server, prices, slideTo } = await scanAndOpen();
  const release = server.hold('GET /scans/:id');
  await slideTo(160);
  await wait(1000);
  await slideTo(20);
  release();
  await wait(10);
  expect(prices()).toEqual([19]);
});

test('the style re-ranks at once and hides nothing, and the total follows the top matches', async () => {
  const { result, prices } = await scanAndOpen();
  expect([prices(), result.current.look.total]).toEqual([[48, 95, 24, 19, 150], 48 + 60]);
  await act(() => result.current.setStyle('designer'));
  expect([prices(), result.current.look.total]).toEqual([[150, 48, 95, 24, 19], 150 + 60]);
});

test('cards keep their objects through slider moves and replies', async () => {
  const { result, slideTo } = await scanAndOpen();
  const [best] = result.current.items[0].matches;
  await slideTo(100);
  await wait(1000);
  expect(result.current.items[0].matches[0]).toBe(best);
});

test('a €26 product under a $30 maximum shows at a rate of 1.10 and not at 1.20, before any new search', async () => {
  phone.server.outfit[0].products = [productOf({ price: 26, currency: 'EUR' })];
  const { server, scanId, result, close } = await scanAndOpen({ budgetMax: 30 });
  expect(result.current.items[0].matches[0].displayPrice).toEqual({
    amount: 28.6,
    currency: 'USD',
    approximate: true,
  });
  await close();

  server.rates = { date: '2027-01-05', perEuro: { EUR: 1, USD: 1.2 } };
  server.fail('GET /scans/:id', 'request lost');
  const later = await openResult((await launchApp()).store, scanId);
  expect(later.result.current.items[0]).toMatchObject({ matches: [], nearestPrice: { amount: 31.2 } });
});

test("a new currency or budget in the profile holds on an open result without the server's help", async () => {
  const { store, server, result, prices } = await scanAndOpen();
  server.fail('GET /scans/:id', 'request lost');
  await act(() => store.dispatch(updateProfile({ currency: 'JPY', budgetMax: 4000 })));
  expect(result.current.budget).toEqual({ min: 0, max: 4000, currency: 'JPY' });
  expect(prices()).toEqual([3709, 2936]);
});

test('a product that the server no longer offers leaves the list', async () => {
  const { server, prices, slideTo } = await scanAndOpen();
  server.account.scans[0].garments[0].products.shift();
  await slideTo(199);
  await wait(1000);
  expect(prices()).not.toContain(48);
});

test('one product can match two items, with a score for each', async () => {
  const product = productOf();
  phone.server.outfit[0].products = [{ ...product, similarity: 0.9 }];
  phone.server.outfit[1].products = [{ ...product, similarity: 0.4 }];
  const { result } = await scanAndOpen();
  expect(result.current.items.map(({ matches }) => matches[0].similarity)).toEqual([0.9, 0.4]);
});

test('Not for me hides a product at once, and Undo brings it back even after a new search', async () => {
  const { store, server, result, prices, slideTo } = await scanAndOpen();
  const [match] = result.current.items[0].matches;
  const { id } = match;
  let undo;
  await act(() => void (undo = store.dispatch(dismissProduct(match))));
  expect(prices()).not.toContain(48);
  await slideTo(199);
  await wait(1000);
  expect(server.account.signals).toMatchObject([{ event: 'dismiss', productMatchId: id }]);

  await act(() => undo());
  await wait(0);
  expect(prices()[0]).toBe(48);
  expect(server.account.signals).toEqual([]);
});

test('preferred categories come first and hide nothing', async () => {
  const { result } = await scanAndOpen({ preferredCategories: ['bottom'] });
  expect(result.current.items).toMatchObject([
    { number: 1, category: 'bottom' },
    { number: 2, category: 'top' },
  ]);
});

test('a scan that this phone never opened says that it is offline, and loads with the connection', async () => {
  const { server } = await launchApp({ status: 'trial' });
  const { id } = server.account.addScan({}, server.outfit);
  const { store } = await launchApp();
  phone.setOnline(false);
  const { result } = await openResult(store, id);
  expect(result.current).toMatchObject({ failure: { code: 'offline' } });

  await act(() => phone.setOnline(true));
  await wait(0);
  expect(result.current).toMatchObject({ failure: null, items: [{}, {}] });
});

test('the original piece comes first, and with no match it is only known that nothing is cheaper', async () => {
  const { store, server } = await launchApp({ status: 'trial', preferredCategories: ['top'] });
  const stored = server.account.addScan({}, [server.outfit[0], garmentOf('bottom', 'jeans', [])]);
  const displayPrice = { amount: 40, currency: 'USD', approximate: false };
  const page = { title: 'Jeans', brand: null, price: 40, currency: 'USD', url: 'https://lune.example/jeans' };
  stored.original = { ...page, displayPrice, itemId: stored.garments[1].id };
  await store.dispatch(refreshScans());
  const { result } = await openResult(store, stored.id);
  expect(result.current.items[0]).toMatchObject({ category: 'bottom', empty: 'nothing_cheaper' });
});
