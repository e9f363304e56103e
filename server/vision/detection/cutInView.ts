import type { Box } from '../../../core/api/scans.ts';
import type { Aspect } from '../../../core/cut.ts';
import type { Size } from '../Picture.ts';
import { CLASSES, type CellClass } from './classes.ts';
import { boxAround, mainCells, THIN_PART, totalWeight } from './Mask.ts';
import { maskOf, type Segmentation } from './Segmentation.ts';

/** What a picture lets one see of a garment's cut. */
export interface CutInView {
  hidden: Aspect[];
  /** How far down a standing person the garment ends: 0 at the crown and 1 at the soles. */
  hem?: number | undefined;
}

/** What ends nearer than this to the picture's edge may go on beyond it. */
const EDGE = 0.015;
/** Of the cloth on the upper body. A top's sleeves lie under a coat that has this much. */
const COAT_SHARE = 0.25;
/** A garment that the picture's top edge cuts to less than this share of its height has its shoulders outside. */
const STUB = 0.3;
/** Whoever is this many times as tall as wide is standing. */
const UPRIGHT = 2.3;
/** Of a person's height. Shoes that end further from their lowest point are being carried. */
const AT_THE_FEET = 0.05;

const BODY = CLASSES.filter((name) => name !== 'background' && name !== 'bag');

const bottomOf = ({ y, h }: Box): number => y + h;

function hemHeight(segmentation: Segmentation, garment: Box, { width, height }: Size): number | undefined {
  const [person, shoes] = [BODY, ['shoes'] as const].map((classes) => {
    const mask = maskOf(segmentation, classes);
    const cells = mainCells(mask, THIN_PART);
    return cells.length > 0 ? boxAround(cells, mask) : undefined;
  });
  if (!person || !shoes) return undefined;
  const isWhole = person.y > 0 && bottomOf(person) - bottomOf(shoes) <= AT_THE_FEET * person.h;
  const isStanding = person.h * height >= UPRIGHT * person.w * width;
  return isWhole && isStanding ? (bottomOf(garment) - person.y) / person.h : undefined;
}

export function cutInView(segmentation: Segmentation, garment: Box, picture: Size): CutInView {
  if (segmentation.scene !== 'worn') return { hidden: [] };
  const weightOf = (...classes: CellClass[]): number => totalWeight(maskOf(segmentation, classes));
  const isCovered = weightOf('outerwear') > COAT_SHARE * weightOf('outerwear', 'top', 'dress');
  const hidden: Aspect[] = isCovered || (garment.y < EDGE && garment.h < STUB) ? ['sleeves'] : [];
  const hem = hemHeight(segmentation, garment, picture);
  if (hem !== undefined) return { hidden, hem };
  return { hidden: bottomOf(garment) > 1 - EDGE ? [...hidden, 'length'] : hidden };
}
