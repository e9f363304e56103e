import type { ProfileChange } from '../../../../core/api/account';
import { roundBudgetIn } from '../../../../core/budget';
import { FailureError, failureOf, toFailure } from '../../api/failure';
import { sessionVault } from '../../device/sessionVault';
import { signInWithApple } from '../../device/signInWithApple';
import type { RootState } from '../reducer';
import { accountChanged } from '../slices/account';
import { noticed, profileChangeAsked, profileChangeEnded } from '../slices/app';
import { createTask } from '../thunk';
import { keepResults } from './keptScans';
import { trimCache } from './pictures';
import { startWaitingScans } from './runScan';
import { emptyHistory } from './scans';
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
  await extra.closing;
  await sessionVault.write(session);
  await dispatch(openSession(session));
});

/** Works offline too. Edits that could not be sent wait for this user's next sign-in. */
export const signOut = createTask('account/signOut', async (_, { dispatch, extra }) => {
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
  if (extra.session === session) await dispatch(closeSession());
});

export const deleteAccount = createTask('account/delete', async (_, { dispatch, extra }) => {
  const { api, session } = extra;
  try {
    await api.deleteAccount();
  } catch (cause) {
    const { code } = toFailure(cause);
    if (code !== 'unreachable' && code !== 'timeout') throw cause;
    // The request may have arrived. If it did, any other is refused with `account_deleted`, which wipes the phone.
    await Promise.allSettled([api.profile()]);
    if (extra.session === session) throw new FailureError('deletion_unconfirmed', { cause });
    return;
  }
  const closed = dispatch(closeSession({ deleted: true }));
  dispatch(noticed(failureOf('account_deleted').message));
  await closed;
});

/** Amounts mean what the shopper saw when typing them, though the currency may have changed since. */
function withCurrency(
  change: ProfileChange,
  seen: string | undefined,
  { account }: RootState,
): ProfileChange {
  const { budgetMin: min, budgetMax: max } = change;
  const { profile, rates } = account;
  if (min === undefined || max === undefined || change.currency || !seen) return change;
  const typed = { min, max, currency: seen };
  const changed = profile && rates && profile.currency !== seen;
  const budget = (changed && roundBudgetIn(typed, profile.currency, rates)) || typed;
  return { ...change, budgetMin: budget.min, budgetMax: budget.max, currency: budget.currency };
}

export const updateProfile = createTask(
  'account/updateProfile',
  async (change: ProfileChange, { dispatch, getState, extra }) => {
    const { api, session } = extra;
    const before = getState();
    const seen = before.account.profile?.currency;
    dispatch(profileChangeAsked(change));
    await extra.profileTurn(async () => {
      try {
        if (extra.session !== session) throw new FailureError('cancelled');
        dispatch(
          accountChanged({ profile: await api.changeProfile(withCurrency(change, seen, getState())) }),
        );
      } finally {
        dispatch(profileChangeEnded());
      }
    });
    dispatch(startWaitingScans());
    void dispatch(keepResults(before));
  },
);

export const clearHistory = createTask('account/clearHistory', async (_, { dispatch, getState, extra }) => {
  // Waiting edits go first: a late signal would be learned again, and a scan must be in its collection to stay.
  const unsent = await dispatch(sendEdits());
  if (unsent) throw new FailureError(unsent);
  if (getState().saved.outbox.some((edit) => edit.type === 'addEntry' && edit.entry.kind === 'scan'))
    throw new FailureError('internal');
  await extra.api.clearHistory();
  dispatch(emptyHistory());
  await dispatch(trimCache());
});
