import type { Calibration } from '../../vision/types.ts';

/** Reads the calibration curve, which is flat beyond its ends, to four decimals. */
export function similarityOf({ curve }: Calibration, innerProduct: number): number {
  const next = curve.findIndex(([x]) => x > innerProduct);
  if (next <= 0) return curve.at(next)![1];
  const [[x0, y0], [x1, y1]] = [curve[next - 1]!, curve[next]!];
  return Math.round((y0 + ((y1 - y0) * (innerProduct - x0)) / (x1 - x0)) * 1e4) / 1e4;
}
