import type { Box } from '../../../core/api/scans.ts';
import { weightAt, type Mask } from '../detection/Mask.ts';

const SAMPLES_A_SIDE = 3;

/** How much of each patch the mask covers, by row, when `box` is cut into `side` × `side` patches. */
export function patchCover(mask: Mask, box: Box, side: number): Float32Array {
  const cover = new Float32Array(side * side);
  const steps = side * SAMPLES_A_SIDE;
  for (let down = 0; down < steps; down++) {
    for (let across = 0; across < steps; across++) {
      const weight = weightAt(
        mask,
        box.x + (box.w * (across + 0.5)) / steps,
        box.y + (box.h * (down + 0.5)) / steps,
      );
      const patch = Math.floor(down / SAMPLES_A_SIDE) * side + Math.floor(across / SAMPLES_A_SIDE);
      cover[patch]! += weight / SAMPLES_A_SIDE ** 2;
    }
  }
  return cover;
}
