import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DisplayPrice } from '../../core/money';
import { formatPrice } from '../utils/format/money';
import { useAppDispatch, useAppSelector } from '../utils/store/hooks';
import { useProductPicture } from '../utils/store/pictureHooks';
import { selectIsFavourite } from '../utils/store/savedSelectors';
import { logClick, toggleFavourite } from '../utils/store/thunks/products';
import type { Product } from '../utils/store/types';
import { PICTURE_SHAPE, space } from '../utils/theme/scales';
import { PictureAction } from './IconAction';
import { Picture } from './Picture';
import { Tappable } from './Tappable';
import { TextLink } from './TextLink';
import { Type } from './Type';

export type ShownProduct = Product & { displayPrice: DisplayPrice; score?: number; available?: boolean };

interface Props {
  product: ShownProduct;
  onCollect: (target: { product: Product }) => void;
  /** Takes the product out of the list that the card is in. Keep it stable, or every card renders again. */
  removal?: { label: string; run: (product: Product) => void };
  /** Hears that the heart was taken back. */
  onUnsave?: (product: ShownProduct) => void;
}

/** Half a row of a product grid. */
export const ProductCard = memo(function ProductCard({
  product,
  onCollect,
  removal,
  onUnsave,
}: Props): ReactElement {
  const { id, title, retailer, productUrl, score, available = true } = product;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const saved = useAppSelector((state) => selectIsFavourite(state, id));
  const picture = useProductPicture(id, product.imageUrl);

  const open = () => {
    dispatch(logClick(id));
    navigation.navigate('Browser', { productId: id, url: productUrl, retailer, available });
  };
  const toggleHeart = () => {
    dispatch(toggleFavourite(product));
    if (saved) onUnsave?.(product);
  };

  return (
    <View testID="product-card" style={[styles.card, !removal && styles.spaced]}>
      <Tappable role="link" onPress={open}>
        <Picture uri={picture} />
        <Type testID="product-price" variant="price" tone={available ? 'ink' : 'quiet'} style={styles.price}>
          {formatPrice(product.displayPrice)}
        </Type>
        <Type testID="product-title" variant="small" numberOfLines={1}>
          {title}
        </Type>
        <Type variant="fine" tone="quiet" numberOfLines={1} style={styles.retailer}>
          {retailer}
        </Type>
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
          {score !== undefined && <Type variant="fine">{`${Math.round(score * 100)}% match`}</Type>}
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
  price: { marginTop: space.s },
  retailer: { marginTop: 2 },
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
  overPicture: {
    position: 'absolute',
    width: '100%',
    aspectRatio: PICTURE_SHAPE,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
