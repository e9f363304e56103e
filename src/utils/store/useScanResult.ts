import isEqual from 'lodash/isEqual';
import { useMemo } from 'react';
import { totalPrice, type DisplayPrice } from '../../../core/money';
import { failureOf, type Failure } from '../api/failure';
import { useAppSelector } from './hooks';
import { filterItem, prepareItems, type ResultItem } from './resultView';
import { selectDismissedStyles, selectOnline, selectProfile, selectRates, selectScan } from './selectors';
import type { ScanRecord } from './types';
import { useResultRequest } from './useResultRequest';
import { useScanFilter, type ScanFilter } from './useScanFilter';

export type { ResultItem };

export interface ScanResult extends ScanFilter {
  scan: ScanRecord | undefined;
  items: ResultItem[];
  /** What the top match of each item costs together. */
  total: DisplayPrice | null;
  /** There is nothing to show yet. */
  loading: boolean;
  /** The latest request failed. Any `items` are still right for the budget, though perhaps not complete. */
  failure: Failure | null;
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
  const request = useResultRequest(scanId, { budget, style, wanted: isDone && online });

  const prepared = useMemo(
    () =>
      held
        ? prepareItems(held, { currency, rates, style, preferredCategories: preferredCategories ?? [] })
        : [],
    [held, currency, rates, style, preferredCategories],
  );

  const done = held?.answered.done ?? false;
  const awaitingReply = online && !request.failure && !isEqual(held?.answered.budget, budget);
  const items = useMemo(
    () =>
      prepared.map((item, position) =>
        filterItem(item, position, { budget, style, dismissedStyles, done, awaitingReply }),
      ),
    [prepared, budget, style, dismissedStyles, done, awaitingReply],
  );
  const total = useMemo(
    () => totalPrice(items.flatMap(({ matches }) => matches[0]?.displayPrice ?? [])),
    [items],
  );

  const neverFetched = isDone && !done && request.cacheRead;
  const failure = neverFetched && !online ? failureOf('offline') : request.failure;
  return {
    ...filter,
    scan,
    items,
    total,
    loading: isDone && !done && !failure,
    failure,
    reload: request.reload,
  };
}
