import { useStore } from 'react-redux';
import { useTask, type TaskState } from '../../utils/store/hooks';
import type { RootState } from '../../utils/store/reducer';
import { selectHasAccess, selectProfile, selectPrompt } from '../../utils/store/selectors';
import type { Task } from '../../utils/store/thunk';

const IS_GRANTED: Partial<Record<string, (state: RootState) => boolean | undefined>> = {
  subscription_required: selectHasAccess,
  consent_required: (state) => selectProfile(state)?.consent,
};

/** As `useTask`, for a task that the paywall or the consent dialog can stop. It goes on if the shopper says yes there. */
export function useScanTask<Result, Arg>(task: Task<Result, Arg>): TaskState<Result, Arg> {
  const store = useStore<RootState>();
  const attempt = useTask(task);

  const promptClosed = (): Promise<void> =>
    new Promise((resolve) => {
      const stop = store.subscribe(check);
      function check(): void {
        if (selectPrompt(store.getState())) return;
        stop();
        resolve();
      }
      check();
    });

  const run: typeof attempt.run = async (arg) => {
    const outcome = await attempt.run(arg);
    const isGranted = !outcome.ok && IS_GRANTED[outcome.failure.code];
    if (!isGranted) return outcome;
    await promptClosed();
    return isGranted(store.getState()) ? run(arg) : outcome;
  };
  return { ...attempt, run };
}
