import type { Box, Point } from '../../../core/api/scans.ts';
import { centreOf } from '../../../core/boxes.ts';

/** A weight from 0 to 1 for each cell of a grid that covers `region` of a photo, by row. */
export interface Mask {
  region: Box;
  width: number;
  height: number;
  weights: Float32Array;
}

/** Straps and collars are thinner than a patch, so their odds stay under a half. */
export const THIN_PART = 0.3;
/** The two sides of an open coat, or two shoes, can differ this much in size. */
const LESSER_PIECE = 0.1;

/** The cells of one connected piece of a mask. */
export type Island = number[];

/** The pieces formed by cells heavier than `cut` that touch at a side or a corner, largest first. */
export function islandsOf({ width, height, weights }: Mask, cut = 0.5): Island[] {
  const unvisited = new Uint8Array(weights.length);
  for (let cell = 0; cell < weights.length; cell++) if (weights[cell]! > cut) unvisited[cell] = 1;
  const islands: Island[] = [];
  for (let start = 0; start < unvisited.length; start++) {
    if (!unvisited[start]) continue;
    unvisited[start] = 0;
    const island = [start];
    for (const cell of island) {
      const [column, row] = [cell % width, Math.floor(cell / width)];
      for (let y = Math.max(0, row - 1); y <= Math.min(height - 1, row + 1); y++) {
        for (let x = Math.max(0, column - 1); x <= Math.min(width - 1, column + 1); x++) {
          if (!unvisited[y * width + x]) continue;
          unvisited[y * width + x] = 0;
          island.push(y * width + x);
        }
      }
    }
    islands.push(island);
  }
  return islands.sort((a, b) => b.length - a.length);
}

/** The cells of the largest island and of any other that is more than a speck beside it. */
export function mainCells(mask: Mask, cut = 0.5): number[] {
  const islands = islandsOf(mask, cut);
  return islands.filter((island) => island.length >= LESSER_PIECE * islands[0]!.length).flat();
}

/** The box around some cells, in fractions of the photo. */
export function boxAround(cells: number[], { region, width, height }: Mask): Box {
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (const cell of cells) {
    const [column, row] = [cell % width, Math.floor(cell / width)];
    left = Math.min(left, column);
    top = Math.min(top, row);
    right = Math.max(right, column + 1);
    bottom = Math.max(bottom, row + 1);
  }
  return {
    x: region.x + (region.w * left) / width,
    y: region.y + (region.h * top) / height,
    w: (region.w * (right - left)) / width,
    h: (region.h * (bottom - top)) / height,
  };
}

export function totalWeight({ weights }: Mask): number {
  let total = 0;
  for (let cell = 0; cell < weights.length; cell++) total += weights[cell]!;
  return total;
}

export function peakOf({ weights }: Mask): number {
  let peak = 0;
  for (let cell = 0; cell < weights.length; cell++) peak = Math.max(peak, weights[cell]!);
  return peak;
}

export function weightAt({ region, width, height, weights }: Mask, x: number, y: number): number {
  const column = Math.floor(((x - region.x) / region.w) * width);
  const row = Math.floor(((y - region.y) / region.h) * height);
  return column >= 0 && column < width && row >= 0 && row < height ? weights[row * width + column]! : 0;
}

/** Clears the cells whose middles lie outside the box. */
export function within(mask: Mask, box: Box): Mask {
  const { region, width, height } = mask;
  const weights = new Float32Array(mask.weights.length);
  for (let row = 0; row < height; row++) {
    const y = region.y + (region.h * (row + 0.5)) / height;
    if (y < box.y || y > box.y + box.h) continue;
    for (let column = 0, cell = row * width; column < width; column++, cell++) {
      const x = region.x + (region.w * (column + 0.5)) / width;
      if (x >= box.x && x <= box.x + box.w) weights[cell] = mask.weights[cell]!;
    }
  }
  return { ...mask, weights };
}

export const weightIn = (mask: Mask, box: Box): number => totalWeight(within(mask, box));

/** The cells within `reach` cells of a point, nearest first. */
export function cellsNear({ region, width, height }: Mask, point: Point, reach: number): number[] {
  const column = ((point.x - region.x) / region.w) * width - 0.5;
  const row = ((point.y - region.y) / region.h) * height - 0.5;
  const distance = (cell: number): number =>
    Math.hypot((cell % width) - column, Math.floor(cell / width) - row);
  return Array.from({ length: width * height }, (_, cell) => cell)
    .filter((cell) => distance(cell) <= reach)
    .sort((a, b) => distance(a) - distance(b));
}

/** The point of a mask that is furthest from its edges. */
export function deepestPoint(mask: Mask): Point {
  const { width, height, weights } = mask;
  const depths = weights.map((weight) => (weight > 0.5 ? Infinity : 0));
  const depthAt = (column: number, row: number): number =>
    column >= 0 && column < width && row >= 0 && row < height ? depths[row * width + column]! : 0;
  for (const step of [1, -1]) {
    for (let cell = step > 0 ? 0 : depths.length - 1; cell >= 0 && cell < depths.length; cell += step) {
      if (depths[cell] === 0) continue;
      const [column, row] = [cell % width, Math.floor(cell / width)];
      const beside = Math.min(depthAt(column - step, row), depthAt(column, row - step));
      const aslant = Math.min(depthAt(column - 1, row - step), depthAt(column + 1, row - step));
      depths[cell] = Math.min(depths[cell]!, beside + 1, aslant + Math.SQRT2);
    }
  }
  const most = peakOf({ ...mask, weights: depths });
  const deepest: number[] = [];
  for (let cell = depths.indexOf(most); cell >= 0; cell = depths.indexOf(most, cell + 1)) deepest.push(cell);
  return centreOf(boxAround([deepest[deepest.length >> 1]!], mask));
}
