import clamp from 'lodash/clamp';
import minBy from 'lodash/minBy';
import range from 'lodash/range';
import type { Box } from '../../../core/api/scans';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  left: number;
  top: number;
}

export type Rect = Point & Size;

export const WHOLE_PHOTO: Box = { x: 0, y: 0, w: 1, h: 1 };

/** Enlarging a small item further would only show its pixels. */
const MOST_ZOOM = 4;

/** The boxes together, with room for a face above them and some air around them. */
export function outfitBox(boxes: readonly Box[]): Box {
  if (boxes.length === 0) return WHOLE_PHOTO;
  const [left, right] = [Math.min(...boxes.map(({ x }) => x)), Math.max(...boxes.map(({ x, w }) => x + w))];
  const [top, bottom] = [Math.min(...boxes.map(({ y }) => y)), Math.max(...boxes.map(({ y, h }) => y + h))];
  const [x, y] = [Math.max(0, left - 0.04), Math.max(0, top - 0.22)];
  return { x, y, w: Math.min(1, right + 0.04) - x, h: Math.min(1, bottom + 0.04) - y };
}

/** Where to draw the whole photo so that `focus` shows in full, as large as fits, near the frame's middle. */
export function placePhoto(photo: Size, frame: Size, focus: Box): Rect {
  const cover = Math.max(frame.width / photo.width, frame.height / photo.height);
  const fit = Math.min(frame.width / (photo.width * focus.w), frame.height / (photo.height * focus.h));
  const scale = Math.min(fit, cover * MOST_ZOOM);
  const [width, height] = [photo.width * scale, photo.height * scale];
  const offset = (room: number, length: number, middle: number) =>
    length <= room ? (room - length) / 2 : clamp(room / 2 - middle * length, room - length, 0);
  return {
    left: offset(frame.width, width, focus.x + focus.w / 2),
    top: offset(frame.height, height, focus.y + focus.h / 2),
    width,
    height,
  };
}

export const placeBox = ({ x, y, w, h }: Box, photo: Rect): Rect => ({
  left: photo.left + x * photo.width,
  top: photo.top + y * photo.height,
  width: w * photo.width,
  height: h * photo.height,
});

/**
 * A square of `size` for each box's number, inside the frame and clear of the others: on a corner of its
 * box where one is free, and otherwise at the free spot nearest to the box.
 */
export function placeBadges(boxes: readonly Rect[], frame: Size, size: number): Point[] {
  const spots = () =>
    range(0, frame.height - size + 1, size / 4).flatMap((top) =>
      range(0, frame.width - size + 1, size / 4).map((left) => ({ left, top })),
    );
  const centredOn = (x: number, y: number): Point => ({
    left: clamp(x - size / 2, 0, frame.width - size),
    top: clamp(y - size / 2, 0, frame.height - size),
  });
  const placed: Point[] = [];
  const isFree = (spot: Point) =>
    placed.every(({ left, top }) => Math.abs(left - spot.left) >= size || Math.abs(top - spot.top) >= size);

  for (const { left, top, width, height } of boxes) {
    // A number on the very corner of a small box would hide what is in it.
    const away = Math.min(width, height) < size ? size / 5 : 0;
    const [x1, x2, y1, y2] = [left - away, left + width + away, top - away, top + height + away];
    const first = centredOn(x1, y1);
    const corners = [first, centredOn(x2, y1), centredOn(x1, y2), centredOn(x2, y2)];
    const distance = (spot: Point) => Math.hypot(spot.left - first.left, spot.top - first.top);
    placed.push(corners.find(isFree) ?? minBy(spots().filter(isFree), distance) ?? first);
  }
  return placed;
}
