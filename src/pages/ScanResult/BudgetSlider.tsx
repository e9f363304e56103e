import Slider from '@react-native-community/slider';
import sortedIndex from 'lodash/sortedIndex';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Budget } from '../../../core/budget';
import { budgetStops, sliderScale } from '../../utils/format/budgetStops';
import { formatAmount } from '../../utils/format/money';
import { useAppSelector } from '../../utils/store/hooks';
import { selectRates } from '../../utils/store/selectors';
import { TOUCH } from '../../utils/theme/scales';
import { usePalette } from '../../utils/theme/themedStyles';
import { renderNow } from './renderNow';

interface Props {
  label: string;
  amount: number;
  /** The track reaches twice this band's maximum. */
  saved: Budget;
  onChange: (amount: number) => void;
}

export function BudgetSlider({ label, amount, saved, onChange }: Props): ReactElement {
  const { accent, edge } = usePalette();
  const rates = useAppSelector(selectRates);
  // The track grows for a higher amount, and never shrinks under the thumb.
  const [highest, setHighest] = useState(amount);
  const { max, step } = sliderScale(saved, highest, rates);
  if (amount > max) setHighest(amount);
  const stops = budgetStops({ max, step });
  // Counted from 1: the slider takes a value of 0 for no value, and would not move there.
  const position = sortedIndex(stops, amount) + 1;
  const moveTo = (next: number) => {
    const stop = stops[next - 1];
    if (stop !== undefined) renderNow(() => onChange(stop));
  };
  // Feeding the native slider its own moves makes the thumb jump back, so `value` rests during a drag.
  const [dragStart, setDragStart] = useState<number>();

  return (
    <Slider
      // iOS clamps a new value to the old track, so a track of another length is a new slider.
      key={stops.length}
      accessibilityLabel={label}
      aria-valuemin={stops[0]}
      aria-valuemax={max}
      aria-valuenow={Math.round(amount)}
      accessibilityValue={{ text: formatAmount(amount, saved.currency) }}
      minimumValue={1}
      maximumValue={stops.length}
      step={1}
      value={dragStart ?? position}
      tapToSeek
      onSlidingStart={() => setDragStart(position)}
      onValueChange={moveTo}
      onSlidingComplete={() => setDragStart(undefined)}
      tabIndex={0}
      onKeyDown={({ nativeEvent: { key } }) => {
        if (key === 'ArrowLeft') moveTo(position - 1);
        if (key === 'ArrowRight') moveTo(position + 1);
      }}
      minimumTrackTintColor={accent}
      maximumTrackTintColor={edge}
      thumbTintColor={accent}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: TOUCH } });
