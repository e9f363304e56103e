import isEmpty from 'lodash/isEmpty';
import { scanSummarySchema, type Scan, type ScanQuery } from '../../../../core/api/scans';
import { FailureError } from '../../api/failure';
import { RESULT_PREFIX } from '../cache/sections';
import { readValue } from '../cache/storage';
import { holdResult } from '../heldResult';
import { selectDismissedStyles, selectFilters, selectScan } from '../selectors';
import { resultReceived, resultRestored } from '../slices/results';
import { summaryReceived } from '../slices/scans';
import type { Thunk } from '../thunk';
import type { Edit, HeldResult } from '../types';
import { sendEdits } from './sendEdits';

export const receiveResult =
  (scan: Scan): Thunk =>
  (dispatch, getState) => {
    const { results, account } = getState();
    // A slow reply must not bring back the items from before a change.
    if (results[scan.id]?.answered.done && scan.revision < (selectScan(getState(), scan.id)?.revision ?? 0))
      return;
    const context = {
      earlier: results[scan.id],
      ratesDate: account.rates?.date ?? null,
      dismissedStyles: selectDismissedStyles(getState()),
      filters: selectFilters(getState()),
      picks: selectScan(getState(), scan.id)?.choices?.picks,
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

const changesMatches = (edit: Edit): boolean =>
  edit.type === 'removeSignal' || (edit.type === 'addSignal' && edit.signal.event === 'dismiss');

/** Waiting dismissals go first, so that the reply fills their places. An empty query asks by the scan's choices, so those do too. */
export const refreshResult =
  (scanId: string, query: ScanQuery, signal?: AbortSignal): Thunk<Promise<void>> =>
  async (dispatch, getState, { api }) => {
    const goesFirst = (edit: Edit): boolean =>
      changesMatches(edit) || (edit.type === 'chooseLook' && isEmpty(query));
    const unsent = getState().saved.outbox.some(goesFirst) && (await dispatch(sendEdits()));
    const scan = await api.scan(scanId, query, signal);
    dispatch(summaryReceived(scanSummarySchema.parse(scan)));
    dispatch(receiveResult(scan));
    if (unsent) throw new FailureError(unsent);
  };
