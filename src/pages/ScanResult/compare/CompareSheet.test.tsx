import { screen } from '@testing-library/react-native';
import { phone } from '../../../utils/testing/phone';
import { garmentOf, productOf } from '../../../utils/testing/samples';
import { happen, openResult, shownPrices, tap } from '../../testing/openApp';

const words = () => screen.getByTestId('compared-words');

async function compare(title: string) {
  const server = await openResult();
  await tap(`Compare: ${title}`);
  return server;
}

test('a card names one difference, and Compare names them all with what is the same', async () => {
  const cut = { length: 'mini', sleeves: 'none', pattern: 'plain' };
  const products = [
    productOf({ category: 'dress', cut, difference: 'shorter', size: { fit: 'exact', label: 'M' } }),
  ];
  phone.server.outfit = [
    {
      ...garmentOf('dress', 'dress', []),
      cut: { length: 'maxi', sleeves: 'long', pattern: 'plain' },
      products,
    },
  ];
  await openResult();
  expect(screen.getByTestId('product-card')).toHaveTextContent(/Shorter · Size M/);
  await tap('Compare: Linen shirt');
  expect(words()).toHaveTextContent(/Size M.*Differs: shorter, sleeveless.*Same: plain/);
});

test('it opens on the card that was tapped, and stops at both ends', async () => {
  await compare('shirt at 95');
  expect(words()).toHaveTextContent(/2 of 5.*shirt at 95/);
  await tap('Previous match');
  expect(screen.getByRole('button', { name: 'Previous match' })).toBeDisabled();
  for (let step = 0; step < 4; step++) await tap('Next match');
  expect(words()).toHaveTextContent(/5 of 5.*shirt at 150/);
  expect(screen.getByRole('button', { name: 'Next match' })).toBeDisabled();
});

test('Not for me goes on to the next match, and Undo comes back', async () => {
  const server = await compare('shirt at 48');
  await tap('Not for me');
  expect(words()).toHaveTextContent(/1 of 4.*shirt at 95/);
  await tap('Undo');
  expect(words()).toHaveTextContent(/1 of 5.*shirt at 48/);
  expect(server.account.signals).toEqual([]);
});

test('Not for me on the only match closes the sheet, and still offers Undo', async () => {
  phone.server.outfit = [garmentOf('top', 'shirt', [40])];
  await compare('shirt at 40');
  await tap('Not for me');
  expect(shownPrices()).toEqual([]);
  await tap('Undo');
  await happen();
  expect(shownPrices()).toEqual(['$40.00']);
});

test('a product that has gone says so, stays on show, and cannot be picked', async () => {
  const server = await openResult();
  server.gone.add(server.outfit[0].products[0].id);
  await tap('Compare: shirt at 48');
  await happen();
  expect(screen.getByText('This product may no longer be available')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use this one' })).toBeDisabled();
  await tap('Next match');
  expect(screen.getByRole('button', { name: 'Use this one' })).toBeEnabled();
});

describe('More like this', () => {
  const ROUTE = 'GET /scans/:id/items/:id/similar/:id';

  test('finds a product that is no match, which can then be the pick', async () => {
    await compare('shirt at 48');
    phone.server.outfit = [garmentOf('top', 'tunic', [33])];
    await tap('More like this');
    await tap('Use this one');
    await tap('Close');
    expect(screen.getByTestId('pick-row')).toHaveTextContent(/Your pick · \$33.00tunic at 33/);
  });

  test('keeps the product on show when it finds nothing or fails', async () => {
    const server = await compare('shirt at 48');
    phone.server.outfit = [garmentOf('top', 'tunic', [])];
    await tap('More like this');
    expect(screen.getByText(/^Nothing more like this/)).toBeOnTheScreen();
    server.fail(ROUTE, 'internal');
    await tap('More like this');
    expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
    expect(words()).toHaveTextContent(/shirt at 48/);
  });

  test('does not take over once the shopper has stepped on', async () => {
    const server = await compare('shirt at 48');
    const release = server.hold(ROUTE);
    await tap('More like this');
    await tap('Next match');
    await happen(release);
    expect(words()).toHaveTextContent(/2 of 5.*shirt at 95/);
  });
});

describe('a chip', () => {
  const ROUTE = 'PATCH /scans/:id/items/:id';
  const chip = (name: string) => screen.queryByRole('button', { name });

  test('shows its new value while it searches, and Undo makes it unknown again', async () => {
    const server = await openResult();
    phone.server.outfit = [garmentOf('top', 'vest', [33])];
    const release = server.hold(ROUTE);
    await tap('Sleeves: any');
    await tap(/^Sleeveless/, 'radio');
    expect(chip('Sleeves: Sleeveless, searching')).toBeBusy();
    await happen(release);
    expect(shownPrices()).toEqual(['$33.00']);
    await tap('Undo');
    expect(chip('Sleeves: any')).toBeOnTheScreen();
    expect(shownPrices()).toHaveLength(5);
  });

  test('goes back to its value, and says why, when the search fails', async () => {
    await openResult();
    await happen(() => phone.setOnline(false));
    await tap('Colour: Navy');
    await tap('Red', 'radio');
    expect(screen.getByText("Couldn't change that. You're offline")).toBeOnTheScreen();
    expect(chip('Colour: Navy')).toBeEnabled();
  });
});
