import type { Box, Point } from '../../../core/api/scans.ts';
import { holds, isSamePiece, overlapOf } from '../../../core/boxes.ts';
import { categoryOf, ITEM_CLASSES, SLOTS } from './classes.ts';
import { boxAround, cellsNear, islandsOf, mainCells, THIN_PART, weightIn, within } from './Mask.ts';
import { maskOf, type Segmentation } from './Segmentation.ts';
import { settleOutfit } from './settleOutfit.ts';
import type { Proposal } from './wornItems.ts';

/** How far a finger may miss, in cells. */
const REACH = 2;
/** The shopper says that something is there, so the head need not be sure. */
const LEAST_ODDS = 0.2;
/** A dragged box is on an item if it holds this share of it, and that part fills this share of the box. */
const LEAST_PART = 0.3;

/** What is worn under a finger. */
export function itemAtPoint(segmentation: Segmentation, point: Point): Proposal | undefined {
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

/** What is worn in a dragged box. The box stays as it was drawn unless it goes round the whole item. */
export function itemInBox(segmentation: Segmentation, box: Box): Proposal | undefined {
  const settled = settleOutfit(segmentation);
  const fits = SLOTS.flatMap((slot) => {
    const mask = maskOf(settled, slot.classes);
    const inside = mainCells(within(mask, box), THIN_PART);
    if (inside.length === 0) return [];
    const own = boxAround(mainCells(mask, THIN_PART), mask);
    const [whole, part] = [overlapOf(own, box), overlapOf(boxAround(inside, mask), box)];
    // A box on a necklace is full of the top behind it, but the top reaches far beyond the box.
    const isPart = weightIn(mask, box) >= LEAST_PART * weightIn(mask, own) && part >= LEAST_PART;
    const category = categoryOf(slot);
    const isWhole = isSamePiece({ box, category }, { box: own, category });
    // A box round all of a top holds much of the jacket too, so a whole item comes before any part of one.
    if (isWhole) return [{ slot, box: own, fit: 2 + whole }];
    return isPart ? [{ slot, box, fit: whole + part }] : [];
  });
  return fits.sort((a, b) => b.fit - a.fit)[0];
}
