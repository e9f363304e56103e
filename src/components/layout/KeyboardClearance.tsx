import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

/** Android sends only the last two. */
const EVENTS = ['keyboardWillShow', 'keyboardWillHide', 'keyboardDidShow', 'keyboardDidHide'] as const;

/**
 * Fills the window, and keeps its children above the keyboard. `KeyboardAvoidingView` hears only later events,
 * so it misses a keyboard that is up already.
 */
export function KeyboardClearance({ children }: { children: ReactNode }): ReactElement {
  const [height, setHeight] = useState(0);
  const [keyboardTop, setKeyboardTop] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined,
  );
  useEffect(() => {
    const subscriptions = EVENTS.map((name) =>
      Keyboard.addListener(name, (event) => {
        if (name.includes('Will')) Keyboard.scheduleLayoutAnimation(event);
        setKeyboardTop(name.endsWith('Show') ? event.endCoordinates.screenY : undefined);
      }),
    );
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  // With cross-fade transitions on, iOS reports a hidden keyboard's top as 0.
  const paddingBottom = keyboardTop ? Math.max(height - keyboardTop, 0) : 0;
  return (
    <View
      testID="keyboard-clearance"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.fill, { paddingBottom }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
