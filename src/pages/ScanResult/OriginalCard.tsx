import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Original } from '../../../core/api/scans';
import { Tappable } from '../../components/controls/Tappable';
import { Type } from '../../components/layout/Type';
import { siteOf } from '../../utils/format/labels';
import { formatPrice } from '../../utils/format/money';
import { space, TOUCH } from '../../utils/theme/scales';

/** The product whose page was scanned. It leads back to that page. */
export function OriginalCard({ original }: { original: Original }): ReactElement {
  const navigation = useNavigation();
  const { title, brand, price, currency, displayPrice, url } = original;
  const site = siteOf(url) ?? url;
  const shown =
    displayPrice ?? (price !== null && currency ? { amount: price, currency, approximate: false } : null);
  return (
    <Tappable
      testID="original"
      role="link"
      onPress={() => navigation.navigate('Browser', { url, retailer: brand ?? site, available: true })}
      style={styles.card}
    >
      <Type variant="label" tone="quiet">
        The original
      </Type>
      {shown && <Type variant="price">{formatPrice(shown)}</Type>}
      <Type variant="small" numberOfLines={2}>
        {brand && !title.toLowerCase().includes(brand.toLowerCase()) ? `${brand} · ${title}` : title}
      </Type>
      <Type variant="fine" tone="accent" numberOfLines={1} style={styles.link}>
        {`View at ${site}`}
      </Type>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: TOUCH, gap: space.xs / 2 },
  link: { fontWeight: '600', textDecorationLine: 'underline' },
});
