import { fileURLToPath } from 'node:url';
import type { Category } from '../core/taxonomy.ts';
import { spoolFeed } from '../server/catalogue/importing/spoolFeed.ts';
import type { Offer } from '../server/catalogue/offers/readOffer.ts';
import { createGuardedFetch } from '../server/outbound/guardedFetch.ts';
import { dataPath } from '../server/testing/sharedData.ts';

export interface SampleProduct extends Offer {
  shop: string;
  imagePath: string;
}

/** The other shops have few of these. */
export const ARCADE_CATEGORIES: Category[] = ['shoes', 'bag', 'accessory', 'jewellery'];

/** Each feed is named by its path in the data folder. */
export async function readShops(feeds: Record<string, string>): Promise<SampleProduct[]> {
  const access = { fetch: createGuardedFetch([]), signal: new AbortController().signal };
  const products: SampleProduct[] = [];
  for (const [shop, feed] of Object.entries(feeds)) {
    using spool = await spoolFeed({ source: dataPath(feed) }, access);
    for await (const { offer } of spool.feedProducts()) {
      products.push({ ...offer, shop, imagePath: fileURLToPath(offer.image) });
    }
  }
  return products;
}

/** The three shops that may be trained on, as the importer reads them. */
export const sampleProducts = (): Promise<SampleProduct[]> =>
  readShops({ venia: 'shops/venia/feed.xml', luma: 'shops/luma/feed.tsv', thrift: 'shops/thrift/feed.csv' });

/** Its rights are not stated, so it only calibrates and measures. */
export const arcadeProducts = async (): Promise<SampleProduct[]> =>
  (await readShops({ arcade: 'shops/arcade/feed.tsv' })).filter(({ category }) =>
    ARCADE_CATEGORIES.includes(category),
  );
