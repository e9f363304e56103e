import { useNavigation } from '@react-navigation/native';
import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_SHARE } from '../../components/products/ProductCard';
import { Tappable } from '../../components/controls/Tappable';
import { Type } from '../../components/layout/Type';
import { othersIn } from '../../utils/format/look';
import { itemsHeading } from '../../utils/format/labels';
import { outfitBox, placePhoto, type Size } from '../../utils/format/photoLayout';
import type { ScanResult } from '../../utils/store/useScanResult';
import { PICTURE_SHAPE, space, TOUCH } from '../../utils/theme/scales';
import { useCompact } from '../../utils/theme/useCompact';
import { BestSaving } from './BestSaving';
import { LookStrip } from './LookStrip';
import { MarkedPhoto } from './MarkedPhoto';
import { OriginalCard } from './OriginalCard';

interface Props {
  uri: string | undefined;
  photo: Size;
  result: ScanResult;
  viewport: Size;
  openId: string | undefined;
  onOpen: (id: string) => void;
}

const PHOTO_SHARE = 0.6;
/** The original's name needs more room than a count does. */
const PHOTO_SHARE_BESIDE_ORIGINAL = 0.48;
const WIDEST_PHOTO = 300;
const SQUAREST_SHAPE = 0.9;
const NARROWEST_SHAPE = 0.6;
/** What must fit under the photo besides a card's picture: the item's row, its chips, and the card's words. */
const WORDS_BELOW = 232;

/** A link's result is about its product, unless that is known not to be in the photo. */
export const isAboutOriginal = ({ original }: ScanResult): boolean =>
  Boolean(original?.itemId ?? original?.inDoubt);

/** The photo with its numbered boxes, and beside it the look, or else the original and the best saving on it. */
export function LookHeader({ uri, photo, result, viewport, openId, onOpen }: Props): ReactElement {
  const { scanId, items, people, original } = result;
  const compact = useCompact();
  const navigation = useNavigation();
  const openPhoto = () => navigation.navigate('Photo', { scanId });
  const others = othersIn(people);
  const column = viewport.width - 2 * space.gutter;
  const width = Math.min(column * (original ? PHOTO_SHARE_BESIDE_ORIGINAL : PHOTO_SHARE), WIDEST_PHOTO);
  const room = viewport.height - WORDS_BELOW - (column * CARD_SHARE) / PICTURE_SHAPE;
  const largest = { width, height: clamp(room, width / SQUAREST_SHAPE, width / PICTURE_SHAPE) };
  // A tall photo gives up the width that it cannot fill.
  const filled = placePhoto(photo, largest, outfitBox(items.map(({ box }) => box))).width;
  const frame = { ...largest, width: clamp(filled, largest.height * NARROWEST_SHAPE, width) };
  const beside = column - frame.width - space.l;
  const originalItem = items.find(({ id }) => id === original?.itemId);
  const marks = items.map(({ id, number, name, box, anchor }) => ({
    id,
    number,
    description: name,
    box,
    anchor,
  }));

  return (
    <View style={styles.header}>
      <MarkedPhoto
        uri={uri}
        photo={photo}
        frame={frame}
        items={marks}
        others={others}
        onExpand={openPhoto}
        openId={openId}
        onOpen={onOpen}
      />
      <View style={styles.summary}>
        <View>
          {original ? (
            <OriginalCard original={original} />
          ) : (
            <Type variant="heading">{itemsHeading(items.length)}</Type>
          )}
          {others.length > 0 ? (
            <Tappable onPress={openPhoto} style={styles.others}>
              <Type variant="small" tone="accent" style={styles.link}>
                {others.length === 1
                  ? '1 more person in this photo'
                  : `${others.length} more people in this photo`}
              </Type>
            </Tappable>
          ) : (
            !original &&
            !compact && (
              <Type variant="small" tone="quiet">
                Tap a number to shop it
              </Type>
            )
          )}
        </View>
        {originalItem && <BestSaving item={originalItem} result={result} width={beside} />}
        {!isAboutOriginal(result) && <LookStrip result={result} width={beside} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: space.l, paddingBottom: space.m },
  others: { minHeight: TOUCH, justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
  summary: { flex: 1, justifyContent: 'space-between', gap: space.s },
});
