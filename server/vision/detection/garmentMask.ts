import type { Box } from '../../../core/api/scans.ts';
import type { Category } from '../../../core/taxonomy.ts';
import { classesOf, ITEM_CLASSES } from './classes.ts';
import { boxAround, mainCells, type Mask } from './Mask.ts';
import { maskOf, type Segmentation } from './Segmentation.ts';

/** Below this probability the head has not seen the thing at all. */
const FAINT = 0.05;
/** The two sides of an open coat, or two shoes, can differ this much in size. */
export const LESSER_PIECE = 0.1;

function within(mask: Mask, box: Box): Mask {
  const { region, width, height } = mask;
  const weights = mask.weights.map((weight, cell) => {
    const x = region.x + (region.w * ((cell % width) + 0.5)) / width;
    const y = region.y + (region.h * (Math.floor(cell / width) + 0.5)) / height;
    return x >= box.x && x <= box.x + box.w && y >= box.y && y <= box.y + box.h ? weight : 0;
  });
  return { ...mask, weights };
}

/**
 * Where an item known to be of a category is, inside its box if it has one. Its surest cell weighs 1. When the
 * head takes the item for something else, any clothing there counts, and failing that the whole box.
 */
export function garmentMask(segmentation: Segmentation, category: Category, box = segmentation.region): Mask {
  const guesses = segmentation.scene === 'worn' ? [classesOf(category), ITEM_CLASSES] : [ITEM_CLASSES];
  for (const classes of guesses) {
    const mask = within(maskOf(segmentation, classes), box);
    const peak = mask.weights.reduce((most, weight) => Math.max(most, weight));
    if (peak >= FAINT) return { ...mask, weights: mask.weights.map((weight) => weight / peak) };
  }
  return { region: box, width: 1, height: 1, weights: Float32Array.of(1) };
}

export function locateGarment(segmentation: Segmentation, category: Category): Box {
  const mask = garmentMask(segmentation, category);
  return boxAround(mainCells(mask, LESSER_PIECE), mask);
}
