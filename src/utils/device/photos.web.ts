/// <reference lib="dom" />
import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE } from '../../../core/limits';
import { FailureError } from '../api/failure';
import type { Photos, PhotoSource } from './types';

/** A browser has no photo-library permission, so `?deny=photos` stands in for refusing it. */
async function isDenied(source: PhotoSource): Promise<boolean> {
  if (source === 'picker') return false;
  if (source === 'upload') return new URLSearchParams(location.search).get('deny') === 'photos';
  return (await navigator.permissions.query({ name: 'camera' })).state === 'denied';
}

function chooseFile(source: PhotoSource): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

export const photos: Photos = {
  async pick(source) {
    if (await isDenied(source)) return 'denied';
    const file = await chooseFile(source);
    return file ? { uri: URL.createObjectURL(file) } : 'cancelled';
  },

  async downscale(uri) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob()).catch((cause: unknown) => {
      throw new FailureError('photo_not_an_image', { cause });
    });
    const scale = Math.min(1, PHOTO_LONG_EDGE / Math.max(bitmap.width, bitmap.height));
    const [width, height] = [
      Math.max(1, Math.round(bitmap.width * scale)),
      Math.max(1, Math.round(bitmap.height * scale)),
    ];
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d')!;
    // JPEG would turn transparency black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY / 100 });
    return { uri: URL.createObjectURL(jpeg), width, height };
  },
};
