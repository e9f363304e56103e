import isEqual from 'lodash/isEqual';
import { PICK_TITLE_LENGTH, type ChoiceChange } from '../../../../core/api/look';
import type { Match } from '../../../../core/api/products';
import { applyChange } from '../../../../core/choices';
import { selectChoices } from '../resultTerms';
import { selectScan } from '../selectors';
import { scanChanged } from '../slices/scans';
import type { Thunk } from '../thunk';
import { keepProductPicture } from './pictures';
import { makeEdit } from './sendEdits';

/** Sends only what changes, so that it never undoes another choice that a second phone has made meanwhile. */
export const choose =
  (scanId: string, change: ChoiceChange): Thunk =>
  (dispatch, getState) => {
    const before = selectChoices(getState(), scanId);
    if (!selectScan(getState(), scanId) || isEqual(applyChange(before, change), before)) return;
    // After the choices that it changes, even if this phone's clock is slow.
    const changedAt = new Date(Math.max(Date.now(), Date.parse(before.changedAt) + 1)).toISOString();
    dispatch(makeEdit({ type: 'choose', scanId, change: { ...change, changedAt } }));
  };

/** Fixes an item's pick, which need not be among its matches; skips the item; or leaves it to the rule again. */
export const chooseForItem =
  (scanId: string, itemId: string, choice: Match | 'skip' | 'best'): Thunk =>
  (dispatch, getState) => {
    if (typeof choice === 'string') return dispatch(choose(scanId, { items: { [itemId]: choice } }));
    const title = [...choice.title].slice(0, PICK_TITLE_LENGTH / 2).join('');
    const picked = { ...selectScan(getState(), scanId)?.picked, [itemId]: choice };
    dispatch(scanChanged({ id: scanId, picked }));
    dispatch(choose(scanId, { items: { [itemId]: { productId: choice.id, title } } }));
    void dispatch(keepProductPicture(choice));
  };
