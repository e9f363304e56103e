import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../utils/theme/scales';
import { Type } from '../layout/Type';

export function SmallPrint(): ReactElement {
  return (
    <Type variant="fine" tone="quiet" style={styles.smallPrint}>
      Prices leave out delivery, and those marked ≈ are converted from another currency.
    </Type>
  );
}

const styles = StyleSheet.create({ smallPrint: { paddingBottom: space.xl } });
