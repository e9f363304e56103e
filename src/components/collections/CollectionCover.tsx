import type { ReactElement } from 'react';
import { useProductPicture, useScanPhoto } from '../../utils/store/pictureHooks';
import type { CollectionView, Product } from '../../utils/store/types';
import { Picture } from '../layout/Picture';

export function CollectionCover({
  cover,
  width,
}: Pick<CollectionView, 'cover'> & { width: number }): ReactElement {
  if (!cover) return <Picture uri={undefined} width={width} />;
  return cover.kind === 'scan' ? (
    <ScanCover scanId={cover.refId} width={width} />
  ) : (
    <ProductCover product={{ ...cover.snapshot, id: cover.refId }} width={width} />
  );
}

function ScanCover({ scanId, width }: { scanId: string; width: number }): ReactElement {
  return <Picture uri={useScanPhoto(scanId)} width={width} />;
}

function ProductCover({ product, width }: { product: Product; width: number }): ReactElement {
  return <Picture uri={useProductPicture(product.id, product.imageUrl)} width={width} />;
}
