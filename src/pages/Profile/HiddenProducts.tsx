import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { MessageDialog } from '../../components/overlays/MessageDialog';
import { useNotice } from '../../components/feedback/Notices';
import { ValueRow } from '../../components/preferences/ValueRow';
import { useTask } from '../../utils/store/hooks';
import { countHiddenProducts, restoreHiddenProducts } from '../../utils/store/thunks/products';

/** How many products "Not for me" has hidden, and the way to bring them back. */
export function HiddenProducts(): ReactElement {
  const notify = useNotice();
  const { run: countHidden } = useTask(countHiddenProducts);
  const restoring = useTask(restoreHiddenProducts);
  /** Unknown while the server cannot be asked. */
  const [count, setCount] = useState<number>();
  const [open, setOpen] = useState(false);
  // A count that was asked for before the products came back is out of date.
  const restores = useRef(0);
  useFocusEffect(
    useCallback(() => {
      const before = restores.current;
      void countHidden().then((result) => {
        if (restores.current === before) setCount(result.ok ? result.value : undefined);
      });
    }, [countHidden]),
  );

  const close = () => {
    setOpen(false);
    restoring.reset();
  };
  const restore = async () => {
    if (!(await restoring.run()).ok) return;
    restores.current++;
    setCount(0);
    close();
    notify({ message: 'Hidden products can show again' });
  };

  const none = count === 0;
  return (
    <>
      <ValueRow
        title="Hidden products"
        value={none ? 'None' : String(count ?? '')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <MessageDialog
          title={none ? 'Nothing is hidden' : 'Bring back hidden products?'}
          message={
            none
              ? '“Not for me” hides a product from all your scans. You can bring it back here.'
              : 'Everything that you marked “Not for me” can show in your scans again.'
          }
          action={none ? undefined : { label: 'Bring back', busy: restoring.busy, onPress: restore }}
          error={restoring.failure?.message}
          onClose={close}
        />
      )}
    </>
  );
}
