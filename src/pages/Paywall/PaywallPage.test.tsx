import { screen } from '@testing-library/react-native';
import { launchCamera } from 'react-native-image-picker';
import { FakeAccount } from '../../utils/testing/FakeAccount';
import { phone } from '../../utils/testing/phone';
import { happen, openApp, openTab, tap } from '../testing/openApp';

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

test('it names what is particular to the app, and the daily limit', async () => {
  await openApp({ status: 'none' });
  for (const line of [
    /whole look for one total/,
    /your size, where shops list it/,
    /saving on a product link/,
    /Up to 60 scans a day/,
  ])
    expect(screen.getByText(line)).toBeOnTheScreen();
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
  await openTab('Profile');
  await tap('See plans');
  await tap('Subscribe');
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

test('the scan that opened it goes on after subscribing, and after consent too', async () => {
  const server = await openApp({ status: 'expired', consent: false });
  await tap('Take photo');
  await tap('Subscribe');
  await happen();
  await tap('Allow');
  expect(server.account.scans).toMatchObject([{ sourceType: 'camera', status: 'done' }]);
});

test('the camera stays shut if the shopper left it, and subscribes later', async () => {
  await openApp({ status: 'expired' });
  await tap('Take photo');
  await tap('View saved items');
  await openTab('Profile');
  await tap('See plans');
  await tap('Subscribe');
  await happen();
  expect(launchCamera).not.toHaveBeenCalled();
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

test.each([
  [{ unit: 'DAY', value: 3 }, '3-day', '3 days'],
  [{ unit: 'WEEK', value: 2 }, '14-day', '14 days'],
  [{ unit: 'MONTH', value: 1 }, '1-month', '1 month'],
])("a free period of %j is shown as the store's offer has it", async (period, onCard, inTerms) => {
  phone.freePeriod = period;
  await openApp({ status: 'none' });
  expect(screen.getAllByText(`${onCard} free trial`)).toHaveLength(2);
  expect(screen.getByText(`Free for ${inTerms}, then $39.99 a year`)).toBeOnTheScreen();
});

test('a cancelled purchase shows no error, and leaves the trial on offer', async () => {
  const server = await openApp({ status: 'none' });
  phone.purchaseError = '1';
  await tap('Start trial');
  expect([screen.queryByRole('alert'), server.account.entitlement.status]).toEqual([null, 'none']);
  phone.purchaseError = null;
  await tap('Start trial');
  expect(server.account.entitlement.status).toBe('trial');
});

test('a pending purchase says so, and leads Home once it is approved', async () => {
  await openApp({ status: 'none' });
  phone.purchaseError = '20';
  await tap('Start trial');
  expect(screen.getByText('Your purchase is waiting for approval')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
  await happen(phone.approvePurchase);
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

describe('a second account on the same store account', () => {
  async function switchAccount() {
    const server = await openApp({ status: 'none' });
    await tap('Start trial');
    await openTab('Profile');
    await tap('Sign out');
    const [first, second] = [server.account, (server.account = new FakeAccount('none'))];
    await tap('Continue with Apple');
    return { first, second };
  }

  test('gets no second trial', async () => {
    const { first, second } = await switchAccount();
    expect(screen.queryByText(/free trial/)).toBeNull();
    first.setStatus('expired');
    await tap('Subscribe');
    expect(second.entitlement.status).toBe('active');
  });

  test('is told to restore, and Restore moves the subscription to it', async () => {
    const { first, second } = await switchAccount();
    await tap('Subscribe');
    expect(screen.getByRole('alert')).toHaveTextContent(/Tap Restore/);
    await tap('Restore');
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
    expect([first.entitlement.status, second.entitlement.status]).toEqual(['none', 'trial']);
  });

  test('is told whose the subscription is, where the project keeps it with the first', async () => {
    phone.restoreBehaviour = 'keep';
    const { first } = await switchAccount();
    await tap('Restore');
    expect(screen.getByText(/belongs to another account/)).toBeOnTheScreen();
    expect(first.entitlement.status).toBe('trial');
  });
});
