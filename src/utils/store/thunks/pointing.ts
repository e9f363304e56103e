import isEqual from 'lodash/isEqual';
import type { Correction, Target } from '../../../../core/api/pointing';
import { scanSummarySchema, type ChangedItem, type ScanQuery } from '../../../../core/api/scans';
import { nameOfLook } from '../../../../core/look';
import type { Api } from '../../api/createApi';
import { toFailure } from '../../api/failure';
import { holdReply, replyOf } from '../heldResult';
import { queryOf, selectChoices, selectTerms } from '../resultTerms';
import { previewOf } from '../resultView';
import { resultDoubted, resultReceived } from '../slices/results';
import { scanChanged, summaryReceived } from '../slices/scans';
import { createTask, type Thunk } from '../thunk';
import type { Reply, ResultTerms } from '../types';
import { choose } from './choices';
import { keepCardPictures } from './pictures';
import { receiveScan, refreshResult, sendTerms, termsAnswered, termsAsked } from './results';

type ItemChange =
  | { target: Target }
  | { itemId: string; correction: Correction }
  /** Takes back the item's removal, or its last correction. */
  | { itemId: string; undo: 'removal' | 'correction' };

export type ScanChange =
  | ItemChange
  | { itemId: string; remove: true }
  | { person: number }
  /** The answer to "Which piece is it?". Null is "None of these". */
  | { original: string | null };

function send(api: Api, scanId: string, change: ItemChange, query: ScanQuery): Promise<ChangedItem> {
  if ('target' in change) return api.addItem(scanId, change.target, query);
  if ('correction' in change) return api.correctItem(scanId, change.itemId, change.correction, query);
  return (change.undo === 'removal' ? api.restoreItem : api.undoCorrection)(scanId, change.itemId, query);
}

/** Holds the reply with one item changed, and its look fitted by the server's rule. */
const holdChanged =
  (reply: Reply): Thunk =>
  (dispatch, getState) => {
    const { id: scanId, terms } = reply;
    const look = terms ? previewOf(getState(), reply, terms)(terms.budget).lookAt(terms.limit) : undefined;
    dispatch(resultReceived({ scanId, result: holdReply({ ...reply, look }, getState().results[scanId]) }));
  };

/** The held reply's terms, if nothing but this one change lies between them and the terms now. */
const termsIfCurrent =
  (scanId: string, revision: number): Thunk<ResultTerms | null> =>
  (_, getState) => {
    const terms = getState().results[scanId]?.reply.terms;
    const now = { ...selectTerms(getState(), scanId), revision };
    return terms && revision - terms.revision <= 1 && isEqual({ ...terms, revision }, now) ? now : null;
  };

const changeItem =
  (scanId: string, change: ItemChange): Thunk<Promise<string>> =>
  async (dispatch, getState, { api }) => {
    const asked = termsAsked(getState(), scanId);
    const { scan, ...item } = await send(api, scanId, change, queryOf(asked));
    dispatch(summaryReceived(scanSummarySchema.parse(scan)));
    const held = getState().results[scanId];
    const before = held ? replyOf(held).items : [];
    const items = scan.itemIds.map((id) => [item, ...before].find((known) => known.id === id));
    // A tap on someone else's piece switches to them, and another phone may have added items.
    if (!items.every((known) => known !== undefined)) {
      await dispatch(refreshResult(scanId));
      return item.id;
    }
    let terms = dispatch(termsIfCurrent(scanId, scan.revision));
    if (!isEqual(terms, termsAnswered(scan, asked))) terms = null;
    // What was picked for a black jacket is no pick for a green skirt.
    const was = before.find(({ id }) => id === item.id)?.description ?? item.description;
    const isPicked = selectChoices(getState(), scanId).picks.some(({ itemId }) => itemId === item.id);
    if (isPicked && was !== item.description && !('undo' in change)) {
      dispatch(choose(scanId, { items: { [item.id]: 'best' } }));
      terms &&= selectTerms(getState(), scanId);
    }
    dispatch(holdChanged({ ...scan, items, terms }));
    return item.id;
  };

const removeItem =
  (scanId: string, itemId: string): Thunk<Promise<void>> =>
  async (dispatch, getState, { api }) => {
    await api.removeItem(scanId, itemId);
    const held = getState().results[scanId];
    if (!held?.reply.items.includes(itemId)) return;
    const reply = replyOf(held);
    const items = reply.items.filter(({ id }) => id !== itemId);
    // The server's revision is past that of any reply with the item, so a slower one is known as old.
    const revision = Math.max(reply.revision + 1, selectTerms(getState(), scanId).revision);
    // Only the server knows what becomes of the original when its piece goes.
    const terms = reply.original?.itemId === itemId ? null : dispatch(termsIfCurrent(scanId, revision));
    dispatch(scanChanged({ id: scanId, revision, itemCount: items.length, name: nameOfLook(items) }));
    dispatch(holdChanged({ ...reply, revision, items, terms }));
  };

const makeChange =
  (scanId: string, change: ScanChange): Thunk<Promise<string | null>> =>
  async (dispatch, getState, { api }) => {
    if ('remove' in change) {
      await dispatch(removeItem(scanId, change.itemId));
    } else if ('original' in change) {
      dispatch(summaryReceived(scanSummarySchema.parse(await api.answerOriginal(scanId, change.original))));
      await dispatch(refreshResult(scanId));
    } else if ('person' in change) {
      const asked = termsAsked(getState(), scanId);
      dispatch(receiveScan(await api.readPerson(scanId, change.person, queryOf(asked)), asked));
    } else {
      return dispatch(changeItem(scanId, change));
    }
    return null;
  };

/** Changes a finished scan's items, which needs the network. Answers with the item that the change was about. */
export const changeScan = createTask(
  'scans/change',
  async ({ scanId, change }: { scanId: string; change: ScanChange }, { dispatch }) => {
    await dispatch(sendTerms(scanId));
    try {
      const itemId = await dispatch(makeChange(scanId, change));
      void dispatch(keepCardPictures(scanId));
      return itemId;
    } catch (error) {
      // The request may have arrived, and only its reply been lost.
      if (['unreachable', 'unavailable', 'timeout'].includes(toFailure(error).code))
        dispatch(resultDoubted(scanId));
      throw error;
    }
  },
);
