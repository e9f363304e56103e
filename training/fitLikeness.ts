import { CATEGORIES } from '../core/taxonomy.ts';
import { fittedPath } from '../server/vision/fittedPath.ts';
import { meanOf } from '../server/vision/likeness/vectors.ts';
import type { Example } from './examples.ts';
import { fitCorrections } from './fitCorrections.ts';
import { writeWeights } from './writeWeights.ts';

/** Writes what `Likeness` reads: each category's means, and the corrections to the kinds. Nothing learns from `onlyAveraged`. */
export async function fitLikeness(examples: Example[], onlyAveraged: Example[]): Promise<void> {
  const fitted: Record<string, Float32Array> = {};
  const groups = Map.groupBy(
    [...examples, ...onlyAveraged],
    ({ traits, category }) => `mean.${traits.framing}.${category}`,
  );
  for (const [name, group] of groups) fitted[name] = meanOf(group.map(({ traits }) => traits.embedding));
  for (const category of CATEGORIES) {
    for (const [family, weights] of fitCorrections(category, examples))
      fitted[`correction.${family}`] = weights;
  }
  await writeWeights(fittedPath('likeness.safetensors'), fitted);
}
