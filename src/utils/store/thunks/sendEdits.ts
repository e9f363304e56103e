import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { COLLECTION_NAME_LENGTH } from '../../../../core/limits';
import { mayPass, toFailure, type Failure } from '../../api/failure';
import { mustFollow } from '../edits';
import { noticed } from '../slices/app';
import { editConfirmed, editQueued, editRefused } from '../slices/saved';
import { choicesReceived, summaryReceived } from '../slices/scans';
import type { Services, Thunk } from '../thunk';
import type { Edit } from '../types';

const SET_ASIDE_MS = { first: 15_000, longest: 3600_000 };

export const sendEdit =
  (edit: Edit): Thunk<Promise<unknown>> =>
  async (dispatch, _, { api }) => {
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
      case 'choose':
      case 'chooseLook': {
        const { scanId: id } = edit;
        const sent =
          'change' in edit ? api.changeChoices(id, edit.change) : api.storeChoices(id, edit.choices);
        return dispatch(choicesReceived({ id, choices: await sent }));
      }
      case 'cancelScan':
        return dispatch(summaryReceived(await api.cancelScan(edit.scanId)));
    }
  };

/** "Summer" becomes "Summer (2)", and that becomes "Summer (3)". */
function nextName(name: string): string {
  const [, stem = name, count = 1] = /^(.*) \((\d{1,4})\)$/.exec(name) ?? [];
  const suffix = ` (${Number(count) + 1})`;
  return [...splitGraphemes(stem)].slice(0, COLLECTION_NAME_LENGTH - suffix.length).join('') + suffix;
}

/** What to tell the shopper about an edit that the server will never take. */
function noticeOf(edit: Edit, { code, message }: Failure): string | null {
  if (edit.type === 'addFavourite') return `Couldn't save “${edit.favourite.snapshot.title}”. ${message}`;
  if (edit.type === 'addSignal' && edit.signal.event === 'dismiss' && code === 'limit_reached')
    return message;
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

/** The server's own fault may lie with this edit alone. It stays in the outbox, and is tried ever less often. */
const putAside =
  (edit: Edit): Thunk =>
  (dispatch, _, { setAside }) => {
    const tries = setAside.get(edit)?.tries ?? 0;
    const pause = Math.min(SET_ASIDE_MS.first * 2 ** tries, SET_ASIDE_MS.longest);
    setAside.set(edit, { tries: tries + 1, until: Date.now() + pause });
    const unseen = edit.type === 'addSignal' && edit.signal.event === 'click';
    if (tries === 0 && !unseen)
      dispatch(noticed("Couldn't sync a change. It's kept on this phone for another try."));
  };

/** The oldest edit that is not set aside, and need not wait for one that is. */
function nextEdit(outbox: readonly Edit[], setAside: Services['setAside']): Edit | undefined {
  const held: Edit[] = [];
  for (const edit of outbox) {
    const resting = (setAside.get(edit)?.until ?? 0) > Date.now();
    if (!resting && !held.some((earlier) => mustFollow(edit, earlier))) return edit;
    held.push(edit);
  }
  return undefined;
}

/** Sends the outbox in order, one request at a time. Answers with what stopped it, or null if nothing did. */
export const sendEdits =
  (): Thunk<Promise<Failure | null>> =>
  (dispatch, getState, { inTurn, setAside }) =>
    inTurn(async () => {
      const next = (): Edit | undefined => nextEdit(getState().saved.outbox, setAside);
      for (let edit = next(); edit; edit = next()) {
        try {
          await dispatch(sendEdit(edit));
          dispatch(editConfirmed(edit));
        } catch (error) {
          const failure = toFailure(error);
          if (failure.code === 'internal') dispatch(putAside(edit));
          else if (mayPass(failure)) return failure;
          else dispatch(settleRefusal(edit, failure));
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
