import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCANS_PER_DAY } from '../../../core/limits';
import { NumberBadge } from '../../components/plate/NumberBadge';
import { Type } from '../../components/Type';
import { space } from '../../utils/theme/scales';

const BENEFITS = [
  `Scan up to ${SCANS_PER_DAY} posts or photos a day`,
  'Shop lookalikes for every piece',
  'Get matches that learn your taste',
];

export function Benefits(): ReactElement {
  return (
    <View style={styles.list}>
      {BENEFITS.map((benefit, index) => (
        <View key={benefit} style={styles.benefit}>
          <NumberBadge number={index + 1} chosen={false} />
          <Type style={styles.words}>{benefit}</Type>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.m },
  benefit: { flexDirection: 'row', gap: space.m },
  words: { flex: 1 },
});
