import type { Target } from '../../core/api/pointing.ts';
import type { Box } from '../../core/api/scans.ts';
import { areaOf } from '../../core/boxes.ts';
import { describePiece } from '../../core/colours.ts';
import { KINDS } from '../../core/kinds.ts';
import type { Category } from '../../core/taxonomy.ts';
import { findItems, findPointed, nameItem, type FoundItem } from './detection/findItems.ts';
import { locateGarment } from './detection/garmentMask.ts';
import { Colouring } from './likeness/Colouring.ts';
import { NAMED_BY_PLACE, sureCut, type Likeness } from './likeness/Likeness.ts';
import { WHOLE_PICTURE } from './Picture.ts';
import { SUBJECT_AREA, type Subject } from './Subject.ts';
import type { Subjects } from './Subjects.ts';
import type { Detection } from './types.ts';

/** Finds and names the items of a photo's subjects. `PhotoView` says what each of its questions means. */
export class LocalDetector {
  readonly #subjects: Subjects;
  readonly #likeness: Likeness;

  constructor(subjects: Subjects, likeness: Likeness) {
    this.#subjects = subjects;
    this.#likeness = likeness;
  }

  async detect(): Promise<Detection[]> {
    return this.#subjects.pieces().length > 0 ? this.#inPieces() : this.#onPerson(0);
  }

  async detectAs(category: Category): Promise<Detection> {
    const piece = (await this.#inPieces()).find((item) => item.category === category);
    if (piece) return piece;
    const subject = await this.#subjects.person(0);
    const guess = locateGarment(subject.segmentation, category);
    // A close-up of an earring is about the earring, even when the detector sees only a face.
    const isSpeck = areaOf(guess) < SUBJECT_AREA && !subject.wears(KINDS[category]);
    const box = isSpeck ? WHOLE_PICTURE : guess;
    const kind = nameItem(category, await subject.judge.item(category, box));
    return this.#describe(subject, { category, box, kind });
  }

  async detectPerson(box: Box): Promise<Detection[]> {
    const number = this.#subjects.personLike(box);
    return number === undefined ? [] : this.#onPerson(number);
  }

  async detectAt(target: Target): Promise<Detection | null> {
    const { piece, wearers } = this.#subjects.at(target);
    if (piece) return this.#inCutOut(piece);
    if ('box' in target && (await this.#subjects.isBackground(target.box))) return null;
    for (const wearer of wearers) {
      const detection = await this.#pointedAt(await this.#subjects.person(wearer), target);
      if (detection) return detection;
    }
    if ('box' in target) return this.#inCutOut(target.box);
    const person = await this.#subjects.personAfar(target.point);
    return person ? this.#pointedAt(person, target) : null;
  }

  async #onPerson(number: number): Promise<Detection[]> {
    const subject = await this.#subjects.person(number);
    const items = await findItems(subject.segmentation, subject.worn, subject.judge);
    return Promise.all(items.map((item) => this.#describe(subject, item)));
  }

  async #inPieces(): Promise<Detection[]> {
    const found = await Promise.all(this.#subjects.pieces().map((box) => this.#inCutOut(box)));
    return found.filter((detection) => detection !== null);
  }

  async #inCutOut(box: Box): Promise<Detection | null> {
    const subject = await this.#subjects.cutOut(box);
    const item = await findPointed(subject.segmentation, { box: subject.ownBox(box) }, subject.judge);
    return item ? this.#describe(subject, item, box) : null;
  }

  async #pointedAt(subject: Subject, target: Target): Promise<Detection | null> {
    const item = await findPointed(subject.segmentation, target, subject.judge);
    return item ? this.#describe(subject, item) : null;
  }

  /** `box` is where the item lies in the photo. */
  async #describe(subject: Subject, item: FoundItem, box = item.box): Promise<Detection> {
    const { category } = item;
    const traits = await subject.traitsIn(category, item.box);
    const kind = NAMED_BY_PLACE.includes(category)
      ? item.kind
      : this.#likeness.kindChances(category, traits.embedding).likeliest();
    const colour = new Colouring(traits, category).name;
    const cut = sureCut(traits, { category, kind });
    const anchor = subject.anchorOf({ category, box });
    return { category, kind, box, anchor, colour, cut, description: describePiece(colour, kind, cut) };
  }
}
