import { fileURLToPath } from 'node:url';
import { spoolFeed } from '../server/catalogue/importing/spoolFeed.ts';
import type { Offer } from '../server/catalogue/offers/readOffer.ts';
import { createGuardedFetch } from '../server/outbound/guardedFetch.ts';
import { dataPath } from '../server/testing/sharedData.ts';

export interface SampleProduct extends Offer {
  shop: string;
  imagePath: string;
}

const FEEDS = { venia: 'feed.xml', luma: 'feed.tsv', thrift: 'feed.csv' };

/** The sample shops as the importer reads them. */
export async function sampleProducts(): Promise<SampleProduct[]> {
  const access = { fetch: createGuardedFetch([]), signal: new AbortController().signal };
  const products: SampleProduct[] = [];
  for (const [shop, feed] of Object.entries(FEEDS)) {
    using spool = await spoolFeed({ source: dataPath('shops', shop, feed) }, access);
    for await (const { offer } of spool.listings()) {
      products.push({ ...offer, shop, imagePath: fileURLToPath(offer.image) });
    }
  }
  return products;
}
