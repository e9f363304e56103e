import type { Box } from '../../../core/api/scans.ts';
import { SLOTS, type Slot } from './classes.ts';
import { settleOutfit } from './settleOutfit.ts';
import { boxAround, islandsOf, mainCells } from './Mask.ts';
import { maskOf, type Segmentation } from './Segmentation.ts';

export interface Candidate {
  slot: Slot;
  box: Box;
}

/** Straps and collars are thinner than a patch, so their odds stay under a half. */
export const THIN_PART = 0.3;
const LEAST_CONFIDENCE = 0.74;
const FEWEST_CELLS = 12;

/** What the head sees a person wear: one box for each filled slot. */
export function wornItems(segmentation: Segmentation): Candidate[] {
  const settled = settleOutfit(segmentation);
  return SLOTS.flatMap((slot) => {
    const mask = maskOf(settled, slot.classes);
    const cells = slot.isOnePiece ? (islandsOf(mask, THIN_PART)[0] ?? []) : mainCells(mask, THIN_PART);
    if (cells.length < FEWEST_CELLS) return [];
    const confidence = cells.reduce((sum, cell) => sum + mask.weights[cell]!, 0) / cells.length;
    return confidence < LEAST_CONFIDENCE ? [] : [{ slot, box: boxAround(cells, mask) }];
  });
}
