import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/theme/scales';
import { Type } from './Type';

export function Section({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <Type role="heading" aria-level={2} variant="label" tone="quiet">
        {title}
      </Type>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.s } });
