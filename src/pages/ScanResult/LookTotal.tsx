import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { DisplayPrice } from '../../../core/money';
import { Type } from '../../components/Type';
import { formatPrice } from '../../utils/format/money';
import type { ResultItem } from '../../utils/store/useScanResult';
import { typeScale } from '../../utils/theme/scales';

interface Props {
  total: DisplayPrice;
  items: readonly ResultItem[];
  width: number;
}

/** The display face's figures are at most about this wide for their size. */
const FIGURE_WIDTH = 0.56;
/** Below this its hairlines vanish. */
const LEAST_DISPLAY_SIZE = 20;

export function LookTotal({ total, items, width }: Props): ReactElement {
  const priced = items.filter(({ matches }) => matches.length > 0).length;
  // A price must not wrap, however long its currency makes it.
  const fontSize = Math.min(typeScale.title.fontSize, width / (formatPrice(total).length * FIGURE_WIDTH));
  return (
    <View>
      <Type variant="label" tone="quiet">
        The look
      </Type>
      <Type
        testID="look-total"
        variant={fontSize < LEAST_DISPLAY_SIZE ? 'price' : 'title'}
        allowFontScaling={false}
        style={{ fontSize }}
      >
        {total.approximate && <Text style={styles.sign}>{'≈\u00A0'}</Text>}
        {formatPrice({ ...total, approximate: false })}
      </Type>
      <Type variant="fine" tone="quiet">
        {priced === items.length
          ? 'with the top match of each item'
          : `with top matches for ${priced} of ${items.length} items`}
      </Type>
    </View>
  );
}

// The display face draws this sign in hairlines that vanish.
const styles = StyleSheet.create({ sign: { fontFamily: 'System' } });
