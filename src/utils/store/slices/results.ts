import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { HeldResult } from '../types';
import { sessionClosed } from './session';

type Payload = PayloadAction<{ scanId: string; result: HeldResult }>;

/** By scan id. Only the scans that were made or opened since launch are in memory. */
const initialState: Record<string, HeldResult> = {};

export const resultsSlice = createSlice({
  name: 'results',
  initialState,
  reducers: {
    resultReceived(state, { payload }: Payload) {
      state[payload.scanId] = payload.result;
    },
    resultRestored(state, { payload }: Payload) {
      state[payload.scanId] ??= payload.result;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionClosed, () => initialState),
});

export const { resultReceived, resultRestored } = resultsSlice.actions;
