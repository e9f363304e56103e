import { screen } from '@testing-library/react-native';
import { phone } from '../../utils/testing/phone';
import { openApp, tap } from '../testing/openApp';

test('a newcomer cannot close it, and the trial leads Home', async () => {
  const server = await openApp({ status: 'none' });
  expect(screen.getAllByText('7-day free trial')).toHaveLength(2);
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  for (const name of ['Restore', 'Terms', 'Privacy', 'Sign out', 'Delete account']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }

  await tap(/Weekly/, 'radio');
  await tap('Start trial');
  expect(server.account.entitlement).toMatchObject({ status: 'trial', plan: 'weekly' });
  expect(screen.getByText('Share a post or snap an outfit to start')).toBeOnTheScreen();
});

test('after expiry a scan opens it, with no trial and a way to the saved items', async () => {
  await openApp({ status: 'expired' });
  await tap('Upload photo');
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  expect(screen.queryByText('7-day free trial')).toBeNull();
  await tap('View saved items');
  expect(screen.getByText('Tap the heart to save a find')).toBeOnTheScreen();
});

test('subscribing again leads Home', async () => {
  await openApp({ status: 'expired' });
  await tap('Take photo');
  await tap('Subscribe');
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

test('an unreachable store offers Retry', async () => {
  phone.storeError = '10';
  await openApp({ status: 'none' });
  expect(screen.getByRole('alert')).toBeOnTheScreen();
  phone.storeError = null;
  await tap('Retry');
  expect(screen.getAllByRole('radio')).toHaveLength(2);
});
