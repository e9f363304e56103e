import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useAppDispatch, useAppSelector } from '../utils/store/hooks';
import { selectNotice } from '../utils/store/selectors';
import { noticeShown } from '../utils/store/slices/app';
import { TOUCH } from '../utils/theme/scales';

interface Notice {
  message: string;
  undo?: () => void;
}

const ShowNotice = createContext<(notice: Notice) => void>(() => {});

export const useNotice = (): ((notice: Notice) => void) => useContext(ShowNotice);

/** The app's one snackbar, for the screens' notices and the store's. */
export function Notices({ children }: { children: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  const [shown, setShown] = useState<Notice & { key: number }>();
  // A new key restarts the snackbar's clock for each notice.
  const [show] = useState(
    () => (notice: Notice) => setShown((last) => ({ ...notice, key: (last?.key ?? 0) + 1 })),
  );

  // iOS has no live regions.
  useEffect(() => {
    if (shown) AccessibilityInfo.announceForAccessibility(shown.message);
  }, [shown]);

  const fromStore = useAppSelector(selectNotice);
  useEffect(() => {
    if (!fromStore) return;
    show(fromStore);
    dispatch(noticeShown());
  }, [fromStore, show, dispatch]);

  return (
    <ShowNotice value={show}>
      {children}
      {shown && (
        <Snackbar
          key={shown.key}
          visible
          elevation={0}
          onDismiss={() => setShown(undefined)}
          action={shown.undo && { label: 'Undo', onPress: shown.undo, contentStyle: styles.undo }}
          wrapperStyle={styles.aboveBars}
        >
          {shown.message}
        </Snackbar>
      )}
    </ShowNotice>
  );
}

const styles = StyleSheet.create({ aboveBars: { bottom: 80 }, undo: { minHeight: TOUCH } });
