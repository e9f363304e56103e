import isEqual from 'lodash/isEqual';
import upperFirst from 'lodash/upperFirst';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chevron } from '../../components/Chevron';
import { NumberBadge } from '../../components/plate/NumberBadge';
import { Plate } from '../../components/plate/Plate';
import { Tappable } from '../../components/Tappable';
import { Type } from '../../components/Type';
import { formatPrice } from '../../utils/format/money';
import type { Size } from '../../utils/format/plateLayout';
import type { ResultItem } from '../../utils/store/useScanResult';
import { space } from '../../utils/theme/scales';
import { themedStyles } from '../../utils/theme/themedStyles';
import { useCompact } from '../../utils/theme/useCompact';
import { EMPTY_TITLES } from './NoMatches';

interface Props {
  item: ResultItem;
  uri: string | undefined;
  photo: Size;
  open: boolean;
  onToggle: (id: string) => void;
}

const CROP = { width: 40, height: 50 };

/** Of all the matches a header shows one price, so most moves of the slider leave it alone. */
const shown = ({ item, ...rest }: Props) => ({ ...rest, ...item, matches: item.matches[0]?.displayPrice });

export const ItemHeader = memo(
  function ItemHeader({ item, uri, photo, open, onToggle }: Props): ReactElement {
    const styles = useStyles();
    const compact = useCompact();
    const best = item.matches[0];
    return (
      <Tappable
        testID="item-row"
        aria-expanded={open}
        onPress={() => onToggle(item.id)}
        style={styles.header}
      >
        <NumberBadge number={item.number} chosen={open} />
        <Plate uri={uri} photo={photo} frame={CROP} focus={item.box} />
        <View style={styles.words}>
          <Type variant="strong" numberOfLines={open ? undefined : 2}>
            {upperFirst(item.description)}
          </Type>
          <Type variant="fine" tone="quiet">
            {`${upperFirst(item.category)} · ${upperFirst(item.colour)}`}
          </Type>
          {!open && item.empty && <Type variant="fine">{EMPTY_TITLES[item.empty]}</Type>}
        </View>
        {!open && !compact && best && <Type variant="small">{formatPrice(best.displayPrice)}</Type>}
        <Chevron towards={open ? 'up' : 'down'} />
      </Tappable>
    );
  },
  (before, after) => isEqual(shown(before), shown(after)),
);

const useStyles = themedStyles((colours) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.s,
      paddingVertical: space.s,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colours.rule,
    },
    words: { flex: 1, marginLeft: space.xs },
  }),
);
