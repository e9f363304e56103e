import clamp from 'lodash/clamp';
import type { Box, Point } from '../../../core/api/scans';
import { boxAround } from '../../../core/boxes';
import { centredOn, placePhoto, WHOLE_PHOTO, type Rect, type Size } from '../../utils/format/photoLayout';

/** How far the photo is enlarged, and which point of it is in the middle of the frame. */
export interface Zoom {
  scale: number;
  centre: Point;
}

export const NO_ZOOM: Zoom = { scale: 1, centre: { x: 0.5, y: 0.5 } };
export const MOST_SCALE = 6;

/** Where the photo lies. */
export function placeZoomed(photo: Size, frame: Size, { scale, centre }: Zoom): Rect {
  const whole = placePhoto(photo, frame, WHOLE_PHOTO);
  return centredOn(centre, { width: whole.width * scale, height: whole.height * scale }, frame);
}

/** A place in the frame, as fractions of the photo. It can lie outside it. */
export const onPhotoAt = ({ x, y }: Point, placed: Rect): Point => ({
  x: (x - placed.left) / placed.width,
  y: (y - placed.top) / placed.height,
});

/** Enlarges by `factor`, and brings what lay under the fingers at `from` to where they are now. */
export function pinched(photo: Size, frame: Size, zoom: Zoom, factor: number, from: Point, to: Point): Zoom {
  const before = placeZoomed(photo, frame, zoom);
  const held = onPhotoAt(from, before);
  const scale = clamp(zoom.scale * factor, 1, MOST_SCALE);
  const growth = scale / zoom.scale;
  const centre = {
    x: held.x + (frame.width / 2 - to.x) / (before.width * growth),
    y: held.y + (frame.height / 2 - to.y) / (before.height * growth),
  };
  return { scale, centre };
}

/** The part of the photo between two places in the frame. */
export const boxBetween = (corners: readonly Point[], placed: Rect): Box =>
  boxAround(
    corners
      .map((corner) => onPhotoAt(corner, placed))
      .map(({ x, y }) => ({ x: clamp(x, 0, 1), y: clamp(y, 0, 1), w: 0, h: 0 })),
  );
