import type { Rates } from '../../../core/money.ts';
import { MATCHES_PER_ITEM, rank } from '../../../core/ranking.ts';
import type { Partition } from './closestInPartition.ts';
import { explainEmpty } from './explainEmpty.ts';
import { Search, type Hit, type Searching } from './Search.ts';
import type { Found, ItemQuery, Shopper } from './types.ts';

/** The closest colour of each group. */
function closestColours(hits: readonly Hit[]): Hit[] {
  const closestLast = hits.toSorted(
    (a, b) => a.similarity - b.similarity || a.likeness - b.likeness || (a.id < b.id ? 1 : -1),
  );
  return [...new Map(closestLast.map((hit) => [hit.groupId, hit])).values()];
}

/** Where the colours of a few groups fill a search, it searches again without those groups. */
async function closestGroups(search: Search, partition: Partition, shopper: Shopper): Promise<Hit[]> {
  const groups: Hit[] = [];
  for (;;) {
    const dismissed = [...shopper.dismissed, ...groups.map(({ id }) => id)];
    const { hits, hasMore } = await search.closest(partition, { ...shopper, dismissed });
    groups.push(...closestColours(hits));
    if (!hasMore || groups.length >= MATCHES_PER_ITEM) return groups;
  }
}

/** An item's best twenty products, or why there are none. */
export async function bestMatches(search: Search, shopper: Shopper): Promise<Found> {
  const partitions = await Promise.all(
    search.partitions.map((partition) => closestGroups(search, partition, shopper)),
  );
  const best = rank(closestColours(partitions.flat()), shopper.style);
  if (best.length === 0) return { matches: [], ...(await explainEmpty(search, shopper)) };
  return { matches: await search.cards(best, shopper), nearestPrice: null };
}

export async function findMatches(
  services: Searching,
  query: ItemQuery,
  shopper: Shopper,
  rates: Rates,
): Promise<Found> {
  const search = await Search.open(services, query, rates);
  return search ? bestMatches(search, shopper) : { matches: [], nearestPrice: null };
}
