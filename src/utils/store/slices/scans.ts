import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import type { PagedList } from '../../../../core/api/common';
import type { Choices } from '../../../../core/api/look';
import type { ScanSummary } from '../../../../core/api/scans';
import type { LoadStatus, ScanRecord } from '../types';
import { savedReceived } from './saved';
import { sessionClosed, sessionOpened } from './session';

interface ScansState {
  byId: Record<string, ScanRecord>;
  nextCursor: string | null;
  status: LoadStatus;
}

const initialState: ScansState = { byId: {}, nextCursor: null, status: 'loading' };

/** Choices have a revision of their own, by which a slow reply is known. */
function newerChoices(known: Choices | undefined, sent: Choices | undefined): Choices | undefined {
  return (sent?.revision ?? 0) < (known?.revision ?? 0) || isEqual(known, sent) ? known : sent;
}

/**
 * The phone's own word (cancelled, timed out, being retried) stands until the server has newer news.
 * A scan that is being analysed is left to the run that follows it. A cancel can come too late.
 */
function merge({ byId }: ScansState, summary: ScanSummary, inHistory: boolean): void {
  const known = byId[summary.id];
  const choices = newerChoices(known?.choices, summary.choices);
  const finished = summary.status === 'done' || summary.status === 'failed';
  if (
    known &&
    (known.status === 'cancelled'
      ? !finished
      : known.status === 'analysing' || known.revision >= summary.revision)
  ) {
    known.inHistory ||= inHistory;
    known.name ??= summary.name;
    known.choices = choices;
    return;
  }
  const status = summary.status === 'pending' ? 'analysing' : summary.status;
  byId[summary.id] = {
    ...summary,
    choices,
    picked: known?.picked,
    status,
    sent: true,
    inHistory: inHistory || Boolean(known?.inHistory),
  };
}

export const scansSlice = createSlice({
  name: 'scans',
  initialState,
  reducers: {
    scanAdded(state, { payload }: PayloadAction<ScanRecord>) {
      state.byId[payload.id] = payload;
    },
    scanChanged(state, { payload }: PayloadAction<Partial<ScanRecord> & { id: string }>) {
      const scan = state.byId[payload.id];
      if (scan) Object.assign(scan, payload);
    },
    summaryReceived(state, { payload }: PayloadAction<ScanSummary>) {
      merge(state, payload, false);
    },
    summariesReceived(state, { payload }: PayloadAction<ScanSummary[]>) {
      for (const summary of payload) merge(state, summary, false);
    },
    choicesReceived(state, { payload }: PayloadAction<{ id: string; choices: Choices }>) {
      const scan = state.byId[payload.id];
      if (scan) scan.choices = newerChoices(scan.choices, payload.choices);
    },
    pageReceived(state, { payload }: PayloadAction<PagedList<ScanSummary>>) {
      for (const summary of payload.items) merge(state, summary, true);
      state.nextCursor = payload.nextCursor;
      state.status = 'ready';
    },
    pageFailed(state) {
      state.status = 'failed';
    },
    leftHistory(state, { payload: ids }: PayloadAction<string[]>) {
      for (const id of ids) {
        const scan = state.byId[id];
        if (scan?.sent) scan.inHistory = false;
        else delete state.byId[id];
      }
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(savedReceived, (state, { payload }) => {
        for (const entry of payload.entries) if (entry.kind === 'scan') merge(state, entry.scan, false);
      })
      .addCase(sessionOpened, (_, { payload: { scans, unsynced } }) => ({
        byId: keyBy([...(unsynced?.scans ?? []), ...(scans ?? [])], 'id'),
        nextCursor: null,
        status: scans?.length ? 'ready' : 'loading',
      }))
      .addCase(sessionClosed, () => initialState),
});

export const {
  scanAdded,
  scanChanged,
  summaryReceived,
  summariesReceived,
  choicesReceived,
  pageReceived,
  pageFailed,
  leftHistory,
} = scansSlice.actions;
