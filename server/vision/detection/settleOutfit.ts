import { CLASSES, type CellClass } from './classes.ts';
import { totalWeight } from './Mask.ts';
import { maskOf, type Segmentation } from './Segmentation.ts';

export const GARMENTS: CellClass[] = ['top', 'trousers', 'skirt', 'dress', 'outerwear'];

const RIVALS: Partial<Record<CellClass, CellClass[]>> = {
  dress: ['top', 'trousers', 'skirt'],
  outerwear: ['top', 'dress'],
};
/** Of the odds in the cells where the garment may be. */
const WINNING_SHARE = 0.55;
const WINNER_BOOST = 2;
/** Most cells are plainly no garment, and no share of this could put one in a box. */
const NEGLIGIBLE = 0.01;

/** What a garment's odds are multiplied by. */
function verdictOn(garment: CellClass, segmentation: Segmentation): number {
  const rivals = RIVALS[garment];
  if (!rivals) return 1;
  const own = maskOf(segmentation, [garment]);
  const all = maskOf(segmentation, [garment, ...rivals]).weights;
  let held = 0;
  for (let cell = 0; cell < all.length; cell++) held += all[cell]! && own.weights[cell]! ** 2 / all[cell]!;
  return held > WINNING_SHARE * totalWeight(own) ? WINNER_BOOST : 0;
}

/** Multiplies each garment's odds. Each cell stays as likely to be a garment as it was. */
export function reweighed(
  segmentation: Segmentation,
  factorOf: (garment: CellClass) => number,
): Segmentation {
  const verdicts = GARMENTS.map((garment) => ({
    offset: CLASSES.indexOf(garment),
    factor: factorOf(garment),
  }));
  const cells = segmentation.cells.slice();
  const { weights } = maskOf(segmentation, GARMENTS);
  for (let cell = 0, at = 0; cell < weights.length; cell++, at += CLASSES.length) {
    if (weights[cell]! < NEGLIGIBLE) continue;
    let after = 0;
    for (const { offset, factor } of verdicts) after += cells[at + offset]! * factor;
    for (const { offset, factor } of verdicts)
      cells[at + offset]! *= after && (factor * weights[cell]!) / after;
  }
  return { ...segmentation, cells };
}

/**
 * The head often splits a garment's odds between a dress and separates, or between a jacket and a shirt, so that
 * neither reading is sure enough to box. This picks one.
 */
export const settleOutfit = (segmentation: Segmentation): Segmentation =>
  reweighed(segmentation, (garment) => verdictOn(garment, segmentation));
