import { useCallback, useMemo, useState } from 'react';
import { widenTo, withMaximum, type Budget } from '../../../core/budget';
import type { DisplayPrice } from '../../../core/money';
import type { Style } from '../../../core/taxonomy';
import { useAppSelector } from './hooks';
import { selectProfile, selectRates } from './selectors';
import { sliderScale, type SliderScale } from './sliderScale';

export interface ScanFilter {
  budget: Budget;
  style: Style;
  slider: SliderScale;
  setMax(max: number): void;
  setStyle(style: Style): void;
  widen(price: DisplayPrice): void;
}

interface Choice {
  /** The profile's budget when the choice was made. A new one there ends the choice. */
  saved: Budget;
  /** Kept apart from `budget`, so that dragging below the minimum and back restores the minimum. */
  band: Budget;
  budget: Budget;
}

/** Shown for the one frame between signing out and leaving the screen. */
const NO_PROFILE = { budgetMin: 0, budgetMax: 0, currency: 'USD', style: 'bargain' } as const;

/** The budget and style of one result screen. They start as the profile's and never change it. */
export function useScanFilter(): ScanFilter {
  const {
    budgetMin: min,
    budgetMax: max,
    currency,
    style: savedStyle,
  } = useAppSelector(selectProfile) ?? NO_PROFILE;
  const rates = useAppSelector(selectRates);
  const saved = useMemo(() => ({ min, max, currency }), [min, max, currency]);
  const [choice, setChoice] = useState<Choice>();
  const [chosenStyle, setStyle] = useState<Style>();
  const { band, budget } = choice?.saved === saved ? choice : { band: saved, budget: saved };

  const setMax = useCallback(
    (amount: number) => setChoice({ saved, band, budget: withMaximum(band, amount) }),
    [saved, band],
  );
  const widen = useCallback(
    (price: DisplayPrice) => setChoice({ saved, band: widenTo(band, price), budget: widenTo(budget, price) }),
    [saved, band, budget],
  );
  const slider = useMemo(() => sliderScale(saved, band, rates), [saved, band, rates]);

  return { budget, style: chosenStyle ?? savedStyle, slider, setMax, setStyle, widen };
}
