import { fireEvent, screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { budgetStops } from '../../utils/format/budgetStops';
import { phone } from '../../utils/testing/phone';
import { garmentOf, productOf } from '../../utils/testing/samples';
import { happen, inCompare, openApp, openResult, shownPrices, tap, type } from '../testing/openApp';

async function slideTo(amount: number, reach = 400) {
  const value = budgetStops({ max: reach, step: 1 }).indexOf(amount) + 1;
  await fireEvent(screen.getByLabelText('Maximum price'), 'rNCSliderValueChange', { nativeEvent: { value } });
}

test('a box opens its item, and an item marks its box', async () => {
  await openResult();
  await tap(/^Item 2 on the photo/);
  expect(shownPrices()).toEqual(['$60.00', '$45.00', '$80.00']);

  await tap(/^1.*Navy shirt/);
  expect(screen.getByRole('button', { name: /^Item 1 on/ })).toBeExpanded();
  expect(screen.getByRole('button', { name: /^Item 2 on/ })).toBeCollapsed();
});

test('the slider filters before the server answers, and the total follows', async () => {
  const server = await openResult();
  expect(screen.getByTestId('look-total')).toHaveTextContent('$108');
  server.hold('GET /scans/:id');
  await slideTo(30);
  expect(shownPrices()).toEqual(['$24.00', '$19.00']);
  expect(screen.getByTestId('look-total')).toHaveTextContent('$24');
  expect(screen.getByText('1 of 2 pieces')).toBeOnTheScreen();
});

test('an item with nothing in budget offers the nearest price', async () => {
  await openResult();
  await slideTo(30);
  await tap(/^2.*Navy jeans/);
  expect(screen.getByText('No matches in budget')).toBeOnTheScreen();
  await tap('Widen budget to $45.00');
  expect(shownPrices()).toEqual(['$45.00']);
});

test('Widen past the end of the track makes a new slider, since iOS would clamp the old one', async () => {
  phone.server.outfit = [garmentOf('top', 'shirt', [900])];
  await openResult();
  const before = screen.getByLabelText('Maximum price');
  await tap('Widen budget to $900.00');
  const after = screen.getByLabelText('Maximum price');
  expect(after === before).toBe(false);
  expect(after.props.value).toBe(after.props.maximumValue);
});

test('a heart that is taken back offers Undo', async () => {
  const server = await openResult();
  await tap('Save shirt at 24');
  await tap('Unsave shirt at 24');
  expect(server.account.favourites).toHaveLength(0);
  await tap('Undo');
  expect(server.account.favourites).toHaveLength(1);
});

test('an item with cards says that more shops are being searched, or could not be', async () => {
  phone.server.outfit = [{ ...garmentOf('top', 'shirt', [40]), moreShops: 'searching' }];
  const server = await openResult();
  expect(screen.getAllByTestId('item-row')[0]).toHaveTextContent(/Searching more shops/);
  server.account.scans[0].garments[0].moreShops = 'unreachable';
  await happen(() => {}, 1000);
  await happen();
  expect(screen.getByText('More shops could not be reached')).toBeOnTheScreen();
  const asked = server.account.lookUps.length;
  await tap('Try again');
  expect(server.account.lookUps.length).toBeGreaterThan(asked);
});

test('it opens on the first item with something to buy, and stays there when the budget empties it', async () => {
  phone.server.outfit = [
    garmentOf('outerwear', 'coat', []),
    garmentOf('top', 'shirt', [60]),
    garmentOf('bottom', 'jeans', [20]),
  ];
  await openResult();
  expect(shownPrices()).toEqual(['$60.00']);
  await slideTo(30);
  await happen();
  expect(screen.getByRole('button', { name: /^Item 2 on/ })).toBeExpanded();
});

test('the style chip re-ranks and hides nothing', async () => {
  await openResult();
  await tap('Style: Fair quality');
  await tap(/^Designer/, 'radio');
  expect(shownPrices()).toEqual(['$150.00', '$48.00', '$95.00', '$24.00', '$19.00']);
});

async function dismissAllShown() {
  await fireEvent.press(screen.getAllByRole('button', { name: /^Compare:/ })[0]);
  await happen();
  while (screen.queryByRole('button', { name: 'Not for me' })) await tap('Not for me');
}

test('the list refills after every shown match is dismissed', async () => {
  phone.server.outfit = [garmentOf('top', 'shirt', range(40, 62))];
  await openResult();
  await tap('Show 14 more');
  await dismissAllShown();
  expect(shownPrices()).toEqual(['$60.00', '$61.00']);
});

test('once all in budget are dismissed it offers Widen, and then does not blame the shops alone', async () => {
  phone.server.outfit = [garmentOf('top', 'shirt', [40, 250])];
  await openResult();
  await dismissAllShown();
  await tap('Widen budget to $250.00');
  await dismissAllShown();
  expect(screen.getByText(/apart from any that you have hidden/)).toBeOnTheScreen();
});

describe.each([
  ['the request fails', () => phone.server.fail('GET /scans/:id', 'internal')],
  [
    'the phone is offline',
    () => {
      phone.setOnline(false);
      return () => phone.setOnline(true);
    },
  ],
])('when %s', (_, breakSearch) => {
  let mend;
  beforeEach(async () => {
    phone.server.outfit = [garmentOf('top', 'shirt', [45, 60]), garmentOf('bottom', 'jeans', [25, 60])];
    await openResult({ status: 'trial', budgetMax: 30 });
    await happen(() => (mend = breakSearch()));
  });

  test.each([
    ['raising the slider', () => slideTo(50, 100).then(() => happen())],
    ['Widen', () => tap('Widen budget to $45.00')],
  ])('%s shows what the phone holds, says that the search failed, and fills in later', async (_, raise) => {
    await raise();
    expect(shownPrices()).toEqual(['$45.00']);
    expect(screen.getByText(/^Couldn't search this budget/)).toBeOnTheScreen();
    await happen(mend);
    await happen(() => {}, 5000);
    await happen();
    expect(screen.queryByText(/^Couldn't search this budget/)).toBeNull();
  });

  test('a budget of which the phone holds nothing is not said to have no matches', async () => {
    await slideTo(40, 100);
    await happen();
    expect(screen.getByText("Couldn't search this budget")).toBeOnTheScreen();
    expect(screen.queryByText('No matches in budget')).toBeNull();
  });

  test('a list that may be short says so', async () => {
    await tap(/^2.*Navy jeans/);
    expect(screen.queryByText(/there may be more/)).toBeNull();
    await slideTo(70, 100);
    await happen();
    expect(shownPrices()).toEqual(['$60.00', '$25.00']);
    expect(screen.getByText(/there may be more/)).toBeOnTheScreen();
  });
});

test('the slider reaches $30 under a saved maximum of $5,000', async () => {
  await openResult({ status: 'trial', budgetMax: 5000 });
  await slideTo(30, 10_000);
  expect(screen.getByTestId('budget')).toHaveTextContent(/^Up to \$30/);
  expect(shownPrices()).toEqual(['$24.00', '$19.00']);
});

test('a long list shows six, then all twenty', async () => {
  phone.server.outfit = [garmentOf('top', 'shirt', range(40, 65))];
  await openResult();
  expect(shownPrices()).toHaveLength(6);
  await tap('Show 14 more');
  expect(shownPrices()).toHaveLength(20);
});

test('a converted price is marked, and links are said to earn commission', async () => {
  phone.server.outfit = [
    { ...garmentOf('top', 'shirt', []), products: [productOf({ price: 20, currency: 'EUR' })] },
  ];
  await openResult();
  expect(shownPrices()).toEqual(['≈\u00A0$22.00']);
  expect(screen.getByText(/may earn a commission/)).toBeOnTheScreen();
});

test('nothing alike at any price offers no wider budget', async () => {
  phone.server.outfit = [garmentOf('bag', 'clutch', [])];
  await openResult();
  await happen();
  expect(screen.getByText('Nothing close yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Widen/ })).toBeNull();
  await tap('Search the web');
  expect(screen.getByTestId('web-view').props.newSource.uri).toMatch(/\?q=buy%20navy%20clutch$/);
});

test('while the shops are being read it says so, and fills in by itself', async () => {
  phone.server.outfit = [garmentOf('top', 'shirt', [])];
  const server = await openApp({ status: 'trial' });
  server.account.stillReading = true;
  await tap('Upload photo');
  expect(screen.getByText('Still reading the shops')).toBeOnTheScreen();
  expect(screen.queryByText('Nothing close yet')).toBeNull();

  server.account.scans[0].garments[0].products.push(productOf());
  server.account.stillReading = false;
  await happen(() => {}, 5000);
  await happen();
  expect(shownPrices()).toEqual(['$25.00']);
  const searches = server.count('GET /scans/:id');
  await happen(() => {}, 20_000);
  await happen();
  expect([server.count('GET /scans/:id'), screen.queryByText(/being read/)]).toEqual([searches, null]);
});

test('a card says what it knows, and a loose match is in the look only if it is picked', async () => {
  const facts = { size: { fit: 'exact', label: 'M' }, secondHand: true, regularPrice: 40, similarity: 0.4 };
  phone.server.outfit = [{ ...garmentOf('top', 'shirt', []), products: [productOf(facts)] }];
  await openResult();
  expect(screen.getByTestId('product-card')).toHaveTextContent(
    /\$25.00\$40.00.*Size M · Second-hand · Loosely similar/,
  );
  expect(screen.queryByTestId('look-total')).toBeNull();
  await inCompare('Linen shirt', 'Use this one');
  expect(screen.getByTestId('look-total')).toHaveTextContent('$25');
});

test('the first result offers sizes, and no later one does', async () => {
  const server = await openResult({ status: 'trial', sizesOffered: false });
  await tap('Back');
  await tap('Upload photo');
  expect([screen.queryByText('Set sizes'), server.account.profile.sizesOffered]).toEqual([null, true]);
});

test('sizes set from the offer search again', async () => {
  const server = await openResult({ status: 'trial', sizesOffered: false });
  await tap('Set sizes');
  await tap(/^Shoes/);
  await tap('EU', 'radio');
  await tap('EU 39');
  server.account.scans[0].garments[0].products.splice(1);
  await tap('Save');
  await happen();
  expect(server.account.profile.sizes).toEqual({ shoes: { system: 'EU', value: '39' } });
  expect([shownPrices(), screen.queryByText('Set sizes')]).toEqual([['$48.00'], null]);
});

test('an empty list names the filters that emptied it, and offers to change them', async () => {
  phone.server.outfit = [{ ...garmentOf('top', 'shirt', []), emptiedBy: ['country', 'second_hand'] }];
  const server = await openResult({ status: 'trial', country: 'GB', newOnly: true });
  expect(
    screen.getByText(/not shipped to your country \(United Kingdom\), and second-hand/),
  ).toBeOnTheScreen();
  await tap('Show second-hand');
  await tap('Change country');
  await type('Search countries', 'japan');
  await tap(/^Japan/, 'radio');
  expect(server.account.profile).toMatchObject({ country: 'JP', newOnly: false });
});

test('a photo without clothes says so', async () => {
  phone.server.outfit = [];
  await openResult();
  expect(screen.getByText('No outfit found')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try another photo' })).toBeOnTheScreen();
});
