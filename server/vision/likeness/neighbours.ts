// Keeps one piece of an outfit from bleeding into another.
import type { Box } from '../../../core/api/scans.ts';
import { GARMENT_CATEGORIES, SMALL_CATEGORIES, type Category } from '../../../core/taxonomy.ts';
import type { CellClass } from '../detection/classes.ts';
import { weightAt, weightIn, within, type Mask } from '../detection/Mask.ts';
import { maskOf, type Segmentation } from '../detection/Segmentation.ts';
import type { Proposal } from '../detection/wornItems.ts';
import type { Tensor } from '../runtime/passes.ts';
import { clothDistance, type Lab } from './lab.ts';

export interface Neighbours {
  /** What is carried before a garment. SigLIP's patches all see each other, so its print would pass to the garment. */
  inFront?: Mask;
  /** What a thin piece lies on. Such a piece is narrower than its mask, which takes in some of that. */
  behind?: Mask;
}

const CARRIED: CellClass[] = ['bag', 'scarf'];
const LAIN_ON: CellClass[] = ['skin', 'top', 'trousers', 'skirt', 'dress', 'outerwear'];
/** Of the garment's own size. Anything smaller does no harm. */
const LEAST_IN_FRONT = 0.08;
/** Of the photo. */
const REACH = 0.02;

export function neighboursOf(
  segmentation: Segmentation,
  worn: readonly Proposal[],
  { category, box, mask }: { category: Category; box: Box; mask: Mask },
): Neighbours {
  if (segmentation.scene !== 'worn') return {};
  if (SMALL_CATEGORIES.includes(category)) {
    const around = { x: box.x - REACH, y: box.y - REACH, w: box.w + 2 * REACH, h: box.h + 2 * REACH };
    return { behind: within(maskOf(segmentation, LAIN_ON), around) };
  }
  if (!GARMENT_CATEGORIES.includes(category)) return {};
  const carried = CARRIED.filter((name) => worn.some(({ slot }) => slot.classes.includes(name)));
  const inFront = maskOf(segmentation, carried);
  return weightIn(inFront, box) > LEAST_IN_FRONT * weightIn(mask, box) ? { inFront } : {};
}

/** A little under a half, so that no rim is left. */
const PAINTED_FROM = 0.35;

/** Paints over what the mask covers in a crop of `box`, in the median colour of the `cloth` pixels. */
export function paintOver(
  { data, dims }: Tensor<Uint8Array>,
  box: Box,
  mask: Mask,
  cloth: Uint8Array[],
): void {
  const paint = [0, 1, 2].map(
    (channel) => Uint8Array.from(cloth, (rgb) => rgb[channel]!).sort()[cloth.length >> 1]!,
  );
  const [, height = 0, width = 0] = dims;
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const weight = weightAt(
        mask,
        box.x + (box.w * (column + 0.5)) / width,
        box.y + (box.h * (row + 0.5)) / height,
      );
      if (weight > PAINTED_FROM) data.set(paint, 3 * (row * width + column));
    }
  }
}

const ALIKE = 14;
const COMPARE_EVERY = 10;
/** Some are kept, or a black belt on black trousers would be left with only its buckle. */
const LEAST_KEPT = 0.3;

/** Thins out those of a piece's colours that are as common in what lies behind it. */
export function withoutBehind(colours: Lab[], behind: Lab[]): Lab[] {
  if (behind.length === 0) return colours;
  const shareAmong = (all: Lab[]): ((colour: Lab) => number) => {
    const some = all.filter((_, index) => index % COMPARE_EVERY === 0);
    return (colour) =>
      (some.filter((other) => clothDistance(colour, other) < ALIKE).length + 0.5) / some.length;
  };
  const [inPiece, inBehind] = [shareAmong(colours), shareAmong(behind)];
  let due = 0;
  return colours.filter((colour) => {
    const before = Math.floor(due);
    due += Math.max(LEAST_KEPT, 1 - inBehind(colour) / inPiece(colour));
    return Math.floor(due) > before;
  });
}
