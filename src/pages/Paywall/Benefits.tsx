import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NumberBadge } from '../../components/photo/NumberBadge';
import { Type } from '../../components/layout/Type';
import { space } from '../../utils/theme/scales';

/** Each line holds whichever shops the service has, and each title holds without its detail. */
const BENEFITS = [
  { title: 'The whole look for one total', detail: 'Name a total, and the picks are fitted to it' },
  { title: 'In your size, where shops list it', detail: 'What is sold out in your size stays hidden' },
  { title: 'The saving on a product link', detail: 'If its page has a price, you see what you save' },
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
