import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const CountOverlay = createContext<(change: number) => void>(() => {});

/** Keeps screen readers, and the browser's Tab key, off its children while an overlay is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [open, setOpen] = useState(0);
  const [count] = useState(() => (change: number) => setOpen((before) => before + change));
  return (
    <CountOverlay value={count}>
      {/* Paper's own host lies above the notices, so a sheet there could not send one, and would cover it. */}
      <Portal.Host>
        <View collapsable={false} aria-hidden={open > 0} {...{ inert: open > 0 }} style={styles.host}>
          {children}
        </View>
      </Portal.Host>
    </CountOverlay>
  );
}

/** Another page has opened over the one that this overlay belongs to. It hides, and its form keeps what was typed. */
export function useCovered(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const stops = [navigation?.addListener('focus', notify), navigation?.addListener('blur', notify)];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() === false);
}

/**
 * Lifts a sheet or dialog above the navigators. Keep a form's state in the child: text that reaches a
 * field through the portal arrives a render late, and the caret jumps.
 */
export function Overlay({ children }: { children: ReactNode }): ReactElement {
  const count = useContext(CountOverlay);
  const navigation = useContext(NavigationContext);
  const covered = useCovered();
  useEffect(() => {
    if (covered) return;
    count(1);
    return () => count(-1);
  }, [count, covered]);
  return (
    <Portal>
      <NavigationContext value={navigation}>{children}</NavigationContext>
    </Portal>
  );
}

const styles = StyleSheet.create({ host: { flex: 1 } });
