import type { ColumnType, Generated } from 'kysely';
import type { Cut } from '../../core/cut.ts';
import type { Kind } from '../../core/kinds.ts';
import type { Rates } from '../../core/money.ts';
import type { ShopSize } from '../../core/sizesInText.ts';
import type { Category, Department, Tier } from '../../core/taxonomy.ts';
import type { TableEnd } from './feed/FeedRow.ts';
import type { Pricing } from './offers/pricing.ts';

export interface ShopTable {
  id: string;
  name: string;
  /** An absolute path or an address. An address may hold a key, so show it only through `describeSource`. */
  source: string;
  sample: Generated<boolean>;
  currency: string | null;
  tier: Tier | null;
  site: string | null;
  sizeSystem: string | null;
  columns: Record<string, string> | null;
  /** Never shown. */
  headers: Record<string, string> | null;
  /** ISO 3166 codes. Null if it does not say. */
  shipsTo: string[] | null;
  /** An import began to change products and has not finished. */
  importing: Generated<boolean>;
  attemptedAt: Date | null;
  refreshedAt: Date | null;
  /** Why the last attempt failed. */
  error: string | null;
  /** The first of the failures since its feed was last read. */
  failingSince: Date | null;
  /** Since when its feed has dropped over half of its products, and how many it dropped last. */
  shrunkAt: Date | null;
  shrunkBy: number | null;
  /** When such a loss was last accepted. Products that went before then no longer count against its feed. */
  lossAcceptedAt: Date | null;
  /** How its feed last ended, if that is a table. */
  tableEnd: TableEnd | null;
  /** When all its pictures were last fetched. */
  picturesCheckedAt: Date | null;
  /** How many pictures the last import could not get for a reason that may pass. */
  picturesToRetry: Generated<number>;
}

/** The prices and the page of a size, or of a product that has no sizes. */
export interface Sale extends Omit<Pricing, 'currency'> {
  productUrl: string;
}

export type OfferedSize = Sale & ShopSize;

/** A size that is in stock, with what it costs now. Amounts are minor units of its product's currency. */
export type StockedSize = OfferedSize & { price: number };

/** One colourway. Amounts are minor units of `currency`. */
export interface ProductTable {
  id: string;
  shopId: string | null;
  sku: string;
  groupId: string;
  title: string;
  retailer: string;
  category: Category;
  kind: Kind | null;
  /** What its own words say of its cut. */
  statedCut: ColumnType<Cut, string | undefined, string>;
  /** What is sure of its cut, from its words and its picture. It is written with its vector. */
  cut: ColumnType<Cut, never, string>;
  department: Department;
  /** Its department is `all` because its shop says so, which its picture cannot overrule. */
  unisex: Generated<boolean>;
  /** What its picture says, which counts only where its shop says nothing. It is written with its vector. */
  seenDepartment: ColumnType<Department, never, Department>;
  tier: Tier;
  currency: string;
  /** What it costs now, in its cheapest size. */
  price: number;
  /** In its shop's feed and in stock. */
  available: boolean;
  /** Empty if its feed gave none. Written as JSON text. */
  sizes: ColumnType<StockedSize[], string | undefined, string>;
  secondHand: Generated<boolean>;
  productUrl: string;
  /** Names the small copy of its picture, which its vector is made from. */
  imageKey: string;
  /** Changes when the shop's picture does. */
  imageVersion: Generated<string>;
  /** Of everything that the feed said, so that a refresh can pass over what is unchanged. */
  digest: Generated<string>;
  regularPrice: number | null;
  salePrice: number | null;
  saleStartsAt: Date | null;
  saleEndsAt: Date | null;
  /** When a sale next starts or ends. */
  repriceAt: Date | null;
  /** Since when it is not available. */
  goneAt: Date | null;
  /** For a product of the outside search: the country for which it was found, and the only one that it ships to. */
  foundFor: string | null;
  /** Its tracked link, which soon expires. Its `productUrl` leads to a fresh one. */
  foundUrl: string | null;
  /** When the outside search last told of it. Null once its words, price and picture have been erased. */
  foundAt: Date | null;
}

declare module '../db/tables.ts' {
  interface Tables {
    shop: ShopTable;
    product: ProductTable;
    /** Every stored picture, so that those which nothing shows any more can be found. */
    picture: { key: string; storedAt: Date };
    /** `lastRead` is the latest table as it came, with the rates that were not believed. */
    exchangeRates: Rates & { single: Generated<boolean>; lastRead: Rates | null };
  }
}
