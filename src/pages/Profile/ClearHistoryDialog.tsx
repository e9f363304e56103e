import type { ReactElement } from 'react';
import { MessageDialog } from '../../components/overlays/MessageDialog';
import { useNotice } from '../../components/feedback/Notices';
import { useTask } from '../../utils/store/hooks';
import { clearHistory } from '../../utils/store/thunks/account';

export function ClearHistoryDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { run, busy, failure } = useTask(clearHistory);
  const notify = useNotice();
  const clear = async () => {
    if (!(await run()).ok) return;
    onClose();
    notify({ message: 'History cleared' });
  };
  return (
    <MessageDialog
      title="Clear your history?"
      message="This removes your scans, their photos and what the app has learned about your taste. Favourites, collections and the scans in them stay, and hidden products stay hidden."
      action={{ kind: 'danger', label: 'Clear', busy, onPress: clear }}
      error={failure?.message}
      onClose={onClose}
    />
  );
}
