import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

type Props = Omit<PressableProps, 'style'> & Pick<ViewProps, 'style'>;

/** A button, unless given another role, that dims while it is pressed. */
export function Tappable({ style, ...props }: Props): ReactElement {
  return <Pressable role="button" style={({ pressed }) => [style, pressed && styles.pressed]} {...props} />;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
