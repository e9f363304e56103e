import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type ViewProps } from 'react-native';
import { useAppSelector } from '../../utils/store/hooks';
import { selectOnline } from '../../utils/store/selectors';
import { PICTURE_SHAPE, radius } from '../../utils/theme/scales';
import { themedStyles, usePalette } from '../../utils/theme/themedStyles';
import { Icon } from './Icon';

interface Props {
  uri: string | undefined;
  /** Without one, the picture fills the width that it is given. */
  width?: number;
  /** `contain` shows all of a picture that has another shape than its frame. */
  fit?: 'cover' | 'contain';
  style?: ViewProps['style'];
}

/** A 4:5 picture that holds its place while it loads, and when it cannot. The words beside it name it. */
export function Picture({ uri, width, fit = 'cover', style }: Props): ReactElement {
  const styles = useStyles();
  const { edge } = usePalette();
  const [broken, setBroken] = useState<string>();
  // Only a broken picture follows the network, so that a change of it does not render every card.
  const awaitsNetwork = useAppSelector((state) => broken !== undefined && !selectOnline(state));
  const [awaited, setAwaited] = useState(false);
  if (awaitsNetwork !== awaited) {
    setAwaited(awaitsNetwork);
    if (awaited) setBroken(undefined);
  }
  return (
    <View aria-hidden style={[styles.frame, width !== undefined && { width }, style]}>
      {uri && uri !== broken ? (
        <Image
          source={{ uri }}
          resizeMode={fit}
          onError={() => setBroken(uri)}
          style={StyleSheet.absoluteFill}
        />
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
