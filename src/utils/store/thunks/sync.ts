import isEqual from 'lodash/isEqual';
import pLimit from 'p-limit';
import { phoneCountry } from '../../device/region';
import { accountChanged } from '../slices/account';
import { hiddenReceived, savedFailed, savedReceived } from '../slices/saved';
import { createTask, type Thunk } from '../thunk';
import { refreshEntitlement } from './billing';
import { keepResults, refreshKeptScans } from './keptScans';
import { keepPictures, trimCache } from './pictures';
import { startWaitingScans } from './runScan';
import { refreshScans } from './scans';
import { sendEdits } from './sendEdits';

const COLLECTIONS_AT_ONCE = 4;

export const refreshSaved = createTask('sync/saved', async (_, { dispatch, extra }) => {
  const { api, inTurn, session } = extra;
  await dispatch(sendEdits());
  await inTurn(async () => {
    if (extra.session !== session) return;
    try {
      const [favourites, collections] = await Promise.all([api.favourites(), api.collections()]);
      const entries = await pLimit(COLLECTIONS_AT_ONCE).map(collections, ({ id }) => api.entries(id));
      if (extra.session === session)
        dispatch(savedReceived({ favourites, collections, entries: entries.flat() }));
    } catch (error) {
      if (extra.session === session) dispatch(savedFailed());
      throw error;
    }
  });
});

const refreshProfile = createTask('sync/profile', async (_, { dispatch, getState, extra }) => {
  const before = getState().account.profile;
  const stored = await extra.api.profile();
  // Onboarding asks for the country, but an account from an earlier version may have none.
  const country = stored.onboarded && stored.country === null && phoneCountry();
  const profile = country ? await extra.api.changeProfile({ country }).catch(() => stored) : stored;
  // A change made while the request was out is newer than its reply.
  if (getState().account.profile === before && !isEqual(profile, before))
    dispatch(accountChanged({ profile }));
});

const refreshRates = createTask('sync/rates', async (_, { dispatch, getState, extra }) => {
  const rates = await extra.api.rates();
  if (!isEqual(rates, getState().account.rates)) dispatch(accountChanged({ rates }));
});

const refreshHidden = createTask('sync/hidden', async (_, { dispatch, extra }) => {
  const { api, inTurn, session } = extra;
  await inTurn(async () => {
    if (extra.session !== session) return;
    const { products } = await api.dismissals();
    dispatch(hiddenReceived(products.map(({ styleId }) => styleId)));
  });
});

/** Never fails: what could not be read stays as the cache has it. */
const refreshLists = (): Thunk<Promise<void>> => async (dispatch) => {
  dispatch(startWaitingScans());
  void dispatch(sendEdits());
  await Promise.all([
    dispatch(refreshProfile()),
    dispatch(refreshEntitlement()),
    dispatch(refreshScans()).then(() => dispatch(refreshKeptScans())),
    dispatch(refreshHidden()),
    dispatch(refreshRates()),
  ]);
  dispatch(startWaitingScans());
};

/** Of the results, it looks only at those whose terms it has changed. */
export const refreshAccountAndScans = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  const before = getState();
  if (!before.app.userId) return;
  await dispatch(refreshLists());
  await dispatch(keepResults(before));
};

export const refreshEverything = createTask('sync/everything', async (_, { dispatch, getState, extra }) => {
  if (!getState().app.userId) return;
  extra.picturesAsked.clear();
  await Promise.all([dispatch(refreshLists()), dispatch(refreshSaved())]);
  await dispatch(keepResults());
  await dispatch(trimCache());
  await dispatch(keepPictures());
});
