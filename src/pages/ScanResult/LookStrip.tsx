import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { priceOfLook } from '../../../core/look';
import { BigPrice } from '../../components/look/BigPrice';
import { PickPicture } from '../../components/look/PickPicture';
import { Tappable } from '../../components/controls/Tappable';
import { Type } from '../../components/layout/Type';
import { countOf } from '../../utils/format/labels';
import { overText, sizesToCheckText } from '../../utils/format/look';
import { formatAmount } from '../../utils/format/money';
import type { ScanResult } from '../../utils/store/useScanResult';
import { PICTURE_SHAPE, radius, space } from '../../utils/theme/scales';
import { themedStyles } from '../../utils/theme/themedStyles';

const LEAST_THUMB = 29;
const MOST_THUMB = 48;
const GAP = 3;

function statusOf({ look, items, failure, preview }: ScanResult): string {
  const over = overText(look);
  if (over) return over;
  if (look.lost.length > 0) return 'A pick was replaced';
  if (look.limit !== null && failure) return 'From matches on this phone';
  if (look.limit !== null && preview) return 'Finding the best set…';
  const count = look.picks.length;
  if (count === 0)
    return look.leftOut.some(({ leastLimit }) => leastLimit) ? 'Nothing fits this total' : 'No picks yet';
  const pieces = count < items.length ? `${count} of ${items.length} pieces` : countOf(count, 'piece');
  return [pieces, sizesToCheckText(look)].filter(Boolean).join('\n');
}

interface Props {
  result: ScanResult;
  /** Of the pictures, and of the words. */
  width: number;
  /** The words stand beside the pictures, and not under them. */
  inRow?: boolean;
}

/** The picks, and their price against any total. It opens Your look. */
export function LookStrip({ result, width, inRow }: Props): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const { scanId, items, look } = result;
  if (look.picks.length === 0 && look.limit === null) return null;
  // Sized for all the items, so that a picture keeps its size while others come and go.
  const slots = Math.min(items.length, Math.floor((width + GAP) / (LEAST_THUMB + GAP)));
  const thumb = Math.min((width + GAP) / slots - GAP, MOST_THUMB);
  const shown = look.picks.slice(0, look.picks.length > slots ? slots - 1 : slots);
  return (
    <Tappable
      testID="look-strip"
      accessibilityHint="Opens your look"
      onPress={() => navigation.navigate('YourLook', { scanId })}
      style={inRow && styles.row}
    >
      <View style={styles.picks}>
        {shown.map(({ itemId, match }) => (
          <PickPicture key={itemId} product={match} width={thumb} />
        ))}
        {shown.length === 0 && <View style={[styles.vacant, { width: thumb }]} />}
        {shown.length < look.picks.length && (
          <Type variant="fine" allowFontScaling={false}>{`+${look.picks.length - shown.length}`}</Type>
        )}
      </View>
      <View style={inRow && styles.words}>
        <View testID="look-price" style={styles.price}>
          <BigPrice price={priceOfLook(look)} variant="title" width={width} />
          {look.limit !== null && (
            <>
              {/* Apart, so that a wrapped line does not begin with it. */}
              <Type variant="fine"> </Type>
              <Type
                variant="fine"
                maxFontSizeMultiplier={1.3}
              >{`of ${formatAmount(look.limit, look.currency)}`}</Type>
            </>
          )}
        </View>
        <Type variant="fine" tone={overText(look) ? 'error' : 'quiet'} maxFontSizeMultiplier={1.3}>
          {statusOf(result)}
        </Type>
        <Type variant="fine" tone="accent" maxFontSizeMultiplier={1.3} style={styles.link}>
          See your look
        </Type>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colours) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.l },
    words: { flex: 1 },
    picks: { flexDirection: 'row', alignItems: 'center', gap: GAP, marginBottom: space.xs },
    vacant: {
      aspectRatio: PICTURE_SHAPE,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colours.edge,
      borderRadius: radius.sharp,
    },
    price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
    link: { fontWeight: '600', textDecorationLine: 'underline' },
  }),
);
