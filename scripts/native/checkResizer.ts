import assert from 'node:assert/strict';
import type { Checkout } from './Checkout.ts';

export const ANDROID_RESIZER =
  'node_modules/@bam.tech/react-native-image-resizer/android/src/main/java/com/reactnativeimageresizer/ImageResizer.java';

/** Android's JPEG encoder turns transparency black, where the server and the browser make it white. */
export function checkResizer(checkout: Checkout): void {
  const saveImage = checkout.capture(ANDROID_RESIZER, /public static File saveImage\((.*?)return newFile;/s);
  assert.ok(
    /hasAlpha\(\).*opaque\.eraseColor\(Color\.WHITE\).*drawBitmap\(bitmap.*opaque\.compress\(/s.test(
      saveImage,
    ),
    'The resizer would turn a transparent picture black on Android. Run `npm run setup`',
  );
}
