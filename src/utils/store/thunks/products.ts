import { snapshotSchema, type SimilarQuery } from '../../../../core/api/products';
import type { SignalEvent } from '../../../../core/ranking';
import { FailureError } from '../../api/failure';
import { newId } from '../../api/newId';
import { selectIsFavourite } from '../savedSelectors';
import { availabilityReceived, dismissedChanged } from '../slices/saved';
import { createTask, type Thunk } from '../thunk';
import type { Product } from '../types';
import { keepProductPicture } from './pictures';
import { makeEdit, sendEdits } from './sendEdits';

/** Enough to cover the cached scans until the server, which remembers every dismissal, has answered for them. */
const DISMISSALS_KEPT = 1000;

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

const sendSignal = (id: string, productMatchId: string, event: SignalEvent): Thunk =>
  makeEdit({ type: 'addSignal', signal: { id, productMatchId, event, at: new Date().toISOString() } });

export const logClick = (productId: string): Thunk => sendSignal(newId(), productId, 'click');

/** Whether the shop still has the product, which may have changed since the list was read. */
export const checkAvailable = createTask('products/check', async (productId: string, { dispatch, extra }) => {
  const { available } = await extra.api.product(productId);
  dispatch(availabilityReceived({ productId, available }));
  return available;
});

export const findSimilar = createTask(
  'products/similar',
  ({ productId, ...budget }: SimilarQuery & { productId: string }, { extra }) =>
    extra.api.similar(productId, budget),
);

export const dismissProduct =
  (productId: string): Thunk =>
  (dispatch, getState) => {
    const { results, saved } = getState();
    const matches = Object.values(results).flatMap((result) => Object.values(result.matches));
    const styleId = matches.find(({ id }) => id === productId)?.styleId ?? productId;
    if (saved.dismissed.some((dismissal) => dismissal.styleId === styleId)) return;
    const signalId = newId();
    dispatch(
      dismissedChanged([...saved.dismissed, { productId, styleId, signalId }].slice(-DISMISSALS_KEPT)),
    );
    dispatch(sendSignal(signalId, productId, 'dismiss'));
  };

export const undoDismiss =
  (productId: string): Thunk =>
  (dispatch, getState) => {
    const { dismissed } = getState().saved;
    const undone = dismissed.find((dismissal) => dismissal.productId === productId);
    if (!undone) return;
    dispatch(dismissedChanged(dismissed.filter((dismissal) => dismissal !== undone)));
    dispatch(makeEdit({ type: 'removeSignal', signalId: undone.signalId }));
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
  dispatch(dismissedChanged([]));
});
