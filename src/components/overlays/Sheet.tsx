import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  BackHandler,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_MS, radius, space, TOUCH } from '../../utils/theme/scales';
import { themedStyles } from '../../utils/theme/themedStyles';
import { IconAction } from '../controls/IconAction';
import { KeyboardClearance } from '../layout/KeyboardClearance';
import { MessageDialog } from './MessageDialog';
import { useNoticesAbove } from '../feedback/Notices';
import { useCovered } from './Overlay';
import { useSingleTap } from '../controls/TapGuard';
import { useStableHandler } from '../controls/useStableHandler';
import { Type } from '../layout/Type';

interface Props {
  title: string;
  onClose: () => void;
  /** There is typed text, so closing asks first. */
  unsaved?: boolean;
  /** What is under way cannot be called back, and may yet fail, so the sheet stays. */
  busy?: boolean;
  children: ReactNode;
  footer?: ReactNode;
}

/** What a notice of two lines needs. */
const NOTICE_HEIGHT = 88;

/** A bottom sheet. Render it, or the form that owns it, inside an Overlay. */
export function Sheet({
  title,
  onClose,
  unsaved = false,
  busy,
  children,
  footer,
}: Props): ReactElement | null {
  const styles = useStyles();
  const singleTap = useSingleTap();
  const { top, bottom } = useSafeAreaInsets();
  const [asking, setAsking] = useState(false);
  const close = useStableHandler(() => {
    if (busy) return;
    if (unsaved) setAsking(true);
    else onClose();
  });

  const offset = useSharedValue<number>(space.huge);
  useEffect(() => offset.set(withTiming(0, { duration: MOTION_MS })), [offset]);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  // A notice stands above the sheet if there is room, and otherwise above its footer.
  const covered = useCovered();
  const [height, setHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const room = useWindowDimensions().height - top - height;
  useNoticesAbove(room >= NOTICE_HEIGHT ? height - bottom : footerHeight + space.m, !covered);

  useEffect(() => {
    if (covered || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => (close(), true));
    return () => listener.remove();
  }, [close, covered]);

  if (covered) return null;
  return (
    <View
      accessibilityViewIsModal
      accessibilityLiveRegion="polite"
      onAccessibilityEscape={close}
      style={styles.screen}
    >
      <KeyboardClearance>
        {/* It takes the taps beside the sheet. */}
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={singleTap(close)}
          style={{ flexGrow: 1, minHeight: top + space.xl }}
        />
        <Animated.View
          role="dialog"
          aria-label={title}
          aria-hidden={asking}
          {...{ inert: asking }}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          style={[styles.sheet, { paddingBottom: bottom + space.m }, rising]}
        >
          <View style={styles.header}>
            <Type role="heading" variant="heading" style={styles.title}>
              {title}
            </Type>
            {busy ? <View style={styles.gap} /> : <IconAction icon="close" label="Close" onPress={close} />}
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? (
            <View
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
              style={styles.content}
            >
              {footer}
            </View>
          ) : null}
        </Animated.View>
      </KeyboardClearance>
      {asking && (
        <MessageDialog
          title="Discard your changes?"
          action={{ kind: 'danger', label: 'Discard', onPress: onClose }}
          closeLabel="Keep editing"
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) =>
  StyleSheet.create({
    screen: { position: 'absolute', inset: 0, backgroundColor: colours.scrim },
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colours.raised,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: space.s,
      paddingLeft: space.gutter,
      paddingTop: space.m,
    },
    title: { flex: 1 },
    gap: { width: TOUCH, height: TOUCH },
    content: { gap: space.l, paddingHorizontal: space.gutter, paddingVertical: space.s },
  }),
);
