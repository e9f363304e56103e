import { combineSlices } from '@reduxjs/toolkit';
import { accountSlice } from './slices/account';
import { appSlice } from './slices/app';
import { picturesSlice } from './slices/pictures';
import { resultsSlice } from './slices/results';
import { savedSlice } from './slices/saved';
import { scansSlice } from './slices/scans';

export const reducer = combineSlices(
  appSlice,
  accountSlice,
  scansSlice,
  resultsSlice,
  savedSlice,
  picturesSlice,
);
export type RootState = ReturnType<typeof reducer>;
