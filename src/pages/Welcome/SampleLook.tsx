import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import drawing from './sampleLook.png';
import { onPhoto } from '../../utils/theme/palette';
import { radius } from '../../utils/theme/scales';
import { BoxOverlay, type MarkedItem } from '../../components/photo/BoxOverlay';
import { FittedFrame } from '../../components/photo/FittedFrame';

const SHAPE = { width: 700, height: 760 };

const ITEMS: MarkedItem[] = [
  { id: 'coat', number: 1, description: 'Coat', box: { x: 0.065, y: 0.065, w: 0.485, h: 0.58 } },
  {
    id: 'trousers',
    number: 2,
    description: 'Trousers',
    anchor: { x: 0.78, y: 0.38 },
    box: { x: 0.62, y: 0.24, w: 0.32, h: 0.69 },
  },
  { id: 'bag', number: 3, description: 'Bag', box: { x: 0.065, y: 0.705, w: 0.23, h: 0.225 } },
  { id: 'boot', number: 4, description: 'Boots', box: { x: 0.345, y: 0.705, w: 0.23, h: 0.225 } },
  { id: 'glasses', number: 5, description: 'Sunglasses', box: { x: 0.62, y: 0.065, w: 0.32, h: 0.125 } },
];

/** A drawn outfit, marked as a scan marks a photo. */
export function SampleLook(): ReactElement {
  return (
    <FittedFrame shape={SHAPE}>
      {(frame) => (
        <View aria-hidden style={styles.photo}>
          <Image source={drawing} style={frame} />
          <BoxOverlay items={ITEMS} frame={frame} openId="coat" />
        </View>
      )}
    </FittedFrame>
  );
}

const styles = StyleSheet.create({
  photo: { overflow: 'hidden', borderRadius: radius.sharp, backgroundColor: onPhoto.paper },
});
