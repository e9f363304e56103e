import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { applyEdit, queueEdit } from '../edits';
import type { Dismissal, Edit, LoadStatus, Saved } from '../types';
import { sessionClosed, sessionOpened } from './session';

/** Screens show `confirmed` with the outbox laid over it, so a refresh never undoes a waiting edit. */
interface SavedState {
  confirmed: Saved;
  /** Oldest first. */
  outbox: Edit[];
  dismissed: Dismissal[];
  status: LoadStatus;
}

const initialState: SavedState = {
  confirmed: { favourites: [], collections: [], entries: [] },
  outbox: [],
  dismissed: [],
  status: 'loading',
};

export const savedSlice = createSlice({
  name: 'saved',
  initialState,
  reducers: {
    savedReceived(state, { payload }: PayloadAction<Saved>) {
      state.confirmed = payload;
      state.status = 'ready';
    },
    savedFailed(state) {
      if (state.status === 'loading') state.status = 'failed';
    },
    editQueued(state, { payload: edit }: PayloadAction<Edit>) {
      state.outbox = queueEdit(original(state).outbox, edit);
    },
    editConfirmed(state, { payload: edit }: PayloadAction<Edit>) {
      const { confirmed, outbox } = original(state);
      state.confirmed = applyEdit(confirmed, edit);
      state.outbox = outbox.filter((waiting) => waiting !== edit);
    },
    editRefused(state, { payload: { edit, instead } }: PayloadAction<{ edit: Edit; instead?: Edit }>) {
      state.outbox = original(state).outbox.flatMap((waiting) =>
        waiting === edit ? (instead ?? []) : waiting,
      );
    },
    availabilityReceived(
      { confirmed },
      { payload }: PayloadAction<{ productId: string; available: boolean }>,
    ) {
      const { productId, available } = payload;
      const { favourites, entries } = original(confirmed);
      // Of a product that has come back, today's price and sizes are not known.
      const change = { available, today: undefined };
      favourites.forEach((row, index) => {
        if (row.productMatchId === productId && row.available !== available)
          Object.assign(confirmed.favourites[index]!, change);
      });
      entries.forEach((row, index) => {
        if (row.kind === 'product' && row.refId === productId && row.available !== available)
          Object.assign(confirmed.entries[index]!, change);
      });
    },
    dismissedChanged(state, { payload }: PayloadAction<Dismissal[]>) {
      state.dismissed = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionOpened, (_, { payload: { saved, unsynced } }) => ({
        confirmed: saved ?? initialState.confirmed,
        outbox: unsynced?.outbox ?? [],
        dismissed: unsynced?.dismissed ?? [],
        status: saved ? 'ready' : 'loading',
      }))
      .addCase(sessionClosed, () => initialState),
});

export const {
  savedReceived,
  savedFailed,
  editQueued,
  editConfirmed,
  editRefused,
  availabilityReceived,
  dismissedChanged,
} = savedSlice.actions;
