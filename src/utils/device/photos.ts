import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE, PHOTO_MAX_BYTES } from '../../../core/limits';
import { FailureError } from '../api/failure';
import type { Photos, PhotoSource } from './types';

/** Android's photo picker needs no permission, and Google Play forbids asking for one. */
const PERMISSION =
  Platform.OS === 'ios'
    ? { camera: PERMISSIONS.IOS.CAMERA, upload: PERMISSIONS.IOS.PHOTO_LIBRARY, picker: null }
    : { camera: PERMISSIONS.ANDROID.CAMERA, upload: null, picker: null };

async function isDenied(source: PhotoSource): Promise<boolean> {
  const permission = PERMISSION[source];
  const answer = permission && (await request(permission));
  return answer === RESULTS.DENIED || answer === RESULTS.BLOCKED;
}

export const photos: Photos = {
  async pick(source) {
    if (await isDenied(source)) return 'denied';
    const launch = source === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, errorMessage, assets } = await launch({ mediaType: 'photo' });
    if (didCancel) return 'cancelled';
    if (errorCode === 'permission') return 'denied';
    if (errorCode === 'camera_unavailable') throw new FailureError('camera_unavailable');
    const uri = assets?.[0]?.uri;
    if (!uri) throw new FailureError('photo_not_an_image', { cause: errorMessage });
    return { uri };
  },

  async downscale(original) {
    const [rotation, outputPath, keepMetadata] = [0, null, false];
    const { uri, width, height, size } = await ImageResizer.createResizedImage(
      original,
      PHOTO_LONG_EDGE,
      PHOTO_LONG_EDGE,
      'JPEG',
      PHOTO_JPEG_QUALITY,
      rotation,
      outputPath,
      keepMetadata,
      { mode: 'contain', onlyScaleDown: true },
    ).catch((cause: unknown) => {
      throw new FailureError('photo_not_an_image', { cause });
    });
    if (size > PHOTO_MAX_BYTES) throw new FailureError('photo_too_large');
    return { uri, width, height };
  },
};
