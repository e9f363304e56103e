import debounce from 'lodash/debounce';
import { useCallback, useEffect, useMemo, useState } from 'react';
import type { Choices } from '../../../core/api/look';
import { widenTo, withMaximum, type Budget } from '../../../core/budget';
import { NO_CHOICES, termsOf } from '../../../core/choices';
import type { DisplayPrice } from '../../../core/money';
import type { Style } from '../../../core/taxonomy';
import { useAppDispatch, useAppSelector } from './hooks';
import { selectProfile, selectRates, selectScan } from './selectors';
import { choose, type Change } from './thunks/choices';
import { SLIDER_REST_MS } from './useResultRequest';

export interface ScanChoices extends Pick<Choices, 'picks' | 'skips'> {
  /** The profile's band. */
  saved: Budget;
  /** What one item may cost. */
  budget: Budget;
  style: Style;
  /** What the whole look may cost; null while each piece has its own budget. */
  limit: number | null;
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

/** Shown for the one frame between signing out and leaving the screen. */
const NO_PROFILE = { budgetMin: 0, budgetMax: 0, currency: 'USD', style: 'bargain' } as const;

/** The same object for as long as its values stay, since a new one asks the server again. */
const useBudget = ({ min, max, currency }: Budget): Budget =>
  useMemo(() => ({ min, max, currency }), [min, max, currency]);

/** The budget, style and total that a scan remembers. They start as the profile's and never change it. */
export function useScanChoices(scanId: string): ScanChoices {
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile) ?? NO_PROFILE;
  const rates = useAppSelector(selectRates);
  const stored = useAppSelector((state) => selectScan(state, scanId)?.choices) ?? NO_CHOICES;

  // A slider's moves stay on this screen until it rests, so that they neither reach the store nor the server.
  const [draft, setDraft] = useState<Change>();
  const keep = useMemo(
    () =>
      debounce((change: Change) => {
        dispatch(choose(scanId, change));
        setDraft(undefined);
      }, SLIDER_REST_MS),
    [dispatch, scanId],
  );
  useEffect(() => () => keep.flush(), [keep]);
  const slide = (change: Change): void => {
    setDraft({ ...draft, ...change });
    keep({ ...draft, ...change });
  };

  const { currency } = profile;
  const saved = useBudget({ min: profile.budgetMin, max: profile.budgetMax, currency });
  const choices = { ...stored, ...draft };
  const terms = termsOf(choices, { budget: saved, style: profile.style }, rates);
  const limit = choices.total?.active ? terms.total : null;

  return {
    saved,
    budget: useBudget(limit === null ? terms.budget : terms.band),
    style: terms.style,
    limit,
    lastTotal: terms.total,
    picks: stored.picks,
    skips: stored.skips,
    sliding: draft !== undefined,
    // From the band, so that dragging below the minimum and back restores the minimum.
    setMax: (max) => slide({ budget: withMaximum(terms.band, max) }),
    setLimit: (amount) =>
      slide({
        total:
          amount === null
            ? choices.total && { ...choices.total, active: false }
            : { amount, currency, active: true },
      }),
    setStyle: useCallback((style: Style) => dispatch(choose(scanId, { style })), [dispatch, scanId]),
    widen: (price) => slide({ budget: widenTo(limit === null ? terms.budget : terms.band, price) }),
  };
}
