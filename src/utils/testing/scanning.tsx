import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import type { AppStore } from '../store/createStore';
import { scanPhoto } from '../store/thunks/scans';
import { useScanResult } from '../store/useScanResult';
import { launchApp, settle } from './launchApp';

/** Uploads the picked photo, lets the scan get as far as it can, and answers with its id. */
export async function scan(store: AppStore): Promise<string> {
  const { scanId } = (await store.dispatch(scanPhoto('upload')).unwrap()) as { scanId: string };
  await settle();
  return scanId;
}

/** Needs Jest's fake timers. */
export async function wait(milliseconds: number): Promise<void> {
  await act(async () => {
    await jest.advanceTimersByTimeAsync(milliseconds);
    await settle();
  });
}

const IN_VIEW = { isFocused: () => true, addListener: () => () => {} };

/** What the result screen is given. */
export async function openResult(store: AppStore, scanId: string) {
  const wrapper = ({ children }) => (
    <Provider store={store}>
      <NavigationContext value={IN_VIEW}>{children}</NavigationContext>
    </Provider>
  );
  const { result, unmount } = await renderHook(() => useScanResult(scanId), { wrapper });
  await act(settle);
  await act(settle);
  const prices = (item = 0) =>
    result.current.items[item].matches.map(({ displayPrice }) => displayPrice.amount);
  return { result, prices, close: unmount };
}

export async function scanAndOpen(profile = {}) {
  const { store, server } = await launchApp({ status: 'trial', ...profile });
  const scanId = await scan(store);
  const opened = await openResult(store, scanId);
  const slideTo = (max: number) => act(() => opened.result.current.setMax(max));
  return { store, server, scanId, slideTo, ...opened };
}
