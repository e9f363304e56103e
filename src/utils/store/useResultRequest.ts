import isEqual from 'lodash/isEqual';
import debounce from 'lodash/debounce';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { ScanQuery } from '../../../core/api/scans';
import { toFailure, type Failure } from '../api/failure';
import { useAppDispatch, useAppSelector } from './hooks';
import { selectDismissedStyles, selectFilters } from './selectors';
import type { Thunk } from './thunk';
import { keepCardPictures } from './thunks/pictures';
import { refreshResult, restoreResult } from './thunks/results';

export const SLIDER_REST_MS = 200;
/** Spares the result screen from asking again for what Analysing has just received. */
const FRESH_FOR_MS = 2000;
const STILL_READING_PAUSE_MS = 5000;

interface ResultRequest {
  cacheRead: boolean;
  /** The reply for what is on screen has yet to come or fail. */
  pending: boolean;
  failure: Failure | null;
  reload(): void;
}

/** One total brings the options for all, so the phone never asks about another. */
export const ANY_TOTAL = { total: 0 };

const isFresh =
  (scanId: string, query: ScanQuery): Thunk<boolean> =>
  (_, getState) => {
    const answered = getState().results[scanId]?.answered;
    if (!answered?.done || Date.now() - answered.at > FRESH_FOR_MS) return false;
    if (answered.filters !== selectFilters(getState())) return false;
    return isEqual({ ...answered.budget, style: answered.style, ...(answered.whole && ANY_TOTAL) }, query);
  };

/** Reads a scan from the cache, then asks the server for it whenever the query, the filters or the dismissals change. */
export function useResultRequest(scanId: string, query: ScanQuery, wanted: boolean): ResultRequest {
  const dispatch = useAppDispatch();
  const [restoredId, setRestoredId] = useState<string>();
  const cacheRead = restoredId === scanId;
  useEffect(() => {
    void dispatch(restoreResult(scanId)).then(() => setRestoredId(scanId));
  }, [dispatch, scanId]);

  const dismissed = useAppSelector(selectDismissedStyles);
  const filters = useAppSelector(selectFilters);
  const [attempt, setAttempt] = useState(0);
  const request = useMemo(
    () => (wanted ? { query, dismissed, filters, attempt } : null),
    [wanted, query, dismissed, filters, attempt],
  );
  const [outcome, setOutcome] = useState<{ request: unknown; failure: Failure | null }>();
  const hasAsked = useRef(false);

  useEffect(() => {
    if (!request || !cacheRead) return;
    const controller = new AbortController();
    const isFirst = !hasAsked.current;
    hasAsked.current = true;
    const ask = debounce(async () => {
      let failure: Failure | null = null;
      if (!isFirst || !dispatch(isFresh(scanId, request.query))) {
        failure = await dispatch(refreshResult(scanId, request.query, controller.signal)).then(
          () => null,
          toFailure,
        );
      }
      if (controller.signal.aborted) return;
      setOutcome({ request, failure });
      if (!failure && 'total' in request.query) void dispatch(keepCardPictures(scanId));
    }, SLIDER_REST_MS);
    void ask();
    if (isFirst) void ask.flush();
    return () => {
      ask.cancel();
      controller.abort();
    };
  }, [dispatch, scanId, request, cacheRead]);

  const reload = useCallback(() => setAttempt((count) => count + 1), []);
  const settled = outcome?.request === request;

  const stillReading = useAppSelector((state) => state.results[scanId]?.answered.stillReading);
  useEffect(() => {
    if (!stillReading || !settled) return;
    const timer = setTimeout(reload, STILL_READING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [stillReading, settled, reload]);

  return { cacheRead, pending: wanted && !settled, failure: settled ? outcome.failure : null, reload };
}
