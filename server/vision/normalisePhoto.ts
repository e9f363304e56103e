import sharp, { type Metadata } from 'sharp';
import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE } from '../../core/limits.ts';
import { messageOf, Refusal } from '../errors.ts';
import { Turns } from '../Turns.ts';
import { heicToJpeg } from './heicToJpeg.ts';
import type { Photo } from './types.ts';

/** Each keeps one decode under about 800 MB. HEIC and AVIF take several times the memory of the others. */
const MAX_MEGAPIXELS = { hevc: 50, av1: 24, other: 64 };
const MAX_EDGE = 32_000;
/** sharp calls both AVIF and HEIC `heif`. */
const PHOTO_FORMATS = new Set(['jpeg', 'png', 'webp', 'gif', 'tiff', 'heif']);

/** Past this many bytes of pixels, a decode that cannot stream takes seconds and hundreds of megabytes. */
const LARGE_BYTES = 24e6;

// Together they fill Node's four threads. Large pictures go one at a time, and ordinary ones never wait for them.
const ordinary = new Turns({ atOnce: 3, eachUser: 2, waiting: 200 });
const large = new Turns({ atOnce: 1, eachUser: 1, waiting: 7 });

// The cache would keep each finished decoder alive, with buffers that it does not count.
sharp.cache(false);

export interface PhotoOptions {
  longEdge?: number;
  /** Whose turn the decoding takes. */
  userId?: string | undefined;
  signal?: AbortSignal;
}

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

function isLarge({ format, compression, isProgressive, width, height, channels, depth }: Metadata): boolean {
  if (format === 'jpeg' && !isProgressive) return false;
  return compression === 'hevc' || width * height * channels * (depth === 'uchar' ? 1 : 4) > LARGE_BYTES;
}

async function convert(bytes: Buffer, { compression, icc }: Metadata, longEdge: number): Promise<Photo> {
  try {
    const readable = compression === 'hevc' ? await heicToJpeg(bytes, icc, longEdge) : bytes;
    // Cameras write JPEGs that draw warnings and still decode, so only errors and missing data are refused.
    const { data, info } = await sharp(readable, { failOn: 'error', autoOrient: true })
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

/** Turns a shopper's or a shop's picture into the one form that the rest of the server reads. */
export async function normalisePhoto(
  bytes: Buffer,
  { longEdge = PHOTO_LONG_EDGE, userId, signal }: PhotoOptions = {},
): Promise<Photo> {
  if (bytes.length === 0) throw new Refusal('photo_empty', 'This file is empty.');
  const header = await readHeader(bytes);
  const { format, compression, width, height } = header;
  if (!PHOTO_FORMATS.has(format)) throw notAnImage();
  const megapixels = MAX_MEGAPIXELS[compression ?? 'other'];
  if (width * height > megapixels * 1e6 || Math.max(width, height) > MAX_EDGE) {
    throw new Refusal(
      'photo_too_many_pixels',
      `This photo is ${width} × ${height} pixels. The limit is ${megapixels} megapixels, and ${MAX_EDGE} a side.`,
    );
  }
  return (isLarge(header) ? large : ordinary).take(userId, () => convert(bytes, header, longEdge), signal);
}
