import { screen } from '@testing-library/react-native';
import { phone } from '../../utils/testing/phone';
import { openApp, openResult, openTab, shownPrices, tap, type } from '../testing/openApp';

async function openNewCollection() {
  await openApp({ status: 'trial' });
  await openTab('Saved');
  await tap('Collections');
  expect(screen.getByText('Create your first collection')).toBeOnTheScreen();
  await tap('New collection');
}

test('a heart puts the product in Favourites, and a second tap takes it out', async () => {
  await openResult();
  await tap('Save shirt at 24');
  await tap('Back');
  await openTab('Saved');
  expect(shownPrices()).toEqual(['$24.00']);
  await tap('Unsave shirt at 24');
  expect(screen.getByText('Tap the heart to save a find')).toBeOnTheScreen();
});

test('an empty, long or duplicate name is refused and stays in the field', async () => {
  await openNewCollection();
  await type('Name', 'Summer');
  await tap('Create');
  await tap('New collection');
  for (const [name, message] of [
    [' ', 'Enter a name'],
    ['\u200B', 'Enter a name'],
    ['x'.repeat(41), 'Use 40 characters or fewer'],
    ['summer ', 'You already have a collection with this name'],
  ]) {
    await type('Name', name);
    await tap('Create');
    expect(screen.getByRole('alert')).toHaveTextContent(message);
  }
  expect(screen.getByLabelText('Name')).toHaveProp('value', 'summer ');
});

test('closing the sheet asks before typed text is lost', async () => {
  await openNewCollection();
  await type('Name', 'Wedding');
  await tap('Close');
  await tap('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Wedding');
  await tap('Close');
  await tap('Discard');
  expect(screen.getByText('Create your first collection')).toBeOnTheScreen();
});

test("saved finds show today's price, a collection its sum, and one that is gone finds its like", async () => {
  await openResult({ status: 'trial', budgetMax: 50 });
  await tap(/See your look$/);
  await tap('Save as a collection');
  await tap('Create');
  const [shirts, jeans] = phone.server.outfit.map(({ products }) => products);
  phone.server.gone.add(shirts[0].id);
  jeans[1].price = 39.5;

  await screen.unmount();
  await openApp();
  await openTab('Saved');
  await tap('Collections');
  await tap(/3 items · \$39.50/);
  expect(screen.getByText('Products · $39.50 for those in stock')).toBeOnTheScreen();
  expect(screen.getAllByTestId('product-card')[1]).toHaveTextContent(/\$39.50saved at \$45.00/);

  const mend = phone.server.fail('GET /products/:id/similar', 'request lost');
  await tap('Find similar: shirt at 48');
  mend();
  await tap('Try again');
  expect(shownPrices()).toEqual(['$24.00', '$19.00']);
});

describe('unhearting in Favourites', () => {
  async function unheart() {
    const server = await openResult();
    await tap('Save shirt at 24');
    await tap('Back');
    await openTab('Saved');
    await tap('Unsave shirt at 24');
    return server;
  }

  test('can be undone', async () => {
    const server = await unheart();
    await tap('Undo');
    expect([shownPrices(), server.account.favourites.length]).toEqual([['$24.00'], 1]);
  });

  test('leaves no Undo for whoever signs in next', async () => {
    await unheart();
    await openTab('Profile');
    await tap('Sign out');
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});
