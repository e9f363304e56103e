import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radius, space, TOUCH } from '../../utils/theme/scales';
import { themedStyles, usePalette } from '../../utils/theme/themedStyles';
import { useCompact } from '../../utils/theme/useCompact';
import { Icon } from '../layout/Icon';
import { Tappable } from './Tappable';
import { Type } from '../layout/Type';

interface Props {
  /** What it sets. It stands in for a value that is not known. */
  name: string;
  value: string | undefined;
  swatch?: string;
  /** The swatch speaks for itself, where the row is full. */
  wordless?: boolean;
  searching?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

const MARK = 16;

/** Shows a value, and opens the others. Paper's chip is as tall as its target, and four of those would outweigh the cards. */
export function ChoiceChip({
  name,
  value,
  swatch,
  wordless,
  searching,
  disabled,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const { accent, quiet } = usePalette();
  const compact = useCompact();
  return (
    <Tappable
      testID="choice-chip"
      aria-label={`${name}: ${value ?? 'any'}${searching ? ', searching' : ''}`}
      aria-busy={searching}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, !value && styles.unknown, searching && styles.searching]}>
        {swatch && <View style={[styles.swatch, { backgroundColor: swatch }]} />}
        {!wordless && (
          <Type
            variant="fine"
            tone={value ? 'ink' : 'quiet'}
            maxFontSizeMultiplier={1.5}
            style={styles.label}
          >
            {value ?? name}
          </Type>
        )}
        {searching ? (
          <ActivityIndicator aria-hidden color={accent} style={styles.spinner} />
        ) : (
          !compact && <Icon name="chevron-down" size={MARK} colour={quiet} />
        )}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colours) =>
  StyleSheet.create({
    target: { minWidth: TOUCH, minHeight: TOUCH, justifyContent: 'center' },
    chip: {
      minHeight: 32,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      paddingHorizontal: space.s,
      borderWidth: 1,
      borderColor: colours.edge,
      borderRadius: radius.round,
    },
    unknown: { borderStyle: 'dashed' },
    searching: { borderColor: colours.accent, backgroundColor: colours.accentWash },
    label: { marginHorizontal: 2, fontWeight: '600' },
    swatch: {
      width: MARK,
      height: MARK,
      borderRadius: radius.round,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colours.edge,
    },
    spinner: { width: MARK, height: MARK, transform: [{ scale: 0.7 }] },
  }),
);
