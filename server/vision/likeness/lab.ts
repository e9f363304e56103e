/** CIELAB under D65: lightness from 0 to 100, green to red, and blue to yellow. */
export type Lab = [l: number, a: number, b: number];

/** The light in red, green and blue, each from 0 to 1, without sRGB's curve. */
export type Light = [red: number, green: number, blue: number];

export const LINEAR = Float32Array.from({ length: 256 }, (_, byte) => {
  const value = byte / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
});

const compress = (t: number): number => (t > 0.008856 ? Math.cbrt(t) : 7.787 * t + 16 / 116);

/** Of sRGB bytes, in a photo where white things have the colour `white`. */
export function labOf(rgb: ArrayLike<number>, white: Light = [1, 1, 1]): Lab {
  const channel = (index: 0 | 1 | 2): number => Math.min(1, LINEAR[rgb[index]!]! / white[index]);
  const [r, g, b] = [channel(0), channel(1), channel(2)];
  const x = compress((0.4124 * r + 0.3576 * g + 0.1805 * b) / 0.9505);
  const y = compress(0.2126 * r + 0.7152 * g + 0.0722 * b);
  const z = compress((0.0193 * r + 0.1192 * g + 0.9505 * b) / 1.089);
  return [116 * y - 16, 500 * (x - y), 200 * (y - z)];
}

export const labOfHex = (hex: string): Lab => labOf(Buffer.from(hex, 'hex'));

export const labDistance = (p: Lab, q: Lab): number => Math.hypot(p[0] - q[0], p[1] - q[1], p[2] - q[2]);

/** Light and shade change a cloth's lightness far more than its hue, so it counts less. */
export const clothDistance = (p: Lab, q: Lab): number =>
  Math.sqrt((0.7 * (p[0] - q[0])) ** 2 + (p[1] - q[1]) ** 2 + (p[2] - q[2]) ** 2);

export function medianLab(colours: Lab[]): Lab {
  const median = (axis: 0 | 1 | 2): number =>
    new Float32Array(colours.map((colour) => colour[axis])).sort()[colours.length >> 1]!;
  return [median(0), median(1), median(2)];
}
