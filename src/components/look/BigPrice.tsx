import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { DisplayPrice } from '../../../core/money';
import { formatLookPrice } from '../../utils/format/look';
import { typeScale } from '../../utils/theme/scales';
import { Type } from '../layout/Type';

interface Props {
  price: DisplayPrice;
  variant: 'display' | 'title';
  width: number;
  testID?: string;
}

/** The display face's figures are at most about this wide for their size. */
const FIGURE_WIDTH = 0.56;
/** Below this its hairlines vanish. */
const LEAST_DISPLAY_SIZE = 20;

/** A look's price, or a saving, in the display face. It shrinks to its width, since a price must not wrap. */
export function BigPrice({ price, variant, width, testID = 'look-total' }: Props): ReactElement {
  const fontSize = Math.min(
    typeScale[variant].fontSize,
    width / (formatLookPrice(price).length * FIGURE_WIDTH),
  );
  return (
    <Type
      testID={testID}
      variant={fontSize < LEAST_DISPLAY_SIZE ? 'price' : variant}
      allowFontScaling={false}
      style={{ fontSize }}
    >
      {price.approximate && <Text style={styles.sign}>{'≈\u00A0'}</Text>}
      {formatLookPrice({ ...price, approximate: false })}
    </Type>
  );
}

// The display face draws this sign in hairlines that vanish.
const styles = StyleSheet.create({ sign: { fontFamily: 'System' } });
