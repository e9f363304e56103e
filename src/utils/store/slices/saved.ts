import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import type { Favourite, ProductToday } from '../../../../core/api/saved';
import { applyEdit, applyToHidden, queueEdit } from '../edits';
import type { Edit, LoadStatus, Saved } from '../types';
import { sessionClosed, sessionOpened } from './session';

/** Screens show `confirmed` with the outbox laid over it, so a refresh never undoes a waiting edit. */
interface SavedState {
  confirmed: Saved;
  /** Oldest first. */
  outbox: Edit[];
  /** The groups of colourways that the server is known to hide. */
  hidden: string[];
  status: LoadStatus;
}

const initialState: SavedState = {
  confirmed: { favourites: [], collections: [], entries: [] },
  outbox: [],
  hidden: [],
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
      const { confirmed, hidden, outbox } = original(state);
      state.hidden = applyToHidden(hidden, edit);
      state.confirmed = applyEdit(confirmed, edit);
      state.outbox = outbox.filter((waiting) => waiting !== edit);
    },
    editRefused(state, { payload: { edit, instead } }: PayloadAction<{ edit: Edit; instead?: Edit }>) {
      state.outbox = original(state).outbox.flatMap((waiting) =>
        waiting === edit ? (instead ?? []) : waiting,
      );
    },
    availabilityReceived({ confirmed }, { payload }: PayloadAction<ProductToday & { productId: string }>) {
      const { productId, available, today } = payload;
      const { favourites, entries } = original(confirmed);
      const change = { available, today, unchecked: undefined };
      const isNews = (row: Pick<Favourite, 'available' | 'today' | 'unchecked'>): boolean =>
        row.unchecked || row.available !== available || !isEqual(row.today, today);
      favourites.forEach((row, index) => {
        if (row.productMatchId === productId && isNews(row))
          Object.assign(confirmed.favourites[index]!, change);
      });
      entries.forEach((row, index) => {
        if (row.kind === 'product' && row.refId === productId && isNews(row))
          Object.assign(confirmed.entries[index]!, change);
      });
    },
    hiddenReceived(state, { payload }: PayloadAction<string[]>) {
      if (!isEqual(original(state).hidden, payload)) state.hidden = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionOpened, (_, { payload: { saved, hidden, unsynced } }) => ({
        confirmed: saved ?? initialState.confirmed,
        outbox: unsynced?.outbox ?? [],
        hidden: hidden ?? unsynced?.dismissed?.map(({ styleId }) => styleId) ?? [],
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
  hiddenReceived,
} = savedSlice.actions;
