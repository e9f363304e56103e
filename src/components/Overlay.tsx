import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const CountOverlay = createContext<(change: number) => void>(() => {});

/** Keeps screen readers, and the browser's Tab key, off its children while an overlay is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [open, setOpen] = useState(0);
  const [count] = useState(() => (change: number) => setOpen((before) => before + change));
  return (
    <CountOverlay value={count}>
      <View collapsable={false} aria-hidden={open > 0} {...{ inert: open > 0 }} style={styles.host}>
        {children}
      </View>
    </CountOverlay>
  );
}

/**
 * Lifts a sheet or dialog above the navigators. Keep a form's state in the child: text that reaches a
 * field through the portal arrives a render late, and the caret jumps.
 */
export function Overlay({ children }: { children: ReactNode }): ReactElement {
  const count = useContext(CountOverlay);
  useEffect(() => {
    count(1);
    return () => count(-1);
  }, [count]);
  return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({ host: { flex: 1 } });
