import isEqual from 'lodash/isEqual';
import { memo, type ReactElement } from 'react';
import { BoxOverlay, type MarkedItem } from '../../components/plate/BoxOverlay';
import { Plate } from '../../components/plate/Plate';
import { outfitBox, type Size } from '../../utils/format/plateLayout';

interface Props {
  uri: string | undefined;
  photo: Size;
  frame: Size;
  items: readonly MarkedItem[];
  openId: string | undefined;
  onOpen: (id: string) => void;
}

/** The photo, cropped to the outfit, with its numbered boxes. Compared by value, so the slider leaves it alone. */
export const MarkedPhoto = memo(function MarkedPhoto({ uri, photo, ...overlay }: Props): ReactElement {
  const focus = outfitBox(overlay.items.map(({ box }) => box));
  return (
    <Plate uri={uri} label="Your photo" photo={photo} frame={overlay.frame} focus={focus}>
      {(placed) => <BoxOverlay photo={placed} {...overlay} />}
    </Plate>
  );
}, isEqual);
