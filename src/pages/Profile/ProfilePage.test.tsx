import { screen } from '@testing-library/react-native';
import moment from 'moment';
import { newId } from '../../utils/api/newId';
import { phone } from '../../utils/testing/phone';
import { happen, inCompare, openApp, openResult, openTab, shownPrices, tap, type } from '../testing/openApp';

async function openProfile() {
  const server = await openApp({ status: 'trial' });
  await openTab('Profile');
  return server;
}

test("shows the trial's last day", async () => {
  await openProfile();
  const end = moment()
    .add(7 * 24, 'hours')
    .format('D MMM YYYY');
  expect(screen.getByTestId('subscription')).toHaveTextContent(new RegExp(`Free trial.*Ends ${end}`));
});

test('edits the style, the budget and the currency, and withdraws consent', async () => {
  const server = await openProfile();
  await tap(/^Style/);
  await tap(/^Bargain/, 'radio');
  await tap(/^Budget/);
  await type('Maximum', '110');
  await tap('Save');
  await tap(/^Currency/);
  await tap(/^EUR/, 'radio');
  await tap(/Allow photo analysis/, 'switch');
  expect(screen.getByText('Up to €100')).toBeOnTheScreen();
  expect(server.account.profile).toMatchObject({ style: 'bargain', currency: 'EUR', consent: false });
});

test('a change that fails is reported, and a typed budget is kept', async () => {
  await openProfile();
  await happen(() => phone.setOnline(false));
  await tap(/^Style/);
  await tap(/^Bargain/, 'radio');
  expect(screen.getByText("Not saved. You're offline")).toBeOnTheScreen();
  await tap(/^Budget/);
  await type('Maximum', '60');
  await tap('Save');
  expect(screen.getByRole('alert')).toHaveTextContent("You're offline");
  expect(screen.getByLabelText('Maximum')).toHaveDisplayValue('60');
});

test('a sheet can report that its change was not saved', async () => {
  (await openProfile()).fail('PATCH /profile', 'internal');
  await tap(/^Deliver to/);
  await tap(/^France/, 'radio');
  expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
});

test('“Check size” products that are left out can be shown again', async () => {
  const server = await openApp({ status: 'trial', knownSizeOnly: true });
  await openTab('Profile');
  await tap(/Check size/, 'switch');
  expect(server.account.profile.knownSizeOnly).toBe(false);
  expect(screen.queryByRole('switch', { name: /Check size/ })).toBeNull();
});

test('a setting shows that it is under way until the server has taken it', async () => {
  const release = (await openProfile()).hold('PATCH /profile');
  const busy = () => ['switch', 'button'].flatMap((role) => screen.queryAllByRole(role, { busy: true }));
  await tap(/Show second-hand/, 'switch');
  await tap(/Allow photo analysis/, 'switch');
  await tap(/^Deliver to/);
  await tap(/^France/, 'radio');
  expect(busy()).toHaveLength(3);
  await happen(release);
  expect(busy()).toEqual([]);
  expect(screen.queryAllByRole('switch', { checked: true })).toEqual([]);
});

test('a slow count of hidden products does not outlast bringing them back', async () => {
  const server = await openApp({ status: 'trial' });
  server.account.signals.push({
    id: newId(),
    productMatchId: server.outfit[0].products[0].id,
    event: 'dismiss',
  });
  const release = server.hold('GET /dismissals');
  await openTab('Profile');
  await tap(/^Hidden products/);
  await tap('Bring back');
  await happen(release);
  expect(screen.getByRole('button', { name: /^Hidden products\s*None/ })).toBeOnTheScreen();
});

test('Clear history says what stays before it clears', async () => {
  const server = await openProfile();
  await tap('Clear history');
  expect(screen.getByText(/Favourites, collections and the scans in them stay/)).toBeOnTheScreen();
  await tap('Clear');
  expect(server.count('DELETE /scans')).toBe(1);
});

test('Delete account warns that billing goes on, then returns to Welcome', async () => {
  const server = await openProfile();
  await tap('Delete account');
  expect(screen.getByText(/does not cancel a subscription/)).toBeOnTheScreen();
  await tap('Delete');
  expect(server.count('DELETE /account')).toBe(1);
  expect(screen.getByRole('button', { name: 'Continue with Apple' })).toBeOnTheScreen();
});

test.each(['before', 'after'])(
  'a budget saved %s a slow change of currency arrives is converted',
  async (order) => {
    const server = await openProfile();
    const release = server.hold('PATCH /profile');
    await tap(/^Currency/);
    await tap(/^JPY/, 'radio');
    await tap(/^Budget/);
    await type('Maximum', '110');
    if (order === 'after') await happen(release);
    await tap('Save');
    await happen(release);
    expect(server.account.profile).toMatchObject({ currency: 'JPY', budgetMax: 17000 });
  },
);

test.each([
  ['Delete account', 'Delete', 'DELETE /account'],
  ['Clear history', 'Clear', 'DELETE /scans'],
])('%s offers no Cancel once it is under way', async (row, action, route) => {
  (await openProfile()).hold(route);
  await tap(row);
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
  await tap(action);
  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});

test('a hidden product stays hidden after Clear history, until Profile brings it back', async () => {
  await openResult();
  await inCompare('shirt at 24', 'Not for me');
  async function inProfile(row: string | RegExp, action: string) {
    await tap('Back');
    await openTab('Profile');
    await tap(row);
    await tap(action);
    await openTab('Home');
    await tap('Upload photo');
  }
  await inProfile('Clear history', 'Clear');
  expect(shownPrices()).not.toContain('$24.00');
  await inProfile(/^Hidden products\s*1/, 'Bring back');
  expect(shownPrices()).toContain('$24.00');
});

test('notices take turns', async () => {
  await openProfile();
  await tap('Restore purchases');
  await tap('Clear history');
  await tap('Clear');
  expect(screen.getByText('Your subscription is restored')).toBeOnTheScreen();
  await happen(undefined, 5000);
  expect(screen.getByText('History cleared')).toBeOnTheScreen();
});
