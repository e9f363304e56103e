import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useAppDispatch, useAppSelector } from '../../utils/store/hooks';
import { selectNotice } from '../../utils/store/selectors';
import { noticeShown } from '../../utils/store/slices/app';
import { TOUCH } from '../../utils/theme/scales';
import { useSingleTap } from '../controls/TapGuard';

interface Notice {
  message: string;
  undo?: () => void;
  /** The part that cannot be undone. It runs once Undo is no longer offered, unless Undo was tapped. */
  confirm?: () => void;
}

interface Queued extends Notice {
  /** A new key restarts the snackbar's clock. */
  key: number;
  userId: string | null;
}

interface Bar {
  height: number;
}

const SHOWN_MS = { plain: 5000, withUndo: 7000 };
/** The tab bar and the result's filter bar are lower than this. */
const LEAST_CLEARANCE = 80;

const ShowNotice = createContext<(notice: Notice) => void>(() => {});
const SetBars = createContext<Dispatch<SetStateAction<Bar[]>>>(() => {});

export const useNotice = (): ((notice: Notice) => void) => useContext(ShowNotice);

/** Keeps notices above a bar of this height at the foot of the screen, while it is `inView`. */
export function useNoticesAbove(height: number, inView: boolean): void {
  const setBars = useContext(SetBars);
  useEffect(() => {
    if (!inView || height <= LEAST_CLEARANCE) return;
    const bar = { height };
    setBars((bars) => [...bars, bar]);
    return () => setBars((bars) => bars.filter((other) => other !== bar));
  }, [height, inView, setBars]);
}

/** Notices take turns. Undo belongs to the last tap, so it goes first, in place of an older Undo. */
function enqueue(queue: readonly Queued[], notice: Queued): Queued[] {
  const others = queue.filter(({ userId }) => userId === notice.userId);
  if (notice.undo) return [notice, ...others.filter(({ undo }) => !undo)];
  return others.some(({ message }) => message === notice.message) ? others : [...others, notice];
}

/** The app's one snackbar, for the screens' notices and the store's. A notice never outlives its user's session. */
export function Notices({ children }: { children: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  const singleTap = useSingleTap();
  const userId = useAppSelector(({ app }) => app.userId);
  const [queue, setQueue] = useState<Queued[]>([]);
  const [bars, setBars] = useState<Bar[]>([]);
  const lastKey = useRef(0);
  const show = useCallback(
    (notice: Notice) => {
      const queued = { ...notice, userId, key: ++lastKey.current };
      setQueue((waiting) => enqueue(waiting, queued));
    },
    [userId],
  );
  if (queue[0] && queue[0].userId !== userId) setQueue([]);
  const [shown] = queue;

  // iOS has no live regions.
  useEffect(() => {
    if (shown) AccessibilityInfo.announceForAccessibility(shown.message);
  }, [shown]);

  const undone = useRef<Queued>(undefined);
  useEffect(
    () => () => {
      if (shown !== undone.current) shown?.confirm?.();
    },
    [shown],
  );
  function undo(): void {
    undone.current = shown;
    shown?.undo?.();
  }

  const fromStore = useAppSelector(selectNotice);
  useEffect(() => {
    if (!fromStore) return;
    show(fromStore);
    dispatch(noticeShown());
  }, [fromStore, show, dispatch]);

  return (
    <ShowNotice value={show}>
      <SetBars value={setBars}>{children}</SetBars>
      {shown && (
        <Snackbar
          key={shown.key}
          visible
          elevation={0}
          duration={shown.undo ? SHOWN_MS.withUndo : SHOWN_MS.plain}
          onDismiss={() => setQueue((waiting) => waiting.filter((notice) => notice !== shown))}
          action={shown.undo && { label: 'Undo', onPress: singleTap(undo), contentStyle: styles.undo }}
          wrapperStyle={{ bottom: Math.max(LEAST_CLEARANCE, ...bars.map(({ height }) => height)) }}
        >
          {shown.message}
        </Snackbar>
      )}
    </ShowNotice>
  );
}

const styles = StyleSheet.create({ undo: { minHeight: TOUCH } });
