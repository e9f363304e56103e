import type { Target } from '../../core/api/pointing.ts';
import type { Box, Point } from '../../core/api/scans.ts';
import { areaOf, findSamePiece } from '../../core/boxes.ts';
import { describePiece } from '../../core/colours.ts';
import { aspectsOf, type Cut } from '../../core/cut.ts';
import { CATEGORY_OF_KIND, KINDS, type Kind } from '../../core/kinds.ts';
import { SMALL_CATEGORIES, type Category } from '../../core/taxonomy.ts';
import { categoryOf } from './detection/classes.ts';
import { cutInView } from './detection/cutInView.ts';
import { findItems, findPointed, nameItem, type FoundItem, type Judge } from './detection/findItems.ts';
import { garmentMask, isOverlooked, locateGarment } from './detection/garmentMask.ts';
import { deepestPoint, type Mask } from './detection/Mask.ts';
import type { Segmentation } from './detection/Segmentation.ts';
import { standingOut } from './detection/standingOut.ts';
import { wornItems, type Candidate } from './detection/wornItems.ts';
import type { Examiner } from './Examiner.ts';
import { Colouring } from './likeness/Colouring.ts';
import { hasPlainBackdrop } from './likeness/hasPlainBackdrop.ts';
import { kindCosines } from './likeness/kindCosines.ts';
import { NAMED_BY_PLACE, sureCut, type Likeness } from './likeness/Likeness.ts';
import { neighboursOf } from './likeness/neighbours.ts';
import { rivalKinds } from './likeness/rivalKinds.ts';
import type { Traits } from './likeness/Traits.ts';
import { withSurroundings } from './likeness/withSurroundings.ts';
import { memoised } from './memoised.ts';
import { WHOLE_PICTURE } from './Picture.ts';
import type { Probe, Sighting } from './types.ts';

/** An item whose box has a smaller share of its photo is too small to be read without cropping. */
const SUBJECT_AREA = 0.06;
/** An item with a larger share is what the photo is of, whatever lies behind it. */
const CLOSE_UP_AREA = 0.6;
/** Beside a piece that is this much larger, the whole picture would show mostly that one. */
const LESSER_PIECE = 0.7;

/** One person of a shopper's photo, or its only item, segmented. */
export class Outfit {
  readonly #examiner: Examiner;
  readonly #likeness: Likeness;
  readonly #segmentation: Segmentation;
  readonly #worn: Candidate[];
  readonly #isShopLike: boolean;

  constructor(examiner: Examiner, likeness: Likeness, segmentation: Segmentation, isAlone: boolean) {
    this.#examiner = examiner;
    this.#likeness = likeness;
    this.#segmentation = segmentation;
    this.#worn = wornItems(segmentation);
    this.#isShopLike =
      isAlone && (segmentation.scene === 'unworn' || hasPlainBackdrop(examiner.picture, segmentation));
  }

  async detect(): Promise<Sighting[]> {
    const items = await findItems(this.#segmentation, this.#worn, this.#judge);
    return Promise.all(items.map((item) => this.#describe(item)));
  }

  async detectAs(category: Category): Promise<Sighting> {
    const guess = locateGarment(this.#segmentation, category);
    // A close-up of an earring is about the earring, even when the detector sees only a face.
    const isSpeck = areaOf(guess) < SUBJECT_AREA && !this.#wears(KINDS[category]);
    const box = isSpeck ? WHOLE_PICTURE : guess;
    return this.#describe({ category, box, kind: nameItem(category, await this.#judge.item(category, box)) });
  }

  async detectAt(target: Target): Promise<Sighting | null> {
    const item = await findPointed(this.#segmentation, target, this.#judge);
    return item ? this.#describe(item) : null;
  }

  hasItemIn(box: Box): boolean {
    return findSamePiece({ box }, this.#worn) !== undefined;
  }

  anchorOf({ category, box }: Pick<Sighting, 'category' | 'box'>): Point {
    return deepestPoint(this.#maskOf(category, box));
  }

  async cutOf(sighting: Sighting): Promise<Cut> {
    return sureCut(await this.#traitsOf(sighting), sighting);
  }

  async probes(sighting: Sighting): Promise<Probe[]> {
    const { category, statedBy } = sighting;
    const traits = await this.#traitsOf(sighting);
    const readings = [sighting];
    // A top under a coat looks like a coat too, but there the coat is an item of its own.
    const rival = rivalKinds(category, kindCosines(traits.embedding)).find((kind) => !this.#wears([kind]));
    if (rival && statedBy?.kind !== 'shopper') {
      readings.push({ ...sighting, category: CATEGORY_OF_KIND[rival], kind: rival });
    }
    return readings.map((reading) => ({
      category: reading.category,
      vector: this.#likeness.itemVector(traits, reading),
    }));
  }

  /** Where Claude has boxed a piece that we have too, our own box is read, since that one is embedded already. */
  #traitsOf({ category, box, statedBy }: Sighting): Promise<Traits> {
    const own = this.#worn.map((piece) => ({ box: piece.box, category: categoryOf(piece.slot) }));
    const agreed = statedBy?.box === 'claude' ? findSamePiece({ category, box }, own) : undefined;
    return this.#traits(category, agreed?.box ?? box);
  }

  #wears(kinds: readonly Kind[]): boolean {
    return this.#worn.some(({ slot }) => slot.kinds.some((kind) => kinds.includes(kind)));
  }

  /** What SigLIP reads. A photo like a shop's is read whole, as shops' are, so that its own product is found. */
  #frameOf(category: Category, box: Box): Box {
    const isOutshone = this.#worn.some((other) => areaOf(box) < LESSER_PIECE * areaOf(other.box));
    if (areaOf(box) >= (this.#isShopLike && !isOutshone ? SUBJECT_AREA : CLOSE_UP_AREA)) return WHOLE_PICTURE;
    return withSurroundings(box, category, this.#examiner.picture);
  }

  readonly #judge: Judge = {
    item: async (category, box) => kindCosines((await this.#traits(category, box)).embedding),
    wholePicture: async () => kindCosines(await this.#examiner.embed(WHOLE_PICTURE)),
  };

  readonly #isOverlooked = memoised((category: Category, box: Box): boolean =>
    isOverlooked(this.#segmentation, category, box),
  );

  readonly #maskOf = memoised((category: Category, box: Box): Mask =>
    box !== WHOLE_PICTURE && this.#isOverlooked(category, box)
      ? standingOut(this.#examiner.picture, box)
      : garmentMask(this.#segmentation, category, box),
  );

  readonly #traits = memoised(async (category: Category, box: Box): Promise<Traits> => {
    const mask = this.#maskOf(category, box);
    const neighbours = neighboursOf(this.#segmentation, this.#worn, { category, box, mask });
    // What the head has overlooked is named by SigLIP alone, which takes all its pixels.
    const isSeen = this.#segmentation.scene === 'worn' && !this.#isOverlooked(category, box);
    const isSmall = SMALL_CATEGORIES.includes(category) && isSeen;
    const traits = await this.#examiner.traits(this.#frameOf(category, box), mask, {
      ...neighbours,
      isSmall,
    });
    if (aspectsOf({ category }).length === 0) return traits;
    return { ...traits, inView: cutInView(this.#segmentation, box, this.#examiner.picture) };
  });

  async #describe(item: FoundItem): Promise<Sighting> {
    const { category, box } = item;
    const traits = await this.#traits(category, box);
    const kind = NAMED_BY_PLACE.includes(category)
      ? item.kind
      : this.#likeness.kindChances(category, traits.embedding).likeliest();
    const colour = new Colouring(traits, category).name;
    const cut = sureCut(traits, { category, kind });
    return {
      category,
      kind,
      box,
      anchor: this.anchorOf(item),
      colour,
      cut,
      description: describePiece(colour, kind, cut),
    };
  }
}
