import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DisplayPrice } from '../../../core/money';
import { BoxOverlay } from '../../components/plate/BoxOverlay';
import { Plate } from '../../components/plate/Plate';
import { Type } from '../../components/Type';
import { itemsHeading } from '../../utils/format/labels';
import { formatPrice } from '../../utils/format/money';
import { outfitBox, type Size } from '../../utils/format/plateLayout';
import type { ResultItem } from '../../utils/store/useScanResult';
import { PICTURE_SHAPE, space, typeScale } from '../../utils/theme/scales';

interface Props {
  uri: string | undefined;
  photo: Size;
  items: readonly ResultItem[];
  total: DisplayPrice | null;
  viewport: Size;
  openId: string | undefined;
  onOpen: (id: string) => void;
}

const PHOTO_SHARE = 0.6;
const WIDEST_PHOTO = 300;
/** The display face's figures are about this wide for their size. */
const FIGURE_WIDTH = 0.56;

/** The photo with its numbered boxes, and beside it what the look costs. */
export function LookHeader({ uri, photo, items, total, viewport, openId, onOpen }: Props): ReactElement {
  const column = viewport.width - 2 * space.gutter;
  const width = Math.min(column * PHOTO_SHARE, WIDEST_PHOTO);
  const frame = { width, height: width / PICTURE_SHAPE };
  const priced = items.filter(({ matches }) => matches.length > 0).length;
  const price = total ? formatPrice(total) : '–';
  // A price must not wrap, however long its currency makes it.
  const fontSize = Math.min(
    typeScale.title.fontSize,
    (column - width - space.l) / (price.length * FIGURE_WIDTH),
  );

  return (
    <View style={styles.header}>
      <Plate
        uri={uri}
        label="Your photo"
        photo={photo}
        frame={frame}
        focus={outfitBox(items.map(({ box }) => box))}
      >
        {(placed) => (
          <BoxOverlay items={items} photo={placed} frame={frame} openId={openId} onOpen={onOpen} />
        )}
      </Plate>
      <View style={styles.summary}>
        <View>
          <Type variant="heading">{itemsHeading(items.length)}</Type>
          <Type variant="small" tone="quiet">
            Tap a number to shop it
          </Type>
        </View>
        <View>
          <Type variant="label" tone="quiet">
            The look
          </Type>
          <Type testID="look-total" variant="title" allowFontScaling={false} style={{ fontSize }}>
            {price}
          </Type>
          <Type variant="fine" tone="quiet">
            {priced === 0 && 'No matches to add up'}
            {priced > 0 &&
              (priced === items.length
                ? 'with the top match of each item'
                : `with top matches for ${priced} of ${items.length} items`)}
          </Type>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: space.l, paddingBottom: space.m },
  summary: { flex: 1, justifyContent: 'space-between', gap: space.l },
});
