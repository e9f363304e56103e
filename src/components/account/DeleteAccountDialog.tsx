import type { ReactElement } from 'react';
import { useTask } from '../../utils/store/hooks';
import { deleteAccount } from '../../utils/store/thunks/account';
import { MessageDialog } from '../overlays/MessageDialog';

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const deletion = useTask(deleteAccount);
  return (
    <MessageDialog
      title="Delete your account?"
      message="Your scans, photos, favourites and collections are erased for good. This does not cancel a subscription: the store keeps billing until you cancel it there."
      action={{ kind: 'danger', label: 'Delete', busy: deletion.busy, onPress: () => deletion.run() }}
      error={deletion.failure?.message}
      onClose={onClose}
    />
  );
}
