import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Budget } from '../../../core/budget';
import type { Style } from '../../../core/taxonomy';
import { Type } from '../../components/Type';
import { formatBudget } from '../../utils/format/money';
import type { SliderScale } from '../../utils/store/sliderScale';
import { space } from '../../utils/theme/scales';
import { themedStyles } from '../../utils/theme/themedStyles';
import { useCompact } from '../../utils/theme/useCompact';
import { BudgetSlider } from './BudgetSlider';
import { StyleChip } from './StyleChip';

interface Props {
  budget: Budget;
  slider: SliderScale;
  style: Style;
  onMax: (max: number) => void;
  onStyle: (style: Style) => void;
}

/** The most characters that leave room for "per item" on the same line. */
const SHORT_BAND = 16;

/** Stays under the thumb while the list scrolls. */
export function FilterBar({ budget, slider, style, onMax, onStyle }: Props): ReactElement {
  const styles = useStyles();
  const band = formatBudget(budget);
  const roomy = !useCompact() && band.length <= SHORT_BAND;
  return (
    <View style={styles.bar}>
      <View style={styles.budget}>
        <Type testID="budget" variant="strong" maxFontSizeMultiplier={1.5}>
          {band}
          {roomy && (
            <Type variant="fine" tone="quiet" style={styles.unit}>
              {'  per item'}
            </Type>
          )}
        </Type>
        <BudgetSlider budget={budget} scale={slider} onChange={onMax} />
      </View>
      <StyleChip style={style} onChange={onStyle} />
    </View>
  );
}

const useStyles = themedStyles((colours) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.l,
      paddingHorizontal: space.gutter,
      paddingTop: space.s,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colours.rule,
    },
    budget: { flex: 1 },
    unit: { fontWeight: '400' },
  }),
);
