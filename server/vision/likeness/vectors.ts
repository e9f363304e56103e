export function dot(a: Float32Array, b: Float32Array): number {
  let sum = 0;
  for (let i = 0; i < a.length; i++) sum += a[i]! * b[i]!;
  return sum;
}

export const scaled = (vector: Float32Array, factor: number): Float32Array =>
  vector.map((value) => value * factor);

export const unit = (vector: Float32Array): Float32Array =>
  scaled(vector, 1 / (Math.sqrt(dot(vector, vector)) || 1));

export const minus = (a: Float32Array, b: Float32Array): Float32Array => a.map((value, i) => value - b[i]!);

export function meanOf(vectors: Float32Array[]): Float32Array {
  const mean = new Float32Array(vectors[0]!.length);
  for (const vector of vectors) vector.forEach((value, i) => (mean[i]! += value / vectors.length));
  return mean;
}

export function joined(parts: Float32Array[]): Float32Array {
  const whole = new Float32Array(parts.reduce((length, part) => length + part.length, 0));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}

export function softmax(logits: Float32Array): Float32Array {
  const top = Math.max(...logits);
  const odds = logits.map((logit) => Math.exp(logit - top));
  return scaled(odds, 1 / odds.reduce((sum, value) => sum + value));
}
