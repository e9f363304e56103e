import type { Correction } from '../../core/api/pointing.ts';
import { describePiece } from '../../core/colours.ts';
import { ASPECTS, aspectsOf, type Cut } from '../../core/cut.ts';
import { CATEGORY_OF_KIND } from '../../core/kinds.ts';
import type { Detection } from './types.ts';

/**
 * The item as a shopper wants it. Its query vectors then seek the same piece in that colour or cut, or as that kind. What
 * its kind cannot have, such as the length of a top, is dropped.
 */
export function corrected<Item extends Detection>(item: Item, correction: Correction): Item {
  const { colour = item.colour, kind = item.kind, box = item.box } = correction;
  const category = correction.kind ? CATEGORY_OF_KIND[correction.kind] : item.category;
  const aspects = aspectsOf({ category, kind });
  const cut: Cut = Object.fromEntries(
    aspects.map((aspect) => [aspect, correction[aspect] ?? item.cut?.[aspect]]).filter(([, value]) => value),
  );
  const said = (['colour', 'kind', 'box', ...aspects] as const).filter((field) => correction[field]);
  const statedBy = { ...item.statedBy };
  for (const field of said) statedBy[field] = 'shopper';
  for (const aspect of ASPECTS) if (!aspects.includes(aspect)) delete statedBy[aspect];
  const isRenamed = said.some((field) => field !== 'box');
  const description = isRenamed ? describePiece(colour, kind ?? 'piece', cut) : item.description;
  return { ...item, category, kind, colour, cut, description, box, statedBy };
}
