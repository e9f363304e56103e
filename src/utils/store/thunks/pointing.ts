import type { Correction, Target } from '../../../../core/api/pointing';
import type { Api } from '../../api/createApi';
import { createTask } from '../thunk';
import { ANY_TOTAL } from '../useResultRequest';
import { refreshResult } from './results';

export type ScanChange =
  | { target: Target }
  | { person: number }
  | { itemId: string; correction: Correction }
  | { itemId: string; remove: true };

async function send(api: Api, scanId: string, change: ScanChange): Promise<string | null> {
  if ('target' in change) return (await api.addItem(scanId, change.target)).id;
  if ('correction' in change) return (await api.correctItem(scanId, change.itemId, change.correction)).id;
  if ('person' in change) await api.readPerson(scanId, change.person);
  else await api.removeItem(scanId, change.itemId);
  return null;
}

/** Changes a finished scan's items, which needs the network. Answers with the item that the change was about. */
export const changeScan = createTask(
  'scans/change',
  async ({ scanId, change }: { scanId: string; change: ScanChange }, { dispatch, getState, extra }) => {
    const itemId = await send(extra.api, scanId, change);
    // A change renumbers the items and refits the look, so the whole scan is read again.
    const { budget, style, whole } = getState().results[scanId]?.answered ?? {};
    await dispatch(refreshResult(scanId, { ...budget, style, ...(whole && ANY_TOTAL) }));
    return itemId;
  },
);
