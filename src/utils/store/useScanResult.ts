import isEqual from 'lodash/isEqual';
import { useMemo } from 'react';
import { totalPrice, type DisplayPrice } from '../../../core/money';
import { failureOf, type Failure } from '../api/failure';
import { useAppSelector } from './hooks';
import { filterItem, hasTodaysPrices, prepareItems, type ResultItem } from './resultView';
import { selectDismissedStyles, selectOnline, selectProfile, selectRates, selectScan } from './selectors';
import type { ScanRecord } from './types';
import { useResultRequest } from './useResultRequest';
import { useScanFilter, type ScanFilter } from './useScanFilter';

export type { ResultItem };

const OFFLINE = failureOf('offline');

export interface ScanResult extends ScanFilter {
  scan: ScanRecord | undefined;
  items: ResultItem[];
  /** What the top match of each item costs together. */
  total: DisplayPrice | null;
  /** There is nothing to show yet. */
  loading: boolean;
  /** The server could not be asked. Any `items` are still right for the budget. */
  failure: Failure | null;
  /** The lists may lack products, because the search for this budget failed. */
  incomplete: boolean;
  reload(): void;
}

/** A scan's items under its own budget and style: at once from what the phone holds, then completed by the server. */
export function useScanResult(scanId: string): ScanResult {
  const scan = useAppSelector((state) => selectScan(state, scanId));
  const held = useAppSelector((state) => state.results[scanId]);
  const dismissedStyles = useAppSelector(selectDismissedStyles);
  const preferredCategories = useAppSelector(selectProfile)?.preferredCategories;
  const rates = useAppSelector(selectRates);
  const online = useAppSelector(selectOnline);

  const filter = useScanFilter();
  const { budget, style } = filter;
  const { currency } = budget;
  const isDone = scan?.status === 'done';
  const query = useMemo(() => ({ ...budget, style }), [budget, style]);
  const request = useResultRequest(scanId, query, isDone && online);

  const prepared = useMemo(
    () =>
      held
        ? prepareItems(held, { currency, rates, style, preferredCategories: preferredCategories ?? [] })
        : [],
    [held, currency, rates, style, preferredCategories],
  );

  const done = held?.answered.done ?? false;
  const answered = !!held && hasTodaysPrices(held, currency, rates) && isEqual(held.answered.budget, budget);
  const searching = request.pending || !isDone;
  const items = useMemo(
    () =>
      prepared.map((item, position) =>
        filterItem(item, position, { budget, style, dismissedStyles, done, answered, searching }),
      ),
    [prepared, budget, style, dismissedStyles, done, answered, searching],
  );
  const total = useMemo(
    () => totalPrice(items.flatMap(({ matches }) => matches[0]?.displayPrice ?? [])),
    [items],
  );

  const failure = isDone && request.cacheRead && !online ? OFFLINE : request.failure;
  return {
    ...filter,
    scan,
    items,
    total,
    loading: isDone && !done && !failure,
    failure,
    incomplete: failure !== null && !answered,
    reload: request.reload,
  };
}
