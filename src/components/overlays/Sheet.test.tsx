import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import { happen, openApp, tap } from '../../pages/testing/openApp';

const keyboard = (event: string) =>
  happen(() => DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 500 } }));
afterEach(() => act(() => DeviceEventEmitter.emit('keyboardDidHide', {})));

test('a sheet that opens while the keyboard is up stands above it, until the keyboard goes', async () => {
  await openApp({ status: 'none', onboarded: false });
  await keyboard('keyboardDidShow');
  await tap(/^Currency/);
  const dock = screen.getByTestId('keyboard-clearance');
  await fireEvent(dock, 'layout', { nativeEvent: { layout: { height: 844 } } });
  expect(dock).toHaveStyle({ paddingBottom: 344 });
  await keyboard('keyboardDidHide');
  expect(dock).toHaveStyle({ paddingBottom: 0 });
});

test('a dialog puts the keyboard away', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await openApp({ status: 'none' });
  await keyboard('keyboardDidShow');
  await tap('Delete account');
  expect(dismiss).toHaveBeenCalled();
});

test("Android's Back button, or a screen reader's escape gesture, closes a sheet and leaves the page", async () => {
  await openApp({ status: 'none', onboarded: false });
  await tap(/^Currency/);
  if (Platform.OS === 'android') await happen(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else await fireEvent(screen.getByTestId('keyboard-clearance'), 'accessibilityEscape');
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  expect(screen.getByText('How do you shop?')).toBeOnTheScreen();
});
