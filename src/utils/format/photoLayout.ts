import clamp from 'lodash/clamp';
import type { Box, Point } from '../../../core/api/scans';
import { boxAround, centreOf } from '../../../core/boxes';

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  left: number;
  top: number;
}

export const WHOLE_PHOTO: Box = { x: 0, y: 0, w: 1, h: 1 };

/** Enlarging a small item further would only show its pixels. */
const MOST_ZOOM = 4;

/** The boxes together, with room for a face above them and some air around them. */
export function outfitBox(boxes: readonly Box[]): Box {
  if (boxes.length === 0) return WHOLE_PHOTO;
  const all = boxAround(boxes);
  const [x, y] = [Math.max(0, all.x - 0.04), Math.max(0, all.y - 0.22)];
  return { x, y, w: Math.min(1, all.x + all.w + 0.04) - x, h: Math.min(1, all.y + all.h + 0.04) - y };
}

/** Puts a point of the photo near the frame's middle, leaving no gap at an edge that the photo could cover. */
export function centredOn({ x, y }: Point, { width, height }: Size, frame: Size): Rect {
  const offset = (room: number, length: number, middle: number) =>
    length <= room ? (room - length) / 2 : clamp(room / 2 - middle * length, room - length, 0);
  return { left: offset(frame.width, width, x), top: offset(frame.height, height, y), width, height };
}

/** Where to draw the whole photo so that `focus` shows in full, as large as fits, near the frame's middle. */
export function placePhoto(photo: Size, frame: Size, focus: Box): Rect {
  const cover = Math.max(frame.width / photo.width, frame.height / photo.height);
  const fit = Math.min(frame.width / (photo.width * focus.w), frame.height / (photo.height * focus.h));
  const scale = Math.min(fit, cover * MOST_ZOOM);
  return centredOn(centreOf(focus), { width: photo.width * scale, height: photo.height * scale }, frame);
}

export const placeBox = ({ x, y, w, h }: Box, photo: Rect): Rect => ({
  left: photo.left + x * photo.width,
  top: photo.top + y * photo.height,
  width: w * photo.width,
  height: h * photo.height,
});
