import {
  createAsyncThunk,
  type AsyncThunk,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { LimitFunction } from 'p-limit';
import type { Session } from '../../../core/api/account';
import type { Api } from '../api/createApi';
import { toFailure, type Failure } from '../api/failure';
import type { RootState } from './reducer';
import type { Edit } from './types';

/** What thunks share and Redux should not hold. */
export interface Services {
  api: Api;
  /** Kept out of the state, so that the token is never written to the cache. */
  session: Session | null;
  /** Settles once the last session's data has been put away. The next one waits for that. */
  closing: Promise<unknown>;
  /** Stops the run of each scan that is being analysed. */
  runs: Map<string, AbortController>;
  /** Sending edits and reading the saved lists take turns, so that an old list never replaces a newer edit. */
  inTurn: LimitFunction;
  /** Reads of the share inbox take turns, so that none finds a share that another has just taken. */
  inboxTurn: LimitFunction;
  /** Changes of the profile take turns, so that each knows the currency that the last one left. */
  profileTurn: LimitFunction;
  /** The edits that the server failed on, and when each is tried again. */
  setAside: WeakMap<Edit, { tries: number; until: number }>;
  /** The pictures asked for since the last refresh, whether or not they came. */
  picturesAsked: Set<string>;
  /** Resolves once the state so far is stored, with whether the unsynced work is. */
  persist(): Promise<boolean>;
}

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type Thunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;

interface TaskConfig {
  state: RootState;
  dispatch: AppDispatch;
  extra: Services;
  serializedErrorType: Failure;
}

/** An async thunk that fails with a Failure. Screens run one through `useTask`. */
export type Task<Result, Arg> = AsyncThunk<Result, Arg, TaskConfig>;

export function createTask<Result = void, Arg = void>(
  name: string,
  run: (
    arg: Arg,
    tools: { dispatch: AppDispatch; getState(): RootState; extra: Services },
  ) => Promise<Result>,
): Task<Result, Arg> {
  return createAsyncThunk<Result, Arg, TaskConfig>(name, (arg, tools) => run(arg, tools), {
    serializeError: toFailure,
  });
}
