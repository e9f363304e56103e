import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Box } from '../../../core/api/scans';
import { placeBadges, type NumberedBox } from '../../utils/format/placeBadges';
import { placeBox, type Rect, type Size } from '../../utils/format/photoLayout';
import { onPhoto } from '../../utils/theme/palette';
import { radius } from '../../utils/theme/scales';
import { Tappable } from '../controls/Tappable';
import { NumberBadge } from './NumberBadge';

export interface MarkedItem extends NumberedBox {
  id: string;
  number: number;
  description: string;
}

interface Props {
  items: readonly MarkedItem[];
  /** People whose outfits are not read. */
  others?: readonly Box[];
  frame: Size;
  /** Where the photo lies, if it does not fill the frame exactly. */
  photo?: Rect;
  openId?: string;
  onOpen?: (id: string) => void;
}

/** The strong outline of the open item, or of a box that is being drawn. */
export const DrawnBox = ({ rect }: { rect: Rect }): ReactElement => (
  <View testID="strong-box" style={[styles.box, styles.open, rect]} />
);

export function BoxOverlay({
  items,
  others = [],
  frame,
  photo = { left: 0, top: 0, ...frame },
  openId,
  onOpen,
}: Props): ReactElement {
  const marks = sortBy(items, 'number');
  const badges = placeBadges(marks, photo, frame);
  const open = marks.find(({ id }) => id === openId);

  return (
    <>
      {others.map((box, index) => (
        <View key={index} testID="person-box" style={[styles.box, styles.person, placeBox(box, photo)]} />
      ))}
      {marks.map(({ id, box }) => (
        <View key={id} style={[styles.box, styles.faint, placeBox(box, photo)]} />
      ))}
      {open && <DrawnBox rect={placeBox(open.box, photo)} />}
      {marks.map(({ id, number, description }, index) => {
        if (!badges[index]) return null;
        const place = [styles.target, badges[index]];
        const badge = <NumberBadge small number={number} chosen={id === openId} />;
        return onOpen ? (
          <Tappable
            key={id}
            testID="item-box"
            aria-label={`Item ${number} on the photo: ${description}`}
            aria-expanded={id === openId}
            onPress={() => onOpen(id)}
            style={place}
          >
            {badge}
          </Tappable>
        ) : (
          <View key={id} testID="found-box" aria-hidden style={place}>
            {badge}
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  // A pale line with a dark edge shows on any photo.
  box: {
    position: 'absolute',
    pointerEvents: 'none',
    borderWidth: 1,
    borderColor: onPhoto.paper,
    borderRadius: radius.sharp,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: onPhoto.shade,
  },
  faint: { opacity: 0.4 },
  open: { borderWidth: 2, borderColor: onPhoto.accent, outlineColor: onPhoto.paper },
  person: { borderWidth: 2, borderStyle: 'dashed', borderRadius: radius.sheet },
  target: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
