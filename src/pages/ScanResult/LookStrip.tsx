import { useNavigation } from '@react-navigation/native';
import clamp from 'lodash/clamp';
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

const THUMB = { least: 26, most: 36 };
const ROOM = { compact: 116, roomy: 184 };
const GAP = 3;

function statusOf({ look, items, failure, preview }: ScanResult): string {
  const over = overText(look);
  if (over) return over;
  if (look.lost.length > 0) return 'A pick is unavailable';
  if (failure) return 'From matches on this phone';
  if (preview) return 'Finding the best set…';
  const count = look.picks.length;
  if (count === 0)
    return look.leftOut.some(({ leastLimit }) => leastLimit) ? 'Nothing fits this total' : 'No picks yet';
  return count < items.length ? `${count} of ${items.length} pieces` : 'See your look';
}

/** The picks, and their price against the total. */
export function LookStrip({ result }: { result: ScanResult }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { scanId, items, look } = result;
  // Sized for all the items, so that a picture keeps its size while others come and go.
  const room = useCompact() ? ROOM.compact : ROOM.roomy;
  const width = clamp(Math.floor(room / items.length) - GAP, THUMB.least, THUMB.most);
  const slots = Math.floor(room / (width + GAP));
  const shown = look.picks.slice(0, look.picks.length > slots ? slots - 1 : slots);
  return (
    <Tappable
      testID="look-strip"
      accessibilityHint="Opens your look"
      onPress={() => navigation.navigate('YourLook', { scanId })}
      style={styles.strip}
    >
      {shown.map(({ itemId, match }) => (
        <PickPicture key={itemId} product={match} width={width} />
      ))}
      {shown.length === 0 && <View style={[styles.vacant, { width }]} />}
      {shown.length < look.picks.length && (
        <Type variant="fine" allowFontScaling={false}>{`+${look.picks.length - shown.length}`}</Type>
      )}
      <View style={styles.words}>
        <Type testID="look-price" variant="strong" maxFontSizeMultiplier={1.3} style={styles.right}>
          {lookAgainstLimit(look)}
        </Type>
        <Type
          variant="fine"
          tone={overText(look) ? 'error' : 'quiet'}
          maxFontSizeMultiplier={1.3}
          style={styles.right}
        >
          {statusOf(result)}
        </Type>
      </View>
      <Chevron />
    </Tappable>
  );
}

const useStyles = themedStyles((colours) =>
  StyleSheet.create({
    strip: {
      minHeight: THUMB.most / PICTURE_SHAPE + space.s,
      flexDirection: 'row',
      alignItems: 'center',
      gap: GAP,
      paddingTop: space.s,
    },
    vacant: {
      aspectRatio: PICTURE_SHAPE,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colours.edge,
      borderRadius: radius.sharp,
    },
    words: { flex: 1 },
    right: { textAlign: 'right' },
  }),
);
