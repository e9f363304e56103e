import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { DisplayPrice } from '../../core/money';
import { formatPrice } from '../utils/format/money';
import { factsText, priceBeforeSale, type ProductFacts } from '../utils/format/products';
import { useAppDispatch, useAppSelector } from '../utils/store/hooks';
import { useProductPicture } from '../utils/store/pictureHooks';
import { selectIsFavourite } from '../utils/store/savedSelectors';
import { toggleFavourite } from '../utils/store/thunks/products';
import type { Product } from '../utils/store/types';
import { onPhoto } from '../utils/theme/palette';
import { PICTURE_SHAPE, radius, space, TOUCH, typeScale } from '../utils/theme/scales';
import { PictureAction } from './IconAction';
import { Picture } from './Picture';
import { Tappable } from './Tappable';
import { TextLink } from './TextLink';
import { Type } from './Type';
import { useOpenProduct } from './useOpenProduct';

export type ShownProduct = Product &
  ProductFacts & { displayPrice: DisplayPrice; score?: number; available?: boolean };

interface Props {
  product: ShownProduct;
  onCollect: (target: { product: Product }) => void;
  /** Takes the product out of the list that the card is in. Keep it stable, or every card renders again. */
  removal?: { label: string; run: (product: Product) => void };
  /** Hears that the heart was taken back. */
  onUnsave?: (product: ShownProduct) => void;
  /** It is its item's pick, by the shopper's choice or the rule's. */
  inLook?: 'fixed' | 'fitted';
  /** Fixes the product as its item's pick, or leaves the pick to the rule again. */
  onChoose?: (choice: Product | 'best') => void;
}

/** Half a row of a product grid. */
export const ProductCard = memo(function ProductCard({
  product,
  onCollect,
  removal,
  onUnsave,
  inLook,
  onChoose,
}: Props): ReactElement {
  const { id, title, retailer, score, available = true } = product;
  const open = useOpenProduct();
  const dispatch = useAppDispatch();
  const saved = useAppSelector((state) => selectIsFavourite(state, id));
  const picture = useProductPicture(id, product.imageUrl);

  const [before, facts] = [priceBeforeSale(product), factsText(product)];
  const toggleHeart = () => {
    dispatch(toggleFavourite(product));
    if (saved) onUnsave?.(product);
  };

  return (
    <View testID="product-card" style={[styles.card, !removal && styles.spaced]}>
      <Tappable role="link" onPress={() => open(product)} style={styles.face}>
        <Picture uri={picture} />
        {inLook && (
          <Text maxFontSizeMultiplier={1.3} style={styles.tag}>
            In your look
          </Text>
        )}
        <View style={styles.prices}>
          <Type testID="product-price" variant="price" tone={available ? 'ink' : 'quiet'}>
            {formatPrice(product.displayPrice)}
          </Type>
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
        {!available && (
          <Type variant="fine" tone="error">
            May be unavailable
          </Type>
        )}
      </Tappable>
      <View style={styles.overPicture}>
        <PictureAction
          icon={saved ? 'heart' : 'heart-outline'}
          label={`${saved ? 'Unsave' : 'Save'} ${title}`}
          chosen={saved}
          onPress={toggleHeart}
        />
        <PictureAction
          icon="plus"
          label={`Add ${title} to a collection`}
          onPress={() => onCollect({ product })}
        />
      </View>
      {removal && (
        <View style={styles.foot}>
          {onChoose && (
            <Tappable
              aria-label={`${inLook === 'fixed' ? 'Undo your pick' : 'Use this one'}: ${title}`}
              onPress={() => onChoose(inLook === 'fixed' ? 'best' : product)}
              style={styles.choose}
            >
              <Type variant="fine" tone="accent" style={styles.chooseLabel}>
                {inLook === 'fixed' ? 'Undo pick' : 'Use this one'}
              </Type>
            </Tappable>
          )}
          <TextLink
            label={removal.label}
            name={`${removal.label}: ${title}`}
            onPress={() => removal.run(product)}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { width: '48.3%' },
  spaced: { marginBottom: space.xl },
  // The links of a row's two cards stay level.
  face: { flexGrow: 1 },
  tag: {
    ...typeScale.fine,
    position: 'absolute',
    top: space.s,
    left: space.s,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.sharp,
    fontWeight: '600',
    color: onPhoto.paper,
    backgroundColor: onPhoto.accent,
  },
  prices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
    marginTop: space.s,
  },
  before: { textDecorationLine: 'line-through' },
  shop: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.s,
    marginTop: 2,
  },
  retailer: { flexShrink: 1 },
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  choose: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center' },
  chooseLabel: { fontWeight: '600', textDecorationLine: 'underline' },
  overPicture: {
    position: 'absolute',
    width: '100%',
    aspectRatio: PICTURE_SHAPE,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
