import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionClosed, sessionOpened } from './session';

/** The URIs of the user's durable pictures, by file name. */
const initialState: Record<string, string> = {};

export const picturesSlice = createSlice({
  name: 'pictures',
  initialState,
  reducers: {
    pictureKept(state, { payload }: PayloadAction<{ name: string; uri: string }>) {
      state[payload.name] = payload.uri;
    },
    picturesDropped(state, { payload: names }: PayloadAction<string[]>) {
      for (const name of names) delete state[name];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionOpened, (_, { payload }) => payload.pictures)
      .addCase(sessionClosed, () => initialState),
});

export const { pictureKept, picturesDropped } = picturesSlice.actions;
