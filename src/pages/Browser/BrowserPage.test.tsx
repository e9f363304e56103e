import { fireEvent, screen } from '@testing-library/react-native';
import { happen, openApp, openResult, openTab, tap } from '../testing/openApp';
import { phone } from '../../utils/testing/phone';

const GONE = 'This product may no longer be available';

async function openProduct() {
  const server = await openResult();
  await tap(/shirt at 48/, 'link');
  return server;
}

const answer = (statusCode: number) =>
  fireEvent(screen.getByTestId('web-view'), 'httpError', { nativeEvent: { statusCode } });

test("opens the retailer's page and logs a click", async () => {
  const server = await openProduct();
  const { id, productUrl } = server.outfit[0].products[0];
  expect(screen.getByTestId('web-view')).toHaveProp('source', { uri: productUrl });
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
  await fireEvent(screen.getByTestId('web-view'), 'error');
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('a favourite that has left its shop says so before opening', async () => {
  const server = await openResult();
  await tap('Save shirt at 48');
  server.account.favourites[0].available = false;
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
