// What "Your look" says of a look is so, and it offers the way to change it.
import { screen } from '@testing-library/react-native';
import { NO_CHOICES } from '../../../core/choices';
import { FakeAccount } from '../../utils/testing/FakeAccount';
import { phone } from '../../utils/testing/phone';
import { garmentOf } from '../../utils/testing/samples';
import { happen, openApp, tap } from '../testing/openApp';

const TOTAL = { amount: 500, currency: 'USD', active: true };

/** `choose` is given the stored scan, and answers with its choices. */
async function openLook(profile = {}, choose?) {
  const server = await openApp({ status: 'trial', ...profile });
  const scan = server.account.addScan({}, server.outfit);
  scan.choices = { ...NO_CHOICES, total: TOTAL, ...choose?.(scan) };
  await happen(phone.foreground);
  await tap(/^Navy shirt/);
  await tap(/See your look$/);
  return server;
}

const pickFirst = ({ garments: [{ id, products }] }) => ({
  picks: [{ itemId: id, productId: products[0].id, title: products[0].title }],
});
const total = () => screen.getAllByTestId('look-total').at(-1);

test('a fixed pick that a new country hides is not called unavailable', async () => {
  phone.server.outfit[0].products[0].shipsTo = 'US';
  await openLook({ country: 'GB' }, pickFirst);
  expect(screen.getByText(/^“shirt at 48” is not shipped to your country/)).toBeOnTheScreen();
});

test('“Check size” picks are counted, and one switch leaves them out', async () => {
  for (const { products } of phone.server.outfit) products[0].size = { fit: 'unknown', label: null };
  await openLook();
  expect(screen.getByText(/^2 picks say “Check size”/)).toBeOnTheScreen();
  await tap(/^Leave out “Check size”/, 'switch');
  expect(total()).toHaveTextContent('$140');
  expect(screen.queryByText(/picks? says?/)).toBeNull();
});

test("with money to spare, the profile's band is named as the cause and can be widened", async () => {
  await openLook({ budgetMax: 30 });
  expect(screen.getByTestId('look-left-out')).toHaveTextContent(
    /Outside your budget for one piece \(up to \$30\)/,
  );
  await tap('Widen to $45: navy jeans');
  expect(total()).toHaveTextContent('$69');
});

test('a saved look that is changed updates its collection, and keeps what else was put there', async () => {
  const server = await openLook();
  await tap('Save as a collection');
  await tap('Create');
  const [hat] = garmentOf('accessory', 'hat', [9]).products;
  const { entries } = server.account;
  entries.unshift({ ...entries[0], id: hat.id, refId: hat.id, snapshot: hat });
  server.account.scans[0].garments[0].products[0].similarity = 0.7;
  await happen(() => phone.setOnline(false));
  await happen(() => phone.setOnline(true));

  await tap('Update collection');
  expect(screen.getByText('Adds “shirt at 95”')).toBeOnTheScreen();
  await tap('Update');
  expect(server.account.collections).toHaveLength(1);
  expect(entries.map((entry) => entry.snapshot?.price ?? entry.kind)).toEqual([95, 9, 60, 'scan']);
  expect(screen.getByRole('button', { name: 'Open collection' })).toBeOnTheScreen();
});

test('two items of one name, and two scans of one name, are told apart', async () => {
  phone.server.outfit = [garmentOf('top', 'shirt', [300]), garmentOf('top', 'shirt', [310])];
  phone.server.outfit.push(garmentOf('bottom', 'jeans', [20]));
  const server = await openLook();
  const [upper, lower] = screen.getAllByTestId('look-left-out');
  expect(upper).toHaveTextContent(/^Navy shirt \(upper\)/);
  expect(lower).toHaveTextContent(/^Navy shirt \(lower\)/);

  server.account.addScan({}, server.outfit);
  await tap('Back');
  await tap('Back');
  await happen(phone.foreground);
  expect(screen.getByText('Navy shirt and navy jeans (2)')).toBeOnTheScreen();
});

test("a newer server's unknown kind, cut and reasons leave the scan readable", async () => {
  const answer = FakeAccount.prototype.answer;
  const newer = jest.spyOn(FakeAccount.prototype, 'answer').mockImplementation(function (...request) {
    const { items, look, ...scan } = answer.apply(this, request);
    const news = { kind: 'cape', cut: { length: 'floor' }, emptiedBy: ['fabric'], moreShops: 'paused' };
    const leftOut = look.leftOut.map((out) => ({ ...out, reason: 'out_of_season' }));
    const lost = look.lost.map((pick) => ({ ...pick, reason: 'recalled' }));
    return { ...scan, items: items.map((item) => ({ ...item, ...news })), look: { ...look, leftOut, lost } };
  });
  phone.server.outfit[0].products[0].shipsTo = 'US';
  phone.server.outfit[1].products = [];
  await openLook({ country: 'GB' }, pickFirst).finally(() => newer.mockRestore());
  expect(total()).toHaveTextContent('$95');
  expect(screen.getByTestId('look-left-out')).toHaveTextContent(/^Navy jeansHidden by your settings/);
  expect(screen.getByText(/^“shirt at 48” is ruled out by your settings/)).toBeOnTheScreen();
});
