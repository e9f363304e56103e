// The scans that open offline follow the server, whichever phone changed them.
import chunk from 'lodash/chunk';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import { mayPass, toFailure } from '../../api/failure';
import { selectKeptScans } from '../cache/sections';
import type { RootState } from '../reducer';
import { selectTerms } from '../resultTerms';
import { selectHasMoreScans } from '../selectors';
import { leftHistory, summariesReceived } from '../slices/scans';
import { createTask, type Thunk } from '../thunk';
import type { ResultTerms } from '../types';
import { keepCardPictures } from './pictures';
import { findResult, refreshResult } from './results';

/** Many proxies refuse an address of over 8 kB. */
const IDS_AT_ONCE = 100;

/** The history's first page does not reach all of them. */
export const refreshKeptScans = createTask('scans/refreshKept', async (_, { dispatch, getState, extra }) => {
  const hasMore = selectHasMoreScans(getState());
  const kept = selectKeptScans(getState()).filter(
    ({ status, inHistory }) => status === 'done' && (hasMore || !inHistory),
  );
  for (const ids of chunk(
    kept.map(({ id }) => id),
    IDS_AT_ONCE,
  )) {
    const { items } = await extra.api.scansById(ids);
    dispatch(summariesReceived(items));
    dispatch(leftHistory(ids.filter((id) => !items.some((summary) => summary.id === id))));
  }
});

/** A preview makes up for new rates and hidden products, which would otherwise have every kept scan read each day. */
const agree = (one: ResultTerms | null | undefined, other: ResultTerms): boolean =>
  isEqual(omit(one, 'hidden', 'ratesDate'), omit(other, 'hidden', 'ratesDate'));

/** Reads the kept scans whose reply is missing or answers other terms. With `since`, only those changed since then. */
export const keepResults =
  (since?: RootState): Thunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    const { session } = services;
    for (const { id, status } of selectKeptScans(getState())) {
      if (services.session !== session) return;
      const terms = selectTerms(getState(), id);
      if (status !== 'done' || (since && agree(selectTerms(since, id), terms))) continue;
      if (agree((await findResult(getState(), id))?.reply.terms, terms)) continue;
      try {
        await dispatch(refreshResult(id));
        if (since) void dispatch(keepCardPictures(id));
      } catch (error) {
        // The server's own fault may lie with this scan alone.
        const failure = toFailure(error);
        if (mayPass(failure) && failure.code !== 'internal') return;
      }
    }
  };
