import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Share } from '../types';
import { sessionClosed, sessionOpened } from './session';

export type Prompt = 'paywall' | 'consent';

interface AppState {
  /** The stored session, if any, has been read. */
  started: boolean;
  userId: string | null;
  online: boolean;
  prompt: Prompt | null;
  /** Oldest first. */
  notices: { message: string }[];
  shares: Share[];
}

const initialState: AppState = {
  started: false,
  userId: null,
  online: true,
  prompt: null,
  notices: [],
  shares: [],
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
    promptShown(state) {
      state.prompt = null;
    },
    noticed(state, { payload }: PayloadAction<string>) {
      state.notices.push({ message: payload });
    },
    noticeShown(state) {
      state.notices.shift();
    },
    shareArrived(state, { payload }: PayloadAction<Share>) {
      state.shares.push(payload);
    },
    shareSettled(state, { payload: id }: PayloadAction<string>) {
      state.shares = state.shares.filter((share) => share.id !== id);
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
      })),
});

export const { networkChanged, prompted, promptShown, noticed, noticeShown, shareArrived, shareSettled } =
  appSlice.actions;
