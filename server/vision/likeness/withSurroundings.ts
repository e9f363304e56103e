import type { Box } from '../../../core/api/scans.ts';
import type { Category } from '../../../core/taxonomy.ts';
import type { Size } from '../Picture.ts';

/** The rest are small or thin, and would be lost in what surrounds them. */
const READ_IN_PLACE: Category[] = ['top', 'bottom', 'dress', 'outerwear', 'shoes'];
/** Shares of the box's longer side. */
const MARGIN = 0.1;
const SHORTEST_SIDE = 0.8;

/**
 * What SigLIP reads of an item in an outfit. A garment's own box hides where its sleeves and its hem end, and when
 * it is a strip under a coat, squashing that to a square leaves nothing to recognise.
 */
export function withSurroundings(box: Box, category: Category, { width, height }: Size): Box {
  if (!READ_IN_PLACE.includes(category)) return box;
  const longer = Math.max(box.w * width, box.h * height);
  function widened(start: number, length: number, size: number): [start: number, length: number] {
    const half = Math.max(length * size + 2 * MARGIN * longer, SHORTEST_SIDE * longer) / size / 2;
    const [from, to] = [Math.max(0, start + length / 2 - half), Math.min(1, start + length / 2 + half)];
    return [from, to - from];
  }
  const [[x, w], [y, h]] = [widened(box.x, box.w, width), widened(box.y, box.h, height)];
  return { x, y, w, h };
}
