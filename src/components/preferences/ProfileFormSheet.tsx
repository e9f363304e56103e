import type { ComponentProps, ReactElement } from 'react';
import type { ProfileChange } from '../../../core/api/account';
import { Action } from '../controls/Action';
import { ErrorText } from '../feedback/ErrorText';
import { Sheet } from '../overlays/Sheet';
import { useTask } from '../../utils/store/hooks';
import { updateProfile } from '../../utils/store/thunks/account';

interface Props extends Omit<ComponentProps<typeof Sheet>, 'footer' | 'busy'> {
  /** What Save sends; null when the form has errors. */
  read: () => ProfileChange | null;
}

/** A sheet that stays open, with what was entered, until the server has taken the change. */
export function ProfileFormSheet({ read, ...sheet }: Props): ReactElement {
  const { run, busy, failure } = useTask(updateProfile);
  const save = async () => {
    const change = read();
    if (change && (await run(change)).ok) sheet.onClose();
  };
  return (
    <Sheet
      {...sheet}
      busy={busy}
      footer={
        <>
          <ErrorText message={failure?.message} />
          <Action label="Save" busy={busy} onPress={save} />
        </>
      }
    />
  );
}
