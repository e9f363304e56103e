import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AccountState } from '../types';
import { sessionClosed, sessionOpened } from './session';

const initialState: AccountState = { profile: null, entitlement: null, subscription: null, rates: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountChanged: (state, { payload }: PayloadAction<Partial<AccountState>>) => ({ ...state, ...payload }),
    accessRefused(state) {
      state.subscription = null;
      if (state.entitlement && state.entitlement.status !== 'none') state.entitlement.status = 'expired';
    },
    consentRefused(state) {
      if (state.profile) state.profile.consent = false;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionOpened, (_, { payload }) => payload.account)
      .addCase(sessionClosed, () => initialState),
});

export const { accountChanged, accessRefused, consentRefused } = accountSlice.actions;
