import isEqual from 'lodash/isEqual';
import upperFirst from 'lodash/upperFirst';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DisplayPrice } from '../../../core/money';
import { Chevron } from '../../components/controls/Chevron';
import { IconAction } from '../../components/controls/IconAction';
import { NumberBadge } from '../../components/photo/NumberBadge';
import { CroppedPhoto } from '../../components/photo/CroppedPhoto';
import { Tappable } from '../../components/controls/Tappable';
import { Type } from '../../components/layout/Type';
import { emptyTitle, MORE_SHOPS_TITLES } from '../../utils/format/look';
import { formatPrice } from '../../utils/format/money';
import type { Size } from '../../utils/format/photoLayout';
import type { ResultItem } from '../../utils/store/useScanResult';
import { space } from '../../utils/theme/scales';
import { themedStyles } from '../../utils/theme/themedStyles';
import { useCompact } from '../../utils/theme/useCompact';

interface Props {
  item: ResultItem;
  uri: string | undefined;
  photo: Size;
  /** The price of its pick. */
  price: DisplayPrice | undefined;
  /** Why the look has no pick for it. */
  leftOut: string | undefined;
  open: boolean;
  onToggle: (id: string) => void;
  onEdit: (id: string) => void;
}

const CROP = { width: 40, height: 50 };

/** A header shows none of the matches, so most moves of the slider leave it alone. */
const shown = ({ item, ...rest }: Props) => ({ ...rest, ...item, matches: null, options: null });

export const ItemHeader = memo(
  function ItemHeader({ item, uri, photo, price, leftOut, open, onToggle, onEdit }: Props): ReactElement {
    const styles = useStyles();
    const compact = useCompact();
    // An open item without cards says why in their place.
    const searching = item.moreShops === 'searching' && MORE_SHOPS_TITLES.searching;
    const note = open ? !item.empty && (searching || leftOut) : (leftOut ?? emptyTitle(item));
    const { name } = item;
    const unsaid = [item.category, item.colour].filter(
      (fact) => !name.toLowerCase().includes(fact.toLowerCase()),
    );
    return (
      <View style={styles.row}>
        <Tappable
          testID="item-row"
          aria-expanded={open}
          onPress={() => onToggle(item.id)}
          style={styles.header}
        >
          <NumberBadge number={item.number} chosen={open} />
          <CroppedPhoto uri={uri} photo={photo} frame={CROP} focus={item.box} />
          <View style={styles.words}>
            <Type variant="strong" numberOfLines={open ? undefined : 2}>
              {name}
            </Type>
            {unsaid.length > 0 && !(open && note) && (
              <Type variant="fine" tone="quiet">
                {unsaid.map(upperFirst).join(' · ')}
              </Type>
            )}
            {note && (
              <Type variant="fine" tone={open && searching ? 'accent' : 'ink'}>
                {note}
              </Type>
            )}
          </View>
          {!open && !compact && price && <Type variant="small">{formatPrice(price)}</Type>}
          {!(open && compact) && <Chevron towards={open ? 'up' : 'down'} />}
        </Tappable>
        {open && <IconAction icon="pencil-outline" label={`Edit ${name}`} onPress={() => onEdit(item.id)} />}
      </View>
    );
  },
  (before, after) => isEqual(shown(before), shown(after)),
);

const useStyles = themedStyles((colours) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colours.rule,
    },
    header: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.s,
      paddingVertical: space.s,
    },
    words: { flex: 1, marginLeft: space.xs },
  }),
);
