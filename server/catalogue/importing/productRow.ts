import { hash } from 'node:crypto';
import type { Insertable } from 'kysely';
import { v5 as uuid } from 'uuid';
import { priceAt } from '../offers/pricing.ts';
import type { Offer } from '../offers/readOffer.ts';
import { tierOf } from '../offers/tierOf.ts';
import { SAMPLE_PAGE } from '../productLink.ts';
import type { Shop } from '../shops.ts';
import type { ProductTable } from '../tables.ts';

export type ProductRow = Insertable<ProductTable> & { digest: string };

/** 128 bits, safe in a file name on any disk. */
export const fingerprint = (content: string | Buffer): string => hash('sha256', content).slice(0, 32);

export const dateOf = (time: number | null): Date | null => (time === null ? null : new Date(time));

export function productRow(
  shop: Shop,
  id: string,
  offer: Offer,
  { imageKey, imageVersion }: { imageKey: string; imageVersion: string },
  now: Date,
): ProductRow {
  const { sku, title, category, kind, department, currency, regularPrice, salePrice } = offer;
  const facts = {
    shopId: shop.id,
    sku,
    groupId: uuid(offer.group, shop.id),
    title,
    retailer: shop.sample ? `${shop.name} (sample)` : shop.name,
    category,
    kind,
    department,
    tier: shop.tier ?? tierOf(category, { minor: regularPrice, currency }),
    currency,
    regularPrice,
    salePrice,
    saleStartsAt: dateOf(offer.saleStartsAt),
    saleEndsAt: dateOf(offer.saleEndsAt),
    productUrl: shop.sample ? SAMPLE_PAGE : offer.link,
    imageKey,
    imageVersion,
  };
  const { price, repriceAt } = priceAt(offer, now.getTime());
  const digest = fingerprint(JSON.stringify(facts));
  return { id, ...facts, digest, price, repriceAt: dateOf(repriceAt), available: true, goneAt: null };
}
