import type { ProfileChange } from '../../../../core/api/account';
import { FailureError, toFailure } from '../../api/failure';
import { sessionVault } from '../../device/sessionVault';
import { signInWithApple } from '../../device/signInWithApple';
import { evictUsers, wipeUser } from '../cache/eviction';
import { accountChanged } from '../slices/account';
import { dismissedChanged } from '../slices/saved';
import { leftHistory, pageReceived } from '../slices/scans';
import { createTask } from '../thunk';
import { trimCache } from './pictures';
import { startWaitingScans, stopRuns } from './runScan';
import { sendEdits } from './sendEdits';
import { closeSession, openSession } from './session';

const SIGN_OUT_PATIENCE_MS = 3000;

export const signIn = createTask('account/signIn', async (_, { dispatch, getState, extra }) => {
  if (!getState().app.online) throw new FailureError('offline');
  const credential = await signInWithApple();
  if (!credential) return;
  const session = await extra.api.signIn(credential).catch((cause: unknown) => {
    throw toFailure(cause).code === 'unauthorized' ? new FailureError('sign_in_failed', { cause }) : cause;
  });
  await sessionVault.write(session);
  await dispatch(openSession(session));
});

/** Works offline too. Edits that could not be sent wait for this user's next sign-in. */
export const signOut = createTask('account/signOut', async (_, { dispatch, getState, extra }) => {
  const { userId } = getState().app;
  const { session } = extra;
  const patience = new AbortController();
  await new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, SIGN_OUT_PATIENCE_MS);
    const farewell = dispatch(sendEdits()).then(() => extra.api.signOut(patience.signal));
    void Promise.allSettled([farewell]).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
  patience.abort();
  // Someone else may have signed in during the wait.
  if (extra.session && extra.session !== session) return;
  await dispatch(closeSession());
  await evictUsers((owner) => owner === userId);
});

export const deleteAccount = createTask('account/delete', async (_, { dispatch, getState, extra }) => {
  const { userId } = getState().app;
  if (!userId) return;
  try {
    await extra.api.deleteAccount();
  } catch (error) {
    // A 401 may mean that an earlier try did arrive.
    if (toFailure(error).code === 'unauthorized') await extra.persist().then(() => wipeUser(userId));
    throw error;
  }
  await dispatch(closeSession());
  await wipeUser(userId);
});

export const updateProfile = createTask(
  'account/updateProfile',
  async (change: ProfileChange, { dispatch, extra }) => {
    dispatch(accountChanged({ profile: await extra.api.changeProfile(change) }));
    dispatch(startWaitingScans());
  },
);

export const clearHistory = createTask('account/clearHistory', async (_, { dispatch, getState, extra }) => {
  // Waiting edits go first: a late signal would be learned again, and a scan must be in its collection to stay.
  const unsent = await dispatch(sendEdits());
  if (unsent) throw new FailureError(unsent);
  await extra.api.clearHistory();
  dispatch(stopRuns());
  dispatch(leftHistory(Object.keys(getState().scans.byId)));
  dispatch(pageReceived({ items: [], nextCursor: null }));
  dispatch(dismissedChanged([]));
  await dispatch(trimCache());
});
