import { screen } from '@testing-library/react-native';
import { openResult, openTab, shownPrices, tap, type } from '../testing/openApp';

/** "Summer", holding a favourite and its scan. */
async function openSummer() {
  const server = await openResult();
  await tap('Save shirt at 24');
  await tap('Add shirt at 24 to a collection');
  await tap('New collection');
  await type('Name', 'Summer');
  await tap('Create');
  expect(screen.getByRole('checkbox', { name: /Summer/ })).toBeChecked();
  await tap('Done');
  await tap('Add scan to a collection');
  await tap(/Summer/, 'checkbox');
  await tap('Done');
  await tap('Back');
  await openTab('Saved');
  await tap('Collections');
  await tap(/Summer/);
  return server;
}

test('shows its products and scans, and removes either with an undo', async () => {
  const server = await openSummer();
  await tap('Remove: shirt at 24');
  expect(shownPrices()).toEqual([]);
  await tap('Undo');
  expect(shownPrices()).toEqual(['$24.00']);
  await tap('Remove this look');
  expect(server.account.entries).toMatchObject([{ kind: 'product' }]);
});

test('is renamed, and deleted after a question, leaving the favourites', async () => {
  const server = await openSummer();
  await tap('Rename collection');
  await type('Name', 'Lisbon');
  await tap('Save');
  expect(screen.getByRole('heading', { name: 'Lisbon' })).toBeOnTheScreen();

  await tap('Delete collection');
  expect(server.account.collections).toHaveLength(1);
  await tap('Delete');
  expect(screen.getByText('Create your first collection')).toBeOnTheScreen();
  await tap('Favourites');
  expect(shownPrices()).toEqual(['$24.00']);
});
