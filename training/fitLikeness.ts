import { EigenvalueDecomposition, Matrix } from 'ml-matrix';
import { CATEGORIES } from '../core/taxonomy.ts';
import { fittedPath } from '../server/vision/fittedPath.ts';
import { LOOK_DIMENSIONS } from '../server/vision/likeness/Likeness.ts';
import { dot, meanOf, minus, unit } from '../server/vision/likeness/vectors.ts';
import type { Example } from './examples.ts';
import { fitCorrections } from './fitCorrections.ts';
import { writeWeights } from './writeWeights.ts';

/** The directions in which the looks vary most. */
function principalAxes(looks: Float32Array[]): Float32Array[] {
  const columns = Array.from(looks[0]!, (_, i) => Float32Array.from(looks, (look) => look[i]!));
  const scatter = new Matrix(columns.map((a) => columns.map((b) => dot(a, b))));
  const { eigenvectorMatrix } = new EigenvalueDecomposition(scatter, { assumeSymmetric: true });
  // They come in rising order.
  return Array.from({ length: LOOK_DIMENSIONS }, (_, axis) =>
    Float32Array.from(eigenvectorMatrix.getColumn(columns.length - 1 - axis)),
  );
}

/** Writes what `Likeness` reads: each category's means, the look's axes and the corrections to the kinds. */
export async function fitLikeness(examples: Example[]): Promise<void> {
  const fitted: Record<string, Float32Array> = {};
  const looks: Float32Array[] = [];
  const groups = Map.groupBy(examples, ({ traits, category }) => `mean.${traits.framing}.${category}`);
  for (const [name, group] of groups) {
    const mean = meanOf(group.map(({ traits }) => traits.embedding));
    fitted[name] = mean;
    looks.push(...group.map(({ traits }) => unit(minus(traits.embedding, mean))));
  }
  for (const [index, axis] of principalAxes(looks).entries()) fitted[`axis.${index}`] = axis;
  for (const category of CATEGORIES) {
    for (const [family, weights] of fitCorrections(category, examples))
      fitted[`correction.${family}`] = weights;
  }
  await writeWeights(fittedPath('likeness.safetensors'), fitted);
}
