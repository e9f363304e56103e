import { setImmediate as breathe } from 'node:timers/promises';
import { dot, meanOf, unit } from '../../vision/likeness/vectors.ts';

const ROUNDS = 4;

function nearest(code: Float32Array, centres: readonly Float32Array[]): number {
  const likenesses = centres.map((centre) => dot(centre, code));
  return likenesses.indexOf(Math.max(...likenesses));
}

/** Spherical k-means, from the first codes of a random sample. A cell that draws no code is dropped. */
export async function cellCentres(codes: readonly Float32Array[], count: number): Promise<Float32Array[]> {
  let centres = codes.slice(0, count).map(unit);
  for (let round = 0; round < ROUNDS; round++) {
    const cells = centres.map((): Float32Array[] => []);
    for (const code of codes) {
      cells[nearest(code, centres)]!.push(code);
      await breathe();
    }
    centres = cells.filter((cell) => cell.length > 0).map((cell) => unit(meanOf(cell)));
  }
  return centres;
}
