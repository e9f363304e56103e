import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/theme/scales';
import { Type } from '../layout/Type';

/** A centred headline about how things stand, which screen readers speak when it changes. */
export function Message({ title, detail }: { title: string; detail?: string }): ReactElement {
  return (
    <View aria-live="polite" style={styles.words}>
      <Type variant="heading" centred>
        {title}
      </Type>
      {detail ? (
        <Type variant="small" tone="quiet" centred>
          {detail}
        </Type>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ words: { alignSelf: 'center', gap: space.s, maxWidth: 290 } });
