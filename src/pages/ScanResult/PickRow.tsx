import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PickPicture } from '../../components/look/PickPicture';
import { PieceAction } from '../../components/look/PieceAction';
import { Type } from '../../components/Type';
import { leftOutText } from '../../utils/format/look';
import { formatPrice } from '../../utils/format/money';
import type { ResultItem, ScanResult } from '../../utils/store/useScanResult';
import { radius, space } from '../../utils/theme/scales';
import { themedStyles } from '../../utils/theme/themedStyles';

/** An item's part in the look. Its pick may not be among the cards, so it has a row of its own. */
export function PickRow({ item, result }: { item: ResultItem; result: ScanResult }): ReactElement {
  const styles = useStyles();
  const { picks, leftOut } = result.look;
  const pick = picks.find(({ itemId }) => itemId === item.id);
  const out = leftOut.find(({ itemId }) => itemId === item.id);
  return (
    <View testID="pick-row" style={[styles.row, pick && styles.picked]}>
      {pick && <PickPicture product={pick.match} width={32} />}
      <View style={styles.words}>
        <Type variant="small" numberOfLines={1} style={styles.lead}>
          {pick
            ? `${pick.fixed ? 'Your pick' : 'In your look'} · ${formatPrice(pick.match.displayPrice)}`
            : 'Not in your look'}
        </Type>
        <Type variant="fine" tone="quiet" numberOfLines={1}>
          {out ? leftOutText(out, item, result) : pick?.match.title}
        </Type>
      </View>
      <PieceAction item={item} result={result} />
    </View>
  );
}

const useStyles = themedStyles((colours) =>
  StyleSheet.create({
    row: {
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.s,
      marginBottom: space.xs,
      paddingHorizontal: space.s,
      borderRadius: radius.sharp,
      backgroundColor: colours.well,
    },
    picked: { backgroundColor: colours.accentWash },
    words: { flex: 1 },
    lead: { fontWeight: '600' },
  }),
);
