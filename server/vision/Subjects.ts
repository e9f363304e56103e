import type { Target } from '../../core/api/pointing.ts';
import type { Box, Point } from '../../core/api/scans.ts';
import { boxAround, centreOf, findSamePiece, holds, overlapOf } from '../../core/boxes.ts';
import { CLASSES, ITEM_CLASSES } from './detection/classes.ts';
import { cutOut } from './detection/cutOut.ts';
import type { Figure } from './detection/findFigures.ts';
import { totalWeight, weightIn } from './detection/Mask.ts';
import {
  around,
  frameAround,
  glanceAt,
  segmentOutfit,
  segmentPerson,
  type HeadOutputs,
} from './detection/segment.ts';
import { maskOf } from './detection/Segmentation.ts';
import { personAt, survey, type Survey } from './detection/survey.ts';
import type { FeatureExtractor } from './FeatureExtractor.ts';
import { isScenery } from './likeness/isScenery.ts';
import { memoised } from './memoised.ts';
import { Subject } from './Subject.ts';
import type { Detection } from './types.ts';

const MOST_OF_IT = 0.7;
/** How far a finger may miss, as a share of the photo's longer side. */
const FINGER = 0.015;

/** The people and pieces of a shopper's photo. It says which a question is about, and segments only those. */
export class Subjects {
  readonly #extractor: FeatureExtractor;
  readonly #survey: Survey;

  constructor(extractor: FeatureExtractor, found: Survey) {
    this.#extractor = extractor;
    this.#survey = found;
  }

  static async find(extractor: FeatureExtractor, glance: HeadOutputs): Promise<Subjects> {
    return new Subjects(extractor, await survey(extractor.segment, extractor.picture, glance));
  }

  /** Those who are large enough to shop. A collage has nobody. */
  people(): Box[] {
    const { people, pieces } = this.#survey;
    return pieces.length > 0 ? [] : people.filter(({ isProminent }) => isProminent).map(({ box }) => box);
  }

  /** Of a collage or a flat lay. */
  pieces(): Box[] {
    return this.#survey.pieces.map(({ box }) => box);
  }

  /** By number, the most prominent first. Number 0 also stands for a photo without people. */
  readonly person = memoised(async (number: number): Promise<Subject> => {
    const { segment, picture } = this.#extractor;
    const { people, pieces, glance } = this.#survey;
    const person = people[number];
    const isAlone = number === 0 && pieces.length === 0 && this.people().length <= 1;
    const segmentation = await (person && !isAlone
      ? segmentPerson(segment, picture, person)
      : segmentOutfit(segment, picture, glance));
    return new Subject(this.#extractor, segmentation, { isAlone });
  });

  /** A box that is cut out and read as a photo of its own, as a shop's is. */
  readonly cutOut = memoised(async (box: Box): Promise<Subject> => {
    const { pieces } = this.#survey;
    const isFound = pieces.some((piece) => piece.box === box);
    const neighbours = isFound ? pieces.filter((piece) => piece.box !== box).map(({ mask }) => mask) : [];
    const { picture, frame } = await cutOut(this.#extractor.picture, box, neighbours);
    const extractor = this.#extractor.on(picture);
    const glance = await glanceAt(extractor.segment, picture);
    // With no floor or hanger to go by, the garment head takes a cut-out for a part of someone's outfit.
    const scene = glance.layout.arrangement === 'people' ? glance.scene : 'unworn';
    return new Subject(extractor, { ...glance, scene }, { isAlone: true, region: frame });
  });

  /** The number of the person whose box is most like this one. */
  personLike(box: Box): number | undefined {
    const overlaps = this.#survey.people.map((person) => overlapOf(person.box, box));
    const best = Math.max(0, ...overlaps);
    return best > 0 ? overlaps.indexOf(best) : undefined;
  }

  /** Someone who is too far away for a glance at the whole photo. */
  async personAfar(point: Point): Promise<Subject | undefined> {
    const { segment, picture } = this.#extractor;
    if (this.#survey.people.some(({ box }) => holds(box, point))) return undefined;
    const person = await personAt(segment, picture, point);
    return (
      person &&
      new Subject(this.#extractor, await segmentPerson(segment, picture, person), { isAlone: false })
    );
  }

  /** The collage's piece that is pointed at, or else the numbers of the people who may wear what is there. */
  at(target: Target): { piece: Box | undefined; wearers: number[] } {
    const { pieces } = this.#survey;
    const box = 'box' in target ? target.box : around(target.point, FINGER, this.#extractor.picture);
    const piece = 'box' in target ? findSamePiece({ box }, pieces) : heaviestIn(box, pieces)[0];
    return { piece: piece?.box, wearers: piece ? [] : this.#wearersOf(box) };
  }

  /** Whether a box holds only ground, walls or sky. A thin belt looks like those too, but it lies on someone. */
  async isBackground(box: Box): Promise<boolean> {
    const { glance } = this.#survey;
    // A box may be smaller than the glance's cells.
    const near = boxAround([box, around(centreOf(box), FINGER, this.#extractor.picture)]);
    const isEmpty =
      weightIn(maskOf(glance, ['background']), near) >= MOST_OF_IT * weightIn(maskOf(glance, CLASSES), near);
    return isEmpty && isScenery(await this.#extractor.embed(box));
  }

  /** The one in which an item is read, whichever detector boxed it. */
  async of({ box, statedBy }: Detection): Promise<Subject> {
    if (statedBy?.box && this.#isPartOfLone(box)) return this.cutOut(box);
    const { piece, wearers } = this.at({ box });
    let likeliest: Subject | undefined;
    for (const wearer of wearers) {
      const person = await this.person(wearer);
      if (findSamePiece({ box }, person.worn)) return person;
      if (holds(person.segmentation.region, centreOf(box))) likeliest ??= person;
    }
    return likeliest ?? this.cutOut(piece ?? box);
  }

  /** Claude or the shopper may see several pieces where we see one, and then the whole photo is none of them. */
  #isPartOfLone(box: Box): boolean {
    const { glance, people, pieces } = this.#survey;
    if (people.length + pieces.length > 0 || glance.scene === 'worn') return false;
    const clothing = maskOf(glance, ITEM_CLASSES);
    return weightIn(clothing, box) < MOST_OF_IT * totalWeight(clothing);
  }

  /** The numbers of the people who may wear what is in a box, likeliest first. */
  #wearersOf(box: Box): number[] {
    const { people, pieces } = this.#survey;
    if (people.length <= 1 && pieces.length === 0) return [0];
    const near = people.filter((person) =>
      holds(frameAround(person.box, this.#extractor.picture), centreOf(box)),
    );
    return [...new Set([...heaviestIn(box, near), ...near])].map((person) => people.indexOf(person));
  }
}

/** The figures that reach into a box, the one that fills most of it first. */
function heaviestIn<Found extends Figure>(box: Box, figures: Found[]): Found[] {
  return figures
    .map((figure) => ({ figure, weight: weightIn(figure.mask, box) }))
    .filter(({ weight }) => weight > 0)
    .sort((a, b) => b.weight - a.weight)
    .map(({ figure }) => figure);
}
