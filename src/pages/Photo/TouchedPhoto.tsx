import {
  useRef,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { Box, Point } from '../../../core/api/scans';
import { DrawnBox } from '../../components/photo/BoxOverlay';
import { placeBox, type Rect, type Size } from '../../utils/format/photoLayout';
import { DRAG_FROM } from '../../utils/theme/scales';
import { boxBetween, NO_ZOOM, pinched, placeZoomed, type Zoom } from './zoom';

interface Props {
  uri: string | undefined;
  photo: Size;
  frame: Size;
  zoom: Zoom;
  onZoom: Dispatch<SetStateAction<Zoom>>;
  /** `place` is in the frame. */
  onTap: (place: Point) => void;
  onBox: (box: Box) => void;
  children: ReactNode;
}

/** As a transform, so that a pinch does not decode the picture again at every size. */
function enlarged(whole: Rect, { left, top, width, height }: Rect): object {
  const translateX = left + width / 2 - (whole.left + whole.width / 2);
  const translateY = top + height / 2 - (whole.top + whole.height / 2);
  return { ...whole, transform: [{ translateX }, { translateY }, { scale: width / whole.width }] };
}

/** The whole photo under the fingers: one taps or drags a box, and two zoom and move it. */
export function TouchedPhoto({
  uri,
  photo,
  frame,
  zoom,
  onZoom,
  onTap,
  onBox,
  children,
}: Props): ReactElement {
  const placed = placeZoomed(photo, frame, zoom);
  const [draft, setDraft] = useState<Box>();
  const stroke = useRef({ start: { x: 0, y: 0 }, isPinch: false });

  const follow = (factor: number, from: Point, to: Point) => {
    stroke.current.isPinch = true;
    setDraft(undefined);
    onZoom((before) => pinched(photo, frame, before, factor, from, to));
  };
  const gesture = useSimultaneousGestures(
    useTapGesture({
      disableReanimated: true,
      maxDistance: DRAG_FROM,
      onActivate: ({ x, y }) => stroke.current.isPinch || onTap({ x, y }),
    }),
    usePanGesture({
      disableReanimated: true,
      minDistance: DRAG_FROM,
      onBegin: ({ x, y }) => (stroke.current.start = { x, y }),
      // Only a lone finger starts afresh. On iOS `onBegin` comes after this, even for two that land together.
      onTouchesDown: ({ numberOfTouches }) => (stroke.current.isPinch = numberOfTouches > 1),
      onUpdate({ x, y, changeX, changeY }) {
        if (stroke.current.isPinch) follow(1, { x: x - changeX, y: y - changeY }, { x, y });
        else setDraft(boxBetween([stroke.current.start, { x, y }], placed));
      },
      onDeactivate({ x, y, canceled }) {
        setDraft(undefined);
        if (!canceled && !stroke.current.isPinch) onBox(boxBetween([stroke.current.start, { x, y }], placed));
      },
      averageTouches: true,
    }),
    usePinchGesture({
      disableReanimated: true,
      onUpdate: ({ scaleChange, focalX: x, focalY: y }) => follow(scaleChange, { x, y }, { x, y }),
    }),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View testID="whole-photo" collapsable={false} style={[styles.frame, frame]}>
        <View style={styles.content}>
          {uri ? (
            <Image
              source={{ uri }}
              accessible
              accessibilityLabel="Your photo"
              style={[styles.photo, enlarged(placeZoomed(photo, frame, NO_ZOOM), placed)]}
            />
          ) : null}
          {children}
          {draft && <DrawnBox rect={placeBox(draft, placed)} />}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
  photo: { position: 'absolute' },
});
