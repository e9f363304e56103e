import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type PressableProps } from 'react-native';
import { space } from '../../utils/theme/scales';
import { themedStyles, usePalette } from '../../utils/theme/themedStyles';
import { Tappable } from './Tappable';
import { Type } from '../layout/Type';

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  leading?: ReactNode;
  title: string;
  detail?: string | null;
  tone?: 'ink' | 'error';
  trailing?: ReactNode;
  busy?: boolean;
  /** A second control, beside the row's own target. */
  aside?: ReactNode;
}

/** One tappable line of a list, over a hairline. */
export function Row({
  leading,
  title,
  detail,
  tone,
  trailing,
  busy,
  aside,
  testID,
  ...target
}: Props): ReactElement {
  const styles = useStyles();
  const { quiet } = usePalette();
  return (
    <View testID={testID} style={styles.row}>
      <Tappable aria-busy={busy} disabled={busy} style={styles.target} {...target}>
        {leading}
        <View style={styles.words}>
          <Type variant={detail ? 'strong' : 'body'} tone={tone}>
            {title}
          </Type>
          {detail ? (
            <Type variant="small" tone="quiet">
              {detail}
            </Type>
          ) : null}
        </View>
        {busy ? <ActivityIndicator aria-hidden color={quiet} /> : trailing}
      </Tappable>
      {aside}
    </View>
  );
}

const useStyles = themedStyles((colours) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: colours.rule,
    },
    target: {
      flex: 1,
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.l,
      paddingVertical: space.m,
    },
    words: { flex: 1, gap: 2 },
  }),
);
