import type { Box } from '../../../core/api/scans.ts';
import { ALL_KINDS, CATEGORY_OF_KIND, KINDS, type Kind } from '../../../core/kinds.ts';
import type { Category } from '../../../core/taxonomy.ts';
import { WHOLE_PICTURE } from '../Picture.ts';
import { ITEM_CLASSES } from './classes.ts';
import { LESSER_PIECE } from './garmentMask.ts';
import { boxAround, mainCells } from './Mask.ts';
import { maskOf, type Segmentation } from './Segmentation.ts';
import { wornItems } from './wornItems.ts';

export type KindCosines = Record<Kind, number>;

/** SigLIP's cosine between a box of the photo and the prompts of each kind. */
export type Judge = (box: Box) => Promise<KindCosines>;

export interface FoundItem {
  category: Category;
  kind: Kind;
  box: Box;
}

/** A crop that is no nearer than this to any kind shows no clothing. */
const LEAST_COSINE = 0.028;

function nearestKind(kinds: readonly Kind[], cosines: KindCosines): Kind {
  return kinds.reduce((best, kind) => (cosines[kind] > cosines[best] ? kind : best));
}

export function nameItem(category: Category, cosines: KindCosines): Kind {
  return nearestKind(KINDS[category], cosines);
}

async function confirm(box: Box, kinds: readonly Kind[], judge: Judge): Promise<FoundItem[]> {
  const cosines = await judge(box);
  if (cosines[nearestKind(ALL_KINDS, cosines)] < LEAST_COSINE) return [];
  const kind = nearestKind(kinds, cosines);
  return [{ category: CATEGORY_OF_KIND[kind], kind, box }];
}

/** The items of the most prominent person's outfit, or the one item that a photo without a person shows. */
export async function findItems(segmentation: Segmentation, judge: Judge): Promise<FoundItem[]> {
  const worn = segmentation.scene === 'worn' ? wornItems(segmentation) : [];
  if (worn.length > 0)
    return (await Promise.all(worn.map(({ box, slot }) => confirm(box, slot.kinds, judge)))).flat();
  const mask = maskOf(segmentation, ITEM_CLASSES);
  const cells = mainCells(mask, LESSER_PIECE);
  return confirm(cells.length > 0 ? boxAround(cells, mask) : WHOLE_PICTURE, ALL_KINDS, judge);
}
