import type { Point } from '../../../core/api/scans.ts';
import { centreOf, holds } from '../../../core/boxes.ts';
import { DETECTED_ITEMS } from '../../../core/limits.ts';
import { WHOLE_PICTURE, type Size } from '../Picture.ts';
import { findFigures, type Figure } from './findFigures.ts';
import {
  around,
  CLOSE_PATCHES,
  glanceAt,
  segmentRegion,
  widened,
  type HeadOutputs,
  type SegmentPass,
} from './segment.ts';

export interface Person extends Figure {
  /** Large enough to be offered. The others can still be pointed at. */
  isProminent: boolean;
}

/** Who and what a photo shows. */
export interface Survey {
  glance: HeadOutputs;
  /** The most prominent first. */
  people: Person[];
  /** Of a collage or a flat lay, from the top down. A photo of one item has none. */
  pieces: Figure[];
}

/** Of the largest figure's area. A person of half the height has a quarter. */
const LEAST_SHARE = { person: 0.15, piece: 0.02 };
/** How much of a person's prominence is lost at the photo's edge. */
const OFF_CENTRE = 0.6;

/** Of the photo's longer side. */
const SURROUNDINGS = 0.2;

const prominence = ({ area, box }: Figure): number =>
  area * (1 - 2 * OFF_CENTRE * Math.abs(centreOf(box).x - 0.5));

function peopleAmong(figures: Figure[]): Person[] {
  const people = figures.filter(({ isPerson }) => isPerson).sort((a, b) => prominence(b) - prominence(a));
  return people.map((person) => ({
    ...person,
    isProminent: person.area >= LEAST_SHARE.person * people[0]!.area,
  }));
}

function piecesAmong(figures: Figure[]): Figure[] {
  const pieces = figures.filter(
    ({ isPerson, area }) => !isPerson && area >= LEAST_SHARE.piece * figures[0]!.area,
  );
  return pieces.slice(0, DETECTED_ITEMS).sort((a, b) => centreOf(a.box).y - centreOf(b.box).y);
}

export async function survey(pass: SegmentPass, photo: Size, glance: HeadOutputs): Promise<Survey> {
  if (glance.layout.arrangement === 'people')
    return { glance, people: peopleAmong(findFigures(glance.layout)), pieces: [] };
  if (glance.layout.arrangement === 'pieces') {
    // A glance gives a ring or a belt a patch or two.
    const all = findFigures((await segmentRegion(pass, photo, WHOLE_PICTURE, CLOSE_PATCHES)).layout);
    const pieces = piecesAmong(all);
    if (pieces.length > 1) return { glance, people: peopleAmong(all), pieces };
  }
  return { glance, people: [], pieces: [] };
}

/** Looks again at the surroundings of a point. */
export async function personAt(pass: SegmentPass, photo: Size, point: Point): Promise<Figure | undefined> {
  const region = widened(around(point, SURROUNDINGS, photo), 0, 0, photo);
  const { layout } = await glanceAt(pass, photo, region);
  return findFigures(layout).find(({ isPerson, box }) => isPerson && holds(box, point));
}
