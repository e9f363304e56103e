import isEqual from 'lodash/isEqual';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Box } from '../../../core/api/scans';
import { Icon } from '../../components/layout/Icon';
import { BoxOverlay, type MarkedItem } from '../../components/photo/BoxOverlay';
import { CroppedPhoto } from '../../components/photo/CroppedPhoto';
import { Tappable } from '../../components/controls/Tappable';
import { outfitBox, type Size } from '../../utils/format/photoLayout';
import { onPhoto } from '../../utils/theme/palette';
import { radius, space } from '../../utils/theme/scales';

interface Props {
  uri: string | undefined;
  photo: Size;
  frame: Size;
  items: readonly MarkedItem[];
  others: readonly Box[];
  openId: string | undefined;
  onOpen: (id: string) => void;
  onExpand: () => void;
}

/** The photo, cropped to the outfit, with its numbered boxes. Compared by value, so the slider leaves it alone. */
export const MarkedPhoto = memo(function MarkedPhoto({
  uri,
  photo,
  onExpand,
  ...overlay
}: Props): ReactElement {
  const focus = outfitBox(overlay.items.map(({ box }) => box));
  return (
    <CroppedPhoto uri={uri} label="Your photo" photo={photo} frame={overlay.frame} focus={focus}>
      {(placed) => (
        <>
          <Tappable aria-label="Open the whole photo" onPress={onExpand} style={styles.whole}>
            <View style={styles.hint}>
              <Icon name="arrow-expand" size={14} colour={onPhoto.ink} />
            </View>
          </Tappable>
          <BoxOverlay photo={placed} {...overlay} />
        </>
      )}
    </CroppedPhoto>
  );
}, isEqual);

const styles = StyleSheet.create({
  whole: { position: 'absolute', inset: 0, alignItems: 'flex-end', padding: space.s },
  hint: { padding: space.xs, borderRadius: radius.sharp, backgroundColor: onPhoto.veil },
});
