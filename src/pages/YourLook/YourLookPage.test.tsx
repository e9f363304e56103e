import { fireEvent, screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { Share } from 'react-native';
import { phone } from '../../utils/testing/phone';
import { garmentOf } from '../../utils/testing/samples';
import { happen, inCompare, openApp, openResult, tap, type } from '../testing/openApp';

async function setTotal(text: string) {
  await tap(/in total$/);
  await type('Most to spend in total', text);
  await tap('Fit the look');
}

/** Shirts at $48, $24, $19, $95 and $150, and jeans at $60, $45 and $80. The first of each is the best. */
async function openWholeLook(total: string) {
  const server = await openResult();
  await tap('Whole look');
  await setTotal(total);
  return server;
}

const strip = () => screen.getByTestId('look-strip');

test("a total finds what is not among an item's first twenty, and further totals wait for no search", async () => {
  phone.server.outfit = [
    garmentOf('top', 'shirt', [...range(60, 85), 20]),
    garmentOf('bottom', 'jeans', [50]),
  ];
  const server = await openResult();
  await tap('Whole look');
  expect(strip()).toHaveTextContent(/\$110 of \$120/);
  server.hold('GET /scans/:id');
  await setTotal('75');
  expect(strip()).toHaveTextContent(/\$70 of \$75/);
  await fireEvent(screen.getByLabelText('Total for the look'), 'rNCSliderValueChange', {
    nativeEvent: { value: 1 },
  });
  expect(strip()).toHaveTextContent(/\$0 of \$5Nothing fits this total/);

  await setTotal('lots');
  expect(screen.getByText('Enter an amount above 0, such as 150')).toBeOnTheScreen();
});

test('a fixed pick refits the rest, says by how much it passes the total, and can be skipped', async () => {
  await openWholeLook('100');
  expect(strip()).toHaveTextContent(/\$93 of \$100/);
  await inCompare('shirt at 24', 'Use this one');
  expect(strip()).toHaveTextContent(/\$84 of \$100/);
  await inCompare('shirt at 150', 'Use this one');
  expect(strip()).toHaveTextContent(/\$150 of \$100Your picks are \$50 over/);
  await tap('Skip: navy shirt');
  expect(strip()).toHaveTextContent(/\$60 of \$1001 of 2 pieces/);
  await tap('Put back: navy shirt');
  expect(strip()).toHaveTextContent(/\$93 of \$100/);
});

test('a fixed pick that is dismissed is not called unavailable, and Undo fixes it again', async () => {
  await openWholeLook('100');
  await inCompare('shirt at 24', 'Use this one');
  await tap('Compare: shirt at 24');
  await tap('Not for me');
  expect(screen.getByTestId('look-strip', { includeHiddenElements: true })).toHaveTextContent(
    /\$93 of \$1002 pieces/,
  );
  await tap('Undo');
  await tap('Close');
  await happen();
  expect(strip()).toHaveTextContent(/\$84 of \$1002 pieces/);
});

test('what does not fit is named with its least total, and the look is shared and saved', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const server = await openWholeLook('50');
  await tap(/See your look$/);
  expect(screen.getByTestId('look-left-out')).toHaveTextContent(/Navy jeansFits a total of \$64/);
  await tap('Raise to $64: navy jeans');
  expect(screen.getAllByTestId('look-pick')).toHaveLength(2);

  await tap('Share');
  expect(share.mock.calls[0][0].message).toMatch(
    /^Navy shirt and navy jeans: the look for \$64\n\nshirt at 19\n\$19.00 · Luma\nhttps:\S+\n\njeans at 45\n/,
  );
  await tap('Save as a collection');
  await tap('Create');
  expect(server.account.collections).toMatchObject([{ name: 'Navy shirt and navy jeans' }]);
  expect(server.account.entries.map((entry) => entry.snapshot?.price ?? entry.kind)).toEqual([
    19,
    45,
    'scan',
  ]);
  expect(screen.getByRole('button', { name: 'Open collection' })).toBeOnTheScreen();
});

test('choices made offline refit from the phone, say so, outlast a restart and reach the server', async () => {
  const server = await openWholeLook('100');
  await happen(() => phone.setOnline(false));
  await setTotal('70');
  await inCompare('shirt at 24', 'Use this one');
  expect(strip()).toHaveTextContent(/\$69 of \$70From matches on this phone/);

  await screen.unmount();
  await openApp();
  expect(screen.getByTestId('scan-row')).toHaveTextContent(/Navy shirt and navy jeans.*\$69/s);
  await tap(/^Navy shirt and/);
  expect(strip()).toHaveTextContent(/\$69 of \$70/);

  await happen(() => phone.setOnline(true));
  expect(server.account.scans[0].choices).toMatchObject({
    total: { amount: 70 },
    picks: [{ title: 'shirt at 24' }],
  });
});

test("another phone's later choices win, and a pick that sells out is named and refitted", async () => {
  const server = await openWholeLook('100');
  await inCompare('shirt at 24', 'Use this one');
  await tap('Back');
  const [scan] = server.account.scans;
  const changedAt = new Date(Date.now() + 1000).toISOString();
  scan.choices = { ...scan.choices, total: { ...scan.choices.total, amount: 120 }, changedAt };
  scan.garments[0].products.splice(1, 1);
  await happen(() => {}, 3000);

  await tap(/^Navy shirt and/);
  expect(
    screen.getByText('“shirt at 24” is no longer available, so the look was refitted.'),
  ).toBeOnTheScreen();
  expect(strip()).toHaveTextContent(/\$108 of \$120/);
  await tap('OK');
  expect(scan.choices.picks).toEqual([]);
});

test("each piece's slider and the total are both kept across the switch", async () => {
  await openWholeLook('70');
  await tap('Each piece');
  await fireEvent(screen.getByLabelText('Maximum price'), 'rNCSliderValueChange', {
    nativeEvent: { value: 6 },
  });
  await tap('Whole look');
  expect(strip()).toHaveTextContent(/\$69 of \$70/);
  await tap('Each piece');
  expect(screen.getByTestId('budget')).toHaveTextContent('Up to $30');
});
