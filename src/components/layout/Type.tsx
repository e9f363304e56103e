import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { typeScale } from '../../utils/theme/scales';
import { themedStyles } from '../../utils/theme/themedStyles';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: keyof ReturnType<typeof useTones>;
  centred?: boolean;
}

/** Display sizes are large already, and at full enlargement one word would not fit a line. */
const GROWTH: Partial<Record<keyof typeof typeScale, number>> = { display: 1.2, title: 1.3, heading: 1.5 };

export function Type({ variant = 'body', tone = 'ink', centred, style, ...text }: Props): ReactElement {
  const tones = useTones();
  return (
    <Text
      maxFontSizeMultiplier={GROWTH[variant]}
      style={[styles[variant], tones[tone], centred && styles.centred, style]}
      {...text}
    />
  );
}

const styles = StyleSheet.create({ ...typeScale, centred: { textAlign: 'center' } });

const useTones = themedStyles(({ ink, quiet, accent, onAccent, error }) =>
  StyleSheet.create({
    ink: { color: ink },
    quiet: { color: quiet },
    accent: { color: accent },
    onAccent: { color: onAccent },
    error: { color: error },
  }),
);
