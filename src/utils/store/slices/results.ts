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
    /** The server may have changed the scan, so the held reply no longer counts as its answer. */
    resultDoubted(state, { payload: scanId }: PayloadAction<string>) {
      const terms = state[scanId]?.reply.terms;
      if (terms) terms.revision = -1;
    },
    resultRestored(state, { payload }: Payload) {
      state[payload.scanId] ??= payload.result;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionClosed, () => initialState),
});

export const { resultReceived, resultDoubted, resultRestored } = resultsSlice.actions;
