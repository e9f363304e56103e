import type { Box, Point } from '../../../core/api/scans.ts';
import { holds, overlapOf } from '../../../core/boxes.ts';
import { ITEM_CLASSES, SLOTS } from './classes.ts';
import { boxAround, cellsNear, islandsOf, mainCells, weightIn, within } from './Mask.ts';
import { maskOf, type Segmentation } from './Segmentation.ts';
import { settleOutfit } from './settleOutfit.ts';
import { THIN_PART, type Candidate } from './wornItems.ts';

/** How far a finger may miss, in cells. */
const REACH = 2;
/** The shopper says that something is there, so the head need not be sure. */
const LEAST_ODDS = 0.2;
/** A dragged box is taken for an item's own box from the first overlap, and for its category from the second. */
const [SAME_BOX, SAME_ITEM] = [0.6, 0.3];

/** What is worn under a finger. */
export function itemAtPoint(segmentation: Segmentation, point: Point): Candidate | undefined {
  const settled = settleOutfit(segmentation);
  const masks = SLOTS.map((slot) => ({ slot, mask: maskOf(settled, slot.classes) }));
  const clothing = maskOf(settled, ITEM_CLASSES);
  const cell = cellsNear(clothing, point, REACH).find((near) => clothing.weights[near]! > LEAST_ODDS);
  if (cell === undefined) return undefined;
  const { slot, mask } = masks.reduce((a, b) => (b.mask.weights[cell]! > a.mask.weights[cell]! ? b : a));
  const cut = Math.min(THIN_PART, mask.weights[cell]! * 0.9);
  const main = slot.isOnePiece ? [] : mainCells(mask, cut);
  const touched = islandsOf(mask, cut).find((island) => island.includes(cell))!;
  const isMain = main.length > 0 && (main.includes(cell) || holds(boxAround(main, mask), point));
  return { slot, box: boxAround(isMain ? main : touched, mask) };
}

/** What is worn in a dragged box. The box stays as it was drawn unless it nearly is the item's own. */
export function itemInBox(segmentation: Segmentation, box: Box): Candidate | undefined {
  const settled = settleOutfit(segmentation);
  const fits = SLOTS.flatMap((slot) => {
    const mask = maskOf(settled, slot.classes);
    const inside = mainCells(within(mask, box), THIN_PART);
    if (inside.length === 0) return [];
    const own = boxAround(mainCells(mask, THIN_PART), mask);
    const [whole, part] = [overlapOf(own, box), overlapOf(boxAround(inside, mask), box)];
    // A box on a necklace is full of the top behind it, but the top reaches far beyond the box.
    const isPart = weightIn(mask, box) >= SAME_ITEM * weightIn(mask, own) && part >= SAME_ITEM;
    return isPart ? [{ slot, box: whole >= SAME_BOX ? own : box, fit: whole + part }] : [];
  });
  return fits.sort((a, b) => b.fit - a.fit)[0];
}
