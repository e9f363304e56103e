import { useEffect } from 'react';
import { pictureName, type PictureKind } from './cache/pictureName';
import { useAppDispatch, useAppSelector } from './hooks';
import { selectOnline, selectScan } from './selectors';
import { keepScanPhoto } from './thunks/pictures';

const usePicture = (kind: PictureKind, id: string): string | undefined =>
  useAppSelector(({ app, pictures }) =>
    app.userId ? pictures[pictureName(app.userId, kind, id)] : undefined,
  );

/** The phone's copy of a saved product's picture, else the shop's address. */
export const useProductPicture = (productId: string, imageUrl: string): string =>
  usePicture('product', productId) ?? imageUrl;

/** The phone's copy of a scan's photo, which is fetched if it is missing. */
export function useScanPhoto(scanId: string): string | undefined {
  const dispatch = useAppDispatch();
  const uri = usePicture('scan', scanId);
  const fetchable = useAppSelector(
    (state) => selectOnline(state) && Boolean(selectScan(state, scanId)?.sent),
  );
  useEffect(() => {
    if (!uri && fetchable) void dispatch(keepScanPhoto(scanId));
  }, [dispatch, scanId, uri, fetchable]);
  return uri;
}
