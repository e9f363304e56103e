import pickBy from 'lodash/pickBy';
import type { Session } from '../../../../core/api/account';
import { toFailure, type Failure } from '../../api/failure';
import { billing } from '../../device/billing';
import { files } from '../../device/files';
import { sessionVault } from '../../device/sessionVault';
import { evictUsers, wipeUser } from '../cache/eviction';
import { ownerOfPicture } from '../cache/pictureName';
import { readSections } from '../cache/sections';
import { setSharesAside } from '../cache/shareOwners';
import { expireSignedOutPhotos } from '../cache/signedOutPhotos';
import { namesOfValues } from '../cache/storage';
import { noticed } from '../slices/app';
import { sessionClosed, sessionOpened } from '../slices/session';
import { createTask, type Thunk } from '../thunk';
import type { AccountState } from '../types';
import { stopRuns } from './runScan';
import { readShareInbox } from './shares';
import { refreshEverything } from './sync';

const UNSENT_WORK_LOST =
  "This phone's storage was damaged. Any changes or scans that it had not sent are lost.";

export const expirePhotos = createTask('session/expirePhotos', async (_, { getState, extra }) => {
  // Until the stored session has been read, its user would count as signed out.
  if (getState().app.started) await expireSignedOutPhotos(() => extra.session?.userId);
});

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
      const damaged = !cached.unsynced && (await namesOfValues(userId)).has('unsynced');
      dispatch(sessionOpened({ ...cached, userId, account, pictures }));
      if (damaged) dispatch(noticed(UNSENT_WORK_LOST));
    } catch (error) {
      services.session = null;
      throw error;
    }
    void Promise.allSettled([
      evictUsers((owner) => owner !== userId),
      dispatch(expirePhotos()),
      dispatch(readShareInbox()),
      dispatch(refreshEverything()),
    ]);
  };

export const restoreSession = (): Thunk<Promise<void>> => async (dispatch) => {
  // With an unreadable keychain, or with neither cache nor server, signing in is the way forward.
  const session = await sessionVault.read().catch(() => null);
  let failure: Failure | undefined;
  try {
    if (session) return await dispatch(openSession(session));
  } catch (error) {
    failure = toFailure(error);
  }
  if (session) await Promise.allSettled([setSharesAside(session.userId)]);
  dispatch(sessionClosed());
  void dispatch(expirePhotos());
  if (failure?.code === 'storage_unreadable') dispatch(noticed(failure.message));
};

/** Leaves on the phone only the user's unsent work and shares, or nothing once the account is `deleted`. */
export const closeSession =
  ({ deleted = false } = {}): Thunk<Promise<unknown>> =>
  (dispatch, _, services) => {
    if (!services.session) return services.closing;
    const { userId } = services.session;
    services.session = null;
    dispatch(sessionClosed());
    dispatch(stopRuns());
    // RevenueCat's log-out needs the network. The next log-in replaces the user either way.
    billing.logOut().catch(() => undefined);

    // A deleted account's token goes last: if the app is killed meanwhile, the next launch wipes again.
    const steps = deleted
      ? [services.persist, () => wipeUser(userId), sessionVault.clear]
      : [
          () => setSharesAside(userId),
          sessionVault.clear,
          services.persist,
          () => evictUsers((owner) => owner === userId),
        ];
    services.closing = (async () => {
      for (const step of steps) await Promise.allSettled([step()]);
      await dispatch(expirePhotos());
    })();
    return services.closing;
  };
