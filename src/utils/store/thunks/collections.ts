import { snapshotSchema } from '../../../../core/api/products';
import { collectionFormSchema, type CollectionForm } from '../../../../core/api/saved';
import { scanSummarySchema } from '../../../../core/api/scans';
import { nameKey } from '../../../../core/collectionName';
import { FailureError, mayPass, toFailure } from '../../api/failure';
import { newId } from '../../api/newId';
import { selectCollections } from '../savedSelectors';
import { selectScan } from '../selectors';
import { editConfirmed } from '../slices/saved';
import { createTask, type Thunk } from '../thunk';
import type { Edit, Product } from '../types';
import { keepProductPicture } from './pictures';
import { makeEdit, sendEdit } from './sendEdits';

function checkForm(typed: CollectionForm): CollectionForm {
  const { data, error } = collectionFormSchema.safeParse(typed);
  if (data) return { name: data.name, description: data.description || null };
  const { path, message } = error.issues[0]!;
  throw new FailureError({ code: `invalid_${String(path[0])}`, message });
}

/** Creates a collection, or changes the one with `id`. Answers with its id. */
export const saveCollection = createTask(
  'collections/save',
  async ({ id, ...typed }: CollectionForm & { id?: string }, { dispatch, getState, extra }) => {
    const form = checkForm(typed);
    const others = selectCollections(getState()).filter((collection) => collection.id !== id);
    if (others.some(({ name }) => nameKey(name) === nameKey(form.name)))
      throw new FailureError('duplicate_name');

    const collectionId = id ?? newId();
    const edit: Edit = { type: id ? 'changeCollection' : 'addCollection', collectionId, form };
    // Only the server knows the names used on another phone, so it is asked while the form is still open.
    if (getState().saved.outbox.length === 0 && extra.inTurn.activeCount === 0) {
      const { session } = extra;
      try {
        await extra.inTurn(() => dispatch(sendEdit(edit)));
        dispatch(editConfirmed(edit));
        return collectionId;
      } catch (error) {
        if (!mayPass(toFailure(error)) || extra.session !== session) throw error;
      }
    }
    dispatch(makeEdit(edit));
    return collectionId;
  },
);

export const deleteCollection = (collectionId: string): Thunk =>
  makeEdit({ type: 'removeCollection', collectionId });

export const addToCollection =
  (collectionId: string, what: { product: Product & { available?: boolean } } | { scanId: string }): Thunk =>
  (dispatch, getState) => {
    const row = { id: newId(), collectionId, addedAt: new Date().toISOString() };
    if ('scanId' in what) {
      const scan = scanSummarySchema.parse(selectScan(getState(), what.scanId));
      return dispatch(makeEdit({ type: 'addEntry', entry: { ...row, kind: 'scan', refId: scan.id, scan } }));
    }
    const { id: refId, available = true } = what.product;
    const snapshot = snapshotSchema.parse(what.product);
    dispatch(makeEdit({ type: 'addEntry', entry: { ...row, kind: 'product', refId, snapshot, available } }));
    void dispatch(keepProductPicture(what.product));
  };

export const removeFromCollection = (collectionId: string, refId: string): Thunk =>
  makeEdit({ type: 'removeEntry', collectionId, refId });
