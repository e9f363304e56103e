import type { Box } from '../../../core/api/scans.ts';
import { SMALL_CATEGORIES, type Category } from '../../../core/taxonomy.ts';
import { classesOf, ITEM_CLASSES, type CellClass } from './classes.ts';
import { boxAround, mainCells, peakOf, totalWeight, within, type Mask } from './Mask.ts';
import { maskOf, type Segmentation } from './Segmentation.ts';

/** Below this probability the head has not seen the thing at all. */
const FAINT = 0.05;
const SUBJECT_SHARE = 0.3;

const MISTAKEN_FOR: Partial<Record<Category, CellClass[]>> = {
  top: ['outerwear', 'dress'],
  outerwear: ['top', 'dress'],
  dress: ['top', 'skirt', 'trousers', 'outerwear'],
  bottom: ['underwear', 'dress'],
  shoes: ['bag'],
  accessory: ['bag'],
};

function choose(segmentation: Segmentation, category: Category, box?: Box): Mask {
  const inBox = (classes: CellClass[]): Mask =>
    within(maskOf(segmentation, classes), box ?? segmentation.region);
  if (segmentation.scene !== 'worn') return inBox(ITEM_CLASSES);
  const own = inBox(classesOf(category));
  // A shirt may be a sliver of its box, under a coat. Without a box, the item is what the photo is of.
  if (box && peakOf(own) > 0.5) return own;
  const alike = inBox([...classesOf(category), ...(MISTAKEN_FOR[category] ?? [])]);
  const isPlausible = !box && totalWeight(own) >= SUBJECT_SHARE * totalWeight(alike);
  return [...(isPlausible ? [own] : []), alike].find((mask) => peakOf(mask) >= FAINT) ?? inBox(ITEM_CLASSES);
}

/**
 * Where an item known to be of a category is, inside its box if it has one. Its surest cell weighs 1. When the
 * head takes the item for something else, that counts instead, and when it sees nothing, the whole box does.
 */
export function garmentMask(segmentation: Segmentation, category: Category, box?: Box): Mask {
  const mask = choose(segmentation, category, box);
  const peak = peakOf(mask);
  if (peak < FAINT)
    return { region: box ?? segmentation.region, width: 1, height: 1, weights: Float32Array.of(1) };
  return { ...mask, weights: mask.weights.map((weight) => weight / peak) };
}

export function locateGarment(segmentation: Segmentation, category: Category): Box {
  const mask = garmentMask(segmentation, category);
  return boxAround(mainCells(mask), mask);
}

/** Whether the head has overlooked a small worn item, so that its mask would be that of whatever lies behind it. */
export function isOverlooked(segmentation: Segmentation, category: Category, box: Box): boolean {
  if (segmentation.scene !== 'worn' || !SMALL_CATEGORIES.includes(category)) return false;
  const classes = [...classesOf('accessory'), ...classesOf('jewellery'), ...classesOf('bag')];
  return peakOf(within(maskOf(segmentation, classes), box)) < 0.5;
}
