import debounce from 'lodash/debounce';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { Budget } from '../../../core/budget';
import type { Style } from '../../../core/taxonomy';
import { toFailure, type Failure } from '../api/failure';
import { useAppDispatch } from './hooks';
import { refreshResult, restoreResult } from './thunks/results';

const SLIDER_REST_MS = 200;

interface ResultRequest {
  cacheRead: boolean;
  failure: Failure | null;
  reload(): void;
}

/** Reads a scan from the cache, then asks the server for it whenever the budget or style comes to rest. */
export function useResultRequest(
  scanId: string,
  { budget, style, wanted }: { budget: Budget; style: Style; wanted: boolean },
): ResultRequest {
  const dispatch = useAppDispatch();
  const [restoredId, setRestoredId] = useState<string>();
  const [failure, setFailure] = useState<Failure | null>(null);
  const [attempt, setAttempt] = useState(0);
  const hasAsked = useRef(false);
  const cacheRead = restoredId === scanId;

  useEffect(() => {
    void dispatch(restoreResult(scanId)).then(() => setRestoredId(scanId));
  }, [dispatch, scanId]);

  const ask = useMemo(
    () =>
      debounce((filter: { budget: Budget; style: Style }, signal: AbortSignal) => {
        setFailure(null);
        dispatch(refreshResult(scanId, filter, signal)).catch((error: unknown) => {
          if (!signal.aborted) setFailure(toFailure(error));
        });
      }, SLIDER_REST_MS),
    [dispatch, scanId],
  );

  useEffect(() => {
    if (!wanted || !cacheRead) return;
    const controller = new AbortController();
    ask({ budget, style }, controller.signal);
    if (!hasAsked.current) ask.flush();
    hasAsked.current = true;
    return () => {
      ask.cancel();
      controller.abort();
    };
  }, [ask, budget, style, wanted, cacheRead, attempt]);

  const reload = useCallback(() => setAttempt((count) => count + 1), []);
  return { cacheRead, failure, reload };
}
