import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Match } from '../../../core/api/products';
import { Chevron } from '../../components/controls/Chevron';
import { IconAction } from '../../components/controls/IconAction';
import { Picture } from '../../components/layout/Picture';
import { NumberBadge } from '../../components/photo/NumberBadge';
import { Tappable } from '../../components/controls/Tappable';
import { Type } from '../../components/layout/Type';
import { formatPrice } from '../../utils/format/money';
import { useProductPicture } from '../../utils/store/pictureHooks';
import type { ResultItem } from '../../utils/store/useScanResult';
import { space } from '../../utils/theme/scales';
import { useCompact } from '../../utils/theme/useCompact';

interface Props {
  item: ResultItem;
  onShop: () => void;
  onEdit: () => void;
  onClose: () => void;
}

const THUMB = 60;

function Thumb({ match }: { match: Match }): ReactElement {
  return (
    <View>
      <Picture uri={useProductPicture(match.id, match.imageUrl)} width={THUMB} />
      <Type variant="fine" numberOfLines={1} style={styles.price}>
        {formatPrice(match.displayPrice)}
      </Type>
    </View>
  );
}

/** The piece that was pointed at, and a glimpse of its lookalikes. */
export function ChosenItem({ item, onShop, onEdit, onClose }: Props): ReactElement {
  const shown = item.matches.slice(0, useCompact() ? 2 : 3);
  const { name } = item;
  return (
    <>
      <View style={styles.row}>
        <NumberBadge number={item.number} chosen />
        <Type role="heading" variant="strong" numberOfLines={2} style={styles.name}>
          {name}
        </Type>
        <IconAction icon="pencil-outline" label={`Edit ${name}`} onPress={onEdit} />
        <IconAction icon="close" label="Point at something else" onPress={onClose} />
      </View>
      <Tappable onPress={onShop} style={[styles.row, styles.glimpse]}>
        {shown.map((match) => (
          <Thumb key={match.id} match={match} />
        ))}
        {shown.length === 0 && <Type tone="quiet">No lookalikes to show</Type>}
        <Type variant="strong" tone="accent" style={styles.shop}>
          {shown.length > 0 ? 'Shop this' : 'See why'}
        </Type>
        <Chevron />
      </Tappable>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, marginLeft: space.s },
  glimpse: { minHeight: THUMB, gap: space.s },
  price: { fontWeight: '700' },
  shop: { flex: 1, textAlign: 'right' },
});
