import type { Box } from '../../../core/api/scans.ts';
import { CLASSES, type CellClass, type Scene } from './classes.ts';
import type { Mask } from './Mask.ts';

/** The head's reading of one region of a photo. */
export interface Segmentation {
  region: Box;
  width: number;
  height: number;
  /** For each cell, by row, the probability of each class. */
  cells: Float32Array;
  scene: Scene;
}

/** The probability that each cell is of one of the classes. */
export function maskOf({ region, width, height, cells }: Segmentation, classes: readonly CellClass[]): Mask {
  const weights = new Float32Array(width * height);
  for (const name of classes) {
    const offset = CLASSES.indexOf(name);
    for (let cell = 0; cell < weights.length; cell++)
      weights[cell]! += cells[cell * CLASSES.length + offset]!;
  }
  return { region, width, height, weights };
}
