import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCANS_PER_DAY } from '../../../core/limits';
import { NumberBadge } from '../../components/plate/NumberBadge';
import { Type } from '../../components/Type';
import { space } from '../../utils/theme/scales';

const BENEFITS = [
  { title: 'Scan any outfit', detail: `Up to ${SCANS_PER_DAY} posts or photos a day` },
  { title: 'Shop every piece', detail: 'Lookalikes at the price you set' },
  { title: 'Get better matches', detail: 'Results learn what you open and save' },
];

export function Benefits({ brief }: { brief: boolean }): ReactElement {
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ title, detail }, index) => (
        <View key={title} style={styles.benefit}>
          <NumberBadge number={index + 1} chosen={false} />
          <View style={styles.words}>
            <Type variant="strong">{title}</Type>
            {!brief && (
              <Type variant="small" tone="quiet">
                {detail}
              </Type>
            )}
          </View>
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
