import { createHash } from 'node:crypto';

const ROUNDS = 3;

/**
 * A fixed pseudo-random rotation of a vector whose length is a power of two: sign flips and Hadamard
 * transforms in turn. It keeps inner products, and spreads each part over all places, so that the signs of a
 * vector say as much of its colour and kind as of its look.
 */
export function rotated(vector: Float32Array): Float32Array {
  const { length } = vector;
  const coins = createHash('shake128', { outputLength: length }).update('rotation').digest();
  let turned = vector;
  for (let round = 0; round < ROUNDS; round++) {
    turned = turned.map((value, i) => ((coins[i]! >> round) & 1 ? value : -value) / Math.sqrt(length));
    for (let gap = 1; gap < length; gap *= 2) {
      for (let i = 0; i < length; i++) {
        if (i & gap) continue;
        const [low, high] = [turned[i]!, turned[i + gap]!];
        turned[i] = low + high;
        turned[i + gap] = low - high;
      }
    }
  }
  return turned;
}
