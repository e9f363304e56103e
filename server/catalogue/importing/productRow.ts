import { hash } from 'node:crypto';
import type { Insertable } from 'kysely';
import { v5 as uuid } from 'uuid';
import { aspectsOf } from '../../../core/cut.ts';
import type { Offer } from '../offers/readOffer.ts';
import { tierOf } from '../offers/tierOf.ts';
import { pricesAt } from '../pricesAt.ts';
import { SAMPLE_PAGE } from '../productLink.ts';
import type { Shop } from '../shops.ts';
import type { OfferedSize, ProductTable } from '../tables.ts';

export type ProductRow = Insertable<ProductTable> & { digest: string };

/** 128 bits, safe in a file name on any disk. */
export const fingerprint = (content: string | Buffer): string => hash('sha256', content).slice(0, 32);

export function productRow(
  shop: Shop,
  id: string,
  offer: Offer,
  offeredSizes: OfferedSize[],
  { imageKey, imageVersion }: { imageKey: string; imageVersion: string },
  now: Date,
): ProductRow {
  const { sku, title, category, kind, department, currency, regularPrice, secondHand } = offer;
  const linkOf = (link: string): string => (shop.sample ? SAMPLE_PAGE : link);
  const sizes = offeredSizes.map((size) => ({ ...size, productUrl: linkOf(size.productUrl) }));
  // The picture may have changed the category since the words were read.
  const cut = aspectsOf(offer).map((aspect) => [aspect, offer.statedCut[aspect]]);
  const facts = {
    shopId: shop.id,
    sku,
    groupId: uuid(offer.group, shop.id),
    title,
    retailer: shop.sample ? `${shop.name} (sample)` : shop.name,
    category,
    kind,
    statedCut: JSON.stringify(Object.fromEntries(cut)),
    department,
    unisex: offer.unisex,
    tier: shop.tier ?? tierOf(category, { minor: regularPrice, currency }),
    currency,
    secondHand,
    imageKey,
    imageVersion,
  };
  const { salePrice, saleStartsAt, saleEndsAt } = offer;
  const whole = { regularPrice, salePrice, saleStartsAt, saleEndsAt, productUrl: linkOf(offer.link) };
  const digest = fingerprint(JSON.stringify([facts, whole, sizes]));
  return { id, ...facts, ...pricesAt(whole, sizes, now), digest, available: true, goneAt: null };
}
