import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

/** Taps this close in time and place are one double tap. */
const REPEAT_MS = 400;
const REACH = 20;

interface Spot {
  x: number;
  y: number;
}

const GuardSpot = createContext<() => void>(() => {});

/** Wraps a control's handler, so that a second tap on the same spot reaches nothing, whatever lies there by then. */
export function useSingleTap(): <Args extends unknown[]>(
  handler: (...args: Args) => unknown,
) => (...args: Args) => void {
  const guard = useContext(GuardSpot);
  return (handler) =>
    (...args) => {
      guard();
      handler(...args);
    };
}

/** Only a control's tap is guarded, so a double tap still selects a word or zooms a shop's page. */
export function TapGuard({ children }: { children: ReactNode }): ReactElement {
  const root = useRef<ComponentRef<typeof View>>(null);
  const touched = useRef<Spot>(undefined);
  const guarded = useRef<Spot>(undefined);
  const [cover, setCover] = useState<Spot>();

  const guard = useCallback(() => {
    guarded.current = touched.current;
    setCover(touched.current);
  }, []);

  useEffect(() => {
    if (!cover) return;
    const timer = setTimeout(() => {
      guarded.current = undefined;
      setCover(undefined);
    }, REPEAT_MS);
    return () => clearTimeout(timer);
  }, [cover]);

  // A slow phone may have both touches waiting before it has drawn the cover, so the root claims the second.
  function claimRepeat({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    const { left = 0, top = 0 } = root.current?.getBoundingClientRect?.() ?? {};
    const spot = { x: pageX - left, y: pageY - top };
    const last = guarded.current;
    touched.current = spot;
    const repeats = !!last && Math.hypot(spot.x - last.x, spot.y - last.y) < REACH;
    if (repeats) guard();
    return repeats;
  }

  return (
    <GuardSpot value={guard}>
      <View ref={root} testID="tap-guard" onStartShouldSetResponderCapture={claimRepeat} style={styles.root}>
        {children}
        {/* A browser clicks whatever is under the pointer, whoever claimed the touch. */}
        {cover && <View style={[styles.cover, { left: cover.x - REACH, top: cover.y - REACH }]} />}
      </View>
    </GuardSpot>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  cover: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});
