import type { Box } from '../../../core/api/scans.ts';
import { Picture } from '../Picture.ts';
import { weightAt, type Mask } from './Mask.ts';
import { widened } from './segment.ts';

const LONGER_SIDE = 384;
/** Of the piece's longer side. */
const MARGIN = 0.08;
/** Shops' photos are no narrower than this and no wider than a square, and SigLIP squashes both alike. */
const NARROWEST = 0.75;

/** The median colour of the four edges. */
function groundOf(rgb: Uint8Array, width: number, height: number): number[] {
  const across = Array.from({ length: width }, (_, x) => [x, (height - 1) * width + x]);
  const down = Array.from({ length: height }, (_, y) => [y * width, y * width + width - 1]);
  const rim = [...across, ...down].flat();
  return [0, 1, 2].map(
    (channel) => Uint8Array.from(rim, (pixel) => rgb[3 * pixel + channel]!).sort()[rim.length >> 1]!,
  );
}

/** A box of a photo, alone on its own ground. The frame says where the new picture lies in the photo. */
export async function cutOut(
  photo: Picture,
  box: Box,
  neighbours: Mask[],
): Promise<{ picture: Picture; frame: Box }> {
  const seen = widened(box, MARGIN, MARGIN, photo);
  const scale = LONGER_SIDE / Math.max(seen.w * photo.width, seen.h * photo.height);
  const seenWidth = Math.ceil(seen.w * photo.width * scale);
  const seenHeight = Math.ceil(seen.h * photo.height * scale);
  const { data } = await photo.crop(seen, seenWidth, seenHeight);

  const height = Math.max(seenWidth, seenHeight);
  const width = Math.max(seenWidth, Math.round(NARROWEST * height));
  const [left, top] = [(width - seenWidth) >> 1, (height - seenHeight) >> 1];
  const rgb = Buffer.alloc(3 * width * height, Buffer.from(groundOf(data, seenWidth, seenHeight)));
  const [across, down] = [seen.w / seenWidth, seen.h / seenHeight];
  for (let row = 0; row < seenHeight; row++) {
    for (let column = 0; column < seenWidth; column++) {
      const [x, y] = [seen.x + (column + 0.5) * across, seen.y + (row + 0.5) * down];
      if (neighbours.some((mask) => weightAt(mask, x, y) > 0)) continue;
      const [from, to] = [3 * (row * seenWidth + column), 3 * ((top + row) * width + left + column)];
      for (let channel = 0; channel < 3; channel++) rgb[to + channel] = data[from + channel]!;
    }
  }
  return {
    picture: new Picture(rgb, width, height),
    frame: { x: seen.x - left * across, y: seen.y - top * down, w: width * across, h: height * down },
  };
}
