import { sql, type RawBuilder } from 'kysely';
import type { Snapshot } from '../../core/api/products.ts';
import type { Favourite } from '../../core/api/saved.ts';
import { toMajor } from '../../core/money.ts';
import { productLink } from '../catalogue/productLink.ts';
import { productPictureUrl } from '../catalogue/productPicture.ts';
import { offersOf, type SizedOffer } from '../catalogue/search/offersOf.ts';
import type { Db } from '../db/tables.ts';
import { Refusal } from '../errors.ts';
import type { StoredSnapshot } from './tables.ts';

interface Kept {
  snapshot: StoredSnapshot;
  imageKey: string;
}

const noSuchProduct = (): Refusal => new Refusal('not_found', 'This product may no longer be available');

async function offersFor(db: Db, userId: string, productIds: string[]): Promise<Map<string, SizedOffer>> {
  const shopper = await db.selectFrom('account').select('sizes').where('id', '=', userId).executeTakeFirst();
  return offersOf(db, productIds, shopper ?? {});
}

/** Answers with the function that gives each of these products' price and link today, in this user's size. */
export async function pricesToday(
  db: Db,
  publicUrl: string,
  userId: string,
  productIds: string[],
): Promise<(productId: string) => Favourite['today']> {
  const offers = await offersFor(db, userId, productIds);
  return (productId) => {
    const offer = offers.get(productId);
    if (!offer) return null;
    const { price: minor, currency, productUrl } = offer;
    return { price: toMajor({ minor, currency }), currency, productUrl: productLink(publicUrl, productUrl) };
  };
}

/** The product as it is now in this user's size or, once it has left the catalogue, as they saved it before. */
export async function takeSnapshot(db: Db, userId: string, productId: string): Promise<Kept> {
  const product = await db
    .selectFrom('product')
    .select(['title', 'retailer', 'price', 'currency', 'productUrl', 'imageKey'])
    .where('id', '=', productId)
    .executeTakeFirst();
  if (product) {
    const { imageKey, ...snapshot } = product;
    const { price, productUrl } = (await offersFor(db, userId, [productId])).get(productId) ?? snapshot;
    return { snapshot: { ...snapshot, price, productUrl }, imageKey };
  }
  const columns = ['snapshot', 'imageKey'] as const;
  return db
    .selectFrom('favourite')
    .select(columns)
    .where((eb) => eb.and({ userId, productId }))
    .unionAll(
      db
        .selectFrom('collectionEntry')
        .select(columns)
        .where((eb) => eb.and({ userId, refId: productId, productId }))
        .$castTo<Kept>(),
    )
    .limit(1)
    .executeTakeFirstOrThrow(noSuchProduct);
}

/** For a table with a `product_id`. As a subquery it is looked up for the page's rows alone. */
export const stillAvailable: RawBuilder<boolean> = sql`coalesce((select available from product where id = product_id), false)`;

export const toSnapshot = ({ snapshot, imageKey }: Kept, publicUrl: string): Snapshot => ({
  ...snapshot,
  price: toMajor({ minor: snapshot.price, currency: snapshot.currency }),
  imageUrl: productPictureUrl(publicUrl, imageKey),
  productUrl: productLink(publicUrl, snapshot.productUrl),
});
