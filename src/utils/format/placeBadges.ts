import minBy from 'lodash/minBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import type { Box, Point } from '../../../core/api/scans';
import { areaOf, centreOf, holds } from '../../../core/boxes';
import { TOUCH } from '../theme/scales';
import type { Rect, Size } from './photoLayout';

export interface NumberedBox {
  box: Box;
  /** A point that is known to lie on the piece itself. */
  anchor?: Point;
}

/** The badge, and a little air. On a crowded photo a target shrinks to this. */
const LEAST_SIZE = 24;
const GRID = range(0.1, 1, 0.1);

const gap = (a: Point, b: Point): number => Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y));

const gridIn = ({ x, y, w, h }: Box): Point[] =>
  GRID.flatMap((down) => GRID.map((across) => ({ x: x + across * w, y: y + down * h })));

/** Where a number may lie, best first. Without an anchor, a place inside a smaller box is likely that piece's. */
function placesOn({ box, anchor }: NumberedBox, pieces: readonly NumberedBox[]): Point[] {
  const smaller = pieces.filter((other) => areaOf(other.box) < areaOf(box));
  const wanted = anchor ?? centreOf(box);
  const others = sortBy(
    gridIn(box),
    (place) => smaller.some((other) => holds(other.box, place)),
    (place) => Math.hypot(place.x - wanted.x, place.y - wanted.y),
  );
  return anchor ? [anchor, ...others] : others;
}

/**
 * A square target for each piece's number: on that piece, inside the frame and clear of the others. A piece
 * that is zoomed out of sight has none.
 */
export function placeBadges(pieces: readonly NumberedBox[], photo: Rect, frame: Size): (Rect | null)[] {
  const half = LEAST_SIZE / 2;
  const [x, y] = [-photo.left / photo.width, -photo.top / photo.height];
  const inSight = { x, y, w: frame.width / photo.width, h: frame.height / photo.height };
  const inFrame = ({ x, y }: Point): Point => ({
    x: Math.max(half, Math.min(photo.left + x * photo.width, frame.width - half)),
    y: Math.max(half, Math.min(photo.top + y * photo.height, frame.height - half)),
  });
  const anywhere = (): Point[] =>
    range(half, frame.height - half, half / 2).flatMap((y) =>
      range(half, frame.width - half, half / 2).map((x) => ({ x, y })),
    );

  const centres = new Map<NumberedBox, Point>();
  const isFree = (place: Point) => [...centres.values()].every((other) => gap(place, other) >= LEAST_SIZE);
  // A small piece has the least room to give way.
  for (const piece of sortBy(pieces, ({ box }) => areaOf(box))) {
    const places = placesOn(piece, pieces)
      .filter((place) => holds(inSight, place))
      .map(inFrame);
    const best = places[0];
    if (!best) continue;
    const nearest = () => minBy(anywhere().filter(isFree), ({ x, y }) => Math.hypot(x - best.x, y - best.y));
    centres.set(piece, places.find(isFree) ?? nearest() ?? best);
  }

  return pieces.map((piece) => {
    const centre = centres.get(piece);
    if (!centre) return null;
    const { x, y } = centre;
    const gaps = [...centres.values()].filter((other) => other !== centre).map((other) => gap(centre, other));
    const size = Math.min(TOUCH, ...gaps, 2 * Math.min(x, y, frame.width - x, frame.height - y));
    return { left: x - size / 2, top: y - size / 2, width: size, height: size };
  });
}
