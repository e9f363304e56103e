import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DisplayPrice } from '../../core/money';
import { factsText, priceBeforeSale, type ProductFacts } from '../../core/productFacts';
import { formatPrice } from '../utils/format/money';
import type { Product, SavedProduct } from '../utils/store/types';
import { space } from '../utils/theme/scales';
import { Type } from './Type';

/** A match, or a saved product. */
export type ShownProduct = Product &
  ProductFacts &
  Partial<SavedProduct> & { displayPrice: DisplayPrice; score?: number; saving?: DisplayPrice };

/** All that a card knows of its product, under the picture. */
export function ProductWords({ product }: { product: ShownProduct }): ReactElement {
  const { title, retailer, score, saving, savedPrice, outOfSize, available = true } = product;
  const [before, facts] = [priceBeforeSale(product), factsText(product)];
  return (
    <>
      <View style={styles.prices}>
        <Type testID="product-price" variant="price" tone={available ? 'ink' : 'quiet'}>
          {formatPrice(product.displayPrice)}
        </Type>
        {savedPrice && <Type variant="fine" tone="quiet">{`saved at ${formatPrice(savedPrice)}`}</Type>}
        {before && (
          <Type
            accessibilityLabel={`was ${formatPrice(before)}`}
            variant="fine"
            tone="quiet"
            style={styles.before}
          >
            {formatPrice(before)}
          </Type>
        )}
      </View>
      {saving && (
        <Type testID="product-saving" variant="small" tone="accent" style={styles.saving}>
          {`Save ${formatPrice(saving)}`}
        </Type>
      )}
      <Type testID="product-title" variant="small" numberOfLines={1}>
        {title}
      </Type>
      <View style={styles.shop}>
        <Type variant="fine" tone="quiet" numberOfLines={1} style={styles.retailer}>
          {retailer}
        </Type>
        {score !== undefined && (
          <Type variant="fine" tone="quiet">{`${Math.round(score * 100)}% match`}</Type>
        )}
      </View>
      {facts ? <Type variant="fine">{facts}</Type> : null}
      {(!available || outOfSize) && (
        <Type variant="fine" tone="error">
          {available ? 'Sold out in your size' : 'May be unavailable'}
        </Type>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  prices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
    marginTop: space.s,
  },
  saving: { fontWeight: '600' },
  before: { textDecorationLine: 'line-through' },
  shop: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.s,
    marginTop: 2,
  },
  retailer: { flexShrink: 1 },
});
