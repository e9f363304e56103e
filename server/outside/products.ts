// Makes ordinary products of what the outside search proposes, with the feeds' own reader, loader and writer.
import { sql, type RawBuilder } from 'kysely';
import { v5 as uuid } from 'uuid';
import { shopPath } from '../../core/api/outside.ts';
import { toMinor } from '../../core/money.ts';
import { PictureLoader, pictureVersion, storePicture } from '../catalogue/importing/PictureLoader.ts';
import { productRow } from '../catalogue/importing/productRow.ts';
import { upsertProducts } from '../catalogue/importing/ProductWriter.ts';
import { priceAt } from '../catalogue/offers/pricing.ts';
import { readOffer, type Offer } from '../catalogue/offers/readOffer.ts';
import { Skip } from '../catalogue/offers/Skip.ts';
import { productPictureBlob } from '../catalogue/productPicture.ts';
import type { Services } from '../services.ts';
import { requireRoom } from '../storage/requireRoom.ts';
import type { OutsideRow, Question } from './channel3.ts';

export type Storing = Pick<Services, 'db' | 'blobs' | 'fetch' | 'now' | 'settings'>;

/** A product at one retailer and in one condition, for one country. Each has its own `id`, which never changes. */
export interface OutsideOffer extends Offer {
  id: string;
  retailer: string;
  country: string;
}

const NAMESPACE = '0b8e4c1a-52d7-4f39-a6c0-7e91d3f5b284';
/** Against it a relative address resolves to one that cannot be fetched. */
const NO_FEED = { base: new URL('https://outside.invalid/'), currency: undefined };

/** The rows that a feed could have listed. One whose words name no garment is left out, since no model settles it here. */
export const readOffers = (rows: OutsideRow[], country: string): OutsideOffer[] =>
  rows.flatMap(({ retailer, ...fields }) => {
    const offer = readOffer(fields, NO_FEED);
    if (offer instanceof Skip || offer.doubt === 'unnamed') return [];
    const id = uuid(`${country} ${retailer} ${offer.secondHand} ${fields.id}`, NAMESPACE);
    return { ...offer, id, sku: fields.id, group: fields.group, retailer, country };
  });

/** The cheapest of a product's offers that answers the question. If none does, search's own filters keep it out. */
export function bestOffer(offers: OutsideOffer[], { budget, newOnly }: Question): OutsideOffer | undefined {
  const priceOf = (offer: Offer): number => priceAt(offer, 0).price;
  const answers = (offer: Offer): boolean =>
    offer.currency === budget.currency &&
    priceOf(offer) >= toMinor(budget.min, budget.currency) &&
    !(newOnly && offer.secondHand);
  const cheapestFirst = offers.toSorted((a, b) => priceOf(a) - priceOf(b));
  return cheapestFirst.find(answers) ?? cheapestFirst[0];
}

/** Null if it could not be had before the signal aborted. */
async function fetchPicture(services: Storing, address: string, signal: AbortSignal): Promise<string | null> {
  await requireRoom(services.settings);
  const loader = new PictureLoader(NO_FEED.base.href, { fetch: services.fetch, signal });
  const photo = await loader.load(address).catch((error) => {
    if (signal.aborted) return new Skip('too slow');
    throw error;
  });
  return photo instanceof Skip ? null : (await storePicture(services, photo)).key;
}

/** Starts the product's life anew, and queues its vector at `turn`. False if it has no picture, and so is not stored. */
export async function storeOffer(
  services: Storing,
  offer: OutsideOffer,
  turn: RawBuilder<number>,
  signal: AbortSignal,
): Promise<boolean> {
  const { db, blobs, now } = services;
  const { id, retailer, country } = offer;
  const imageVersion = await pictureVersion(offer.image);
  const stored = await db
    .selectFrom('product')
    .select(['imageKey', 'groupId'])
    .where((row) => row.and({ id, imageVersion }))
    .executeTakeFirst();
  const kept = stored && (await blobs.has(productPictureBlob(stored.imageKey))) ? stored : undefined;
  const imageKey = kept?.imageKey ?? (await fetchPicture(services, offer.image, signal));
  if (!imageKey) return false;

  const seller = { id: NAMESPACE, name: retailer, source: NO_FEED.base.href, sample: false };
  const row = {
    ...productRow(seller, id, offer, [], { imageKey, imageVersion }, now()),
    // Its vector may have put it in the group of a shop's own product.
    ...kept,
    shopId: null,
    productUrl: shopPath(id),
    foundFor: country,
    foundUrl: offer.link,
    foundAt: now(),
  };
  await db.transaction().execute(async (transaction) => {
    await upsertProducts(transaction, [row], false);
    await sql`update vector_due set turn = ${turn} where product_id = ${id} and turn > ${turn} and claimed_until is null`.execute(
      transaction,
    );
  });
  return true;
}
