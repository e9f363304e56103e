import { memo, type ReactElement } from 'react';
import { useProductPicture } from '../../utils/store/pictureHooks';
import type { Product } from '../../utils/store/types';
import { Picture } from '../layout/Picture';

export const PickPicture = memo(function PickPicture({
  product,
  width,
}: {
  product: Product;
  width: number;
}): ReactElement {
  return <Picture uri={useProductPicture(product.id, product.imageUrl)} width={width} />;
});
