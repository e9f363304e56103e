import { setImmediate as breathe } from 'node:timers/promises';
import { dot, unit } from '../../vision/likeness/vectors.ts';

const ROUNDS = 4;
/** A direction with less than this share of its length left is one that the axes before it already span. */
const NEGLIGIBLE = 1e-6;

function withoutParts(vector: Float32Array, axes: readonly Float32Array[]): Float32Array {
  const rest = unit(vector);
  for (const axis of axes) {
    const part = dot(rest, axis);
    for (let i = 0; i < rest.length; i++) rest[i]! -= part * axis[i]!;
  }
  return rest;
}

async function secondMoments(sample: readonly Float32Array[]): Promise<Float32Array[]> {
  const width = sample[0]!.length;
  const moments = Array.from({ length: width }, () => new Float32Array(width));
  const columns: Float32Array[] = [];
  for (let i = 0; i < width; i++) {
    columns.push(Float32Array.from(sample, (vector) => vector[i]!));
    for (let j = 0; j <= i; j++) moments[i]![j] = moments[j]![i] = dot(columns[i]!, columns[j]!);
    await breathe();
  }
  return moments;
}

/**
 * Up to `count` orthonormal directions that keep most of the sample's inner products, by subspace iteration from
 * the sample's own vectors. It takes seconds, so it lets requests through as it goes.
 */
export async function principalAxes(sample: readonly Float32Array[], count: number): Promise<Float32Array[]> {
  const moments = await secondMoments(sample);
  let axes = sample;
  for (let round = 0; round < ROUNDS; round++) {
    const improved: Float32Array[] = [];
    for (const axis of axes) {
      if (improved.length === Math.min(count, moments.length)) break;
      const rest = withoutParts(
        Float32Array.from(moments, (row) => dot(row, axis)),
        improved,
      );
      // Twice, because one pass in single precision leaves a small rest askew.
      if (Math.sqrt(dot(rest, rest)) > NEGLIGIBLE) improved.push(unit(withoutParts(rest, improved)));
      await breathe();
    }
    axes = improved;
  }
  return [...axes];
}
