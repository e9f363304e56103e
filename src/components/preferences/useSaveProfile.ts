import type { ProfileChange } from '../../../core/api/account';
import { useNotice } from '../feedback/Notices';
import { useAppSelector, useTask } from '../../utils/store/hooks';
import { updateProfile } from '../../utils/store/thunks/account';

/** For a setting that one tap changes: there is no form to show a failure in, so it comes as a notice. */
export function useSaveProfile(): (change: ProfileChange) => Promise<void> {
  const { run } = useTask(updateProfile);
  const notify = useNotice();
  return async (change) => {
    const result = await run(change);
    if (!result.ok) notify({ message: `Not saved. ${result.failure.message}` });
  };
}

/** The settings whose new values the server has yet to take, whichever screen asked. */
export function useSavingSettings(): (keyof ProfileChange)[] {
  const changes = useAppSelector(({ app }) => app.profileChanges);
  return changes.flatMap((change) => Object.keys(change) as (keyof ProfileChange)[]);
}
