import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { Screens } from '../../App';
import { launchApp, settle, type User } from '../../utils/testing/launchApp';

// The libraries' animations run on timers that would outlive a test.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

/** Does something outside the screens, then lets the app answer it. Longer than any transition or debounce. */
export async function happen(event: () => unknown = () => {}, ms = 600): Promise<void> {
  await act(async () => {
    event();
    await settle();
  });
  await act(async () => {
    jest.advanceTimersByTime(ms);
    await settle();
  });
}

/** The whole app on the stand-in phone. Without a user it finds whatever session the keychain holds. */
export async function openApp(user?: User) {
  const { store, server } = await launchApp(user);
  await render(
    <Provider store={store}>
      <Screens />
    </Provider>,
  );
  await happen();
  return server;
}

export async function tap(name: string | RegExp, role = 'button'): Promise<void> {
  await fireEvent.press(screen.getByRole(role, { name }));
  await happen();
}

/** React Navigation gives a tab another role on each platform. */
export async function openTab(name: string): Promise<void> {
  await fireEvent.press(screen.getByLabelText(name));
  await happen();
}

export const type = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);

export const shownPrices = () =>
  screen.queryAllByTestId('product-price').map((price) => price.children.join(''));

export async function openResult(user: User = { status: 'trial' }) {
  const server = await openApp(user);
  await tap('Upload photo');
  return server;
}

/** Opens Compare on a card, taps one of its actions, and closes it if it is still open. */
export async function inCompare(title: string, action: string): Promise<void> {
  await tap(`Compare: ${title}`);
  await tap(action);
  if (screen.queryByRole('button', { name: 'Close' })) await tap('Close');
}
