// What lies over a product's picture, on a card and in Compare.
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../utils/store/hooks';
import { selectIsFavourite } from '../../utils/store/savedSelectors';
import { addFavourite, toggleFavourite } from '../../utils/store/thunks/products';
import { onPhoto } from '../../utils/theme/palette';
import { typeScale } from '../../utils/theme/scales';
import { PictureAction } from '../controls/IconAction';
import { useNotice } from '../feedback/Notices';
import type { ShownProduct } from './ProductWords';

export function ProductHeart({ product }: { product: ShownProduct }): ReactElement {
  const notify = useNotice();
  const dispatch = useAppDispatch();
  const saved = useAppSelector((state) => selectIsFavourite(state, product.id));
  const toggle = () => {
    dispatch(toggleFavourite(product));
    if (saved) notify({ message: 'Removed from Favourites', undo: () => dispatch(addFavourite(product)) });
  };
  return (
    <PictureAction
      icon={saved ? 'heart' : 'heart-outline'}
      label={`${saved ? 'Unsave' : 'Save'} ${product.title}`}
      chosen={saved}
      onPress={toggle}
    />
  );
}

/** Words in a picture's lower left corner. */
export function PictureTag({ label, chosen }: { label: string; chosen?: boolean }): ReactElement {
  return (
    <Text maxFontSizeMultiplier={1.2} style={[styles.tag, chosen && styles.chosen]}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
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
    backgroundColor: onPhoto.ink,
  },
  chosen: { backgroundColor: onPhoto.accent },
});
