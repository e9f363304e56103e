import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/theme/scales';
import { Chevron } from '../Chevron';
import { Row } from '../Row';
import { Type } from '../Type';

interface Props {
  title: string;
  value: string;
  onPress: () => void;
}

/** A setting and its value, which a tap opens for editing. */
export function ValueRow({ value, ...row }: Props): ReactElement {
  return (
    <Row
      {...row}
      trailing={
        <View style={styles.value}>
          <Type tone="quiet" numberOfLines={1} style={styles.words}>
            {value}
          </Type>
          <Chevron />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '55%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
});
