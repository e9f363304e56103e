import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { PICTURE_SHAPE, radius } from '../utils/theme/scales';
import { themedStyles, usePalette } from '../utils/theme/themedStyles';
import { Icon } from './Icon';

interface Props {
  uri: string | undefined;
  /** Without one, the picture fills the width that it is given. */
  width?: number;
}

/** A 4:5 picture that holds its place while it loads, and when it cannot. The words beside it name it. */
export function Picture({ uri, width }: Props): ReactElement {
  const styles = useStyles();
  const { edge } = usePalette();
  const [broken, setBroken] = useState<string>();
  return (
    <View aria-hidden style={[styles.frame, width !== undefined && { width }]}>
      {uri && uri !== broken ? (
        <Image source={{ uri }} onError={() => setBroken(uri)} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="hanger" size={24} colour={edge} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) =>
  StyleSheet.create({
    frame: {
      aspectRatio: PICTURE_SHAPE,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radius.sharp,
      backgroundColor: colours.well,
    },
  }),
);
