import type { Box } from '../../../core/api/scans.ts';
import { CLASSES } from './classes.ts';
import { boxAround, islandsOf, type Mask } from './Mask.ts';
import { maskOf, type Segmentation } from './Segmentation.ts';

/** A person, or a piece that nobody wears. */
export interface Figure {
  box: Box;
  mask: Mask;
}

/** Largest first. */
export function findFigures(segmentation: Segmentation): Figure[] {
  const all = maskOf(segmentation, CLASSES.slice(1));
  return islandsOf(all, 0.3).map((cells) => {
    const weights = new Float32Array(all.weights.length);
    for (const cell of cells) weights[cell] = 1;
    return { box: boxAround(cells, all), mask: { ...all, weights } };
  });
}
