import type { Box } from '../../../core/api/scans.ts';
import type { Picture } from '../Picture.ts';
import type { Mask } from './Mask.ts';

const SIDE = 48;
const RIM_POINTS_A_SIDE = 16;
/** The piece itself may cross the rim, so a colour must be there this often to count as the surroundings'. */
const USUAL = 4;
/** The share of the box that is taken to be surely the piece. */
const SUREST = 0.1;

/** A mask for a piece that the head does not see, such as a necklace: whatever in its box is unlike the box's rim. */
export function standingOut(picture: Picture, box: Box): Mask {
  const at = (across: number, down: number): Uint8Array =>
    picture.rgbAt(box.x + across * box.w, box.y + down * box.h);
  const rim = Array.from({ length: RIM_POINTS_A_SIDE }, (_, point) => {
    const along = (point + 0.5) / RIM_POINTS_A_SIDE;
    return [at(along, 0), at(along, 1), at(0, along), at(1, along)];
  }).flat();
  const distances = Float32Array.from({ length: SIDE * SIDE }, (_, cell) => {
    const [red, green, blue] = at(((cell % SIDE) + 0.5) / SIDE, (Math.floor(cell / SIDE) + 0.5) / SIDE);
    const toRim = Float32Array.from(
      rim,
      (rgb) => (rgb[0]! - red!) ** 2 + (rgb[1]! - green!) ** 2 + (rgb[2]! - blue!) ** 2,
    );
    return 1 + Math.sqrt(toRim.sort()[USUAL]!);
  });
  const far = distances.toSorted()[Math.floor((1 - SUREST) * distances.length)]!;
  return {
    region: box,
    width: SIDE,
    height: SIDE,
    weights: distances.map((distance) => Math.min(1, distance / far)),
  };
}
