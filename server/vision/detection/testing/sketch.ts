import { WHOLE_PICTURE } from '../../Picture.ts';
import { CLASSES, type CellClass, type Scene } from '../classes.ts';
import type { Segmentation } from '../Segmentation.ts';

type Odds = Partial<Record<CellClass, number>>;

/** Each character is a square of this many cells a side. */
const SCALE = 4;

/** A segmentation drawn as text. A character missing from the legend is background. */
export function sketch(lines: string[], legend: Record<string, Odds>, scene: Scene = 'worn'): Segmentation {
  const [width, height] = [lines[0]!.length * SCALE, lines.length * SCALE];
  const cells = Array.from({ length: width * height }, (_, cell) => {
    const character = lines[Math.floor(cell / width / SCALE)]![Math.floor((cell % width) / SCALE)]!;
    const odds = legend[character] ?? { background: 1 };
    return CLASSES.map((name) => odds[name] ?? 0);
  });
  return { region: WHOLE_PICTURE, width, height, cells: Float32Array.from(cells.flat()), scene };
}
