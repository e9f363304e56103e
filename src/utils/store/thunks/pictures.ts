import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import { withinBudget } from '../../../../core/budget';
import { scanPhotoUrl } from '../../api/createApi';
import { files } from '../../device/files';
import { removePictures } from '../cache/eviction';
import { pictureName, type PictureKind } from '../cache/pictureName';
import { RESULT_PREFIX, selectKeptScans } from '../cache/sections';
import { removeValues } from '../cache/storage';
import { replyOf } from '../heldResult';
import type { RootState } from '../reducer';
import { selectTerms } from '../resultTerms';
import { previewOf } from '../resultView';
import { selectSaved } from '../savedSelectors';
import { pictureKept, picturesDropped } from '../slices/pictures';
import type { Thunk } from '../thunk';
import type { HeldResult, Product } from '../types';
import { findResult } from './results';

const PRODUCT_PICTURES = 1000;
/** Those that a result shows before "Show more", for the newest fifty scans or so. */
const CARD_PICTURES = { perItem: 6, inAll: 1200 };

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

/** The look's picks and each item's first cards, as the result opens, and all that another total could pick. */
function firstCards(state: RootState, scanId: string, held: HeldResult | undefined): Pictured[] {
  if (!held) return [];
  const terms = selectTerms(state, scanId);
  const { budget, limit } = terms;
  const { items, lookAt } = previewOf(state, replyOf(held), terms)(budget);
  const options = limit === null ? [] : items.flatMap((item) => item.options ?? []);
  return [
    ...lookAt(limit).picks.map(({ match }) => match),
    ...items.flatMap(({ matches }) => matches.slice(0, CARD_PICTURES.perItem)),
    ...options.filter(({ displayPrice }) => withinBudget(displayPrice, budget)),
  ];
}

/** The first cards of the kept scans, as far as the bound allows. */
async function picturedCards(state: RootState): Promise<Pictured[]> {
  const cards = new Map<string, Pictured>();
  for (const { id } of selectKeptScans(state)) {
    if (cards.size >= CARD_PICTURES.inAll) break;
    for (const card of firstCards(state, id, await findResult(state, id))) cards.set(card.id, card);
  }
  return [...cards.values()].slice(0, CARD_PICTURES.inAll);
}

/** One at a time, so that it never crowds out what the shopper is waiting for. */
const keepInTurn =
  (steps: readonly Thunk<Promise<void>>[]): Thunk<Promise<void>> =>
  async (dispatch, _, services) => {
    const { session } = services;
    for (const step of steps) if (services.session === session) await dispatch(step);
  };

export const keepCardPictures =
  (scanId: string): Thunk<Promise<void>> =>
  (dispatch, getState) =>
    dispatch(keepInTurn(firstCards(getState(), scanId, getState().results[scanId]).map(keepProductPicture)));

export const keepPictures = (): Thunk<Promise<void>> => async (dispatch, getState, services) => {
  const { session } = services;
  const state = getState();
  if (!session || !state.app.online) return;
  const cards = await picturedCards(state);
  const steps = [
    ...picturedProducts(state).map(keepProductPicture),
    ...selectKeptScans(state).flatMap(({ id, sent }) => (sent ? keepScanPhoto(id) : [])),
    ...cards.map(keepProductPicture),
  ];
  if (services.session === session) await dispatch(keepInTurn(steps));
};

/** Removes the results and pictures that have fallen outside the cache's bounds. */
export const trimCache =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { persist }) => {
    await persist();
    const { app, pictures: before } = getState();
    const { userId } = app;
    if (!userId) return;
    const cards = await picturedCards(getState());
    const state = getState();
    if (state.app.userId !== userId) return;
    const scanIds = selectKeptScans(state).map(({ id }) => id);
    const kept = new Set([
      ...scanIds.flatMap((id) => [RESULT_PREFIX + id, pictureName(userId, 'scan', id)]),
      ...[...picturedProducts(state), ...cards].map(({ id }) => pictureName(userId, 'product', id)),
    ]);
    const pictures = Object.keys(before).filter((name) => !kept.has(name));
    dispatch(picturesDropped(pictures));
    await removeValues(
      (owner, name) => owner === userId && name.startsWith(RESULT_PREFIX) && !kept.has(name),
    );
    await removePictures(pictures);
  };
