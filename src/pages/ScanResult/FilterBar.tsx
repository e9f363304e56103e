import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { priceOfLook } from '../../../core/look';
import { useNoticesAbove } from '../../components/feedback/Notices';
import { Overlay } from '../../components/overlays/Overlay';
import { Tappable } from '../../components/controls/Tappable';
import { useStableHandler } from '../../components/controls/useStableHandler';
import { Type } from '../../components/layout/Type';
import { roundUp } from '../../utils/format/budgetStops';
import { formatLookPrice } from '../../utils/format/look';
import { formatAmount, formatBudget } from '../../utils/format/money';
import type { ScanResult } from '../../utils/store/useScanResult';
import { space, TOUCH, typeScale } from '../../utils/theme/scales';
import { themedStyles } from '../../utils/theme/themedStyles';
import { BudgetSlider } from './BudgetSlider';
import { StyleChip } from './StyleChip';
import { TotalSheet } from './TotalSheet';

const LONGEST_AT_FULL_SIZE = 8;
/** The bar's words grow no further, so that it leaves the screen to the cards. */
const MOST_GROWTH = 1.3;

/** Stays under the thumb while the list scrolls, at one height in both modes. */
export function FilterBar({ result }: { result: ScanResult }): ReactElement {
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  useNoticesAbove(height, useIsFocused());
  const { saved, budget, limit, look, setLimit } = result;
  const whole = limit !== null;
  // The first total takes in the look as it stands, so that the switch alone leaves nothing out.
  const firstTotal = result.lastTotal ?? roundUp(look.total || saved.max);
  const switchMode = useStableHandler((toWhole: boolean) => setLimit(toWhole ? firstTotal : null));

  return (
    <View
      testID="filter-bar"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={styles.bar}
    >
      <View style={[styles.row, styles.wrapping]}>
        <ModeSwitch whole={whole} onChange={switchMode} />
        <StyleChip style={result.style} onChange={result.setStyle} />
      </View>
      {whole ? (
        <TotalRow key={saved.currency} limit={limit} result={result} />
      ) : (
        <View style={styles.row}>
          <View style={styles.amount}>
            <Amount amount={formatBudget(budget)} />
            <Type variant="fine" tone="quiet" maxFontSizeMultiplier={MOST_GROWTH}>
              per item
            </Type>
          </View>
          <BudgetSlider
            key={saved.currency}
            label="Maximum price"
            amount={budget.max}
            saved={saved}
            onChange={result.setMax}
          />
        </View>
      )}
    </View>
  );
}

function ModeSwitch({
  whole,
  onChange,
}: {
  whole: boolean;
  onChange: (whole: boolean) => void;
}): ReactElement {
  const styles = useStyles();
  const mode = (label: string, chosen: boolean) => (
    <TouchableRipple
      accessibilityRole="button"
      accessibilityState={{ selected: chosen }}
      rippleColor="transparent"
      onPress={() => chosen || onChange(!whole)}
      style={styles.mode}
    >
      <View style={[styles.underline, chosen && styles.chosen]}>
        <Type
          variant="small"
          tone={chosen ? 'ink' : 'quiet'}
          maxFontSizeMultiplier={MOST_GROWTH}
          style={styles.strong}
        >
          {label}
        </Type>
      </View>
    </TouchableRipple>
  );
  return (
    <View style={styles.modes}>
      {mode('Each piece', !whole)}
      {mode('Whole look', whole)}
    </View>
  );
}

function TotalRow({ limit, result }: { limit: number; result: ScanResult }): ReactElement {
  const styles = useStyles();
  const [typing, setTyping] = useState(false);
  const { saved, items, look, setLimit } = result;
  const over = look.total > limit;
  const price = formatLookPrice({ ...priceOfLook(look), amount: over ? look.total - limit : look.total });
  return (
    <View style={styles.row}>
      <Tappable accessibilityHint="Type another total" onPress={() => setTyping(true)} style={styles.amount}>
        <Type variant="fine" tone={over ? 'error' : 'quiet'} maxFontSizeMultiplier={MOST_GROWTH}>
          {`${price} ${over ? 'over' : 'of'}`}
        </Type>
        <Type variant="fine" tone="quiet" maxFontSizeMultiplier={MOST_GROWTH}>
          <Amount amount={formatAmount(limit, saved.currency)} editable /> in total
        </Type>
      </Tappable>
      <BudgetSlider
        label="Total for the look"
        amount={limit}
        saved={{ ...saved, max: (saved.max * items.length) / 2 }}
        onChange={setLimit}
      />
      {typing && (
        <Overlay>
          <TotalSheet
            total={limit}
            currency={saved.currency}
            onSave={setLimit}
            onClose={() => setTyping(false)}
          />
        </Overlay>
      )}
    </View>
  );
}

function Amount({ amount, editable }: { amount: string; editable?: boolean }): ReactElement {
  const styles = useStyles();
  // A number must not break in two.
  const isLong = amount.split(' ').some((word) => word.length > LONGEST_AT_FULL_SIZE);
  return (
    <Type
      testID="budget"
      variant="strong"
      maxFontSizeMultiplier={isLong ? 1 : MOST_GROWTH}
      style={[editable && styles.editable, isLong && styles.long]}
    >
      {amount}
    </Type>
  );
}

const useStyles = themedStyles((colours) =>
  StyleSheet.create({
    bar: {
      paddingHorizontal: space.gutter,
      paddingVertical: 2,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colours.rule,
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
    // With very large text the style chip takes a row of its own.
    wrapping: { flexWrap: 'wrap', rowGap: 0 },
    modes: { flexGrow: 1, flexDirection: 'row', gap: space.l },
    mode: { minHeight: TOUCH, justifyContent: 'center' },
    underline: { paddingVertical: space.xs, borderBottomWidth: 2, borderBottomColor: 'transparent' },
    chosen: { borderBottomColor: colours.accent },
    strong: { fontWeight: '600' },
    // A fixed width, so that the track stays put while the amount changes.
    amount: { width: 104, minHeight: TOUCH, justifyContent: 'center' },
    long: { ...typeScale.fine },
    editable: { textDecorationLine: 'underline' },
  }),
);
