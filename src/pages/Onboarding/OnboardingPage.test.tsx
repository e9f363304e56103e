import { screen } from '@testing-library/react-native';
import { phone } from '../../utils/testing/phone';
import { openApp, tap, type } from '../testing/openApp';

const newcomer = { status: 'none', onboarded: false, consent: false } as const;

test('saves every choice and leads to the paywall', async () => {
  const server = await openApp(newcomer);
  expect(screen.getByRole('switch')).not.toBeChecked();
  await tap(/^Designer/, 'radio');
  await type('Minimum', '20');
  await type('Maximum', '149,50');
  await tap('Shoes');
  await tap(/^Women/, 'radio');
  await tap(/Allow photo analysis/, 'switch');
  await tap('Save and continue');

  expect(server.account.profile).toMatchObject({
    style: 'designer',
    budgetMin: 20,
    budgetMax: 149.5,
    preferredCategories: ['shoes'],
    department: 'women',
    country: 'US',
    consent: true,
    onboarded: true,
  });
  expect(screen.getByRole('button', { name: 'Start trial' })).toBeOnTheScreen();
});

test('the department comes first, has no default, and must be chosen', async () => {
  const server = await openApp(newcomer);
  const firstThree = screen.getAllByRole('radio').slice(0, 3);
  expect(firstThree).toEqual(
    [/^Women/, /^Men/, /^All/].map((name) => screen.getByRole('radio', { name, checked: false })),
  );
  await tap('Save and continue');
  expect(screen.getByRole('alert')).toHaveTextContent('Choose a department above');
  expect(server.count('PATCH /profile')).toBe(0);
});

test("the phone's region fills in the country and its currency, and another country brings its own", async () => {
  phone.region = 'GB';
  const server = await openApp({ ...newcomer, country: null, budgetMax: 110 });
  expect(screen.getByRole('button', { name: /^Deliver to\s*United Kingdom/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Currency\s*GBP/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Maximum')).toHaveDisplayValue('85');
  await tap(/^Deliver to/);
  await tap(/^France/, 'radio');
  await tap(/^Men/, 'radio');
  await tap('Save and continue');
  expect(server.account.profile).toMatchObject({ country: 'FR', currency: 'EUR', budgetMax: 100 });
});

test.each([
  ['KR', 'South Korea', 'whose currency has no rate'],
  ['UN', 'Anywhere', 'that is no country'],
])('the region %s shows as %s, and one %s keeps the default currency', async (region, name) => {
  phone.region = region;
  await openApp(newcomer);
  expect(screen.getByText(name)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Currency\s*USD/ })).toBeOnTheScreen();
});

test.each([true, undefined])(
  'consent names the outside search only if there is one (%s)',
  async (moreShops) => {
    await openApp({ ...newcomer, moreShops });
    expect(screen.getByRole('switch')).toHaveTextContent(/sent to Anthropic/);
    expect(!!screen.queryByText(/go to Channel3.*never gets your photo/)).toBe(!!moreShops);
  },
);

test.each([
  ['50', '20', 'The maximum must not be below the minimum'],
  ['0', '0', /above 0|more than 0/],
  ['0', '', 'Enter an amount'],
  ['ten', '20', 'Enter an amount'],
])('a budget of "%s" to "%s" is refused beside the field', async (min, max, message) => {
  const server = await openApp(newcomer);
  await tap(/^All/, 'radio');
  await type('Minimum', min);
  await type('Maximum', max);
  await tap('Save and continue');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(server.count('PATCH /profile')).toBe(0);
});

test('a failed save keeps what was typed', async () => {
  const server = await openApp(newcomer);
  server.fail('PATCH /profile', 'request lost');
  await tap(/^Men/, 'radio');
  await type('Maximum', '75');
  await tap('Save and continue');
  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't reach the server/);
  expect(screen.getByLabelText('Maximum')).toHaveDisplayValue('75');
});

test('another currency converts the budget, typed or suggested', async () => {
  await openApp({ ...newcomer, budgetMax: 110 });
  await type('Minimum', '55');
  await tap(/^Currency/);
  await type('Search currencies', 'yen');
  await tap(/^JPY/, 'radio');
  expect(screen.getByLabelText('Minimum')).toHaveDisplayValue('8500');
  expect(screen.getByLabelText('Maximum')).toHaveDisplayValue('17000');
});

test.each([
  ['japan', /^JPY/],
  ['Japanese', /^JPY/],
  ['korea', /^KRW/],
  ['€', /^EUR/],
])('a search for "%s" finds its currency', async (wanted, name) => {
  phone.server.rates.perEuro.KRW = 1500;
  await openApp(newcomer);
  await tap(/^Currency/);
  await type('Search currencies', wanted);
  expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /^GBP/ })).toBeNull();
});
