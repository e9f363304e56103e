import type { Box, Point } from '../../core/api/scans.ts';
import { areaOf, findSamePiece } from '../../core/boxes.ts';
import { aspectsOf } from '../../core/cut.ts';
import type { Kind } from '../../core/kinds.ts';
import { SMALL_CATEGORIES, type Category } from '../../core/taxonomy.ts';
import { categoryOf } from './detection/classes.ts';
import { cutInView } from './detection/cutInView.ts';
import type { Judge } from './detection/findItems.ts';
import { garmentMask, isOverlooked } from './detection/garmentMask.ts';
import { deepestPoint, type Mask } from './detection/Mask.ts';
import type { Segmentation } from './detection/Segmentation.ts';
import { standingOut } from './detection/standingOut.ts';
import { wornItems, type Proposal } from './detection/wornItems.ts';
import type { FeatureExtractor } from './FeatureExtractor.ts';
import { hasPlainBackdrop } from './likeness/hasPlainBackdrop.ts';
import { kindCosines } from './likeness/kindCosines.ts';
import { neighboursOf } from './likeness/neighbours.ts';
import type { Traits } from './likeness/Traits.ts';
import { withSurroundings } from './likeness/withSurroundings.ts';
import { memoised } from './memoised.ts';
import { WHOLE_PICTURE } from './Picture.ts';
import type { Detection } from './types.ts';

/** An item whose box has a smaller share of its photo is too small to be read without cropping. */
export const SUBJECT_AREA = 0.06;
/** An item with a larger share is what the photo is of, whatever lies behind it. */
const CLOSE_UP_AREA = 0.6;
/** Beside a piece that is this much larger, the whole picture would show mostly that one. */
const LESSER_PIECE = 0.7;

interface Placing {
  /** Nobody and nothing else is in its picture. */
  isAlone: boolean;
  /** For a cut-out: the part of the photo that its picture stands for. */
  region?: Box;
}

/**
 * What is looked at closely, segmented: one person, a photo's only item, or a cut-out of a collage's piece. It gives
 * the traits of whatever is boxed in it, each read once. A detection's box is of the photo, and any other box is of
 * the subject's own picture, which differs only for a cut-out.
 */
export class Subject {
  readonly segmentation: Segmentation;
  /** What the garment head is sure of. */
  readonly worn: Proposal[];
  readonly #extractor: FeatureExtractor;
  readonly #region: Box;
  readonly #isShopLike: boolean;

  constructor(
    extractor: FeatureExtractor,
    segmentation: Segmentation,
    { isAlone, region = WHOLE_PICTURE }: Placing,
  ) {
    this.segmentation = segmentation;
    this.worn = wornItems(segmentation);
    this.#extractor = extractor;
    this.#region = region;
    this.#isShopLike =
      isAlone && (segmentation.scene === 'unworn' || hasPlainBackdrop(extractor.picture, segmentation));
  }

  /** From the photo to its own picture. */
  ownBox(box: Box): Box {
    if (this.#region === WHOLE_PICTURE) return box;
    const { x, y, w, h } = this.#region;
    return { x: (box.x - x) / w, y: (box.y - y) / h, w: box.w / w, h: box.h / h };
  }

  wears(kinds: readonly Kind[]): boolean {
    return this.worn.some(({ slot }) => slot.kinds.some((kind) => kinds.includes(kind)));
  }

  anchorOf({ category, box }: Pick<Detection, 'category' | 'box'>): Point {
    const { x, y } = deepestPoint(this.#maskOf(category, this.ownBox(box)));
    return { x: this.#region.x + x * this.#region.w, y: this.#region.y + y * this.#region.h };
  }

  /** Where Claude has boxed a piece that we have too, our own box is read, since that one is embedded already. */
  traitsOf({ category, box: given, statedBy }: Detection): Promise<Traits> {
    const box = this.ownBox(given);
    const own = this.worn.map((piece) => ({ box: piece.box, category: categoryOf(piece.slot) }));
    const agreed = statedBy?.box === 'claude' ? findSamePiece({ category, box }, own) : undefined;
    return this.traitsIn(category, agreed?.box ?? box);
  }

  /** What SigLIP reads. A photo like a shop's is read whole, as shops' are, so that its own product is found. */
  #frameOf(category: Category, box: Box): Box {
    const isOutshone = this.worn.some((other) => areaOf(box) < LESSER_PIECE * areaOf(other.box));
    if (areaOf(box) >= (this.#isShopLike && !isOutshone ? SUBJECT_AREA : CLOSE_UP_AREA)) return WHOLE_PICTURE;
    return withSurroundings(box, category, this.#extractor.picture);
  }

  readonly judge: Judge = {
    item: async (category, box) => kindCosines((await this.traitsIn(category, box)).embedding),
    wholePicture: async () => kindCosines(await this.#extractor.embed(WHOLE_PICTURE)),
  };

  readonly #isOverlooked = memoised((category: Category, box: Box): boolean =>
    isOverlooked(this.segmentation, category, box),
  );

  readonly #maskOf = memoised((category: Category, box: Box): Mask =>
    box !== WHOLE_PICTURE && this.#isOverlooked(category, box)
      ? standingOut(this.#extractor.picture, box)
      : garmentMask(this.segmentation, category, box),
  );

  readonly traitsIn = memoised(async (category: Category, box: Box): Promise<Traits> => {
    const mask = this.#maskOf(category, box);
    const neighbours = neighboursOf(this.segmentation, this.worn, { category, box, mask });
    // What the head has overlooked is named by SigLIP alone, which takes all its pixels.
    const isSeen = this.segmentation.scene === 'worn' && !this.#isOverlooked(category, box);
    const isSmall = SMALL_CATEGORIES.includes(category) && isSeen;
    const traits = await this.#extractor.traits(this.#frameOf(category, box), mask, {
      ...neighbours,
      isSmall,
    });
    if (aspectsOf({ category }).length === 0) return traits;
    return { ...traits, inView: cutInView(this.segmentation, box, this.#extractor.picture) };
  });
}
