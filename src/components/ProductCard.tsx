import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../utils/store/hooks';
import { useProductPicture } from '../utils/store/pictureHooks';
import { selectIsFavourite } from '../utils/store/savedSelectors';
import { toggleFavourite } from '../utils/store/thunks/products';
import type { Product } from '../utils/store/types';
import { onPhoto } from '../utils/theme/palette';
import { PICTURE_SHAPE, space, typeScale } from '../utils/theme/scales';
import { PictureAction } from './IconAction';
import { Picture } from './Picture';
import { ProductWords, type ShownProduct } from './ProductWords';
import { Tappable } from './Tappable';
import { TextLink } from './TextLink';
import { useOpenProduct } from './useOpenProduct';

export type { ShownProduct };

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
  const { id, title, outOfSize, available = true } = product;
  const navigation = useNavigation();
  const open = useOpenProduct();
  const dispatch = useAppDispatch();
  const saved = useAppSelector((state) => selectIsFavourite(state, id));
  const picture = useProductPicture(id, product.imageUrl);

  const link = (label: string, onPress: () => void, strong = false) => (
    <TextLink label={label} name={`${label}: ${title}`} strong={strong} onPress={onPress} />
  );
  const toggleHeart = () => {
    dispatch(toggleFavourite(product));
    if (saved) onUnsave?.(product);
  };

  return (
    <View testID="product-card" style={[styles.card, !removal && styles.spaced]}>
      <Tappable role="link" onPress={() => open(product)} style={styles.face}>
        <Picture uri={picture} />
        <ProductWords product={product} />
      </Tappable>
      <View style={styles.overPicture}>
        {inLook && (
          <Text maxFontSizeMultiplier={1.2} style={styles.tag}>
            In your look
          </Text>
        )}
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
      <View style={styles.foot}>
        {onChoose && inLook !== 'fixed' && link('Use this one', () => onChoose(product), true)}
        {onChoose && inLook === 'fixed' && link('Undo pick', () => onChoose('best'), true)}
        {(!available || outOfSize) &&
          link('Find similar', () => navigation.navigate('Similar', { product }), true)}
        {removal && link(removal.label, () => removal.run(product))}
      </View>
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
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
    paddingHorizontal: 6,
    paddingVertical: 2,
    fontWeight: '600',
    color: onPhoto.paper,
    backgroundColor: onPhoto.accent,
  },
  // Its links stay nearer to each other than to the next card's.
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    maxWidth: 146,
  },
  overPicture: {
    position: 'absolute',
    width: '100%',
    aspectRatio: PICTURE_SHAPE,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
