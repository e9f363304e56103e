import isEqual from 'lodash/isEqual';
import { useEffect, useMemo } from 'react';
import type { ScanLook } from '../../../core/api/look';
import type { Original, Person } from '../../../core/api/scans';
import { priceOfLook } from '../../../core/look';
import { failureOf, type Failure } from '../api/failure';
import { useAppDispatch, useAppSelector } from './hooks';
import { filterItem, hasTodaysPrices, originalOf, prepareItems, type ResultItem } from './resultView';
import {
  selectDismissedStyles,
  selectFilters,
  selectOnline,
  selectProfile,
  selectRates,
  selectScan,
} from './selectors';
import { noteLookPrice } from './thunks/choices';
import type { ScanRecord } from './types';
import { useLook } from './useLook';
import { ANY_TOTAL, useResultRequest } from './useResultRequest';
import { useScanChoices, type ScanChoices } from './useScanChoices';

export type { ResultItem };

const OFFLINE = failureOf('offline');

export interface ScanResult extends ScanChoices {
  scanId: string;
  scan: ScanRecord | undefined;
  items: ResultItem[];
  people: readonly Person[];
  original: Original | null;
  look: ScanLook;
  /** There is nothing to show yet. */
  loading: boolean;
  /** The server could not be asked. Any `items` are still right for the budget. */
  failure: Failure | null;
  /** The lists may lack products, because the search for this budget failed. */
  incomplete: boolean;
  /** The look is fitted from what the phone holds, and a reply may yet change it. */
  provisional: boolean;
  /** The shops are still being read, and the lists fill in by themselves. */
  stillReading: boolean;
  reload(): void;
}

/** A scan's items and look under its own choices: at once from what the phone holds, then completed by the server. */
export function useScanResult(scanId: string): ScanResult {
  const dispatch = useAppDispatch();
  const scan = useAppSelector((state) => selectScan(state, scanId));
  const held = useAppSelector((state) => state.results[scanId]);
  const dismissedStyles = useAppSelector(selectDismissedStyles);
  const preferredCategories = useAppSelector(selectProfile)?.preferredCategories;
  const filters = useAppSelector(selectFilters);
  const rates = useAppSelector(selectRates);
  const online = useAppSelector(selectOnline);

  const choices = useScanChoices(scanId);
  const { budget, style } = choices;
  const { currency } = budget;
  const whole = choices.limit !== null;
  const isDone = scan?.status === 'done';
  const query = useMemo(() => ({ ...budget, style, ...(whole && ANY_TOTAL) }), [budget, style, whole]);
  const request = useResultRequest(scanId, query, isDone && online);

  const prepared = useMemo(
    () =>
      held
        ? prepareItems(held, { currency, rates, style, preferredCategories: preferredCategories ?? [] })
        : [],
    [held, currency, rates, style, preferredCategories],
  );

  const original = useMemo(() => (held ? originalOf(held, currency, rates) : null), [held, currency, rates]);

  const reply = held?.answered.done ? held.answered : undefined;
  const done = reply !== undefined && reply.filters === filters;
  const answered = done && hasTodaysPrices(held!, currency, rates) && isEqual(reply.budget, budget);
  const stillReading = reply?.stillReading ?? false;
  const searching = request.pending || !isDone;
  const items = useMemo(() => {
    const filter = { budget, style, dismissedStyles, done, stillReading, answered, searching, original };
    return prepared.map((item, position) => filterItem(item, position, filter));
  }, [prepared, budget, style, dismissedStyles, done, stillReading, answered, searching, original]);

  const look = useLook(prepared, choices, original);
  const atRest = reply !== undefined && !searching && !choices.sliding;
  useEffect(() => {
    if (atRest) dispatch(noteLookPrice(scanId, look.picks.length > 0 ? priceOfLook(look) : null));
  }, [dispatch, scanId, atRest, look]);

  const failure = isDone && request.cacheRead && !online ? OFFLINE : request.failure;
  return {
    ...choices,
    scanId,
    scan,
    items,
    people: held?.people ?? [],
    original,
    look,
    loading: isDone && !reply && !failure,
    failure,
    incomplete: failure !== null && !answered,
    provisional: !answered || reply.style !== style || (whole && !reply.whole),
    stillReading,
    reload: request.reload,
  };
}
