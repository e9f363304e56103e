import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from 'react-native-paper';
import { radius } from '../../utils/theme/scales';
import { themedStyles } from '../../utils/theme/themedStyles';
import type { IconName } from '../layout/Icon';
import { useSingleTap } from './TapGuard';

interface Props {
  label: string;
  /** For a screen reader, where the label alone would not say what the chip sets. */
  name?: string;
  icon?: IconName;
  selected?: boolean;
  onPress: () => void;
}

export function Pill({ label, name, icon, selected = false, onPress }: Props): ReactElement {
  const styles = useStyles();
  const singleTap = useSingleTap();
  return (
    <Chip
      mode="outlined"
      accessibilityLabel={name}
      icon={icon}
      selected={selected}
      showSelectedCheck={false}
      maxFontSizeMultiplier={1.5}
      onPress={singleTap(onPress)}
      style={[styles.chip, selected && styles.selected]}
      textStyle={[styles.label, selected && styles.selectedLabel]}
    >
      {label}
    </Chip>
  );
}

const useStyles = themedStyles((colours) =>
  StyleSheet.create({
    chip: { borderRadius: radius.round, borderColor: colours.edge, backgroundColor: colours.raised },
    selected: { borderColor: colours.ink, backgroundColor: colours.ink },
    // The margins make the chip 44 points high, and as wide.
    label: { minWidth: 12, marginVertical: 12, textAlign: 'center', color: colours.ink, fontWeight: '600' },
    selectedLabel: { color: colours.ground },
  }),
);
