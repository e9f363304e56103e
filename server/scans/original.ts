// A scan of a product's page: what is kept of the product, and which piece of the picture it is.
import type { Original } from '../../core/api/scans.ts';
import { areaOf, overlapOf } from '../../core/boxes.ts';
import { displayPrice, toMajor, type Money, type Rates } from '../../core/money.ts';
import { classify, UNNAMED, type Garment } from '../catalogue/offers/classify.ts';
import { Skip } from '../catalogue/offers/Skip.ts';
import type { PageProduct } from '../links/pageProduct.ts';
import type { Detector } from '../vision/types.ts';
import type { StoredItem } from './tables.ts';

type Piece = Pick<StoredItem, 'id' | 'category' | 'box'>;

export interface StoredOriginal {
  title: string;
  brand: string | null;
  price: Money | null;
  /** What the page's words say that it is. */
  garment: Garment | 'unnamed' | 'other';
  /** Set when the scan is done, if one of its items is the product. The shopper may change that item afterwards. */
  piece?: Piece;
}

/** A piece that overlaps the product's this much is the product under another name. */
const SAME_PIECE = 0.6;
/** A product that the page does not name is taken to be a piece only if that is this much larger than any other. */
const STANDS_OUT = 2;

export function originalOf({ title, brand, filing, price }: PageProduct): StoredOriginal {
  const named = classify({ title, brand: brand ?? '', productType: filing, taxonomy: '', tags: '' });
  if (!(named instanceof Skip))
    return { title, brand, price, garment: { category: named.category, kind: named.kind } };
  return { title, brand, price, garment: named.reason === UNNAMED ? 'unnamed' : 'other' };
}

/** The page says that its product is in the picture, so it is looked for where the detector has missed it. */
export function alsoFinding(detector: Detector, original: StoredOriginal | null): Detector {
  if (typeof original?.garment !== 'object') return detector;
  const { category } = original.garment;
  return async (view, ...rest) => {
    const sightings = await detector(view, ...rest);
    if (sightings.some((sighting) => sighting.category === category)) return sightings;
    const piece = await view.detectAs(category);
    return [piece, ...sightings.filter(({ box }) => overlapOf(box, piece.box) < SAME_PIECE)];
  };
}

function findPiece({ garment }: StoredOriginal, items: readonly StoredItem[]): StoredItem | undefined {
  const largestFirst = items.toSorted((a, b) => areaOf(b.box) - areaOf(a.box));
  if (typeof garment === 'object') {
    const alike = largestFirst.filter(({ category }) => category === garment.category);
    return alike.find(({ kind }) => kind === garment.kind) ?? alike[0];
  }
  const [largest, next] = largestFirst;
  const standsOut = largest && (!next || areaOf(largest.box) >= STANDS_OUT * areaOf(next.box));
  return garment === 'unnamed' && standsOut ? largest : undefined;
}

export function withItem(original: StoredOriginal, items: readonly StoredItem[]): StoredOriginal {
  const item = findPiece(original, items);
  return item ? { ...original, piece: { id: item.id, category: item.category, box: item.box } } : original;
}

/**
 * The item that is the product today has two of its id, category and place. So it may be renamed, boxed anew, or
 * removed and pointed at again, but one whose box was moved to another piece claims no saving.
 */
function itemOf(piece: Piece, items: readonly StoredItem[]): StoredItem | undefined {
  const isThere = ({ box }: StoredItem): boolean => overlapOf(box, piece.box) >= SAME_PIECE;
  const isAlike = ({ category }: StoredItem): boolean => category === piece.category;
  return (
    items.find((item) => item.id === piece.id && (isThere(item) || isAlike(item))) ??
    items.find((item) => isThere(item) && isAlike(item))
  );
}

/** As the API gives it, for a shopper who pays in `currency`. */
export function toOriginal(
  { title, brand, price, piece }: StoredOriginal,
  { url, items }: { url: string; items: readonly StoredItem[] },
  currency: string,
  rates: Rates,
): Original {
  return {
    title,
    brand,
    price: price && toMajor(price),
    currency: price?.currency ?? null,
    url,
    displayPrice: price && displayPrice(price, currency, rates),
    itemId: (piece && itemOf(piece, items)?.id) ?? null,
  };
}
