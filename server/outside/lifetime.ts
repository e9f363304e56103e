// The service's guide lets ids be kept for good, and all else for some hours.
import { setImmediate as breathe } from 'node:timers/promises';
import { sql, type SelectQueryBuilder } from 'kysely';
import { HOUR_MS } from '../../core/limits.ts';
import { removeUnusedPictures } from '../catalogue/upkeep/pruneCatalogue.ts';
import type { Tables } from '../db/tables.ts';
import { repeat } from '../repeat.ts';
import type { Services } from '../services.ts';

type Erasing = Pick<Services, 'db' | 'blobs' | 'now'>;

export const LIFETIME_MS = 6 * HOUR_MS;
const SWEEP_MS = 10_000;
/** A little early, so that nothing passes its lifetime between two sweeps. */
const ERASED_AT_MS = LIFETIME_MS - 2 * SWEEP_MS;
const BATCH = 25;

/** What stays is ids, and the category and tier that a late signal is counted under. */
const ERASED = {
  available: false,
  title: '',
  retailer: '',
  kind: null,
  statedCut: '{}',
  cut: '{}',
  price: 0,
  regularPrice: null,
  salePrice: null,
  imageKey: '',
  imageVersion: '',
  digest: '',
  foundUrl: null,
};

/**
 * Erases the words, prices, pictures and vectors of some products, and returns how many. A saved snapshot keeps its
 * picture. `foundAt` is when the service said that they are gone, or null if they may not be.
 */
export async function eraseProducts(
  { db, blobs, now }: Erasing,
  products: SelectQueryBuilder<Tables, 'product', object>,
  foundAt: Date | null,
): Promise<number> {
  const erased = await db.transaction().execute(async (transaction) => {
    const locking = products.select(['id', 'imageKey', 'foundAt']).orderBy('id').limit(BATCH).forUpdate();
    const { rows } = await transaction.executeQuery(locking.compile());
    const ids = rows.map(({ id }) => id);
    if (ids.length === 0) return rows;
    await transaction.deleteFrom('vectorDue').where('productId', 'in', ids).execute();
    await transaction.deleteFrom('productVector').where('productId', 'in', ids).execute();
    await transaction
      .updateTable('product')
      .set({ ...ERASED, foundAt, goneAt: sql`coalesce(gone_at, ${now()})` })
      .where('id', 'in', ids)
      .execute();
    return rows;
  });
  if (erased.length === 0) return 0;
  // A picture that was stored again since then is about to be another product's.
  const lastFound = Math.max(...erased.map((product) => Number(product.foundAt)));
  const keys = erased.map(({ imageKey }) => imageKey);
  await removeUnusedPictures({ db, blobs }, keys, new Date(lastFound + 1));
  return erased.length;
}

export async function eraseExpired(services: Erasing, ageMs = ERASED_AT_MS): Promise<void> {
  const { db, now } = services;
  const before = new Date(+now() - ageMs);
  await db.deleteFrom('outsideRequest').where('askedAt', '<=', before).execute();
  const old = db.selectFrom('product').where('foundAt', '<=', before);
  while ((await eraseProducts(services, old, null)) > 0) await breathe();
}

/** Sweeps until the signal aborts. After the first try, it returns the function that waits for the sweep in hand. */
export async function keepErasing(
  services: Erasing & Pick<Services, 'settings' | 'log'>,
  signal: AbortSignal,
): Promise<() => Promise<void>> {
  const first = Promise.withResolvers<void>();
  // Without the key everything goes, but only once: a server that has yet to be given it must undo no other's work.
  let ageMs = services.settings.CHANNEL3_API_KEY ? ERASED_AT_MS : 0;
  const chore = { name: 'Erasing outside products', pauseMs: SWEEP_MS, log: services.log, signal };
  const sweeping = repeat(chore, async () => {
    await eraseExpired(services, ageMs).finally(first.resolve);
    ageMs = ERASED_AT_MS;
  });
  await Promise.race([first.promise, sweeping]);
  return () => sweeping;
}
