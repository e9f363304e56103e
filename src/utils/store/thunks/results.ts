import isEqual from 'lodash/isEqual';
import type { Scan } from '../../../../core/api/scans';
import type { Budget } from '../../../../core/budget';
import type { Style } from '../../../../core/taxonomy';
import { RESULT_PREFIX } from '../cache/sections';
import { readValue } from '../cache/storage';
import { holdResult } from '../heldResult';
import { selectDismissedStyles } from '../selectors';
import { resultReceived, resultRestored } from '../slices/results';
import type { Thunk } from '../thunk';
import type { HeldResult } from '../types';

/** Spares the result screen from asking again for what Analysing has just received. */
const FRESH_FOR_MS = 2000;

export const receiveResult =
  (scan: Scan): Thunk =>
  (dispatch, getState) => {
    const { results, account } = getState();
    const context = {
      earlier: results[scan.id],
      ratesDate: account.rates?.date ?? null,
      dismissedStyles: selectDismissedStyles(getState()),
    };
    dispatch(resultReceived({ scanId: scan.id, result: holdResult(scan, context) }));
  };

export const restoreResult =
  (scanId: string): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { app, results } = getState();
    if (!app.userId || results[scanId]) return;
    const result = await readValue<HeldResult>(app.userId, RESULT_PREFIX + scanId);
    if (result && getState().app.userId === app.userId) dispatch(resultRestored({ scanId, result }));
  };

export const refreshResult =
  (
    scanId: string,
    { budget, style }: { budget: Budget; style: Style },
    signal: AbortSignal,
  ): Thunk<Promise<void>> =>
  async (dispatch, getState, { api }) => {
    const answered = getState().results[scanId]?.answered;
    const isFresh = answered?.done && Date.now() - answered.at < FRESH_FOR_MS;
    if (isFresh && answered.style === style && isEqual(answered.budget, budget)) return;
    dispatch(receiveResult(await api.scan(scanId, { ...budget, style }, signal)));
  };
