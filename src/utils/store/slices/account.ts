import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Entitlement, Profile } from '../../../../core/api/account';
import type { Rates } from '../../../../core/money';
import type { Subscription } from '../../device/types';
import { sessionClosed, sessionOpened } from './session';

export interface AccountState {
  profile: Profile | null;
  /** What the server enforces. */
  entitlement: Entitlement | null;
  /** What the store last said, which is ahead of the server just after a purchase. */
  subscription: Subscription | null;
  rates: Rates | null;
}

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
