import type { Box, Point } from '../../core/api/scans.ts';
import type { Cut } from '../../core/cut.ts';
import { cutOut } from './detection/cutOut.ts';
import type { Mask } from './detection/Mask.ts';
import { glanceAt } from './detection/segment.ts';
import type { Examiner } from './Examiner.ts';
import type { Likeness } from './likeness/Likeness.ts';
import { Outfit } from './Outfit.ts';
import type { Picture } from './Picture.ts';
import type { Probe, Sighting } from './types.ts';

/** One piece of a collage or a flat lay. It is cut out and read as a photo of its own, as a shop's is. */
export class Piece {
  readonly #outfit: Outfit;
  readonly #box: Box;
  /** The part of the photo that the cut-out stands for. */
  readonly #frame: Box;

  constructor(outfit: Outfit, box: Box, frame: Box) {
    this.#outfit = outfit;
    this.#box = box;
    this.#frame = frame;
  }

  static async cut(
    photo: Picture,
    { box, neighbours }: { box: Box; neighbours: Mask[] },
    examine: (picture: Picture) => Examiner,
    likeness: Likeness,
  ): Promise<Piece> {
    const { picture, frame } = await cutOut(photo, box, neighbours);
    const examiner = examine(picture);
    const glance = await glanceAt(examiner.segment, picture);
    // With no floor or hanger to go by, the garment head takes a cut-out for a part of someone's outfit.
    const scene = glance.layout.arrangement === 'people' ? glance.scene : 'unworn';
    return new Piece(new Outfit(examiner, likeness, { ...glance, scene }, true), box, frame);
  }

  async detect(): Promise<Sighting | null> {
    const seen = await this.#outfit.detectAt({ box: this.#inFrame(this.#box) });
    if (!seen) return null;
    const sighting = { ...seen, box: this.#box };
    return { ...sighting, anchor: this.anchorOf(sighting) };
  }

  probes(sighting: Sighting): Promise<Probe[]> {
    return this.#outfit.probes({ ...sighting, box: this.#inFrame(sighting.box) });
  }

  cutOf(sighting: Sighting): Promise<Cut> {
    return this.#outfit.cutOf({ ...sighting, box: this.#inFrame(sighting.box) });
  }

  anchorOf(sighting: Sighting): Point {
    const { x, y } = this.#outfit.anchorOf({ ...sighting, box: this.#inFrame(sighting.box) });
    return { x: this.#frame.x + x * this.#frame.w, y: this.#frame.y + y * this.#frame.h };
  }

  #inFrame({ x, y, w, h }: Box): Box {
    const frame = this.#frame;
    return { x: (x - frame.x) / frame.w, y: (y - frame.y) / frame.h, w: w / frame.w, h: h / frame.h };
  }
}
