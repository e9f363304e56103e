import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { phone } from '../../utils/testing/phone';
import { happen, openApp, tap } from '../testing/openApp';

test('a failed sign-in says so, and Try again leads to onboarding', async () => {
  phone.appleSheet = 'fail';
  await openApp();
  await tap('Continue with Apple');
  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't sign in/);

  phone.appleSheet = 'accept';
  await tap('Try again');
  expect(screen.getByText('How do you shop?')).toBeOnTheScreen();
});

test("closing Apple's sheet is no error", async () => {
  phone.appleSheet = 'cancel';
  await openApp();
  await tap('Continue with Apple');
  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByRole('button', { name: 'Continue with Apple' })).toBeEnabled();
});

test("on iOS the button is the system's own", async () => {
  await openApp();
  const { type } = screen.getByRole('button', { name: 'Continue with Apple' });
  expect(type).toBe(Platform.select({ ios: 'RNAppleAuthButtonViewManagerBlackContinue', android: 'View' }));
});

// Android has no such event.
if (Platform.OS === 'ios')
  test("Apple's revocation signs out, on the server too", async () => {
    const server = await openApp({ status: 'trial' });
    await happen(() => DeviceEventEmitter.emit('RNAppleAuth.onCredentialRevoked', null));
    expect(screen.getByRole('button', { name: 'Continue with Apple' })).toBeOnTheScreen();
    expect([phone.keychain, server.count('POST /auth/sign-out')]).toEqual([null, 1]);
  });
