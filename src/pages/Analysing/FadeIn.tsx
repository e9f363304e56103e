import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION_MS } from '../../utils/theme/scales';

/** A layer over its parent that fades in when it appears. */
export function FadeIn({ children }: { children: ReactNode }): ReactElement {
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, { duration: MOTION_MS })), [opacity]);
  const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[StyleSheet.absoluteFill, fading]}>{children}</Animated.View>;
}
