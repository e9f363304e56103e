import { useRef, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type ViewProps,
} from 'react-native';
import { useSingleTap } from './TapGuard';
import { useStableHandler } from './useStableHandler';

type Props = Omit<PressableProps, 'style'> & Pick<ViewProps, 'style'>;

/**
 * A button, unless given another role, that dims while it is pressed. A double tap counts once, and if
 * `onPress` returns a promise, no tap counts until that has settled.
 */
export function Tappable({ style, onPress, ...props }: Props): ReactElement {
  const singleTap = useSingleTap();
  const working = useRef(false);
  const press = useStableHandler((event: GestureResponderEvent) => {
    if (working.current) return;
    const work: unknown = onPress?.(event);
    if (!(work instanceof Promise)) return;
    working.current = true;
    void work.finally(() => (working.current = false));
  });
  return (
    <Pressable
      role="button"
      onPress={singleTap(press)}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
