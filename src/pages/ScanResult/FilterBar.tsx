import { useIsFocused } from '@react-navigation/native';
import { memo, useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNoticesAbove } from '../../components/Notices';
import { Overlay } from '../../components/Overlay';
import { Segments } from '../../components/Segments';
import { Tappable } from '../../components/Tappable';
import { Type } from '../../components/Type';
import { roundUp } from '../../utils/format/budgetStops';
import { formatAmount, formatBudget } from '../../utils/format/money';
import type { ScanResult } from '../../utils/store/useScanResult';
import { space, TOUCH, typeScale } from '../../utils/theme/scales';
import { themedStyles } from '../../utils/theme/themedStyles';
import { BudgetSlider } from './BudgetSlider';
import { LookStrip } from './LookStrip';
import { StyleChip } from './StyleChip';
import { TotalSheet } from './TotalSheet';

const MODES = { piece: 'Each piece', look: 'Whole look' };
const LONGEST_AT_FULL_SIZE = 8;

/** Stays under the thumb while the list scrolls. */
export function FilterBar({ result }: { result: ScanResult }): ReactElement {
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  useNoticesAbove(height, useIsFocused());
  const { saved, budget, limit, look } = result;
  // The first total takes in the look as it stands, so that the switch alone leaves nothing out.
  const firstTotal = result.lastTotal ?? roundUp(look.total || saved.max);
  const latest = useRef({ firstTotal, setLimit: result.setLimit });
  useEffect(() => void (latest.current = { firstTotal, setLimit: result.setLimit }));
  const switchMode = useCallback(
    (whole: boolean) => latest.current.setLimit(whole ? latest.current.firstTotal : null),
    [],
  );

  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} style={styles.bar}>
      {limit !== null && <LookStrip result={result} />}
      <View style={[styles.row, styles.switches]}>
        <ModeSwitch whole={limit !== null} onChange={switchMode} />
        <StyleChip style={result.style} onChange={result.setStyle} />
      </View>
      {limit === null ? (
        <View style={styles.row}>
          <View style={styles.amount}>
            <Amount amount={formatBudget(budget)} unit="per item" />
          </View>
          <BudgetSlider
            key={saved.currency}
            label="Maximum price"
            amount={budget.max}
            saved={saved}
            onChange={result.setMax}
          />
        </View>
      ) : (
        <TotalRow key={saved.currency} limit={limit} result={result} />
      )}
    </View>
  );
}

/** Paper's segments are slow to draw, so the slider's moves pass them by. */
const ModeSwitch = memo(function ModeSwitch({
  whole,
  onChange,
}: {
  whole: boolean;
  onChange: (whole: boolean) => void;
}): ReactElement {
  return (
    <View style={useStyles().modes}>
      <Segments
        labels={MODES}
        value={whole ? 'look' : 'piece'}
        onChange={(mode) => onChange(mode === 'look')}
      />
    </View>
  );
});

function TotalRow({ limit, result }: { limit: number; result: ScanResult }): ReactElement {
  const styles = useStyles();
  const [typing, setTyping] = useState(false);
  const { saved, items, setLimit } = result;
  const amount = formatAmount(limit, saved.currency);
  return (
    <View style={styles.row}>
      <Tappable accessibilityHint="Type another total" onPress={() => setTyping(true)} style={styles.amount}>
        <Amount amount={amount} unit="in total" editable />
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

function Amount({
  amount,
  unit,
  editable,
}: {
  amount: string;
  unit: string;
  editable?: boolean;
}): ReactElement {
  const styles = useStyles();
  // A number must not break in two.
  const isLong = amount.split(' ').some((word) => word.length > LONGEST_AT_FULL_SIZE);
  return (
    <>
      <Type
        testID="budget"
        variant="strong"
        maxFontSizeMultiplier={isLong ? 1 : 1.3}
        style={[editable && styles.editable, isLong && styles.long]}
      >
        {amount}
      </Type>
      <Type variant="fine" tone="quiet" maxFontSizeMultiplier={1.3}>
        {unit}
      </Type>
    </>
  );
}

const useStyles = themedStyles((colours) =>
  StyleSheet.create({
    bar: {
      paddingHorizontal: space.gutter,
      paddingBottom: space.xs,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colours.rule,
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
    switches: { paddingTop: space.s, paddingBottom: space.xs },
    modes: { flex: 1 },
    // A fixed width, so that the track stays put while the amount changes.
    amount: { width: 104, minHeight: TOUCH, justifyContent: 'center' },
    long: { ...typeScale.fine },
    editable: { textDecorationLine: 'underline' },
  }),
);
