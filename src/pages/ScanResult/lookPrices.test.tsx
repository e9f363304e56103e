// Where the look meets the rest: held matches, an original and the currency.
import { fireEvent, screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { phone } from '../../utils/testing/phone';
import { garmentOf } from '../../utils/testing/samples';
import { happen, openApp, openResult, shownPrices, tap, type } from '../testing/openApp';

async function openShirtAt40(more = {}) {
  const server = await openApp({ status: 'trial', budgetMin: 50 });
  const scan = server.account.addScan({}, server.outfit);
  const [price, currency] = [40, 'USD'];
  scan.original = {
    title: 'Shirt',
    brand: 'Lune',
    url: 'https://lune.example/shirt',
    price,
    currency,
    displayPrice: { amount: price, currency, approximate: false },
    itemId: scan.garments[0].id,
    ...more,
  };
  await happen(phone.foreground);
  await tap(/^Navy shirt and/);
}

test('a product held from an earlier budget is not picked once it has sold out', async () => {
  phone.server.outfit = [garmentOf('top', 'shirt', [...range(60, 85), 20, 28])];
  const server = await openResult();
  await fireEvent(screen.getByLabelText('Maximum price'), 'rNCSliderValueChange', {
    nativeEvent: { value: 6 },
  });
  await happen();
  expect(shownPrices()).toEqual(['$20.00', '$28.00']);
  server.account.scans[0].garments[0].products.splice(25, 1);
  await tap('Whole look');
  await tap(/in total$/);
  await type('Most to spend in total', '30');
  await tap('Fit the look');
  expect(screen.getByTestId('look-strip')).toHaveTextContent(/\$28 of \$30/);
});

test("an original below the profile's minimum still has its cheaper lookalikes, in the look too", async () => {
  await openShirtAt40();
  expect(shownPrices()).toEqual(['$24.00', '$19.00']);
  expect(screen.getByTestId('look-price')).toHaveTextContent('$84');
});

test("a link's result leads with the best saving, which opens in Compare", async () => {
  await openShirtAt40();
  expect(screen.getByTestId('best-saving')).toHaveTextContent('Save up to$21See it for $19.00');
  await tap(/^Save up to/);
  expect(screen.getByTestId('compared-words')).toHaveTextContent(/^\$19.00Save \$21.00/);
});

test('no saving is claimed until the shopper says which piece it is', async () => {
  await openShirtAt40({ itemId: null, inDoubt: true });
  expect(screen.queryByText(/^Save /)).toBeNull();
  await tap('Navy shirt');
  expect(screen.queryByText('Which piece is it?')).toBeNull();
  expect(screen.getByTestId('best-saving')).toBeOnTheScreen();
});

test('the saving moves to another piece if the shopper says that the page sells that', async () => {
  await openShirtAt40();
  await tap('The page sells another piece');
  await tap('Navy jeans');
  await happen();
  expect(screen.getAllByTestId('item-row')[0]).toHaveTextContent(/Navy jeans/);
  expect([screen.queryByText('Which piece is it?'), screen.queryByTestId('best-saving')]).toEqual([
    null,
    null,
  ]);
});

test('after None of these, the result is about the look', async () => {
  await openShirtAt40({ itemId: null, inDoubt: true });
  expect(screen.queryByTestId('look-strip')).toBeNull();
  await tap('None of these');
  expect([screen.queryByText('Which piece is it?'), screen.queryByText(/^Save /)]).toEqual([null, null]);
  expect(screen.getByTestId('look-strip')).toBeOnTheScreen();
});

test("an original's page that fails is not called a search", async () => {
  await openShirtAt40();
  await tap(/The original/, 'link');
  await fireEvent(screen.getByTestId('web-view'), 'httpError', { nativeEvent: { statusCode: 404 } });
  expect(screen.getByText("Couldn't open this page")).toBeOnTheScreen();
});

test("Home gives a look's price in the currency that the shopper has now", async () => {
  const server = await openResult();
  await tap('Back');
  expect(screen.getByTestId('scan-row')).toHaveTextContent(/\$108/);
  server.account.profile.currency = 'JPY';
  await happen(phone.foreground);
  expect(screen.getByTestId('scan-row')).toHaveTextContent(/≈\s¥16,691/);
});
