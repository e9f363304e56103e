/** A unit vector as pgvector reads it. Whole numbers print several times faster than fractions. */
export const vectorText = (vector: Float32Array): string =>
  `[${Array.from(vector, (value) => Math.round(value * 1e6)).join('e-6,')}e-6]`;

export const readVector = (text: string): Float32Array => Float32Array.from(JSON.parse(text));
