import { AppState } from 'react-native';
import { billing } from '../device/billing';
import { network } from '../device/network';
import { shareInbox } from '../device/shareInbox';
import { onAppleRevoked } from '../device/signInWithApple';
import { networkChanged } from './slices/app';
import type { Thunk } from './thunk';
import { signOut } from './thunks/account';
import { subscriptionReported } from './thunks/billing';
import { startWaitingScans } from './thunks/runScan';
import { sendEdits } from './thunks/sendEdits';
import { expirePhotos, restoreSession } from './thunks/session';
import { readShareInbox } from './thunks/shares';
import { refreshAccountAndScans, refreshEverything } from './thunks/sync';

const RETRY_EVERY_MS = 20_000;
/** The picker and the store's sheet bring the app to the foreground too, so that alone is no reason to read it all. */
const FULL_REFRESH_AFTER_MS = 5 * 60_000;

/** Opens the stored session and follows the phone's events. Answers with the function that stops it. */
export const startApp = (): Thunk<() => void> => (dispatch, getState) => {
  let refreshedAt = Date.now();

  function setOnline(online: boolean): void {
    if (online === getState().app.online) return;
    dispatch(networkChanged(online));
    if (online) void dispatch(refreshEverything());
  }

  async function onForeground(): Promise<void> {
    setOnline(await network.isOnline());
    void dispatch(readShareInbox());
    void dispatch(expirePhotos());
    if (Date.now() - refreshedAt < FULL_REFRESH_AFTER_MS) return dispatch(refreshAccountAndScans());
    refreshedAt = Date.now();
    await dispatch(refreshEverything());
  }

  async function launch(): Promise<void> {
    setOnline(await network.isOnline());
    await dispatch(restoreSession());
  }

  const appState = AppState.addEventListener('change', (status) => {
    if (status === 'active') void onForeground();
  });
  const timer = setInterval(() => {
    void dispatch(sendEdits());
    dispatch(startWaitingScans());
  }, RETRY_EVERY_MS);
  const stops = [
    network.onChange(setOnline),
    shareInbox.onShare(() => void dispatch(readShareInbox())),
    billing.onChange((userId, subscription) => void dispatch(subscriptionReported(userId, subscription))),
    onAppleRevoked(() => void (getState().app.userId && dispatch(signOut()))),
    () => appState.remove(),
    () => clearInterval(timer),
  ];
  void launch();
  return () => stops.forEach((stop) => stop());
};
