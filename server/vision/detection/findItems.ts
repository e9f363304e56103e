import type { Box } from '../../../core/api/scans.ts';
import { ALL_KINDS, CATEGORY_OF_KIND, KINDS, type Kind } from '../../../core/kinds.ts';
import type { Category } from '../../../core/taxonomy.ts';
import type { KindCosines } from '../likeness/kindCosines.ts';
import type { Target } from '../types.ts';
import { locateGarment } from './garmentMask.ts';
import { itemAtPoint, itemInBox } from './pointedItem.ts';
import type { Segmentation } from './Segmentation.ts';
import type { Candidate } from './wornItems.ts';

/** SigLIP's cosines to the prompts of each kind. */
export interface Judge {
  item(category: Category, box: Box): Promise<KindCosines>;
  wholePicture(): Promise<KindCosines>;
}

export interface FoundItem {
  category: Category;
  kind: Kind;
  box: Box;
}

/** A picture that is no nearer than this to any kind shows no clothing. */
const LEAST_COSINE = 0.03;

function nearestKind(kinds: readonly Kind[], cosines: KindCosines): Kind {
  return kinds.reduce((best, kind) => (cosines[kind] > cosines[best] ? kind : best));
}

export function nameItem(category: Category, cosines: KindCosines): Kind {
  return nearestKind(KINDS[category], cosines);
}

function showsClothing(cosines: KindCosines): boolean {
  return Math.max(...Object.values(cosines)) >= LEAST_COSINE;
}

async function findWorn(candidates: readonly Candidate[], judge: Judge): Promise<FoundItem[]> {
  const judged = candidates.map(async ({ slot, box }) => {
    const category = CATEGORY_OF_KIND[slot.kinds[0]!];
    const cosines = await judge.item(category, box);
    return showsClothing(cosines) ? [{ category, kind: nearestKind(slot.kinds, cosines), box }] : [];
  });
  return (await Promise.all(judged)).flat();
}

/** SigLIP reads the whole picture, since out of context a wine glass's rim passes for a bracelet. */
async function findLone(segmentation: Segmentation, judge: Judge): Promise<FoundItem[]> {
  const cosines = await judge.wholePicture();
  if (!showsClothing(cosines)) return [];
  const kind = nearestKind(ALL_KINDS, cosines);
  const category = CATEGORY_OF_KIND[kind];
  return [{ category, kind, box: locateGarment(segmentation, category) }];
}

/** The items of the most prominent person's outfit, or the one item that a photo without a person shows. */
export async function findItems(
  segmentation: Segmentation,
  candidates: readonly Candidate[],
  judge: Judge,
): Promise<FoundItem[]> {
  const worn = segmentation.scene === 'worn' ? await findWorn(candidates, judge) : [];
  return worn.length > 0 ? worn : findLone(segmentation, judge);
}

/** What a shopper points at. */
export async function findPointed(
  segmentation: Segmentation,
  target: Target,
  judge: Judge,
): Promise<FoundItem | undefined> {
  const pointed =
    'box' in target ? itemInBox(segmentation, target.box) : itemAtPoint(segmentation, target.point);
  if (pointed) return (await findItems(segmentation, [pointed], judge))[0];
  if (!('box' in target)) return undefined;
  // The head misses much jewellery, and whatever is unlike its training photos.
  const cosines = await judge.item('jewellery', target.box);
  const kind = nearestKind(ALL_KINDS, cosines);
  return showsClothing(cosines) ? { category: CATEGORY_OF_KIND[kind], kind, box: target.box } : undefined;
}
