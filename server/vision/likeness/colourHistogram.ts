import type { Lab } from './lab.ts';
import { unit } from './vectors.ts';

const LIGHTNESSES = [8, 25, 42, 59, 76, 93];
const LIGHTNESS_WIDTH = 12;
/** Rings of hues around grey. They are closest near it, where the eye tells beige from grey and navy from black. */
const RINGS = [
  { chroma: 0, hues: 1 },
  { chroma: 13, hues: 6 },
  { chroma: 32, hues: 9 },
  { chroma: 60, hues: 8 },
];

const TINTS = RINGS.flatMap(({ chroma, hues }) =>
  Array.from({ length: hues }, (_, hue) => {
    const angle = (2 * Math.PI * hue) / hues + 0.5;
    return { a: chroma * Math.cos(angle), b: chroma * Math.sin(angle), width: 7 + 0.2 * chroma };
  }),
);

export const COLOUR_DIMENSIONS = LIGHTNESSES.length * TINTS.length;

/** Shares of one that fall off as a Gaussian of each squared distance. */
function sharesOf(squaredDistances: number[]): number[] {
  const weights = squaredDistances.map((squared) => Math.exp(-squared / 2));
  const total = weights.reduce((sum, weight) => sum + weight);
  return weights.map((weight) => weight / total);
}

/** A smooth histogram in Lab, as a unit vector of square roots, so that a print's lesser colours count too. */
export function colourHistogram(colours: Lab[]): Float32Array {
  const counts = new Float32Array(COLOUR_DIMENSIONS);
  for (const [l, a, b] of colours) {
    const byLightness = sharesOf(LIGHTNESSES.map((level) => ((l - level) / LIGHTNESS_WIDTH) ** 2));
    const byTint = sharesOf(TINTS.map((tint) => ((a - tint.a) ** 2 + (b - tint.b) ** 2) / tint.width ** 2));
    let bin = 0;
    for (const lightnessShare of byLightness) {
      for (const tintShare of byTint) counts[bin++]! += lightnessShare * tintShare;
    }
  }
  return unit(counts.map(Math.sqrt));
}
