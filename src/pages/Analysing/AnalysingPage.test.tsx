import { screen } from '@testing-library/react-native';
import { launchCamera } from 'react-native-image-picker';
import { phone } from '../../utils/testing/phone';
import { happen, openApp, openResult, shownPrices, tap } from '../testing/openApp';

test('says what it has found, then gives way to the result', async () => {
  phone.server.analysis = { status: 'analysing', errorCode: null };
  const server = await openResult();
  expect(screen.getByText('2 items found')).toBeOnTheScreen();

  await happen(() => server.changeScan(server.account.scans[0], { status: 'done' }));
  expect(shownPrices()).not.toHaveLength(0);
  await tap('Back');
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

test('Cancel returns Home, where the scan shows as cancelled', async () => {
  phone.server.analysis = { status: 'analysing', errorCode: null };
  const server = await openResult();
  await tap('Cancel');
  expect(screen.getByRole('button', { name: /Cancelled/ })).toBeOnTheScreen();
  expect(server.account.scans[0].status).toBe('cancelled');
});

test('after 30 seconds it fails, and Retry finishes the same scan', async () => {
  phone.server.analysis = { status: 'analysing', errorCode: null };
  const server = await openResult();
  await happen(undefined, 30_000);
  expect(screen.getByText(/took too long/)).toBeOnTheScreen();

  server.analysis = { status: 'done', errorCode: null };
  await tap('Retry');
  expect(shownPrices()).not.toHaveLength(0);
  expect(server.account.scans).toHaveLength(1);
});

test('the daily limit says when the next scan is allowed', async () => {
  const server = await openApp({ status: 'trial' });
  server.fail('POST /scans', 'daily_limit');
  await tap('Upload photo');
  expect(screen.getByText('Daily limit reached')).toBeOnTheScreen();
  expect(screen.getByText(/Your next scan: (Today|Tomorrow), \d\d:\d\d/)).toBeOnTheScreen();
});

test('at the daily limit the photo waits, and Home starts no other scan until the limit has passed', async () => {
  const server = await openApp({ status: 'trial' });
  const mend = server.fail('POST /scans', 'daily_limit');
  await tap('Take photo');
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  await tap('Back');
  await tap('Take photo');
  expect(screen.getByText(/Your next scan/)).toBeOnTheScreen();
  expect(launchCamera).toHaveBeenCalledTimes(1);
  await tap('OK');
  expect(screen.queryByText('Failed')).toBeNull();

  mend();
  await happen(undefined, 3630_000);
  expect(screen.getByTestId('scan-row')).toHaveTextContent(/2 items/);
});

test('a failed camera scan offers a retake', async () => {
  phone.server.analysis = { status: 'failed', errorCode: 'analysis_failed' };
  await openApp({ status: 'trial' });
  await tap('Take photo');
  await tap('Retake photo');
  expect(launchCamera).toHaveBeenCalledTimes(2);
});

test('a Cancel that reaches the server after the scan is done leaves it done on both', async () => {
  const server = await openApp({ status: 'trial' });
  server.hold('GET /scans/:id');
  await tap('Upload photo');
  await tap('Cancel');
  expect(server.account.scans[0].status).toBe('done');
  expect(screen.getByTestId('scan-row')).toHaveTextContent(/2 items/);
});

test('cancelling a scan that waits asks first, since the phone has its only photo', async () => {
  (await openApp({ status: 'trial' })).fail('POST /scans', 'daily_limit');
  await tap('Take photo');
  await tap('Cancel');
  await tap('Keep it');
  await tap('Cancel');
  await tap('Discard');
  expect(screen.getByText('Share a post or snap an outfit to start')).toBeOnTheScreen();
});

test('the first lookalikes can be hearted and opened while the scan goes on', async () => {
  phone.server.analysis = { status: 'analysing', errorCode: null };
  const server = await openResult();
  expect(screen.queryByTestId('first-match')).toBeNull();
  const [scan] = server.account.scans;
  await happen(() => server.changeScan(scan, { guessed: true }));
  expect(screen.getAllByTestId('first-match')[1]).toHaveTextContent(/\$60.00/);

  await tap('Save shirt at 48');
  expect(server.account.favourites).toHaveLength(1);
  await tap(/^jeans at 60/, 'link');
  await happen(() => server.changeScan(scan, { status: 'done' }));
  expect(screen.getByTestId('web-view')).toBeOnTheScreen();
  await tap('Back');
  expect(screen.getByRole('button', { name: 'Unsave shirt at 48' })).toBeOnTheScreen();
  expect(shownPrices()).not.toHaveLength(0);
});

test('a scan that fails takes its first lookalikes with it', async () => {
  phone.server.analysis = { status: 'analysing', errorCode: null, guessed: true };
  const server = await openResult();
  expect(screen.getAllByTestId('first-match')).toHaveLength(8);
  await happen(() =>
    server.changeScan(server.account.scans[0], { status: 'failed', errorCode: 'analysis_failed' }),
  );
  expect(screen.queryByTestId('first-match')).toBeNull();
});
