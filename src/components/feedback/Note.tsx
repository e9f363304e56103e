import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH } from '../../utils/theme/scales';
import { themedStyles } from '../../utils/theme/themedStyles';
import { Type } from '../layout/Type';

/** A line on a tinted ground, with the small actions that answer it. */
export function Note({ text, children }: { text: string; children?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <Type variant="small" style={styles.text}>
        {text}
      </Type>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colours) =>
  StyleSheet.create({
    note: {
      minHeight: TOUCH,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.s,
      marginBottom: space.s,
      paddingHorizontal: space.m,
      borderRadius: radius.sharp,
      backgroundColor: colours.well,
    },
    text: { flex: 1, paddingVertical: space.s },
  }),
);
