import type { ReactElement } from 'react';
import type { Failure } from '../../utils/api/failure';
import { useNow } from '../../utils/device/useNow';
import { adviceFor, visibleFailure } from '../../utils/format/failures';
import { MessageDialog } from './MessageDialog';

interface Props {
  failure: Failure | null;
  onClose: () => void;
}

/** Says why a scan could not start. */
export function FailureDialog({ failure, onClose }: Props): ReactElement | null {
  const now = useNow();
  const shown = visibleFailure(failure);
  if (!shown) return null;
  const advice = adviceFor(shown, now);
  return (
    <MessageDialog
      title={advice ? shown.message : "Couldn't start the scan"}
      message={advice ?? shown.message}
      onClose={onClose}
    />
  );
}
