import { maskOf, type Segmentation } from '../detection/Segmentation.ts';
import type { Picture } from '../Picture.ts';
import { garmentColours } from './garmentColours.ts';
import { labDistance, medianLab } from './lab.ts';

const SAME_COLOUR = 6;
const PLAIN_SHARE = 0.75;

/** Whether the background is all of one colour, as in a studio, or there is none, as in a close-up. */
export function hasPlainBackdrop(picture: Picture, segmentation: Segmentation): boolean {
  const colours = garmentColours(picture, maskOf(segmentation, ['background']));
  const usual = medianLab(colours);
  const plain = colours.filter((colour) => labDistance(colour, usual) < SAME_COLOUR);
  return plain.length >= PLAIN_SHARE * colours.length;
}
