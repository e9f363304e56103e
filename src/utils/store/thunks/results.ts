import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import { scanSummarySchema, type Scan } from '../../../../core/api/scans';
import { NO_CHOICES } from '../../../../core/choices';
import { FailureError } from '../../api/failure';
import { RESULT_PREFIX } from '../cache/sections';
import { readValue } from '../cache/storage';
import { holdReply, upgradeResult } from '../heldResult';
import type { RootState } from '../reducer';
import { checksumOf, queryOf, selectTerms } from '../resultTerms';
import { resultReceived, resultRestored } from '../slices/results';
import { summaryReceived } from '../slices/scans';
import type { Thunk } from '../thunk';
import type { Edit, HeldResult, ResultTerms } from '../types';
import { sendEdits } from './sendEdits';

/** The terms of a request that leaves now. The server hides only what it has been told of. */
export const termsAsked = (state: RootState, scanId: string): ResultTerms => ({
  ...selectTerms(state, scanId),
  hidden: checksumOf(state.saved.hidden),
});

/** A reply states the terms that are the scan's own. */
export function termsAnswered(scan: Omit<Scan, 'items'>, asked: ResultTerms): ResultTerms {
  const { revision, budget, style, look, choices = NO_CHOICES } = scan;
  const [picks, skips] = [sortBy(choices.picks, 'itemId'), sortBy(choices.skips)];
  return { ...asked, revision, budget, style, limit: look ? look.limit : asked.limit, picks, skips };
}

/** Replaces the held reply, unless this one was slow and the held one is nearer to what is wanted now. */
export const receiveResult =
  (scan: Scan, asked?: ResultTerms): Thunk =>
  (dispatch, getState) => {
    const held = getState().results[scan.id];
    const terms = termsAnswered(scan, asked ?? termsAsked(getState(), scan.id));
    const wanted = selectTerms(getState(), scan.id);
    const isOutrun = asked && isEqual(held?.reply.terms, wanted) && !isEqual(terms, wanted);
    if (held?.reply.status === 'done' && (scan.revision < wanted.revision || isOutrun)) return;
    dispatch(resultReceived({ scanId: scan.id, result: holdReply({ ...scan, terms }, held) }));
  };

export const receiveScan =
  (scan: Scan, asked: ResultTerms): Thunk =>
  (dispatch) => {
    dispatch(summaryReceived(scanSummarySchema.parse(scan)));
    dispatch(receiveResult(scan, asked));
  };

/** From memory, or else from the cache. */
export async function findResult(state: RootState, scanId: string): Promise<HeldResult | undefined> {
  const { app, results } = state;
  if (results[scanId] || !app.userId) return results[scanId];
  const stored = await readValue<HeldResult>(app.userId, RESULT_PREFIX + scanId);
  return stored && upgradeResult(scanId, stored);
}

export const restoreResult =
  (scanId: string): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { userId } = getState().app;
    const result = await findResult(getState(), scanId);
    if (result && getState().app.userId === userId) dispatch(resultRestored({ scanId, result }));
  };

/** Sends the waiting edits if a reply depends on one that no query can state. */
export const sendTerms =
  (scanId: string): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    function isTerm(edit: Edit): boolean {
      if (edit.type !== 'choose') return edit.type === 'chooseLook' || 'groupId' in edit;
      const { items, total } = edit.change;
      return edit.scanId === scanId && (items !== undefined || total?.active === false);
    }
    const unsent = getState().saved.outbox.some(isTerm) && (await dispatch(sendEdits()));
    if (unsent) throw new FailureError(unsent);
  };

/** `moreShops` also looks the items up in the outside search, that one first. It is only for the scan on screen. */
export const refreshResult =
  (scanId: string, signal?: AbortSignal, moreShops?: string): Thunk<Promise<void>> =>
  async (dispatch, getState, { api }) => {
    await dispatch(sendTerms(scanId));
    const asked = termsAsked(getState(), scanId);
    dispatch(receiveScan(await api.scan(scanId, { ...queryOf(asked), moreShops }, signal), asked));
  };
