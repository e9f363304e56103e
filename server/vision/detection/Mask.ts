import type { Box } from '../../../core/api/scans.ts';

/** A weight from 0 to 1 for each cell of a grid that covers `region` of a photo, by row. */
export interface Mask {
  region: Box;
  width: number;
  height: number;
  weights: Float32Array;
}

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
  return weights.reduce((sum, weight) => sum + weight, 0);
}

export function peakOf({ weights }: Mask): number {
  let peak = 0;
  for (let cell = 0; cell < weights.length; cell++) peak = Math.max(peak, weights[cell]!);
  return peak;
}
