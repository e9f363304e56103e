import type { Box } from '../../core/api/scans.ts';
import { overlapOf } from '../../core/boxes.ts';
import { CATEGORY_OF_KIND } from '../../core/kinds.ts';
import type { Candidate } from './detection/wornItems.ts';
import type { Sighting } from './types.ts';

/** Of the photo. Without it, sunglasses that are a few pixels off would hardly overlap. */
const SLACK = 0.03;
/** A jacket's box is much like that of the top under it, so across categories they must agree better. */
const LEAST_OVERLAP = { sameCategory: 0.55, otherCategory: 0.8 };

const loosened = ({ x, y, w, h }: Box): Box => ({
  x: x - SLACK,
  y: y - SLACK,
  w: w + 2 * SLACK,
  h: h + 2 * SLACK,
});

/** Our own box for the piece that Claude has boxed, since that one is embedded already, or else Claude's. */
export function agreedBox({ category, box }: Sighting, found: readonly Candidate[]): Box {
  const [best] = found
    .map((piece) => {
      const isSame = CATEGORY_OF_KIND[piece.slot.kinds[0]!] === category;
      const least = LEAST_OVERLAP[isSame ? 'sameCategory' : 'otherCategory'];
      return { box: piece.box, spare: overlapOf(loosened(box), loosened(piece.box)) - least };
    })
    .sort((a, b) => b.spare - a.spare);
  return best && best.spare >= 0 ? best.box : box;
}
