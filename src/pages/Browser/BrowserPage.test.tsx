import { fireEvent, screen } from '@testing-library/react-native';
import WebViewModule from 'react-native-webview/lib/NativeRNCWebViewModule';
import { happen, openApp, openResult, openTab, tap } from '../testing/openApp';
import { phone } from '../../utils/testing/phone';

const GONE = 'This product may no longer be available';

async function openProduct() {
  const server = await openResult();
  await tap(/shirt at 48/, 'link');
  return server;
}

/** An event as the library's native view sends it. */
const emit = (name: string, fields: object = {}) =>
  fireEvent(screen.getByTestId('web-view'), name, {
    nativeEvent: { url: 'https://shop.example/', canGoBack: false, ...fields },
    persist: () => {},
    isDefaultPrevented: () => false,
  });
const answer = (statusCode: number) => emit('httpError', { statusCode });

test("opens the retailer's page and logs a click", async () => {
  const server = await openProduct();
  const { id, productUrl } = server.outfit[0].products[0];
  expect(screen.getByTestId('web-view').props.newSource).toMatchObject({ uri: productUrl });
  expect(server.account.signals).toMatchObject([{ event: 'click', productMatchId: id }]);
});

test("a missing page is a dead link, but a shop's bot check is not", async () => {
  await openProduct();
  await answer(403);
  expect(screen.queryByText(GONE)).toBeNull();
  await answer(404);
  expect(screen.getByText(GONE)).toBeOnTheScreen();
  await tap('Try again');
  expect(screen.getByTestId('web-view')).toBeOnTheScreen();
});

test('offline, a page that fails is not blamed on the product', async () => {
  await openProduct();
  await happen(() => phone.setOnline(false));
  await emit('loadingError', { code: -1009, description: 'The Internet connection appears to be offline.' });
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('a favourite that has left its shop says so before opening', async () => {
  const server = await openResult();
  await tap('Save shirt at 48');
  server.gone.add(server.outfit[0].products[0].id);
  await openApp();
  await openTab('Saved');
  await tap(/shirt at 48/, 'link');
  expect(screen.getByText(GONE)).toBeOnTheScreen();
  await tap('Open anyway');
  expect(screen.getByTestId('web-view')).toBeOnTheScreen();
});

test('a favourite that leaves its shop while the app is open says so too, and so does its card', async () => {
  const server = await openResult();
  await tap('Save shirt at 48');
  await tap('Back');
  await openTab('Saved');
  server.gone.add(server.outfit[0].products[0].id);
  await tap(/shirt at 48/, 'link');
  expect(screen.getByText(GONE)).toBeOnTheScreen();
  await tap('Keep browsing');
  expect(screen.getByText('May be unavailable')).toBeOnTheScreen();
});

test('a favourite that is back in its shop is not said to be sold out in a size', async () => {
  const server = await openResult();
  await tap('Save shirt at 48');
  server.gone.add(server.outfit[0].products[0].id);
  await openApp();
  await openTab('Saved');
  expect(screen.getByText('May be unavailable')).toBeOnTheScreen();
  server.gone.clear();
  await tap(/shirt at 48/, 'link');
  await tap('Back');
  expect(screen.getByTestId('product-card')).not.toHaveTextContent(/Sold out|unavailable/);
});

test('a redirect through an http:// hop is followed, and the shop that it ends at is named', async () => {
  await openProduct();
  await emit('shouldStartLoadWithRequest', { url: 'http://click.example/r?id=1', lockIdentifier: 7 });
  expect(WebViewModule.shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(true, 7);
  await emit('loadingFinish', { url: 'https://www.luma.example/shirt' });
  expect(screen.getByText('luma.example')).toBeOnTheScreen();
  expect(screen.queryByText(GONE)).toBeNull();
});

test("a 404 behind an affiliate's redirect by script is a dead link", async () => {
  await openProduct();
  await emit('loadingStart', { url: 'https://luma.example/shirt', canGoBack: true });
  await answer(404);
  expect(screen.getByText(GONE)).toBeOnTheScreen();
});

test('a 404 that the shopper walks into says nothing about the product', async () => {
  await openProduct();
  await emit('touchStart');
  await emit('loadingStart', { url: 'https://luma.example/sale', canGoBack: true });
  await answer(404);
  expect(screen.queryByText(GONE)).toBeNull();
});

test.each([
  ['never answers is given up', 0.1, true],
  ['is slow to finish stays open', 0.4, false],
])('after 20 seconds a page that %s', async (_, progress, givenUp) => {
  await openProduct();
  await emit('loadingProgress', { progress });
  await happen(undefined, 20_000);
  expect(screen.queryByText(GONE) !== null).toBe(givenUp);
});
