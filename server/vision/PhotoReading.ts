import type { Target } from '../../core/api/pointing.ts';
import type { Box, Point } from '../../core/api/scans.ts';
import { centreOf, findSamePiece, holds, overlapOf } from '../../core/boxes.ts';
import { aspectsOf, type Cut } from '../../core/cut.ts';
import type { Category } from '../../core/taxonomy.ts';
import { ITEM_CLASSES } from './detection/classes.ts';
import type { Figure } from './detection/findFigures.ts';
import { totalWeight, weightIn } from './detection/Mask.ts';
import { around, frameAround, segmentOutfit, segmentPerson, type Look } from './detection/segment.ts';
import { maskOf, type Segmentation } from './detection/Segmentation.ts';
import { personAt, survey, type Survey } from './detection/survey.ts';
import type { Examiner } from './Examiner.ts';
import type { Likeness } from './likeness/Likeness.ts';
import { memoised } from './memoised.ts';
import { Outfit } from './Outfit.ts';
import type { Picture } from './Picture.ts';
import { Piece } from './Piece.ts';
import type { Probe, Sighting } from './types.ts';

const MOST_OF_IT = 0.7;
/** How far a finger may miss, as a share of the photo's longer side. */
const FINGER = 0.015;

/** A shopper's photo. It finds who or what a question is about, and looks closely only at that. */
export class PhotoReading {
  readonly #examiner: Examiner;
  readonly #examine: (picture: Picture) => Examiner;
  readonly #likeness: Likeness;
  readonly #survey: Survey;

  constructor(
    examiner: Examiner,
    examine: (picture: Picture) => Examiner,
    likeness: Likeness,
    found: Survey,
  ) {
    this.#examiner = examiner;
    this.#examine = examine;
    this.#likeness = likeness;
    this.#survey = found;
  }

  static async open(
    picture: Picture,
    glance: Look,
    examine: (picture: Picture) => Examiner,
    likeness: Likeness,
  ): Promise<PhotoReading> {
    const examiner = examine(picture);
    return new PhotoReading(examiner, examine, likeness, await survey(examiner.segment, picture, glance));
  }

  people(): Box[] {
    const { people, pieces } = this.#survey;
    return pieces.length > 0 ? [] : people.filter(({ isProminent }) => isProminent).map(({ box }) => box);
  }

  async detect(): Promise<Sighting[]> {
    const pieces = this.#survey.pieces.map(async ({ box }) => (await this.#pieceIn(box)).detect());
    const found = (await Promise.all(pieces)).filter((sighting) => sighting !== null);
    return pieces.length > 0 ? found : (await this.#outfit(0)).detect();
  }

  async detectAs(category: Category): Promise<Sighting> {
    const pieces = this.#survey.pieces.length > 0 ? await this.detect() : [];
    return pieces.find((piece) => piece.category === category) ?? (await this.#outfit(0)).detectAs(category);
  }

  async detectPerson(box: Box): Promise<Sighting[]> {
    const overlaps = this.#survey.people.map((person) => overlapOf(person.box, box));
    const best = Math.max(0, ...overlaps);
    return best > 0 ? (await this.#outfit(overlaps.indexOf(best))).detect() : [];
  }

  async detectAt(target: Target): Promise<Sighting | null> {
    const box = 'box' in target ? target.box : around(target.point, FINGER, this.#examiner.picture);
    const piece =
      'box' in target ? findSamePiece({ box }, this.#survey.pieces) : heaviestIn(box, this.#survey.pieces)[0];
    if (piece) return (await this.#pieceIn(piece.box)).detect();
    for (const wearer of this.#wearersOf(box)) {
      const sighting = await (await this.#outfit(wearer)).detectAt(target);
      if (sighting) return sighting;
    }
    return 'box' in target ? (await this.#pieceIn(box)).detect() : this.#detectAfar(target.point);
  }

  /** On someone too far away for a glance at the whole photo. */
  async #detectAfar(point: Point): Promise<Sighting | null> {
    const { segment, picture } = this.#examiner;
    if (this.#survey.people.some(({ box }) => holds(box, point))) return null;
    const person = await personAt(segment, picture, point);
    if (!person) return null;
    const segmentation = await segmentPerson(segment, picture, person);
    return new Outfit(this.#examiner, this.#likeness, segmentation, false).detectAt({ point });
  }

  async probes(sighting: Sighting): Promise<Probe[]> {
    return (await this.#readerOf(sighting)).probes(sighting);
  }

  async cutOf(sighting: Sighting): Promise<Cut> {
    return aspectsOf(sighting).length > 0 ? (await this.#readerOf(sighting)).cutOf(sighting) : {};
  }

  async anchorOf(sighting: Sighting): Promise<Point> {
    return (await this.#readerOf(sighting)).anchorOf(sighting);
  }

  async #readerOf({ box, statedBy }: Sighting): Promise<Outfit | Piece> {
    if (statedBy?.box && this.#isPartOfLone(box)) return this.#pieceIn(box);
    const piece = findSamePiece({ box }, this.#survey.pieces);
    let likeliest: Outfit | undefined;
    for (const wearer of piece ? [] : this.#wearersOf(box)) {
      const outfit = await this.#outfit(wearer);
      if (outfit.hasItemIn(box)) return outfit;
      if (holds((await this.#lookAt(wearer)).region, centreOf(box))) likeliest ??= outfit;
    }
    return likeliest ?? this.#pieceIn(piece?.box ?? box);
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
      holds(frameAround(person.box, this.#examiner.picture), centreOf(box)),
    );
    return [...new Set([...heaviestIn(box, near), ...near])].map((person) => people.indexOf(person));
  }

  #isAlone(number: number): boolean {
    return number === 0 && this.#survey.pieces.length === 0 && this.people().length <= 1;
  }

  /** Number 0 also stands for a photo without people. */
  readonly #lookAt = memoised((number: number): Promise<Segmentation> => {
    const { segment, picture } = this.#examiner;
    const person = this.#survey.people[number];
    return person && !this.#isAlone(number)
      ? segmentPerson(segment, picture, person)
      : segmentOutfit(segment, picture, this.#survey.glance);
  });

  readonly #outfit = memoised(
    async (number: number): Promise<Outfit> =>
      new Outfit(this.#examiner, this.#likeness, await this.#lookAt(number), this.#isAlone(number)),
  );

  readonly #pieceIn = memoised((box: Box): Promise<Piece> => {
    const { pieces } = this.#survey;
    const isFound = pieces.some((piece) => piece.box === box);
    const neighbours = isFound ? pieces.filter((piece) => piece.box !== box).map(({ mask }) => mask) : [];
    return Piece.cut(this.#examiner.picture, { box, neighbours }, this.#examine, this.#likeness);
  });
}

/** The figures that reach into a box, the one that fills most of it first. */
function heaviestIn<Found extends Figure>(box: Box, figures: Found[]): Found[] {
  return figures
    .map((figure) => ({ figure, weight: weightIn(figure.mask, box) }))
    .filter(({ weight }) => weight > 0)
    .sort((a, b) => b.weight - a.weight)
    .map(({ figure }) => figure);
}
