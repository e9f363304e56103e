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
/** The mean odds of an item's cells, and how many it has of a close look's 6,400. */
const PROOF = {
  garment: { confidence: 0.72, cells: 12 },
  small: { confidence: 0.8, cells: 16 },
  bag: { confidence: 0.76, cells: 45 },
  // Bare feet lie where shoes would, and pass for sandals.
  shoes: { confidence: 0.75, cells: 30 },
};

const proofFor = ({ classes, isSmall }: Slot): { confidence: number; cells: number } =>
  PROOF[classes.find((name) => name === 'bag' || name === 'shoes') ?? (isSmall ? 'small' : 'garment')];

/** What the head sees a person wear: one box for each filled slot. */
export function wornItems(segmentation: Segmentation): Candidate[] {
  const settled = settleOutfit(segmentation);
  return SLOTS.flatMap((slot) => {
    const mask = maskOf(settled, slot.classes);
    const cells = slot.isOnePiece ? (islandsOf(mask, THIN_PART)[0] ?? []) : mainCells(mask, THIN_PART);
    const least = proofFor(slot);
    if (cells.length < least.cells) return [];
    const confidence = cells.reduce((sum, cell) => sum + mask.weights[cell]!, 0) / cells.length;
    return confidence < least.confidence ? [] : [{ slot, box: boxAround(cells, mask) }];
  });
}
