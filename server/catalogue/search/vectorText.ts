/** A unit vector as pgvector reads it. Whole numbers print several times faster than fractions. */
export function vectorText(vector: Float32Array): string {
  const millionths = new Int32Array(vector.length);
  for (let i = 0; i < vector.length; i++) millionths[i] = Math.round(vector[i]! * 1e6);
  return `[${millionths.join('e-6,')}e-6]`;
}

export const readVector = (text: string): Float32Array => Float32Array.from(JSON.parse(text));
