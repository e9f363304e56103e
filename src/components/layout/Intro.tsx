import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/theme/scales';
import { Type } from './Type';

/** A page's headline, and the sentence under it. */
export function Intro({ title, detail }: { title: string; detail?: string | null }): ReactElement {
  return (
    <View style={styles.intro}>
      <Type role="heading" variant="title">
        {title}
      </Type>
      {detail ? <Type tone="quiet">{detail}</Type> : null}
    </View>
  );
}

const styles = StyleSheet.create({ intro: { gap: space.s } });
