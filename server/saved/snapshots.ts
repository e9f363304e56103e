import { sql, type RawBuilder } from 'kysely';
import type { Snapshot } from '../../core/api/products.ts';
import { toMajor } from '../../core/money.ts';
import { productLink } from '../catalogue/productLink.ts';
import { productPictureUrl } from '../catalogue/productPicture.ts';
import type { Db } from '../db/tables.ts';
import { Refusal } from '../errors.ts';
import type { StoredSnapshot } from './tables.ts';

interface Kept {
  snapshot: StoredSnapshot;
  imageKey: string;
}

const noSuchProduct = (): Refusal => new Refusal('not_found', 'This product may no longer be available');

/** The product as it is now or, once it has left the catalogue, as this user saved it before. */
export async function takeSnapshot(db: Db, userId: string, productId: string): Promise<Kept> {
  const product = await db
    .selectFrom('product')
    .select(['title', 'retailer', 'price', 'currency', 'productUrl', 'imageKey'])
    .where('id', '=', productId)
    .executeTakeFirst();
  if (product) {
    const { imageKey, ...snapshot } = product;
    return { snapshot, imageKey };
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
