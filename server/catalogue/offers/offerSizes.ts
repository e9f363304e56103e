import type { SizeContext } from '../../../core/sizesByNumber.ts';
import { readShopSize, runsByWaist, type ShopSize } from '../../../core/sizesInText.ts';
import { Remembered } from './Remembered.ts';

const LABELLED_SIZE =
  /(?:\s[-–/|(]|,)?\s?(?<![\p{L}\d]|plus |one )(?:size|talla|taille|taglia|größe|grösse|gr\.|maat):?\s((?:[A-Z]{1,2} ?)?\d[\d.,/-]*[A-Z]{0,2}|[2-5]?X*[SML](?:[/-]X*[SML])?)\)?(?=$|\s[-–/|]\s|,\s)/iu;

/** "Bootcut Jeans - Size 8" is "Bootcut Jeans" once its sizes are merged. Some feeds state the size nowhere else. */
export function splitSize(title: string, stated: string): { title: string; size: string } {
  const labelled = LABELLED_SIZE.exec(title);
  if (!labelled?.index) return { title: withoutSize(title, stated), size: stated };
  return { title: title.replace(LABELLED_SIZE, ''), size: stated || labelled[1]! };
}

function withoutSize(title: string, size: string): string {
  const bare = title.replace(/\)$/, '');
  if (!size || !bare.toLowerCase().endsWith(size.toLowerCase())) return title;
  const before = bare.slice(0, -size.length);
  const label = /(\s[-–/|(]|,)\s?(size:?\s)?$|\ssize:?\s$/i.exec(before);
  return label?.index ? before.slice(0, label.index) : title;
}

const sizes = new Remembered<ShopSize | null>();

/** Null if it is a child's. */
export function readSize(label: string, context: SizeContext): ShopSize | null {
  const { category, department, system, byWaist } = context;
  return sizes.get(`${category} ${department} ${system} ${byWaist}\n${label}`, () =>
    readShopSize(label, context),
  );
}

/** Reads a product's sizes again in the light of all its `labels`, which include the sold-out ones. */
export function readTogether<Size extends ShopSize>(
  stocked: Size[],
  labels: string[],
  context: SizeContext,
): Size[] {
  const byWaist = runsByWaist(labels, context);
  if (byWaist === undefined) return stocked;
  return stocked.map((size) => ({ ...size, ...readSize(size.label, { ...context, byWaist }) }));
}
