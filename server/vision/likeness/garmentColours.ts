import type { Mask } from '../detection/Mask.ts';
import type { Picture } from '../Picture.ts';
import { labOf, type Lab, type Light } from './lab.ts';

const SAMPLES = 600;
/** The steps of the R2 sequence, which spreads points evenly without lining up with stripes or checks. */
const [STEP_ACROSS, STEP_DOWN] = [0.754877666, 0.569840291];

/** Doubtful cells lie on the edge, and are partly skin or background. */
const trustIn = (weight: number): number => (weight > 0.5 ? (weight * weight) ** 2 : 0);

/** Single pixels spread over a mask. Resizing would blend a print into one muddy colour. */
export function pixelsUnder(picture: Picture, mask: Mask): Uint8Array[] {
  const { region, width, height, weights } = mask;
  let total = 0;
  for (let cell = 0; cell < weights.length; cell++) total += trustIn(weights[cell]!);
  const pixels: Uint8Array[] = [];
  let due = 0;
  for (let cell = 0; cell < weights.length; cell++) {
    due += (trustIn(weights[cell]!) * SAMPLES) / total;
    while (pixels.length + 0.5 < due) {
      const column = (cell % width) + ((pixels.length * STEP_ACROSS) % 1);
      const row = Math.floor(cell / width) + ((pixels.length * STEP_DOWN) % 1);
      pixels.push(
        picture.rgbAt(region.x + (region.w * column) / width, region.y + (region.h * row) / height),
      );
    }
  }
  return pixels;
}

export const garmentColours = (picture: Picture, mask: Mask, white?: Light): Lab[] =>
  pixelsUnder(picture, mask).map((rgb) => labOf(rgb, white));
