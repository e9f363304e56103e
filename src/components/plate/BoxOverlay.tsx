import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { Box } from '../../../core/api/scans';
import { placeBadges } from '../../utils/format/placeBadges';
import { placeBox, type Rect, type Size } from '../../utils/format/plateLayout';
import { onPhoto } from '../../utils/theme/palette';
import { radius } from '../../utils/theme/scales';
import { Tappable } from '../Tappable';
import { NumberBadge } from './NumberBadge';

export interface MarkedItem {
  id: string;
  number: number;
  description: string;
  box: Box;
}

interface Props {
  items: readonly MarkedItem[];
  frame: Size;
  /** Where the photo lies, if it does not fill the frame exactly. */
  photo?: Rect;
  openId?: string;
  onOpen?: (id: string) => void;
}

export function BoxOverlay({
  items,
  frame,
  photo = { left: 0, top: 0, ...frame },
  openId,
  onOpen,
}: Props): ReactElement {
  const marks = sortBy(items, 'number').map((item) => ({ ...item, rect: placeBox(item.box, photo) }));
  const badges = placeBadges(
    marks.map(({ rect }) => rect),
    frame,
  );
  // Small boxes lie on top, so that a belt can be tapped inside a dress.
  const largestFirst = sortBy(marks, ({ box }) => -box.w * box.h);

  return (
    <>
      {largestFirst.map(({ id, rect }) => (
        <Pressable
          key={id}
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={() => onOpen?.(id)}
          style={[styles.box, id === openId && styles.open, rect]}
        />
      ))}
      {marks.map(({ id, number, description }, index) => {
        const place = [styles.target, badges[index]];
        const badge = <NumberBadge number={number} chosen={id === openId} />;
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
    borderWidth: 1,
    borderColor: onPhoto.paper,
    borderRadius: radius.sharp,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: onPhoto.shade,
  },
  open: { borderWidth: 2, borderColor: onPhoto.accent, outlineColor: onPhoto.paper },
  target: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
