import type { Box } from '../../../core/api/scans.ts';
import { SLOTS, type Slot } from './classes.ts';
import { GARMENTS, reweighed, settleOutfit } from './settleOutfit.ts';
import { boxAround, islandsOf, mainCells, THIN_PART } from './Mask.ts';
import { maskOf, type Segmentation } from './Segmentation.ts';

export interface Proposal {
  slot: Slot;
  box: Box;
}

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

interface Reading extends Proposal {
  weight: number;
  isSure: boolean;
}

function readSlot(segmentation: Segmentation, slot: Slot): Reading[] {
  const mask = maskOf(segmentation, slot.classes);
  const cells = slot.isOnePiece ? (islandsOf(mask, THIN_PART)[0] ?? []) : mainCells(mask, THIN_PART);
  const least = proofFor(slot);
  if (cells.length < least.cells) return [];
  const weight = cells.reduce((sum, cell) => sum + mask.weights[cell]!, 0);
  return [{ slot, box: boxAround(cells, mask), weight, isSure: weight >= least.confidence * cells.length }];
}

/** Two garments in doubt are mostly one piece of cloth, so the lesser gives way, or there would be neither. */
function sureItems(segmentation: Segmentation): Proposal[] {
  const readings = SLOTS.flatMap((slot) => readSlot(segmentation, slot));
  const [lesser, rival] = readings
    .filter(({ slot, isSure }) => !isSure && GARMENTS.includes(slot.classes[0]!))
    .sort((a, b) => a.weight - b.weight);
  if (lesser && rival)
    return sureItems(reweighed(segmentation, (garment) => Number(!lesser.slot.classes.includes(garment))));
  return readings.filter(({ isSure }) => isSure).map(({ slot, box }) => ({ slot, box }));
}

/** What the head sees a person wear: one box for each filled slot. */
export const wornItems = (segmentation: Segmentation): Proposal[] => sureItems(settleOutfit(segmentation));
