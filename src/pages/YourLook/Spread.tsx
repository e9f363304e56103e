import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { Match } from '../../../core/api/products';
import { PickPicture } from '../../components/look/PickPicture';
import { CroppedPhoto } from '../../components/photo/CroppedPhoto';
import { formatLookPrice } from '../../utils/format/look';
import { outfitBox, type Size } from '../../utils/format/photoLayout';
import type { ResultItem } from '../../utils/store/useScanResult';
import { onPhoto } from '../../utils/theme/palette';
import { PICTURE_SHAPE, space, typeScale } from '../../utils/theme/scales';

interface Props {
  uri: string | undefined;
  photo: Size;
  items: readonly ResultItem[];
  picks: readonly { itemId: string; match: Match }[];
  width: number;
}

const GAP = space.xs;
/** A tag's padding, and the most that one of its figures takes. */
const TAG = { padding: 6, figure: 6.5 };

/** How many picks stand beside the photo, in a grid of how many columns. The rest fill whole rows under it. */
function gridFor(count: number): { columns: number; beside: number } {
  if (count <= 1) return { columns: 2, beside: 1 };
  const beside = [3, 2].find((some) => some <= count && (count - some) % 3 === 0);
  return beside ? { columns: 3, beside } : { columns: 4, beside: count % 4 === 0 ? 4 : 3 };
}

/** The photo, with what stands in for each piece around it: a magazine's shopping page. */
export function Spread({ uri, photo, items, picks, width }: Props): ReactElement {
  const { columns, beside } = gridFor(picks.length);
  const cell = Math.floor((width - GAP * (columns - 1)) / columns);
  const frame = {
    width: (cell + GAP) * (columns - 1) - GAP,
    height: (cell / PICTURE_SHAPE + GAP) * beside - GAP,
  };
  // A price that is cut short would mislead, so a currency of long numbers leaves them to the list.
  const tagged = picks.every(
    ({ match }) => formatLookPrice(match.displayPrice).length * TAG.figure + 2 * TAG.padding <= cell,
  );
  const cells = picks.map(({ itemId, match }) => (
    // The list under it says the same to a screen reader.
    <View key={itemId} aria-hidden>
      <PickPicture product={match} width={cell} />
      {tagged && (
        <Text allowFontScaling={false} style={styles.tag}>
          {formatLookPrice(match.displayPrice)}
        </Text>
      )}
    </View>
  ));
  return (
    <View style={styles.grid}>
      <CroppedPhoto
        uri={uri}
        label="Your photo"
        photo={photo}
        frame={frame}
        focus={outfitBox(items.map(({ box }) => box))}
      />
      <View style={styles.column}>{cells.slice(0, beside)}</View>
      {cells.slice(beside)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  column: { gap: GAP },
  tag: {
    ...typeScale.fine,
    position: 'absolute',
    left: 0,
    bottom: 0,
    paddingHorizontal: TAG.padding,
    paddingVertical: 2,
    fontWeight: '700',
    color: onPhoto.paper,
    backgroundColor: onPhoto.ink,
  },
});
