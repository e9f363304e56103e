import upperFirst from 'lodash/upperFirst';
import { useCallback } from 'react';
import { useStore } from 'react-redux';
import type { Failure } from '../../utils/api/failure';
import { useAppDispatch, useTask, type TaskState } from '../../utils/store/hooks';
import type { RootState } from '../../utils/store/reducer';
import { selectChoices } from '../../utils/store/resultTerms';
import { choose } from '../../utils/store/thunks/choices';
import { changeScan, type ScanChange } from '../../utils/store/thunks/pointing';
import { useNotice } from '../feedback/Notices';

/** Changes a scan's items. A removal or a correction is then told in a notice with Undo, which outlives the screen. */
export function useScanChange(scanId: string): TaskState<string | null, ScanChange> {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const notify = useNotice();
  const { run: runTask, ...task } = useTask(changeScan);

  const run = useCallback(
    async (change: ScanChange) => {
      if (!('remove' in change || 'correction' in change)) return runTask({ scanId, change });
      const { itemId } = change;
      const nameNow = () => store.getState().results[scanId]?.items[itemId]?.description;
      const before = nameNow();
      const pick = selectChoices(store.getState(), scanId).picks.find((fixed) => fixed.itemId === itemId);

      async function undo(): Promise<void> {
        if (pick)
          dispatch(choose(scanId, { items: { [itemId]: { productId: pick.productId, title: pick.title } } }));
        await dispatch(
          changeScan({ scanId, change: { itemId, undo: 'remove' in change ? 'removal' : 'correction' } }),
        )
          .unwrap()
          .catch(({ message }: Failure) => notify({ message: `Couldn't undo that. ${message}`, undo }));
      }

      const outcome = await runTask({ scanId, change });
      const message =
        'remove' in change ? `${upperFirst(before)} removed` : `Now showing ${nameNow()?.toLowerCase()}`;
      if (outcome.ok) notify({ message, undo });
      return outcome;
    },
    [dispatch, notify, runTask, scanId, store],
  );
  return { ...task, run };
}
