import { readFileSync } from 'node:fs';
import { parse } from 'node:path';
import sharp from 'sharp';
import type { Box } from '../core/api/scans.ts';
import type { Category } from '../core/taxonomy.ts';
import { dataPath } from '../server/testing/sharedData.ts';
import type { Mask } from '../server/vision/detection/Mask.ts';

export interface StreetItem {
  label: string;
  /** Its pixels' value in the photo's mask. */
  labelIndex: number;
  category: Category;
  box: Box;
  trueMask(): Promise<Mask>;
}

export interface StreetPhoto {
  path: string;
  maskPath: string;
  items: StreetItem[];
  /** Suits, socks and the like, which have no category. */
  unscored: Box[];
}

type PixelBox = [left: number, top: number, width: number, height: number];

interface Annotation {
  image: string;
  width: number;
  height: number;
  items: { label: string; category: Category | null; box: PixelBox }[];
}

const readJson = <T>(name: string): T => JSON.parse(readFileSync(dataPath('street', name), 'utf8'));

async function readMask(
  path: string,
  labelIndex: number,
  [left, top, width, height]: PixelBox,
): Promise<Omit<Mask, 'region'>> {
  const indices = await sharp(path).extract({ left, top, width, height }).extractChannel(0).raw().toBuffer();
  return { width, height, weights: Float32Array.from(indices, (index) => Number(index === labelIndex)) };
}

/** The street photos of one split, with their items that have a category. */
export function streetPhotos(split: 'train' | 'dev'): StreetPhoto[] {
  const labels = readJson<string[]>('labels.json');
  return readJson<Annotation[]>(`${split}.json`).map(({ image, width, height, items }) => {
    const fractions = ([x, y, w, h]: PixelBox): Box => ({
      x: x / width,
      y: y / height,
      w: w / width,
      h: h / height,
    });
    const maskPath = dataPath('street', 'masks', `${parse(image).name}.png`);
    return {
      path: dataPath('street', image),
      maskPath,
      items: items.flatMap(({ label, category, box: pixels }) => {
        const [box, labelIndex] = [fractions(pixels), labels.indexOf(label)];
        const trueMask = async (): Promise<Mask> => ({
          region: box,
          ...(await readMask(maskPath, labelIndex, pixels)),
        });
        return category ? [{ label, labelIndex, category, box, trueMask }] : [];
      }),
      unscored: items.filter(({ category }) => !category).map(({ box }) => fractions(box)),
    };
  });
}
