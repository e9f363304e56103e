import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { onPhoto } from '../../utils/theme/palette';

const PASS_MS = 1500;

/** A line of light that passes up and down the photo. Under reduced motion it rests in the middle. */
export function Sweep({ height }: { height: number }): ReactElement {
  const still = useReducedMotion();
  const progress = useSharedValue(still ? 0.5 : 0);
  useEffect(() => {
    if (!still)
      progress.set(
        withRepeat(withTiming(1, { duration: PASS_MS, easing: Easing.inOut(Easing.quad) }), -1, true),
      );
  }, [still, progress]);
  const moving = useAnimatedStyle(() => ({ transform: [{ translateY: progress.get() * height }] }));
  return <Animated.View accessible role="progressbar" aria-label="Analysing" style={[styles.line, moving]} />;
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: -1,
    width: '100%',
    height: 2,
    backgroundColor: onPhoto.accent,
    boxShadow: `0 0 0 1px ${onPhoto.veil}, 0 0 28px 18px ${onPhoto.glow}`,
  },
});
