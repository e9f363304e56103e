import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProductPicture } from '../../utils/store/pictureHooks';
import type { Product } from '../../utils/store/types';
import { useCheckedProduct } from '../../utils/store/useCheckedProduct';
import { PICTURE_SHAPE, space } from '../../utils/theme/scales';
import { PictureAction } from '../controls/IconAction';
import { Picture } from '../layout/Picture';
import { PictureTag, ProductHeart } from './ProductMarks';
import { ProductWords, type ShownProduct } from './ProductWords';
import { Tappable } from '../controls/Tappable';
import { TextLink } from '../controls/TextLink';
import { useOpenProduct } from './useOpenProduct';

export type { ShownProduct };

/** Keep the functions stable, or every card renders again. */
interface Props<Shown> {
  product: Shown;
  onCollect: (target: { product: Product }) => void;
  /** Takes the product out of the list that the card is in. */
  removal?: { label: string; run: (product: Product) => void };
  /** It is its item's pick. */
  inLook?: boolean;
  onCompare?: (product: Shown) => void;
}

/** Of the row that two cards stand in. */
export const CARD_SHARE = 0.483;

function Card<Shown extends ShownProduct>({
  product,
  onCollect,
  removal,
  inLook,
  onCompare,
}: Props<Shown>): ReactElement {
  const { id, title, outOfSize, available = true } = product;
  const navigation = useNavigation();
  const open = useOpenProduct();
  const picture = useProductPicture(id, product.imageUrl);
  useCheckedProduct(product);

  const link = (label: string, onPress: () => void, strong = false) => (
    <TextLink label={label} name={`${label}: ${title}`} strong={strong} onPress={onPress} />
  );

  return (
    <View testID="product-card" style={[styles.card, !removal && !onCompare && styles.spaced]}>
      <Tappable role="link" onPress={() => open(product)} style={styles.face}>
        <Picture uri={picture} />
        <ProductWords product={product} />
      </Tappable>
      <View style={styles.overPicture}>
        {inLook && <PictureTag label="In your look" chosen />}
        <ProductHeart product={product} />
        <PictureAction
          icon="plus"
          label={`Add ${title} to a collection`}
          onPress={() => onCollect({ product })}
        />
      </View>
      <View style={styles.foot}>
        {onCompare && link('Compare', () => onCompare(product), true)}
        {(!available || outOfSize) &&
          link('Find similar', () => navigation.navigate('Similar', { product }), true)}
        {removal && link(removal.label, () => removal.run(product))}
      </View>
    </View>
  );
}

/** Half a row of a product grid. */
export const ProductCard = memo(Card) as typeof Card;

const styles = StyleSheet.create({
  card: { width: `${100 * CARD_SHARE}%` },
  spaced: { marginBottom: space.xl },
  // The links of a row's two cards stay level.
  face: { flexGrow: 1 },
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.l },
  overPicture: {
    position: 'absolute',
    width: '100%',
    aspectRatio: PICTURE_SHAPE,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
