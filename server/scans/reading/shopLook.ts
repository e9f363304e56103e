import type { ScanLook } from '../../../core/api/look.ts';
import type { Item } from '../../../core/api/scans.ts';
import { withinBudget } from '../../../core/budget.ts';
import { planLooks } from '../../../core/look.ts';
import { isStillReading } from '../../catalogue/embedding/vectorsDue.ts';
import { openCatalogue, Search, type Searching } from '../../catalogue/search/Search.ts';
import type { ItemQuery } from '../../catalogue/search/types.ts';
import { Turns } from '../../Turns.ts';
import type { StoredItem } from '../tables.ts';
import { shopItem, termsFor, toItem, type Shopping } from './shopItem.ts';

/** `query` is absent while the scan has no query vectors. */
export interface Searchable {
  item: StoredItem;
  query?: ItemQuery;
}

interface Shopped {
  items: Item[];
  stillReading: boolean;
}

/** An item takes a connection for each tier, so one shopper's large scans could otherwise hold them all. */
const turns = new Turns({ atOnce: Infinity, eachUser: 2, waiting: Infinity });

interface ShopOptions {
  /** Whose turn the searches take. */
  userId?: string;
  /** Only this item is searched for and returned. */
  itemId?: string;
}

/** Searches for the listed items' lookalikes, with no model call. */
export async function shopItems(
  services: Searching,
  listed: readonly Searchable[],
  shopping: Shopping,
  { userId, itemId }: ShopOptions = {},
): Promise<Shopped> {
  const { db } = services;
  const versions = [...new Set(listed.flatMap(({ query }) => query?.version ?? []))];
  // Asked first: a reading of the shops that ends during the search must not pass an early result off as complete.
  const [reading, catalogues] = await Promise.all([
    Promise.all(versions.map((version) => isStillReading(db, version))),
    Promise.all(versions.map((version) => openCatalogue(db, version))),
  ]);
  const unsearched = listed.map(({ item }, index) => toItem(item, index));
  const searches = unsearched
    .filter(({ id }) => !itemId || id === itemId)
    .map((item) => {
      const { query } = listed[item.index]!;
      const catalogue = query && catalogues[versions.indexOf(query.version)];
      if (!catalogue) return item;
      return turns.take(userId, () =>
        shopItem(db, new Search(services, catalogue, query, shopping.rates), item, unsearched, shopping),
      );
    });
  return { items: await Promise.all(searches), stillReading: reading.includes(true) };
}

/** From the items alone, so that a phone which holds them comes to the same look. */
function fitLook(items: readonly Item[], shopping: Shopping): ScanLook {
  const { shopper, choices, limit } = shopping;
  const lookItems = items.map((item) => {
    const { id: itemId, category, matches, options = [], pick: fixed, nearestPrice } = item;
    const { budget } = termsFor(item, shopping).buyer;
    const candidates = [
      ...options.filter(({ displayPrice }) => withinBudget(displayPrice, budget)),
      ...matches,
    ];
    return { itemId, category, candidates, fixed, nearestPrice, skipped: choices.skips.includes(itemId) };
  });
  const lost = items.flatMap(({ id, lost }) => (lost && !choices.skips.includes(id) ? [lost] : []));
  return { ...planLooks(lookItems, shopper.budget.currency)(limit), lost };
}

export async function shopLook(
  services: Searching,
  listed: readonly Searchable[],
  shopping: Shopping,
  userId?: string,
): Promise<Shopped & { look: ScanLook }> {
  const shopped = await shopItems(services, listed, shopping, { userId });
  return { ...shopped, look: fitLook(shopped.items, shopping) };
}
