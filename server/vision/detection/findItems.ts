import type { Box } from '../../../core/api/scans.ts';
import { ALL_KINDS, CATEGORY_OF_KIND, KINDS, type Kind } from '../../../core/kinds.ts';
import type { Category } from '../../../core/taxonomy.ts';
import type { KindCosines } from '../likeness/kindCosines.ts';
import { WHOLE_PICTURE } from '../Picture.ts';
import { locateGarment } from './garmentMask.ts';
import type { Segmentation } from './Segmentation.ts';
import { wornItems } from './wornItems.ts';

/** SigLIP's cosine between a box of the photo and the prompts of each kind. */
export type Judge = (box: Box) => Promise<KindCosines>;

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

async function findWorn(segmentation: Segmentation, judge: Judge): Promise<FoundItem[]> {
  const judged = await Promise.all(
    wornItems(segmentation).map(async (candidate) => ({ ...candidate, cosines: await judge(candidate.box) })),
  );
  return judged
    .filter(({ cosines }) => showsClothing(cosines))
    .map(({ slot, box, cosines }) => {
      const kind = nearestKind(slot.kinds, cosines);
      return { category: CATEGORY_OF_KIND[kind], kind, box };
    });
}

/** SigLIP reads the whole picture, since out of context a wine glass's rim passes for a bracelet. */
async function findLone(segmentation: Segmentation, judge: Judge): Promise<FoundItem[]> {
  const cosines = await judge(WHOLE_PICTURE);
  if (!showsClothing(cosines)) return [];
  const kind = nearestKind(ALL_KINDS, cosines);
  const category = CATEGORY_OF_KIND[kind];
  return [{ category, kind, box: locateGarment(segmentation, category) }];
}

/** The items of the most prominent person's outfit, or the one item that a photo without a person shows. */
export async function findItems(segmentation: Segmentation, judge: Judge): Promise<FoundItem[]> {
  const worn = segmentation.scene === 'worn' ? await findWorn(segmentation, judge) : [];
  return worn.length > 0 ? worn : findLone(segmentation, judge);
}
