import isEqual from 'lodash/isEqual';
import { PICK_TITLE_LENGTH, type Choices } from '../../../../core/api/look';
import { NO_CHOICES } from '../../../../core/choices';
import type { DisplayPrice } from '../../../../core/money';
import { selectScan } from '../selectors';
import { scanChanged } from '../slices/scans';
import type { Thunk } from '../thunk';
import type { Product } from '../types';
import { makeEdit } from './sendEdits';

export type Change = Partial<Omit<Choices, 'price' | 'changedAt'>>;

const store =
  (scanId: string, change: (before: Choices) => Partial<Choices>): Thunk =>
  (dispatch, getState) => {
    const scan = selectScan(getState(), scanId);
    if (!scan) return;
    const before = scan.choices ?? NO_CHOICES;
    const choices = { ...before, ...change(before) };
    if (isEqual(choices, before)) return;
    dispatch(scanChanged({ id: scanId, choices }));
    dispatch(makeEdit({ type: 'chooseLook', scanId, choices }));
  };

/** Dated after the choices that it changes, even if another phone's clock runs ahead of this one's. */
const laterThan = ({ changedAt }: Choices): string =>
  new Date(Math.max(Date.now(), Date.parse(changedAt) + 1)).toISOString();

export const choose = (scanId: string, change: Change): Thunk =>
  store(scanId, (before) => ({ ...change, changedAt: laterThan(before) }));

/** Not a choice, so it leaves the date alone and never replaces what another phone chose meanwhile. */
export const noteLookPrice = (scanId: string, price: DisplayPrice | null): Thunk =>
  store(scanId, () => ({ price }));

/** Fixes an item's pick, skips the item, or leaves it to the rule again. What was said of removed items goes. */
export const chooseForItem =
  (scanId: string, itemId: string, choice: Product | 'skip' | 'best'): Thunk =>
  (dispatch, getState) => {
    const isOther = (id: string): boolean => id !== itemId && Boolean(getState().results[scanId]?.items[id]);
    const before = selectScan(getState(), scanId)?.choices ?? NO_CHOICES;
    const picks = before.picks.filter((pick) => isOther(pick.itemId));
    const skips = before.skips.filter(isOther);
    if (choice === 'skip') skips.push(itemId);
    else if (choice !== 'best') {
      const title = [...choice.title].slice(0, PICK_TITLE_LENGTH / 2).join('');
      picks.push({ itemId, productId: choice.id, title });
    }
    dispatch(choose(scanId, { picks, skips }));
  };
