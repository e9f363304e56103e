import type { Box } from '../../../core/api/scans.ts';
import { SLOTS, type Slot } from './classes.ts';
import { LESSER_PIECE } from './garmentMask.ts';
import { boxAround, mainCells } from './Mask.ts';
import { maskOf, type Segmentation } from './Segmentation.ts';

export interface Candidate {
  slot: Slot;
  box: Box;
}

const LEAST_CONFIDENCE = 0.75;
const FEWEST_CELLS = 6;

/** What the head sees a person wear: one box for each filled slot. */
export function wornItems(segmentation: Segmentation): Candidate[] {
  return SLOTS.flatMap((slot) => {
    const mask = maskOf(segmentation, slot.classes);
    const cells = mainCells(mask, LESSER_PIECE);
    if (cells.length < FEWEST_CELLS) return [];
    const confidence = cells.reduce((sum, cell) => sum + mask.weights[cell]!, 0) / cells.length;
    return confidence < LEAST_CONFIDENCE ? [] : [{ slot, box: boxAround(cells, mask) }];
  });
}
