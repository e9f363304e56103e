import differenceBy from 'lodash/differenceBy';
import minBy from 'lodash/minBy';
import type { Match } from '../../../core/api/products';
import type { RootState } from './reducer';
import { selectCollectionContents, selectCollections, selectIsInCollection } from './savedSelectors';
import { selectScan } from './selectors';
import type { SavedProduct } from './types';

/** A collection that holds a scan's look, and how it differs from the look now. */
export interface SavedLook {
  id: string;
  name: string;
  /** Picks that it lacks. */
  missing: Match[];
  /** Its products that are not picks. */
  others: SavedProduct[];
  /** The ids of those that are this scan's lookalikes or are gone, and so were most likely picks before. */
  replaced: string[];
}

/** Of the collections with products and with this scan as their only one, the nearest to its picks. */
export function selectSavedLook(state: RootState, scanId: string, picks: Match[]): SavedLook | undefined {
  const { matches = {} } = state.results[scanId] ?? {};
  const lookalikes = new Set(
    Object.values({ ...matches, ...selectScan(state, scanId)?.picked }).map(({ id }) => id),
  );
  const looks = selectCollections(state).flatMap(({ id, name }): SavedLook | [] => {
    if (!selectIsInCollection(state, id, scanId)) return [];
    const { products, scans } = selectCollectionContents(state, id);
    if (scans.length > 1 || products.length === 0) return [];
    const others = differenceBy(products, picks, 'id');
    const replaced = others
      .filter((other) => !other.available || lookalikes.has(other.id))
      .map((other) => other.id);
    return { id, name, missing: differenceBy(picks, products, 'id'), others, replaced };
  });
  return minBy(looks, ({ missing, replaced }) => missing.length + replaced.length);
}
