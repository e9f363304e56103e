import clamp from 'lodash/clamp';
import minBy from 'lodash/minBy';
import range from 'lodash/range';
import { TOUCH } from '../theme/scales';
import type { Rect, Size } from './plateLayout';

/** On a crowded photo the targets shrink, at last to the badge itself, before any number leaves its box. */
const LEAST_SIZE = 26;
const SIZES = [TOUCH, 34, LEAST_SIZE];

/** Places on a box's outline, as fractions of it: the corners, then the middles of the sides. */
const OUTLINE = [
  [0, 0],
  [1, 0],
  [0, 1],
  [1, 1],
  [0, 0.5],
  [1, 0.5],
] as const;

/** A number on the very corner of a box smaller than this would hide what is in it. */
const SMALL_BOX = 44;
const STEP_ASIDE = 8;

const overlap = (a: Rect, b: Rect): boolean =>
  Math.abs(a.left - b.left) < a.width && Math.abs(a.top - b.top) < a.height;

function spotsOnOutline({ left, top, width, height }: Rect, frame: Size, size: number): Rect[] {
  const aside = Math.min(width, height) < SMALL_BOX ? STEP_ASIDE : 0;
  return OUTLINE.map(([x, y]) => ({
    left: clamp(left - aside + x * (width + 2 * aside) - size / 2, 0, frame.width - size),
    top: clamp(top - aside + y * (height + 2 * aside) - size / 2, 0, frame.height - size),
    width: size,
    height: size,
  }));
}

const spotsAnywhere = (frame: Size, size: number): Rect[] =>
  range(0, frame.height - size, size / 4).flatMap((top) =>
    range(0, frame.width - size, size / 4).map((left) => ({ left, top, width: size, height: size })),
  );

/** Null if a number finds no room on its box, unless the size is the least: then it goes as near as it can. */
function placeAtSize(boxes: readonly Rect[], frame: Size, size: number): Rect[] | null {
  const placed: Rect[] = [];
  const isFree = (spot: Rect) => !placed.some((other) => overlap(spot, other));
  for (const box of boxes) {
    const distance = ({ left, top }: Rect) =>
      Math.hypot(left + size / 2 - box.left, top + size / 2 - box.top);
    const spot =
      spotsOnOutline(box, frame, size).find(isFree) ??
      (size === LEAST_SIZE ? minBy(spotsAnywhere(frame, size).filter(isFree), distance) : undefined);
    if (!spot) return size === LEAST_SIZE ? placed : null;
    placed.push(spot);
  }
  return placed;
}

/** A square target for each box's number, inside the frame and clear of the others. */
export function placeBadges(boxes: readonly Rect[], frame: Size): Rect[] {
  return SIZES.reduce<Rect[] | null>((found, size) => found ?? placeAtSize(boxes, frame, size), null) ?? [];
}
