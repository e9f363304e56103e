import type { ReactElement } from 'react';
import { Pressable as NativePressable, type PressableProps } from 'react-native';

/**
 * Paper's chips and segments are buttons that are "selected" or "checked". Phones read that out, but ARIA
 * allows neither on a button, so in the browser it becomes aria-pressed.
 */
export function Pressable({ accessibilityState, ...props }: PressableProps): ReactElement {
  const { selected, checked, ...state } = accessibilityState ?? {};
  return props.accessibilityRole === 'button' ? (
    <NativePressable {...props} accessibilityState={state} aria-pressed={selected ?? checked} />
  ) : (
    <NativePressable {...props} accessibilityState={accessibilityState} />
  );
}
