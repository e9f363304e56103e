import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { Match } from '../../../../core/api/products';
import type { Box } from '../../../../core/api/scans';
import { Picture } from '../../../components/layout/Picture';
import { CroppedPhoto } from '../../../components/photo/CroppedPhoto';
import { PictureTag, ProductHeart } from '../../../components/products/ProductMarks';
import type { Size } from '../../../utils/format/photoLayout';
import { useProductPicture } from '../../../utils/store/pictureHooks';
import { onPhoto } from '../../../utils/theme/palette';
import { DRAG_FROM, MOTION_MS, space } from '../../../utils/theme/scales';

interface Props {
  uri: string | undefined;
  photo: Size;
  /** Where the piece is in the photo. */
  box: Box;
  products: readonly Match[];
  position: number;
  inLook: boolean;
  onStep: (by: 1 | -1) => void;
}

/** Width over height: a little taller than a card's picture, as most shops' pictures are. */
const SHAPE = 3 / 4;
/** On a short screen the pictures leave this much to the sheet's title, words and actions. */
const REST_OF_SHEET = 400;
const LEAST_HEIGHT = 150;
const WIDEST_FRAME = 260;
/** The pictures reach past the sheet's gutter, to be as large as they can. */
const MARGIN = space.s;
const GAP = space.xs;
/** Air around the piece, as a share of its size, so that a tight box cuts off no hem. */
const AIR = 0.06;
const SWIPE_FROM = 40;

function ProductFrame({
  product,
  left,
  width,
  height,
}: Size & { product: Match; left: number }): ReactElement {
  const uri = useProductPicture(product.id, product.imageUrl);
  return (
    <Picture
      uri={uri}
      fit="contain"
      style={[styles.product, { left, width, height, aspectRatio: width / height }]}
    />
  );
}

/** The piece from the photo beside the whole of a product, at one size. A swipe on either steps to the next. */
export function SideBySide({ uri, photo, box, products, position, inLook, onStep }: Props): ReactElement {
  const window = useWindowDimensions();
  const width = Math.min((window.width - 2 * MARGIN - GAP) / 2, WIDEST_FRAME);
  const frame = { width, height: clamp(window.height - REST_OF_SHEET, LEAST_HEIGHT, width / SHAPE) };
  const focus = {
    x: box.x - AIR * box.w,
    y: box.y - AIR * box.h,
    w: box.w * (1 + 2 * AIR),
    h: box.h * (1 + 2 * AIR),
  };
  const product = products[position]!;

  const drag = useSharedValue(0);
  const dragged = useAnimatedStyle(() => ({ transform: [{ translateX: drag.get() }] }));
  const swipe = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-DRAG_FROM, DRAG_FROM],
    failOffsetY: [-2 * DRAG_FROM, 2 * DRAG_FROM],
    onUpdate: ({ translationX }) => drag.set(translationX),
    onDeactivate({ translationX, canceled }) {
      const by = translationX < 0 ? 1 : -1;
      if (!canceled && Math.abs(translationX) >= SWIPE_FROM && products[position + by]) {
        onStep(by);
        drag.set(translationX + by * width);
      }
      drag.set(withTiming(0, { duration: MOTION_MS }));
    },
  });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View testID="side-by-side" collapsable={false} style={styles.pair}>
        <View testID="compared-piece" style={styles.passive}>
          <CroppedPhoto uri={uri} label="The piece in your photo" photo={photo} frame={frame} focus={focus} />
          <PictureTag label="Your photo" />
        </View>
        <View testID="compared-product" style={[styles.window, frame]}>
          <Animated.View style={[styles.passive, dragged]}>
            {/* Its neighbours wait on either side, already loaded. */}
            <View style={{ left: -position * width }}>
              {[position - 1, position, position + 1].map((place) => {
                const each = products[place];
                return each && <ProductFrame key={each.id} product={each} left={place * width} {...frame} />;
              })}
            </View>
          </Animated.View>
          {inLook && <PictureTag label="In your look" chosen />}
          <View style={styles.heart}>
            <ProductHeart product={product} />
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', justifyContent: 'center', gap: GAP, marginHorizontal: MARGIN - space.gutter },
  passive: { pointerEvents: 'none' },
  window: { overflow: 'hidden' },
  product: { position: 'absolute', backgroundColor: onPhoto.backdrop },
  heart: { position: 'absolute', top: 0, right: 0 },
});
