import debounce from 'lodash/debounce';
import isEqual from 'lodash/isEqual';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { widenTo, withMaximum, type Budget } from '../../../core/budget';
import type { DisplayPrice } from '../../../core/money';
import type { Style } from '../../../core/taxonomy';
import { useAppDispatch, useAppSelector } from './hooks';
import { selectBudgets, selectTerms, type Draft } from './resultTerms';
import { choose } from './thunks/choices';
import type { ResultTerms } from './types';

const SLIDER_REST_MS = 200;

export interface ScanChoices extends Pick<ResultTerms, 'budget' | 'style' | 'limit' | 'picks' | 'skips'> {
  /** The profile's band. */
  saved: Budget;
  /** The scan's total, also while it is not in use. */
  lastTotal: number | null;
  /** A slider has moved, and has yet to rest. */
  sliding: boolean;
  setMax(max: number): void;
  /** Null goes back to a budget for each piece. */
  setLimit(limit: number | null): void;
  setStyle(style: Style): void;
  widen(price: DisplayPrice): void;
}

/** The budget, style and total that a scan remembers. They start as the profile's and never change it. */
export function useScanChoices(scanId: string): ScanChoices {
  const dispatch = useAppDispatch();
  // A slider's moves stay on this screen until it rests, so that they neither reach the store nor the server.
  const [draft, setDraft] = useState<Draft>();
  const keep = useMemo(
    () =>
      debounce((change: Draft) => {
        dispatch(choose(scanId, change));
        setDraft(undefined);
      }, SLIDER_REST_MS),
    [dispatch, scanId],
  );
  useEffect(() => () => keep.flush(), [keep]);
  const slide = (change: Draft): void => {
    setDraft({ ...draft, ...change });
    keep({ ...draft, ...change });
  };

  const { saved, band, total } = useAppSelector((state) => selectBudgets(state, scanId, draft), isEqual);
  const { style, limit, picks, skips } = useAppSelector(
    (state) => selectTerms(state, scanId, draft),
    isEqual,
  );
  // Apart, so that it stays the same object while only the total moves.
  const budget = useAppSelector((state) => selectTerms(state, scanId, draft).budget, isEqual);
  const { currency } = saved;

  return {
    saved,
    budget,
    style,
    limit,
    picks,
    skips,
    lastTotal: total,
    sliding: draft !== undefined,
    // From the band, so that dragging below the minimum and back restores the minimum.
    setMax: (max) => slide({ budget: withMaximum(band, max) }),
    setLimit(limit) {
      const amount = limit ?? total;
      slide({ total: amount === null ? null : { amount, currency, active: limit !== null } });
    },
    setStyle: useCallback((style: Style) => dispatch(choose(scanId, { style })), [dispatch, scanId]),
    widen(price) {
      keep.flush();
      dispatch(choose(scanId, { budget: widenTo(budget, price) }));
    },
  };
}
