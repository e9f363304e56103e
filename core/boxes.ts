import type { Box, Point } from './api/scans.ts';
import type { Kind } from './kinds.ts';
import { SMALL_CATEGORIES, type Category } from './taxonomy.ts';

export const areaOf = ({ w, h }: Box): number => w * h;

export const centreOf = ({ x, y, w, h }: Box): Point => ({ x: x + w / 2, y: y + h / 2 });

export const holds = ({ x, y, w, h }: Box, point: Point): boolean =>
  point.x >= x && point.x <= x + w && point.y >= y && point.y <= y + h;

/** The smallest box around them all. */
export function boxAround(boxes: readonly Box[]): Box {
  const [x, y] = [Math.min(...boxes.map((box) => box.x)), Math.min(...boxes.map((box) => box.y))];
  const right = Math.max(...boxes.map((box) => box.x + box.w));
  const bottom = Math.max(...boxes.map((box) => box.y + box.h));
  return { x, y, w: right - x, h: bottom - y };
}

function sharedArea(a: Box, b: Box): number {
  const width = Math.min(a.x + a.w, b.x + b.w) - Math.max(a.x, b.x);
  const height = Math.min(a.y + a.h, b.y + b.h) - Math.max(a.y, b.y);
  return Math.max(0, width) * Math.max(0, height);
}

/** Intersection over union: 1 for the same box, and 0 for two that do not meet. */
export function overlapOf(a: Box, b: Box): number {
  const shared = sharedArea(a, b);
  return shared && shared / (areaOf(a) + areaOf(b) - shared);
}

/** A box, with what it is said to hold where that is known. */
interface Boxed {
  box: Box;
  category?: Category;
  kind?: Kind | null;
}

/** Of the photo. Without it, sunglasses that are a few pixels off would hardly overlap. */
const SLACK = 0.03;
/** A jacket's box is much like that of the top under it, so boxes that are named differently must agree better. */
const LEAST_OVERLAP = { usual: 0.55, namedDifferently: 0.85 };
/** A loose box holds this share of the piece's own, and is at most twice as wide and as high. */
const LOOSE = { held: 0.85, filled: 0.25 };

const withSlack = ({ x, y, w, h }: Box): Box => ({
  x: x - SLACK,
  y: y - SLACK,
  w: w + 2 * SLACK,
  h: h + 2 * SLACK,
});

const agreement = (a: Box, b: Box): number => overlapOf(withSlack(a), withSlack(b));

/** One detector's blouse is another's shirt, but a hat is not the sunglasses under it. */
const namesAgree = (a: Boxed, b: Boxed): boolean =>
  a.category === b.category &&
  (!SMALL_CATEGORIES.includes(a.category!) || !a.kind || !b.kind || a.kind === b.kind);

/** Whether a new box is of a piece that is known already. If the two are named alike, the new one may be loose. */
export function isSamePiece(seen: Boxed, known: Boxed): boolean {
  const overlap = agreement(seen.box, known.box);
  if (!seen.category || !known.category) return overlap >= LEAST_OVERLAP.usual;
  if (!namesAgree(seen, known)) return overlap >= LEAST_OVERLAP.namedDifferently;
  const isHeld = sharedArea(seen.box, known.box) >= LOOSE.held * areaOf(known.box);
  return overlap >= (isHeld ? LOOSE.filled : LEAST_OVERLAP.usual);
}

/** Which of the known pieces a new box is of: one that is named alike if there is one, and the best fitting. */
export function findSamePiece<Known extends Boxed>(seen: Boxed, known: readonly Known[]): Known | undefined {
  const rank = (piece: Known): number => Number(namesAgree(seen, piece)) + agreement(seen.box, piece.box);
  return known.filter((piece) => isSamePiece(seen, piece)).sort((a, b) => rank(b) - rank(a))[0];
}
