import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { COLLECTION_NAME_LENGTH } from '../../../../core/limits';
import type { Api } from '../../api/createApi';
import { mayPass, toFailure, type Failure } from '../../api/failure';
import { noticed } from '../slices/app';
import { editConfirmed, editQueued, editRefused } from '../slices/saved';
import type { Thunk } from '../thunk';
import type { Edit } from '../types';

export async function sendEdit(api: Api, edit: Edit): Promise<void> {
  switch (edit.type) {
    case 'addFavourite': {
      const { id, productMatchId, savedAt } = edit.favourite;
      await api.addFavourite({ id, productMatchId });
      return api.addSignal({ id, productMatchId, event: 'save', at: savedAt });
    }
    case 'removeFavourite':
      return api.removeFavourite(edit.productId);
    case 'addSignal':
      return api.addSignal(edit.signal);
    case 'removeSignal':
      return api.removeSignal(edit.signalId);
    case 'addCollection':
      return api.addCollection(edit.collectionId, edit.form);
    case 'changeCollection':
      return api.changeCollection(edit.collectionId, edit.form);
    case 'removeCollection':
      return api.removeCollection(edit.collectionId);
    case 'addEntry': {
      const { id, collectionId, kind, refId } = edit.entry;
      return api.addEntry(collectionId, { id, kind, refId });
    }
    case 'removeEntry':
      return api.removeEntry(edit.collectionId, edit.refId);
    case 'cancelScan':
      return api.cancelScan(edit.scanId);
  }
}

/** "Summer" becomes "Summer (2)", and that becomes "Summer (3)". */
function nextName(name: string): string {
  const [, stem = name, count = 1] = /^(.*) \((\d{1,4})\)$/.exec(name) ?? [];
  const suffix = ` (${Number(count) + 1})`;
  return [...splitGraphemes(stem)].slice(0, COLLECTION_NAME_LENGTH - suffix.length).join('') + suffix;
}

/** What to tell the shopper about an edit that the server will never take. */
function noticeOf(edit: Edit, { message }: Failure): string | null {
  if (edit.type === 'addFavourite') return `Couldn't save “${edit.favourite.snapshot.title}”. ${message}`;
  if (edit.type === 'addEntry') return `Couldn't add to the collection. ${message}`;
  if (edit.type === 'addCollection' || edit.type === 'changeCollection') {
    return `Couldn't save “${edit.form.name}”. ${message}`;
  }
  return null;
}

const settleRefusal =
  (edit: Edit, failure: Failure): Thunk =>
  (dispatch) => {
    if (failure.code === 'duplicate_favourite') {
      dispatch(editConfirmed(edit));
    } else if (failure.code === 'duplicate_name' && edit.type === 'addCollection') {
      // Another phone took the name meanwhile. Dropping the collection would lose what was put in it.
      const name = nextName(edit.form.name);
      dispatch(editRefused({ edit, instead: { ...edit, form: { ...edit.form, name } } }));
      dispatch(noticed(`That collection name was taken, so it is now “${name}”`));
    } else {
      dispatch(editRefused({ edit }));
      const notice = noticeOf(edit, failure);
      if (notice) dispatch(noticed(notice));
    }
  };

/** Sends the outbox in order, one request at a time. Answers with what stopped it, or null once it is empty. */
export const sendEdits =
  (): Thunk<Promise<Failure | null>> =>
  (dispatch, getState, { api, inTurn }) =>
    inTurn(async () => {
      for (let edit = getState().saved.outbox[0]; edit; edit = getState().saved.outbox[0]) {
        try {
          await sendEdit(api, edit);
          dispatch(editConfirmed(edit));
        } catch (error) {
          const failure = toFailure(error);
          if (mayPass(failure)) return failure;
          dispatch(settleRefusal(edit, failure));
        }
      }
      return null;
    });

export const makeEdit =
  (edit: Edit): Thunk =>
  (dispatch) => {
    dispatch(editQueued(edit));
    void dispatch(sendEdits());
  };
