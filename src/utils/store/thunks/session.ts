import pickBy from 'lodash/pickBy';
import type { Session } from '../../../../core/api/account';
import { billing } from '../../device/billing';
import { files } from '../../device/files';
import { sessionVault } from '../../device/sessionVault';
import { evictUsers } from '../cache/eviction';
import { ownerOfPicture } from '../cache/pictureName';
import { readSections } from '../cache/sections';
import type { AccountState } from '../slices/account';
import { sessionClosed, sessionOpened } from '../slices/session';
import type { Thunk } from '../thunk';
import { stopRuns } from './runScan';
import { refreshEverything } from './sync';

/** Shows what the cache holds at once. Only a user who is new to this phone has to wait for the server. */
export const openSession =
  (session: Session): Thunk<Promise<void>> =>
  async (dispatch, _, services) => {
    const { userId } = session;
    const { api } = services;
    async function fetchAccount(): Promise<AccountState> {
      const [profile, entitlement, rates] = await Promise.all([
        api.profile(),
        api.entitlement(),
        api.rates(),
      ]);
      return { profile, entitlement, rates, subscription: null };
    }

    await services.persist();
    services.session = session;
    try {
      const [cached, stored] = await Promise.all([readSections(userId), files.list()]);
      const account = cached.account ?? (await fetchAccount());
      const pictures = pickBy(stored, (_uri, name) => ownerOfPicture(name) === userId);
      dispatch(sessionOpened({ ...cached, userId, account, pictures }));
    } catch (error) {
      services.session = null;
      throw error;
    }
    void Promise.allSettled([evictUsers((owner) => owner !== userId), dispatch(refreshEverything())]);
  };

export const restoreSession = (): Thunk<Promise<void>> => async (dispatch) => {
  try {
    const session = await sessionVault.read();
    if (session) return await dispatch(openSession(session));
  } catch {
    // With an unreadable keychain, or with neither cache nor server, signing in is the way forward.
  }
  dispatch(sessionClosed());
};

/** Leaves the cache alone: after a 401 the same user is likely to be back. */
export const closeSession = (): Thunk<Promise<void>> => async (dispatch, _, services) => {
  services.session = null;
  dispatch(sessionClosed());
  dispatch(stopRuns());
  // RevenueCat's log-out needs the network. The next log-in replaces the user either way.
  billing.logOut().catch(() => undefined);
  await Promise.allSettled([sessionVault.clear(), services.persist()]);
};
