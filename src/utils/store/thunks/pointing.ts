import type { Correction, Target } from '../../../../core/api/pointing';
import type { Item } from '../../../../core/api/scans';
import type { Api } from '../../api/createApi';
import { selectScan } from '../selectors';
import { createTask } from '../thunk';
import { chooseForItem } from './choices';
import { refreshResult } from './results';

export type ScanChange =
  | { target: Target }
  | { person: number }
  | { itemId: string; correction: Correction }
  | { itemId: string; remove: true };

async function send(api: Api, scanId: string, change: ScanChange): Promise<Item | null> {
  if ('target' in change) return api.addItem(scanId, change.target);
  if ('correction' in change) return api.correctItem(scanId, change.itemId, change.correction);
  if ('person' in change) await api.readPerson(scanId, change.person);
  else await api.removeItem(scanId, change.itemId);
  return null;
}

/** Changes a finished scan's items, which needs the network. Answers with the item that the change was about. */
export const changeScan = createTask(
  'scans/change',
  async ({ scanId, change }: { scanId: string; change: ScanChange }, { dispatch, getState, extra }) => {
    const before = getState().results[scanId]?.items;
    const item = await send(extra.api, scanId, change);
    // What was picked for a black jacket is no pick for a green skirt.
    const isPicked = selectScan(getState(), scanId)?.choices?.picks.some(({ itemId }) => itemId === item?.id);
    if (item && isPicked && item.description !== before?.[item.id]?.description)
      dispatch(chooseForItem(scanId, item.id, 'best'));
    // A change renumbers the items and refits the look, so the whole scan is read again.
    await dispatch(refreshResult(scanId, {}));
    return item?.id ?? null;
  },
);
