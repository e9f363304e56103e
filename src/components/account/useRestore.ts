import { useTask } from '../../utils/store/hooks';
import { restorePurchases } from '../../utils/store/thunks/billing';
import { useNotice } from '../feedback/Notices';

/** Re-reads the store's receipts and says what came of it. `restore` resolves to whether there is access now. */
export function useRestore(): { restore: () => Promise<boolean>; restoring: boolean } {
  const { run, busy } = useTask(restorePurchases);
  const notify = useNotice();
  const restore = async () => {
    const result = await run();
    if (!result.ok) notify({ message: result.failure.message });
    else notify({ message: result.value ? 'Your subscription is restored' : 'No subscription to restore' });
    return result.ok && result.value;
  };
  return { restore, restoring: busy };
}
