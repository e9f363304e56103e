import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';
import { radius } from '../../utils/theme/scales';

interface Props<Value extends string> {
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

// Paper rounds a segment's corners by five times the theme's roundness.
const theme = { roundness: radius.sharp / 5 };

export function Segments<Value extends string>({ labels, value, onChange }: Props<Value>): ReactElement {
  const buttons = (Object.keys(labels) as Value[]).map((option) => ({
    value: option,
    label: labels[option],
    labelStyle: styles.label,
    // A segment has one line, which any larger text would overrun on a narrow phone.
    labelMaxFontSizeMultiplier: 1.3,
  }));
  return <SegmentedButtons theme={theme} buttons={buttons} value={value} onValueChange={onChange} />;
}

// The label's line makes the segment 44 points high.
const styles = StyleSheet.create({ label: { lineHeight: 26, fontWeight: '600' } });
