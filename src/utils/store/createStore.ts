import { configureStore, type Store } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import { createApi } from '../api/createApi';
import { createRequest } from '../api/createRequest';
import { createCacheWriter } from './cache/createCacheWriter';
import { reducer, type RootState } from './reducer';
import { noticed } from './slices/app';
import type { AppDispatch, Services } from './thunk';
import { handleRefusal } from './thunks/handleRefusal';

export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

export function createStore(): AppStore {
  const services: Services = {
    api: createApi(
      createRequest({
        token: () => services.session?.sessionToken ?? null,
        isOnline: () => store.getState().app.online,
        onRefusal: (failure) => store.dispatch(handleRefusal(failure)),
      }),
    ),
    session: null,
    closing: Promise.resolve(),
    runs: new Map(),
    inTurn: pLimit(1),
    inboxTurn: pLimit(1),
    profileTurn: pLimit(1),
    setAside: new WeakMap(),
    picturesAsked: new Set(),
    persist: createCacheWriter(
      () => store.getState(),
      ({ message }) => store.dispatch(noticed(message)),
    ),
  };
  const store: AppStore = configureStore({
    reducer,
    // The development checks walk the whole state on every action, which thousands of favourites make slow.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false }),
  });
  store.subscribe(services.persist);
  return store;
}
