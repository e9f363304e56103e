import { useIsFocused } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { MORE_SHOPS_POLL_MS } from '../../../core/api/outside';
import { failureOf, mayPass, toFailure, type Failure } from '../api/failure';
import { useAppDispatch, useAppSelector } from './hooks';
import { selectOnline, selectScan } from './selectors';
import { keepCardPictures } from './thunks/pictures';
import { refreshResult, restoreResult } from './thunks/results';
import type { Reply, ResultTerms } from './types';

const READ_AGAIN_MS = 5000;
const OFFLINE = failureOf('offline');

export interface ResultReading {
  /** The server could not be asked, so prices and stock may have changed. */
  failure: Failure | null;
  reload(): void;
  /** Looks the items up in the outside search, this one first. */
  searchMoreShops(itemId: string): void;
}

/** Reads the scan in view: on opening, when its terms change, when the app or the network is back, and while it fills in. */
export function useResultReading(scanId: string, terms: ResultTerms, reply: Reply): ResultReading {
  const dispatch = useAppDispatch();
  const [restoredId, setRestoredId] = useState<string>();
  useEffect(() => {
    void dispatch(restoreResult(scanId)).then(() => setRestoredId(scanId));
  }, [dispatch, scanId]);
  const isReady = useAppSelector(
    (state) => selectScan(state, scanId)?.status === 'done' && restoredId === scanId,
  );
  const online = useAppSelector(selectOnline);
  const canRead = useIsFocused() && isReady && online;

  // Each new object is one more reading, even of terms that have their answer.
  const [request, setRequest] = useState<{ moreShops?: string }>({});
  const sent = useRef<object>(undefined);
  const served = useRef<object>(undefined);
  const [outcome, setOutcome] = useState<{ terms: ResultTerms; request: object; failure: Failure | null }>();
  const answered = isEqual(reply.terms, terms);
  const isAnswered = useEffectEvent(() => answered);
  useEffect(() => {
    if (!online) served.current = undefined;
    if (!canRead || (served.current === request && isAnswered())) return;
    const moreShops = sent.current === request ? undefined : request.moreShops;
    sent.current = request;
    const controller = new AbortController();
    const { signal } = controller;
    void dispatch(refreshResult(scanId, signal, moreShops))
      .then(() => null, toFailure)
      .then((failure) => {
        if (signal.aborted) return;
        served.current = failure ? undefined : request;
        setOutcome({ terms, request, failure });
        if (!failure) void dispatch(keepCardPictures(scanId));
      });
    return () => controller.abort();
  }, [dispatch, scanId, terms, request, canRead, online]);

  const failure = outcome?.terms === terms ? outcome.failure : null;
  const isFilling = !failure && reply.items.some(({ moreShops }) => moreShops === 'searching');
  const isOpenEnded = failure ? mayPass(failure) : isFilling || reply.stillReading || !answered;
  const readsAgain = canRead && isOpenEnded && outcome?.request === request;
  useEffect(() => {
    if (!readsAgain) return;
    const timer = setTimeout(() => setRequest({}), isFilling ? MORE_SHOPS_POLL_MS : READ_AGAIN_MS);
    return () => clearTimeout(timer);
  }, [readsAgain, isFilling, outcome, terms]);

  useEffect(() => {
    const listener = AppState.addEventListener('change', (status) => status === 'active' && setRequest({}));
    return () => listener.remove();
  }, []);

  const ask = useCallback((moreShops?: string) => {
    setOutcome(undefined);
    setRequest({ moreShops });
  }, []);
  return {
    failure: isReady && !online ? OFFLINE : failure,
    reload: useCallback(() => ask(), [ask]),
    searchMoreShops: ask,
  };
}
