// One item's lookalikes, in a scan's terms.
import type { Choices, FixedPick } from '../../../core/api/look.ts';
import type { Match } from '../../../core/api/products.ts';
import type { Item, Original } from '../../../core/api/scans.ts';
import { MAX_BUDGET } from '../../../core/budget.ts';
import { differencesOf } from '../../../core/cut.ts';
import { optionsEach } from '../../../core/look.ts';
import type { Rates } from '../../../core/money.ts';
import { cheaperThan, withSaving } from '../../../core/saving.ts';
import { explainHidden } from '../../catalogue/search/explainEmpty.ts';
import { bestMatches } from '../../catalogue/search/findMatches.ts';
import { findOptions } from '../../catalogue/search/findOptions.ts';
import type { Search } from '../../catalogue/search/Search.ts';
import type { Shopper } from '../../catalogue/search/types.ts';
import type { Db } from '../../db/tables.ts';
import type { StoredItem } from '../tables.ts';

/** The terms of one reading of a scan. */
export interface Shopping {
  shopper: Shopper;
  rates: Rates;
  original: Original | null;
  /** Those of items that are not listed are passed over. */
  choices: Pick<Choices, 'picks' | 'skips'>;
  /** The most that the whole look may cost. */
  limit: number | null;
  /** Items have options at any price, with or without a limit. */
  allOptions?: boolean;
}

/** With more items of one category, the further ones make do with their matches. */
const MOST_RIVALS = 3;

export const toItem = (
  { id, category, colour, description, box, kind, cut, anchor }: StoredItem,
  index: number,
): Item => ({
  id,
  index,
  category,
  colour,
  description,
  box,
  kind: kind ?? undefined,
  cut: cut ?? {},
  anchor,
  matches: [],
  nearestPrice: null,
});

/** Who searches for an item, and what its cards say. The original's lookalikes must be cheaper, and have a saving. */
export function termsFor(
  { id, cut = {} }: Pick<Item, 'id' | 'cut'>,
  { shopper, original }: Shopping,
): { buyer: Shopper; toCard: (match: Match) => Match } {
  const compared = (match: Match): Match => ({
    ...match,
    difference: differencesOf(cut, match.cut ?? {})[0],
  });
  const price = original?.itemId === id && original.displayPrice;
  if (!price) return { buyer: shopper, toCard: compared };
  const ceiling = cheaperThan(price, { ...shopper.budget, max: MAX_BUDGET }).max;
  return {
    buyer: { ...shopper, budget: cheaperThan(price, shopper.budget), ceiling },
    toCard: (match) => withSaving(compared(match), price),
  };
}

/** Neither the budget nor the floor of likeness applies to the shopper's own pick. */
async function pickToday(
  db: Db,
  search: Search,
  fixed: FixedPick,
  shopper: Shopper,
): Promise<Pick<Item, 'pick' | 'lost'>> {
  const [pick] = await search.cards(await search.among([fixed.productId], shopper), shopper);
  if (pick) return { pick };
  const product = await db
    .selectFrom('product')
    .select(['category', 'available'])
    .where('id', '=', fixed.productId)
    .executeTakeFirst();
  // It is from before the item was given another category, so calling it lost would be untrue.
  if (product && search.partitions.every(({ category }) => category !== product.category)) return {};
  const reason = product?.available ? await explainHidden(search, fixed.productId, shopper) : 'gone';
  return reason ? { lost: { ...fixed, reason } } : {};
}

/** `listed` is the whole outfit, whose other items may want the same products. */
export async function shopItem(
  db: Db,
  search: Search,
  item: Item,
  listed: readonly Pick<Item, 'category'>[],
  shopping: Shopping,
): Promise<Item> {
  const { choices, limit, allOptions: atAnyPrice } = shopping;
  const { buyer, toCard } = termsFor(item, shopping);
  const rivals = Math.min(
    listed.filter(({ category }) => category === item.category).length - 1,
    MOST_RIVALS,
  );
  const fixed = choices.picks.find(({ itemId }) => itemId === item.id);

  const found = await bestMatches(search, buyer);
  const options =
    atAnyPrice || limit !== null
      ? await findOptions(search, buyer, { atAnyPrice, rivals, most: optionsEach(listed.length) })
      : undefined;
  const { pick, lost } = fixed ? await pickToday(db, search, fixed, buyer) : {};
  return {
    ...item,
    ...found,
    matches: found.matches.map(toCard),
    options: options?.map(toCard),
    pick: pick && toCard(pick),
    lost,
  };
}
