import { screen } from '@testing-library/react-native';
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
