import clamp from 'lodash/clamp';
import type { Box } from '../../../core/api/scans';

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
