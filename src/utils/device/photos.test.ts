import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { phone } from '../testing/phone';
import { photos } from './photos';

const PICKED = { uri: 'file:///tmp/picked.heic' };
const failsWith = (code: string) => ({ failure: { code } });

test.each(['denied', 'blocked'])('a camera that is %s is never opened', async (permission) => {
  phone.permission = permission;
  expect(await photos.pick('camera')).toBe('denied');
  expect(request).toHaveBeenCalledWith(`${Platform.OS}.permission.CAMERA`);
  expect(launchCamera).not.toHaveBeenCalled();
});

test('the library needs permission on iOS and none on Android', async () => {
  phone.permission = 'blocked';
  const expected = Platform.select({
    ios: ['denied', [['ios.permission.PHOTO_LIBRARY']]],
    android: [PICKED, []],
  });
  expect([await photos.pick('upload'), jest.mocked(request).mock.calls]).toEqual(expected);
});

test('limited access to the library is enough', async () => {
  phone.permission = 'limited';
  expect(await photos.pick('upload')).toEqual(PICKED);
  expect(launchImageLibrary).toHaveBeenCalledWith({ mediaType: 'photo' });
});

test("the picker's other answers", async () => {
  phone.picked = { didCancel: true };
  expect(await photos.pick('camera')).toBe('cancelled');
  phone.picked = { errorCode: 'permission' };
  expect(await photos.pick('camera')).toBe('denied');
  phone.picked = { errorCode: 'camera_unavailable' };
  await expect(photos.pick('camera')).rejects.toMatchObject(failsWith('camera_unavailable'));
  phone.picked = { errorCode: 'others', errorMessage: 'Unsupported file type' };
  await expect(photos.pick('upload')).rejects.toMatchObject(failsWith('photo_not_an_image'));
});

test('a photo is scaled down to 1600 px at JPEG 80, never up, and without its metadata', async () => {
  await photos.downscale(PICKED.uri);
  const options = { mode: 'contain', onlyScaleDown: true };
  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    PICKED.uri,
    1600,
    1600,
    'JPEG',
    80,
    0,
    null,
    false,
    options,
  );
});

test('a file that cannot be decoded, or is still over 4 MB, is refused on the phone', async () => {
  const resize = jest.mocked(ImageResizer.createResizedImage);
  resize.mockRejectedValueOnce(new Error('Unable to load source image from path'));
  await expect(photos.downscale(PICKED.uri)).rejects.toMatchObject(failsWith('photo_not_an_image'));
  resize.mockResolvedValueOnce({ ...PICKED, size: 4 * 1024 * 1024 + 1 });
  await expect(photos.downscale(PICKED.uri)).rejects.toMatchObject(failsWith('photo_too_large'));
});
