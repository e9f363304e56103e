import type { Size } from '../Picture.ts';
import { findFigures, type Figure } from './findFigures.ts';
import { glanceAt, type SegmentPass } from './segment.ts';
import type { Segmentation } from './Segmentation.ts';

export interface Person extends Figure {
  /** Large enough to be offered. The others can still be pointed at. */
  isProminent: boolean;
}

/** Who and what a photo shows. */
export interface Survey {
  glance: Segmentation;
  /** The most prominent first. */
  people: Person[];
  /** Of a collage or a flat lay, in reading order. A photo of one item has none. */
  pieces: Figure[];
}

export async function survey(pass: SegmentPass, photo: Size): Promise<Survey> {
  const glance = await glanceAt(pass, photo);
  const figures = glance.scene === 'worn' ? findFigures(glance) : [];
  const people = figures.map((figure) => ({ ...figure, isProminent: figure.box.h > figures[0]!.box.h / 2 }));
  return { glance, people: people.filter(({ isProminent }) => isProminent), pieces: [] };
}
