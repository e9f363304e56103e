import { screen } from '@testing-library/react-native';
import { phone } from '../../utils/testing/phone';
import { openApp, tap } from '../testing/openApp';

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
