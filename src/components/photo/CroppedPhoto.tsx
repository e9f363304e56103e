import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Box } from '../../../core/api/scans';
import { placePhoto, type Rect, type Size } from '../../utils/format/photoLayout';
import { radius } from '../../utils/theme/scales';
import { themedStyles } from '../../utils/theme/themedStyles';

interface Props {
  uri: string | undefined;
  photo: Size;
  frame: Size;
  /** The part of the photo that must show. */
  focus: Box;
  label?: string;
  /** Draws over the photo, given where the whole of it lies in the frame. */
  children?: (photo: Rect) => ReactNode;
}

/** A window on the shopper's photo. */
export function CroppedPhoto({ uri, photo, frame, focus, label, children }: Props): ReactElement {
  const styles = useStyles();
  const placed = placePhoto(photo, frame, focus);
  return (
    <View style={[styles.frame, frame]}>
      {uri ? (
        <Image
          source={{ uri }}
          accessible={!!label}
          accessibilityLabel={label}
          style={[styles.photo, placed]}
        />
      ) : null}
      {children?.(placed)}
    </View>
  );
}

const useStyles = themedStyles((colours) =>
  StyleSheet.create({
    frame: { overflow: 'hidden', borderRadius: radius.sharp, backgroundColor: colours.well },
    photo: { position: 'absolute' },
  }),
);
