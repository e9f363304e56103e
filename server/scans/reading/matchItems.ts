import type { Item } from '../../../core/api/scans.ts';
import type { Rates } from '../../../core/money.ts';
import { findMatches } from '../../catalogue/search/findMatches.ts';
import type { Found, Shopper } from '../../catalogue/search/types.ts';
import type { Services } from '../../services.ts';
import type { Analysis } from '../worker/analysePhoto.ts';
import type { StoredItem } from '../tables.ts';

const NOT_SEARCHED: Found = { matches: [], nearestPrice: null };

export const toItem = (
  { id, category, colour, description, box }: StoredItem,
  index: number,
  found = NOT_SEARCHED,
): Item => ({ id, index, category, colour, description, box, ...found });

/** Searches for each item's lookalikes, with no model call. */
export const matchItems = (
  services: Pick<Services, 'db' | 'publicUrl'>,
  { items, version, probes }: Analysis,
  shopper: Shopper,
  rates: Rates,
): Promise<Item[]> =>
  Promise.all(
    items.map(async (item, index) =>
      toItem(item, index, await findMatches(services, { version, probes: probes[index]! }, shopper, rates)),
    ),
  );
