import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chevron } from '../../components/Chevron';
import { PickPicture } from '../../components/look/PickPicture';
import { Tappable } from '../../components/Tappable';
import { Type } from '../../components/Type';
import { lookAgainstLimit, overText } from '../../utils/format/look';
import type { ScanResult } from '../../utils/store/useScanResult';
import { PICTURE_SHAPE, radius, space } from '../../utils/theme/scales';
import { themedStyles } from '../../utils/theme/themedStyles';
import { useCompact } from '../../utils/theme/useCompact';

const THUMB = 36;

function statusOf({ look, items, failure, provisional }: ScanResult): string {
  const over = overText(look);
  if (over) return over;
  if (look.lost.length > 0) return 'A pick has sold out';
  if (failure) return 'From matches on this phone';
  if (provisional) return 'Finding the best set…';
  const count = look.picks.length;
  if (count === 0)
    return look.leftOut.some(({ leastLimit }) => leastLimit) ? 'Nothing fits this total' : 'No picks yet';
  return count < items.length ? `${count} of ${items.length} pieces` : 'See your look';
}

/** The picks and their price against the total. An item without a pick keeps its place, so nothing jumps. */
export function LookStrip({ result }: { result: ScanResult }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { scanId, items, look } = result;
  const room = useCompact() ? 104 : 168;
  // Many pictures overlap, like a hand of cards.
  const step = Math.min(THUMB + space.xs, (room - THUMB) / Math.max(1, items.length - 1));
  const [price, status] = [lookAgainstLimit(look), statusOf(result)];
  return (
    <Tappable
      testID="look-strip"
      aria-label={`Your look: ${price}. ${status}`}
      onPress={() => navigation.navigate('YourLook', { scanId })}
      style={styles.strip}
    >
      <View style={[styles.thumbs, { width: THUMB + step * (items.length - 1) }]}>
        {items.map(({ id }, index) => {
          const match = look.picks.find(({ itemId }) => itemId === id)?.match;
          return (
            <View key={id} style={[styles.slot, !match && styles.vacant, { left: index * step }]}>
              {match && <PickPicture product={match} width={THUMB} />}
            </View>
          );
        })}
      </View>
      <View style={styles.words}>
        <Type testID="look-price" variant="strong" maxFontSizeMultiplier={1.3} style={styles.right}>
          {price}
        </Type>
        <Type
          variant="fine"
          tone={overText(look) ? 'error' : 'quiet'}
          maxFontSizeMultiplier={1.3}
          style={styles.right}
        >
          {status}
        </Type>
      </View>
      <Chevron />
    </Tappable>
  );
}

const useStyles = themedStyles((colours) =>
  StyleSheet.create({
    strip: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingTop: space.s },
    thumbs: { height: THUMB / PICTURE_SHAPE },
    slot: { position: 'absolute', width: THUMB, height: '100%', boxShadow: `0 0 0 1px ${colours.ground}` },
    vacant: {
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colours.edge,
      borderRadius: radius.sharp,
      backgroundColor: colours.ground,
    },
    words: { flex: 1 },
    right: { textAlign: 'right' },
  }),
);
