import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { storeSession } from '../../utils/testing/launchApp';
import { phone } from '../../utils/testing/phone';
import { happen, openApp, tap } from '../testing/openApp';

test('lists recent scans with their status, and opens a finished one', async () => {
  const { account, outfit } = storeSession({ status: 'trial' });
  account.addScan({}, outfit);
  account.addScan({}, []);
  account.addScan({ status: 'failed', errorCode: 'timeout' }, []);
  await openApp();
  expect(screen.getByRole('button', { name: /No outfit found/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Failed/ })).toBeOnTheScreen();
  await tap(/2 items/);
  expect(screen.getByText('Navy shirt')).toBeOnTheScreen();
});

test('a list that fails to load can be tried again', async () => {
  const mend = storeSession({ status: 'trial' }).fail('GET /scans', 'internal');
  await openApp();
  expect(screen.getByText("Couldn't load your scans")).toBeOnTheScreen();
  mend();
  await tap('Try again');
  expect(screen.getByText('Share a post or snap an outfit to start')).toBeOnTheScreen();
});

test.each(['Take photo', 'Upload photo', 'Paste link'])('offline, %s is blocked', async (action) => {
  await openApp({ status: 'trial' });
  await happen(() => phone.setOnline(false));
  await tap(action);
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('a denied camera is explained, with a way to Settings', async () => {
  phone.permission = 'blocked';
  await openApp({ status: 'trial' });
  await tap('Take photo');
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  await tap('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('without consent a scan asks for it first', async () => {
  const server = await openApp({ status: 'trial', consent: false });
  await tap('Upload photo');
  expect(screen.getByText(/sent to Anthropic/)).toBeOnTheScreen();
  expect(server.count('POST /scans')).toBe(0);
  await tap('Allow');
  expect(server.account.profile.consent).toBe(true);
});
