import { snapshotSchema, type Match, type NewSignal, type SimilarQuery } from '../../../../core/api/products';
import type { SignalEvent } from '../../../../core/ranking';
import { FailureError } from '../../api/failure';
import { newId } from '../../api/newId';
import { selectHidden, selectTerms } from '../resultTerms';
import { selectIsFavourite } from '../savedSelectors';
import { availabilityReceived, hiddenReceived } from '../slices/saved';
import { createTask, type Thunk } from '../thunk';
import type { Product } from '../types';
import { keepProductPicture } from './pictures';
import { sendTerms } from './results';
import { makeEdit, sendEdits } from './sendEdits';

export const addFavourite =
  (product: Product & { available?: boolean }): Thunk =>
  (dispatch, getState) => {
    if (selectIsFavourite(getState(), product.id)) return;
    const favourite = {
      id: newId(),
      productMatchId: product.id,
      snapshot: snapshotSchema.parse(product),
      available: product.available ?? true,
      savedAt: new Date().toISOString(),
    };
    dispatch(makeEdit({ type: 'addFavourite', favourite }));
    void dispatch(keepProductPicture(product));
  };

export const toggleFavourite =
  (product: Product & { available?: boolean }): Thunk =>
  (dispatch, getState) =>
    dispatch(
      selectIsFavourite(getState(), product.id)
        ? makeEdit({ type: 'removeFavourite', productId: product.id })
        : addFavourite(product),
    );

const signalOf = (productMatchId: string, event: SignalEvent): Required<NewSignal> => ({
  id: newId(),
  productMatchId,
  event,
  at: new Date().toISOString(),
});

export const logClick = (productId: string): Thunk =>
  makeEdit({ type: 'addSignal', signal: signalOf(productId, 'click') });

/** Whether the shop still has the product, which may have changed since the list was read. */
export const checkAvailable = createTask('products/check', async (productId: string, { dispatch, extra }) => {
  const product = await extra.api.product(productId);
  dispatch(availabilityReceived({ productId, ...product }));
  return product.available;
});

export const findSimilar = createTask(
  'products/similar',
  ({ productId, ...budget }: SimilarQuery & { productId: string }, { extra }) =>
    extra.api.similar(productId, budget),
);

/** Products like one of an item's matches, in the scan's terms. `chooseForItem` takes any of them. */
export const findMoreLike = createTask(
  'products/moreLike',
  async (
    { scanId, itemId, productId }: Record<'scanId' | 'itemId' | 'productId', string>,
    { dispatch, getState, extra },
  ) => {
    await dispatch(sendTerms(scanId));
    const { budget, style } = selectTerms(getState(), scanId);
    return extra.api.moreLike(scanId, itemId, productId, { ...budget, style });
  },
);

/** "Not for me" hides every colourway of a product, as it does on the server. Answers with its Undo. */
export const dismissProduct =
  ({ id, styleId: groupId }: Pick<Match, 'id' | 'styleId'>): Thunk<() => void> =>
  (dispatch, getState) => {
    const signal = signalOf(id, 'dismiss');
    if (!selectHidden(getState()).has(groupId)) dispatch(makeEdit({ type: 'addSignal', signal, groupId }));
    return () => dispatch(makeEdit({ type: 'removeSignal', signalId: signal.id, groupId }));
  };

export const countHiddenProducts = createTask('products/countHidden', async (_, { dispatch, extra }) => {
  await dispatch(sendEdits());
  return (await extra.api.dismissals()).count;
});

export const restoreHiddenProducts = createTask('products/restoreHidden', async (_, { dispatch, extra }) => {
  // A dismissal that arrived later would hide its product again.
  const unsent = await dispatch(sendEdits());
  if (unsent) throw new FailureError(unsent);
  await extra.api.clearDismissals();
  dispatch(hiddenReceived([]));
});
