import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ProfileChange } from '../../../../core/api/account';
import type { Share } from '../types';
import { sessionClosed, sessionOpened } from './session';

export type Prompt = 'paywall' | 'consent';

interface AppState {
  /** The stored session, if any, has been read. */
  started: boolean;
  userId: string | null;
  online: boolean;
  /** What the shopper is being asked, until they have answered or left it. */
  prompt: Prompt | null;
  /** Oldest first. */
  notices: { message: string }[];
  shares: Share[];
  /** The ids of discarded shares that Undo can still bring back, so the inbox still has them. */
  discarded: string[];
  /** The changes of the profile that the server has yet to answer, oldest first. */
  profileChanges: ProfileChange[];
  /** Reads and clearings of the history are numbered. This is the highest that has been applied. */
  historyVersion: number;
}

const initialState: AppState = {
  started: false,
  userId: null,
  online: true,
  prompt: null,
  notices: [],
  shares: [],
  discarded: [],
  profileChanges: [],
  historyVersion: 0,
};

export const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    networkChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
    prompted(state, { payload }: PayloadAction<Prompt>) {
      state.prompt = payload;
    },
    /** Without a payload it closes whichever is open. */
    promptClosed(state, { payload }: PayloadAction<Prompt | undefined>) {
      if (!payload || payload === state.prompt) state.prompt = null;
    },
    noticed(state, { payload }: PayloadAction<string>) {
      state.notices.push({ message: payload });
    },
    noticeShown(state) {
      state.notices.shift();
    },
    shareArrived(state, { payload }: PayloadAction<Share>) {
      state.shares.push(payload);
      state.discarded = state.discarded.filter((id) => id !== payload.id);
    },
    shareSettled(state, { payload: id }: PayloadAction<string>) {
      state.shares = state.shares.filter((share) => share.id !== id);
      state.discarded = state.discarded.filter((other) => other !== id);
    },
    shareDiscarded(state, { payload: id }: PayloadAction<string>) {
      state.shares = state.shares.filter((share) => share.id !== id);
      if (!state.discarded.includes(id)) state.discarded.push(id);
    },
    profileChangeAsked(state, { payload }: PayloadAction<ProfileChange>) {
      state.profileChanges.push(payload);
    },
    /** They take turns, so the one that ends is the oldest. */
    profileChangeEnded(state) {
      state.profileChanges.shift();
    },
    historyApplied(state, { payload }: PayloadAction<number>) {
      state.historyVersion = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionOpened, (state, { payload }) => ({ ...state, started: true, userId: payload.userId }))
      .addCase(sessionClosed, (state) => ({
        ...state,
        started: true,
        userId: null,
        prompt: null,
        notices: [],
        shares: [],
        discarded: [],
      })),
});

export const {
  networkChanged,
  prompted,
  promptClosed,
  noticed,
  noticeShown,
  shareArrived,
  shareSettled,
  shareDiscarded,
  profileChangeAsked,
  profileChangeEnded,
  historyApplied,
} = appSlice.actions;
