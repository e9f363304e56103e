import sharp, { type Metadata } from 'sharp';
import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE } from '../../core/limits.ts';
import { messageOf, Refusal } from '../errors.ts';
import { decodeHeic } from './decodeHeic.ts';
import type { Photo } from './types.ts';

const MAX_MEGAPIXELS = 64;
/** sharp calls both AVIF and HEIC `heif`. */
const PHOTO_FORMATS = new Set(['jpeg', 'png', 'webp', 'gif', 'tiff', 'heif']);

const notAnImage = (): Refusal =>
  new Refusal(
    'photo_not_an_image',
    'This file is not a photo. Use an image in JPEG, PNG, WebP, AVIF or HEIC.',
  );

const damaged = (cause: unknown): Refusal =>
  new Refusal('photo_damaged', 'This photo is cut short or damaged. Try saving it again.', { cause });

async function readHeader(bytes: Buffer): Promise<Metadata> {
  try {
    return await sharp(bytes, { limitInputPixels: false }).metadata();
  } catch (error) {
    throw messageOf(error).includes('unsupported image format') ? notAnImage() : damaged(error);
  }
}

/** Turns a shopper's or a shop's picture into the one form that the rest of the server reads. */
export async function normalisePhoto(
  bytes: Buffer,
  { longEdge = PHOTO_LONG_EDGE }: { longEdge?: number } = {},
): Promise<Photo> {
  if (bytes.length === 0) throw new Refusal('photo_empty', 'This file is empty.');
  const { format, compression, width, height } = await readHeader(bytes);
  if (!PHOTO_FORMATS.has(format)) throw notAnImage();
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal(
      'photo_too_many_pixels',
      `This photo is ${width} × ${height} pixels. The limit is ${MAX_MEGAPIXELS} megapixels.`,
    );
  }

  try {
    // Cameras write JPEGs that draw warnings and still decode, so only errors and missing data are refused.
    const image =
      compression === 'hevc' ? await decodeHeic(bytes) : sharp(bytes, { failOn: 'error', autoOrient: true });
    const { data, info } = await image
      .flatten({ background: 'white' })
      .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
      .toColourspace('srgb')
      // Tighter coding doubles the time, which pays only for the small pictures that phones fetch often.
      .jpeg({ quality: PHOTO_JPEG_QUALITY, optimiseCoding: longEdge < PHOTO_LONG_EDGE })
      .toBuffer({ resolveWithObject: true });
    return { jpeg: data, width: info.width, height: info.height };
  } catch (error) {
    throw damaged(error);
  }
}
