import type { Correction } from '../../core/api/pointing.ts';
import { describePiece } from '../../core/colours.ts';
import { CATEGORY_OF_KIND } from '../../core/kinds.ts';
import type { Sighting } from './types.ts';

/** The item as a shopper wants it. Its probes then seek the same piece in that colour, or as that kind. */
export function corrected<Item extends Sighting>(item: Item, { colour, kind, box }: Correction): Item {
  const named = { colour: colour ?? item.colour, kind: kind ?? item.kind };
  return {
    ...item,
    ...named,
    category: kind ? CATEGORY_OF_KIND[kind] : item.category,
    description: colour || kind ? describePiece(named.colour, named.kind ?? 'piece') : item.description,
    box: box ?? item.box,
    statedBy: {
      ...item.statedBy,
      ...(colour && { colour: 'shopper' }),
      ...(kind && { kind: 'shopper' }),
      ...(box && { box: 'shopper' }),
    },
  };
}
