import type { Box } from '../../core/api/scans.ts';
import { CATEGORY_OF_KIND } from '../../core/kinds.ts';
import type { Category } from '../../core/taxonomy.ts';
import { findItems, nameItem, type FoundItem, type Judge } from './detection/findItems.ts';
import { garmentMask, locateGarment } from './detection/garmentMask.ts';
import { segmentOutfit } from './detection/segment.ts';
import type { Segmentation } from './detection/Segmentation.ts';
import { wornItems } from './detection/wornItems.ts';
import type { Examiner } from './Examiner.ts';
import { colourName } from './likeness/colourName.ts';
import { hasPlainBackdrop } from './likeness/hasPlainBackdrop.ts';
import { kindCosines } from './likeness/kindCosines.ts';
import type { Likeness, Traits } from './likeness/Likeness.ts';
import { rivalKind } from './likeness/rivalKind.ts';
import { memoised } from './memoised.ts';
import { WHOLE_PICTURE } from './Picture.ts';
import type { Probe, ProductFacts, Sighting } from './types.ts';

/** An item whose box has a smaller share of its photo is too small to be read without cropping. */
const SUBJECT_AREA = 0.06;
/** The detector knows a hat from a belt by where it is worn, which a crop does not show. */
const NAMED_BY_PLACE: Category[] = ['accessory', 'jewellery'];

/** A shopper's photo, segmented. */
export class Outfit {
  readonly #examiner: Examiner;
  readonly #likeness: Likeness;
  readonly #segmentation: Segmentation;
  readonly #isShopLike: boolean;

  constructor(examiner: Examiner, likeness: Likeness, segmentation: Segmentation) {
    this.#examiner = examiner;
    this.#likeness = likeness;
    this.#segmentation = segmentation;
    this.#isShopLike = segmentation.scene === 'unworn' || hasPlainBackdrop(examiner.picture, segmentation);
  }

  static async read(examiner: Examiner, likeness: Likeness): Promise<Outfit> {
    return new Outfit(examiner, likeness, await segmentOutfit(examiner.segment, examiner.picture));
  }

  async detect(): Promise<Sighting[]> {
    const items = await findItems(this.#segmentation, this.#judge);
    return Promise.all(items.map((item) => this.#describe(item)));
  }

  async detectAs(category: Category): Promise<Sighting> {
    const box = locateGarment(this.#segmentation, category);
    return this.#describe({ category, box, kind: nameItem(category, await this.#judge(box)) });
  }

  async probes({ category, kind, box }: Sighting): Promise<Probe[]> {
    const traits = await this.#traits(category, box);
    const readings: ProductFacts[] = [{ category, kind }];
    const rival = rivalKind(category, kindCosines(traits.embedding));
    // A top under a coat looks like a coat too, but there the coat is an item of its own.
    if (rival && !wornItems(this.#segmentation).some(({ slot }) => slot.kinds.includes(rival))) {
      readings.push({ category: CATEGORY_OF_KIND[rival], kind: rival });
    }
    return readings.map((facts) => ({
      category: facts.category,
      vector: this.#likeness.itemVector(traits, facts),
    }));
  }

  /** What SigLIP reads. A photo like a shop's is read whole, as shops' are, so that its own product is found. */
  #frameOf(box: Box): Box {
    return this.#isShopLike && box.w * box.h >= SUBJECT_AREA ? WHOLE_PICTURE : box;
  }

  readonly #judge: Judge = async (box) => kindCosines(await this.#examiner.embed(this.#frameOf(box)));

  readonly #traits = memoised((category: Category, box: Box): Promise<Traits> =>
    this.#examiner.traits(this.#frameOf(box), garmentMask(this.#segmentation, category, box)),
  );

  async #describe(item: FoundItem): Promise<Sighting> {
    const { category, box } = item;
    const { embedding, colours } = await this.#traits(category, box);
    const kind = NAMED_BY_PLACE.includes(category)
      ? item.kind
      : this.#likeness.kindChances(category, embedding).likeliest();
    const colour = colourName(colours);
    return {
      category,
      kind,
      box,
      colour,
      description: `${colour[0]!.toUpperCase()}${colour.slice(1)} ${kind}`,
    };
  }
}
