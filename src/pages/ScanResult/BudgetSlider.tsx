import Slider from '@react-native-community/slider';
import sortedIndex from 'lodash/sortedIndex';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Budget } from '../../../core/budget';
import { budgetStops } from '../../utils/format/budgetStops';
import { formatAmount } from '../../utils/format/money';
import type { SliderScale } from '../../utils/store/sliderScale';
import { TOUCH } from '../../utils/theme/scales';
import { usePalette } from '../../utils/theme/themedStyles';
import { renderNow } from './renderNow';

interface Props {
  budget: Budget;
  scale: SliderScale;
  onChange: (max: number) => void;
}

export function BudgetSlider({ budget, scale, onChange }: Props): ReactElement {
  const { accent, edge } = usePalette();
  const stops = useMemo(() => budgetStops(scale), [scale]);
  // Counted from 1: the slider takes a value of 0 for no value, and would not move there.
  const position = sortedIndex(stops, budget.max) + 1;
  const moveTo = (next: number) => {
    const stop = stops[next - 1];
    if (stop !== undefined) renderNow(() => onChange(stop));
  };
  // Feeding the native slider its own moves makes the thumb jump back, so `value` rests during a drag.
  const [dragStart, setDragStart] = useState<number>();

  return (
    <Slider
      accessibilityLabel="Maximum price"
      aria-valuemin={stops[0]}
      aria-valuemax={scale.max}
      aria-valuenow={Math.round(budget.max)}
      accessibilityValue={{ text: formatAmount(budget.max, budget.currency) }}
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

const styles = StyleSheet.create({ slider: { height: TOUCH } });
