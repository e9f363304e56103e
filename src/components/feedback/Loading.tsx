import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space } from '../../utils/theme/scales';
import { usePalette } from '../../utils/theme/themedStyles';

export function Loading({ label }: { label: string }): ReactElement {
  return <ActivityIndicator aria-label={label} color={usePalette().quiet} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.xxl } });
