import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Match } from '../../../core/api/products';
import { factsText, priceBeforeSale, type ProductFacts } from '../../../core/productFacts';
import { DIFFERENCE_LABELS } from '../../utils/format/labels';
import { formatPrice } from '../../utils/format/money';
import type { Product, SavedProduct } from '../../utils/store/types';
import { space } from '../../utils/theme/scales';
import { Type } from '../layout/Type';

/** A match, or a saved product. */
export type ShownProduct = Product &
  ProductFacts &
  Partial<SavedProduct> &
  Partial<Pick<Match, 'score' | 'saving' | 'difference'>> &
  Pick<Match, 'displayPrice'>;

/** The price, what it was, and what it saves on the original. */
export function ProductPrice({ product }: { product: ShownProduct }): ReactElement {
  const { saving, savedPrice, available = true } = product;
  const before = priceBeforeSale(product);
  return (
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
      {saving && (
        <Type testID="product-saving" variant="fine" tone="accent" style={styles.strong}>
          {`Save ${formatPrice(saving)}`}
        </Type>
      )}
    </View>
  );
}

export const scoreText = (score: number): string => `${Math.round(score * 100)}% match`;

/** All that a card knows of its product, under the picture. */
export function ProductWords({ product }: { product: ShownProduct }): ReactElement {
  const { title, retailer, score, difference, outOfSize, available = true } = product;
  const facts = [difference && DIFFERENCE_LABELS[difference], factsText(product)].filter(Boolean).join(' · ');
  return (
    <View style={styles.words}>
      <ProductPrice product={product} />
      <Type testID="product-title" variant="small" numberOfLines={1}>
        {title}
      </Type>
      <View style={styles.shop}>
        <Type variant="fine" tone="quiet" numberOfLines={1} style={styles.retailer}>
          {retailer}
        </Type>
        {score !== undefined && (
          <Type variant="fine" tone="quiet">
            {scoreText(score)}
          </Type>
        )}
      </View>
      {facts ? <Type variant="fine">{facts}</Type> : null}
      {(!available || outOfSize) && (
        <Type variant="fine" tone="error">
          {available ? 'Sold out in your size' : 'May be unavailable'}
        </Type>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { marginTop: space.s },
  prices: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  strong: { fontWeight: '600' },
  before: { textDecorationLine: 'line-through' },
  shop: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s, marginTop: 2 },
  retailer: { flexShrink: 1 },
});
