import type { Rates } from '../../../core/money.ts';
import { findMatches } from './findMatches.ts';
import { readHalfvec } from './Halfvec.ts';
import type { Searching } from './Search.ts';
import type { Found, Shopper } from './types.ts';
import { offersOf } from './offersOf.ts';

/** Products like a stored one, which may be gone from its shop. Null if it has no vector. */
export async function findSimilar(
  services: Searching,
  productId: string,
  shopper: Shopper,
  rates: Rates,
): Promise<Found | null> {
  const stored = await services.db
    .selectFrom('productVector')
    .innerJoin('recipe', 'recipe.version', 'productVector.version')
    .select(({ fn }) => [
      'recipe.version',
      'category',
      fn<Uint8Array>('halfvec_send', ['embedding']).as('bytes'),
    ])
    .where('productId', '=', productId)
    .orderBy('usedAt', 'desc')
    .executeTakeFirst();
  if (!stored) return null;
  const { version, category, bytes } = stored;
  // While it is on offer it would be its own best match. Once it is not, its other colours are the likest things.
  const itself = await offersOf(services.db, [productId], shopper);
  const dismissed = [...shopper.dismissed, ...itself.keys()];
  const query = { version, queryVectors: [{ category, vector: readHalfvec(bytes) }] };
  return findMatches(services, query, { ...shopper, dismissed }, rates);
}
