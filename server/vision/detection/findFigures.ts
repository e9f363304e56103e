import type { Box } from '../../../core/api/scans.ts';
import { boxAround, mainCells, type Mask } from './Mask.ts';

export const ARRANGEMENTS = ['one thing or none', 'people', 'pieces'] as const;

/** The layout head's reading of one region of a photo. training/layout.py says how it learns. */
export interface Layout {
  region: Box;
  width: number;
  height: number;
  /** For each cell, by row: the logits of background, person, piece and being typical, then its mark. */
  cells: Float32Array;
  arrangement: (typeof ARRANGEMENTS)[number];
}

/** A person, or a piece that nobody wears. */
export interface Figure {
  isPerson: boolean;
  box: Box;
  mask: Mask;
  /** The share of the region that it covers. */
  area: number;
}

const [BACKGROUND, PERSON, PIECE, TYPICAL, MARK_FROM] = [0, 1, 2, 3, 4];
const MARK = 8;
const LAYOUT_PLANES = MARK_FROM + MARK;
const PLACE_SCALE = 6;

/** Squared distances between marks: of a figure's core, of its whole, and the least between two figures. */
const [CORE, WHOLE, APART] = [0.7, 3, 2];
const LEAST_TYPICAL = 0.35;
const FEWEST_CELLS = 6;

interface Cell {
  index: number;
  /** The chances that it is part of a figure at all, and of a person. */
  filled: number;
  person: number;
  typical: number;
  mark: Float32Array;
}

function filledCells({ width, height, cells }: Layout): Cell[] {
  const step = PLACE_SCALE / Math.sqrt(width * height);
  const filled: Cell[] = [];
  for (let index = 0, at = 0; index < width * height; index++, at += LAYOUT_PLANES) {
    const person = Math.exp(cells[at + PERSON]! - cells[at + BACKGROUND]!);
    const odds = person + Math.exp(cells[at + PIECE]! - cells[at + BACKGROUND]!);
    if (odds < 0.7) continue;
    const mark = cells.slice(at + MARK_FROM, at + LAYOUT_PLANES);
    mark[0]! += step * Math.floor(index / width);
    mark[1]! += step * (index % width);
    const typical = 1 / (1 + Math.exp(-cells[at + TYPICAL]!));
    filled.push({ index, filled: odds / (1 + odds), person: person / odds, typical, mark });
  }
  return filled;
}

function gap(a: Float32Array, b: Float32Array): number {
  let sum = 0;
  for (let axis = 0; axis < MARK; axis++) sum += (a[axis]! - b[axis]!) ** 2;
  return sum;
}

/** Each figure's usual mark. A search starts at the most typical cell that no figure has yet. */
function findCentres(cells: Cell[]): Float32Array[] {
  const centres: Float32Array[] = [];
  let free = cells.filter(({ typical }) => typical >= LEAST_TYPICAL).sort((a, b) => b.typical - a.typical);
  while (free.length > 0) {
    let centre = free[0]!.mark;
    for (let turn = 0; turn < 3; turn++) {
      const core = cells.filter(({ mark }) => gap(mark, centre) < CORE);
      centre = centre.map((_, axis) => core.reduce((sum, { mark }) => sum + mark[axis]!, 0) / core.length);
    }
    if (centres.every((other) => gap(other, centre) >= APART)) centres.push(centre);
    free = free.slice(1).filter(({ mark }) => gap(mark, centre) >= APART);
  }
  return centres;
}

/** Cells whose marks lie together are one figure, even two shoes that are apart, and even if others touch it. */
export function findFigures(layout: Layout): Figure[] {
  const { region, width, height } = layout;
  const cells = filledCells(layout);
  const centres = findCentres(cells);
  const members = centres.map((): Cell[] => []);
  for (const cell of cells) {
    const gaps = centres.map((centre) => gap(cell.mark, centre));
    const least = Math.min(...gaps);
    if (least < WHOLE) members[gaps.indexOf(least)]!.push(cell);
  }
  return members
    .filter((own) => own.length >= FEWEST_CELLS)
    .map((own) => {
      const mask = { region, width, height, weights: new Float32Array(width * height) };
      for (const { index, filled } of own) mask.weights[index] = filled;
      return {
        isPerson: own.reduce((sum, { person }) => sum + person, 0) > own.length / 2,
        box: boxAround(mainCells(mask, 0), mask),
        mask,
        area: own.length / (width * height),
      };
    })
    .sort((a, b) => b.area - a.area);
}
