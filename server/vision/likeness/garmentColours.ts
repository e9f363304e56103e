import type { Mask } from '../detection/Mask.ts';
import type { Picture } from '../Picture.ts';
import { labOf, type Lab } from './lab.ts';

const SAMPLES = 600;
/** The steps of the R2 sequence, which spreads points evenly without lining up with stripes or checks. */
const [STEP_ACROSS, STEP_DOWN] = [0.754877666, 0.569840291];

/** Doubtful cells lie on the edge, and are partly skin or background. */
const trustIn = (weight: number): number => (weight > 0.5 ? (weight * weight) ** 2 : 0);

/** The colours of single pixels spread over a garment. Resizing would blend a print into one muddy colour. */
export function garmentColours(picture: Picture, mask: Mask): Lab[] {
  const { region, width, height, weights } = mask;
  let total = 0;
  for (let cell = 0; cell < weights.length; cell++) total += trustIn(weights[cell]!);
  const colours: Lab[] = [];
  let due = 0;
  for (let cell = 0; cell < weights.length; cell++) {
    due += (trustIn(weights[cell]!) * SAMPLES) / total;
    while (colours.length + 0.5 < due) {
      const column = (cell % width) + ((colours.length * STEP_ACROSS) % 1);
      const row = Math.floor(cell / width) + ((colours.length * STEP_DOWN) % 1);
      colours.push(
        labOf(picture.rgbAt(region.x + (region.w * column) / width, region.y + (region.h * row) / height)),
      );
    }
  }
  return colours;
}
