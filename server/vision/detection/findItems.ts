import type { Target } from '../../../core/api/pointing.ts';
import type { Box } from '../../../core/api/scans.ts';
import { areaOf, boxAround, centreOf } from '../../../core/boxes.ts';
import { ALL_KINDS, CATEGORY_OF_KIND, KINDS, type Kind } from '../../../core/kinds.ts';
import { GARMENT_CATEGORIES, type Category } from '../../../core/taxonomy.ts';
import type { KindCosines } from '../likeness/kindCosines.ts';
import { categoryOf, classesOf, ITEM_CLASSES, type Slot } from './classes.ts';
import { locateGarment } from './garmentMask.ts';
import { totalWeight } from './Mask.ts';
import { itemAtPoint, itemInBox } from './pointedItem.ts';
import { maskOf, type Segmentation } from './Segmentation.ts';
import type { Proposal } from './wornItems.ts';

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
/** A hand, a phone or a shadow can lie where a small item would, so it must look like its own kind. */
const LEAST_SMALL_COSINE = 0.035;
const [HEADS_SAY, HEADS_DOUBT] = [0.008, 0.05];
/** Of the close look. Nothing but an accessory or jewellery is as small. */
const TINY = 0.008;
const CARRIED: Kind[] = [...KINDS.shoes, 'sunglasses', 'hat'];
/** The head has seen none of these, and takes one for a coat, a dress, or a blouse and a skirt. */
const ROBES: Kind[] = ['sari', 'abaya', 'kaftan', 'kurta'];
/** A garment is read again if a robe's prompts are within `doubt` of its own kind's, and is one from `proof` on. */
const ROBE_COSINE = { doubt: 0.01, proof: 0.045 };

function nearestKind(kinds: readonly Kind[], cosines: KindCosines): Kind {
  return kinds.reduce((best, kind) => (cosines[kind] > cosines[best] ? kind : best));
}

export function nameItem(category: Category, cosines: KindCosines): Kind {
  return nearestKind(KINDS[category], cosines);
}

function showsClothing(cosines: KindCosines): boolean {
  return Math.max(...Object.values(cosines)) >= LEAST_COSINE;
}

/** The head calls whatever is in a hand a bag. */
function kindIn({ kinds }: Slot, cosines: KindCosines): Kind {
  const own = nearestKind(kinds, cosines);
  if (CATEGORY_OF_KIND[own] !== 'bag' || cosines[own] >= LEAST_SMALL_COSINE) return own;
  const other = nearestKind(ALL_KINDS, cosines);
  return CARRIED.includes(other) && cosines[other] >= 2 * LEAST_COSINE ? other : own;
}

/** Proven items are those that need no shopper to point at them. */
async function judgeWorn({ slot, box }: Proposal, judge: Judge): Promise<FoundItem & { isProven: boolean }> {
  const cosines = await judge.item(categoryOf(slot), box);
  const kind = kindIn(slot, cosines);
  const isProven = slot.isSmall ? cosines[kind] >= LEAST_SMALL_COSINE : showsClothing(cosines);
  return { category: CATEGORY_OF_KIND[kind], kind, box, isProven };
}

/** Reads the garments that look like a robe as one, and puts it in their place if it is one. */
async function joinRobe(items: FoundItem[], judge: Judge): Promise<FoundItem[]> {
  const parts: FoundItem[] = [];
  for (const item of items) {
    const { category, kind, box } = item;
    if (!GARMENT_CATEGORIES.includes(category) || (category === 'bottom' && kind !== 'skirt')) continue;
    const cosines = await judge.item(category, box);
    if (cosines[nearestKind(ROBES, cosines)] >= cosines[kind] - ROBE_COSINE.doubt) parts.push(item);
  }
  if (parts.length === 0) return items;
  const box = parts.length > 1 ? boxAround(parts.map((part) => part.box)) : parts[0]!.box;
  const cosines = await judge.item('dress', box);
  const kind = nearestKind(ALL_KINDS, cosines);
  if (!ROBES.includes(kind) || cosines[kind] < ROBE_COSINE.proof) return items;
  return [{ category: CATEGORY_OF_KIND[kind], kind, box }, ...items.filter((item) => !parts.includes(item))];
}

/** The head has learnt a short dress from a long top, so among garments it has a say. It knows few other goods. */
function loneKind(segmentation: Segmentation, cosines: KindCosines): Kind {
  const nearest = nearestKind(ALL_KINDS, cosines);
  if (!GARMENT_CATEGORIES.includes(CATEGORY_OF_KIND[nearest]) || ROBES.includes(nearest)) return nearest;
  const whole = totalWeight(maskOf(segmentation, ITEM_CLASSES)) + 1;
  const scored = GARMENT_CATEGORIES.map((category) => {
    const kind = nameItem(category, cosines);
    const share = totalWeight(maskOf(segmentation, classesOf(category))) / whole;
    return { kind, score: cosines[kind] + HEADS_SAY * Math.log(share + HEADS_DOUBT) };
  });
  return scored.sort((a, b) => b.score - a.score)[0]!.kind;
}

/** SigLIP reads the whole picture, since out of context a wine glass's rim passes for a bracelet. */
async function findLone(segmentation: Segmentation, judge: Judge): Promise<FoundItem[]> {
  const cosines = await judge.wholePicture();
  if (!showsClothing(cosines)) return [];
  const kind = loneKind(segmentation, cosines);
  const category = CATEGORY_OF_KIND[kind];
  return [{ category, kind, box: locateGarment(segmentation, category) }];
}

/** The items of the most prominent person's outfit, or the one item that a photo without a person shows. */
export async function findItems(
  segmentation: Segmentation,
  proposals: readonly Proposal[],
  judge: Judge,
): Promise<FoundItem[]> {
  const judged = segmentation.scene === 'worn' ? proposals.map((one) => judgeWorn(one, judge)) : [];
  const worn = await Promise.all(judged);
  if (!worn.some(({ isProven }) => isProven)) return findLone(segmentation, judge);
  // One piece shows that this is someone dressed. A plain top, dim or seen from behind, is like no prompt.
  const kept = worn.filter(({ category, isProven }) => isProven || GARMENT_CATEGORIES.includes(category));
  return joinRobe(kept, judge);
}

/** The head misses much jewellery, and whatever is unlike its training photos, so SigLIP names what a box holds. */
async function findOverlooked(
  segmentation: Segmentation,
  box: Box,
  judge: Judge,
): Promise<FoundItem | undefined> {
  const cosines = await judge.item('jewellery', box);
  if (Math.max(...Object.values(cosines)) < LEAST_SMALL_COSINE) return undefined;
  const isWorn = segmentation.scene === 'worn';
  const isTiny = isWorn && areaOf(box) < TINY * areaOf(segmentation.region);
  const kind = nearestKind(isTiny ? [...KINDS.accessory, ...KINDS.jewellery] : ALL_KINDS, cosines);
  const category = CATEGORY_OF_KIND[kind];
  // A patch of cloth does not show what it is a part of.
  const whole = isWorn && GARMENT_CATEGORIES.includes(category) && itemAtPoint(segmentation, centreOf(box));
  return whole ? judgeWorn(whole, judge) : { category, kind, box };
}

/** What a shopper points at. */
export async function findPointed(
  segmentation: Segmentation,
  target: Target,
  judge: Judge,
): Promise<FoundItem | undefined> {
  const pointed =
    'box' in target ? itemInBox(segmentation, target.box) : itemAtPoint(segmentation, target.point);
  if (!pointed) return 'box' in target ? findOverlooked(segmentation, target.box, judge) : undefined;
  if (segmentation.scene !== 'worn') return (await findLone(segmentation, judge))[0];
  const item = await judgeWorn(pointed, judge);
  // The head may take a necklace for a bag's strap. A box lets SigLIP say otherwise.
  const isDoubted = 'box' in target && pointed.slot.isSmall && !item.isProven;
  return (
    (isDoubted && (await findOverlooked(segmentation, target.box, judge))) ||
    (await joinRobe([item], judge))[0]
  );
}
