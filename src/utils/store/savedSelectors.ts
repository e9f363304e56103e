import { createSelector } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import type { Snapshot } from '../../../core/api/products';
import type { Entry, Favourite } from '../../../core/api/saved';
import { coverOf } from '../../../core/collectionCover';
import { totalPrice, type DisplayPrice } from '../../../core/money';
import { priceIn } from '../../../core/preview';
import { withoutControls } from '../../../core/controlCharacters';
import { applyEdit } from './edits';
import type { RootState } from './reducer';
import { selectRates } from './selectors';
import type { CollectionView, LoadStatus, Saved, SavedProduct, ScanRecord } from './types';

export const selectSavedStatus = (state: RootState): LoadStatus => state.saved.status;

export const selectSaved = createSelector(
  [(state: RootState) => state.saved.confirmed, (state: RootState) => state.saved.outbox],
  (confirmed, outbox): Saved => outbox.reduce(applyEdit, confirmed),
);

const selectFavouriteRows = (state: RootState): Saved['favourites'] => selectSaved(state).favourites;

const selectFavouriteIds = createSelector(
  [selectFavouriteRows],
  (favourites) => new Set(favourites.map((favourite) => favourite.productMatchId)),
);

export const selectIsFavourite = (state: RootState, productId: string): boolean =>
  selectFavouriteIds(state).has(productId);

/** Prices a saved row. A row is priced once per currency and rates, so one heart does not redo thousands. */
const selectPricer = createSelector(
  [(state: RootState) => state.account.profile?.currency, selectRates],
  (currency, rates) => {
    const priced = new WeakMap<object, SavedProduct>();
    const shown = (offer: Pick<Snapshot, 'price' | 'currency'>): DisplayPrice =>
      priceIn(currency ?? offer.currency, offer, rates) ?? {
        amount: offer.price,
        currency: offer.currency,
        approximate: false,
      };
    return (
      id: string,
      row: Pick<Favourite, 'snapshot' | 'available' | 'today' | 'unchecked'>,
    ): SavedProduct => {
      const { snapshot, available, today, unchecked } = row;
      const now = (available && today) || snapshot;
      const product = priced.get(row) ?? {
        ...snapshot,
        ...now,
        id,
        available,
        unchecked,
        outOfSize: available && today === null,
        displayPrice: shown(now),
        savedPrice:
          now.price === snapshot.price && now.currency === snapshot.currency ? null : shown(snapshot),
      };
      priced.set(row, product);
      return product;
    };
  },
);

export const selectFavourites = createSelector([selectFavouriteRows, selectPricer], (favourites, price) =>
  favourites.map((favourite) => price(favourite.productMatchId, favourite)),
);

const selectEntriesByCollection = createSelector(
  [(state: RootState) => selectSaved(state).entries],
  (entries): Partial<Record<string, Entry[]>> => groupBy(entries, 'collectionId'),
);

function sumOf(products: readonly SavedProduct[]): DisplayPrice | null {
  const prices = products.flatMap(({ available, outOfSize, displayPrice }) =>
    available && !outOfSize ? displayPrice : [],
  );
  return prices.every(({ currency }) => currency === prices[0]!.currency) ? totalPrice(prices) : null;
}

export const selectCollections = createSelector(
  [(state: RootState) => selectSaved(state).collections, selectEntriesByCollection, selectPricer],
  (collections, entriesByCollection, price): CollectionView[] =>
    collections.map(({ id, name, description }) => {
      const entries = entriesByCollection[id] ?? [];
      const sum = sumOf(
        entries.flatMap((entry) => (entry.kind === 'product' ? price(entry.refId, entry) : [])),
      );
      // Version 0.1.0 accepted names that can turn the text around them.
      return {
        id,
        name: withoutControls(name),
        description,
        entryCount: entries.length,
        sum,
        cover: coverOf(entries),
      };
    }),
);

export const selectCollection = (state: RootState, id: string): CollectionView | undefined =>
  selectCollections(state).find((collection) => collection.id === id);

const selectEntries = (state: RootState, collectionId: string): Entry[] | undefined =>
  selectEntriesByCollection(state)[collectionId];

export const selectIsInCollection = (state: RootState, collectionId: string, refId: string): boolean =>
  selectEntries(state, collectionId)?.some((entry) => entry.refId === refId) ?? false;

export const selectCollectionContents = createSelector(
  [selectEntries, selectPricer, (state: RootState) => state.scans.byId],
  (entries, price, scansById): { products: SavedProduct[]; scans: ScanRecord[] } => ({
    products: (entries ?? []).flatMap((entry) => (entry.kind === 'product' ? price(entry.refId, entry) : [])),
    scans: (entries ?? []).flatMap((entry) => (entry.kind === 'scan' && scansById[entry.refId]) || []),
  }),
);
