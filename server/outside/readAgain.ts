// Brings back an outside product that something names after its lifetime, and keeps its price and link fresh.
import { setTimeout as sleep } from 'node:timers/promises';
import { sql, type RawBuilder } from 'kysely';
import { unavailable } from '../http/asRefusal.ts';
import type { Services } from '../services.ts';
import { OutsideFailure, readProduct } from './channel3.ts';
import { eraseProducts } from './lifetime.ts';
import { whenWelcome } from './limits.ts';
import { readOffers, storeOffer, type Storing } from './products.ts';
import { turnOf, wakeWorkers } from './requests.ts';

export type Rereading = Storing & Pick<Services, 'log'>;

/** What was read this lately is not read again, so no caller can multiply the calls. */
export const FRESH_MS = 60_000;
const PICTURE_MS = 8000;
const VECTOR_MS = 10_000;
const POLL_MS = 100;

/** For a row of `product`: an outside one that has been erased, and may well still be for sale. */
export const IS_UNCHECKED: RawBuilder<boolean> = sql`(found_for is not null and found_at is null)`;

/** Opening a product asks for its link and for its price at the same moment. */
const underway = new Map<string, Promise<string | null>>();

async function read(services: Rereading, id: string, sku: string, country: string): Promise<string | null> {
  const { db, settings, now } = services;
  const rows = await whenWelcome(services, () => readProduct(settings, sku, country));
  const offer = readOffers(rows, country).find((offered) => offered.id === id);
  if (!offer) {
    await eraseProducts(services, db.selectFrom('product').where('id', '=', id), now());
    return null;
  }
  await storeOffer(
    services,
    offer,
    turnOf(sql`${now()}::timestamptz`, sql`0`),
    AbortSignal.timeout(PICTURE_MS),
  );
  await wakeWorkers(db);
  return offer.link;
}

/**
 * Reads an outside product by its id, which is free, unless what is stored is at most `maxAgeMs` old. Returns its
 * tracked link; null if it is gone, is no outside product, or there is no key. When the service fails, what is stored
 * serves, and an erased product throws the OutsideFailure.
 */
export async function readAgain(
  services: Rereading,
  productId: string,
  maxAgeMs = Infinity,
): Promise<string | null> {
  const { db, settings, now, log } = services;
  if (!settings.CHANNEL3_API_KEY) return null;
  const stored = await db
    .selectFrom('product')
    .select(['sku', 'foundFor', 'foundAt', 'foundUrl'])
    .where('id', '=', productId)
    .executeTakeFirst();
  if (!stored?.foundFor) return null;
  const { sku, foundFor, foundAt, foundUrl } = stored;
  if (foundAt && +now() - +foundAt <= maxAgeMs) return foundUrl;

  const reading =
    underway.get(productId) ??
    read(services, productId, sku, foundFor).finally(() => underway.delete(productId));
  underway.set(productId, reading);
  return reading.catch((error) => {
    if (!(error instanceof OutsideFailure)) throw error;
    log.warn(error.message);
    if (!foundAt) throw error;
    return foundUrl;
  });
}

/** For a route that needs the product. Its caller is told to try again while the service cannot say. */
export async function requireProduct(
  services: Rereading,
  productId: string,
  maxAgeMs?: number,
): Promise<void> {
  await readAgain(services, productId, maxAgeMs).catch((error) => {
    throw error instanceof OutsideFailure ? unavailable(error) : error;
  });
}

/** For a search by a product's own vector. It waits a while for that of an outside product which has just come back. */
export async function requireVector(services: Rereading, productId: string): Promise<void> {
  if (!services.settings.CHANNEL3_API_KEY) return;
  await requireProduct(services, productId);
  const due = sql`
    select from product join vector_due on product_id = id
    where id = ${productId} and found_for is not null and not lost
      and not exists (select from product_vector where product_id = ${productId})`;
  for (let waited = 0; (await due.execute(services.db)).rows.length > 0; waited += POLL_MS) {
    if (waited >= VECTOR_MS) throw unavailable();
    await sleep(POLL_MS);
  }
}
