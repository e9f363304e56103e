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

/** Turns squared distances, in place, into shares of one that fall off as a Gaussian. */
function shareOut(values: Float64Array): void {
  let total = 0;
  for (let i = 0; i < values.length; i++) total += values[i] = Math.exp(-values[i]! / 2);
  for (let i = 0; i < values.length; i++) values[i]! /= total;
}

/** A smooth histogram in Lab, as a unit vector of square roots, so that a print's lesser colours count too. */
export function colourHistogram(colours: Lab[]): Float32Array {
  const counts = new Float64Array(COLOUR_DIMENSIONS);
  const [byLightness, byTint] = [new Float64Array(LIGHTNESSES.length), new Float64Array(TINTS.length)];
  for (const [l, a, b] of colours) {
    for (let i = 0; i < LIGHTNESSES.length; i++)
      byLightness[i] = ((l - LIGHTNESSES[i]!) / LIGHTNESS_WIDTH) ** 2;
    for (let i = 0; i < TINTS.length; i++) {
      const tint = TINTS[i]!;
      byTint[i] = ((a - tint.a) ** 2 + (b - tint.b) ** 2) / tint.width ** 2;
    }
    shareOut(byLightness);
    shareOut(byTint);
    for (let level = 0, bin = 0; level < byLightness.length; level++) {
      for (let tint = 0; tint < byTint.length; tint++) counts[bin++]! += byLightness[level]! * byTint[tint]!;
    }
  }
  return unit(Float32Array.from(counts, Math.sqrt));
}
