import sharp, { type Sharp } from 'sharp';
import type { Box } from '../../core/api/scans.ts';
import type { Tensor } from './runtime/passes.ts';
import type { Photo } from './types.ts';

export interface Size {
  width: number;
  height: number;
}

export const WHOLE_PICTURE: Box = { x: 0, y: 0, w: 1, h: 1 };

/** At least one pixel, and inside the picture, whatever a detector said. */
function pixelSpan(start: number, length: number, size: number): [offset: number, length: number] {
  const from = Math.min(size - 1, Math.max(0, Math.round(start * size)));
  const to = Math.min(size, Math.max(from + 1, Math.round((start + length) * size)));
  return [from, to - from];
}

/** Squashed to a size, as a model's `pixels`: RGB bytes, [1, height, width, 3]. */
async function pixelsOf(image: Sharp, width: number, height: number): Promise<Tensor<Uint8Array>> {
  const data = await image.resize(width, height, { fit: 'fill', kernel: 'cubic' }).raw().toBuffer();
  // ONNX Runtime refuses a Buffer.
  return { data: new Uint8Array(data), dims: [1, height, width, 3] };
}

/** The whole photo as a model's `pixels`. A JPEG decodes to a small size in a fraction of the time. */
export const shrunk = ({ jpeg }: Photo, width: number, height: number): Promise<Tensor<Uint8Array>> =>
  pixelsOf(sharp(jpeg), width, height);

/** A photo decoded once, for all its crops. */
export class Picture {
  readonly width: number;
  readonly height: number;
  readonly #rgb: Buffer;

  constructor(rgb: Buffer, width: number, height: number) {
    this.#rgb = rgb;
    this.width = width;
    this.height = height;
  }

  static async decode({ jpeg, width, height }: Photo): Promise<Picture> {
    return new Picture(await sharp(jpeg).raw().toBuffer(), width, height);
  }

  /** A box as a model's `pixels`. */
  async crop(box: Box, width: number, height: number): Promise<Tensor<Uint8Array>> {
    const [left, boxWidth] = pixelSpan(box.x, box.w, this.width);
    const [top, boxHeight] = pixelSpan(box.y, box.h, this.height);
    const whole = sharp(this.#rgb, { raw: { width: this.width, height: this.height, channels: 3 } });
    return pixelsOf(whole.extract({ left, top, width: boxWidth, height: boxHeight }), width, height);
  }

  /** The red, green and blue bytes at a point given in fractions of the picture. */
  rgbAt(x: number, y: number): Uint8Array {
    const [column] = pixelSpan(x, 0, this.width);
    const [row] = pixelSpan(y, 0, this.height);
    const at = 3 * (row * this.width + column);
    return this.#rgb.subarray(at, at + 3);
  }
}
