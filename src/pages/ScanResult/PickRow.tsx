import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Match } from '../../../core/api/products';
import { PickPicture } from '../../components/look/PickPicture';
import { PieceAction } from '../../components/look/PieceAction';
import { Tappable } from '../../components/controls/Tappable';
import { Type } from '../../components/layout/Type';
import { leftOutText } from '../../utils/format/look';
import { formatPrice } from '../../utils/format/money';
import type { ResultItem, ScanResult } from '../../utils/store/useScanResult';
import { radius, space } from '../../utils/theme/scales';
import { themedStyles } from '../../utils/theme/themedStyles';

interface Props {
  item: ResultItem;
  result: ScanResult;
  onCompare: (pick: Match) => void;
}

/** An item's part in the look. Its pick may not be among the cards, so it has a row of its own. */
export function PickRow({ item, result, onCompare }: Props): ReactElement {
  const styles = useStyles();
  const { picks, leftOut } = result.look;
  const pick = picks.find(({ itemId }) => itemId === item.id);
  const out = leftOut.find(({ itemId }) => itemId === item.id);
  return (
    <View testID="pick-row" style={[styles.row, pick && styles.picked]}>
      {pick ? (
        <Tappable
          accessibilityHint="Compares it with the photo"
          onPress={() => onCompare(pick.match)}
          style={styles.pick}
        >
          <PickPicture product={pick.match} width={32} />
          <View style={styles.words}>
            <Type variant="small" style={styles.lead}>
              {`${pick.fixed ? 'Your pick' : 'In your look'} · ${formatPrice(pick.match.displayPrice)}`}
            </Type>
            <Type variant="fine" tone="quiet" numberOfLines={1}>
              {pick.match.title}
            </Type>
          </View>
        </Tappable>
      ) : (
        <View style={styles.words}>
          <Type variant="small" style={styles.lead}>
            Not in your look
          </Type>
          <Type variant="fine" tone="quiet">
            {out && leftOutText(out, item, result)}
          </Type>
        </View>
      )}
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
      marginVertical: space.xs,
      paddingHorizontal: space.s,
      borderRadius: radius.sharp,
      backgroundColor: colours.well,
    },
    picked: { backgroundColor: colours.accentWash },
    pick: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: space.s },
    words: { flex: 1, paddingVertical: space.xs },
    lead: { fontWeight: '600' },
  }),
);
