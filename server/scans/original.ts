// A scan of a product's page: what is kept of the product, and which piece of the picture it is.
import type { Original, Person } from '../../core/api/scans.ts';
import { areaOf, isSamePiece, overlapOf } from '../../core/boxes.ts';
import { displayPrice, toMajor, type Money, type Rates } from '../../core/money.ts';
import { GARMENT_CATEGORIES, SMALL_CATEGORIES } from '../../core/taxonomy.ts';
import { classify, UNNAMED, type Garment } from '../catalogue/offers/classify.ts';
import { Skip } from '../catalogue/offers/Skip.ts';
import type { PageProduct } from '../links/pageProduct.ts';
import type { Detector, Detection } from '../vision/types.ts';

type ListedItem = Pick<Detection, 'category' | 'kind' | 'box'> & { id: string };
type OriginalItem = Omit<ListedItem, 'kind'>;

export interface StoredOriginal {
  title: string;
  brand: string | null;
  price: Money | null;
  /** What the page's words say that it is. */
  garment: Garment | 'unnamed' | 'other';
  /** The item that was the product when the scan ended or the shopper answered. Null if they said that none is. */
  piece?: OriginalItem | null;
}

export function originalOf({ title, brand, filing, price }: PageProduct): StoredOriginal {
  const named = classify({ title, brand: brand ?? '', productType: filing, taxonomy: '', tags: '' });
  if (!(named instanceof Skip))
    return { title, brand, price, garment: { category: named.category, kind: named.kind } };
  return { title, brand, price, garment: named.reason === UNNAMED ? 'unnamed' : 'other' };
}

/** The detector takes these for one another, where a page's word is the better one. */
const isClothing = ({ category }: Pick<Detection, 'category'>): boolean =>
  GARMENT_CATEGORIES.includes(category);

/**
 * The page says that its product is in the picture, so it is looked for where the detector has missed it. That
 * search always gives a box, the whole picture at worst. Among clothes, such a box would only rename one of them,
 * so there it is trusted just for other clothes, if it found a place, and if that is no coat over the product.
 */
export function alsoFinding(detector: Detector, original: StoredOriginal | null): Detector {
  if (typeof original?.garment !== 'object') return detector;
  const { category } = original.garment;
  return async (view, ...rest) => {
    const detections = await detector(view, ...rest);
    const showsClothes = detections.some(isClothing);
    if (detections.some((detection) => detection.category === category)) return detections;
    if (showsClothes && !isClothing({ category })) return detections;
    const piece = await view.detectAs(category);
    const renamed = detections.filter(({ box }) => isSamePiece({ box }, { box: piece.box }));
    const isCovered = renamed.some((detection) => detection.category === 'outerwear');
    if (isCovered || (showsClothes && areaOf(piece.box) === 1)) return detections;
    return [piece, ...detections.filter((detection) => !renamed.includes(detection))];
  };
}

/** Only where there is no doubt. Size says nothing: the coat is the largest piece on a page that sells the shoes. */
function findPiece(
  { garment }: StoredOriginal,
  items: readonly ListedItem[],
  isUnworn: boolean,
): ListedItem | undefined {
  const alone = isUnworn && items.length === 1 ? items[0] : undefined;
  if (typeof garment !== 'object') return garment === 'unnamed' ? alone : undefined;
  const { category, kind } = garment;
  const alike = items.filter((item) => item.category === category);
  const [largestOfKind] = alike
    .filter((item) => kind && item.kind === kind)
    .sort((a, b) => areaOf(b.box) - areaOf(a.box));
  // A shirt may be read as a blouse, but worn earrings are no necklace.
  const mayBeMisread = !kind || !SMALL_CATEGORIES.includes(category) || !!alone;
  return largestOfKind ?? (alike.length === 1 && mayBeMisread ? alike[0] : undefined);
}

export const withAnswer = (original: StoredOriginal, item: OriginalItem | null): StoredOriginal => ({
  ...original,
  piece: item && { id: item.id, category: item.category, box: item.box },
});

export function withItem(
  original: StoredOriginal,
  items: readonly ListedItem[],
  people: readonly Person[],
): StoredOriginal {
  const item = findPiece(original, items, people.length === 0);
  return item ? withAnswer(original, item) : original;
}

/**
 * The item that is the product today. It may have been boxed anew, or removed and pointed at again, but one that
 * was given another category, or whose box was moved elsewhere, claims no saving.
 */
function itemOf({ id, category, box }: OriginalItem, items: readonly ListedItem[]): ListedItem | undefined {
  const alike = items.filter((item) => item.category === category);
  return (
    alike.find((item) => item.id === id && overlapOf(item.box, box) > 0) ??
    alike.find((item) => isSamePiece({ box: item.box }, { box }))
  );
}

/** As the API gives it, for a shopper who pays in `currency`. */
export function toOriginal(
  { title, brand, price, garment, piece }: StoredOriginal,
  { url, items }: { url: string; items: readonly ListedItem[] },
  currency: string,
  rates: Rates,
): Original {
  const itemId = (piece && itemOf(piece, items)?.id) ?? null;
  return {
    title,
    brand,
    price: price && toMajor(price),
    currency: price?.currency ?? null,
    url,
    displayPrice: price && displayPrice(price, currency, rates),
    itemId,
    inDoubt: !itemId && piece !== null && garment !== 'other',
  };
}
