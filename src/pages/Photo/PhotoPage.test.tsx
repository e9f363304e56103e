import { fireEvent, screen } from '@testing-library/react-native';
import { phone } from '../../utils/testing/phone';
import { garmentOf } from '../../utils/testing/samples';
import { happen, inCompare, openApp, openResult, shownPrices, tap } from '../testing/openApp';

const rows = () => screen.getAllByTestId('item-row');

async function remove(name: string) {
  await tap(`Edit ${name}`);
  await tap(/Remove item$/);
}

async function askForGreen() {
  phone.server.outfit = [garmentOf('top', 'green shirt', [33])];
  await tap('Edit Navy shirt');
  await tap('Green', 'radio');
  await tap('Find lookalikes');
}

/** The second person stands partly behind the first one's shirt. */
async function openTwoPeople() {
  const server = await openApp({ status: 'trial' });
  const people = [
    { box: { x: 0.2, y: 0, w: 0.5, h: 1 }, read: true, chosen: true },
    { box: { x: 0.4, y: 0, w: 0.5, h: 0.3 }, read: false, chosen: false },
  ];
  server.account.addScan({ people }, server.outfit);
  server.outfit = [garmentOf('dress', 'dress', [70])];
  await happen(phone.foreground);
  await tap(/^Navy shirt and/);
  await tap('1 more person in this photo');
  return server;
}

test('a corrected item keeps neither its old matches nor its old pick', async () => {
  const server = await openResult();
  await inCompare('shirt at 24', 'Use this one');
  await fireEvent(screen.getByLabelText('Maximum price'), 'rNCSliderValueChange', {
    nativeEvent: { value: 10 },
  });
  await askForGreen();
  await happen(() => phone.setOnline(false));
  await fireEvent(screen.getByLabelText('Maximum price'), 'rNCSliderValueChange', {
    nativeEvent: { value: 18 },
  });
  expect(shownPrices()).toEqual(['$33.00']);
  expect(screen.queryByText(/no longer available/)).toBeNull();
  expect(server.account.scans[0].choices.picks).toEqual([]);
});

test('a correction that is under way cannot be closed, so its failure is seen', async () => {
  const server = await openResult();
  server.fail('PATCH /scans/:id/items/:id', 'overloaded');
  const release = server.hold('PATCH /scans/:id/items/:id');
  await askForGreen();
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  await happen(release);
  expect(screen.getByText(/^We're busy right now/)).toBeOnTheScreen();
  await tap('Close');
});

test('a removed item leaves the look, and a late reply does not bring it back', async () => {
  const server = await openResult();
  await inCompare('shirt at 24', 'Use this one');
  const release = server.hold('GET /scans/:id');
  await tap('Whole look');
  await happen();
  server.hold('GET /scans/:id')();
  await remove('Navy shirt');
  await happen(release);
  expect(rows()).toHaveLength(1);
  expect(screen.getByTestId('look-strip')).toHaveTextContent(/^\$60 of \$901 piece/);
});

test("another phone's change reaches the open result and the offline copy", async () => {
  const server = await openResult();
  const [scan] = server.account.scans;
  server.changeScan(scan, { garments: scan.garments.slice(1), itemCount: 1 });
  await happen(phone.foreground);
  expect(rows()).toHaveLength(1);

  await screen.unmount();
  phone.online = false;
  await openApp();
  await tap(/1 item/);
  expect(rows()).toHaveLength(1);
});

test('a change that meets a 402 opens the paywall and leaves the item', async () => {
  const server = await openResult();
  server.account.setStatus('expired');
  await remove('Navy shirt');
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  expect(server.account.scans[0].itemCount).toBe(2);
});

test('a screen reader reads another outfit from the list, and hears of a failure', async () => {
  const server = await openTwoPeople();
  const mend = server.fail('POST /scans/:id/people', 'request lost');
  await tap('Read the outfit of the person: On the right');
  expect(screen.getByText(/^Couldn't reach the server/)).toBeOnTheScreen();

  mend();
  await tap('Read the outfit of the person: On the right');
  await tap('Back');
  expect(rows()).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Item 1 on the photo: Navy dress' })).toBeOnTheScreen();
});

test('a tap in a listed box opens that item, and says so if a piece there could not be added', async () => {
  const server = await openResult();
  await tap(/Missed something/);
  const layout = { width: 300, height: 400 };
  await fireEvent(screen.getByTestId('photo-room'), 'layout', { nativeEvent: { layout } });
  async function tapShirt() {
    await fireEvent(screen.getByTestId('whole-photo'), 'tap', { x: 200, y: 80 });
    await happen();
  }

  server.fail('POST /scans/:id/items', 'nothing_there');
  await tapShirt();
  expect(screen.getByRole('heading', { name: 'Navy shirt' })).toBeOnTheScreen();
  expect(screen.queryByText(/^Nothing worn/)).toBeNull();

  const mend = server.fail('POST /scans/:id/items', 'rate_limited');
  await tapShirt();
  expect(screen.getByText(/^Too many requests/)).toBeOnTheScreen();

  mend();
  server.outfit = [garmentOf('jewellery', 'necklace', [12])];
  await tapShirt();
  expect(screen.getByRole('heading', { name: 'Navy necklace' })).toBeOnTheScreen();
});

test("the list, the look and the name are the chosen person's alone, and the switch back loses nothing", async () => {
  await openTwoPeople();
  await tap('Read the outfit of the person: On the right');
  await tap('Back');
  expect(screen.getByTestId('look-total')).toHaveTextContent('$70');
  await tap('Back');
  await tap(/^Navy dress/);
  await tap('1 more person in this photo');
  await tap('Go back to the outfit of the person: On the left');
  await tap('Back');
  expect(rows()).toHaveLength(2);
  expect(screen.getByTestId('look-total')).toHaveTextContent('$108');
});

test('Undo puts back a corrected item and a removed one, each with its pick, and can be tried again', async () => {
  const server = await openResult();
  await inCompare('shirt at 24', 'Use this one');
  await askForGreen();
  expect(screen.getByText('Now showing green shirt')).toBeOnTheScreen();
  await tap('Undo');
  expect(screen.getByTestId('look-total')).toHaveTextContent('$84');

  await remove('Navy shirt');
  const mend = server.fail('POST /scans/:id/items/:id/restore', 'request lost');
  await tap('Undo');
  expect(screen.getByText(/^Couldn't undo that/)).toBeOnTheScreen();
  mend();
  await tap('Undo');
  expect(screen.getByTestId('look-total')).toHaveTextContent('$84');
});
