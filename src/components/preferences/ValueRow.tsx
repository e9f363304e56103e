import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/theme/scales';
import { Chevron } from '../controls/Chevron';
import { Row } from '../controls/Row';
import { Type } from '../layout/Type';

interface Props {
  title: string;
  value: string;
  /** For a row that unfolds in place. */
  open?: boolean;
  busy?: boolean;
  onPress: () => void;
}

/** A setting and its value, which a tap opens for editing. */
export function ValueRow({ value, open, ...row }: Props): ReactElement {
  return (
    <Row
      {...row}
      aria-expanded={open}
      trailing={
        <View style={styles.value}>
          <Type tone="quiet" numberOfLines={1} style={styles.words}>
            {value}
          </Type>
          <Chevron towards={open === undefined ? 'right' : open ? 'up' : 'down'} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '55%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
});
