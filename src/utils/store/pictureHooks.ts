import { useEffect, useMemo } from 'react';
import { useStore } from 'react-redux';
import { pictureName, type PictureKind } from './cache/pictureName';
import { useAppDispatch, useAppSelector } from './hooks';
import type { RootState } from './reducer';
import { selectOnline, selectScan } from './selectors';
import { keepScanPhoto } from './thunks/pictures';

const pictureOf = ({ app, pictures }: RootState, kind: PictureKind, id: string): string | undefined =>
  app.userId ? pictures[pictureName(app.userId, kind, id)] : undefined;

/** The phone's copy of a product's picture, else its address. A copy that arrives meanwhile would make it blink. */
export function useProductPicture(productId: string, imageUrl: string): string {
  const store = useStore<RootState>();
  const hadCopy = useMemo(() => !!pictureOf(store.getState(), 'product', productId), [store, productId]);
  const copy = useAppSelector((state) =>
    hadCopy || !selectOnline(state) ? pictureOf(state, 'product', productId) : undefined,
  );
  return copy ?? imageUrl;
}

/** The phone's copy of a scan's photo, which is fetched if it is missing. */
export function useScanPhoto(scanId: string): string | undefined {
  const dispatch = useAppDispatch();
  const uri = useAppSelector((state) => pictureOf(state, 'scan', scanId));
  const fetchable = useAppSelector(
    (state) => selectOnline(state) && Boolean(selectScan(state, scanId)?.sent),
  );
  useEffect(() => {
    if (!uri && fetchable) void dispatch(keepScanPhoto(scanId));
  }, [dispatch, scanId, uri, fetchable]);
  return uri;
}
