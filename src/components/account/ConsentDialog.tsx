import type { ReactElement } from 'react';
import { useTask } from '../../utils/store/hooks';
import { updateProfile } from '../../utils/store/thunks/account';
import { MessageDialog } from '../overlays/MessageDialog';
import { useNotice } from '../feedback/Notices';
import { useConsentTerms } from '../preferences/ConsentSwitch';

export function ConsentDialog({ onClose }: { onClose: () => void }): ReactElement {
  const update = useTask(updateProfile);
  const notify = useNotice();
  const terms = useConsentTerms();
  const allow = async () => {
    if (!(await update.run({ consent: true })).ok) return;
    onClose();
    notify({ message: 'Photo analysis is on' });
  };
  return (
    <MessageDialog
      title="Allow photo analysis?"
      message={terms}
      action={{ label: 'Allow', busy: update.busy, onPress: allow }}
      error={update.failure?.message}
      closeLabel="Not now"
      onClose={onClose}
    />
  );
}
