import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import { scanPhotoUrl } from '../../api/createApi';
import { files } from '../../device/files';
import { removePictures } from '../cache/eviction';
import { pictureName, type PictureKind } from '../cache/pictureName';
import { RESULT_PREFIX, selectKeptScans } from '../cache/sections';
import { removeValues } from '../cache/storage';
import type { RootState } from '../reducer';
import { selectSaved } from '../savedSelectors';
import { pictureKept, picturesDropped } from '../slices/pictures';
import type { Thunk } from '../thunk';
import type { Product } from '../types';

const PRODUCT_PICTURES = 1000;

type Pictured = Pick<Product, 'id' | 'imageUrl'>;

const keepPicture =
  (kind: PictureKind, id: string, url: string): Thunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    const { session, picturesAsked } = services;
    if (!session || !getState().app.online) return;
    const name = pictureName(session.userId, kind, id);
    if (name in getState().pictures || picturesAsked.has(name)) return;
    picturesAsked.add(name);
    try {
      // The token is for our server alone, never for a shop's.
      const uri = await files.download(url, name, kind === 'scan' ? session.sessionToken : undefined);
      picturesAsked.delete(name);
      if (services.session === session) dispatch(pictureKept({ name, uri }));
      else await files.remove(name);
    } catch {
      // The next refresh asks again.
    }
  };

export const keepScanPhoto = (scanId: string): Thunk<Promise<void>> =>
  keepPicture('scan', scanId, scanPhotoUrl(scanId));

export const keepProductPicture = ({ id, imageUrl }: Pictured): Thunk<Promise<void>> =>
  keepPicture('product', id, imageUrl);

/** The products saved last, as favourites or in collections. */
function picturedProducts(state: RootState): Pictured[] {
  const { favourites, entries } = selectSaved(state);
  const products = [
    ...favourites.map((row) => ({
      id: row.productMatchId,
      imageUrl: row.snapshot.imageUrl,
      at: row.savedAt,
    })),
    ...entries.flatMap((row) =>
      row.kind === 'product' ? { id: row.refId, imageUrl: row.snapshot.imageUrl, at: row.addedAt } : [],
    ),
  ];
  return uniqBy(orderBy(products, 'at', 'desc'), 'id').slice(0, PRODUCT_PICTURES);
}

/** One at a time, so that it never crowds out what the shopper is waiting for. */
export const keepSavedPictures = (): Thunk<Promise<void>> => async (dispatch, getState, services) => {
  const { session } = services;
  const state = getState();
  const scanIds = selectKeptScans(state).flatMap(({ id, sent }) => (sent ? id : []));
  for (const keep of [...picturedProducts(state).map(keepProductPicture), ...scanIds.map(keepScanPhoto)]) {
    if (services.session !== session) return;
    await dispatch(keep);
  }
};

/** Removes the results and pictures that have fallen outside the cache's bounds. */
export const trimCache =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { persist }) => {
    await persist();
    const state = getState();
    const { userId } = state.app;
    if (!userId) return;
    const scanIds = selectKeptScans(state).map(({ id }) => id);
    const kept = new Set([
      ...scanIds.flatMap((id) => [RESULT_PREFIX + id, pictureName(userId, 'scan', id)]),
      ...picturedProducts(state).map(({ id }) => pictureName(userId, 'product', id)),
    ]);
    const pictures = Object.keys(state.pictures).filter((name) => !kept.has(name));
    dispatch(picturesDropped(pictures));
    await removeValues(
      (owner, name) => owner === userId && name.startsWith(RESULT_PREFIX) && !kept.has(name),
    );
    await removePictures(pictures);
  };
