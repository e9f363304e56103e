// A result follows the server, whatever changes there and whichever phone changes it.
import { act, renderHook } from '@testing-library/react-native';
import range from 'lodash/range';
import { createElement } from 'react';
import { Provider } from 'react-redux';
import { applyChange, NO_CHOICES } from '../../../core/choices';
import { fakeResultRoutes } from '../testing/fakeResultRoutes';
import { launchApp } from '../testing/launchApp';
import { phone } from '../testing/phone';
import { garmentOf, productOf } from '../testing/samples';
import { openResult, scan, scanAndOpen, wait } from '../testing/scanning';
import { useAppSelector } from './hooks';
import { selectFavourites } from './savedSelectors';
import { updateProfile } from './thunks/account';
import { chooseForItem } from './thunks/choices';
import { addToCollection, saveCollection } from './thunks/collections';
import { changeScan } from './thunks/pointing';
import { dismissProduct, findMoreLike, toggleFavourite } from './thunks/products';
import { refreshSaved } from './thunks/sync';
import { useCheckedProduct } from './useCheckedProduct';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const READ = 'GET /scans/:id';
const stock = (item = 0) => phone.server.account.scans[0].garments[item].products;

async function foreground() {
  await act(() => phone.foreground());
  await wait(100);
}

async function reopenOffline(scanId: string) {
  phone.online = false;
  return openResult((await launchApp()).store, scanId);
}

function chooseOnOtherPhone(scanId: string, change: object, at = Date.now()) {
  const body = { ...change, changedAt: new Date(at).toISOString() };
  fakeResultRoutes['PATCH /scans/:id/choices']({ account: phone.server.account, ids: [scanId], body });
}

test("Widen offers today's price, after a product outside the slider's range has changed or left", async () => {
  const { result, slideTo } = await scanAndOpen();
  const offered = async (max: number) => {
    await slideTo(max);
    await wait(1000);
    return result.current.items[1].nearestPrice.amount;
  };
  stock(1)[1].price = 55;
  expect(await offered(30)).toBe(55);
  stock(1).splice(1, 1);
  expect(await offered(31)).toBe(60);
});

test('a widened scan opens offline with the pictures of the cards that it showed', async () => {
  phone.server.outfit = [garmentOf('top', 'shirt', [250, 251])];
  const { scanId, result, close } = await scanAndOpen();
  await act(() => result.current.widen({ amount: 260, currency: 'USD' }));
  await wait(1000);
  await close();
  await launchApp();
  await wait(1000);

  expect((await reopenOffline(scanId)).prices()).toEqual([250, 251]);
  expect(phone.pictures('product')).toEqual(stock().map(({ imageUrl }) => imageUrl));
});

test('products hidden or brought back on another phone are so here, offline too', async () => {
  const { store, server, scanId, result, prices, close } = await scanAndOpen();
  await act(() => void store.dispatch(dismissProduct(result.current.items[0].matches[0])));
  await wait(100);
  expect(prices()).not.toContain(48);

  server.account.signals = [{ id: 'other', event: 'dismiss', productMatchId: stock()[3].id }];
  await foreground();
  expect(prices()).toEqual([48, 24, 19, 150]);
  await close();

  server.account.signals.push({ id: 'more', event: 'dismiss', productMatchId: stock()[1].id });
  await foreground();
  expect((await reopenOffline(scanId)).prices()).toEqual([48, 19, 150]);
});

describe('after a change of department', () => {
  beforeEach(() => {
    phone.server.outfit[0].products = [
      productOf({ price: 10, department: 'women' }),
      productOf({ price: 20, department: 'men' }),
    ];
  });

  test("an open result never shows the other one's products, even if its search fails", async () => {
    const { store, server, result, prices } = await scanAndOpen({ department: 'women' });
    const mend = server.fail(READ, 'request lost');
    await act(() => store.dispatch(updateProfile({ department: 'men' })));
    await wait(100);
    expect([prices(), result.current.items[0].empty]).toEqual([[], 'unsearched']);
    mend();
    await wait(6000);
    await wait(0);
    expect(prices()).toEqual([20]);
  });

  test.each(['this', 'another'])('on %s phone, the offline copies follow', async (where) => {
    const { store, server } = await launchApp({ status: 'trial', department: 'women' });
    const scanId = await scan(store);
    if (where === 'this') await store.dispatch(updateProfile({ department: 'men' }));
    else server.account.profile.department = 'men';
    await (where === 'this' ? wait(100) : foreground());
    expect((await reopenOffline(scanId)).prices()).toEqual([20]);
  });
});

test('a kept scan beyond the first page follows the server, and a collected one keeps its pictures', async () => {
  const { store, server } = await launchApp({ status: 'trial' });
  const oldId = await scan(store);
  const [old] = server.account.scans;
  const collectionId = await store.dispatch(saveCollection({ name: 'Trip' })).unwrap();
  store.dispatch(addToCollection(collectionId, { scanId: oldId }));
  // Their first cards alone pass the bound on pictures.
  const outfit = () => range(5).map(() => garmentOf('top', 'shirt', range(30, 36)));
  for (const minute of range(1, 51))
    server.account.addScan({ createdAt: new Date(Date.now() + minute * 60_000).toISOString() }, outfit());
  await wait(100);
  await launchApp();
  await wait(100);

  server.changeScan(old, { garments: old.garments.slice(1), itemCount: 1 });
  chooseOnOtherPhone(oldId, { budget: { min: 0, max: 50, currency: 'USD' } });
  const reads = server.count(READ);
  await foreground();
  expect(server.count(READ) - reads).toBe(1);

  const { result, prices } = await reopenOffline(oldId);
  expect([result.current.items.length, prices()]).toEqual([1, [45]]);
  expect(phone.pictures('product')).toContain(old.garments[0].products[1].imageUrl);
});

test("a slider moved offline leaves another phone's pick standing", async () => {
  const { server, scanId, result, slideTo } = await scanAndOpen();
  await act(() => phone.setOnline(false));
  const { id: productId, title } = stock()[1];
  chooseOnOtherPhone(scanId, { items: { [result.current.items[0].id]: { productId, title } } });
  await wait(1000);
  await slideTo(100);
  await wait(1000);
  await act(() => phone.setOnline(true));
  await wait(1000);
  expect(server.account.scans[0].choices).toMatchObject({ budget: { max: 100 }, picks: [{ productId }] });
  expect(result.current.look.picks[0]).toMatchObject({ fixed: true, match: { id: productId } });
});

test('choices that this phone dated a year ahead give way to later ones', async () => {
  const { server, scanId, result } = await scanAndOpen();
  const year = 365 * 24 * 3600_000;
  const [stored] = server.account.scans;
  const changedAt = new Date(Date.now() + year).toISOString();
  stored.choices = applyChange(stored.choices ?? NO_CHOICES, { style: 'designer', changedAt });
  await foreground();
  expect(result.current.style).toBe('designer');

  chooseOnOtherPhone(scanId, { style: 'bargain' });
  await foreground();
  expect(result.current.style).toBe('bargain');
});

test('a removed item stays removed when every later read is lost, and after a restart', async () => {
  const { store, server, scanId, result, close } = await scanAndOpen();
  server.fail(READ, 'request lost');
  const change = { itemId: result.current.items[0].id, remove: true };
  await act(() => store.dispatch(changeScan({ scanId, change })).unwrap());
  await wait(100);
  await close();
  const later = (await reopenOffline(scanId)).result.current;
  expect([later.items.length, later.look.total, later.scan.name]).toEqual([1, 60, 'Navy jeans']);
});

test('a correction whose reply is lost still reaches the screen', async () => {
  const { store, server, scanId, result, prices } = await scanAndOpen();
  server.outfit = [garmentOf('top', 'shirt', [33])];
  server.fail('PATCH /scans/:id/items/:id', 'reply lost');
  const change = { itemId: result.current.items[0].id, correction: { colour: 'green' } };
  await act(() => store.dispatch(changeScan({ scanId, change })));
  await wait(6000);
  await wait(0);
  expect(prices()).toEqual([33]);
});

test('a saved outside product that nobody has read for hours is read when its card shows', async () => {
  const { store, server } = await launchApp({ status: 'trial' });
  const [product] = server.outfit[0].products;
  store.dispatch(toggleFavourite(product));
  await wait(100);
  server.account.favourites[0].unchecked = true;
  server.gone.add(product.id);
  await store.dispatch(refreshSaved());
  const wrapper = ({ children }) => createElement(Provider, { store }, children);
  await renderHook(() => useCheckedProduct(useAppSelector(selectFavourites)[0]), { wrapper });
  await wait(100);
  expect(selectFavourites(store.getState())).toMatchObject([{ available: false, unchecked: undefined }]);
  expect(server.count('GET /products/:id')).toBe(1);
});

test('a tap, a correction, a removal and their Undo need no second read', async () => {
  const { store, server, scanId, result, prices } = await scanAndOpen();
  await wait(100);
  const reads = server.count(READ);
  const { id: itemId } = result.current.items[0];
  async function totalAfter(change: object) {
    await act(() => store.dispatch(changeScan({ scanId, change })).unwrap());
    await wait(6000);
    return result.current.look.total;
  }

  server.outfit = [garmentOf('bag', 'clutch', [12])];
  expect(await totalAfter({ target: { point: { x: 0.5, y: 0.5 } } })).toBe(48 + 60 + 12);
  await act(() => store.dispatch(chooseForItem(scanId, itemId, result.current.items[0].matches[1])));
  await wait(100);
  server.outfit = [garmentOf('top', 'shirt', [33])];
  expect(await totalAfter({ itemId, correction: { colour: 'green' } })).toBe(33 + 60 + 12);
  expect(prices()).toEqual([33]);
  expect(await totalAfter({ itemId, undo: 'correction' })).toBe(48 + 60 + 12);
  expect(await totalAfter({ itemId, remove: true })).toBe(60 + 12);
  expect(await totalAfter({ itemId, undo: 'removal' })).toBe(48 + 60 + 12);
  // The one read is the pick's.
  expect([server.count(READ) - reads, result.current.preview]).toEqual([1, false]);
});

test('what More like this finds is in the look at once, offline too, and then at its price today', async () => {
  const { store, server, scanId, result } = await scanAndOpen();
  const [{ id: itemId, matches }] = result.current.items;
  server.outfit = [garmentOf('top', 'other shirt', [70, 500])];
  const found = await store.dispatch(findMoreLike({ scanId, itemId, productId: matches[0].id })).unwrap();
  expect(found.matches).toMatchObject([{ price: 70 }]);

  await act(() => phone.setOnline(false));
  await act(() => store.dispatch(chooseForItem(scanId, itemId, found.matches[0])));
  expect(result.current.look.total).toBe(70 + 60);
  server.outfit[0].products[0].price = 65;
  await act(() => phone.setOnline(true));
  await wait(100);
  expect(result.current.look.total).toBe(65 + 60);
});

test('a newer reply waits for the finger that is on the cards', async () => {
  const { result, prices } = await scanAndOpen();
  result.current.touch.onTouchStart();
  stock().shift();
  await foreground();
  await wait(2000);
  expect(prices()[0]).toBe(48);
  result.current.touch.onTouchEnd();
  await wait(500);
  expect(prices()[0]).toBe(95);
});

describe('the outside search', () => {
  beforeEach(() => {
    phone.server.outfit = [{ ...garmentOf('top', 'shirt', []), moreShops: 'unasked' }];
  });

  test('is asked once for the scan on screen, which fills in and then rests', async () => {
    const { server, result, prices } = await scanAndOpen();
    await wait(3000);
    expect(server.account.lookUps).toEqual([result.current.items[0].id]);
    expect(result.current.items[0]).toMatchObject({ empty: 'more_shops', moreShops: 'searching' });

    Object.assign(server.account.scans[0].garments[0], { moreShops: undefined, products: [productOf()] });
    await wait(1000);
    await wait(0);
    const reads = server.count(READ);
    await wait(10_000);
    expect([prices(), server.count(READ)]).toEqual([[25], reads]);
  });

  test("is never asked by a background read or a slider's move, but is by Widen", async () => {
    const { store, server } = await launchApp({ status: 'trial' });
    const { id, garments } = server.account.addScan({}, server.outfit);
    await foreground();
    expect([server.count(READ), server.account.lookUps]).toEqual([1, []]);

    const { result } = await openResult(store, id);
    await wait(100);
    server.account.lookUps = [];
    garments[0].moreShops = 'unasked';
    await act(() => result.current.setMax(30));
    await wait(1000);
    await wait(1000);
    expect([result.current.items[0].moreShops, server.account.lookUps]).toEqual(['unasked', []]);

    await act(() => result.current.widen({ amount: 50, currency: 'USD' }));
    await wait(0);
    await wait(0);
    expect(server.account.lookUps).toHaveLength(1);
  });

  test('does not seem to go on while the phone is offline', async () => {
    const { result } = await scanAndOpen();
    await wait(100);
    await act(() => phone.setOnline(false));
    expect(result.current.items[0].moreShops).toBe('unreachable');
  });
});
