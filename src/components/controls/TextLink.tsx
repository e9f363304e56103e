import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH } from '../../utils/theme/scales';
import { Tappable } from './Tappable';
import { Type } from '../layout/Type';

interface Props {
  label: string;
  /** For a screen reader, where the label alone would not say what it acts on. */
  name?: string;
  /** The next step, among lesser links. */
  strong?: boolean;
  onPress: () => void;
}

/** A minor action: small underlined words with a full-size target. */
export function TextLink({ label, name, strong, onPress }: Props): ReactElement {
  return (
    <Tappable aria-label={name} onPress={onPress} style={styles.target}>
      <Type variant="fine" tone={strong ? 'accent' : 'quiet'} style={[styles.words, strong && styles.strong]}>
        {label}
      </Type>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { textDecorationLine: 'underline' },
  strong: { fontWeight: '600' },
});
