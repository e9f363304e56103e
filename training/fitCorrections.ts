import type { Kind } from '../core/kinds.ts';
import type { Category } from '../core/taxonomy.ts';
import { SIGLIP_WIDTH } from '../server/vision/graphs/siglip.ts';
import { familiesIn, familyOf } from '../server/vision/likeness/families.ts';
import { KindChances } from '../server/vision/likeness/KindChances.ts';
import { dot, meanOf, minus, softmax } from '../server/vision/likeness/vectors.ts';
import type { Example } from './examples.ts';

/** The other categories have too few named examples, and keep to the prompts. */
const CORRECTED: Category[] = ['top', 'bottom', 'outerwear', 'accessory'];
/** Shops' pictures are easy and many; they are there so that the street's habits do not spoil them. */
const PRODUCT_WEIGHT = 0.2;
const PENALTY = 0.15;
/** The constant input. It is small, so that the penalty keeps the street's mix of kinds from being learned whole. */
const CONSTANT = 0.3;
const STEPS = 300;
const MOMENTUM = 0.9;

/**
 * Multinomial logistic regression on top of the prompts' own logits, so that a penalised weight falls back on
 * the prompts. Returns each family's weights, followed by its bias.
 */
export function fitCorrections(category: Category, examples: Example[]): Map<Kind, Float32Array> {
  const families = familiesIn(category);
  const weights = families.map(() => new Float32Array(SIGLIP_WIDTH + 1));
  const named = examples.filter((example) => example.category === category && example.kind);

  if (CORRECTED.includes(category)) {
    const mean = meanOf(named.map(({ traits }) => traits.embedding));
    const rows = named.map(({ kind, traits: { embedding, framing } }) => {
      const prompted = KindChances.read(category, embedding, () => 0);
      return {
        input: Float32Array.of(...minus(embedding, mean), CONSTANT),
        logits: Float32Array.from(families, (family) => Math.log(prompted.ofFamily(family))),
        answer: families.indexOf(familyOf(kind!)),
        weight: framing === 'whole' ? PRODUCT_WEIGHT : 1,
      };
    });
    descend(weights, rows);
    for (const row of weights) row[SIGLIP_WIDTH] = CONSTANT * row[SIGLIP_WIDTH]! - dot(mean, row);
  }
  return new Map(families.map((family, index) => [family, weights[index]!]));
}

interface Row {
  input: Float32Array;
  logits: Float32Array;
  answer: number;
  weight: number;
}

function descend(weights: Float32Array[], rows: Row[]): void {
  // The loss curves no more sharply than this, so the step cannot overshoot.
  const rate = 1 / rows.reduce((sum, { input, weight }) => sum + (weight * dot(input, input)) / 2, PENALTY);
  const velocities = weights.map((row) => new Float32Array(row.length));
  for (let step = 0; step < STEPS; step++) {
    const gradients = weights.map((row) => row.map((value) => PENALTY * value));
    for (const { input, logits, answer, weight } of rows) {
      const chances = softmax(logits.map((logit, family) => logit + dot(input, weights[family]!)));
      for (const [family, gradient] of gradients.entries()) {
        const error = weight * (chances[family]! - Number(family === answer));
        for (let i = 0; i < input.length; i++) gradient[i]! += error * input[i]!;
      }
    }
    for (const [family, velocity] of velocities.entries()) {
      for (let i = 0; i < velocity.length; i++) {
        velocity[i] = MOMENTUM * velocity[i]! - rate * gradients[family]![i]!;
        weights[family]![i]! += velocity[i]!;
      }
    }
  }
}
