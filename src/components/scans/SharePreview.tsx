import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { radius } from '../../utils/theme/scales';
import { themedStyles } from '../../utils/theme/themedStyles';

/** The picture that Analyse will scan, whole, in the column's spare room. */
export function SharePreview({ uri }: { uri: string }): ReactElement {
  const styles = useStyles();
  return (
    <Image
      accessible
      accessibilityLabel="Preview of the shared post"
      source={{ uri }}
      resizeMode="contain"
      style={styles.preview}
    />
  );
}

const useStyles = themedStyles((colours) =>
  StyleSheet.create({
    preview: { flexGrow: 1, minHeight: 200, borderRadius: radius.sharp, backgroundColor: colours.well },
  }),
);
